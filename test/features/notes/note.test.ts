import { noteFormSchema, openingOf } from "@/features/notes/note";

test.each([
  ["a short note", "Bring boots\nand a bucket", "Bring boots\nand a bucket"],
  ["many lines", "a\nb\nc\nd\ne\nf\ng", "a\nb\nc\nd\ne\nf…"],
  ["many words", "mackerel ".repeat(40), `${"mackerel ".repeat(26).trim()}…`],
  ["emoji astride the cut", `a${"🌊".repeat(200)}`, `a${"🌊".repeat(119)}…`],
])("the opening of %s", (_, text, opening) => {
  expect(openingOf(text)).toBe(opening);
});

test("a note with nothing to see is empty", () => {
  const { error } = noteFormSchema.safeParse({ text: "\u200b\n\u200b", forDate: null });
  expect(error.issues[0].message).toBe("Note can't be empty");
});
