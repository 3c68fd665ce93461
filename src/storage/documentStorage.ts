import type { KeyValueStorage } from '../services/keyValueStorage.service';

/** Android cannot read a value over about 2 MB. A UTF-16 code unit takes at most 3 bytes. */
const MAX_CHUNK_LENGTH = 500_000;

const HIGH_SURROGATE = /[\ud800-\udbff]/;

/** Text by document name. A document is stored under the keys `name.0`, `name.1` and so on. */
export type Documents = Record<string, string>;

export async function readDocuments(storage: KeyValueStorage): Promise<Documents> {
  const keys = await storage.getAllKeys();
  const entries = await storage.getMany(keys);
  const documents: Documents = {};
  for (const name of new Set(keys.map(getDocumentName))) {
    const chunks = [];
    while (entries[`${name}.${chunks.length}`]) {
      chunks.push(entries[`${name}.${chunks.length}`]);
    }
    documents[name] = chunks.join('');
  }
  return documents;
}

/**
 * Reads key by key, so one unreadable value, which becomes null, does not hide the others. Rejects
 * when no value can be read.
 */
export async function readRawEntries(
  storage: KeyValueStorage,
): Promise<Record<string, string | null>> {
  const keys = await storage.getAllKeys();
  const entries: Record<string, string | null> = {};
  for (const key of keys) {
    Object.assign(entries, await storage.getMany([key]).catch(() => ({ [key]: null })));
  }
  if (keys.every(key => entries[key] === null)) {
    throw new Error(`storage returned no value for any of its ${keys.length} keys`);
  }
  return entries;
}

/** Replaces the given documents in one atomic write. `clearOthers` also empties all the rest. */
export async function writeDocuments(
  storage: KeyValueStorage,
  documents: Documents,
  { clearOthers = false } = {},
): Promise<void> {
  const entries: Record<string, string> = {};
  // Removing a key would be a second transaction, so the surplus chunks of a document that has
  // shrunk are emptied instead.
  for (const key of await storage.getAllKeys()) {
    if (clearOthers || getDocumentName(key) in documents) {
      entries[key] = '';
    }
  }
  for (const [name, text] of Object.entries(documents)) {
    splitIntoChunks(text).forEach((chunk, index) => {
      entries[`${name}.${index}`] = chunk;
    });
  }
  await storage.setMany(entries);
}

function getDocumentName(key: string): string {
  return key.replace(/\.\d+$/, '');
}

function splitIntoChunks(text: string): string[] {
  const chunks = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    let endIndex = startIndex + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive the native conversion to UTF-8.
    if (HIGH_SURROGATE.test(text.charAt(endIndex - 1))) {
      endIndex -= 1;
    }
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}
