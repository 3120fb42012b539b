import type { Page } from '@playwright/test';
import { accountApi, bookingApi, sessionApi } from '@studio/core';

import { apiCaller } from '../testing/api-caller';
import { addClassToday, addClient } from '../testing/arrange';
import { button, openTab, press, pressEach, textbox } from './support/controls';
import { expect, test } from './support/fixtures';
import { keptOnPhone, loseSignal, marksOn, openRegister, row } from './support/register';

function stored(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(Object.entries(localStorage)));
}

test('what release 0.1.0 saved opens with no signal', async ({ page, api, signIn }) => {
  const { session } = await addClassToday(api);
  await signIn();
  await keptOnPhone(page, session);
  await openRegister(page);
  await loseSignal(page);
  await row(page, 'Amy Adams').click();
  await expect(button(page, 'Offline · 1 unsent')).toBeVisible();
  await page.evaluate(() => {
    const laterRead = /reads\/.*(alerts|make-ups|balances|notices|client-changes)/;
    const laterField =
      /^(currency_digits|notice_hours|make_up.*|self_booking|contact|good_to_know|how_to_pay|alerts|away|waived|listed|description|address|held_count|compensation|closed_by|credits_owed|on_account)$/;
    for (const [key, text] of Object.entries<string>(localStorage)) {
      if (laterRead.test(key)) localStorage.removeItem(key);
      else if (text.startsWith('{')) {
        const older = (name: string, value: unknown) => (laterField.test(name) ? undefined : value);
        localStorage.setItem(key, JSON.stringify(JSON.parse(text), older));
      }
    }
  });
  await page.goto('/app/');
  await openRegister(page);
  await expect(row(page, 'Amy Adams')).toBeChecked();
  await expect(page.getByText(/£84\.00/).first()).toBeVisible();
  await page.goto('/app/');
  await openTab(page, 'Clients');
  await expect(button(page, /^Ben Brook/)).toBeVisible();
});

test('a Wi-Fi sign-in page is waited out, and a phone that one spoilt recovers', async ({
  page,
  api,
  signIn,
}) => {
  const { session } = await addClassToday(api);
  await signIn();
  await keptOnPhone(page, session);
  const isApi = (url: URL): boolean => !url.pathname.startsWith('/app/');
  const portal = { contentType: 'text/html', body: '<h1>Village Hall Wi-Fi</h1>' };
  const answers = [
    { status: 200 },
    { status: 401 },
    { status: 302, headers: { location: '/app/' } },
  ];
  let asked = 0;
  await page.route(isApi, (route) => route.fulfill({ ...portal, ...answers[asked++ % 3] }));
  await page.reload();
  await openRegister(page);
  await row(page, 'Amy Adams').click();
  await expect(button(page, 'Offline · 1 unsent')).toBeVisible();
  expect(await stored(page)).not.toContain('Village Hall Wi-Fi');

  // As release 0.1.0 left it.
  await page.evaluate((html) => {
    for (const [key, text] of Object.entries<string>(localStorage)) {
      const spoil = (more: object): void =>
        localStorage.setItem(key, JSON.stringify({ ...JSON.parse(text), ...more }));
      if (key.includes('/queue/')) spoil({ clock_offset_ms: null });
      if (key.includes('unmarked') || key.includes('glance')) spoil({ data: html });
    }
  }, portal.body);
  await page.reload();
  await openRegister(page);
  await expect(row(page, 'Amy Adams')).toBeChecked();
  await page.unroute(isApi);
  await expect(button(page, 'All sent')).toBeVisible({ timeout: 20_000 });
  expect(await marksOn(api, session)).toMatchObject({ 'Amy Adams': true });
});

test('a full phone gives its cache up to the queue, and a newer server is understood', async ({
  page,
  api,
  signIn,
}) => {
  const { session } = await addClassToday(api);
  await signIn();
  await keptOnPhone(page, session);
  await openRegister(page);
  const reconnect = await loseSignal(page);
  await page.evaluate(() => {
    for (let size = 2 ** 22, count = 0; size >= 1;) {
      try {
        localStorage.setItem(`filler-${count++}`, 'x'.repeat(size));
      } catch {
        size = Math.floor(size / 2);
      }
    }
  });
  await press(page, 'Mark all present');
  await expect.poll(() => stored(page).then((text) => text.match(/bulk/g)?.length)).toBe(3);
  await page.reload();
  await expect(button(page, 'Offline · 3 changes unsent')).toBeVisible();

  await page.route(/\/(studio|attendance|clients)(\?|$)/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text())
      .replace(/"(source|accent)":"\w+"/g, '"$1":"from_next_year"')
      .replace(/"(pack_id|about|tags)":(null|""|\[\]),/g, '');
    await route.fulfill({ response, body });
  });
  await reconnect();
  await expect(page.getByText('3 changes sent')).toBeVisible({ timeout: 20_000 });
  await page.reload();
  await openRegister(page);
  await expect(page.getByText('3 of 3 present')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a refusal is reached from its cancelled register, and Discard names the money', async ({
  page,
  api,
  signIn,
}) => {
  const { session } = await addClassToday(api);
  await signIn();
  await keptOnPhone(page, session);
  await openRegister(page);
  const reconnect = await loseSignal(page);
  await button(page, 'Add drop-in').click();
  await page.getByRole('searchbox').fill('Zoë');
  await button(page, 'as a new client').click();
  await page.getByRole('radio', { name: 'Cash' }).click();
  await button(page, 'Add and mark present').click();
  await api(sessionApi.cancel, { id: session.id });
  const error = { code: 'invalid', message: 'Check the phone number.' };
  await page.route('**/clients', (route) => route.fulfill({ status: 422, json: { error } }));
  await reconnect();

  await expect(page.getByRole('checkbox')).toHaveCount(0, { timeout: 20_000 });
  await button(page, '1 needs attention').last().click();
  await press(page, 'Discard');
  await expect(page.getByText(/The £8.50 you took will not be recorded/)).toBeVisible();
});

test('cash taken on a booking cancelled elsewhere pays the drop-in charged instead', async ({
  page,
  api,
  signIn,
}) => {
  const { session } = await addClassToday(api, { enrolled: 0 });
  const { id: client_id } = await addClient(api, { first_name: 'Dee', last_name: 'Dale' });
  const { id } = await api(bookingApi.create, {
    body: { client_id, type: 'drop_in', session_id: session.id },
  });
  await signIn();
  await keptOnPhone(page, session);
  await openRegister(page);
  const reconnect = await loseSignal(page);
  await row(page, 'Dee Dale').click();
  await button(page, /£8\.50/)
    .last()
    .click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Record/ })
    .click();
  await expect(button(page, 'Offline · 2 unsent')).toBeVisible();
  await api(bookingApi.cancel, { id, body: {} });
  await reconnect();

  await pressEach(page, '1 needs attention', 'Charge £8.50 drop-in');
  await expect(page.getByText('Nothing needs attention')).toBeVisible();
  expect(await marksOn(api, session)).toEqual({ 'Dee Dale': true });
  const booked = await api(bookingApi.list, { query: { client_id, status: 'booked' } });
  expect(booked.items).toMatchObject([{ paid: true }]);
});

test('a lost phone forgets her clients when signed out, and all of it with the account', async ({
  page,
  api,
  signIn,
  openPhone,
}) => {
  const { session } = await addClassToday(api);
  const lost = await openPhone();
  await signIn(lost);
  await keptOnPhone(lost, session);
  await signIn();
  await keptOnPhone(page, session);
  await pressEach(page, 'Settings', 'Sign out other phones', 'Sign them out');
  await expect(textbox(lost, 'Email')).toBeVisible();
  await expect.poll(() => stored(lost)).not.toContain('Adams');

  const token = await page.evaluate(() => localStorage.getItem('session-token'));
  await apiCaller(new URL(page.url()).origin, String(token))(accountApi.deleteStudio);
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect.poll(() => stored(page)).not.toMatch(/Adams|Riverside/);
});
