import { fail, type Result, succeed } from "../../ports/result";
import { sortByTitle } from "../../rules/record";
import type { ImportBatch } from "../api";
import type { Counter } from "../archive/counter";
import { inBatches } from "../storage/rows";
import { withCategories } from "./category-changes";
import type { Entry } from "./entry";
import type { Change, Ledger } from "./ledger";
import { allEntries, byRecordId, removalOf } from "./pages";
import { storable } from "./record-changes";

const RECORDS_PER_COUNT = 500;

/** Records keep the times that they came with, and replace nothing. */
export async function importRecords(
  ledger: Ledger,
  batch: ImportBatch,
  count: Counter,
): Promise<Result<Change, "invalid" | "too-large" | "cancelled">> {
  const facts = withCategories(ledger.facts, batch.categories);
  if (!facts.ok) return facts;
  const held = byRecordId(allEntries(ledger.pages));
  const entries = new Map<string, Entry>();
  // Pages that are already in order make the sort at each unlock cheap.
  const records = sortByTitle(batch.records);
  for (const some of inBatches(records, RECORDS_PER_COUNT)) {
    if (!(await count(0))) return fail("cancelled");
    for (const given of some) {
      if (held.has(given.id) || entries.has(given.id)) return fail("invalid");
      const record = storable(facts.value, given);
      if (!record.ok) return record;
      entries.set(given.id, {
        record: record.value,
        versions: 0,
        deletedAt: null,
      });
    }
  }
  return succeed({ facts: facts.value, entries });
}

/** An imported category stays if the user has put another record in it. */
export function undoImport(
  { facts, listing }: Ledger,
  batch: ImportBatch,
): Change {
  const entries = removalOf(batch.records.map(({ id }) => id));
  const unwanted = new Set(batch.categories.map(({ id }) => id));
  for (const record of listing.records) {
    if (!entries.has(record.id)) unwanted.delete(record.categoryId);
  }
  const categories = facts.categories.filter(({ id }) => !unwanted.has(id));
  const retiredCategories = facts.retiredCategories.concat(
    facts.categories.filter(({ id }) => unwanted.has(id)),
  );
  return { entries, facts: { categories, retiredCategories } };
}
