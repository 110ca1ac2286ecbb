import type { RowStore } from "../../ports/storage";

/** Far below the store's 900 keys, and at most a few megabytes of pages. */
export const BATCH_ROWS = 64;

const REMOVAL_BATCH_ROWS = 900;

export type Rows = Record<string, string>;

export function inBatches<Item>(
  items: readonly Item[],
  size = BATCH_ROWS,
): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, batch) =>
    items.slice(batch * size, (batch + 1) * size),
  );
}

export async function readRow(
  store: RowStore,
  key: string,
): Promise<string | null> {
  return (await store.getMany([key]))[key] ?? null;
}

/**
 * One transaction. A store can throw after it has committed, so the row named
 * by `witness` is read back before a failure is believed.
 */
export async function commitRows(
  store: RowStore,
  rows: Rows,
  witness: string,
): Promise<void> {
  try {
    await store.setMany(rows);
  } catch (error) {
    const stored = await readRow(store, witness).catch(() => null);
    if (stored !== rows[witness]) throw error;
  }
}

export async function removeRows(
  store: RowStore,
  keys: readonly string[],
): Promise<void> {
  for (const batch of inBatches(keys, REMOVAL_BATCH_ROWS)) {
    await store.removeMany(batch);
  }
}

export async function removeRowsWhere(
  store: RowStore,
  isUnwanted: (key: string) => boolean,
): Promise<void> {
  await removeRows(store, (await store.getAllKeys()).filter(isUnwanted));
}
