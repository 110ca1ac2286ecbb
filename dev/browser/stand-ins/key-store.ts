import { DONE, fail, succeed } from "../../../src/ports/result";
import type { BiometricStore, SecretStore } from "../../../src/ports/storage";
import { conditions } from "./conditions";

const PREFIX = "key-store.";

/** A browser has no key store, so these values are not protected at all. */
export const secrets: SecretStore = {
  get: async (name) => localStorage.getItem(PREFIX + name),
  set: async (name, value) => localStorage.setItem(PREFIX + name, value),
  remove: async (name) => localStorage.removeItem(PREFIX + name),
};

export const biometrics: BiometricStore = {
  isAvailable: () => conditions.get().hasBiometrics,
  async get(name) {
    const value = await secrets.get(`finger.${name}`);
    if (value === null || !biometrics.isAvailable()) return fail("gone");
    return conditions.get().refusesBiometrics
      ? fail("refused")
      : succeed(value);
  },
  async set(name, value) {
    if (conditions.get().refusesBiometrics) return fail("refused");
    await secrets.set(`finger.${name}`, value);
    return DONE;
  },
  remove: (name) => secrets.remove(`finger.${name}`),
};

export function wipeKeyStore(): void {
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith(PREFIX)) localStorage.removeItem(key);
  }
}
