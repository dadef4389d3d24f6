import { createStore, entries, get, promisifyRequest, set, clear } from 'idb-keyval';

import { STORAGE_FORMAT_VERSION } from '../../src/config/formats';
import type { Storage } from '../../src/services/types';
import { RECORD_DATABASE, VERSION_DATABASE, VERSION_KEY } from './databaseNames';

/** IndexedDB, because a full store is too large for localStorage. */
export function createIndexedDbStorage(): Storage {
  const records = createStore(RECORD_DATABASE, RECORD_DATABASE);
  const versions = createStore(VERSION_DATABASE, VERSION_DATABASE);
  return {
    async readFormatVersion() {
      const storedVersion = await get<number>(VERSION_KEY, versions);
      if (storedVersion === undefined) await set(VERSION_KEY, STORAGE_FORMAT_VERSION, versions);
      return storedVersion ?? STORAGE_FORMAT_VERSION;
    },
    async readEntries() {
      return (await entries<string, string>(records)).map(([key, value]) => ({ key, value }));
    },
    write: (changes) =>
      records('readwrite', (objectStore) => {
        for (const { key, value } of changes) {
          if (value === null) objectStore.delete(key);
          else objectStore.put(value, key);
        }
        return promisifyRequest(objectStore.transaction);
      }),
    clear: () => clear(records),
  };
}
