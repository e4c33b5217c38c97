/** How well a typed word matches an item, worst first. */
export const GRADE = {
  none: 0,
  startElsewhere: 1,
  wholeElsewhere: 2,
  startInName: 3,
  wholeInName: 4,
};

const GRADES_BY_FIELD = {
  name: { start: GRADE.startInName, whole: GRADE.wholeInName },
  elsewhere: { start: GRADE.startElsewhere, whole: GRADE.wholeElsewhere },
};

type Field = keyof typeof GRADES_BY_FIELD;
type Occurrence = { word: string; field: Field; positions: readonly number[] };

/**
 * Files the words of a list's items by first letter. A keystroke then reads a few hundred words,
 * where reading every item's text would take Hermes most of a frame.
 */
export function createWordIndex(itemCount: number) {
  const byInitial: Record<string, Occurrence[]> = {};

  return {
    add(words: readonly string[], field: Field, positions: readonly number[]) {
      for (const word of words) (byInitial[word.charAt(0)] ??= []).push({ word, field, positions });
    },

    /** Each item's best grade for a typed word, by the item's position. */
    grade(typed: string): Uint8Array {
      const grades = new Uint8Array(itemCount);
      for (const { word, field, positions } of byInitial[typed.charAt(0)] ?? []) {
        if (!word.startsWith(typed)) continue;
        const grade = GRADES_BY_FIELD[field][word === typed ? "whole" : "start"];
        for (const position of positions) if (grade > grades[position]!) grades[position] = grade;
      }
      return grades;
    },
  };
}
