import { expireBin, redateBin } from "../ledger/bin-changes";
import { isWhole } from "../ledger/ledger";
import { bestEffort } from "../outcome";
import { filesOn } from "../storage/desk";
import { keepSpareRoom } from "../storage/spare-room";
import { sweep } from "../storage/sweep";
import { commit, type Unlocked } from "./unlocked";

/**
 * Clears what interrupted commands left behind, and empties the bin of what
 * has expired. A damaged page may name any row or file, so it stops all this.
 */
export async function tidyUp(open: Unlocked): Promise<void> {
  const { vault, store } = open;
  if (!isWhole(store.get())) return;
  await bestEffort(sweep(vault, store, filesOn(open.desk)));
  for (const plan of [redateBin, expireBin]) {
    const change = plan(store.get(), vault.ports.clock.now());
    if (change) await bestEffort(commit(open, change));
  }
  await bestEffort(keepSpareRoom(vault.ports.files));
}
