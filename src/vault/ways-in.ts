import { clean } from "@noble/hashes/utils.js";

import { DONE, fail } from "../ports/result";
import type { Phrase } from "../rules/model";
import { unwrapWithPhrase } from "./access/wraps";
import type { Credentials, Lockout, Vault } from "./api";
import type { Keeper } from "./keeper";
import { wipedOnFailure } from "./outcome";

export function lockout(keeper: Keeper): Lockout {
  const gate = keeper.gate();
  if (gate?.header.get().wait) {
    // The countdown asks every second, which keeps the stored wait fresh.
    void keeper.inTurn(async () => keeper.gate()?.checkpointWait());
  }
  return gate?.lockout() ?? { failedAttempts: 0, waitMs: 0 };
}

export function unlock(
  keeper: Keeper,
  pin: string,
): ReturnType<Vault["unlock"]> {
  return keeper.admit(async (enter) => {
    const gate = keeper.gate();
    if (!gate) return fail("try-again");
    const key = await gate.tryPin(pin);
    if (!key.ok) return key;
    return (await enter(gate, key.value)) ? DONE : fail("try-again");
  });
}

export function unlockWithBiometrics(
  keeper: Keeper,
): ReturnType<Vault["unlockWithBiometrics"]> {
  return keeper.admit(async (enter) => {
    const gate = keeper.gate();
    if (!gate) return fail("needs-pin");
    const key = await gate.tryBiometrics();
    keeper.refreshLocked();
    if (!key.ok) return key;
    return (await enter(gate, key.value)) ? DONE : fail("needs-pin");
  });
}

export async function matchesPhrase(
  keeper: Keeper,
  phrase: Phrase,
): Promise<boolean> {
  const header = keeper.gate()?.header.get();
  if (!header) return false;
  const key = await unwrapWithPhrase(keeper.ports, header, phrase);
  if (key.ok) clean(key.value);
  return key.ok || key.reason === "damaged";
}

export function recover(
  keeper: Keeper,
  { phrase, pin }: Credentials,
): ReturnType<Vault["recover"]> {
  const { ports } = keeper;
  return keeper.admit(async (enter) => {
    const gate = keeper.gate();
    if (!gate) return fail("wrong-phrase");
    const header = gate.header.get();
    const key = await unwrapWithPhrase(ports, header, phrase);
    if (!key.ok) {
      if (key.reason === "wrong-phrase") return fail(key.reason);
      await keeper.close();
      await keeper.show({ kind: "damaged", damage: "lost" });
      return fail("write-failed");
    }
    const vault = { ports, id: header.id, key: key.value };
    await wipedOnFailure(vault.key, gate.replacePin(vault, pin));
    await enter(gate, vault.key);
    return DONE;
  });
}
