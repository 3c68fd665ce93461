import type { KeyValueStorage } from '../../src/services/keyValueStorage.service';
import type { FakeDevice } from './fakeDevice';

interface MemoryStorage extends KeyValueStorage {
  entries: Record<string, string>;
}

export function createMemoryStorage(initialEntries: Record<string, string> = {}): MemoryStorage {
  const entries = { ...initialEntries };
  return {
    entries,
    getAllKeys: async () => Object.keys(entries),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, entries[key] ?? null])),
    async setMany(newEntries) {
      Object.assign(entries, newEntries);
    },
  };
}

/** Makes reads or writes of `storage` reject while the device's `storageFault` says so. */
export function addStorageFaults(device: FakeDevice, storage: KeyValueStorage): KeyValueStorage {
  function throwOnFault(operation: 'read' | 'write'): void {
    if (device.getState().storageFault === operation) {
      throw new Error(`Simulated storage failure: storageFault is "${operation}"`);
    }
  }
  return {
    getAllKeys: () => storage.getAllKeys(),
    async getMany(keys) {
      throwOnFault('read');
      return storage.getMany(keys);
    },
    async setMany(entries) {
      throwOnFault('write');
      await storage.setMany(entries);
    },
  };
}
