import { foldText } from "@/core/text/foldText";
import { createWordIndex, GRADE } from "./wordIndex";

type Searchable = {
  name: string;
  /** What it lies in, with commas between the parts: "England, United Kingdom". */
  place: string;
  /** More words that find it, such as "UK". */
  aliases: readonly string[];
};

/** An item with its folded text. */
type Entry<Item> = { item: Item; name: string; nameWordCount: number; placeParts: string[] };

/** Folded words, and every item's grade for each of them. */
type Query = { phrase: string; grades: Uint8Array[] };

/** What a query matches, best first. */
enum Rank {
  WholeName,
  WholeNameAndPlace,
  FirstWordsOfName,
  WordsOfName,
  WholePlace,
  StartOfName,
  StartsOfNameWords,
  PartlyInName,
  WordsElsewhere,
  StartsElsewhere,
  Nothing,
}

// The sources spell these both ways.
const OTHER_SPELLINGS = new Map([
  ["st", "saint"],
  ["saint", "st"],
  ["ft", "fort"],
  ["fort", "ft"],
  ["harbor", "harbour"],
  ["harbour", "harbor"],
]);

/**
 * A search for the items in which every word of a query starts some word. The best come first,
 * and equals keep their order. A query with no words gives null.
 */
export function createSearch<Item>(items: readonly Item[], describe: (item: Item) => Searchable) {
  const { entries, words } = indexItems(items, describe);

  function addMatches(phrase: string, byRank: Item[][]) {
    const query = { phrase, grades: [...new Set(phrase.split(" "))].map(words.grade) };
    const firstGrades = query.grades[0]!;
    for (let position = 0; position < entries.length; position++) {
      if (firstGrades[position] === GRADE.none) continue;
      const entry = entries[position]!;
      byRank[rank(entry, position, query)]?.push(entry.item);
    }
  }

  return (text: string, limit = Infinity): Item[] | null => {
    const phrase = foldText(text);
    if (phrase === "") return null;

    const respelled = phrase.replace(/\S+/g, (word) => OTHER_SPELLINGS.get(word) ?? word);
    const byRank = Array.from({ length: Rank.Nothing }, (): Item[] => []);
    for (const spelling of new Set([phrase, respelled])) addMatches(spelling, byRank);
    return [...new Set(byRank.flatMap((equals) => equals.slice(0, limit)))].slice(0, limit);
  };
}

function indexItems<Item>(items: readonly Item[], describe: (item: Item) => Searchable) {
  const words = createWordIndex(items.length);

  // Many items share a place or an alias, so each is folded and filed once.
  const sharedTexts = new Map<string, { parts: string[]; positions: number[] }>();
  function share(text: string, position: number): string[] {
    let shared = sharedTexts.get(text);
    if (!shared) {
      shared = { parts: text.split(", ").map(foldText), positions: [] };
      sharedTexts.set(text, shared);
      words.add(shared.parts.join(" ").split(" "), "elsewhere", shared.positions);
    }
    shared.positions.push(position);
    return shared.parts;
  }

  const entries = items.map((item, position): Entry<Item> => {
    const { name: shownName, place, aliases } = describe(item);
    const name = foldText(shownName);
    const nameWords = name.split(" ");
    words.add(nameWords, "name", [position]);
    for (const alias of aliases) share(alias, position);
    return { item, name, nameWordCount: nameWords.length, placeParts: share(place, position) };
  });
  return { entries, words };
}

function rank(entry: Entry<unknown>, position: number, { phrase, grades }: Query): Rank {
  let worst = GRADE.wholeInName;
  let best = GRADE.none;
  let nameWordsTyped = 0;
  for (let word = 0; word < grades.length; word++) {
    const grade = grades[word]![position]!;
    if (grade === GRADE.none) return Rank.Nothing;
    if (grade < worst) worst = grade;
    if (grade > best) best = grade;
    if (grade === GRADE.wholeInName) nameWordsTyped++;
  }

  if (entry.name === phrase) return Rank.WholeName;
  if (nameWordsTyped === entry.nameWordCount) return Rank.WholeNameAndPlace;
  if (worst === GRADE.wholeInName) {
    return entry.name.startsWith(`${phrase} `) ? Rank.FirstWordsOfName : Rank.WordsOfName;
  }
  if (worst >= GRADE.wholeElsewhere && entry.placeParts.includes(phrase)) return Rank.WholePlace;
  if (worst === GRADE.startInName) {
    return entry.name.startsWith(phrase) ? Rank.StartOfName : Rank.StartsOfNameWords;
  }
  if (best >= GRADE.startInName) return Rank.PartlyInName;
  return worst === GRADE.wholeElsewhere ? Rank.WordsElsewhere : Rank.StartsElsewhere;
}
