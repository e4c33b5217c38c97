import isEqual from "fast-deep-equal";
import { useEffect, useReducer, useState } from "react";
import { outcomeOf, type Outcome, type Query } from "@/core/storage/database";
import { useServices } from "./services";

export type Loading<Data> = (Outcome<Data> | { status: "loading" }) & { retry: () => void };

/**
 * A query's result, kept current through every write. `query` must keep its identity between
 * renders; when it changes, the last result stays until the new one arrives.
 */
export function useStored<Data>(query: Query<Data>): Loading<Data> {
  const { database } = useServices();
  const [outcome, setOutcome] = useState<Outcome<Data>>();
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);

  useEffect(
    // Unchanged data keeps its identity, so that a write elsewhere recomputes no tide.
    () =>
      database.watch(query, (next) => setOutcome((last) => (isEqual(last, next) ? last : next))),
    [database, query, attempt],
  );

  return { ...(outcome ?? { status: "loading" }), retry };
}

/** Runs `load` once, and again on retry. `load` must keep its identity between renders. */
export function useAttempt<Data>(load: () => Promise<Data>): Loading<Data> {
  const [outcome, setOutcome] = useState<Outcome<Data>>();

  useEffect(() => {
    if (!outcome) void outcomeOf(load()).then(setOutcome);
  }, [outcome, load]);

  return { ...(outcome ?? { status: "loading" }), retry: () => setOutcome(undefined) };
}
