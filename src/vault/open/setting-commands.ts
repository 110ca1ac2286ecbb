import { clean } from "@noble/hashes/utils.js";

import { DONE, type Result, succeed } from "../../ports/result";
import { headerRow } from "../access/header";
import type { OpenVault, PinFailure } from "../api";
import { phraseOf } from "../recovery/archiving";
import { command, type Unlocked } from "./unlocked";

type SettingCommands = Pick<
  OpenVault,
  | "checkPin"
  | "changePin"
  | "readPhrase"
  | "setAutoLock"
  | "setBiometrics"
  | "saveEntitlement"
>;

export function settingCommands(open: Unlocked): SettingCommands {
  const { vault, gate, store } = open;

  function behindPin<Value>(
    pin: string,
    work: () => Value | Promise<Value>,
  ): Promise<Result<Value, PinFailure>> {
    return command(open, async () => {
      const key = await gate.tryPin(pin);
      if (!key.ok) return key;
      clean(key.value);
      return succeed<Value>(await work());
    });
  }

  return {
    checkPin: (pin) => behindPin(pin, () => undefined),
    changePin: (pin, newPin) =>
      behindPin(pin, () => gate.replacePin(vault, newPin)),
    readPhrase: (pin) => behindPin(pin, () => phraseOf(store.get())),

    setAutoLock: (autoLockSec) =>
      command(open, async () => {
        const header = { ...gate.header.get(), autoLockSec };
        await store.commit(
          { facts: { autoLockSec } },
          { alongside: headerRow(header) },
        );
        gate.header.set(header);
        return DONE;
      }),

    setBiometrics: (on) =>
      command(open, async () => {
        if (on) return gate.enableBiometrics(vault);
        await gate.disableBiometrics();
        return DONE;
      }),

    saveEntitlement: (entitlement) =>
      command(open, async () => {
        await store.note({ entitlement });
        return DONE;
      }),
  };
}
