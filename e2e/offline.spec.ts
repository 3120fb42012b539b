import type { Page } from '@playwright/test';
import { attendanceApi, bookingApi, clientApi, packApi, paymentApi } from '@studio/core';

import { addClassToday, sellPack } from '../testing/arrange';
import { button } from './support/controls';
import { expect, test } from './support/fixtures';
import { keptOnPhone, loseSignal, marksOn, openRegister, row } from './support/register';

const NAMES = ['Amy Adams', 'Ben Brook', 'Cara Clark'];
const ALL_PRESENT = Object.fromEntries(NAMES.map((name) => [name, true]));

async function markAllThree(page: Page): Promise<void> {
  for (const name of NAMES) await row(page, name).click();
  await expect(page.getByText('3 of 3 present')).toBeVisible();
}

async function addNewcomer(page: Page, name: string): Promise<void> {
  await button(page, 'Add drop-in').click();
  await page.getByRole('searchbox').fill(name);
  await button(page, 'as a new client').click();
  await page.getByRole('radio', { name: 'Cash' }).click();
  await button(page, 'Add and mark present').click();
  await expect(row(page, name)).toBeChecked();
}

test('acceptance check 8: three marks made in airplane mode reach the server', async ({
  page,
  context,
  api,
  signIn,
}) => {
  const { session } = await addClassToday(api);
  await signIn();
  await keptOnPhone(page, session);
  await context.setOffline(true);
  await openRegister(page);
  await markAllThree(page);
  await button(page, 'Offline · 3 unsent').click();
  await expect(page.getByRole('heading', { name: 'Register changes' })).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText('3 changes sent')).toBeVisible();
  expect(await marksOn(api, session)).toEqual(ALL_PRESENT);
});

test('acceptance check 8: with the app started and restarted while the server is unreachable', async ({
  page,
  api,
  signIn,
}) => {
  const { session } = await addClassToday(api);
  await signIn();
  await keptOnPhone(page, session);
  const reconnect = await loseSignal(page);
  await page.reload();
  await expect(page.getByText(/Offline · last updated/)).toBeVisible();
  await openRegister(page);
  await markAllThree(page);
  await addNewcomer(page, 'Zoë');

  await page.reload();
  await expect(button(page, /Pilates.*4 of 12/)).toBeVisible();
  await openRegister(page, 'Pilates', 'Wed 17 Feb');
  await button(page, 'Add drop-in').click();
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Zoë' })).toBeVisible();
  await page.reload();
  await openRegister(page);
  await expect(page.getByText('4 of 4 present')).toBeVisible();

  await reconnect();
  await expect(button(page, 'All sent')).toBeVisible();
  expect(await marksOn(api, session)).toEqual({ ...ALL_PRESENT, Zoë: true });
  const paid = await api(paymentApi.listPurchases, { query: { paid: 'true' } });
  expect(paid.items).toMatchObject([{ amount: '8.50', method: 'cash' }]);
});

for (const [title, mode] of [
  ['lost replies', 'lose_reply'],
  ['a failing server', 'fail'],
] as const) {
  test(`acceptance check 8: through ${title}`, async ({ page, api, signIn, standIn }) => {
    const { session } = await addClassToday(api);
    await signIn();
    await openRegister(page);
    await standIn.setFault({ mode, path: '/attendance', count: 3 });
    await markAllThree(page);
    await expect(button(page, 'All sent')).toBeVisible();
    expect(await marksOn(api, session)).toEqual(ALL_PRESENT);
  });
}

test('acceptance check 8: with a 401 midway', async ({ page, api, signIn, standIn }) => {
  const { session } = await addClassToday(api);
  await signIn();
  await openRegister(page);
  await row(page, 'Amy Adams').click();
  await expect.poll(() => marksOn(api, session)).toMatchObject({ 'Amy Adams': true });
  const reconnect = await loseSignal(page);
  await row(page, 'Ben Brook').click();
  await row(page, 'Cara Clark').click();
  await standIn.setFault({ mode: 'refuse', status: 401, path: '/attendance', count: 1 });
  await reconnect();

  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
  await signIn();
  await expect.poll(() => marksOn(api, session)).toEqual(ALL_PRESENT);
});

test('a mark on a pack spent elsewhere stays on the register until it is charged', async ({
  page,
  api,
  signIn,
}) => {
  const { session, sessions } = await addClassToday(api, { enrolled: 0 });
  const { id: client_id } = await api(clientApi.create, { body: { first_name: 'Amy' } });
  const pack = await sellPack(api, client_id, 1);
  await api(bookingApi.create, { body: { client_id, type: 'pack', session_id: session.id } });
  await signIn();
  await keptOnPhone(page, session);
  const reconnect = await loseSignal(page);
  await openRegister(page);
  await row(page, 'Amy, Pack · 1 left').click();
  await api(attendanceApi.mark, {
    body: { client_id, session_id: String(sessions[0]?.id), present: true, book_as: 'pack' },
  });
  await reconnect();

  await expect(row(page, 'Amy, Pack · 0 left, Needs attention')).toBeChecked();
  await button(page, '1 needs attention').click();
  await expect(page.getByRole('heading', { name: 'Needs attention' })).toBeVisible();
  await expect(page.getByText('no pack with a session left')).toBeVisible();
  await button(page, 'Charge £8.50 drop-in').click();
  await expect(page.getByText('Nothing needs attention')).toBeVisible();
  expect(await marksOn(api, session)).toEqual({ Amy: true });
  expect(await api(packApi.get, { id: pack.id })).toMatchObject({ sessions_left: 0 });
});

test('walk-ins let in with no credits and no signal go through on one purchase', async ({
  page,
  api,
  signIn,
}) => {
  const { session } = await addClassToday(api, { enrolled: 20, capacity: 25 });
  await signIn();
  await keptOnPhone(page, session);
  const reconnect = await loseSignal(page);
  await page.reload();
  await openRegister(page);
  await addNewcomer(page, 'Abe');
  await addNewcomer(page, 'Abi');
  await button(page, 'Back').click();
  await openRegister(page, 'Pilates', 'Wed 17 Feb');
  await button(page, 'Add drop-in').click();
  await page.getByRole('searchbox').fill('Abe');
  await button(page, /^Abe/).click();
  await button(page, 'Add and mark present').click();
  await expect(row(page, 'Abe')).toBeChecked();
  await reconnect();

  await button(page, '3 need attention').click();
  await expect(page.getByText('1 more change waits for this one.')).toHaveCount(2);
  await button(page, 'Buy credits').first().click();
  await expect(page.getByText('48 to spare')).toBeVisible();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /50 credits/ })
    .click();
  await expect(page.getByText('Nothing needs attention')).toBeVisible();
  expect(await marksOn(api, session)).toMatchObject({ Abe: true, Abi: true });
});

test('the client list counts a pack session and a newcomer that are not sent yet', async ({
  page,
  api,
  signIn,
}) => {
  const { session } = await addClassToday(api, { enrolled: 0 });
  const { id: client_id } = await api(clientApi.create, { body: { first_name: 'Amy' } });
  await sellPack(api, client_id, 5);
  await api(bookingApi.create, { body: { client_id, type: 'pack', session_id: session.id } });
  await signIn();
  await keptOnPhone(page, session);
  await loseSignal(page);
  await openRegister(page);
  await row(page, 'Amy').click();
  await addNewcomer(page, 'Zoë');
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Clients' }).click();
  await expect(button(page, /^Amy.*4 in pack/)).toBeVisible();
  await button(page, /^Zoë/).click();
  await expect(page.getByRole('heading', { name: 'Zoë' }).first()).toBeVisible();
});

test('the toast for sent changes leaves the + button clear', async ({ page, api, signIn }) => {
  const { session } = await addClassToday(api);
  await signIn();
  await keptOnPhone(page, session);
  await page.context().setOffline(true);
  await openRegister(page);
  await markAllThree(page);
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Messages' }).click();
  const add = await button(page, 'New message').boundingBox();
  await page.context().setOffline(false);

  const toast = await page.getByText('3 changes sent').boundingBox();
  expect(Number(toast?.y) + Number(toast?.height)).toBeLessThanOrEqual(Number(add?.y));
});

test('after a restart with no signal, Billing shows what it last knew and sells nothing', async ({
  page,
  api,
  signIn,
}) => {
  await addClassToday(api);
  await signIn();
  await button(page, 'Open Billing').click();
  await expect(page.getByText('Free signup credits')).toBeVisible();
  await loseSignal(page);
  await page.reload();
  await button(page, 'Open Billing').click();
  await expect(page.getByText('Buying credits needs a connection.')).toBeVisible();
  await expect(button(page, 'Buy 50')).toBeDisabled();
  await expect(page.getByText('Free signup credits')).toBeVisible();
});
