import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { STORAGE_FORMAT_VERSION } from '../../config/formats';
import type { Storage, StorageEntry } from '../types';

const DATABASE_NAME = 'hourful.db';

async function openDatabase(): Promise<SQLiteDatabase> {
  // A connection of its own: expo-sqlite's cached connections can be closed under their users.
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  // Overwrites deleted rows, so that "Delete all data" leaves no text in free pages.
  await database.execAsync('PRAGMA secure_delete = ON');
  return database;
}

/**
 * One table of keys and JSON values. `withTransactionAsync` absorbs any query that runs beside it,
 * which is safe because the store's queue makes one call at a time.
 */
export function createSqliteStorage(): Storage {
  let connection: SQLiteDatabase | undefined;

  // A failed open is not cached, so a retry opens the database again.
  async function getDatabase(): Promise<SQLiteDatabase> {
    connection ??= await openDatabase();
    return connection;
  }

  return {
    async readFormatVersion() {
      const database = await getDatabase();
      const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
      if (row && row.user_version !== 0) return row.user_version;

      await database.withTransactionAsync(() =>
        database.execAsync(`
          CREATE TABLE IF NOT EXISTS records (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
          PRAGMA user_version = ${STORAGE_FORMAT_VERSION};
        `),
      );
      return STORAGE_FORMAT_VERSION;
    },

    async readEntries() {
      const database = await getDatabase();
      return database.getAllAsync<StorageEntry>('SELECT key, value FROM records');
    },

    // iOS cuts bound text at a NUL character. Values are JSON, which escapes it.
    async write(changes) {
      const database = await getDatabase();
      await database.withTransactionAsync(async () => {
        for (const { key, value } of changes) {
          await (value === null
            ? database.runAsync('DELETE FROM records WHERE key = ?', [key])
            : database.runAsync('INSERT OR REPLACE INTO records VALUES (?, ?)', [key, value]));
        }
      });
    },

    async clear() {
      const database = await getDatabase();
      await database.execAsync('DELETE FROM records');
    },
  };
}
