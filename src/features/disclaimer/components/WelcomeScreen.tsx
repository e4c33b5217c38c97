import { acceptDisclaimer } from "@/features/settings/settingsRow";
import { useServices } from "@/services/services";
import { Button } from "@/ui/Button";
import { Masthead } from "@/ui/Masthead";
import { Screen } from "@/ui/Screen";
import { ScrollBody } from "@/ui/ScrollBody";
import { useAction } from "@/ui/useAction";
import { Cautions } from "./Cautions";

/** Shown in place of every route until it is accepted. */
export function WelcomeScreen() {
  const { database } = useServices();
  const { run } = useAction();
  const accept = () => run(() => acceptDisclaimer(database), "Couldn't save that. Try again.");

  return (
    <Screen footer={<Button label="I understand" onPress={accept} />}>
      <ScrollBody>
        <Masthead
          title="Ebbmark"
          message={"Tides and moon, with no signal.\nRead this before you go."}
        />
        <Cautions />
      </ScrollBody>
    </Screen>
  );
}
