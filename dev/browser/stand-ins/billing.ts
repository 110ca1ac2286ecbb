import type { BillingService } from "../../../src/ports/billing";
import { conditions } from "./conditions";

function overNetwork<Value>(call: () => Promise<Value>): Promise<Value> {
  return conditions.get().isStoreFailing
    ? Promise.reject(new Error("The store cannot be reached"))
    : call();
}

/** The same store, behind the panel's switch. */
export function withOutages(store: BillingService): BillingService {
  return {
    getEntitlement: () => overNetwork(() => store.getEntitlement()),
    purchase: (plan) => overNetwork(() => store.purchase(plan)),
    restore: () => overNetwork(() => store.restore()),
  };
}
