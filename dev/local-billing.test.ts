import { expect, test } from "vitest";

import { createVault } from "../src/vault/vault";
import { fakeVaultPorts } from "../test/fakes/vault-ports";
import { createLocalBilling } from "./local-billing";
import { createTestVault } from "./seed";
import { TEST_PIN } from "./test-login";

const DAY = 86_400_000;

async function newStore() {
  const ports = fakeVaultPorts();
  const vault = createVault(ports);
  await createTestVault(vault);
  return { ports, billing: createLocalBilling(vault, ports.clock) };
}

test("the trial lasts seven days from the vault's start", async () => {
  const { ports, billing } = await newStore();
  ports.phone.now += 7 * DAY - 1;
  expect((await billing.getEntitlement()).status).toBe("trial");
  ports.phone.now += 1;
  expect((await billing.getEntitlement()).status).toBe("expired");
});

test("a purchase is kept in the vault, and runs out after its term", async () => {
  const { ports, billing } = await newStore();
  const bought = await billing.purchase("monthly");

  const vault = createVault(ports);
  const restarted = createLocalBilling(vault, ports.clock);
  await vault.start();
  await expect(restarted.restore()).rejects.toThrow("locked");
  await vault.unlock(TEST_PIN);
  expect(await restarted.restore()).toEqual({ ...bought, status: "active" });

  ports.phone.now += 32 * DAY;
  expect(await restarted.restore()).toEqual({ ...bought, status: "expired" });
});
