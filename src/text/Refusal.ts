/** A rule saying no, in words meant for the user. */
export class Refusal extends Error {}

/** What to tell the user: a refusal's own words, or else the message for a failure. */
export function explain(error: unknown, failureMessage: string): string {
  return error instanceof Refusal ? error.message : failureMessage;
}
