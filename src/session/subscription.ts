import type { BillingService, Plan, StoreEntitlement } from "../ports/billing";
import type { Ports } from "../ports/ports";
import { fail, type Result } from "../ports/result";
import type { Vault, WriteFailure } from "../vault/api";
import { onReturn } from "./on-return";
import { opened } from "./opened";

export type StoreFailure =
  | WriteFailure
  | "unavailable"
  | "refused"
  | "not-subscribed";

/** Success means that the user is now subscribed. */
export interface Subscription {
  purchase(plan: Plan): Promise<Result<void, StoreFailure>>;
  restore(): Promise<Result<void, StoreFailure>>;
}

/** Checks with the store after each unlock and return. Nothing waits for it. */
export function startSubscription(
  vault: Vault,
  { billing, lifecycle, clock }: Pick<Ports, "billing" | "lifecycle" | "clock">,
): Subscription {
  let purchasesAnswered = 0;

  async function keep(
    answer: StoreEntitlement,
  ): Promise<Result<void, WriteFailure>> {
    const lastCheckedAt = new Date(clock.now()).toISOString();
    const saved = opened(vault)?.saveEntitlement({ ...answer, lastCheckedAt });
    return (await saved) ?? fail("locked");
  }

  async function check(): Promise<void> {
    if (!billing || !opened(vault)) return;
    const answeredBefore = purchasesAnswered;
    const answer = await billing.getEntitlement().catch(() => null);
    // A slow check must not undo a purchase that overtook it.
    if (answer && answeredBefore === purchasesAnswered) await keep(answer);
  }

  async function subscribe(
    call: (store: BillingService) => Promise<StoreEntitlement>,
  ): Promise<Result<void, StoreFailure>> {
    if (!billing) return fail("unavailable");
    const answer = await call(billing).catch(() => null);
    if (!answer) return fail("refused");
    if (answer.status !== "active") return fail("not-subscribed");

    purchasesAnswered += 1;
    return keep(answer);
  }

  vault.state.subscribe(() => void check());
  onReturn(lifecycle, check);
  return {
    purchase: (plan) => subscribe((store) => store.purchase(plan)),
    restore: () => subscribe((store) => store.restore()),
  };
}
