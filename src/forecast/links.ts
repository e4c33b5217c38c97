import { router } from "expo-router";
import type { PlainDate } from "@/time/plainDate";

export function openDay(date: PlainDate) {
  router.navigate({ pathname: "/forecast/[date]", params: { date } });
}
