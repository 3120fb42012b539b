import { readFile } from 'node:fs/promises';

import { AxeBuilder } from '@axe-core/playwright';
import type { Locator, Page } from '@playwright/test';
import {
  addDays,
  addMs,
  clientApi,
  clientPageApi,
  creditApi,
  DAY_MS,
  signupApi,
  type SignupRequest,
  termApi,
} from '@studio/core';

import { sendJson } from '../testing/api-caller';
import { addClassToday, addClient, addDraftTerm, START, TODAY } from '../testing/arrange';
import { addDraftWithClients, balanceOf, localReceipt } from '../testing/credits';
import { fillIn, publishForm } from '../testing/signups';
import { button } from './support/controls';
import { expect, test } from './support/fixtures';

const AUTUMN = { name: 'Autumn', start_date: addDays(TODAY, 7) };

const sheet = (page: Page, name: string): Locator => page.getByRole('dialog', { name });

async function openBilling(page: Page): Promise<void> {
  await button(page, 'Open Billing').click();
  await expect(page.getByRole('radio', { name: 'Ledger' })).toBeChecked();
}

async function expectBalance(page: Page, balance: number): Promise<void> {
  await expect(page.getByText('credits left').locator('../..')).toHaveText(
    new RegExp(`^${balance}credits left`),
  );
}

test('acceptance check 1: after onboarding, Billing shows 20 credits and one signup row', async ({
  page,
  signIn,
  standIn,
  email,
}) => {
  await signIn();
  await expect(page.getByText('You start with 20 free credits')).toBeVisible();
  for (const step of [1, 2, 3, 4]) {
    await expect(page.getByText(`Step ${step} of 4`)).toBeVisible();
    await button(page, 'Skip').click();
  }
  await openBilling(page);
  await expectBalance(page, 20);
  await expect(page.getByText('Free signup credits')).toBeVisible();
  await expect(page.getByText(/· Balance \d+/)).toHaveText(['10 Feb 2027 · Balance 20']);

  const { api } = await standIn.account(email);
  const { items } = await api(creditApi.ledger, { query: {} });
  expect(items).toMatchObject([{ reason: 'signup', delta: 20 }]);
});

test('acceptance check 6: 3 credits cannot activate 4 clients, until credits are bought', async ({
  page,
  api,
  signIn,
}) => {
  await addClassToday(api, { enrolled: 17, capacity: 20 });
  const { term } = await addDraftWithClients(api, 4, AUTUMN);
  await signIn();
  await page.getByRole('tab', { name: 'Schedule' }).click();
  await button(page, /^Autumn/).click();
  await button(page, 'Activate term').click();
  await expect(sheet(page, 'Activate Autumn').getByText('Dev Dunn')).toBeVisible();
  await button(page, 'Activate, Needs 4 credits, about £1.20 · you have 3').click();

  const buying = sheet(page, 'Buy credits');
  await expect(buying).toContainText('Short by1');
  await button(buying, 'Close').click();
  expect((await api(termApi.get, { id: term.id })).status).toBe('draft');
  expect(await balanceOf(api)).toBe(3);

  await button(page, 'Activate, Needs 4 credits').click();
  await button(buying, 'Buy 50 credits for £15.00').click();
  await expect(page.getByText('Autumn is active')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await api(termApi.get, { id: term.id })).status).toBe('active');
  expect(await balanceOf(api)).toBe(49);
});

test('Today warns of a draft that starts soon, then offers to activate it once packs cover it', async ({
  page,
  api,
  signIn,
}) => {
  await addDraftWithClients(api, 75, AUTUMN);
  await addDraftWithClients(api, 30, { name: 'Winter', start_date: addDays(TODAY, 15) });
  await signIn();
  await expect(page.getByText('Autumn needs 75 credits')).toBeVisible();
  await expect(page.getByText('Still a draft')).toBeHidden();
  await button(page, 'Autumn needs 75 credits').click();
  await button(page, 'Buy 100 credits for £30.00, 2 × 50 · 45 to spare').click();
  await expect(button(page, '120 credits. Open Billing')).toBeVisible();
  await expect(page.getByText('Autumn needs')).toBeHidden();
  await expect(page.getByRole('dialog')).toBeHidden();

  await expect(page.getByText('Still a draft')).toHaveCount(1);
  await button(page, 'Activate Autumn').click();
  await button(page, 'Activate, Uses 75 credits, about £22.50 · 45 left').click();
  await expect(button(page, '45 credits. Open Billing')).toBeVisible();
  await expect(page.getByText('Still a draft')).toBeHidden();
});

test('Today points out a draft that has started, even with nobody booked', async ({
  page,
  api,
  signIn,
}) => {
  await addDraftTerm(api);
  await signIn();
  await expect(page.getByText(/^It has started, but a draft is not public/)).toBeVisible();
  await expect(button(page, 'Activate Spring')).toBeVisible();
});

test('the ledger explains every credit, and each term has a statement', async ({
  page,
  api,
  signIn,
  setClock,
}) => {
  const { term, clients } = await addDraftWithClients(api, 3);
  await api(termApi.activate, { id: term.id });
  await setClock(addMs(START, 1.5 * DAY_MS));
  await api(clientApi.remove, { id: String(clients[1]?.id) });
  await signIn();
  await openBilling(page);

  await expect(button(page, /^Ben Brook left Spring, refunded.*Balance 18, \+1/)).toBeVisible();
  await button(page, /^Spring activated, 3 clients.*Balance 17, −3/).click();
  await expect(button(page, /^Amy Adams, Refund until .*17 Feb.*5 days left/)).toBeVisible();
  await expect(page.getByRole('dialog').getByText('Refunded', { exact: true })).toBeVisible();
  await button(page, 'Close').click();

  await page.getByRole('radio', { name: 'By term' }).click();
  await button(page, /^Spring.*2 net, 3 charged, 1 refunded/).click();
  await expect(sheet(page, 'Spring statement')).toContainText('2 credits, about £0.60');
  const download = page.waitForEvent('download');
  await button(page, 'Export as CSV').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Spring,Ben Brook,0,1');
  await button(page, 'Close').click();
  await expect(page.getByText('too little history yet')).toBeVisible();
  await expect(page.getByText('2 credits at the list price')).toBeVisible();
  await page.getByRole('radio', { name: 'How it works' }).click();
  await expect(page.getByText('One credit per client, per term')).toBeVisible();
});

test('a long ledger loads as it is scrolled', async ({ page, api, signIn }) => {
  for (let n = 0; n < 60; n++) await api(creditApi.redeem, { body: localReceipt() });
  await signIn();
  await openBilling(page);
  await page.getByRole('radio', { name: 'Ledger' }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Free signup credits')).toBeVisible({ timeout: 300 });
  }).toPass();
});

test('a local purchase can be cancelled, fail, succeed or be paid later, and is off while offline', async ({
  page,
  api,
  signIn,
  context,
}) => {
  async function buyEndingIn(outcome: string): Promise<void> {
    await button(page, 'Test result').click();
    await page.getByRole('radio', { name: outcome }).click();
    await button(page, 'Buy 200').click();
  }
  await signIn();
  await openBilling(page);
  await expect(page.getByText('£50.00 · £0.25 each')).toBeVisible();
  await expect(page.getByText('local and free')).toBeVisible();

  await buyEndingIn('Cancelled');
  await expect(page.getByRole('dialog')).toBeHidden();
  await buyEndingIn('Failure');
  await button(sheet(page, 'The purchase did not go through'), 'OK').click();
  await buyEndingIn('Success');
  await expectBalance(page, 220);
  expect(await balanceOf(api)).toBe(220);
  await buyEndingIn('Paid later');
  await expect(page.getByText('Waiting for the store')).toBeVisible();
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true })),
  );
  await expectBalance(page, 420);
  await expect(page.getByText('Waiting for the store')).toBeHidden();

  await context.setOffline(true);
  await expect(page.getByText('Buying credits needs a connection.')).toBeVisible();
  await expect(button(page, 'Buy 200')).toBeDisabled();
  await expect(button(page, 'Restore purchases')).toBeDisabled();
});

for (const mode of ['fail', 'lose_reply'] as const) {
  test(`a paid receipt is credited once after "${mode}" and a restart`, async ({
    page,
    api,
    signIn,
    standIn,
  }) => {
    await signIn();
    await openBilling(page);
    await standIn.setFault({ mode, path: '/billing/receipts' });
    await button(page, 'Buy 50').click();
    await expect(page.getByText('Your purchase is safe')).toBeVisible();
    await expect(button(page, 'Buy 50')).toBeDisabled();

    await page.goto('about:blank');
    await standIn.setFault({ mode: 'none' });
    await page.goto('/app/');
    await expect(page.getByText('Purchase added. You have 70 credits.')).toBeVisible();
    await openBilling(page);
    await button(page, 'Restore purchases').click();
    await expect(page.getByText('Every purchase is already in your ledger.')).toBeVisible();
    await expect(page.getByText('Credits bought')).toHaveCount(1);
    expect(await balanceOf(api)).toBe(70);
  });
}

test('an enrolment that runs out of credits finishes by itself after buying', async ({
  page,
  api,
  signIn,
}) => {
  await addClassToday(api, { enrolled: 19, capacity: 30 });
  for (const first_name of ['Yan', 'Zara']) await addClient(api, { first_name });
  await signIn();
  await page.getByRole('tab', { name: 'Schedule' }).click();
  await button(page, /^Spring/).click();
  await button(page, /^Pilates/)
    .last()
    .click();
  await button(page, 'Enrol clients').click();
  await page.getByRole('checkbox', { name: 'Yan' }).click();
  await expect(button(page, 'Continue, Uses 1 credit, about £0.30 · 0 left')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Zara' }).click();
  await button(page, 'Continue, Needs 2 credits, about £0.60 · you have 1').click();
  await button(page, 'Enrol 2 clients').click();
  await button(page, 'Buy 50 credits for').click();
  await expect(page.getByText('2 clients enrolled')).toBeVisible();
  expect(await balanceOf(api)).toBe(49);
});

test('so does accepting a sign-up', async ({ page, api, signIn }) => {
  const { session } = await addClassToday(api, { enrolled: 20, capacity: 30 });
  await fillIn(api, await publishForm(api), { session_id: session.id });
  await signIn();
  await button(page, '1 sign-up request').click();
  await button(page, 'Accept, Needs 1 credit, about £0.30 · you have 0').click();
  await button(page, 'Buy 50 credits for').click();
  await expect(page.getByText('Zoë Marsden is booked')).toBeVisible();
  expect(await balanceOf(api)).toBe(49);
});

test('one purchase finishes all that waits for credits, oldest first', async ({
  page,
  api,
  signIn,
}) => {
  const { session } = await addClassToday(api, { enrolled: 20, capacity: 30 });
  await addDraftWithClients(api, 3, AUTUMN);
  const ask = async (first_name: string): Promise<SignupRequest> => {
    const client_id = (await addClient(api, { first_name })).id;
    return api(signupApi.create, { body: { client_id, session_id: session.id } });
  };
  const { id, client_id } = await ask('Yan');
  await api(signupApi.offer, { id });
  const { url } = await api(clientPageApi.link, { id: client_id });
  await sendJson('POST', `${url}/answer`, { body: { request_id: id, accept: true } });
  await ask('Zara');

  await signIn();
  await openBilling(page);
  await expect(
    page.getByText(/^(Term to activate|Accepted your offer|Request to accept)/),
  ).toHaveText([/^Term to activate/, /^Accepted your offer · Pilates/, /^Request to accept/]);
  await button(page, 'Buy credits and finish, 5 credits, about £1.50').click();
  await button(page, 'Buy 50 credits for').click();
  await expect(page.getByText('Purchase added, and used for what was waiting.')).toBeVisible();
  await expectBalance(page, 45);
  await expect(page.getByText('Waiting for credits')).toBeHidden();
  const { items } = await api(creditApi.actions, { query: { limit: 3 } });
  expect(items).toMatchObject([
    { client_name: 'Zara' },
    { client_name: 'Yan' },
    { cause: 'activation' },
  ]);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Billing and its sheets pass axe on a narrow phone, in ${colorScheme}`, async ({
    page,
    api,
    signIn,
  }) => {
    async function expectAccessible(): Promise<void> {
      const axe = new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa', 'wcag21aa']);
      // Polled, because text that is still fading in has too little contrast.
      await expect.poll(async () => (await axe.analyze()).violations).toEqual([]);
    }
    await addDraftWithClients(api, 21, AUTUMN);
    await page.setViewportSize({ width: 320, height: 568 });
    await page.emulateMedia({ colorScheme });
    await signIn();
    await openBilling(page);
    await expectAccessible();
    await button(page, /^Autumn/).click();
    await expect(button(page, 'Activate, Needs')).toBeVisible();
    await expectAccessible();
    await button(page, 'Activate, Needs').click();
    await expect(button(page, 'Buy 50 credits for')).toBeInViewport();
    await expectAccessible();
  });
}
