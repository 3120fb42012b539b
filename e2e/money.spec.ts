import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';
import { attendanceApi, bookingApi, paymentApi, revenueApi } from '@studio/core';

import { addClass, addClassToday, addClients, sellPack } from '../testing/arrange';
import { openTab, press, pressEach, textbox } from './support/controls';
import { expect, test } from './support/fixtures';

const radio = (page: Page, name: string | RegExp): Locator => page.getByRole('radio', { name });
const row = (page: Page, name: RegExp): Locator => page.getByRole('button', { name });

test('a paid place is moved, left and refunded, and the statement keeps it all', async ({
  page,
  api,
  signIn,
}) => {
  const { term } = await addClassToday(api, { enrolled: 1 });
  await addClass(api, term, { name: 'Yoga', weekday: 4 });
  await signIn();
  await openTab(page, 'Clients');
  await pressEach(page, /^Amy Adams/, 'Take a payment');
  await radio(page, 'Transfer').click();
  await press(page, /^Date/);
  await radio(page, /\b1 Feb/).click();
  await press(page, 'Record payment');
  await expect(row(page, /^Payment · Transfer, 1 Feb 2027, £84.00/)).toBeVisible();

  await pressEach(page, 'Cancel Pilates', 'Move to another class');
  await expect(page.getByText(/^Pilates ends at £14.00 .* the rest, £70.00/)).toBeVisible();
  await radio(page, /^Yoga/).click();
  await press(page, 'Move');
  await expect(row(page, /^Yoga \(Thu\) · Spring.*£70.00, Paid$/)).toBeVisible();

  await press(page, 'Cancel Yoga');
  await expect(radio(page, /^The sessions so far \(0 of 10\).*£70.00 goes on/)).toBeChecked();
  await radio(page, 'Another amount').click();
  await textbox(page, 'Price that stands').fill('10');
  await press(page, 'Cancel booking');
  await expect(page.getByText('£60.00 on account')).toBeVisible();

  await press(page, 'Refund');
  await expect(radio(page, 'Transfer')).toBeChecked();
  await press(page, 'Record refund');
  await expect(page.getByText('Nothing owed')).toBeVisible();
  await pressEach(page, /^Refund · Transfer.*-£60.00/, 'Undo refund');
  await expect(page.getByText('£60.00 on account')).toBeVisible();
});

test('leaving starts on the whole price only for someone who came', async ({
  page,
  api,
  signIn,
}) => {
  const { session, clients } = await addClassToday(api);
  await api(attendanceApi.mark, {
    body: { session_id: session.id, client_id: String(clients[0]?.id), present: true },
  });
  await signIn();
  await openTab(page, 'Clients');
  await pressEach(page, /^Amy Adams/, 'Cancel Pilates');
  await expect(radio(page, /^The whole price.*They still owe £84.00/)).toBeChecked();
  await pressEach(page, 'Close', 'Back', /^Ben Brook/, 'Cancel Pilates');
  await expect(radio(page, /^Nothing,/)).toBeChecked();
  await radio(page, /^The sessions so far \(2 of 12\) · £14.00/).click();
  await press(page, 'Cancel booking');
  await expect(page.getByText('Owes £14.00').first()).toBeVisible();
});

test('a pack is repriced and part refunded, and an expired one warns first', async ({
  page,
  api,
  signIn,
}) => {
  const [amy] = await addClients(api, 1);
  const { id: ref_id } = await sellPack(api, String(amy?.id), 10, { price: 60 });
  await api(paymentApi.record, { body: { ref_id, amount: 60, method: 'card' } });
  await signIn();
  await openTab(page, 'Clients');
  await pressEach(page, /^Amy Adams/, /^Pack · Class pack/, 'Refund');
  await textbox(page, 'Amount').fill('15');
  await press(page, 'Record refund');
  await pressEach(page, /^Price changed.*was £60.00, £45.00/, 'Change the price');
  await textbox(page, 'New price').fill('50');
  await press(page, 'Change price');
  await expect(page.getByText('Owes £5.00').first()).toBeVisible();

  await pressEach(page, 'Sell a pack', /^Last day/);
  await radio(page, /\b1 Feb/).click();
  await press(page, 'Save');
  await expect(page.getByRole('dialog', { name: 'This pack has already expired' })).toBeVisible();
});

test('a payment whose reply is lost shows as landed, and the next is new money', async ({
  page,
  api,
  signIn,
}) => {
  await addClassToday(api, { enrolled: 1 });
  await signIn();
  await openTab(page, 'Clients');
  await pressEach(page, /^Amy Adams/, 'Take a payment');
  await page.route('**/payments', (route) => route.fetch().then(() => route.abort()));
  await textbox(page, 'Amount').fill('30');
  await pressEach(page, 'Record payment', 'Cancel');
  await page.unroute('**/payments');
  await expect(page.getByText('The £30.00 was recorded')).toBeVisible();
  await expect(textbox(page, 'Amount')).toHaveValue('54.00');

  await textbox(page, 'Amount').fill('30');
  await press(page, 'Record payment');
  await expect(page.getByText('Owes £24.00').first()).toBeVisible();
  expect((await api(revenueApi.payments, { query: {} })).items).toHaveLength(2);
});

test('unpaid is exported, and ticked rows take three more taps to record', async ({
  page,
  api,
  signIn,
}) => {
  await addClassToday(api, { enrolled: 4 });
  await signIn();
  await press(page, 'Revenue');
  await radio(page, 'Unpaid').click();
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Export unpaid as CSV'),
  ]);
  expect((await readFile(await file.path(), 'utf8')).split('\r\n')).toHaveLength(6);

  for (const name of ['Amy', 'Ben', 'Dev']) {
    await page.getByRole('checkbox', { name: `Tick ${name}` }).click();
  }
  await press(page, 'Record 3 as paid · £252.00');
  await radio(page, 'Transfer').click();
  await press(page, 'Record 3 payments');
  await expect(page.getByRole('heading', { name: '£84.00 owed' })).toBeVisible();
  expect((await api(bookingApi.list, { query: { paid: 'true' } })).items).toHaveLength(3);
});
