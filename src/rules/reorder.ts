/** Swaps an item with its neighbour. At either end, nothing changes. */
export function movedBy<Item>(
  items: readonly Item[],
  index: number,
  by: -1 | 1,
): readonly Item[] {
  const item = items[index];
  const neighbour = items[index + by];
  if (item === undefined || neighbour === undefined) return items;
  const moved = [...items];
  moved[index] = neighbour;
  moved[index + by] = item;
  return moved;
}
