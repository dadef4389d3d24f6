import { openDatabaseAsync } from 'expo-sqlite';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { buildFullRecords } from '../../../dev/seed/fullRecords';
import { SAMPLE_PLAN } from '../../../src/config/samplePlan';
import { createSqliteStorage } from '../../../src/services/device/sqliteStorage';
import { createFakeServices } from '../../fakes/fakeServices';
import { wrapSqlJsDatabase } from '../../fakes/sqlJsDatabase';
import { loadStore, selectRecords } from '../../support/openStore';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

let engine;

beforeEach(async () => {
  engine = new (await initSqlJs()).Database();
  openDatabaseAsync.mockReset().mockResolvedValue(wrapSqlJsDatabase(engine));
});

afterEach(() => engine.close());

async function openStorage(entries = []) {
  const storage = createSqliteStorage();
  await storage.readFormatVersion();
  await storage.write(entries);
  return storage;
}

function loadSqliteStore() {
  return loadStore({ ...createFakeServices(), storage: createSqliteStorage() });
}

function limitDiskSpace() {
  engine.exec('PRAGMA max_page_count = 20');
}

test('a new database is stamped with format version 1', async () => {
  await openStorage();

  expect(engine.exec('PRAGMA user_version')[0].values).toEqual([[1]]);
});

test('a database with a newer version is reported and not changed', async () => {
  engine.exec('PRAGMA user_version = 2');

  expect(await createSqliteStorage().readFormatVersion()).toBe(2);
  expect(engine.exec('SELECT name FROM sqlite_master')).toEqual([]);
});

test('one write replaces, deletes and inserts', async () => {
  const storage = await openStorage([
    { key: 'a', value: '1' },
    { key: 'b', value: '2' },
  ]);

  await storage.write([
    { key: 'a', value: '3' },
    { key: 'b', value: null },
    { key: 'c', value: '4' },
  ]);

  expect(await storage.readEntries()).toEqual([
    { key: 'a', value: '3' },
    { key: 'c', value: '4' },
  ]);
});

test('SQL, NUL and non-ASCII text in a name stay text across a restart', async () => {
  const name = "'); DROP TABLE records; -- \u0000 週 🎉";
  await (await loadSqliteStore()).actions.createPlan({ ...SAMPLE_PLAN, name });

  expect((await loadSqliteStore()).getState().plans[0].name).toBe(name);
});

test('a full disk rolls back the whole write', async () => {
  const storage = await openStorage([{ key: 'a', value: '1' }]);
  limitDiskSpace();

  await expect(
    storage.write([
      { key: 'a', value: '2' },
      { key: 'b', value: 'x'.repeat(200_000) },
    ]),
  ).rejects.toThrow('full');
  expect(await storage.readEntries()).toEqual([{ key: 'a', value: '1' }]);
});

test('a write succeeds after one has failed', async () => {
  const storage = await openStorage();
  limitDiskSpace();
  await Promise.allSettled([storage.write([{ key: 'b', value: 'x'.repeat(200_000) }])]);

  await storage.write([{ key: 'a', value: '1' }]);

  expect(await storage.readEntries()).toEqual([{ key: 'a', value: '1' }]);
});

test('a disk that fills in mid-restore leaves the store as it was', async () => {
  const { actions, getState } = await loadSqliteStore();
  await actions.createPlan(SAMPLE_PLAN);
  const recordsBefore = selectRecords(getState());
  limitDiskSpace();

  await expect(actions.restoreBackup(buildFullRecords({ fraction: 0.1 }))).rejects.toThrow(
    'Couldn’t save',
  );
  expect([selectRecords(getState()), selectRecords((await loadSqliteStore()).getState())]).toEqual([
    recordsBefore,
    recordsBefore,
  ]);
});

test('clear leaves no text in the database file', async () => {
  const storage = await openStorage([{ key: 'a', value: 'private note '.repeat(2000) }]);

  await storage.clear();

  expect(Buffer.from(engine.export()).includes('private note')).toBe(false);
});

test('a failed open is retried', async () => {
  openDatabaseAsync.mockRejectedValueOnce(new Error('Injected open failure'));
  const { load, getState } = await loadSqliteStore();
  const firstStatus = getState().status;

  await load();

  expect([firstStatus, getState().status]).toEqual(['failed', 'ready']);
});
