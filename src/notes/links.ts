import { router, useLocalSearchParams } from "expo-router";
import type { PlainDate } from "@/time/plainDate";
import { noteFieldsSchema } from "./note";

export function openNote(id: string) {
  router.navigate({ pathname: "/notes/[id]", params: { id } });
}

export function openNewNote(date?: PlainDate) {
  router.navigate({ pathname: "/notes/new", params: { date } });
}

export function openNotesFor(date: PlainDate) {
  router.navigate({ pathname: "/notes", params: { date } });
}

/** The date in the screen's address, if it has a real one. */
export function useLinkedDate(): PlainDate | undefined {
  const { date } = useLocalSearchParams();
  return noteFieldsSchema.shape.forDate.safeParse(date ?? null).data ?? undefined;
}
