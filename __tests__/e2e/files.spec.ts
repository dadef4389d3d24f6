import { expect } from '@playwright/test';

import {
  chooseFile,
  getButton,
  openTab,
  pressButtons,
  waitForPdfPage,
} from '../../dev/automation/appPage';
import { buildDemoRecords } from '../../dev/seed/demoRecords';
import { buildPlan } from '../support/builders';
import { shareFile, test } from './fixtures';

test('a shared plan file imports as a second plan', async ({ page, openApp }) => {
  await openApp({ plans: [buildPlan()] });
  await pressButtons(page, /^Content desk,/, 'Plan actions', 'Export plan JSON');
  const planFile = await shareFile(page, 'Share');
  await page.reload();

  await pressButtons(page, 'More ways to add a plan');
  await chooseFile(page, 'Import plan JSON', planFile);
  await getButton(page, 'Compute').waitFor();
  await pressButtons(page, 'Back');

  await expect(page.getByRole('button', { name: /^Content desk,/ })).toHaveCount(2);
});

test('a backup restores what "Delete all data" removed', async ({ page, openApp }) => {
  await openApp(buildDemoRecords());
  await openTab(page, 'Settings');
  const backupFile = await shareFile(page, 'Back up everything');
  await pressButtons(page, 'Delete all data', 'Delete everything');
  await expect(page.getByText('0 of 300')).toBeVisible();

  await chooseFile(page, 'Restore from a backup', backupFile);
  await pressButtons(page, 'Add 21 records');

  await expect(page.getByText('16 of 300')).toBeVisible();
});

test('no request leaves the app', async ({ page, context, appUrl, openApp }) => {
  const urls = [];
  context.on('request', (request) => urls.push(request.url()));

  await openApp();
  await pressButtons(
    page,
    'Load sample',
    'Compute',
    'Compare',
    'Save comparison report',
    'Save',
    'Open',
    'Export PDF',
  );
  await waitForPdfPage(page);
  await pressButtons(page, 'Back');
  await openTab(page, 'Catalog');
  await openTab(page, 'Settings');
  await shareFile(page, 'Back up everything');

  expect(urls).not.toEqual([]);
  expect(urls.filter((url) => new URL(url).origin !== appUrl)).toEqual([]);
});
