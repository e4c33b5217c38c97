import { createContext, use } from "react";
import type { BillingService } from "../BillingService";

export const BillingContext = createContext<BillingService | undefined>(undefined);

/** Undefined in a build that was handed no store. */
export function useBilling(): BillingService | undefined {
  return use(BillingContext);
}
