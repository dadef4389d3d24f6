import { chromium, type Browser, type LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Uses the installed Chromium, so that Playwright never has to download one. */
export function getLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('No Chromium on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return { executablePath, args: ['--disable-quic'] };
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch(getLaunchOptions());
}
