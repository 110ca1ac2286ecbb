import type { VaultPorts } from "../ports/ports";
import { fail } from "../ports/result";
import type { Vault } from "./api";
import { peekArchive } from "./archive/read";
import { createKeeper } from "./keeper";
import {
  create,
  erase,
  openSafetyCopy,
  restoreBackup,
  start,
} from "./lifecycle";
import { asWriteFailure } from "./outcome";
import { checkBackup } from "./recovery/backup";
import {
  lockout,
  matchesPhrase,
  recover,
  unlock,
  unlockWithBiometrics,
} from "./ways-in";

export function createVault(ports: VaultPorts): Vault {
  const keeper = createKeeper(ports);
  return {
    state: keeper.state,
    start: () => start(keeper),
    create: (credentials) => create(keeper, credentials).catch(asWriteFailure),
    erase: () => erase(keeper).catch(asWriteFailure),

    lockout: () => lockout(keeper),
    unlock: (pin) => unlock(keeper, pin).catch(asWriteFailure),
    unlockWithBiometrics: () =>
      unlockWithBiometrics(keeper).catch(() => fail("needs-pin")),
    lock: keeper.lock,

    matchesPhrase: (phrase) => matchesPhrase(keeper, phrase),
    recover: (credentials) =>
      recover(keeper, credentials).catch(asWriteFailure),

    peekBackup: peekArchive,
    checkBackup,
    restoreBackup: (file, credentials, job) =>
      restoreBackup(keeper, { file, credentials, job }),
    openSafetyCopy: () =>
      openSafetyCopy(keeper).catch(() => fail("no-safety-copy")),
  };
}
