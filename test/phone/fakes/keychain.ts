import type { SecureStoreOptions } from "expo-secure-store";

import { showSheet } from "./app-state";
import { IS_ANDROID, perTest } from "./state";

interface Item {
  value: string;
  readonly leavesInBackups: boolean;
  /** The fingers that were enrolled when a guarded item was first written. */
  readonly fingers: string | null;
}

const THIS_DEVICE_ONLY = 6;

export const keychain = perTest(() => ({
  items: new Map<string, Item>(),
  fingers: "thumb",
  acceptsFinger: true,
  isFaulty: false,
  ignoresDeletes: false,
}));

function slotOf(key: string, options: SecureStoreOptions): string {
  return `${options.keychainService ?? "app"}/${key}`;
}

async function askForFinger(): Promise<void> {
  await showSheet();
  if (!keychain.acceptsFinger) throw new Error("User canceled the operation.");
}

export const ExpoSecureStore = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: THIS_DEVICE_ONLY,
  canUseBiometricAuthentication: () => keychain.fingers !== "",
  async getValueWithKeyAsync(key: string, options: SecureStoreOptions) {
    if (keychain.isFaulty) throw new Error("User interaction is not allowed.");
    const item = keychain.items.get(slotOf(key, options));
    if (!item?.fingers) return item?.value ?? null;
    if (item.fingers !== keychain.fingers) return null;
    await askForFinger();
    return item.value;
  },
  async setValueWithKeyAsync(
    value: string,
    key: string,
    options: SecureStoreOptions,
  ) {
    if (IS_ANDROID && options.requireAuthentication) await askForFinger();
    const slot = slotOf(key, options);
    // iOS changes only the value of an item that exists.
    const kept = IS_ANDROID ? undefined : keychain.items.get(slot);
    keychain.items.set(slot, {
      leavesInBackups: options.keychainAccessible !== THIS_DEVICE_ONLY,
      fingers: options.requireAuthentication ? keychain.fingers : null,
      ...kept,
      value,
    });
  },
  async deleteValueWithKeyAsync(key: string, options: SecureStoreOptions) {
    if (!keychain.ignoresDeletes) keychain.items.delete(slotOf(key, options));
  },
};
