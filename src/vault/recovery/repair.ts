import type { ArchiveContents } from "../archive/contents";
import { rehome } from "../ledger/category-changes";
import type { Change, Ledger } from "../ledger/ledger";
import { allEntries, byRecordId, type Page } from "../ledger/pages";
import { entriesOf, withoutRecords } from "./archiving";

interface Sources {
  /** Damaged pages that opened on a second try. They outrank the copy. */
  readonly reopened: readonly Page[];
  readonly copy: ArchiveContents | null;
}

/** Adds what the vault lacks, replaces nothing, and lets the damaged pages go. */
export function repair(
  ledger: Ledger,
  { reopened, copy }: Sources,
  now: number,
): Change {
  const { facts } = ledger;
  const held = byRecordId(allEntries(ledger.pages));
  const found = allEntries(reopened).filter(
    ({ record }) => !held.has(record.id),
  );
  if (!copy) return { ...rehome(facts, found, now), damaged: [] };

  for (const entry of found) held.set(entry.record.id, entry);
  const { entries, versions } = entriesOf(withoutRecords(copy, held));
  return {
    ...rehome(facts, found.concat(entries), now),
    versions,
    damaged: [],
  };
}

/**
 * A page that would not open at one unlock can open at the next. Meanwhile its
 * records may have lost their category, or been saved anew into a later page.
 */
export function reconcile(
  { facts, pages }: Ledger,
  now: number,
): Change | null {
  const categories = new Set(facts.categories.map(({ id }) => id));
  const seen = new Set<string>();
  const unsettled = allEntries(pages).filter(({ record, deletedAt }) => {
    const isRepeat = seen.has(record.id);
    seen.add(record.id);
    return (
      isRepeat || (deletedAt === null && !categories.has(record.categoryId))
    );
  });
  return unsettled.length > 0 ? rehome(facts, unsettled, now) : null;
}
