import { afterEach, beforeEach, vi } from "vitest";

import { openVaultOf } from "../../dev/expect";
import { TEST_PHRASE, TEST_PIN } from "../../dev/test-login";
import { createVault } from "../../src/vault/vault";
import { fakeVaultPorts } from "./vault-ports";

beforeEach(() => {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
});
afterEach(() => {
  vi.useRealTimers();
});

/** A phone whose user comes and goes, and whose timers can be stopped. */
export function fakeDevice(vaultPorts = fakeVaultPorts()) {
  const { phone } = vaultPorts;
  const listeners = new Set<(presence: string) => void>();
  const lifecycle = {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  const sleep = (ms) => {
    phone.now += ms;
    phone.elapsedMs += ms;
  };
  return {
    phone,
    ports: { ...vaultPorts, lifecycle },
    go: (presence) => listeners.forEach((listener) => listener(presence)),
    /** Time passes and no timer fires. */
    sleep,
    async wait(ms) {
      sleep(ms);
      await vi.advanceTimersByTimeAsync(ms);
    },
  };
}

export async function unlockedVault(ports, beforeStart = (_vault) => {}) {
  const vault = createVault(ports);
  beforeStart(vault);
  await vault.start();
  await vault.create({ phrase: TEST_PHRASE, pin: TEST_PIN });
  return { vault, open: openVaultOf(vault) };
}
