export type Plan = "monthly" | "annual";

export interface StoreEntitlement {
  readonly status: "trial" | "active" | "expired";
  readonly plan: Plan | null;
  readonly expiresAt: string | null;
}

/** The app store. Any call rejects if it is unreachable or refuses. */
export interface BillingService {
  getEntitlement(): Promise<StoreEntitlement>;
  purchase(plan: Plan): Promise<StoreEntitlement>;
  restore(): Promise<StoreEntitlement>;
}
