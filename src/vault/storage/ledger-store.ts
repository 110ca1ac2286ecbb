import { createStore, type Watchable } from "../../rules/store";
import { packEntry, type PackedEntry, unpackEntry } from "../ledger/entry";
import {
  applyChange,
  type Change,
  type Facts,
  type Ledger,
} from "../ledger/ledger";
import { listPages } from "../ledger/listing";
import {
  allEntries,
  byRecordId,
  charsOf,
  type Page,
  type PageRef,
} from "../ledger/pages";
import { bestEffort } from "../outcome";
import { indexSlot, newRevision, pageSlot, versionSlot } from "./layout";
import {
  BATCH_ROWS,
  commitRows,
  inBatches,
  readRow,
  removeRows,
  type Rows,
} from "./rows";
import {
  type Filled,
  type Keyed,
  openRow,
  salvageSlots,
  sealRows,
} from "./sealed-rows";

/** Each is a few milliseconds of work, after which the screen may draw. */
const ENTRIES_PER_STEP = 500;
const ROWS_PER_STEP = 4;

/** The sealed row that says which pages make up the vault. */
interface Index extends Facts {
  readonly revision: string;
  readonly pages: readonly PageRef[];
}

export interface CommitOptions {
  /** Written in the same transaction. */
  readonly alongside?: Rows;
  /** Hears how much of the change is ready, from 0 to 1. Throws to stop it. */
  readonly onStaged?: (share: number) => Promise<void>;
  /** Sees what the ledger is to become before any of it is written. */
  readonly prepare?: (next: Ledger) => Promise<void>;
}

/** The ledger, which changes only once storage has. Commits must not overlap. */
export interface LedgerStore extends Watchable<Ledger> {
  commit(change: Change, options?: CommitOptions): Promise<void>;
  /** Commits bookkeeping that the safety copy need not follow. */
  note(facts: Partial<Facts>): Promise<void>;
  /** Throws if storage no longer holds the index that this ledger came from. */
  assertCurrent(): Promise<void>;
}

/** Null if the index is missing or damaged. */
export async function loadLedger(vault: Keyed): Promise<LedgerStore | null> {
  const slot = indexSlot(vault.id);
  const indexText = await readRow(vault.ports.rows, slot.key);
  const index = await openRow<Index>(vault, slot, indexText);
  if (!index) return null;

  const { revision, pages: refs, ...facts } = index;
  const { pages, damaged } = await readPages(vault, refs);
  const ledger = { revision, facts, pages, damaged, listing: listPages(pages) };
  return createLedgerStore(vault, ledger, indexText);
}

export async function readPages(
  vault: Keyed,
  refs: readonly PageRef[],
): Promise<Pick<Ledger, "pages" | "damaged">> {
  const slots = refs.map((ref) => pageSlot(vault.id, ref));
  const opened = await salvageSlots<PackedEntry[]>(vault, slots);
  return {
    pages: refs.flatMap((ref, position) => {
      const entries = opened[position]?.map(unpackEntry);
      return entries ? { ...ref, entries: byRecordId(entries) } : [];
    }),
    damaged: refs.filter((_, position) => !opened[position]),
  };
}

export function createLedgerStore(
  vault: Keyed,
  initial: Ledger,
  initialIndexText: string | null,
): LedgerStore {
  const { rows, bytes } = vault.ports;
  const indexKey = indexSlot(vault.id).key;
  const { get, set, subscribe } = createStore(initial);
  let indexText = initialIndexText;

  async function assertCurrent(): Promise<void> {
    if ((await readRow(rows, indexKey)) !== indexText) {
      throw new Error("The stored vault has changed since it was opened");
    }
  }

  /** Gives the room back at once, since it may be all that the phone had. */
  async function unstage(staged: readonly Filled[]): Promise<void> {
    await assertCurrent();
    const keys = staged.map(({ slot }) => slot.key);
    await removeRows(rows, keys);
  }

  async function write(
    change: Change,
    revision: string,
    { alongside, onStaged, prepare }: CommitOptions = {},
  ): Promise<void> {
    await assertCurrent();
    if (onStaged) await measure(change, () => onStaged(0));
    const next = applyChange(get(), change, revision);
    await prepare?.(next);
    const { ahead, together } = planWrite(vault.id, get(), next, change);
    try {
      const seal = sealerOf(vault, ahead.length + together.length, onStaged);
      for (const batch of inBatches(ahead))
        await rows.setMany(await seal(batch));
      const sealed = await seal(together);
      await commitRows(rows, { ...sealed, ...alongside }, indexKey);
      indexText = sealed[indexKey] ?? null;
    } catch (error) {
      await bestEffort(unstage(ahead));
      throw error;
    }
    set(next);
  }

  return {
    get,
    subscribe,
    assertCurrent,
    commit: (change, options) => write(change, newRevision(bytes), options),
    note: (facts) => write({ facts }, get().revision),
  };
}

/**
 * A change goes in one transaction unless it adds too many rows for one. Then
 * those go ahead, and mean nothing until the index that names them follows.
 */
function planWrite(
  id: string,
  before: Ledger,
  next: Ledger,
  { versions = [] }: Change,
): { ahead: Filled[]; together: Filled[] } {
  const storedRevisions = new Map(
    before.pages.map((page) => [page.name, page.revision]),
  );
  const replaced: Filled[] = [{ slot: indexSlot(id), value: indexOf(next) }];
  const added: Filled[] = versions.map(({ recordId, serial, version }) => ({
    slot: versionSlot(id, recordId, serial),
    value: version,
  }));
  for (const page of next.pages) {
    const stored = storedRevisions.get(page.name);
    if (stored === undefined) added.push(pageRow(id, page));
    else if (stored !== page.revision) replaced.push(pageRow(id, page));
  }
  return added.length > BATCH_ROWS
    ? { ahead: added, together: replaced }
    : { ahead: [], together: replaced.concat(added) };
}

async function measure(
  { entries }: Change,
  pause: () => Promise<void>,
): Promise<void> {
  for (const some of inBatches(
    [...(entries?.values() ?? [])],
    ENTRIES_PER_STEP,
  )) {
    for (const entry of some) if (entry) charsOf(entry);
    await pause();
  }
}

/** Seals a few rows at a time, and tells what share of `total` is done. */
function sealerOf(
  vault: Keyed,
  total: number,
  onStaged: CommitOptions["onStaged"],
): (rows: readonly Filled[]) => Promise<Rows> {
  let done = 0;
  return async (rows) => {
    const sealed: Rows = {};
    for (const some of inBatches(rows, ROWS_PER_STEP)) {
      Object.assign(sealed, await sealRows(vault, some));
      done += some.length;
      await onStaged?.(done / total);
    }
    return sealed;
  };
}

function pageRow(id: string, page: Page): Filled {
  return { slot: pageSlot(id, page), value: allEntries([page]).map(packEntry) };
}

function indexOf(ledger: Ledger): Index {
  const pages = [...ledger.damaged, ...ledger.pages].map(
    ({ name, revision }) => ({ name, revision }),
  );
  return { ...ledger.facts, revision: ledger.revision, pages };
}
