import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import {
  bookingApi,
  clientPageApi,
  formApi,
  READY_MADE_INTAKE,
  signupApi,
  termApi,
} from '@studio/core';

import { addClass, addClassToday, addClient, sellPack } from '../testing/arrange';
import { ownPageOf } from '../testing/own-page';
import { fillIn, pendingRequests, publish, publishForm } from '../testing/signups';
import { expectText, test } from './support/firefox';
import { expect } from './support/fixtures';
import { openRegister, row } from './support/register';

const tap = (page: Page, role: 'link' | 'button', name: string | RegExp): Promise<void> =>
  page.getByRole(role, { name }).first().click();

test("one client can't come, another takes the place, and the open register follows", async ({
  page,
  api,
  signIn,
  openPhone,
}) => {
  const { term, clients } = await addClassToday(api, { enrolled: 2, capacity: 2 });
  const { template } = await addClass(api, term, { name: 'Yoga', weekday: 5 });
  const zara = await addClient(api);
  await api(bookingApi.enrol, { id: template.id, body: { client_ids: [zara.id] } });
  await publish(api);
  await signIn();
  await openRegister(page);

  const [amyPhone, zaraPhone] = [await openPhone(), await openPhone()];
  await zaraPhone.goto((await ownPageOf(api, zara)).url);
  const tonight = zaraPhone.locator('#open .row').first();
  await expect(tonight).toContainText('Full');

  await amyPhone.goto((await ownPageOf(api, clients[0])).url);
  await tap(amyPhone, 'link', /^Can't come: Pilates on Wed 10 Feb/);
  await expect(amyPhone.getByRole('heading', { name: 'No make-up this time' })).toBeVisible();
  await tap(amyPhone, 'button', "I can't come");
  await expect(amyPhone.getByRole('status')).toContainText("you can't come to Pilates");

  await expect(tonight).toContainText('1 place left');
  await tap(zaraPhone, 'link', /^Book: Pilates on Wed 10 Feb/);
  await tap(zaraPhone, 'button', 'Book this class');
  await expect(zaraPhone.getByRole('status')).toContainText('You are booked for Pilates');
  await expect(zaraPhone.getByRole('region', { name: 'Your account' })).toContainText('£92.50');

  await expect(row(page, 'Zara')).toBeVisible();
  await expect(page.getByText('0 of 2 present')).toBeVisible();
  await page.goBack();
  await tap(page, 'button', /^2 changes by clients/);
  await expect(page.getByRole('button', { name: /^Amy Adams can't come, Pilates/ })).toBeVisible();

  await api(clientPageApi.resetLink, { id: zara.id });
  await expect(zaraPhone.getByRole('heading', { name: 'Link not in use' })).toBeVisible();
});

test('with no JavaScript, a client swaps a class, and Back shows an empty form', async ({
  browser,
  api,
}) => {
  const { term, clients } = await addClassToday(api);
  await addClass(api, term, { name: 'Yoga', weekday: 5 });
  await publish(api);
  const context = await browser.newContext({ javaScriptEnabled: false });
  const page = await context.newPage();
  await page.goto((await ownPageOf(api, clients[0])).url);
  await tap(page, 'link', /^Can't come: Pilates on Wed 17 Feb/);
  await tap(page, 'button', "I can't come");
  await tap(page, 'link', /^Book: Yoga on Fri 19 Feb/);
  await tap(page, 'button', 'Book with my make-up');
  await expect(page.getByRole('status')).toHaveText(
    'You are booked for Yoga on Fri 19 Feb at 18:00.',
  );

  await page.goto((await publishForm(api)).url);
  await page.getByLabel('First name').fill('Maya');
  await tap(page, 'button', 'Send');
  await expect(page.getByRole('heading', { name: 'Thank you' })).toBeVisible();
  await page.goBack();
  await expect(page.getByLabel('First name')).toHaveValue('');
  await context.close();
});

test('Back from "Thank you" shows an empty form, also after a mistake', async ({ page, api }) => {
  const fields = READY_MADE_INTAKE.fields.filter(({ type }) => type === 'text').slice(0, 1);
  const form = await api(formApi.create, { body: { ...READY_MADE_INTAKE, fields } });
  await page.goto(form.url);
  const answer = page.getByLabel(String(fields[0]?.label));
  await page.getByLabel('First name').fill('Maya');
  await page.getByLabel('Mobile number').fill('12');
  await answer.fill('A bad knee');
  await tap(page, 'button', 'Send');
  await expect(page.getByRole('alert')).toBeVisible();
  await page.getByRole('textbox', { name: 'Mobile number' }).fill('07700 900123');
  await tap(page, 'button', 'Send');
  await expect(page.getByRole('heading', { name: 'Thank you' })).toBeVisible();

  // The history holds the corrected form and the first one.
  for (let step = 0; step < 2; step++) {
    await page.goBack();
    await expect(page.getByLabel('First name')).toHaveValue('');
    await expect(answer).toHaveValue('');
    await expect(page.getByRole('alert')).toBeHidden();
  }
});

test('in Firefox, the own page books and is live', async ({ firefox, api }) => {
  const { term, clients, sessions } = await addClassToday(api);
  await addClass(api, term, { name: 'Yoga', weekday: 5 });
  await publish(api);
  const own = await ownPageOf(api, clients[0]);
  await firefox.goto(own.url);
  await own.cancel(String(sessions[3]?.id));
  await expectText(firefox, '#wallet', 'Make-up');
  await firefox.click('#open .button');
  await expectText(firefox, '.choice', 'Use a make-up');
  await firefox.click('.choice .button');
  await expectText(firefox, '#news', 'You are booked for Yoga');
  expect(await firefox.evaluate(() => document.documentElement.scrollWidth)).toBeLessThan(391);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`every client page passes axe and fits 320 points, ${colorScheme}`, async ({
    page,
    api,
  }) => {
    const { term, session, sessions, clients } = await addClassToday(api, { capacity: 3 });
    const yoga = await addClass(api, term, { name: 'Slow Flow Yoga and Breathwork', weekday: 5 });
    const schedule = await publish(api, { how_to_pay: 'Cash, or 12-34-56 12345678' });
    await sellPack(api, String(clients[0]?.id), 5);
    const own = await ownPageOf(api, clients[0]);
    const [away, open] = [String(sessions[3]?.id), String(yoga.sessions[3]?.id)];
    await own.cancel(away);
    const { status_url } = await fillIn(api, await publishForm(api), { session_id: open });
    await api(signupApi.accept, { id: String((await pendingRequests(api))[0]?.id), body: {} });

    const client_id = String(clients[0]?.id);
    const solo = await addClass(api, term, { name: 'Reformer', weekday: 6, capacity: 1 });
    const place = { type: 'drop_in', session_id: String(solo.sessions[3]?.id) } as const;
    const taken = await api(bookingApi.create, {
      body: { ...place, client_id: String(clients[1]?.id) },
    });
    const request = await api(signupApi.create, {
      body: { client_id, session_id: place.session_id },
    });
    await api(bookingApi.cancel, { id: taken.id, body: {} });
    await api(signupApi.offer, { id: request.id });
    const summer = { name: 'Summer', start_date: '2027-05-01', end_date: '2027-07-20' };
    const invitation = { invite_client_ids: [client_id], reply_by: '2027-04-20' };
    await api(termApi.copy, { id: term.id, body: { ...summer, ...invitation } });

    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 320, height: 640 });
    await page.goto(own.url);
    await expect(page.locator('.offered h2')).toHaveText([
      'A place has come free in Reformer',
      'Keep your place in Pilates next term?',
    ]);
    for (const address of [
      `${own.url}?about=${away}`,
      ...[session.id, away, open].map((id) => `${own.url}/sessions/${id}`),
      `${own.url}0`,
      String(status_url),
      `${schedule}/my-link`,
    ]) {
      await page.goto(address);
      expect((await new AxeBuilder({ page }).analyze()).violations, address).toEqual([]);
      expect(await page.evaluate('document.documentElement.scrollWidth'), address).toBe(320);
    }
  });
}

test('the instructor sets who books at once, shares a link, and sees who is yet to be told', async ({
  page,
  api,
  signIn,
  context,
}) => {
  const { session } = await addClassToday(api, { enrolled: 0 });
  const form = await publishForm(api);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn();
  await tap(page, 'button', 'Settings');
  await tap(page, 'button', /^Who is booked without asking you/);
  await page.getByRole('radio', { name: /^Anyone.*20 people in 24 hours/ }).click();
  await expect(page.getByRole('radio', { name: /^Anyone/ })).toBeChecked();
  await fillIn(api, form, { session_id: session.id });

  await page.goto('/app/');
  await expect(page.getByRole('button', { name: /^Zoë Marsden booked/ })).toBeVisible();
  await tap(page, 'button', /^Zoë Marsden is yet to be told/);
  await tap(page, 'button', /Tell them in person/);
  await tap(page, 'button', 'More');
  await page.getByText('Share their own page').click();
  await expect(page.getByText('Link copied.')).toBeVisible();
  const [link = ''] =
    /http\S+/.exec(await page.evaluate(() => navigator.clipboard.readText())) ?? [];
  expect((await fetch(link)).status).toBe(200);

  await tap(page, 'button', 'More');
  await page.getByText('Reset the link to their page').click();
  await page.getByRole('button', { name: 'Reset', exact: true }).click();
  await expect(page.getByText('The old links no longer work')).toBeVisible();
  expect((await fetch(link)).status).toBe(404);
});
