import type { z } from "zod/v3";

/** A rule saying no, in words meant for the user. Any other error is a failure, and is logged. */
export class Refusal extends Error {}

/** Any schema that gives a `Value`. */
export type Rules<Value, Input = unknown> = z.ZodType<Value, z.ZodTypeDef, Input>;

/** The value as its rules leave it, or a refusal in the words of the first rule that it breaks. */
export function parseOrRefuse<Value>(rules: Rules<Value>, input: unknown): Value {
  const { success, data, error } = rules.safeParse(input);
  if (!success) throw new Refusal(error.issues[0]?.message);
  return data;
}

/** What to tell the user: a refusal's own words, or else the message for a failure. */
export function explain(error: unknown, failureMessage: string): string {
  return error instanceof Refusal ? error.message : failureMessage;
}

// Where libraries repeat what a user typed or named: "Dover", “notes.json”, file:///Ann/notes.json.
const USERS_TEXT = /["“].*["”]|(\w+:\/|\B)\/.*/g;

/** A failure and each cause behind it, without users' text. */
export function describeFailure(error: unknown): string {
  const summary = String(error).replace(USERS_TEXT, "…");
  const cause = error instanceof Error ? error.cause : undefined;
  return cause === undefined ? summary : `${summary}\nCaused by ${describeFailure(cause)}`;
}

// A line of a stack: "    at save (address at index.bundle:1:20457)".
const STACK_FRAME = /^ +at .*/gm;

/** Writes a failure to the phone's own log, which is all that the app does with it. */
export function logFailure(what: string, error: unknown) {
  if (error instanceof Refusal) return;
  const frames = (error instanceof Error && error.stack?.match(STACK_FRAME)) || [];
  console.error([what, describeFailure(error), ...frames].join("\n"));
}
