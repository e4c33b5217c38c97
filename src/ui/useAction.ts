import { useRef, useState } from "react";
import { showFailure } from "./overlays/Toasts";

/** Runs one piece of work at a time, so that a double tap acts once, and toasts a failure. */
export function useAction() {
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);

  async function run(work: () => Promise<unknown>, failureMessage: string) {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    try {
      await work();
    } catch (error) {
      showFailure(failureMessage, error);
    }
    isRunning.current = false;
    setBusy(false);
  }

  return { run, isBusy };
}
