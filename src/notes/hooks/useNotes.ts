import { useCallback } from "react";
import { useActivePort } from "@/ports/hooks/useActivePort";
import type { Sql } from "@/storage/connection";
import { useStored } from "@/storage/hooks/useStored";
import type { PlainDate } from "@/time/plainDate";
import { readNotes } from "../noteQueries";

/** The active port's newest notes: all of them, or only those dated `forDate`. */
export function useNotes(limit: number, forDate?: PlainDate) {
  const { id } = useActivePort();
  return useStored(
    useCallback((sql: Sql) => readNotes(sql, id, limit, forDate), [id, limit, forDate]),
  );
}
