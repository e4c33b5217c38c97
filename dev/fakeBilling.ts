import { Refusal } from "@/core/failures";
import type { BillingService } from "@/services/services";

export const STORE_OUTCOMES = [
  "purchased",
  "cancelled",
  "unavailable",
  "owned",
  "restorable",
  "revoked",
] as const;

type StoreOutcome = (typeof STORE_OUTCOMES)[number];

const DELAY_MS = 400;
const OUT_OF_REACH = "The store can't be reached.";

/** An app store that gives the chosen outcome. CONTRIBUTING.md lists what each outcome does. */
export function createFakeBilling(chosenOutcome: () => StoreOutcome | undefined): BillingService {
  async function reachStore() {
    await new Promise((resolve) => setTimeout(resolve, DELAY_MS));
    if (chosenOutcome() === "unavailable") throw new Refusal(OUT_OF_REACH);
    return chosenOutcome();
  }

  return {
    async purchasePro() {
      return (await reachStore()) === "cancelled" ? "cancelled" : "purchased";
    },

    // A reload forgets a purchase, so "not owned" is only ever given on request.
    async restore() {
      const outcome = await reachStore();
      return outcome === "cancelled" || outcome === "revoked" ? "not_owned" : "owned";
    },

    async isOwned() {
      const outcome = await reachStore();
      if (outcome === "owned") return true;
      if (outcome === "restorable" || outcome === "revoked") return false;
      throw new Refusal(OUT_OF_REACH);
    },
  };
}
