import type { StoreEntitlement } from "../../src/ports/billing";
import type { Vault } from "../../src/vault/api";
import { openVaultOf, UNWATCHED, valueOf } from "../expect";
import { subscriptionFrom } from "../local-billing";
import { fillWithSamples } from "../sample-vault";
import { createTestVault, saveSeed } from "../seed";
import type { DevControls, PlanChoice } from "./controls-api";
import { vaultPorts } from "./ports";
import { clock, shiftClock } from "./stand-ins/clock";
import { conditions } from "./stand-ins/conditions";
import { files } from "./stand-ins/files";
import { wipeKeyStore } from "./stand-ins/key-store";
import { pendingAlerts, tapAlert } from "./stand-ins/notifications";
import { sharedText } from "./stand-ins/outbox";

function entitlementFor(plan: PlanChoice, now: number): StoreEntitlement {
  if (plan === "none") return { status: "trial", plan: null, expiresAt: null };
  if (plan !== "lapsed") return subscriptionFrom(now, plan);
  const expiresAt = new Date(now).toISOString();
  return { status: "expired", plan: "monthly", expiresAt };
}

export function createControls(vault: Vault): DevControls {
  return {
    async loadVault(contents) {
      const open = await createTestVault(vault);
      if (contents === "sample") return fillWithSamples(open, vaultPorts);
      for (const seed of contents) await saveSeed(open, vaultPorts, seed);
    },
    async addRecords(records) {
      const batch = { categories: [], records };
      valueOf(await openVaultOf(vault).importRecords(batch, UNWATCHED));
    },
    snapshot: () => openVaultOf(vault).snapshot.get(),
    lock: () => vault.lock(),
    setConditions: (change) =>
      conditions.set({ ...conditions.get(), ...change }),
    passTime: (ms) => shiftClock(ms, ms),
    changeDate: (ms) => shiftClock(ms, 0),
    async setPlan(plan) {
      const now = clock.now();
      const saved = await openVaultOf(vault).saveEntitlement({
        ...entitlementFor(plan, now),
        lastCheckedAt: new Date(now).toISOString(),
      });
      valueOf(saved);
    },
    wipeKeyStore,
    storedFiles: () => files.list(),
    pendingAlerts,
    tapAlert,
    sharedText: sharedText.get,
  };
}
