import { router } from "expo-router";
import type { PlainDate } from "@/time/plainDate";

export function openNote(id: string) {
  router.navigate({ pathname: "/notes/[id]", params: { id } });
}

export function openNewNote(date?: PlainDate) {
  router.navigate({ pathname: "/notes/new", params: { date } });
}

export function openNotesFor(date: PlainDate) {
  router.navigate({ pathname: "/notes", params: { date } });
}
