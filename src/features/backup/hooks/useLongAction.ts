import { useState } from "react";
import { useAction } from "@/ui/useAction";
import type { OnProgress } from "../slices";

// Most backups are done sooner, and a bar would only flash.
const QUIET_MS = 300;

/** An action that reports its progress, from 0 to 1, once it has run long enough to notice. */
export function useLongAction() {
  const { run, isBusy } = useAction();
  const [progress, setProgress] = useState<number>();

  const runWithProgress = (
    work: (onProgress: OnProgress) => Promise<void>,
    failureMessage: string,
  ) =>
    run(async () => {
      let firstReportMs = Infinity;
      const report = (fraction: number) => {
        firstReportMs = Math.min(firstReportMs, Date.now());
        if (Date.now() - firstReportMs > QUIET_MS) setProgress(fraction);
      };
      await work(report).finally(() => setProgress(undefined));
    }, failureMessage);

  return { run: runWithProgress, isBusy, progress };
}
