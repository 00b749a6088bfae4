import type { Page, Request } from '@playwright/test';

import { expect } from '../support/test';

/** Follows an address as the browser's own buttons do, so the app keeps running. */
export async function moveTo(page: Page, path: string): Promise<void> {
  await page.evaluate(`history.pushState(null, '', '${path}'); dispatchEvent(new PopStateEvent('popstate'))`);
}

export async function painted(page: Page): Promise<void> {
  await page.evaluate('new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)))');
}

/** Gives a function that waits until the page has its answers and has drawn them. */
export function watchLoading(page: Page): () => Promise<void> {
  const waiting = new Set<Request>();
  page.on('request', (request) => request.resourceType() !== 'media' && waiting.add(request));
  page.on('requestfinished', (request) => waiting.delete(request));
  page.on('requestfailed', (request) => waiting.delete(request));
  const skeletons = page.getByRole('progressbar', { name: 'Loading' });
  return async () => {
    await painted(page);
    await expect.poll(async () => (await skeletons.count()) + waiting.size, { intervals: [30] }).toBe(0);
    await painted(page);
  };
}

const FIND_OVERFLOW = `[...document.querySelectorAll('[dir=auto], [role=button], input, textarea')]
  .filter((node) => {
    if (!node.checkVisibility() || node.closest('[aria-hidden=true]')) return false;
    for (let above = node.parentElement; above; above = above.parentElement)
      if (['auto', 'scroll'].includes(getComputedStyle(above).overflowX)) return false;
    const { left, right } = node.getBoundingClientRect();
    const spills = node.matches('div') && node.scrollWidth > node.clientWidth + 2;
    return left < -1 || right > innerWidth + 1 || (spills && getComputedStyle(node).textOverflow !== 'ellipsis');
  })
  .map((node) => 'overflows: ' + (node.ariaLabel ?? node.textContent).slice(0, 60))`;

/** Texts and controls that leave the window or their own box sideways, outside a row that scrolls. */
export function overflowOn(page: Page): Promise<string[]> {
  return page.evaluate<string[]>(FIND_OVERFLOW);
}

/** Amounts of money that break between two digits, where they read as a smaller amount. */
export function splitAmountsOn(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const split: string[] = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let text = texts.nextNode(); text; text = texts.nextNode()) {
      if (!text.parentElement?.checkVisibility()) continue;
      for (const { 0: amount, index } of text.nodeValue?.matchAll(/\d[\d,]*\.\d\d/g) ?? []) {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + amount.length);
        const lines = new Set([...range.getClientRects()].map(({ top }) => top));
        if (lines.size > 1) split.push(`splits an amount: ${text.nodeValue}`);
      }
    }
    return split;
  });
}

const TYPE = {
  '\\[15px\\]': [15, 20],
  xs: [12, 16],
  sm: [14, 20],
  base: [16, 24],
  lg: [18, 28],
  xl: [20, 28],
  '2xl': [24, 32],
};

/** Doubles text as a phone does: spacing stays, and headers and tabs stop at the limits that the app sets. */
export async function doubleText(page: Page): Promise<void> {
  const sizes = Object.entries(TYPE).map(
    ([name, [size, line]]) =>
      `.text-${name} { font-size: calc(${size}px * var(--zoom)) !important; line-height: calc(${line}px * var(--zoom)) !important }`,
  );
  const limits = ':root { --zoom: 2 } h1, [role=tab] { --zoom: 1.3 } [style*=font-size] { --zoom: 1 }';
  // The app reads the size of text once, so the rules must be there before it starts.
  await page.addInitScript(
    (rules) => {
      const sheet = new CSSStyleSheet();
      sheet.replaceSync(rules);
      document.adoptedStyleSheets = [sheet];
    },
    [limits, ...sizes].join('\n'),
  );
  await page.reload();
  await expect(page.getByRole('heading').first()).toBeVisible();
}
