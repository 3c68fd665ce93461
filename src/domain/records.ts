interface IdentifiedRecord {
  id: string;
}

export function findById<Item extends IdentifiedRecord>(
  items: Item[],
  id: string | null,
): Item | null {
  return items.find(item => item.id === id) ?? null;
}

/** Replaces the record that has the same id, or appends `newItem` when there is none. */
export function upsertById<Item extends IdentifiedRecord>(items: Item[], newItem: Item): Item[] {
  const index = items.findIndex(item => item.id === newItem.id);
  const newItems = items.slice();
  newItems[index === -1 ? items.length : index] = newItem;
  return newItems;
}

/** Returns the same array when nothing matches, so that the collection is not written again. */
export function removeMatching<Item>(items: Item[], isMatch: (item: Item) => boolean): Item[] {
  return items.some(isMatch) ? items.filter(item => !isMatch(item)) : items;
}

export function removeById<Item extends IdentifiedRecord>(items: Item[], id: string): Item[] {
  return removeMatching(items, item => item.id === id);
}

/** `updatedAt` always increases, so a change made after the clock was set back still is the last. */
export function applyUserChange<Item extends { updatedAt: number }>(
  item: Item,
  changes: Partial<Item>,
  nowMs: number,
): Item {
  return { ...item, ...changes, updatedAt: Math.max(nowMs, item.updatedAt + 1) };
}
