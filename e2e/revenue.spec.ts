import { readFile } from 'node:fs/promises';

import { AxeBuilder } from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import { bookingApi, paymentApi, revenueApi, sessionApi, termApi } from '@studio/core';

import type { Api } from '../testing/api-caller';
import { addClassToday, addClient, type ClassToday } from '../testing/arrange';
import { press, openTab, pressEach, textbox } from './support/controls';
import { expect, test } from './support/fixtures';

function choose(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('radio', { name }).click();
}

function bars(page: Page, chart: string): Locator {
  return page.getByRole('list', { name: chart }).getByRole('listitem');
}

/** Of three £84 term places, one is paid £30 in December and £54 today. */
async function addPayments(api: Api): Promise<ClassToday> {
  const pilates = await addClassToday(api);
  const { items } = await api(bookingApi.list, { query: { client_id: pilates.clients[0]?.id } });
  const payment = { ref_id: String(items[0]?.id), method: 'transfer' } as const;
  await api(paymentApi.record, {
    body: { ...payment, amount: '30', paid_at: '2026-12-15T12:00:00Z' },
  });
  await api(paymentApi.record, { body: { ...payment, amount: '54' } });
  return pilates;
}

test('the summary, its CSV and its printout follow the period', async ({ page, api, signIn }) => {
  await addPayments(api);
  await signIn();
  await press(page, 'Paid in Feb £54.00, Owed £168.00');
  await expect(bars(page, 'By month')).toHaveText([
    'December 2026£30.00',
    'January 2027£0.00',
    'February 2027£54.00',
  ]);
  await expect(bars(page, 'By term')).toHaveText(['Spring£84.00']);

  await choose(page, 'This year');
  await expect(bars(page, 'By type')).toHaveText([
    'Term places£54.00',
    'Drop-ins£0.00',
    'Class packs£0.00',
  ]);
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Export payments as CSV'),
  ]);
  expect(file.suggestedFilename()).toBe('payments-2027-01-01-2027-02-10.csv');
  expect(await readFile(await file.path(), 'utf8')).toMatch(
    /^\uFEFFDate,.*\r\n2027-02-10,Amy Adams,Term place,Pilates,,Spring,Transfer,54.00,GBP\r\n$/,
  );

  // The frame is removed once printed, so its document is caught on the way in.
  const printed = page.evaluate(`new Promise((resolve) => {
    document.addEventListener('load', ({ target }) => resolve(target.contentDocument.body.textContent), true);
  })`);
  await press(page, 'Print summary');
  expect(await printed).toContain('1 Jan – 10 Feb 2027Paid£54.00Owed now£168.00');

  await choose(page, 'Last month');
  await expect(page.getByText('No payments in this period')).toBeVisible();
});

test('a part payment is recorded and undone, and the rest are reminded', async ({
  page,
  api,
  signIn,
}) => {
  await addPayments(api);
  await signIn();
  await press(page, 'Revenue');
  await choose(page, 'Unpaid');
  await press(page, /^Ben Brook, Pilates \(Wed\) · Spring, £84.00/);
  await textbox(page, 'Amount').fill('20,50');
  await choose(page, 'Card');
  await press(page.getByRole('dialog'), 'Record payment');
  await expect(page.getByRole('heading', { name: '£147.50 owed' })).toBeVisible();

  await choose(page, 'Payments');
  await expect(page.getByText('10 Feb 2027 · Card')).toBeVisible();
  await press(page, 'Undo £20.50 from Ben Brook');
  await press(page, 'Undo payment');
  await expect(page.getByText('10 Feb 2027 · Card')).toBeHidden();

  await choose(page, 'Unpaid');
  await expect(page.getByRole('heading', { name: '£168.00 owed' })).toBeVisible();
  await press(page, 'Message the 2 who owe');
  await expect(textbox(page, 'Message')).toHaveValue(/{amount} is still due to {studio}/);
});

test('a draft term’s places are not owed or chased, and can be paid early', async ({
  page,
  api,
  signIn,
}) => {
  const { term, clients } = await addPayments(api);
  const dates = { start_date: '2027-04-21', end_date: '2027-07-13' };
  await api(termApi.copy, {
    id: term.id,
    body: { name: 'Summer', ...dates, client_ids: clients.map(({ id }) => id) },
  });
  await signIn();
  await press(page, 'Paid in Feb £54.00, Owed £168.00');
  await press(page, 'Owed now, £168.00');
  await expect(page.getByRole('heading', { name: /^£/ })).toHaveText([
    '£168.00 owed',
    '£252.00 not due yet',
  ]);
  await expect(page.getByRole('button', { name: 'Message the 2 who owe' })).toBeVisible();

  await press(page, /^Amy Adams, Pilates.* · Summer/);
  await press(page.getByRole('dialog'), 'Record payment');
  await expect(page.getByRole('heading', { name: '£168.00 not due yet' })).toBeVisible();

  await press(page, 'Back');
  await openTab(page, 'Clients');
  await press(page, /^Ben Brook, 0/);
  await expect(page.getByRole('button', { name: /Summer.*Not due yet$/ })).toBeVisible();
});

test('drop-ins paid for a cancelled session are refunded or moved', async ({
  page,
  api,
  signIn,
}) => {
  const { session } = await addClassToday(api, { enrolled: 0 });
  for (const first_name of ['Yasmin', 'Zara']) {
    const { id: client_id } = await addClient(api, { first_name });
    const { id: ref_id } = await api(bookingApi.create, {
      body: { client_id, type: 'drop_in', session_id: session.id },
    });
    for (const amount of ['5', '3.50'])
      await api(paymentApi.record, { body: { ref_id, amount, method: 'cash' } });
  }
  await api(sessionApi.cancel, { id: session.id });
  await signIn();
  await press(page, 'Revenue');
  await press(page, /^On account.*£17.00/);

  await page.getByRole('button', { name: 'Refund', exact: true }).first().click();
  await press(page.getByRole('dialog', { name: /^Refund to/ }), 'Record refund');
  await expect(page.getByRole('button', { name: 'Move', exact: true })).toHaveCount(1);

  await press(page, 'Move');
  await press(page, /^New session/);
  await choose(page, /^Pilates · Wed,? 17 Feb/);
  await press(page, 'Move drop-in, Uses 1 credit, about £0.30 · 19 left');
  await expect(page.getByText(/on account$/)).toBeHidden();
  expect(await api(revenueApi.report, { query: {} })).toMatchObject({
    total: '8.50',
    unpaid: [],
    to_refund: [],
  });
});

test('after a payment, a new currency is refused beside its field', async ({
  page,
  api,
  signIn,
}) => {
  await addPayments(api);
  await signIn();
  await pressEach(page, 'Settings', /^Studio details/, /^Currency/);
  await page.getByRole('searchbox').fill('Euro');
  await choose(page, /^Euro/);
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('cannot change once a payment');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('Today still shows paid and owed when started with no server', async ({
  page,
  api,
  signIn,
}) => {
  await addPayments(api);
  await signIn();
  const strip = page.getByRole('button', { name: 'Paid in Feb £54.00, Owed £168.00' });
  await expect(strip).toBeVisible();
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).toContain('168.00');
  await page.route('**/*', (route) =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
  );
  await page.reload();
  await expect(strip).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`each view of Revenue is accessible in ${colorScheme}`, async ({ page, api, signIn }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await addPayments(api);
    await signIn();
    await press(page, 'Revenue');
    const views = { Summary: 'By month', Unpaid: 'Ben Brook', Payments: '15 Dec 2026' };
    for (const [view, loaded] of Object.entries(views)) {
      await choose(page, view);
      await expect(page.getByText(loaded)).toBeVisible();
      const axe = new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']);
      await expect.poll(async () => (await axe.analyze()).violations).toEqual([]);
    }
  });
}
