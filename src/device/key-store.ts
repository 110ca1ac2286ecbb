import {
  canUseBiometricAuthentication,
  deleteItemAsync,
  getItemAsync,
  type SecureStoreOptions,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from "expo-secure-store";

import { DONE, fail, succeed } from "../ports/result";
import type { BiometricStore, SecretStore } from "../ports/storage";
import { runErrand } from "./lifecycle";

const THIS_PHONE: SecureStoreOptions = {
  keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

/** Its own service, so that a new fingerprint voids only these entries. */
const GUARDED: SecureStoreOptions = {
  ...THIS_PHONE,
  keychainService: "papertin.biometric",
  requireAuthentication: true,
  authenticationPrompt: "Unlock Papertin",
};

export const secrets: SecretStore = {
  get: (name) => getItemAsync(name, THIS_PHONE),
  set: (name, value) => setItemAsync(name, value, THIS_PHONE),
  async remove(name) {
    await deleteItemAsync(name, THIS_PHONE);
    // iOS reports success whatever the keychain answered.
    if ((await getItemAsync(name, THIS_PHONE)) !== null) {
      throw new Error("The key store kept an entry that was deleted");
    }
  },
};

export const biometrics: BiometricStore = {
  isAvailable: canUseBiometricAuthentication,
  async get(name) {
    try {
      const value = await runErrand(() => getItemAsync(name, GUARDED));
      return value === null ? fail("gone") : succeed(value);
    } catch {
      return fail("refused");
    }
  },
  async set(name, value) {
    // On iOS an overwritten entry stays bound to the fingers enrolled before.
    await deleteItemAsync(name, GUARDED);
    try {
      await runErrand(() => setItemAsync(name, value, GUARDED));
      return DONE;
    } catch {
      return fail("refused");
    }
  },
  remove: (name) => deleteItemAsync(name, GUARDED),
};
