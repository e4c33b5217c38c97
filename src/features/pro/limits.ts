import { Refusal } from "@/core/failures";
import type { Sql } from "@/core/storage/connection";
import { FIRST_DATE, LAST_DATE, shiftDate, type PlainDate } from "@/core/time/plainDate";
import { SEEDS } from "@/features/ports/seeds";
import { readSettings } from "@/features/settings/settingsRow";

/** Bundled and custom ports together. */
export const MAX_PORTS = 50;

const FREE_PORTS = 2;
const FREE_DAYS = 2;
export const WEEK_DAYS = 7;

/** The free ports are the first bundled ones, wherever they now stand in the list. */
export function isPortAvailable({ seedKey }: { seedKey: string | null }, isPro: boolean) {
  return isPro || SEEDS.slice(0, FREE_PORTS).some((seed) => seed.seedKey === seedKey);
}

/** The first and the last date whose tides the tier shows. */
export function openDates(today: PlainDate, isPro: boolean) {
  return isPro
    ? { firstDate: FIRST_DATE, lastDate: LAST_DATE }
    : { firstDate: today, lastDate: shiftDate(today, FREE_DAYS - 1) };
}

export function isDateOpen(date: PlainDate, today: PlainDate, isPro: boolean): boolean {
  const { firstDate, lastDate } = openDates(today, isPro);
  return date >= firstDate && date <= lastDate;
}

/** Called inside a write, so that no link or editor left open can get past the tier. */
export async function requirePro(sql: Sql) {
  const { isPro } = await readSettings(sql);
  if (!isPro) throw new Refusal("Changing ports needs Ebbmark Pro");
}
