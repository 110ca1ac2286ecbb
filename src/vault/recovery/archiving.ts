import { hexToBytes } from "@noble/hashes/utils.js";

import type { Category, Phrase } from "../../rules/model";
import { phraseFromEntropy } from "../../rules/phrase";
import type { ArchiveContents } from "../archive/contents";
import type { Entry } from "../ledger/entry";
import type { KeptVersion, Ledger } from "../ledger/ledger";
import { allEntries } from "../ledger/pages";
import { readHistories } from "../storage/history";
import { VERSIONS_KEPT } from "../storage/layout";
import type { Keyed } from "../storage/sealed-rows";
import { isoAt } from "../time";

export function phraseOf(ledger: Ledger): Phrase {
  return phraseFromEntropy(hexToBytes(ledger.facts.entropy));
}

export async function contentsOf(
  vault: Keyed,
  ledger: Ledger,
): Promise<ArchiveContents> {
  const { facts, listing } = ledger;
  const retired = new Map(
    facts.retiredCategories.map((each) => [each.id, each]),
  );
  return {
    madeAt: isoAt(vault.ports.clock.now()),
    trialStart: facts.trialStart,
    entitlement: facts.entitlement,
    autoLockSec: facts.autoLockSec,
    damagedPages: ledger.damaged.length,
    dataKey: null,
    categories: facts.categories,
    records: listing.records,
    bin: listing.bin.map(({ record, deletedAt }) => ({
      record,
      deletedAt,
      category: retired.get(record.categoryId) ?? null,
    })),
    ...(await readHistories(vault, allEntries(ledger.pages))),
  };
}

export function withoutRecords(
  contents: ArchiveContents,
  ids: { has(id: string): boolean },
): ArchiveContents {
  return {
    ...contents,
    records: contents.records.filter(({ id }) => !ids.has(id)),
    bin: contents.bin.filter(({ record }) => !ids.has(record.id)),
    histories: contents.histories.filter(({ recordId }) => !ids.has(recordId)),
  };
}

interface ArchivedEntries {
  readonly entries: Entry[];
  readonly versions: KeptVersion[];
  /** The deleted categories of records in the bin. */
  readonly retiredCategories: Category[];
}

/** An archive's records in the shape in which the vault stores them. */
export function entriesOf({
  records,
  bin,
  histories,
  categories,
}: ArchiveContents): ArchivedEntries {
  const counts = new Map<string, number>();
  const versions = histories.flatMap(({ recordId, versions: newestFirst }) => {
    const kept = newestFirst.slice(0, VERSIONS_KEPT).reverse();
    counts.set(recordId, kept.length);
    return kept.map((version, serial) => ({ recordId, serial, version }));
  });

  const live = records.map((record) => ({ record, deletedAt: null }));
  const entries = [...live, ...bin].map(({ record, deletedAt }) => ({
    record,
    versions: counts.get(record.id) ?? 0,
    deletedAt,
  }));

  const retired = new Map<string, Category>();
  for (const { category } of bin)
    if (category) retired.set(category.id, category);
  for (const { id } of categories) retired.delete(id);
  return { entries, versions, retiredCategories: [...retired.values()] };
}
