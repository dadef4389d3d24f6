import type { Page } from '@playwright/test';

import type { Records } from '../../src/services/model/records';
import type { StorageEntry } from '../../src/services/types';
import { toStorageEntries } from '../seed/recordFactory';
import { seedStorage } from './appPage';

/** One screen in one state, and how to get there. */
export interface Scene {
  name: string;
  buildRecords?: () => Partial<Records>;
  extraEntries?: StorageEntry[];
  formatVersion?: number;
  /** Runs in the page before the app, to inject a fault. */
  initScript?: string;
  hasKeyboard?: boolean;
  navigate?: (page: Page) => Promise<unknown>;
}

/** Longer than every transition. */
const SETTLE_TIME_MS = 500;

export async function openScene(
  page: Page,
  appUrl: string,
  scene: Scene,
  textScale = 1,
): Promise<void> {
  const entries = [
    ...toStorageEntries(scene.buildRecords?.() ?? {}),
    ...(scene.extraEntries ?? []),
  ];
  await seedStorage(page, appUrl, entries, scene.formatVersion);
  if (scene.initScript) await page.addInitScript(scene.initScript);
  await page.goto(textScale === 1 ? appUrl : `${appUrl}?textScale=${textScale}`);
  await page.getByRole('main').waitFor();
  await scene.navigate?.(page);
  await page.waitForTimeout(SETTLE_TIME_MS);
}
