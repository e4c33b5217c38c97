import { useSettings } from "@/preferences/hooks/useSettings";
import { Button } from "@/ui/Button";
import { Placard } from "@/ui/Placard";
import { useActivePort } from "../hooks/useActivePort";
import { openPortEditor, openPorts } from "../links";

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
        <Button label="Add constants" onPress={() => openPortEditor(id)} />
      ) : (
        <Button label="Choose another port" onPress={openPorts} />
      )}
    </Placard>
  );
}
