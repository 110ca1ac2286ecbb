import { expect, test } from "vitest";

import { startSubscription } from "../src/session/subscription";
import { fakeBilling } from "./fakes/billing";
import { fakeDevice, unlockedVault } from "./fakes/session";

const DAY = 86_400_000;

async function phoneWithStore() {
  const { ports, sleep } = fakeDevice();
  const billing = fakeBilling(ports.clock);
  const { vault, open } = await unlockedVault(ports);
  const subscription = startSubscription(vault, { ...ports, billing });
  const [category] = open.snapshot.get().categories;
  const canEdit = async () => (await open.saveCategory({ ...category })).ok;
  return { billing, subscription, sleep, canEdit };
}

test("seven days of silence make the vault read-only until the store answers", async () => {
  const { billing, subscription, sleep, canEdit } = await phoneWithStore();
  sleep(10 * DAY);
  expect(await canEdit()).toBe(false);
  await subscription.purchase("annual");

  billing.isFailing = true;
  sleep(7 * DAY - 1);
  expect((await subscription.restore()).ok).toBe(false);
  expect(await canEdit()).toBe(true);
  sleep(1);
  expect(await canEdit()).toBe(false);

  billing.isFailing = false;
  await subscription.restore();
  expect(await canEdit()).toBe(true);
});

test("a plan bought on another phone is restored", async () => {
  const { billing, subscription, sleep, canEdit } = await phoneWithStore();
  sleep(10 * DAY);
  billing.entitlement = { status: "active", plan: "monthly", expiresAt: null };
  await subscription.restore();
  expect(await canEdit()).toBe(true);
});
