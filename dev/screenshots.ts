/** Captures every scene in every variant. An argument filters by `variant/scene`, as a pattern. */
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import type { Browser } from '@playwright/test';
import pLimit from 'p-limit';

import { openScene, type Scene } from './automation/scene';
import { SCENES } from './automation/scenes';
import { launchChromium } from './server/chromium';
import { OUTPUT_DIRECTORY, startPreviewServer } from './server/startPreviewServer';

interface Variant {
  name: string;
  width: number;
  height: number;
  colorScheme: 'light' | 'dark';
  insets: { top: number; bottom: number };
  textScale?: number;
}

const NOTCH_INSETS = { top: 47, bottom: 34 };
const STATUS_BAR_INSETS = { top: 20, bottom: 0 };

const VARIANTS: Variant[] = [
  { name: 'light', width: 390, height: 844, colorScheme: 'light', insets: NOTCH_INSETS },
  { name: 'dark', width: 430, height: 932, colorScheme: 'dark', insets: NOTCH_INSETS },
  { name: 'small', width: 320, height: 640, colorScheme: 'light', insets: STATUS_BAR_INSETS },
  {
    name: 'large-text',
    width: 390,
    height: 844,
    colorScheme: 'dark',
    insets: NOTCH_INSETS,
    textScale: 2,
  },
  { name: 'tablet', width: 834, height: 1112, colorScheme: 'light', insets: STATUS_BAR_INSETS },
];

/** A browser shows no keyboard, so the window loses the height that one covers above the tab bar. */
const KEYBOARD_HEIGHT = 230;

async function captureScene(
  browser: Browser,
  appUrl: string,
  scene: Scene,
  variant: Variant,
): Promise<void> {
  const { width, height, colorScheme, insets, textScale } = variant;
  const page = await browser.newPage({
    viewport: { width, height: scene.hasKeyboard ? height - KEYBOARD_HEIGHT : height },
    deviceScaleFactor: 2,
    colorScheme,
  });
  try {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await openScene(page, appUrl, scene, textScale);
    await page.screenshot({
      path: join(OUTPUT_DIRECTORY, 'screenshots', variant.name, `${scene.name}.png`),
    });
  } catch (error) {
    console.error(`${variant.name}/${scene.name} failed:`, error);
    process.exitCode = 1;
  } finally {
    await page.close();
  }
}

async function captureScreenshots(filter: RegExp): Promise<void> {
  const server = await startPreviewServer();
  const browser = await launchChromium();
  const shots = VARIANTS.flatMap((variant) => SCENES.map((scene) => ({ variant, scene }))).filter(
    ({ variant, scene }) => filter.test(`${variant.name}/${scene.name}`),
  );
  await pLimit(availableParallelism()).map(shots, ({ scene, variant }) =>
    captureScene(browser, server.url, scene, variant),
  );
  await browser.close();
  server.close();
  console.log(`Wrote ${shots.length} screenshots to .output/screenshots`);
}

void captureScreenshots(new RegExp(process.argv[2] ?? ''));
