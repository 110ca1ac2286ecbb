import { clean } from "@noble/hashes/utils.js";

import type { VaultPorts } from "../ports/ports";
import { DONE, fail, succeed } from "../ports/result";
import { unwrapWithPhrase } from "./access/wraps";
import type { Lockout, Vault } from "./api";
import { peekArchive } from "./archive/read";
import { establish, newKeyed } from "./establish";
import { createKeeper, type Keeper } from "./keeper";
import { checkBackup } from "./open/backup-commands";
import { untilLocked } from "./open/unlocked";
import { asWriteFailure, bestEffort } from "./outcome";
import { restore } from "./recovery/restore";
import { findSafetyFile } from "./storage/safety-files";
import { beginErasing, finishErasing, survey } from "./survey";

const NO_LOCKOUT: Lockout = { failedAttempts: 0, waitMs: 0 };

export function createVault(ports: VaultPorts): Vault {
  const keeper = createKeeper(ports);
  return {
    state: keeper.state,
    lock: keeper.lock,
    peekBackup: peekArchive,
    checkBackup,

    async openSafetyCopy() {
      try {
        const copy = findSafetyFile(await ports.files.list());
        return copy
          ? succeed(await ports.files.open(copy.name))
          : fail("no-safety-copy");
      } catch {
        return fail("no-safety-copy");
      }
    },

    ...lifeOf(ports, keeper),
    ...waysInto(ports, keeper),
  };
}

function lifeOf(
  ports: VaultPorts,
  keeper: Keeper,
): Pick<Vault, "start" | "create" | "restoreBackup" | "erase"> {
  return {
    start: () =>
      keeper.inTurn(async () => {
        if (keeper.unlocked()) return;
        const found = await survey(ports);
        if (found.kind === "absent") await bestEffort(finishErasing(ports));
        await keeper.show(found);
        await keeper.gate()?.checkpointWait();
      }),

    create: (credentials) =>
      keeper
        .admit(async (enter) => {
          if ((await survey(ports)).kind !== "absent")
            return fail("write-failed");
          await finishErasing(ports);
          const { header, key } = await establish(newKeyed(ports), credentials);
          await enter(keeper.adopt(header), key);
          return DONE;
        })
        .catch(asWriteFailure),

    restoreBackup: (file, credentials, given) =>
      keeper.admit(async (enter) => {
        const open = keeper.unlocked();
        const job = open ? untilLocked(open, given) : given;
        const restored = await restore(ports, { file, credentials, job });
        if (!restored.ok) return restored;
        const { header, key, summary } = restored.value;
        await keeper.close();
        await enter(keeper.adopt(header), key);
        return succeed(summary);
      }),

    erase: () =>
      keeper
        .inTurn(async () => {
          await beginErasing(ports);
          await keeper.close();
          await finishErasing(ports).finally(() =>
            keeper.show({ kind: "absent" }),
          );
          return DONE;
        })
        .catch(asWriteFailure),
  };
}

function waysInto(
  ports: VaultPorts,
  keeper: Keeper,
): Pick<
  Vault,
  "lockout" | "unlock" | "unlockWithBiometrics" | "matchesPhrase" | "recover"
> {
  return {
    lockout() {
      const gate = keeper.gate();
      if (!gate) return NO_LOCKOUT;
      // The countdown asks every second, which keeps the stored wait fresh.
      if (gate.header.get().wait)
        void keeper.inTurn(async () => keeper.gate()?.checkpointWait());
      return gate.lockout();
    },

    unlock: (pin) =>
      keeper
        .admit(async (enter) => {
          const gate = keeper.gate();
          if (!gate) return fail("try-again");
          const key = await gate.tryPin(pin);
          if (!key.ok) return key;
          return (await enter(gate, key.value)) ? DONE : fail("try-again");
        })
        .catch(asWriteFailure),

    unlockWithBiometrics: () =>
      keeper
        .admit(async (enter) => {
          const gate = keeper.gate();
          if (!gate) return fail("needs-pin");
          const key = await gate.tryBiometrics();
          if (key.ok)
            return (await enter(gate, key.value)) ? DONE : fail("needs-pin");
          keeper.refreshLocked();
          return key;
        })
        .catch(() => fail("needs-pin")),

    async matchesPhrase(phrase) {
      const header = keeper.gate()?.header.get();
      if (!header) return false;
      const key = await unwrapWithPhrase(ports, header, phrase);
      if (key.ok) clean(key.value);
      return key.ok || key.reason === "damaged";
    },

    recover: ({ phrase, pin }) =>
      keeper
        .admit(async (enter) => {
          const gate = keeper.gate();
          if (!gate) return fail("wrong-phrase");
          const header = gate.header.get();
          const key = await unwrapWithPhrase(ports, header, phrase);
          if (key.ok) {
            await gate.replacePin(
              { ports, id: header.id, key: key.value },
              pin,
            );
            await enter(gate, key.value);
            return DONE;
          }
          if (key.reason === "wrong-phrase") return fail("wrong-phrase");
          await keeper.close();
          await keeper.show({ kind: "damaged", damage: "lost" });
          return fail("write-failed");
        })
        .catch(asWriteFailure),
  };
}
