import { buildDemoRecords } from '../../../dev/seed/demoRecords';
import { buildFullRecords } from '../../../dev/seed/fullRecords';
import { exportBackup } from '../../../src/services/store/exportFile';
import { pickBackupFile } from '../../../src/services/store/pickFile';
import { createFakeServices } from '../../fakes/fakeServices';
import { buildPlan, LIMIT_MESSAGE, buildList } from '../../support/builders';
import { loadStore, openStore, selectRecords } from '../../support/openStore';

const backup = buildDemoRecords();

test('back up, delete all and restore gives identical records with every cap full', async () => {
  const { actions, services, storage, getState } = await openStore(
    buildFullRecords({ filler: ' 週次 مراجعة 🎉 é"\\' }),
  );
  const valuesBefore = new Map(storage.values);
  const recordsBefore = JSON.stringify(selectRecords(getState()));

  const { uri } = await exportBackup(services, getState());
  services.documentPicker.setPickedContent(services.files.contents.get(uri));
  await actions.deleteAllData();
  await actions.restoreBackup((await pickBackupFile(services)).value);

  expect(valuesBefore.size).toBe(550);
  expect(JSON.stringify(selectRecords(getState())) === recordsBefore).toBe(true);
  expect([...valuesBefore].filter(([key, value]) => storage.values.get(key) !== value)).toEqual([]);
});

test('a restore is one write', async () => {
  const { actions, storage } = await openStore();

  await actions.restoreBackup(backup);

  expect(storage.writtenKeys).toHaveLength(1);
});

test('a second restore writes nothing', async () => {
  const { actions, storage } = await openStore(backup);

  await actions.restoreBackup(backup);

  expect(storage.writtenKeys).toEqual([]);
});

test('a record whose id is already here is left as it is', async () => {
  const editedPlan = { ...backup.plans[0], name: 'Edited since' };
  const { actions, getState } = await openStore({ plans: [editedPlan] });

  await actions.restoreBackup(backup);

  expect(getState().plans[0]).toEqual(editedPlan);
});

test('a restore replaces an unreadable record with the same id', async () => {
  const { actions, getState } = await loadStore(
    createFakeServices([{ key: `plan:${backup.plans[0].id}`, value: '{' }]),
  );

  await actions.restoreBackup(backup);

  expect(getState()).toMatchObject({ plans: backup.plans, unreadableKeys: [] });
});

test('a restore that would pass one cap adds nothing of any kind', async () => {
  const { actions, storage } = await openStore({ plans: buildList(99, buildPlan) });

  await expect(
    actions.restoreBackup({ ...backup, plans: buildList(2, buildPlan) }),
  ).rejects.toThrow(LIMIT_MESSAGE);
  expect(storage.writtenKeys).toEqual([]);
});

test('a backup over 64 MiB is refused without being read', async () => {
  const services = createFakeServices();
  services.documentPicker.setPickedContent(Buffer.alloc(64 * 1024 * 1024 + 1));

  expect(await pickBackupFile(services)).toEqual({
    ok: false,
    message: expect.stringContaining('64 MiB'),
  });
  expect(services.files.readBytes).not.toHaveBeenCalled();
});
