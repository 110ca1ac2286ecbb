import type { VaultRecord } from "../../rules/model";
import { compareByTitle, sortByTitle } from "../../rules/record";
import { compareText } from "../../rules/text";
import type { BinnedRecord } from "../api";
import type { Entry } from "./entry";
import type { Page } from "./pages";

/** The pages' records, in the order in which screens show them. */
export interface Listing {
  readonly records: readonly VaultRecord[];
  readonly bin: readonly BinnedRecord[];
}

export function listPages(pages: readonly Page[]): Listing {
  const records: VaultRecord[] = [];
  const bin: BinnedRecord[] = [];
  for (const page of pages) {
    for (const { record, deletedAt } of page.entries.values()) {
      if (deletedAt === null) records.push(record);
      else bin.push({ record, deletedAt });
    }
  }
  return { records: sortByTitle(records), bin: bin.sort(newestFirst) };
}

/** Moves one record without sorting the others again. */
export function relist(
  listing: Listing,
  before: Entry | undefined,
  after: Entry | null,
): Listing {
  let { records, bin } = listing;
  if (before?.deletedAt === null) {
    records = without(records, before.record);
  } else if (before) {
    bin = bin.filter(({ record }) => record !== before.record);
  }
  if (after) {
    const { record, deletedAt } = after;
    if (deletedAt === null) records = inserted(records, record, compareByTitle);
    else bin = inserted(bin, { record, deletedAt }, newestFirst);
  }
  return { records, bin };
}

function newestFirst(a: BinnedRecord, b: BinnedRecord): number {
  return (
    compareText(b.deletedAt, a.deletedAt) || compareByTitle(a.record, b.record)
  );
}

function without<Item>(items: readonly Item[], item: Item): Item[] {
  const rest = items.slice();
  rest.splice(items.indexOf(item), 1);
  return rest;
}

function inserted<Item>(
  sorted: readonly Item[],
  item: Item,
  compare: (a: Item, b: Item) => number,
): Item[] {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compare(sorted[middle] ?? item, item) < 0) low = middle + 1;
    else high = middle;
  }
  const all = sorted.slice();
  all.splice(low, 0, item);
  return all;
}
