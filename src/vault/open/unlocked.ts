import { clean } from "@noble/hashes/utils.js";

import { type Failure, fail, type Result, succeed } from "../../ports/result";
import type { Queue } from "../../rules/queue";
import type { Gate } from "../access/gate";
import type { Job, WriteFailure } from "../api";
import { type Change, isWhole } from "../ledger/ledger";
import { asWriteFailure, bestEffort } from "../outcome";
import { createPacer, type Pacer } from "../pacer";
import { reconcile } from "../recovery/repair";
import { type SafetyCopy, startSafetyCopy } from "../recovery/safety-copy";
import { isWiped } from "../seal";
import { CLEAR_DESK, type Desk, filesOn, loadDesk } from "../storage/desk";
import {
  type CommitOptions,
  type LedgerStore,
  loadLedger,
} from "../storage/ledger-store";
import type { Keyed } from "../storage/sealed-rows";
import { releaseFiles, sweepChange } from "../storage/sweep";

/** What the commands of one unlocked vault share, from unlock to lock. */
export interface Unlocked {
  readonly vault: Keyed;
  readonly gate: Gate;
  readonly inTurn: Queue;
  readonly store: LedgerStore;
  readonly safetyCopy: SafetyCopy;
  /** Paces the running job, which a lock must be able to wake. */
  readonly pacer: Pacer;
  desk: Desk;
  commandsGiven: number;
  isLocking: boolean;
}

export async function beginUnlocked(
  vault: Keyed,
  gate: Gate,
  inTurn: Queue,
): Promise<Result<Unlocked, "lost" | "unreadable">> {
  try {
    const store = await loadReconciled(vault);
    if (!store) return fail("lost");
    const desk = await loadDesk(vault);
    const safetyCopy = startSafetyCopy(vault, store);
    return succeed({
      vault,
      gate,
      inTurn,
      store,
      safetyCopy,
      pacer: createPacer(),
      desk,
      commandsGiven: 0,
      isLocking: false,
    });
  } catch {
    return fail("unreadable");
  }
}

/** Must have the queue's turn, so that no command is using the key. */
export async function endUnlocked({
  vault,
  safetyCopy,
}: Unlocked): Promise<void> {
  await safetyCopy.close();
  clean(vault.key);
}

/** A command that was given before the lock still runs. A later one does not. */
export function command<Outcome>(
  open: Unlocked,
  work: () => Promise<Outcome>,
): Promise<Outcome | Failure<WriteFailure>> {
  if (open.isLocking) return Promise.resolve(fail("locked"));
  open.commandsGiven += 1;
  // An erase or a restore ahead in the queue ends this vault without a lock.
  return open
    .inTurn(async () => (isWiped(open.vault.key) ? fail("locked") : work()))
    .catch(asWriteFailure);
}

/** Like a command, but what it read is dropped if a lock came meanwhile. */
export async function query<Outcome>(
  open: Unlocked,
  read: () => Promise<Outcome>,
): Promise<Outcome | Failure<"locked">> {
  const outcome = open.isLocking ? null : await open.inTurn(read);
  return outcome === null || open.isLocking ? fail("locked") : outcome;
}

/** The same job, which a lock also stops. */
export function untilLocked(open: Unlocked, job: Job): Job {
  const signal = {
    get aborted(): boolean {
      return open.isLocking || job.signal.aborted;
    },
  };
  return { signal, onProgress: job.onProgress, rest: open.pacer.rest };
}

/** Commits a change, then removes the rows and files that it left behind. */
export async function commit(
  open: Unlocked,
  change: Change,
  options?: CommitOptions,
): Promise<void> {
  const { vault, store, safetyCopy } = open;
  const before = store.get();
  const removes = [...(change.entries?.values() ?? [])].includes(null);
  if (removes) await safetyCopy.commitRemoval(change, options);
  else await store.commit(change, options);
  await bestEffort(sweepChange(vault, before, store.get(), filesOn(open.desk)));
}

/** Follows the commit that ended the draft. */
export function clearDesk(open: Unlocked): Promise<void> {
  const ledger = open.store.get();
  // A record in a damaged page may name the files that the draft came with.
  const files = isWhole(ledger) ? filesOn(open.desk) : open.desk.newFiles;
  open.desk = CLEAR_DESK;
  return bestEffort(releaseFiles(open.vault, ledger, files));
}

async function loadReconciled(vault: Keyed): Promise<LedgerStore | null> {
  const store = await loadLedger(vault);
  const change = store && reconcile(store.get(), vault.ports.clock.now());
  if (!change) return store;
  await store.commit(change);
  return loadLedger(vault);
}
