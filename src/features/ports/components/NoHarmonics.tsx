import { router } from "expo-router";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { Button } from "@/ui/Button";
import { Placard } from "@/ui/Placard";
import { useActivePort } from "../activePort";

export function NoHarmonics() {
  const { id } = useActivePort();
  const { isPro } = useSettings();

  return (
    <Placard
      icon="level"
      title="No harmonic data"
      message="This port has no constants to predict its tide from."
    >
      {isPro ? (
        <Button
          label="Add constants"
          onPress={() => router.navigate({ pathname: "/ports/[id]", params: { id } })}
        />
      ) : (
        <Button label="Choose another port" onPress={() => router.navigate("/ports")} />
      )}
    </Placard>
  );
}
