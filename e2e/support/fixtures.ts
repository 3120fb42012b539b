import { randomUUID } from 'node:crypto';

import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';
import { accountApi, type Instant } from '@studio/core';

import type { Api } from '../../testing/api-caller';
import { START } from '../../testing/arrange';
import { startStandIn } from '../../testing/server-process';
import { ZONE } from './phone';
import { openSignedIn } from './sign-in';
import { type Account, StandIn } from './stand-in';

interface TestFixtures {
  /** This worker's server, with its clock at START and no faults. */
  standIn: StandIn;
  /** An address that has no account until `account` or `api` is used. */
  email: string;
  /** A new British studio that has finished the wizard. */
  account: Account;
  api: Api;
  /** Signs in as `email`, on the test's page unless given another. */
  signIn: (on?: Page) => Promise<void>;
  /** A page that shares no storage with the others: a second phone, or a visitor. */
  openPhone: () => Promise<Page>;
  /** Sets the time on the server and on every phone. It runs on from there. */
  setClock: (now: Instant) => Promise<void>;
  phones: Phones;
}

/** The test's browser contexts, which keep one time and must throw no uncaught errors. */
class Phones {
  readonly errors: Error[] = [];
  private readonly contexts: BrowserContext[] = [];
  private aheadMs = Date.parse(START) - Date.now();

  async add(context: BrowserContext): Promise<void> {
    this.contexts.push(context);
    context.on('weberror', (event) => this.errors.push(event.error()));
    await context.clock.setSystemTime(Date.now() + this.aheadMs);
  }

  async setClock(now: Instant): Promise<void> {
    this.aheadMs = Date.parse(now) - Date.now();
    for (const context of this.contexts) await context.clock.setSystemTime(now);
  }
}

export const test = base.extend<TestFixtures, { serverUrl: string }>({
  serverUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, use) => {
      const server = await startStandIn();
      await use(server.url);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ standIn }, use) => use(standIn.url),

  standIn: async ({ serverUrl }, use) => {
    const standIn = new StandIn(serverUrl);
    await standIn.setFault({ mode: 'none' });
    await standIn.setClock(START);
    await use(standIn);
  },

  phones: [
    async ({ context }, use) => {
      const phones = new Phones();
      await phones.add(context);
      await use(phones);
      expect(phones.errors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],

  openPhone: async ({ browser, phones }, use) => {
    const opened: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      opened.push(context);
      await phones.add(context);
      return context.newPage();
    });
    for (const context of opened) await context.close();
  },

  setClock: ({ standIn, phones }, use) =>
    use(async (now) => {
      await standIn.setClock(now);
      await phones.setClock(now);
    }),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  email: ({}, use) => use(`instructor-${randomUUID().slice(0, 8)}@example.com`),

  account: async ({ standIn, email }, use) => {
    const account = await standIn.account(email);
    const studio = await account.api(accountApi.updateStudio, {
      body: {
        name: 'Riverside Pilates',
        timezone: ZONE,
        currency: 'GBP',
        country: 'GB',
        onboarded: true,
      },
    });
    await use({ ...account, studio });
  },

  api: ({ account }, use) => use(account.api),

  signIn: ({ page, standIn, email }, use) => use((on = page) => openSignedIn(on, standIn, email)),
});

export { expect };
