import { MINUTE_MS, type Span } from "./span";

/** The years 2000 to 2099, with a month to spare for the days at their ends. */
export const HISTORY_SPAN: Span = { fromMs: Date.UTC(1999, 11), toMs: Date.UTC(2100, 1) };

/** A stretch of time with no clock change. */
export type Spell = Span & { offsetMin: number };

/**
 * A zone's spells, end to end. A century of summers and winters comes in only a few lengths, so
 * `kinds` lists each "offset:minutes" once, in base 36, and `order` spends a character on a spell.
 */
type PackedHistory = { kinds: string; order: string };

const RADIX = 36;
const FIRST_KIND = "#".charCodeAt(0);

export function packHistory(spells: readonly Spell[]): PackedHistory {
  const spellKinds = spells.map(({ offsetMin, fromMs, toMs }) =>
    [offsetMin, (toMs - fromMs) / MINUTE_MS].map((number) => number.toString(RADIX)).join(":"),
  );
  const kinds = [...new Set(spellKinds)];
  const codes = spellKinds.map((kind) => FIRST_KIND + kinds.indexOf(kind));
  return { kinds: kinds.join(" "), order: String.fromCharCode(...codes) };
}

export function unpackHistory(packed: PackedHistory): Spell[] {
  const kinds = packed.kinds
    .split(" ")
    .map((kind) => kind.split(":").map((digits) => parseInt(digits, RADIX)));

  let toMs = HISTORY_SPAN.fromMs;
  return packed.order.split("").map((character) => {
    const [offsetMin, minutes] = kinds[character.charCodeAt(0) - FIRST_KIND]!;
    const fromMs = toMs;
    toMs += minutes! * MINUTE_MS;
    return { fromMs, toMs, offsetMin: offsetMin! };
  });
}
