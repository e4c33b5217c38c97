import { Refusal } from "@/core/failures";
import type { Connect } from "@/core/storage/connection";
import { connectToFile } from "@/services/phoneServices";

// Long enough for a page that is being reloaded to let go.
const CLAIM_TIMEOUT_MS = 1500;

let hasClaim = false;

/** SQLite in a browser serves one tab, and can't try again once it has lost to another. */
export const connectInBrowser: Connect = async () => {
  hasClaim ||= await claimForThisTab();
  if (!hasClaim) throw new Refusal("Ebbmark is open in another tab. Close that one first.");
  return connectToFile();
};

function claimForThisTab(): Promise<boolean> {
  return new Promise((resolve) => {
    const holdUntilClosed = () => new Promise(() => resolve(true));
    navigator.locks
      .request("ebbmark", { signal: AbortSignal.timeout(CLAIM_TIMEOUT_MS) }, holdUntilClosed)
      .catch(() => resolve(false));
  });
}
