import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium } from '@playwright/test';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const USUAL_PLACES = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** CHROMIUM_PATH, else a browser of the system, else Playwright's own. */
export function findChromium(): string {
  const chosen = process.env.CHROMIUM_PATH;
  if (chosen && !existsSync(chosen))
    throw new Error(`CHROMIUM_PATH is ${chosen}, but there is no such file.`);

  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = PROGRAM_NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  const found =
    chosen || [...onPath, ...USUAL_PLACES, chromium.executablePath()].find((path) => existsSync(path));
  if (!found) {
    throw new Error(
      'The browser tests need Chromium. Run "npx playwright install chromium", or set CHROMIUM_PATH.',
    );
  }
  return found;
}

/** A test machine has no graphics card, and drawing pages through an emulated one costs more than the page's own work. */
export function launchOptions(...flags: string[]) {
  return {
    executablePath: findChromium(),
    args: ['--disable-gpu-rasterization', '--disable-gpu-compositing', ...flags],
  };
}
