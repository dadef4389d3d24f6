import { buildDemoRecords } from '../../../dev/seed/demoRecords';
import { buildBackupJson, parseBackupFile } from '../../../src/services/formats/backupFile';
import { encodeJson } from '../../support/builders';

const CREATED_AT = '2027-01-10T09:00:00.000Z';

function encodeDamagedBackup(damage) {
  const file = JSON.parse(JSON.stringify({ schema: 1, kind: 'backup', ...buildDemoRecords() }));
  damage(file);
  return encodeJson(file);
}

afterEach(() => jest.restoreAllMocks());

test('is one JSON object with every record', async () => {
  const records = buildDemoRecords();

  expect(JSON.parse(await buildBackupJson(records, CREATED_AT))).toEqual({
    schema: 1,
    kind: 'backup',
    createdAt: CREATED_AT,
    ...records,
  });
});

test.each([
  ['the kind of a plan', (file) => (file.kind = 'plan'), 'Import plan JSON'],
  ['a newer schema', (file) => (file.schema = 2), 'Update the app'],
  ['no reports list', (file) => delete file.reports, '“reports” must be a list'],
  [
    'a bad candidate',
    (file) => (file.plans[0].candidates[1].points = 0),
    'plan 1 (Content desk). Job 2 (Caption): points must be',
  ],
  [
    'a wrong total',
    (file) => file.reports[0].resultA.totalPoints++,
    'resultA must be consistent with its jobs',
  ],
  [
    'a missing count',
    (file) => file.plans[0].result.counts.pop(),
    'result must be consistent with its jobs',
  ],
  [
    'a fresh result for another budget',
    (file) => (file.plans[0].budgetMinutes = 5),
    'result must be',
  ],
  ['a fresh result for other jobs', (file) => file.plans[0].candidates.pop(), 'result must be'],
  [
    'a result from a later revision',
    (file) => (file.plans[0].result.revision = 9),
    'result must be',
  ],
  [
    'a result without jobs',
    (file) => delete file.plans[0].result.candidates,
    'result.candidates must be',
  ],
  ['a comparison without B', (file) => (file.reports[1].resultB = null), 'resultB must be'],
  ['a bad date', (file) => (file.catalogJobs[0].updatedAt = 'Friday'), 'updatedAt must be a date'],
  [
    'a repeated record',
    (file) => file.catalogJobs.push(file.catalogJobs[0]),
    'Its id appears twice',
  ],
  ['a null record', (file) => file.plans.push(null), 'plan 4. It must be an object.'],
])('a backup with %s is rejected with the cause', async (_description, damage, cause) => {
  expect(await parseBackupFile(encodeDamagedBackup(damage))).toEqual({
    ok: false,
    message: expect.stringContaining(cause),
  });
});

test('slow work reports its progress up to the end', async () => {
  let timeMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (timeMs += 100));
  const fractions = [];

  await buildBackupJson(
    { ...buildDemoRecords(), plans: [], catalogJobs: [] },
    CREATED_AT,
    (fraction) => fractions.push(fraction),
  );

  expect(fractions).toEqual([0.5, 1]);
});
