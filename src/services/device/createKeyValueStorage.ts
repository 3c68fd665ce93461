import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../keyValueStorage.service';

/** Changing this name orphans the data of installed apps. */
const DATABASE_NAME = 'wantwait';

export function createKeyValueStorage(): KeyValueStorage {
  // The library's default export is the legacy store, whose batch write is not atomic on iOS.
  return createAsyncStorage(DATABASE_NAME);
}
