import { Refusal } from "@/core/failures";
import type { BillingService } from "@/services/services";

export const STORE_OUTCOMES = [
  "purchased",
  "cancelled",
  "unavailable",
  "owned",
  "revoked",
] as const;

type StoreOutcome = (typeof STORE_OUTCOMES)[number];

const DELAY_MS = 400;
const OUT_OF_REACH = "The store can't be reached.";

/** An app store kept in memory. CONTRIBUTING.md lists what each outcome does. */
export function createFakeBilling(chosenOutcome: () => StoreOutcome | undefined): BillingService {
  let hasBought = false;

  async function reachStore() {
    await new Promise((resolve) => setTimeout(resolve, DELAY_MS));
    if (chosenOutcome() === "unavailable") throw new Refusal(OUT_OF_REACH);
    return chosenOutcome();
  }

  return {
    async purchasePro() {
      if ((await reachStore()) === "cancelled") return "cancelled";
      hasBought = true;
      return "purchased";
    },

    async restore() {
      const outcome = await reachStore();
      return outcome === "owned" || (hasBought && outcome !== "revoked") ? "owned" : "not_owned";
    },

    async isOwned() {
      const outcome = await reachStore();
      // A reload forgets a purchase, so answering "no" here would take Pro away each time.
      if (outcome !== "owned" && outcome !== "revoked") throw new Refusal(OUT_OF_REACH);
      return outcome === "owned";
    },
  };
}
