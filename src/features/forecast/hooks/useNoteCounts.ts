import { useEffect } from "react";
import type { Sql } from "@/core/storage/connection";
import type { PlainDate } from "@/core/time/plainDate";
import { countNotesByDate } from "@/features/notes/noteQueries";
import { useActivePort } from "@/features/ports/activePort";
import { useStored } from "@/services/useStored";
import { showFailure } from "@/ui/overlays/Toasts";

export type NoteCounts = Record<PlainDate, number>;

// The same object before the read and after one that finds nothing, so that no day is drawn twice.
const NO_NOTES: NoteCounts = {};

/** How many notes the active port has on each date. Dates with none are left out. */
export function useNoteCounts(dates: readonly PlainDate[]) {
  const { id } = useActivePort();
  const counts = useStored((sql: Sql) => countNotesByDate(sql, id, dates));

  const error = counts.status === "failed" ? counts.error : undefined;
  useEffect(() => {
    if (error) showFailure("Couldn't mark the days that have notes", error);
  }, [error]);

  return counts.status === "ready" && Object.keys(counts.data).length > 0 ? counts.data : NO_NOTES;
}
