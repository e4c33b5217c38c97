import { CONSTITUENT_NAMES, type ConstituentName } from "@/core/tides/engine";
import { sameConstituents } from "@/core/tides/harmonics";
import { formatOffset } from "@/core/time/clockText";
import { asSeeded, seedOf } from "@/features/ports/bundledPorts";
import type { Port } from "@/features/ports/port";

/** What one choice decides: all but a port's identity, order and water level. */
export type PortContent = Omit<
  Port,
  | "id"
  | "isBundled"
  | "seedKey"
  | "sortOrder"
  | "level"
  | "levelUpdatedAt"
  | "createdAt"
  | "updatedAt"
>;

type Field = keyof PortContent;

// Figures are given in full and in the editor's units, so that no two that differ read alike.
const WORDS: Record<Field, (port: PortContent, other: PortContent) => string> = {
  name: ({ name }) => `Named ${name}`,
  lat: ({ lat }) => `Latitude ${lat}°`,
  lon: ({ lon }) => `Longitude ${lon}°`,
  tzOffsetMin: ({ tzOffsetMin }) => formatOffset(tzOffsetMin),
  timeZone: ({ timeZone }) => (timeZone ? `Time zone ${timeZone}` : "Fixed offset"),
  isCalibrated: ({ isCalibrated }) => (isCalibrated ? "Your own constants" : "Published constants"),
  z0: ({ z0 }) => `Mean sea level (Z0) ${z0}\u00a0m`,
  constituents: describeConstituents,
  datum: ({ datum }) => (datum ? `Datum ${datum}` : "Unnamed datum"),
  stationId: ({ stationId }) => (stationId ? `From station ${stationId}` : "From no station"),
};

export function differingFields(first: PortContent, second: PortContent): Field[] {
  return (Object.keys(WORDS) as Field[]).filter((field) =>
    field === "constituents" ? !sameConstituents(first, second) : first[field] !== second[field],
  );
}

export function equalsSeed(port: Port): boolean {
  const seed = seedOf(port);
  return seed !== undefined && differingFields(port, asSeeded(seed)).length === 0;
}

/** What a copy of a port says wherever another differs from it. */
export function describeDifferences(port: PortContent, other: PortContent): string[] {
  return differingFields(port, other).map((field) => WORDS[field](port, other));
}

const CONSTITUENTS_NAMED = 3;

function describeConstituents(port: PortContent, other: PortContent): string {
  const only = (name: ConstituentName, { z0, constituents }: PortContent) => ({
    z0,
    constituents: constituents.filter((each) => each.name === name),
  });
  const differing = CONSTITUENT_NAMES.filter(
    (name) => !sameConstituents(only(name, port), only(name, other)),
  );

  const lines = differing.slice(0, CONSTITUENTS_NAMED).map((name) => {
    const [wave] = only(name, port).constituents;
    return wave ? `${name} ${wave.amplitude}\u00a0m at ${wave.phaseDeg}°` : `No ${name}`;
  });
  const rest = differing.slice(CONSTITUENTS_NAMED);
  if (rest.length > 0) lines.push(`Also differs in ${rest.join(", ")}`);
  return lines.join("\n");
}
