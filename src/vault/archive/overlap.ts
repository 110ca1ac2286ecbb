import { DONE, type Result } from "../../ports/result";

/**
 * Loads each item while the one before it is being stored. However it ends,
 * nothing is left running, so the caller can clean up at once.
 */
export async function overlap<Item, Value, Reason extends string>(
  items: readonly Item[],
  load: (item: Item, index: number) => Promise<Result<Value, Reason>>,
  store: (value: Value, item: Item) => Promise<Result<void, Reason>>,
): Promise<Result<void, Reason>> {
  let storing: Promise<Result<void, Reason>> = Promise.resolve(DONE);
  for (const [index, item] of items.entries()) {
    const loading = load(item, index);
    await Promise.allSettled([storing, loading]);
    const stored = await storing;
    if (!stored.ok) return stored;
    const loaded = await loading;
    if (!loaded.ok) return loaded;
    storing = store(loaded.value, item);
  }
  return storing;
}
