import type { Page } from '@playwright/test';

import { buildBackupJson } from '../../src/services/formats/backupFile';
import { buildDemoRecords, buildExtremeRecords } from '../seed/demoRecords';
import { buildFullRecords } from '../seed/fullRecords';
import { chooseFile, getField, openTab, pressButtons, waitForPdfPage } from './appPage';
import { PLAN_SCENES } from './planScenes';
import type { Scene } from './scene';

const BATCH_REPORT = /Batch · /;
const COMPARISON_REPORT = /Comparison · /;

const demo = { buildRecords: buildDemoRecords };
const extreme = { buildRecords: buildExtremeRecords };
const full = { buildRecords: buildFullRecords };

function createTabSequence(
  tabName: string,
  ...buttonNames: (string | RegExp)[]
): (page: Page) => Promise<void> {
  return async (page) => {
    await openTab(page, tabName);
    await pressButtons(page, ...buttonNames);
  };
}

function createSearchSequence(query: string): (page: Page) => Promise<void> {
  return async (page) => {
    await openTab(page, 'Catalog');
    await getField(page, 'Search saved jobs').fill(query);
  };
}

export const SCENES: Scene[] = [
  ...PLAN_SCENES,
  { name: 'catalog-empty', navigate: createTabSequence('Catalog') },
  { name: 'catalog', ...demo, navigate: createTabSequence('Catalog') },
  { name: 'catalog-extreme', ...extreme, navigate: createTabSequence('Catalog') },
  { name: 'catalog-full', ...full, navigate: createTabSequence('Catalog', 'New job') },
  {
    name: 'catalog-search-keyboard',
    ...demo,
    hasKeyboard: true,
    navigate: createSearchSequence('equil'),
  },
  { name: 'catalog-no-match', ...demo, navigate: createSearchSequence('zebra') },
  { name: 'catalog-job', ...demo, navigate: createTabSequence('Catalog', /^Caption,/) },
  { name: 'reports-empty', navigate: createTabSequence('Reports') },
  { name: 'reports', ...demo, navigate: createTabSequence('Reports') },
  { name: 'reports-extreme', ...extreme, navigate: createTabSequence('Reports') },
  { name: 'reports-full', ...full, navigate: createTabSequence('Reports') },
  { name: 'report-batch', ...demo, navigate: createTabSequence('Reports', BATCH_REPORT) },
  { name: 'report-comparison', ...demo, navigate: createTabSequence('Reports', COMPARISON_REPORT) },
  {
    name: 'report-comparison-extreme',
    ...extreme,
    navigate: async (page) => {
      await createTabSequence('Reports', COMPARISON_REPORT)(page);
      await page.getByRole('radio', { name: 'Changes' }).evaluate((chip) => chip.scrollIntoView());
    },
  },
  {
    name: 'report-exporting',
    ...demo,
    initScript: 'window.fetch = () => new Promise(() => {})',
    navigate: createTabSequence('Reports', BATCH_REPORT, 'Export PDF'),
  },
  {
    name: 'report-export-failure',
    ...demo,
    initScript: 'window.fetch = () => Promise.reject(new Error("Injected print failure"))',
    navigate: createTabSequence('Reports', BATCH_REPORT, 'Export PDF'),
  },
  {
    name: 'preview-pdf',
    ...demo,
    navigate: async (page) => {
      await createTabSequence('Reports', COMPARISON_REPORT, 'Export PDF')(page);
      await waitForPdfPage(page);
    },
  },
  {
    name: 'preview-failure',
    ...demo,
    initScript: 'window.fetch = async () => new Response("not a PDF")',
    navigate: async (page) => {
      await createTabSequence('Reports', BATCH_REPORT, 'Export PDF')(page);
      await page.getByText('No preview').waitFor();
    },
  },
  { name: 'preview-csv', ...demo, navigate: createTabSequence('Reports', BATCH_REPORT, 'CSV') },
  { name: 'preview-json', ...demo, navigate: createTabSequence('Reports', BATCH_REPORT, 'JSON') },
  { name: 'settings', ...demo, navigate: createTabSequence('Settings') },
  { name: 'settings-full', ...full, navigate: createTabSequence('Settings') },
  {
    name: 'settings-unreadable',
    ...demo,
    extraEntries: [{ key: 'plan:broken', value: '{' }],
    navigate: createTabSequence('Settings'),
  },
  {
    name: 'settings-delete-all',
    ...demo,
    navigate: createTabSequence('Settings', 'Delete all data'),
  },
  {
    name: 'settings-busy',
    initScript: 'Blob.prototype.arrayBuffer = () => new Promise(() => {})',
    navigate: async (page) => {
      await openTab(page, 'Settings');
      await chooseFile(page, 'Restore from a backup', '{}');
    },
  },
  {
    name: 'settings-restore',
    buildRecords: () => ({ plans: buildDemoRecords().plans.slice(0, 1) }),
    navigate: async (page) => {
      await openTab(page, 'Settings');
      await chooseFile(
        page,
        'Restore from a backup',
        await buildBackupJson(buildDemoRecords(), new Date().toISOString()),
      );
    },
  },
  { name: 'start-loading', initScript: 'indexedDB.open = () => ({})' },
  {
    name: 'start-failure',
    initScript: 'indexedDB.open = () => { throw new Error("Injected read failure") }',
  },
  { name: 'start-newer-format', formatVersion: 2 },
];
