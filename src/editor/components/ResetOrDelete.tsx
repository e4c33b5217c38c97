import { DELETE_FAILED, useDeletePort } from "@/ports/hooks/useDeletePort";
import type { Port } from "@/ports/port";
import { resetPort } from "@/ports/portActions";
import { useStore } from "@/storage/hooks/useStore";
import { Button } from "@/ui/Button";
import { useConfirm } from "@/ui/overlays/questions";
import { useEditor } from "../hooks/useEditor";

export function ResetOrDelete({ port }: { port: Port }) {
  const { finish } = useEditor();
  const store = useStore();
  const confirm = useConfirm();
  const askToDelete = useDeletePort();

  async function askToReset() {
    const isConfirmed = await confirm({
      title: `Reset ${port.name}?`,
      message:
        "Its name, place, time zone and constants go back to the bundled sample. Its notes and water level stay.",
      confirmLabel: "Reset",
    });
    return isConfirmed && resetPort(store, port.id);
  }

  return port.isBundled ? (
    <Button
      kind="danger"
      label="Reset to bundled"
      onPress={() => finish(askToReset, "Couldn't reset the port")}
    />
  ) : (
    <Button
      kind="danger"
      icon="delete"
      label="Delete port"
      onPress={() => finish(() => askToDelete(port), DELETE_FAILED)}
    />
  );
}
