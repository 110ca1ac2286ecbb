import type { VaultPorts } from "../../ports/ports";
import { DONE, fail, type Result, succeed } from "../../ports/result";
import { createStore, type Store } from "../../rules/store";
import type { Lockout, PinFailure } from "../api";
import { bestEffort } from "../outcome";
import type { Keyed } from "../storage/sealed-rows";
import { usingSpareRoom } from "../storage/spare-room";
import {
  isPinDue,
  lockoutOf,
  NO_ATTEMPTS,
  withAttempt,
  withPinAccepted,
  withWaitCheckpoint,
} from "./attempts";
import { type Header, writeHeader } from "./header";
import {
  biometricKeyName,
  clearKeyStore,
  deviceSecretName,
  unwrapWithBiometrics,
  unwrapWithPin,
  wrapWithBiometrics,
  wrapWithPin,
} from "./wraps";

/** Keeps one vault's header, and gives up the data key to whoever earns it. */
export interface Gate {
  readonly header: Store<Header>;
  lockout(): Lockout;
  biometrics(): "off" | "ready" | "pin-due";
  checkpointWait(): Promise<void>;
  tryPin(pin: string): Promise<Result<Uint8Array, PinFailure>>;
  tryBiometrics(): Promise<Result<Uint8Array, "refused" | "needs-pin">>;
  replacePin(vault: Keyed, pin: string): Promise<void>;
  enableBiometrics(vault: Keyed): Promise<Result<void, "refused">>;
  disableBiometrics(): Promise<void>;
}

export function createGate(ports: VaultPorts, stored: Header): Gate {
  const { clock } = ports;
  const header = createStore(stored);
  /** Set while a PIN is being checked, so that it does not show as wrong yet. */
  let beforeAttempt: Header | null = null;

  async function save(next: Header): Promise<void> {
    if (next === header.get()) return;
    await usingSpareRoom(ports.files, () => writeHeader(ports.rows, next));
    header.set(next);
  }

  /** A cleared count that cannot be stored yet does not keep the owner out. */
  async function admit(
    key: Uint8Array,
    cleared: Header,
  ): Promise<Result<Uint8Array, never>> {
    await save(cleared).catch(() => header.set(cleared));
    return succeed(key);
  }

  const gate: Gate = {
    header,
    lockout: () => lockoutOf(beforeAttempt ?? header.get(), clock),
    checkpointWait: () =>
      bestEffort(save(withWaitCheckpoint(header.get(), clock))),

    biometrics() {
      const isSetUp = header.get().wrappedKeyBiometric !== null;
      if (!isSetUp || !ports.biometrics.isAvailable()) return "off";
      return isPinDue(header.get(), clock) ? "pin-due" : "ready";
    },

    async tryPin(pin) {
      if (gate.lockout().waitMs > 0) return fail("locked-out");
      const before = header.get();
      const secret = await readDeviceSecret(ports, before);
      if (!secret.ok) return secret;
      beforeAttempt = before;
      try {
        // Counted first: neither a kill nor a full disk buys a free guess.
        await save(withAttempt(before, clock));
        const key = await unwrapWithPin(before, pin, secret.value);
        if (!key) return fail("wrong-pin");
        return await admit(key, withPinAccepted(before, clock));
      } finally {
        beforeAttempt = null;
      }
    },

    async tryBiometrics() {
      if (gate.biometrics() !== "ready" || gate.lockout().waitMs > 0) {
        return fail("needs-pin");
      }
      const before = header.get();
      const key = await unwrapWithBiometrics(ports, before);
      if (key.ok) {
        const isClear = before.failedAttempts === 0;
        return admit(
          key.value,
          isClear ? before : { ...before, ...NO_ATTEMPTS },
        );
      }
      if (key.reason === "refused") return fail("refused");
      await gate.disableBiometrics();
      return fail("needs-pin");
    },

    // Whoever knew the old PIN may have enrolled a finger, so that way in goes.
    async replacePin(vault, pin) {
      const before = header.get();
      await save({
        ...withPinAccepted(before, clock),
        ...(await wrapWithPin(vault, pin)),
        wrappedKeyBiometric: null,
      });
      await bestEffort(clearKeyStore(ports, before));
    },

    async enableBiometrics(vault) {
      if (header.get().wrappedKeyBiometric !== null) return DONE;
      const wrapped = await wrapWithBiometrics(vault);
      if (!wrapped.ok) return wrapped;
      await save({ ...header.get(), wrappedKeyBiometric: wrapped.value });
      return DONE;
    },

    async disableBiometrics() {
      await save({ ...header.get(), wrappedKeyBiometric: null });
      await bestEffort(ports.biometrics.remove(biometricKeyName(stored.id)));
    },
  };
  return gate;
}

async function readDeviceSecret(
  ports: VaultPorts,
  header: Header,
): Promise<Result<string, "needs-phrase" | "try-again">> {
  try {
    const secret = await ports.secrets.get(deviceSecretName(header));
    return secret === null ? fail("needs-phrase") : succeed(secret);
  } catch {
    return fail("try-again");
  }
}
