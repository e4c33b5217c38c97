import { useLocalSearchParams } from "expo-router";
import type { PlainDate } from "@/time/plainDate";
import { noteFieldsSchema } from "../note";

/** The date in the screen's address, if it has a real one. */
export function useLinkedDate(): PlainDate | undefined {
  const { date } = useLocalSearchParams();
  return noteFieldsSchema.shape.forDate.safeParse(date ?? null).data ?? undefined;
}
