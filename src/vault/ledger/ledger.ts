import type {
  AutoLockSec,
  Category,
  Entitlement,
  RecordVersion,
} from "../../rules/model";
import type { BackupHealth } from "../api";
import { type Listing, listPages, relist } from "./listing";
import {
  type EntryChanges,
  findEntry,
  type Page,
  type PageRef,
  repage,
} from "./pages";

export interface Categories {
  /** By `sortOrder`. */
  readonly categories: readonly Category[];
  /** Deleted, but kept for the records that may yet come back to them. */
  readonly retiredCategories: readonly Category[];
}

/** All that is sealed in the index, apart from the list of pages. */
export interface Facts extends Categories {
  /** The recovery phrase's entropy, in hex. */
  readonly entropy: string;
  readonly trialStart: string;
  readonly entitlement: Entitlement | null;
  readonly autoLockSec: AutoLockSec;
  readonly backup: BackupHealth;
  /** When the bin was first seen to hold records past their 30 days. */
  readonly binOverdueAt: string | null;
}

/** The open vault at one moment. */
export interface Ledger {
  /** Drawn afresh for each change that the safety copy should follow. */
  readonly revision: string;
  readonly facts: Facts;
  readonly pages: readonly Page[];
  /** Pages that the index names but that would not open. */
  readonly damaged: readonly PageRef[];
  readonly listing: Listing;
}

export interface KeptVersion {
  readonly recordId: string;
  /** Counts the record's versions from zero. */
  readonly serial: number;
  readonly version: RecordVersion;
}

/** What one command does, to be committed all or nothing. */
export interface Change {
  readonly facts?: Partial<Facts>;
  readonly entries?: EntryChanges;
  readonly versions?: readonly KeptVersion[];
  readonly damaged?: readonly PageRef[];
}

export function emptyLedger(facts: Facts): Ledger {
  return {
    revision: "",
    facts,
    pages: [],
    damaged: [],
    listing: listPages([]),
  };
}

export function isWhole(ledger: Ledger): boolean {
  return ledger.damaged.length === 0;
}

export function applyChange(
  ledger: Ledger,
  change: Change,
  revision: string,
): Ledger {
  return withoutUnusedCategories({
    ...ledger,
    ...(change.entries && applyEntries(ledger, change.entries, revision)),
    revision,
    facts: { ...ledger.facts, ...change.facts },
    damaged: change.damaged ?? ledger.damaged,
  });
}

function applyEntries(
  ledger: Ledger,
  entries: EntryChanges,
  revision: string,
): Pick<Ledger, "pages" | "listing"> {
  const [first] = entries;
  if (!first) return ledger;
  const pages = repage(ledger.pages, entries, revision);
  if (entries.size > 1) return { pages, listing: listPages(pages) };
  const [id, entry] = first;
  const before = findEntry(ledger.pages, id);
  return { pages, listing: relist(ledger.listing, before, entry) };
}

/** A deleted category lasts only while some record may still come back to it. */
function withoutUnusedCategories(ledger: Ledger): Ledger {
  const { facts, listing } = ledger;
  if (!isWhole(ledger)) return ledger;
  const retiredCategories = facts.retiredCategories.filter(({ id }) =>
    listing.bin.some(({ record }) => record.categoryId === id),
  );
  return { ...ledger, facts: { ...facts, retiredCategories } };
}
