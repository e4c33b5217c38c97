import { z } from "zod/v3";
import { fromFieldText, visibleText } from "@/core/text/fieldRules";
import { hasTide, type Harmonics } from "@/core/tides/engine";
import { sameHarmonics } from "@/core/tides/harmonics";
import type { TideSite } from "@/core/tides/tideSpan";
import { standardOffset } from "@/core/time/zones";
import type { PortFields, Station } from "@/features/ports/port";
import { constituentListRule, constituentRules, portRules } from "@/features/ports/portRules";

/** What the editor calls a port that has no time zone. */
export const FIXED_OFFSET = "Fixed offset";

/** The editor's form: a port's own rules, applied to the text in its fields. */
export const draftSchema = z.object({
  name: visibleText("Name", portRules.name),
  lat: fromFieldText(portRules.lat),
  lon: fromFieldText(portRules.lon),
  tzOffsetMin: fromFieldText(portRules.tzOffsetMin),
  timeZone: portRules.timeZone,
  z0: fromFieldText(portRules.z0),
  constituents: constituentListRule(
    z.object({
      name: constituentRules.name,
      amplitude: fromFieldText(constituentRules.amplitude),
      phaseDeg: fromFieldText(constituentRules.phaseDeg),
    }),
  ),
  /** The catalogue station that filled the form, or null once constants have been pasted. */
  station: z.custom<Station>().nullish(),
});

/** The part of a draft that a prediction needs. */
const draftTideSchema = draftSchema.pick({
  tzOffsetMin: true,
  timeZone: true,
  z0: true,
  constituents: true,
});

export type Draft = z.input<typeof draftSchema>;
export type ParsedDraft = z.output<typeof draftSchema>;

export function draftOf(port: PortFields): Draft {
  return {
    name: port.name,
    lat: String(port.lat),
    lon: String(port.lon),
    tzOffsetMin: String(port.tzOffsetMin),
    timeZone: port.timeZone,
    // A zone's standard time may have changed since the port was saved.
    ...(port.timeZone && draftZone(port.timeZone)),
    ...draftHarmonics(port),
  };
}

export function draftOfStation(station: Station): Draft {
  return { ...draftOf(station), station };
}

/** Pasted constants are no station's, unless they change nothing. `lon` only fills a blank. */
export function draftOfPaste(draft: Draft, pasted: Harmonics, lon: string): Partial<Draft> {
  const site = siteOf(draft);
  const isUnchanged = site && sameHarmonics(site, pasted);
  return {
    ...draftHarmonics(pasted),
    lon: draft.lon || lon,
    ...(!isUnchanged && { station: null }),
  };
}

export function draftHarmonics({
  z0,
  constituents,
}: Harmonics): Pick<Draft, "z0" | "constituents"> {
  return {
    z0: String(z0),
    constituents: constituents.map(({ name, amplitude, phaseDeg }) => ({
      name,
      amplitude: String(amplitude),
      phaseDeg: String(phaseDeg),
    })),
  };
}

/** A zone with its standard offset, or undefined for one that this phone doesn't know. */
export function draftZone(timeZone: string): Pick<Draft, "timeZone" | "tzOffsetMin"> | undefined {
  const offset = standardOffset(timeZone, new Date().getUTCFullYear());
  return offset === null ? undefined : { timeZone, tzOffsetMin: String(offset) };
}

export function blankDraft(phoneZone: string | null): Draft {
  return {
    name: "",
    lat: "",
    lon: "",
    tzOffsetMin: "",
    timeZone: null,
    ...(phoneZone && draftZone(phoneZone)),
    z0: "",
    constituents: [{ name: "M2", amplitude: "", phaseDeg: "" }],
  };
}

const MINUTES_PER_DEGREE = 4;

/** The tide that a draft describes, or undefined while it describes none. */
export function siteOf(draft: Draft): TideSite | undefined {
  const { data: tide } = draftTideSchema.safeParse(draft);
  if (!tide || !hasTide(tide)) return undefined;

  // Until a position is typed, night falls as it does on the equator in the middle of the zone.
  const { lat, lon } = draftSchema.shape;
  return {
    ...tide,
    lat: lat.safeParse(draft.lat).data ?? 0,
    lon: lon.safeParse(draft.lon).data ?? tide.tzOffsetMin / MINUTES_PER_DEGREE,
  };
}
