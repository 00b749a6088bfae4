import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { accessProblems } from './support/checks';
import { expect, test } from './support/test';
import { doubleText, moveTo, overflowOn, painted, splitAmountsOn, watchLoading } from './sweep/page';
import { declaredNames, rowsFor, type Viewer } from './sweep/rows';
import { emptyWorld, longWorld } from './sweep/world';

/** By default each screen is seen once, with long names at 320 wide. `SWEEP=full` adds every other combination. */
const FULL = process.env.SWEEP === 'full';
const WIDTHS = FULL ? [1100, 390, 320] : [320];
const THEMES = ['dark', 'light'] as const;
const VIEWERS: Viewer[] = ['member', 'teen', 'suspended', 'visitor'];
const FIRST_SCREENS = ['Home', 'Suspended', 'SignIn'];

function failRequests(page: Page) {
  const json = { error: { code: 'internal', message: 'Something went wrong on our side. Try again.' } };
  return page.route('**/api/**', (route) => route.fulfill({ status: 500, json }));
}

// The tests share a server, so the one that needs it empty comes first.
const STATES = [
  { state: 'no data', build: emptyWorld },
  { state: 'a failing server', build: emptyWorld, prepare: failRequests },
  { state: 'long names', build: longWorld, always: true },
  { state: 'double text', build: longWorld, prepare: doubleText },
].filter(({ always }) => FULL || always);

async function inspect(page: Page, view: string, themes: (typeof THEMES)[number][]) {
  const problems: string[] = [];
  for (const width of WIDTHS) {
    await page.setViewportSize({ width, height: 844 });
    // Turning the order round saves a repaint, and gives the screenshots of a screen both themes.
    for (const colorScheme of themes.reverse()) {
      await page.emulateMedia({ colorScheme });
      await painted(page);
      const name = `${view}-${width}-${colorScheme}`;
      // The layout is one column at any width, so axe has nothing more to find in the wider ones.
      const found = [
        ...(await overflowOn(page)),
        ...(await splitAmountsOn(page)),
        ...(width === 320 ? await accessProblems(page) : []),
      ];
      problems.push(...found.map((problem) => `${name} ${problem}`));
    }
    const folder = process.env.SCREENSHOT_DIR;
    if (folder) await page.screenshot({ path: join(folder, `${view}-${width}.png`) });
  }
  return problems;
}

test.describe.configure({ mode: FULL ? 'parallel' : 'default', timeout: FULL ? 900_000 : 300_000 });

for (const { state, build, prepare } of STATES) {
  test(`every screen holds with ${state}`, async ({ server, openAs }) => {
    const world = await build(server);
    const rows = Object.entries(rowsFor(world.ids));
    const problems: string[] = [];
    let seen = 0;

    for (const viewer of VIEWERS) {
      const page = await openAs(viewer === 'visitor' ? null : world[viewer]);
      await expect(page.getByRole('heading').first()).toBeVisible();
      await prepare?.(page);
      const loaded = watchLoading(page);
      const tabs = page.locator('[role=tablist]:not([aria-label=Main])').getByRole('tab');

      for (const [name, row] of rows.filter(([, row]) => (row.viewer ?? 'member') === viewer)) {
        for (const [form, path] of row.paths.entries()) {
          const before = await page.innerText('body');
          await moveTo(page, path);
          await loaded();
          // The app ignores an address that it doesn't know.
          if (form === 0 && !FIRST_SCREENS.includes(name) && (await page.innerText('body')) === before)
            problems.push(`${path} did not open ${name}`);
          // The Market's tabs only filter one grid.
          for (let tab = 0; tab === 0 || (name !== 'Market' && tab < (await tabs.count())); tab++) {
            if (tab > 0) await tabs.nth(tab).dispatchEvent('click').then(loaded);
            const view = `${state.replaceAll(' ', '_')}-${name}${form}${tab}`;
            seen++;
            const themes = THEMES.filter((_, index) => FULL || index === seen % 2);
            problems.push(...(await inspect(page, view, themes)));
            if (build === longWorld && (await page.getByRole('button', { name: 'Retry' }).count()) > 0)
              problems.push(`${view} did not load`);
          }
        }
      }
      await page.close();
    }
    expect(problems).toEqual([]);
  });
}

test('every route and tab has a row', () => {
  expect(Object.keys(rowsFor(String)).sort()).toEqual(declaredNames().sort());
});
