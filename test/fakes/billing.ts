import { subscriptionFrom } from "../../dev/local-billing";
import type { BillingService, StoreEntitlement } from "../../src/ports/billing";
import type { Clock } from "../../src/ports/system";

interface FakeBilling extends BillingService {
  entitlement: StoreEntitlement;
  isFailing: boolean;
}

/** A store whose status, clock and health the test sets. */
export function fakeBilling(clock: Pick<Clock, "now">): FakeBilling {
  async function answer(
    entitlement: StoreEntitlement,
  ): Promise<StoreEntitlement> {
    if (store.isFailing) throw new Error("The store cannot be reached");
    store.entitlement = entitlement;
    return entitlement;
  }

  const store: FakeBilling = {
    entitlement: { status: "trial", plan: null, expiresAt: null },
    isFailing: false,
    getEntitlement: () => answer(store.entitlement),
    purchase: (plan) => answer(subscriptionFrom(clock.now(), plan)),
    restore: () => answer(store.entitlement),
  };
  return store;
}
