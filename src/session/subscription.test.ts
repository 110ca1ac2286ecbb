import { expect, test } from "vitest";

import { fakeDevice, unlockedVault } from "../../test/fakes/session";
import { startSubscription } from "./subscription";

const ACTIVE = { status: "active", plan: "annual", expiresAt: null };
const EXPIRED = { status: "expired", plan: null, expiresAt: null };

async function subscribingThrough(billing) {
  const { ports } = fakeDevice();
  let subscription;
  const { open } = await unlockedVault(ports, (vault) => {
    subscription = startSubscription(vault, { ...ports, billing });
  });
  return { open, subscription };
}

test("a slow check neither delays unlocking nor undoes a purchase", async () => {
  let answer;
  const { open, subscription } = await subscribingThrough({
    getEntitlement: () => new Promise((resolve) => (answer = resolve)),
    purchase: async () => ACTIVE,
  });
  expect((await subscription.purchase("annual")).ok).toBe(true);
  answer(EXPIRED);
  await open.setAutoLock(0);
  await open.setAutoLock(60);
  expect(open.snapshot.get().entitlement).toEqual({
    ...ACTIVE,
    lastCheckedAt: "2027-01-03T09:00:00.000Z",
  });
});

test("a refused purchase or an empty restore changes nothing", async () => {
  const refuse = () => Promise.reject(new Error("Declined"));
  const { open, subscription } = await subscribingThrough({
    getEntitlement: refuse,
    purchase: refuse,
    restore: async () => EXPIRED,
  });
  expect((await subscription.purchase("monthly")).reason).toBe("refused");
  expect((await subscription.restore()).reason).toBe("not-subscribed");
  expect(open.snapshot.get().entitlement).toBeNull();
});

test("without a store, purchases are unavailable", async () => {
  const { subscription } = await subscribingThrough(null);
  expect((await subscription.purchase("monthly")).reason).toBe("unavailable");
});
