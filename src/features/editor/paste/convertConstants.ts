import { Refusal, type Rules } from "@/core/failures";
import { roundTo } from "@/core/text/numbers";
import {
  ASTRONOMY,
  CONSTITUENT_NAMES,
  type Constituent,
  type Harmonics,
} from "@/core/tides/engine";
import { roundConstituent } from "@/core/tides/harmonics";
import { toMetres, type LengthUnit } from "@/core/tides/heights";
import { constituentRules, heightField } from "@/features/ports/portRules";
import { draftSchema } from "../draft";

export const OWN_MERIDIAN = "meridian";

/** What a table's numbers can't say for themselves, as its form holds it. */
export type Answers = {
  unit: LengthUnit | null;
  /** Minutes east of Greenwich, or `OWN_MERIDIAN`, which needs `lon`. */
  phaseZone: string;
  lon: string;
  z0: string;
};

export class AnswerRefusal extends Refusal {
  constructor(
    readonly answer: keyof Answers,
    message?: string,
  ) {
    super(message);
  }
}

/**
 * To metres and Greenwich phases. From a zone, g = phase − speed × the zone's offset. From the
 * station's own meridian, g = phase − species × east longitude, where M2's species is 2.
 */
export function convertConstants(written: readonly Constituent[], answers: Answers): Harmonics {
  const { unit, phaseZone } = answers;
  if (!unit) throw new AnswerRefusal("unit", "Choose the table's unit");
  if (!phaseZone) throw new AnswerRefusal("phaseZone", "Choose the time zone of the phases");

  function numberFrom(answer: "lon" | "z0", rule: Rules<number>) {
    const { data, error } = rule.safeParse(answers[answer]);
    if (error) throw new AnswerRefusal(answer, error.issues[0]?.message);
    return data;
  }

  const ordered = CONSTITUENT_NAMES.flatMap((name) => written.filter((row) => row.name === name));
  const constituents = ordered.map(({ name, amplitude, phaseDeg }) => {
    const { data: metres, error } = constituentRules.amplitude.safeParse(toMetres(amplitude, unit));
    if (error)
      throw new AnswerRefusal("unit", `${name}: ${error.issues[0]?.message}. Check the unit.`);
    const leadDeg =
      phaseZone === OWN_MERIDIAN
        ? Number(name.at(-1)) * numberFrom("lon", draftSchema.shape.lon)
        : (ASTRONOMY[name].speedDegPerHour * Number(phaseZone)) / 60;
    return roundConstituent({ name, amplitude: metres, phaseDeg: phaseDeg - leadDeg });
  });
  return { z0: roundTo(numberFrom("z0", heightField("Z0", unit)), 3), constituents };
}
