import type { Page } from '@playwright/test';
import { accountApi, clientApi, sessionApi, termApi } from '@studio/core';

import { apiCaller } from '../testing/api-caller';
import { addClassToday } from '../testing/arrange';
import { button, openTab, press, pressEach, textbox } from './support/controls';
import { expect, test } from './support/fixtures';
import { keptOnPhone, loseSignal, marksOn, openRegister, row } from './support/register';

function stored(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(Object.entries(localStorage)));
}

test("two phones follow each other, and the rest is marked around the other's marks", async ({
  page,
  api,
  signIn,
  openPhone,
}) => {
  const { session } = await addClassToday(api);
  const other = await openPhone();
  for (const phone of [page, other]) {
    await signIn(phone);
    await openRegister(phone);
  }
  await row(other, 'Amy Adams').click();
  await expect(row(page, 'Amy Adams')).toBeChecked();

  const reconnect = await loseSignal(page);
  await row(other, 'Ben Brook').click();
  await expect.poll(() => marksOn(api, session)).toMatchObject({ 'Ben Brook': true });
  await pressEach(page, 'More', 'Mark the rest absent');
  await expect(page.getByText(/2 absent/).first()).toBeVisible();
  await reconnect();
  await expect(button(page, 'All sent')).toBeVisible();
  await expect(row(page, 'Ben Brook')).toBeChecked();
  await expect(other.getByText(/1 absent/)).toBeVisible();
  expect(await marksOn(api, session)).toEqual({
    'Amy Adams': true,
    'Ben Brook': true,
    'Cara Clark': false,
  });
});

test('an editor left open saves only its own change, and reads little again', async ({
  page,
  api,
  signIn,
}) => {
  const { term, clients } = await addClassToday(api);
  const id = String(clients[0]?.id);
  await api(clientApi.update, { id, body: { phone: '07700 900123', sms_opt_in: true } });
  await signIn();
  await openTab(page, 'Clients');
  await pressEach(page, /^Amy Adams/, 'Edit client');
  await textbox(page, 'Last name').fill('Able');
  await api(clientApi.update, { id, body: { sms_opt_in: false, notes: 'Sore knee' } });
  const asked: string[] = [];
  page.on('request', (request) => asked.push(new URL(request.url()).pathname));
  await pressEach(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Amy Able' })).toBeVisible();
  await expect(page.getByText('Sore knee')).toBeVisible();
  expect(await api(clientApi.get, { id })).toMatchObject({ sms_opt_in: false, notes: 'Sore knee' });
  expect(asked).not.toContain('/clients');
  expect(asked).not.toContain('/registers');

  await page.goto('/app/');
  await openTab(page, 'Schedule');
  await pressEach(page, new RegExp(`^${term.name}`), 'Edit term');
  await textbox(page, 'Term name').fill('Lent');
  await api(termApi.update, { id: term.id, body: { exclusion_dates: ['2027-03-03'] } });
  await pressEach(page, 'Save');
  await expect
    .poll(() => api(termApi.get, { id: term.id }))
    .toMatchObject({ name: 'Lent', exclusion_dates: ['2027-03-03'] });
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
  await expect(button(page, 'Offline · 1 waiting')).toBeVisible();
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
  await expect(button(page, 'Offline · 3 waiting')).toBeVisible();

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
