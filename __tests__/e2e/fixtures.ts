import { readFile } from 'node:fs/promises';

import { test as baseTest, expect } from '@playwright/test';

import { pressButtons } from '../../dev/automation/appPage';
import { openScene } from '../../dev/automation/scene';
import { startPreviewServer } from '../../dev/server/startPreviewServer';

export const test = baseTest.extend({
  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  /** Opens the app with `records` in storage, and fails the test if the page logs an error. */
  openApp: async ({ page, appUrl }, provide) => {
    const errors = [];
    await provide(async (records = {}) => {
      page.on('pageerror', (error) => errors.push(error.message));
      page.on('console', (message) => {
        const isFaviconRequest = message.location().url.endsWith('favicon.ico');
        if (message.type() === 'error' && !isFaviconRequest) errors.push(message.text());
      });
      await openScene(page, appUrl, { name: 'test', buildRecords: () => records });
    });
    expect(errors).toEqual([]);
  },
});

/** Presses a button that shares a file, and returns what the preview downloads. */
export async function shareFile(page, buttonName) {
  const downloadEvent = page.waitForEvent('download');
  await pressButtons(page, buttonName);
  return readFile(await (await downloadEvent).path());
}
