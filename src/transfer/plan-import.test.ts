import { expect, test } from "vitest";

import { plan, read } from "../../test/transfer/reading";
import { DEFAULT_CATEGORY_IDS, defaultCategories } from "../rules/category";
import { tidyRecord } from "../rules/record";
import { MOST_NEW_CATEGORIES } from "./plan-import";

const EMPTY = { categories: defaultCategories(0), records: [] };
const FILE = [
  "Name,Folder,Password,Website,TOTP",
  "GTBank,bank, pw ,gtbank.com,JBSWY3DPEHPK3PXP",
  "Payroll,Work,a,,",
  "Mail,WORK,b,,",
  "Corolla,vehicles,,,",
].join("\n");

function vaultAfter(text: string) {
  const { categories, records } = plan(read(text), EMPTY);
  return {
    categories: [...EMPTY.categories, ...categories],
    records: records.map(tidyRecord),
  };
}

test("folders find the vault's categories, and the rest are made once", () => {
  const { categories, records } = plan(read(FILE), EMPTY);
  expect(categories).toMatchObject([{ name: "Work", sortOrder: 6 }]);
  expect(records.map(({ categoryId }) => categoryId)).toEqual([
    DEFAULT_CATEGORY_IDS.banking,
    categories[0]?.id,
    categories[0]?.id,
    DEFAULT_CATEGORY_IDS.vehicles,
  ]);
});

test("the same file twice adds nothing", () => {
  const again = plan(read(FILE), vaultAfter(FILE));
  expect(again).toMatchObject({ categories: [], records: [] });
  expect(again.alreadyThere).toHaveLength(4);
});

test.each([
  ["password", " pw ", "pw2"],
  ["password's spacing", " pw ", "pw"],
  ["code key", "JBSW", "AAAA"],
])("a record whose %s has changed is new", (_, before, after) => {
  const changed = plan(read(FILE.replace(before, after)), vaultAfter(FILE));
  expect(changed.records).toMatchObject([{ title: "GTBank" }]);
});

test("folders past the limit share one category, and are counted", () => {
  const rows = Array.from(
    { length: MOST_NEW_CATEGORIES + 5 },
    (_, index) => `Paper,Box ${index}`,
  );
  const { categories, unfiled } = plan(
    read(["Name,Folder", ...rows].join("\n")),
    EMPTY,
  );
  expect(categories).toHaveLength(MOST_NEW_CATEGORIES + 1);
  expect([categories.at(-1)?.name, unfiled]).toEqual(["Imported", 5]);
});
