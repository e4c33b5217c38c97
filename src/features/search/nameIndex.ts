import { foldText } from "@/core/text/foldText";

/** Where some letters were found in a name. They always start at one of its words. */
export type Hit = { nameIndex: number; startsName: boolean; endsWord: boolean; endsName: boolean };

const BREAK = "\n";

/**
 * Holds every name as one text with no spaces, so that "marble head" and "lymeregis" are found
 * alike. Hermes scans that natively in under a millisecond, and there is next to nothing to build.
 */
export function createNameIndex(names: readonly string[]) {
  const folded = names.map(foldText);
  const text = BREAK + folded.join(BREAK).split(" ").join("") + BREAK;

  // At each word's first letter, its name's index plus one. Elsewhere 0.
  const wordStarts = new Int32Array(text.length);
  let offset = BREAK.length;
  folded.forEach((name, nameIndex) => {
    for (const word of name.split(" ")) {
      wordStarts[offset] = nameIndex + 1;
      offset += word.length;
    }
    offset += BREAK.length;
  });

  /** The words that start a given number of letters before `letters`. */
  function startsBefore(letters: string, nearest = 0, farthest = nearest): number[] {
    const starts = [];
    for (let at = text.indexOf(letters); at >= 0; at = text.indexOf(letters, at + 1)) {
      for (let start = at - farthest; start <= at - nearest; start++) {
        if (wordStarts[start]) starts.push(start);
      }
    }
    return starts;
  }

  function hitAt(start: number, length: number): Hit {
    const endsName = text[start + length] === BREAK;
    return {
      nameIndex: wordStarts[start]! - 1,
      startsName: text[start - 1] === BREAK,
      endsWord: endsName || wordStarts[start + length]! > 0,
      endsName,
    };
  }

  return {
    folded,

    find: (letters: string) => startsBefore(letters).map((start) => hitAt(start, letters.length)),

    findWithTypo(letters: string): Hit[] {
      // One typo leaves a half of the letters right, unless it swaps the two in the middle.
      const half = letters.length >> 1;
      const starts = new Set([
        ...startsBefore(letters.slice(0, half)),
        ...startsBefore(letters.slice(half), half - 1, half + 1),
        ...startsBefore(letters.slice(0, half - 1) + letters[half]),
      ]);
      return [...starts].flatMap((start) =>
        lengthsWithTypo(letters, text, start).map((length) => hitAt(start, length)),
      );
    },
  };
}

/** The length of each stretch of the text from `start` that is one typo from the letters. */
function lengthsWithTypo(letters: string, text: string, start: number): number[] {
  let right = 0;
  while (right < letters.length && letters[right] === text[start + right]) right++;

  const meant = text[start + right] === BREAK ? "" : text[start + right]!;
  const after = letters.slice(right + 1);
  const mended = [
    after,
    meant + after,
    meant + letters.slice(right),
    after.charAt(0) + letters.charAt(right) + after.slice(1),
  ];
  return mended
    .filter((ending) => text.startsWith(ending, start + right))
    .map((ending) => right + ending.length);
}
