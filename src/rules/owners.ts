import type { VaultRecord } from "./model";
import { compareText, fold } from "./text";

type Owned = Pick<VaultRecord, "owner">;

/** The "Belongs to" names in use, in order. "Mum" and "mum" are one person. */
export function ownersOf(records: readonly Owned[]): string[] {
  const spellings = new Map<string, string>();
  for (const name of new Set(records.map(({ owner }) => owner))) {
    const key = fold(name);
    if (key !== "" && !spellings.has(key)) spellings.set(key, name);
  }
  return [...spellings]
    .sort(([a], [b]) => compareText(a, b))
    .map(([, name]) => name);
}

export function ownedBy<Item extends Owned>(
  records: readonly Item[],
  name: string,
): Item[] {
  const key = fold(name);
  return records.filter(({ owner }) => fold(owner) === key);
}
