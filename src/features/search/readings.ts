import { foldText } from "@/core/text/foldText";

/** One way to take a query: some words as a name, run together, and the rest as where it is. */
export type Reading = { letters: string; rest: string[]; isFirst: boolean };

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

/** Every way to split a query in two, with the name first or last, in each spelling. */
export function readingsOf(query: string): Reading[] {
  return spellingsOf(foldText(query).split(" ", MOST_WORDS))
    .flatMap((words) =>
      words.flatMap((_, cut) => {
        const [before, after] = [words.slice(0, cut), words.slice(cut)];
        return [
          { letters: after.join(""), rest: before, isFirst: cut === 0 },
          { letters: before.join(""), rest: after, isFirst: true },
        ];
      }),
    )
    .filter(({ letters }) => TWO_LETTERS.test(letters));
}

function spellingsOf(words: string[]): string[][] {
  let spellings: string[][] = [[]];
  for (const word of words) {
    const other = OTHER_SPELLINGS.get(word);
    const forms = other && spellings.length < MOST_SPELLINGS ? [word, other] : [word];
    spellings = forms.flatMap((form) => spellings.map((start) => [...start, form]));
  }
  return spellings;
}
