import type { AppData } from '../domain/appData';
import { createFailure, createSuccess, type Result } from '../domain/result';
import type { KeyValueStorage } from '../services/keyValueStorage.service';
import { readDocuments, writeDocuments, type Documents } from './documentStorage';
import { appDataSchema, SCHEMA_VERSION } from './schema';

const COLLECTION_NAMES = ['holds', 'pricePoints', 'goals', 'drafts', 'settings'] as const;

export type LoadError = 'unreadable' | 'newerVersion';

interface Repository {
  /** The value is null on the first run. */
  loadData(): Promise<Result<AppData | null, LoadError>>;
  /** Atomically writes the collections that differ from those last loaded or saved. */
  saveData(data: AppData): Promise<void>;
}

export function createRepository(storage: KeyValueStorage): Repository {
  // Null while the stored content is unknown. The next write then replaces all of it.
  let storedData: AppData | null = null;

  return {
    async loadData() {
      const result = await readDocuments(storage)
        .then(parseDocuments)
        .catch(() => createFailure('unreadable'));
      storedData = result.ok ? result.value : null;
      return result;
    },

    async saveData(data) {
      const previousData = storedData;
      const changedNames = COLLECTION_NAMES.filter(name => data[name] !== previousData?.[name]);
      if (changedNames.length > 0) {
        const documents = {
          schemaVersion: JSON.stringify(SCHEMA_VERSION),
          ...Object.fromEntries(changedNames.map(name => [name, JSON.stringify(data[name])])),
        };
        // A write that rejects may still have been committed.
        storedData = null;
        await writeDocuments(storage, documents, { clearOthers: previousData === null });
      }
      storedData = data;
    },
  };
}

function parseDocuments(documents: Documents): Result<AppData | null, LoadError> {
  if (Object.keys(documents).length === 0) {
    return createSuccess(null);
  }
  const schemaVersion = Number(documents.schemaVersion);
  if (schemaVersion !== SCHEMA_VERSION) {
    return createFailure(schemaVersion > SCHEMA_VERSION ? 'newerVersion' : 'unreadable');
  }
  const collections = COLLECTION_NAMES.map(name => [name, JSON.parse(documents[name] ?? '')]);
  return createSuccess(appDataSchema.parse(Object.fromEntries(collections), { mode: 'strip' }));
}
