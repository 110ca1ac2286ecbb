import { fail, type Result, succeed } from "../../ports/result";
import { blankCategory, categoryNameProblem } from "../../rules/category";
import type { Category } from "../../rules/model";
import { fitsIn } from "../../rules/size-limit";
import { compareText } from "../../rules/text";
import { isoAt } from "../time";
import type { Entry } from "./entry";
import type { Categories, Change, Ledger } from "./ledger";
import { allEntries, byRecordId } from "./pages";

/** All categories share the index's row. */
const CATEGORIES_MAX_BYTES = 512 * 1024;

const STRAYS_CATEGORY_NAME = "Recovered";

export function saveCategory(
  { facts }: Ledger,
  typed: Category,
): Result<Change, "invalid" | "too-large"> {
  const others = facts.categories.filter(({ id }) => id !== typed.id);
  const next = withCategories({ ...facts, categories: others }, [typed]);
  return next.ok ? succeed({ facts: next.value }) : next;
}

export function withCategories(
  held: Categories,
  added: readonly Category[],
): Result<Categories, "invalid" | "too-large"> {
  const all = [held.categories, held.retiredCategories, added];
  if (!fitsIn(CATEGORIES_MAX_BYTES, all)) return fail("too-large");
  let next = held;
  for (const category of added) {
    const isTaken = hasCategory(next, category.id);
    if (isTaken || categoryNameProblem(category.name, next.categories)) {
      return fail("invalid");
    }
    next = admit(next, { ...category, name: category.name.trim() });
  }
  return succeed(next);
}

export function deleteCategory(
  { facts, pages }: Ledger,
  { id, moveTo }: { id: string; moveTo: string | null },
  now: number,
): Result<Change, "invalid" | "not-found"> {
  const category = facts.categories.find((held) => held.id === id);
  if (!category) return fail("not-found");
  const next: Categories = {
    categories: facts.categories.filter((held) => held !== category),
    retiredCategories: [...facts.retiredCategories, category],
  };
  if (moveTo !== null && !hasCategory(next, moveTo)) return fail("invalid");

  const deletedAt = isoAt(now);
  const entries = allEntries(pages)
    .filter(
      (entry) => entry.deletedAt === null && entry.record.categoryId === id,
    )
    .map((entry) =>
      moveTo === null ? { ...entry, deletedAt } : filedUnder(moveTo, entry),
    );
  return succeed({ facts: next, entries: byRecordId(entries) });
}

/**
 * Puts records back, each in a category that exists: its own, brought back if
 * need be, or the one that has since taken its name.
 */
export function rehome(
  held: Categories,
  entries: readonly Entry[],
  now: number,
): Change {
  let next = held;
  const homed = entries.map((entry) => {
    const { categoryId } = entry.record;
    if (entry.deletedAt !== null || hasCategory(next, categoryId)) return entry;
    const own = next.retiredCategories.find(({ id }) => id === categoryId) ?? {
      ...blankCategory(categoryId, next.categories, now),
      name: STRAYS_CATEGORY_NAME,
    };
    const namesake = next.categories.find(
      (other) => categoryNameProblem(own.name, [other]) === "duplicate",
    );
    if (namesake) return filedUnder(namesake.id, entry);
    next = admit(next, own);
    return entry;
  });
  return { facts: next, entries: byRecordId(homed) };
}

export function hasCategory({ categories }: Categories, id: string): boolean {
  return categories.some((category) => category.id === id);
}

function admit(held: Categories, category: Category): Categories {
  return {
    categories: [...held.categories, category].sort(bySortOrder),
    retiredCategories: held.retiredCategories.filter(
      ({ id }) => id !== category.id,
    ),
  };
}

function bySortOrder(a: Category, b: Category): number {
  return a.sortOrder - b.sortOrder || compareText(a.id, b.id);
}

function filedUnder(categoryId: string, entry: Entry): Entry {
  return { ...entry, record: { ...entry.record, categoryId } };
}
