import { expect, test } from "vitest";

import { blankRecord } from "../../rules/record";
import type { Entry } from "./entry";
import { byRecordId, type Page, removalOf, repage } from "./pages";

/** Six of these fill a page. */
function entries(count: number, notesLength = 10_000): Map<string, Entry> {
  return byRecordId(
    Array.from({ length: count }, (_, serial) => ({
      record: {
        ...blankRecord(`${serial}`, "banking", 0),
        notes: "x".repeat(notesLength),
      },
      versions: 0,
      deletedAt: null,
    })),
  );
}

function outline(pages: readonly Page[]): string[] {
  return pages.map(
    ({ name, revision, entries: held }) =>
      `${name}@${revision}: ${[...held.keys()].join()}`,
  );
}

const TWO_PAGES = repage([], entries(10), "a");

test("new records fill the last page before they start another", () => {
  const added = new Map([...entries(11)].slice(10));
  expect(outline(repage(TWO_PAGES, added, "b"))).toEqual([
    "a-0@a: 0,1,2,3,4,5",
    "a-1@b: 6,7,8,9,10",
  ]);
});

test("a full page lets a record grow, and splits only when well over its size", () => {
  expect(repage(TWO_PAGES, entries(1, 30_000), "b")).toHaveLength(2);
  expect(outline(repage(TWO_PAGES, entries(1, 50_000), "b"))).toEqual([
    "a-0@b: 0,1",
    "b-0@b: 2,3,4,5",
    "a-1@a: 6,7,8,9",
  ]);
});

test("a page goes with its last record", () => {
  expect(repage(TWO_PAGES, removalOf(["6", "7", "8", "9"]), "b")).toEqual([
    TWO_PAGES[0],
  ]);
});

test("a change to more pages than one transaction holds overwrites none of them", () => {
  const changed = repage(repage([], entries(600), "a"), entries(600), "b");
  expect(changed.filter(({ name }) => name.startsWith("b-"))).toHaveLength(100);
});
