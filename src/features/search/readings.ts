import { foldText } from "@/core/text/foldText";

/** One way to take a query: some words as a name, run together, and the rest as where it is. */
export type Reading = {
  letters: string;
  /** Each other word's spellings, after a space that marks a word's start: [" st", " saint"]. */
  rest: string[][];
  /** Whether the name starts the query. */
  isFirst: boolean;
};

// "ly", but not "l", which starts thousands of names, or "50", which starts a position.
const TWO_LETTERS = /\D\d*\D/;

const MOST_WORDS = 12;
const MOST_SPELLINGS = 4;

const SHORT_FORMS = {
  saint: "st",
  sainte: "ste",
  fort: "ft",
  mount: "mt",
  point: "pt",
  harbour: "harbor",
};
const OTHER_SPELLINGS = new Map(
  Object.entries(SHORT_FORMS).flatMap(([long, short]) => [
    [long, short],
    [short, long],
  ]),
);

/** Every way to split a query in two, with the name first or last, in each of its spellings. */
export function readingsOf(query: string): Reading[] {
  const words = foldText(query).split(" ", MOST_WORDS);
  return words.flatMap((_, cut) => {
    const [before, after] = [words.slice(0, cut), words.slice(cut)];
    return [...read(before, after, true), ...read(after, before, cut === 0)];
  });
}

function read(name: string[], others: string[], isFirst: boolean): Reading[] {
  let spellings = [""];
  for (const word of name) {
    spellings = formsOf(word)
      .flatMap((form) => spellings.map((start) => start + form))
      .slice(0, MOST_SPELLINGS);
  }
  const rest = others.map((word) => formsOf(word).map((form) => ` ${form}`));
  return spellings
    .filter((letters) => TWO_LETTERS.test(letters))
    .map((letters) => ({ letters, rest, isFirst }));
}

function formsOf(word: string): string[] {
  const other = OTHER_SPELLINGS.get(word);
  return other ? [word, other] : [word];
}
