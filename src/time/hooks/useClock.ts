import { createContext, use } from "react";
import type { HourStyle } from "../clockText";
import type { PlainDate } from "../plainDate";
import { dateAt, type PortClock } from "../portTime";

export const NowContext = createContext(NaN);
export const HourStyleContext = createContext<HourStyle>("24h");

/** The start of the current minute. */
export function useNow(): number {
  return use(NowContext);
}

export function useToday(clock: PortClock): PlainDate {
  return dateAt(clock, useNow());
}

export function useHourStyle(): HourStyle {
  return use(HourStyleContext);
}
