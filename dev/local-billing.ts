import dayjs from "dayjs";

import type {
  BillingService,
  Plan,
  StoreEntitlement,
} from "../src/ports/billing";
import type { Clock } from "../src/ports/system";
import { trialEnd } from "../src/rules/access";
import type { Vault } from "../src/vault/api";
import { openVaultOf, valueOf } from "./expect";

/** What the store answers for a plan bought at `now`. */
export function subscriptionFrom(now: number, plan: Plan): StoreEntitlement {
  const end = dayjs(now).add(1, plan === "monthly" ? "month" : "year");
  return { status: "active", plan, expiresAt: end.toISOString() };
}

/** A store that charges nothing and keeps its one receipt in the vault. */
export function createLocalBilling(
  vault: Pick<Vault, "state">,
  clock: Pick<Clock, "now">,
): BillingService {
  async function getEntitlement(): Promise<StoreEntitlement> {
    const { entitlement, trialStart } = openVaultOf(vault).snapshot.get();
    const now = clock.now();
    if (entitlement?.plan && entitlement.expiresAt) {
      const { plan, expiresAt } = entitlement;
      const status = now < Date.parse(expiresAt) ? "active" : "expired";
      return { status, plan, expiresAt };
    }
    const end = trialEnd(trialStart);
    return {
      status: now < end ? "trial" : "expired",
      plan: null,
      expiresAt: new Date(end).toISOString(),
    };
  }

  async function purchase(plan: Plan): Promise<StoreEntitlement> {
    const bought = subscriptionFrom(clock.now(), plan);
    const lastCheckedAt = new Date(clock.now()).toISOString();
    valueOf(
      await openVaultOf(vault).saveEntitlement({ ...bought, lastCheckedAt }),
    );
    return bought;
  }

  return { getEntitlement, purchase, restore: getEntitlement };
}
