import { STORAGE_FORMAT_VERSION } from '../../src/config/formats';

/** An in-memory `Storage`. Tests set its flags to inject faults. */
export function createFakeStorage(entries = []) {
  const storage = {
    values: new Map(entries.map(({ key, value }) => [key, value])),
    formatVersion: STORAGE_FORMAT_VERSION,
    shouldFailReads: false,
    shouldFailWrites: false,
    /** The keys of each committed write. */
    writtenKeys: [],
    /** Writes wait for this promise. */
    writeGate: Promise.resolve(),

    async readFormatVersion() {
      return storage.formatVersion;
    },
    async readEntries() {
      if (storage.shouldFailReads) throw new Error('Injected read failure');
      return [...storage.values].map(([key, value]) => ({ key, value }));
    },
    async write(changes) {
      await storage.writeGate;
      if (storage.shouldFailWrites) throw new Error('Injected write failure');
      for (const { key, value } of changes) {
        if (value === null) storage.values.delete(key);
        else storage.values.set(key, value);
      }
      storage.writtenKeys.push(changes.map(({ key }) => key));
    },
    async clear() {
      if (storage.shouldFailWrites) throw new Error('Injected write failure');
      storage.values.clear();
    },

    /** Holds every write until the returned function is called. */
    pauseWrites() {
      const { promise, resolve } = Promise.withResolvers();
      storage.writeGate = promise;
      return resolve;
    },
    /** Returns the parsed records whose keys start with `prefix`. */
    readRecords(prefix) {
      return [...storage.values]
        .filter(([key]) => key.startsWith(prefix))
        .map(([, value]) => JSON.parse(value));
    },
  };
  return storage;
}
