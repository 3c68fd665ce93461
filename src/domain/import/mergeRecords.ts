export interface RecordVersions<Item> {
  stored: Item | undefined;
  imported: Item;
  /** The version changed last. On a tie it is `stored`, so a second import replaces nothing. */
  latest: Item;
}

export interface MergedRecords<Item> {
  records: Item[];
  addedCount: number;
  replacedCount: number;
}

/** Merges by id, in stored order followed by imported order. No stored id is dropped. */
export function mergeRecords<Item extends { id: string; updatedAt: number }>(
  storedRecords: Item[],
  importedRecords: Item[],
  resolveVersions: (versions: RecordVersions<Item>) => Item = ({ latest }) => latest,
): MergedRecords<Item> {
  const recordsById = new Map(storedRecords.map(record => [record.id, record]));
  let replacedCount = 0;
  for (const imported of importedRecords) {
    const stored = recordsById.get(imported.id);
    const isReplaced = stored !== undefined && imported.updatedAt > stored.updatedAt;
    const latest = stored === undefined || isReplaced ? imported : stored;
    replacedCount += isReplaced ? 1 : 0;
    recordsById.set(imported.id, resolveVersions({ stored, imported, latest }));
  }
  const addedCount = recordsById.size - storedRecords.length;
  return { records: Array.from(recordsById.values()), addedCount, replacedCount };
}
