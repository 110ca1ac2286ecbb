import { bytesToHex } from "@noble/hashes/utils.js";

import type { VaultPorts } from "../ports/ports";
import { defaultCategories } from "../rules/category";
import { newId } from "../rules/id";
import { entropyOfPhrase } from "../rules/phrase";
import { NO_ATTEMPTS } from "./access/attempts";
import { type Header, headerRow } from "./access/header";
import { wrapWithPhrase, wrapWithPin } from "./access/wraps";
import type { Credentials } from "./api";
import { KEY_BYTES } from "./keys";
import { NEVER_BACKED_UP } from "./ledger/backup-health";
import { type Change, emptyLedger, type Facts } from "./ledger/ledger";
import { FORMAT_VERSION } from "./seal";
import { type CommitOptions, createLedgerStore } from "./storage/ledger-store";
import type { Keyed } from "./storage/sealed-rows";
import { isoAt } from "./time";

/** A vault that has just been committed, with its key. */
export interface Established {
  readonly header: Header;
  readonly key: Uint8Array;
}

export function newKeyed(ports: VaultPorts): Keyed {
  const id = newId((length) => ports.bytes.random(length));
  return { ports, id, key: ports.bytes.random(KEY_BYTES) };
}

/**
 * Stores a whole vault. Its rows carry its own id, so they disturb no other,
 * and its header takes over in the same transaction as its index.
 */
export async function establish(
  vault: Keyed,
  { phrase, pin }: Credentials,
  contents: Change = {},
  onStaged?: CommitOptions["onStaged"],
): Promise<Established> {
  const now = vault.ports.clock.now();
  const facts: Facts = {
    entropy: bytesToHex(entropyOfPhrase(phrase)),
    trialStart: isoAt(now),
    entitlement: null,
    autoLockSec: 60,
    backup: NEVER_BACKED_UP,
    binOverdueAt: null,
    categories: defaultCategories(now),
    retiredCategories: [],
    ...contents.facts,
  };
  const header: Header = {
    format: FORMAT_VERSION,
    id: vault.id,
    createdAt: isoAt(now),
    ...(await wrapWithPin(vault, pin)),
    ...(await wrapWithPhrase(vault, phrase)),
    wrappedKeyBiometric: null,
    pinUsedAt: isoAt(now),
    ...NO_ATTEMPTS,
    autoLockSec: facts.autoLockSec,
    trialStart: facts.trialStart,
  };
  const store = createLedgerStore(vault, emptyLedger(facts), null);
  await store.commit(contents, { alongside: headerRow(header), onStaged });
  return { header, key: vault.key };
}
