import { useLocalSearchParams } from "expo-router";
import type { Sql } from "@/core/storage/connection";
import type { PlainDate } from "@/core/time/plainDate";
import { useActivePort } from "@/features/ports/activePort";
import { isDateOpen } from "@/features/pro/limits";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { useStored } from "@/services/useStored";
import { useToday } from "@/ui/Clock";
import { noteFieldsSchema } from "../note";
import { readNotes } from "../noteQueries";

/** The active port's newest notes: all of them, or only those dated `forDate`. */
export function useNotes(limit: number, forDate?: PlainDate) {
  const { id } = useActivePort();
  return useStored((sql: Sql) => readNotes(sql, id, limit, forDate));
}

/** The date in the screen's address, if it has a real one. */
export function useLinkedDate(): PlainDate | undefined {
  const { date } = useLocalSearchParams();
  return noteFieldsSchema.shape.forDate.safeParse(date ?? null).data ?? undefined;
}

/** Gives the test of whether the tier shows the tides of a note's date. */
export function useShowsTides() {
  const today = useToday(useActivePort());
  const { isPro } = useSettings();
  return (date: PlainDate | null) => date !== null && isDateOpen(date, today, isPro);
}
