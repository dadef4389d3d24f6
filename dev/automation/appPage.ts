/** Drives the preview through Playwright, for the browser tests, screenshots and benchmarks. */
import type { Locator, Page } from '@playwright/test';

import type { StorageEntry } from '../../src/services/types';
import { RECORD_DATABASE, VERSION_DATABASE, VERSION_KEY } from '../browser/databaseNames';

async function writeDatabase(
  page: Page,
  name: string,
  entries: { key: string; value: unknown }[],
): Promise<void> {
  await page.evaluate(
    ([databaseName, entriesJson]) =>
      new Promise((resolve) => {
        const request = indexedDB.open(databaseName);
        request.onupgradeneeded = () => request.result.createObjectStore(databaseName);
        request.onsuccess = () => {
          const transaction = request.result.transaction(databaseName, 'readwrite');
          for (const { key, value } of JSON.parse(entriesJson))
            transaction.objectStore(databaseName).put(value, key);
          transaction.oncomplete = () => resolve(request.result.close());
        };
      }),
    [name, JSON.stringify(entries)],
  );
}

/** Fills the preview's storage before the app first opens. */
export async function seedStorage(
  page: Page,
  appUrl: string,
  entries: StorageEntry[],
  formatVersion?: number,
): Promise<void> {
  // Any document of the same origin can reach the app's databases.
  await page.goto(`${appUrl}/metadata.json`);
  await writeDatabase(page, RECORD_DATABASE, entries);
  if (formatVersion)
    await writeDatabase(page, VERSION_DATABASE, [{ key: VERSION_KEY, value: formatVersion }]);
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true }).last();
}

/** Presses the named buttons in order. */
export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await getButton(page, name).click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Presses a button that opens the file chooser, and chooses a file with `content`. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  content: string | Buffer,
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await pressButtons(page, buttonName);
  await (
    await chooser
  ).setFiles({ name: 'file.json', mimeType: 'application/json', buffer: Buffer.from(content) });
}

/** Presses the centre of `target` and moves by the offsets. The caller releases the mouse. */
export async function startDrag(target: Locator, offsetX: number, offsetY: number): Promise<void> {
  const { mouse } = target.page();
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error(`target ${target.toString()} is not visible`);
  await mouse.down();
  // Like a finger, the pointer rests briefly before it moves.
  await target.page().waitForTimeout(120);
  await mouse.move(box.x + box.width / 2 + offsetX, box.y + box.height / 2 + offsetY, {
    steps: 20,
  });
}

export async function dragElement(
  target: Locator,
  offsetX: number,
  offsetY: number,
): Promise<void> {
  await startDrag(target, offsetX, offsetY);
  await target.page().mouse.up();
}

export async function waitForPdfPage(page: Page): Promise<void> {
  await page.frameLocator('iframe').locator('[data-rendered]').first().waitFor();
}
