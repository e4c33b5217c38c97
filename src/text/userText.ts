// SQLite ends a string at a NUL, and cannot store half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/gu;

/** A name or a note as it is stored and measured. */
export function cleanText(text: string): string {
  return text.replace(UNSTORABLE, "").trim();
}

/** Length in code points, so that an emoji counts once. */
export function countCharacters(text: string): number {
  return Array.from(cleanText(text)).length;
}
