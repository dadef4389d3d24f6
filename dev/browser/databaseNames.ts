/** Each IndexedDB database has one object store of the same name. */
export const RECORD_DATABASE = 'hourful-records';
export const VERSION_DATABASE = 'hourful-version';
export const VERSION_KEY = 'formatVersion';
