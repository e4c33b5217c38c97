import { isNumber } from "./cells";
import { DELIMITED } from "./textLines";

// The first that matches wins, so that "amp error" is no amplitude. H and g are the usual symbols.
const QUANTITIES = [
  ["error", /\b(err\w*|ci|sd|se|std\w*|sigma|unc\w*|conf\w*|diff\w*|ratio|snr)\b|[±%σδ]|\+\/-/],
  ["speed", /\b(speed|freq\w*|period)\b/],
  ["amplitude", /\b(amp|ampl|amplitude?|height)\b|^[ah]\b/],
  ["phase", /\b(pha|phase|fase|lag|epoch)\b|^g\b/],
] as const;

type Quantity = (typeof QUANTITIES)[number][0];

const PROSE_WORD = /^(and|are|for|in|of|the|to|with)$/i;

/** A word and what qualifies it: "Constituent #" or "phase (deg PST)". */
const SPACED_HEADING = /\S+(?: #| [([][^()[\]]*[)\]])?/g;

/** "phase_GMT" and "phaseGMT" both give "phase gmt". */
export function wordsOf(heading: string): string {
  return heading
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .replaceAll("_", " ")
    .toLowerCase();
}

export function quantityOf(heading = ""): Quantity | undefined {
  const words = wordsOf(heading);
  return QUANTITIES.find(([, pattern]) => pattern.test(words))?.[0];
}

/**
 * A line's headings, if it is a header. Any separator serves, as a phone has no tab key. Two words
 * alone count only when they say that the columns aren't in the usual order.
 */
export function headingsIn(text: string): string[] | undefined {
  return [...DELIMITED.map((split) => split(text)), text.match(SPACED_HEADING) ?? []].find(
    (cells) =>
      (cells.length >= 3 || quantityOf(cells[0]) === "phase") &&
      !cells.some((cell) => isNumber(cell) || PROSE_WORD.test(cell)) &&
      cells.filter(quantityOf).length >= 2,
  );
}
