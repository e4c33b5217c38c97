/** An app store's billing, for the one-time Pro unlock. Each call rejects when it can't be reached. */
export interface BillingService {
  purchasePro(): Promise<"purchased" | "cancelled" | "unavailable">;
  restore(): Promise<"owned" | "not_owned">;
  /** Asked at each launch. False takes Pro away, so it must be the store's own answer. */
  isOwned(): Promise<boolean>;
}
