import { distanceKm } from "@/core/geo";
import { predictTides } from "@/core/tides/engine";
import { sameConstituents } from "@/core/tides/harmonics";
import { formatHeight, type HeightUnit } from "@/core/tides/heights";
import { predictedPartner } from "@/core/tides/pairTurns";
import { formatDuration, formatOffset } from "@/core/time/clockText";
import { DAY_MS, MINUTE_MS } from "@/core/time/span";
import type { Port } from "@/features/ports/port";
import { formatDistance } from "@/features/search/placeText";
import type { Correction } from "./corrections";

export function describeCorrection(port: Port, correction: Correction, unit: HeightUnit) {
  switch (correction.kind) {
    case "withdrawn":
      return { title: "This station has been withdrawn", detail: correction.reason };
    case "misnamed":
      return {
        title: `These are the tides at ${correction.station.name}`,
        detail: sentences(
          `Ebbmark listed that gauge as ${correction.wrongName} by mistake.`,
          port.isCalibrated && "Changing harbour replaces your calibration.",
        ),
      };
    case "outdated":
      return {
        title: "This station has been corrected",
        detail: describeChanges(port, correction.corrected, unit),
      };
  }
}

function describeChanges(port: Port, corrected: Port, unit: HeightUnit): string {
  const changes = (field: keyof Port) => port[field] !== corrected[field];
  const isMerged = changes("stationId");
  const rise = corrected.z0 - port.z0;
  const movedKm = distanceKm(port, corrected);

  return sentences(
    isMerged && "This harbour was listed twice, and its other station stays.",
    changes("name") && `Its name becomes ${corrected.name}.`,
    changes("z0") &&
      `Heights will read ${formatSize(rise, unit)} ${rise > 0 ? "higher" : "lower"}.`,
    changes("datum") && `The datum becomes ${corrected.datum}.`,
    !sameConstituents(port, corrected) && describeShift(meanShiftMs(port, corrected)),
    movedKm >= 1
      ? `Its position moves ${formatDistance(movedKm, unit)}.`
      : movedKm > 0 && !isMerged && "Its position moves a little.",
    changes("timeZone") &&
      `Its clock becomes ${corrected.timeZone ?? formatOffset(corrected.tzOffsetMin)}.`,
  );
}

// Less than this rounds to nothing.
const LEAST_SHOWN_M = 0.005;

function formatSize(metres: number, unit: HeightUnit): string {
  return Math.abs(metres) < LEAST_SHOWN_M ? "very slightly" : formatHeight(Math.abs(metres), unit);
}

function describeShift(shiftMs: number | undefined): string {
  if (shiftMs === undefined) return "Highs and lows move by hours.";
  if (shiftMs < MINUTE_MS) return "Highs and lows barely move.";
  return `Highs and lows move by about ${formatDuration(shiftMs)}.`;
}

// Any month serves, since it holds every phase of the moon.
const SAMPLE_FROM_MS = Date.UTC(2027, 0);
const SAMPLE_TO_MS = SAMPLE_FROM_MS + 30 * DAY_MS;

/** How far a turn moves on average, or undefined when most have no partner nearby. */
function meanShiftMs(port: Port, corrected: Port): number | undefined {
  const { events } = predictTides(port, SAMPLE_FROM_MS, SAMPLE_TO_MS);
  const shifts = events.flatMap((turn) => {
    const partner = predictedPartner(corrected, turn);
    return partner ? [Math.abs(partner.timeMs - turn.timeMs)] : [];
  });
  if (shifts.length <= events.length / 2) return undefined;
  return shifts.reduce((sum, shift) => sum + shift) / shifts.length;
}

function sentences(...parts: (string | false)[]): string {
  return parts.filter(Boolean).join(" ");
}
