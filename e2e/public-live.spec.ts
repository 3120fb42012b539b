import type { Page } from '@playwright/test';
import { accountApi, bookingApi, classApi, sessionApi } from '@studio/core';

import { addActiveTerm, addClass, addClassToday, addClients, TODAY } from '../testing/arrange';
import { publish } from '../testing/signups';
import { expect, test } from './support/fixtures';

const firstRow = (page: Page) => page.getByRole('listitem').first();

/** Opens a public page and waits until it is following changes. */
async function openLive(page: Page, url: string): Promise<void> {
  await page.goto(url);
  await page.locator('html[data-live]').waitFor();
}

function filterBy(page: Page, name: string): Promise<void> {
  return page.getByRole('navigation', { name: 'Filter by class' }).getByText(name).click();
}

function countLoads(page: Page): () => number {
  let loads = 0;
  page.on('domcontentloaded', () => loads++);
  return () => loads;
}

test('a drop-in added in the app lowers the count in another browser', async ({
  page,
  api,
  signIn,
  openPhone,
}) => {
  await addClassToday(api, { enrolled: 1, capacity: 3 });
  const visitor = await openPhone();
  await openLive(visitor, await publish(api));
  const loads = countLoads(visitor);
  await expect(firstRow(visitor)).toContainText('2 left');

  await signIn();
  await page
    .getByRole('button', { name: /Pilates/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Add drop-in' }).click();
  await page.getByRole('searchbox').fill('Zoë de Wit');
  await page.getByRole('button', { name: 'as a new client' }).click();
  await page.getByRole('button', { name: 'Add and mark present' }).click();

  await expect(firstRow(visitor)).toContainText('1 left');
  expect(loads()).toBe(0);
});

test('acceptance check 9: an open page goes when switched off, and comes back', async ({
  page,
  api,
}) => {
  await addClassToday(api);
  await openLive(page, await publish(api));
  const loads = countLoads(page);

  await api(accountApi.updateStudio, { body: { public_enabled: false } });
  await expect(page.getByRole('heading', { name: 'Schedule not available' })).toBeVisible();
  await expect(page).toHaveTitle('Schedule not available');
  await expect(page.getByText('Pilates')).toHaveCount(0);

  await publish(api, { name: 'Harbour Yoga', accent: 'teal' });
  await expect(page.getByRole('heading', { name: 'Harbour Yoga' })).toBeVisible();
  await expect(firstRow(page).getByRole('link', { name: /^Sign up/ })).toHaveCSS(
    'background-color',
    'rgb(0, 125, 138)',
  );
  expect(loads()).toBe(0);
});

test('acceptance check 9: the link of a schedule that is off says so, until it is on', async ({
  page,
  api,
  account,
}) => {
  await page.goto(account.studio.public_url);
  await expect(page.getByRole('heading', { name: 'Schedule not available' })).toBeVisible();
  await publish(api);
  await expect(page.getByRole('heading', { name: 'Riverside Pilates' })).toBeVisible();
});

test('changes keep the scroll position, the focus and the filter', async ({ page, api }) => {
  const { term, template, session, sessions } = await addClassToday(api, { capacity: 4 });
  await addClass(api, term, { name: 'Yoga' });
  await addClass(api, term, { weekday: 4 });
  await addClass(api, term, { weekday: 5 });
  await openLive(page, await publish(api));
  const loads = countLoads(page);
  await filterBy(page, 'Pilates');
  await expect(page.getByRole('heading', { name: 'Yoga' })).toHaveCount(0);
  // Safari has no scroll anchoring of its own, so Chromium's is taken out of the test.
  await page.evaluate(() => (document.body.style.overflowAnchor = 'none'));
  await page.getByRole('link', { name: '22 Feb' }).click();
  const row = page.locator(`#session-${String(sessions[4]?.id)}`);
  const button = row.getByRole('link').last();
  await button.focus();
  const before = await row.boundingBox();

  await api(sessionApi.cancel, { id: session.id });
  await api(classApi.update, { id: template.id, body: { capacity: 3 } });

  await expect(row).toContainText('Full');
  await expect(button).toHaveText('Join waiting list');
  await expect(button).toBeFocused();
  expect(Math.abs(Number((await row.boundingBox())?.y) - Number(before?.y))).toBeLessThan(1);
  await expect(firstRow(page)).toContainText('Cancelled');
  await expect(page.getByRole('heading', { name: 'Yoga' })).toHaveCount(0);
  await expect(page.getByRole('link', { name: '22 Feb' })).toHaveAttribute('aria-current', 'true');
  expect(loads()).toBe(0);
});

for (const path of ['', '/embed', '?class=Pilates']) {
  test(`bookings change the schedule${path} with no download, just as a reload would`, async ({
    page,
    api,
  }) => {
    const { term, template, session } = await addClassToday(api, { enrolled: 0, capacity: 2 });
    const yoga = await addClass(api, term, { name: 'Yoga <b>&', capacity: 1 });
    const summer = await addActiveTerm(api, { start_date: '2027-05-03', end_date: '2027-05-30' });
    const later = await addClass(api, summer, { capacity: 1 });
    const [regular = '', visitor = ''] = (await addClients(api, 2)).map(({ id }) => id);
    await openLive(page, (await publish(api)) + path);
    const requests: string[] = [];
    page.on('request', (request) => requests.push(request.url()));

    for (const { id } of [template, yoga.template]) {
      await api(bookingApi.enrol, { id, body: { client_ids: [regular] } });
    }
    await api(bookingApi.create, {
      body: { client_id: visitor, type: 'drop_in', session_id: session.id },
    });
    await api(bookingApi.enrol, { id: later.template.id, body: { client_ids: [regular] } });

    await expect(page.locator(`#class-${later.template.id}`)).toContainText('Term full');
    await expect(firstRow(page)).toContainText('Join waiting list');
    expect(requests).toEqual([]);
    const updated = await page.locator('#live').innerHTML();
    await page.reload();
    expect(updated).toBe(await page.locator('#live').innerHTML());
  });
}

test('the page matches its address after filter, jump, filter and Back', async ({ page, api }) => {
  const { term } = await addClassToday(api);
  await addClass(api, term, { name: 'Yoga' });
  await openLive(page, await publish(api));
  const expectOnly = async (name: string): Promise<void> => {
    await expect(page).toHaveURL(new RegExp(`class=${name}$`));
    await expect(page.getByRole('heading', { level: 4 })).toHaveText(Array<string>(4).fill(name));
    await expect(page.locator('#filter [aria-current]')).toHaveText(name);
  };

  await filterBy(page, 'Yoga');
  await expectOnly('Yoga');
  await page.getByRole('link', { name: '22 Feb' }).click();
  await filterBy(page, 'Pilates');
  await expectOnly('Pilates');
  await page.goBack();
  await expectOnly('Yoga');
  await page.goForward();
  await expectOnly('Pilates');
});

test('a booking is not undone by an older download that ends after it', async ({ page, api }) => {
  const { term, session } = await addClassToday(api, { enrolled: 0, capacity: 1 });
  await addClass(api, term, { name: 'Yoga' });
  const [client] = await addClients(api, 1);
  await openLive(page, await publish(api));
  const slowDownloads: (() => Promise<void>)[] = [];
  await page.route(/class=Pilates/, async (download) => {
    const response = await download.fetch();
    const finish = () => download.fulfill({ response });
    if (slowDownloads.length === 0) slowDownloads.push(finish);
    else await finish();
  });
  await filterBy(page, 'Pilates');
  await expect.poll(() => slowDownloads).toHaveLength(1);

  await api(bookingApi.create, {
    body: { client_id: String(client?.id), type: 'drop_in', session_id: session.id },
  });
  await expect(firstRow(page)).toContainText('Full');
  for (const finish of slowDownloads) await finish();

  await expect(page.getByRole('heading', { name: 'Yoga' })).toHaveCount(0);
  await expect(firstRow(page)).toContainText('Full');
});

test('a page catches up after losing its connection', async ({ page, api, context }) => {
  const { session } = await addClassToday(api);
  await openLive(page, await publish(api));

  await context.setOffline(true);
  await expect(page.getByText('Live', { exact: true })).toBeHidden();
  await api(sessionApi.cancel, { id: session.id });
  await context.setOffline(false);

  await expect(firstRow(page)).toContainText('Cancelled');
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
});

test('a hidden page lets its stream go, and catches up when shown again', async ({ page, api }) => {
  const { session } = await addClassToday(api);
  await openLive(page, await publish(api));
  const setHidden = (value: boolean) =>
    page.evaluate((hidden) => {
      Object.defineProperty(document, 'hidden', { value: hidden, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);

  const closed = page.waitForEvent('requestfailed', (request) => request.url().includes('/events'));
  await setHidden(true);
  await closed;
  await api(sessionApi.cancel, { id: session.id });
  await setHidden(false);

  await expect(firstRow(page)).toContainText('Cancelled');
});

test('an update that fails is tried again', async ({ page, api, standIn }) => {
  const { session } = await addClassToday(api);
  await openLive(page, await publish(api));
  await standIn.setFault({ mode: 'fail', path: '/public', count: 2 });
  await api(sessionApi.cancel, { id: session.id });
  await expect(firstRow(page)).toContainText('Cancelled');
});

test('a page rolls on as a session starts, and follows a change of link', async ({
  page,
  api,
  setClock,
}) => {
  await addClassToday(api);
  await openLive(page, await publish(api));
  await expect(page.getByRole('heading', { name: /^Today/ })).toBeVisible();

  await setClock(`${TODAY}T17:59:59.000Z`);
  await expect(page.getByText('No more classes this week')).toBeVisible();

  await publish(api, { public_slug: `moved-${crypto.randomUUID()}`, about: 'New address' });
  await expect(page.getByText('New address')).toBeVisible();
});

test("a session's page is live too", async ({ page, api }) => {
  const { session } = await addClassToday(api, { enrolled: 0, capacity: 1 });
  const [client] = await addClients(api, 1);
  await openLive(page, await publish(api));
  await firstRow(page).getByRole('link', { name: 'Pilates', exact: true }).click();
  await expect(page.getByRole('link', { name: 'Add to calendar' })).toBeVisible();

  await api(bookingApi.create, {
    body: { client_id: String(client?.id), type: 'drop_in', session_id: session.id },
  });

  await page.getByRole('link', { name: 'Join waiting list' }).click();
  await expect(page).toHaveURL(new RegExp(`/f/\\w+\\?session=${session.id}`));
  await expect(page.getByLabel('First name')).toBeVisible();
});
