import { useCallback } from "react";
import { useStore } from "@/storage/hooks/useStore";
import { countOf } from "@/text/numbers";
import { useConfirm } from "@/ui/overlays/questions";
import type { Port } from "../port";
import { deletePort } from "../portActions";
import { countPortNotes } from "../portQueries";

export const DELETE_FAILED = "Couldn't delete the port";

/** Asks first, and resolves to whether the port was deleted. */
export function useDeletePort() {
  const store = useStore();
  const confirm = useConfirm();

  return useCallback(
    async ({ id, name }: Port) => {
      const noteCount = await store.read((sql) => countPortNotes(sql, id));
      const notes =
        noteCount === 0
          ? "It has no notes."
          : `Its ${countOf(noteCount, "note")} will be deleted too.`;
      const isConfirmed = await confirm({
        title: `Delete ${name}?`,
        message: `${notes} This can't be undone.`,
        confirmLabel: "Delete",
      });
      if (isConfirmed) await deletePort(store, id);
      return isConfirmed;
    },
    [store, confirm],
  );
}
