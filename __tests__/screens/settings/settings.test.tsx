import { screen } from '@testing-library/react-native';

import { buildDemoRecords } from '../../../dev/seed/demoRecords';
import { buildBackupJson } from '../../../src/services/formats/backupFile';
import { buildPlanJson } from '../../../src/services/formats/planFile';
import { createFakeServices } from '../../fakes/fakeServices';
import { buildPlan, buildList } from '../../support/builders';
import {
  fillFields,
  getHeading,
  openCard,
  openTab,
  pressButtons,
  renderApp,
  startApp,
} from '../../support/renderApp';

const records = buildDemoRecords();

test('shows the storage used and the count of each kind', async () => {
  await renderApp(records);

  await openTab('Settings');

  for (const text of [/^\d+ KiB of 128 MiB$/, '3 of 100', '16 of 300', '2 of 150']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

describe('Delete all data', () => {
  test('keeps everything on Cancel', async () => {
    const services = await renderApp(records);
    await openTab('Settings');

    await pressButtons('Delete all data', 'Cancel');

    expect(services.storage.values.size).toBe(21);
  });

  test('keeps everything when storage fails', async () => {
    const services = await renderApp(records);
    services.storage.shouldFailWrites = true;
    await openTab('Settings');

    await pressButtons('Delete all data', 'Delete everything');

    expect(screen.getByText('Couldn’t delete your data')).toBeOnTheScreen();
    expect(screen.getByText('3 of 100')).toBeOnTheScreen();
  });

  test.each([
    [
      'Plans',
      'No plans yet',
      () => openCard('Content desk').then(() => pressButtons('Recompute', 'Compare')),
    ],
    [
      'Catalog',
      'No saved jobs',
      () => pressButtons(/^Caption,/).then(() => fillFields({ Name: 'Unsaved' })),
    ],
    ['Reports', 'No reports yet', () => openCard('Saturday chores · 180 min')],
  ])('leaves no deleted record in the stack of %s', async (tabName, emptyTitle, openRecord) => {
    await renderApp(records);
    await openTab(tabName);
    await openRecord();
    await openTab('Settings');

    await pressButtons('Delete all data', 'Delete everything');
    await openTab(tabName);

    expect(getHeading(emptyTitle)).toBeOnTheScreen();
  });
});

test('a backup goes out through the share sheet', async () => {
  const services = await renderApp(records);
  await openTab('Settings');

  await pressButtons('Back up everything');

  const [{ uri, name }] = services.sharing.shareFile.mock.calls[0];
  expect(name).toMatch(/^Hourful-backup-2027-01-\d\d\.json$/);
  expect(JSON.parse(services.files.contents.get(uri))).toMatchObject({
    kind: 'backup',
    ...records,
    catalogJobs: expect.arrayContaining(records.catalogJobs),
  });
});

describe('Restore', () => {
  async function pickFile(services, content) {
    services.documentPicker.setPickedContent(
      content ?? (await buildBackupJson(records, '2027-01-10T09:00:00.000Z')),
    );
    await openTab('Settings');
    await pressButtons('Restore from a backup');
    return services;
  }

  test('shows what it will add and what is already there, before it writes', async () => {
    const services = await pickFile(await renderApp({ plans: [records.plans[0]] }));

    expect(screen.getByText('2 to add · 1 already here')).toBeOnTheScreen();
    expect(services.storage.writtenKeys).toEqual([]);
  });

  test('adds the records on confirmation', async () => {
    await pickFile(await renderApp());

    await pressButtons('Add 21 records');

    expect(screen.getByText('3 of 100')).toBeOnTheScreen();
  });

  test('shows progress while it writes', async () => {
    const services = await pickFile(await renderApp());
    services.storage.pauseWrites();

    await pressButtons('Add 21 records');

    expect(screen.getByText('Restoring…')).toBeOnTheScreen();
  });

  test('says when there is nothing to add', async () => {
    await pickFile(await renderApp(records));

    expect(getHeading('Nothing to restore')).toBeOnTheScreen();
  });

  test('says that it will replace an unreadable record', async () => {
    await pickFile(
      await startApp(createFakeServices([{ key: `plan:${records.plans[0].id}`, value: '{' }])),
    );

    expect(screen.getByText(/replaces 1 unreadable record/)).toBeOnTheScreen();
  });

  test('refuses a backup that would pass a cap', async () => {
    await pickFile(await renderApp({ plans: buildList(99, buildPlan) }));

    expect(screen.getByText(/Limit reached.*room for 1 more/)).toBeOnTheScreen();
  });

  test('directs a plan file to Import', async () => {
    await pickFile(await renderApp(), buildPlanJson(buildPlan()));

    expect(screen.getByText(/Open it with “Import plan JSON” in Plans/)).toBeOnTheScreen();
  });
});
