import { acceptDisclaimer } from "@/preferences/settingsRow";
import { useStore } from "@/storage/hooks/useStore";
import { Button } from "@/ui/Button";
import { useAction } from "@/ui/hooks/useAction";
import { Masthead } from "@/ui/Masthead";
import { Screen } from "@/ui/Screen";
import { ScrollBody } from "@/ui/ScrollBody";
import { Cautions } from "./Cautions";

/** Shown in place of every route until it is accepted. */
export function WelcomeScreen() {
  const store = useStore();
  const { run } = useAction();
  const accept = () => run(() => acceptDisclaimer(store), "Couldn't save that. Try again.");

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
