import { memoByIdentity } from "../../rules/memo";
import { createStore, type Watchable } from "../../rules/store";
import type { BinnedRecord, Snapshot } from "../api";
import { isOverdue } from "../ledger/bin-changes";
import type { Unlocked } from "./unlocked";

export function watchSnapshot({
  vault,
  store,
  gate,
}: Unlocked): Watchable<Snapshot> {
  const shownBin = memoByIdentity((bin: readonly BinnedRecord[]) => {
    const now = vault.ports.clock.now();
    return bin.filter((binned) => !isOverdue(binned, now));
  });

  function take(): Snapshot {
    const { facts, listing, damaged } = store.get();
    return {
      categories: facts.categories,
      records: listing.records,
      bin: shownBin(listing.bin),
      damagedPages: damaged.length,
      trialStart: facts.trialStart,
      entitlement: facts.entitlement,
      autoLockSec: facts.autoLockSec,
      usesBiometrics: gate.header.get().wrappedKeyBiometric !== null,
      backup: facts.backup,
    };
  }

  const snapshot = createStore(take());
  store.subscribe(() => snapshot.set(take()));
  gate.header.subscribe(() => {
    const next = take();
    if (next.usesBiometrics !== snapshot.get().usesBiometrics)
      snapshot.set(next);
  });
  return snapshot;
}
