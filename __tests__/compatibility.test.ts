/**
 * The files in fixtures/version-1 are what users of format version 1 hold. Never edit them: every
 * later release must pass these tests, through a migration if need be.
 */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { openDatabaseAsync } from 'expo-sqlite';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { createSqliteStorage } from '../src/services/device/sqliteStorage';
import { parseBackupFile } from '../src/services/formats/backupFile';
import { parseJobList } from '../src/services/formats/jobList/parseJobList';
import { parsePlanFile } from '../src/services/formats/planFile';
import { createFakeServices } from './fakes/fakeServices';
import { wrapSqlJsDatabase } from './fakes/sqlJsDatabase';
import { loadStore } from './support/openStore';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function readFixture(fileName) {
  return readFileSync(join(__dirname, 'fixtures/version-1', fileName));
}

// The database fixture holds the same records as the backup fixture.
const { plans, catalogJobs, reports } = JSON.parse(readFixture('backup.json'));

test('a version 1 database opens whole', async () => {
  const engine = new (await initSqlJs()).Database();
  engine.exec(readFixture('database.sql').toString());
  openDatabaseAsync.mockResolvedValue(wrapSqlJsDatabase(engine));

  const { getState } = await loadStore({ ...createFakeServices(), storage: createSqliteStorage() });

  expect(getState()).toMatchObject({
    status: 'ready',
    unreadableKeys: [],
    plans,
    catalogJobs,
    reports,
  });
});

test('a schema 1 backup opens whole', async () => {
  expect(await parseBackupFile(readFixture('backup.json'))).toMatchObject({
    ok: true,
    value: { plans, catalogJobs, reports },
  });
});

test('a schema 1 plan file opens whole', () => {
  const { name, budgetMinutes, candidates } = JSON.parse(readFixture('plan.json'));

  expect(parsePlanFile(readFixture('plan.json'))).toMatchObject({
    ok: true,
    value: { name, budgetMinutes, candidates },
  });
});

test('a pasted list gives the same jobs', () => {
  expect(parseJobList(readFixture('list.txt').toString())).toEqual({
    jobs: [
      { name: 'Edit reel', minutes: 75, points: 8, maxCount: 2, note: 'For Friday' },
      { name: 'Café run', minutes: 20, points: 3, maxCount: 1, note: '' },
      { name: 'Water plants', minutes: 30, points: 1, maxCount: 1, note: '' },
    ],
    errors: [],
  });
});
