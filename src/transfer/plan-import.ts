import { blankCategory, categoryNameProblem } from "../rules/category";
import type { Category, VaultRecord } from "../rules/model";
import { STEP_SIZE, type Steps } from "../rules/steps";
import { defaultCategoryIdFor, LOGINS, UNSORTED } from "./categories";
import type { ImportedRecord } from "./import-model";
import { codeKey, contentKey } from "./likeness";

/** More than this is a column of something else, taken for folders. */
export const MOST_NEW_CATEGORIES = 200;

export interface Contents {
  readonly categories: readonly Category[];
  readonly records: readonly VaultRecord[];
}

/** `categories` and `records` are the new ones, ready for the vault. */
export interface ImportPlan extends Contents {
  readonly alreadyThere: readonly ImportedRecord[];
  /** Records that go in "Imported" because their folder would be one too many. */
  readonly unfiled: number;
}

interface Stamps {
  readonly now: number;
  readonly newId: () => string;
}

/** Works out what an import would add to a vault. It writes nothing. */
export function* planImport(
  incoming: readonly ImportedRecord[],
  vault: Contents,
  { now, newId }: Stamps,
): Steps<ImportPlan> {
  const held = yield* keysOf(vault.records, incoming);
  const categories = [...vault.categories];
  const room = categories.length + MOST_NEW_CATEGORIES;
  const idsByName = new Map<string, string>();
  const stamp = new Date(now).toISOString();
  const records: VaultRecord[] = [];
  const alreadyThere: ImportedRecord[] = [];
  let unfiled = 0;

  function categoryIdFor(folder: string): string {
    const isFull = categories.length >= room && !idsByName.has(folder);
    if (isFull) unfiled++;
    const name = isFull ? UNSORTED : folder;
    const id =
      idsByName.get(name) ?? findOrAdd(categories, name, { now, newId }).id;
    idsByName.set(name, id);
    return id;
  }

  for (const [done, imported] of incoming.entries()) {
    if (done % STEP_SIZE === 0) yield { done, total: incoming.length };
    if (held.size > 0 && held.has(contentKey(imported) + codeKey(imported))) {
      alreadyThere.push(imported);
      continue;
    }
    const { category, ...record } = imported;
    records.push({
      ...record,
      id: newId(),
      categoryId: categoryIdFor(category),
      links: record.links.map((link) => ({ ...link, id: newId() })),
      reminders: record.reminders.map((due) => ({ ...due, id: newId() })),
      createdAt: stamp,
      updatedAt: stamp,
    });
  }
  return {
    categories: categories.slice(vault.categories.length),
    records,
    alreadyThere,
    unfiled,
  };
}

/** With and without its code, since our own CSV does not carry code keys. */
function* keysOf(
  records: readonly VaultRecord[],
  incoming: readonly ImportedRecord[],
): Steps<Set<string>> {
  const titles = new Set(incoming.map(({ title }) => title));
  const keys = new Set<string>();
  for (const [index, record] of records.entries()) {
    if (index % STEP_SIZE === 0) yield { done: 0, total: incoming.length };
    if (!titles.has(record.title)) continue;
    const key = contentKey(record);
    keys.add(key).add(key + codeKey(record));
  }
  return keys;
}

function findOrAdd(
  categories: Category[],
  name: string,
  { now, newId }: Stamps,
): Category {
  const defaultId = defaultCategoryIdFor(name);
  const found =
    categories.find(
      (other) => categoryNameProblem(name, [other]) === "duplicate",
    ) ?? categories.find(({ id }) => id === defaultId);
  if (found) return found;
  const blank = blankCategory(newId(), categories, now);
  const added = { ...blank, name, icon: name === LOGINS ? "key" : blank.icon };
  categories.push(added);
  return added;
}
