import { useEffect, useState } from "react";
import { outcomeOf, type Outcome } from "../store";
import type { Loading } from "./useStored";

/** Runs `load` once, and again on retry. `load` must keep its identity between renders. */
export function useAttempt<Data>(load: () => Promise<Data>): Loading<Data> {
  const [outcome, setOutcome] = useState<Outcome<Data>>();

  useEffect(() => {
    if (!outcome) void outcomeOf(load()).then(setOutcome);
  }, [outcome, load]);

  return { ...(outcome ?? { status: "loading" }), retry: () => setOutcome(undefined) };
}
