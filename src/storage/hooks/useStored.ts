import isEqual from "fast-deep-equal";
import { useEffect, useReducer, useState } from "react";
import type { Outcome, Query } from "../store";
import { useStore } from "./useStore";

export type Loading<Data> = (Outcome<Data> | { status: "loading" }) & { retry: () => void };

/**
 * A query's result, kept current through every write. `query` must keep its identity between
 * renders; when it changes, the last result stays until the new one arrives.
 */
export function useStored<Data>(query: Query<Data>): Loading<Data> {
  const store = useStore();
  const [outcome, setOutcome] = useState<Outcome<Data>>();
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);

  useEffect(
    // Unchanged data keeps its identity, so that a write elsewhere recomputes no tide.
    () => store.watch(query, (next) => setOutcome((last) => (isEqual(last, next) ? last : next))),
    [store, query, attempt],
  );

  return { ...(outcome ?? { status: "loading" }), retry };
}
