import { foldText } from "@/core/text/foldText";
import { createNameIndex, type Hit } from "./nameIndex";
import { readingsOf, type Reading } from "./readings";

export type Named = {
  name: string;
  aliases?: readonly string[];
  /** Such as "MA". It narrows a search for what lies within, and finds nothing alone. */
  code?: string;
  /** The county, region or country that it lies in. */
  within?: Named;
  countryCode: string;
  /** Grows with the logarithm of the population, from 0 to 35. */
  size: number;
};

type Match<Item> = {
  item: Item;
  /** The other name that matched, where its own did not. */
  alias: string | undefined;
  /** Whether its first words matched whole, so that the user may have finished typing. */
  isWhole: boolean;
};

/** The matches are guesses where nothing matched as typed. */
export type Search<Item> = (
  query: string,
  homeCountry: string | null,
) => { matches: Match<Item>[]; isGuess: boolean };

/** What a query matches, best first. */
enum Rank {
  Name,
  NameAndPlace,
  FirstWords,
  StartOfName,
  LaterWords,
  StartOfLaterWords,
  NameAndMore,
  PartOfNameAndMore,
}

// People add these to a town's name: "Tenby harbour".
const SHORE_WORDS = " bay beach city harbor harbour island marina pier port quay sands town";

// With fewer letters, a typo could mean almost anything.
const LEAST_FOR_TYPO = { inWord: 4, inStartOfWord: 6 };

/** Ranks by how well the name fits, then the user's own country, then size. */
export function createSearch<Item extends Named>(items: readonly Item[]): Search<Item> {
  // An item's own name has the item's index. The aliases follow.
  const names = items.map(({ name }) => name);
  const owners = items.map((_, itemIndex) => itemIndex);
  items.forEach(({ aliases }, itemIndex) =>
    aliases?.forEach((alias) => {
      names.push(alias);
      owners.push(itemIndex);
    }),
  );
  const index = createNameIndex(names);

  const findWithTypo = (letters: string) =>
    (letters.length < LEAST_FOR_TYPO.inWord ? [] : index.findWithTypo(letters)).filter(
      ({ endsWord }) => endsWord || letters.length >= LEAST_FOR_TYPO.inStartOfWord,
    );

  const findWhole = (letters: string) =>
    index.find(letters).filter((hit) => hit.startsName && hit.endsName);

  function rankOf({ nameIndex, startsName, endsWord, endsName }: Hit, rest: Reading["rest"]) {
    if (rest.length === 0) {
      if (!startsName) return endsWord ? Rank.LaterWords : Rank.StartOfLaterWords;
      return endsName ? Rank.Name : endsWord ? Rank.FirstWords : Rank.StartOfName;
    }
    const itemIndex = owners[nameIndex]!;
    const place = wordsOf(items[itemIndex]!.within);
    if (startsName && endsName) {
      if (rest.every(([word]) => place.includes(`${word} `))) return Rank.NameAndPlace;
      if (hasAll(rest, SHORE_WORDS + place)) return Rank.NameAndMore;
    }
    const words = ` ${index.folded[itemIndex]} ${index.folded[nameIndex]}${place}`;
    return hasAll(rest, words) ? Rank.PartOfNameAndMore : undefined;
  }

  function match(readings: Reading[], find: typeof index.find, homeCountry: string | null) {
    const best = new Map<Item, Match<Item> & { order: number }>();
    for (const { letters, rest } of readings) {
      for (const hit of find(letters)) {
        const rank = rankOf(hit, rest);
        if (rank === undefined) continue;

        const item = items[owners[hit.nameIndex]!]!;
        const alias = hit.nameIndex < items.length ? undefined : names[hit.nameIndex];
        // As one number, which sorts quickly.
        const order = rank * 1000 - prominenceOf(item, homeCountry) + (alias ? 0.25 : 0);
        if (order < (best.get(item)?.order ?? Infinity)) {
          best.set(item, { item, alias, isWhole: rank <= Rank.FirstWords, order });
        }
      }
    }
    return [...best.values()].sort((first, second) => first.order - second.order);
  }

  return (query, homeCountry) => {
    const readings = readingsOf(query);
    const matches = match(readings, index.find, homeCountry);
    if (matches.length > 0) return { matches, isGuess: false };

    // Guess at a typo, or else at words that the data lacks: "Lyme Regis Cobb" is "Lyme Regis".
    const mended = match(readings, findWithTypo, homeCountry);
    const firstWords = readings
      .filter(({ isFirst }) => isFirst)
      .map((reading) => ({ ...reading, rest: [] }));
    return {
      matches: mended.length > 0 ? mended : match(firstWords, findWhole, homeCountry),
      isGuess: true,
    };
  };
}

/** Under 200. Anywhere in the user's own country beats anywhere abroad. */
export function prominenceOf({ countryCode, size }: Named, homeCountry: string | null): number {
  return countryCode === homeCountry ? size + 100 : size;
}

function hasAll(rest: Reading["rest"], words: string): boolean {
  return rest.every((forms) => forms.some((form) => words.includes(form)));
}

const wordsByArea = new WeakMap<Named, string>();

/** The words of an area and of those around it: " kent england united kingdom uk gb ". */
function wordsOf(area: Named | undefined): string {
  if (!area) return " ";
  if (!wordsByArea.has(area)) {
    const { name, aliases = [], code, within } = area;
    wordsByArea.set(area, ` ${foldText([name, ...aliases, code].join(" "))}${wordsOf(within)}`);
  }
  return wordsByArea.get(area)!;
}
