import { BATCH_ROWS } from "../storage/rows";
import { type Entry, packEntry } from "./entry";

const PAGE_CHARS = 64 * 1024;

/** The slack lets records in a full page grow without shedding tiny pages. */
const SPLIT_CHARS = 96 * 1024;

export interface PageRef {
  readonly name: string;
  /** The revision of the vault in which the page was last written. */
  readonly revision: string;
}

export interface Page extends PageRef {
  readonly entries: ReadonlyMap<string, Entry>;
}

/** By record id: the entry that it becomes, or null if it goes for good. */
export type EntryChanges = ReadonlyMap<string, Entry | null>;

export function byRecordId(entries: readonly Entry[]): Map<string, Entry> {
  const byId = new Map<string, Entry>();
  for (const entry of entries) byId.set(entry.record.id, entry);
  return byId;
}

export function removalOf(ids: readonly string[]): EntryChanges {
  return new Map(ids.map((id) => [id, null]));
}

export function findEntry(
  pages: readonly Page[],
  id: string,
): Entry | undefined {
  return pages.find((page) => page.entries.has(id))?.entries.get(id);
}

export function allEntries(pages: readonly Page[]): Entry[] {
  const entries: Entry[] = [];
  for (const page of pages) entries.push(...page.entries.values());
  return entries;
}

/** Pages that the changes do not reach keep their identity. */
export function repage(
  pages: readonly Page[],
  changes: EntryChanges,
  revision: string,
): readonly Page[] {
  const unplaced = new Map(changes);
  const rewrites = new Map<Page | null, Entry[]>();
  for (const page of pages) {
    if (overlap(page.entries, changes)) {
      rewrites.set(page, replaceEntries(page, changes, unplaced));
    }
  }
  const added = [...unplaced.values()].filter((entry) => entry !== null);
  if (added.length > 0) {
    const tail = tailWithRoom(pages);
    const held = rewrites.get(tail) ?? allEntries(tail ? [tail] : []);
    rewrites.set(tail, held.concat(added));
  }

  // More pages than one transaction should hold all move to new names, so
  // that they can be written ahead of it while the old ones still stand.
  const keepsNames = rewrites.size <= BATCH_ROWS;
  let named = 0;
  return [...pages, null].flatMap((page) => {
    const entries = rewrites.get(page);
    if (!entries) return page ?? [];
    return split(entries).map((group, position) => {
      const kept = keepsNames && position === 0 ? page?.name : undefined;
      const name = kept ?? `${revision}-${named++}`;
      return { name, revision, entries: byRecordId(group) };
    });
  });
}

/** Takes what it places out of `unplaced`, so no record lands in two pages. */
function replaceEntries(
  page: Page,
  changes: EntryChanges,
  unplaced: Map<string, Entry | null>,
): Entry[] {
  const entries: Entry[] = [];
  for (const [id, current] of page.entries) {
    const entry = changes.has(id) ? unplaced.get(id) : current;
    if (entry) entries.push(entry);
    unplaced.delete(id);
  }
  return entries;
}

function overlap(a: EntryChanges, b: EntryChanges): boolean {
  if (a.size > b.size) return overlap(b, a);
  for (const id of a.keys()) if (b.has(id)) return true;
  return false;
}

function tailWithRoom(pages: readonly Page[]): Page | null {
  const tail = pages.at(-1);
  return tail && totalChars(allEntries([tail])) < PAGE_CHARS ? tail : null;
}

function split(entries: Entry[]): Entry[][] {
  if (entries.length === 0) return [];
  if (totalChars(entries) <= SPLIT_CHARS) return [entries];
  const groups: Entry[][] = [];
  let room = 0;
  for (const entry of entries) {
    if (charsOf(entry) > room) {
      groups.push([]);
      room = PAGE_CHARS;
    }
    groups.at(-1)?.push(entry);
    room -= charsOf(entry);
  }
  return groups;
}

function totalChars(entries: readonly Entry[]): number {
  return entries.reduce((sum, entry) => sum + charsOf(entry), 0);
}

const measured = new WeakMap<Entry, number>();

/** Remembered, so a large change can be measured ahead, a piece at a time. */
export function charsOf(entry: Entry): number {
  const chars = measured.get(entry) ?? JSON.stringify(packEntry(entry)).length;
  measured.set(entry, chars);
  return chars;
}
