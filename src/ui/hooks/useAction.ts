import { useCallback, useRef, useState } from "react";
import { explain } from "@/text/Refusal";
import { showToast } from "../overlays/Toasts";

/** Runs one piece of work at a time, so that a double tap acts once, and toasts a failure. */
export function useAction() {
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);

  const run = useCallback(async (work: () => Promise<unknown>, failureMessage: string) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    try {
      await work();
    } catch (error) {
      showToast(explain(error, failureMessage), "error");
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }, []);

  return { run, isBusy };
}
