import { type Frame, launch, type Page } from 'puppeteer-core';

import { findFirefox, NO_FIREFOX } from '../../scripts/setup/firefox.mjs';
import { expect, test as base } from './fixtures';
import { phoneOptions } from './phone';

/** Adds a phone-sized page in stock Firefox, which Playwright cannot drive and Puppeteer can. */
export const test = base.extend<{ firefox: Page }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  firefox: async ({}, use) => {
    const executablePath = findFirefox();
    if (executablePath === undefined) throw new Error(NO_FIREFOX);
    const browser = await launch({
      browser: 'firefox',
      executablePath,
      defaultViewport: phoneOptions.viewport,
      timeout: 0,
    });
    const page = await browser.newPage();
    const errors: unknown[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await use(page);
    await browser.close();
    expect(errors, 'uncaught errors in Firefox').toEqual([]);
  },
});

/** Waits until the first element that matches shows these words. */
export function expectText(within: Page | Frame, selector: string, words: string): Promise<void> {
  const shown = (): Promise<string | undefined> =>
    within.evaluate((css) => document.querySelector<HTMLElement>(css)?.innerText, selector);
  return expect.poll(() => shown().catch(() => undefined)).toContain(words);
}
