import { countOf } from "@/core/text/numbers";
import { useServices } from "@/services/services";
import { useConfirm } from "@/ui/overlays/Questions";
import { useAction } from "@/ui/useAction";
import type { Port } from "../port";
import { deletePort } from "../portActions";
import { countPortNotes } from "../portQueries";

/** Asks first, then deletes a port. */
export function useDeletePort(onDeleted?: () => void) {
  const { database } = useServices();
  const confirm = useConfirm();
  const { run } = useAction();

  return ({ id, name }: Port) =>
    run(async () => {
      const noteCount = await database.read((sql) => countPortNotes(sql, id));
      const notes =
        noteCount === 0
          ? "It has no notes."
          : `Its ${countOf(noteCount, "note")} will be deleted too.`;
      const message = `${notes} This can't be undone.`;
      if (!(await confirm({ title: `Delete ${name}?`, message, confirmLabel: "Delete" }))) return;

      await deletePort(database, id);
      onDeleted?.();
    }, "Couldn't delete the port");
}
