// The "-" of "ny-alesund", and nothing in "lyme regis".
const NOT_PLAIN = /[^a-z\d ]/;
// The "´" that NFKD splits off "é", and the "’" of "John’s".
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'`‘’ʻʼ]/g;
// The "u." of "u.k.".
const DOTTED_INITIAL = /\b([a-z])\./g;
// Spaces, punctuation and signs. Other scripts' letters stay, so that they match nothing.
const SEPARATORS = /[^a-z\d\u00c0-\u1fff\u3040-\ufdff]+/g;

// Unicode splits no accent off these letters.
const PLAIN_LETTERS: Record<string, string> = {
  ø: "o",
  æ: "ae",
  œ: "oe",
  ß: "ss",
  ð: "d",
  đ: "d",
  þ: "th",
  ł: "l",
  ı: "i",
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join("")}]`, "g");

/** Lower-case words with single spaces, and no accents or punctuation: "ny alesund". */
export function foldText(text: string): string {
  // Most of the thousands of names need no more, which keeps search quick to load.
  const lowerCase = text.toLowerCase();
  if (!NOT_PLAIN.test(lowerCase) && !lowerCase.includes("  ")) return lowerCase.trim();

  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, "")
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter]!)
    .replace(DOTTED_INITIAL, "$1")
    .replace(SEPARATORS, " ")
    .trim();
}
