import { useDeletePort } from "@/features/ports/hooks/useDeletePort";
import type { Port } from "@/features/ports/port";
import { resetPort } from "@/features/ports/portActions";
import { useServices } from "@/services/services";
import { Button } from "@/ui/Button";
import { useConfirm } from "@/ui/overlays/Questions";
import { useEditor } from "./EditorStack";

export function ResetOrDelete({ port }: { port: Port }) {
  const { finish } = useEditor();
  const { database } = useServices();
  const confirm = useConfirm();
  const askToDelete = useDeletePort(finish);

  async function askToReset() {
    const isConfirmed = await confirm({
      title: `Reset ${port.name}?`,
      message:
        "Its name, place, time zone and constants go back to the bundled sample. Its notes and water level stay.",
      confirmLabel: "Reset",
    });
    if (isConfirmed) await finish(() => resetPort(database, port.id), "Couldn't reset the port");
  }

  return port.isBundled ? (
    <Button kind="danger" label="Reset to bundled" onPress={askToReset} />
  ) : (
    <Button kind="danger" icon="delete" label="Delete port" onPress={() => askToDelete(port)} />
  );
}
