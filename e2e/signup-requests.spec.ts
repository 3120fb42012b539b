import type { Page } from '@playwright/test';
import { bookingApi, clientApi, sessionApi } from '@studio/core';

import { addClassToday, addClient, sellPack } from '../testing/arrange';
import { fillIn, pendingRequests, publishForm } from '../testing/signups';
import { button, press, pressEach } from './support/controls';
import { expect, test } from './support/fixtures';
import { openClass } from './support/schedule';

function openRequests(page: Page): Promise<void> {
  return page.getByRole('button', { name: /sign-up request/ }).click();
}

test('one tap accepts, and tells the person', async ({ page, api, signIn, standIn }) => {
  const { session } = await addClassToday(api);
  const to = `${session.id}@example.com`;
  await fillIn(api, await publishForm(api), {
    session_id: session.id,
    email: to,
    email_opt_in: true,
  });
  await signIn();
  await openRequests(page);
  await expect(page.getByRole('checkbox', { name: 'Let them know' })).toBeChecked();
  await page.getByRole('button', { name: 'Accept, Uses 1 credit, about £0.30 · 16 left' }).click();
  await expect(page.getByText('Zoë Marsden is booked')).toBeVisible();

  const { items } = await api(bookingApi.list, { query: { session_id: session.id } });
  expect(items).toMatchObject([{ type: 'drop_in' }]);
  await expect
    .poll(async () => (await standIn.outbox(to))[0]?.body)
    .toContain('Hi Zoë, you are booked for Pilates on Wed 10 Feb at 18:00');
});

test('a request points out a client who has the same number', async ({ page, api, signIn }) => {
  const { session } = await addClassToday(api, { enrolled: 0 });
  await api(clientApi.create, { body: { first_name: 'Zo', phone: '+447700900123' } });
  await fillIn(api, await publishForm(api), { session_id: session.id });
  await signIn();
  await openRequests(page);
  await expect(page.getByText('Zo · Same phone', { exact: true })).toBeVisible();
});

test('someone who asked for a session that is now cancelled can be told', async ({
  page,
  api,
  signIn,
}) => {
  const { session } = await addClassToday(api);
  await fillIn(api, await publishForm(api), { session_id: session.id, sms_opt_in: true });
  await api(sessionApi.cancel, { id: session.id });
  await signIn();
  await expect(page.getByRole('button', { name: /^Zoë Marsden is yet to be told/ })).toBeVisible();
});

test('a pack holder can be accepted on their pack', async ({ page, api, signIn }) => {
  const { session } = await addClassToday(api);
  await fillIn(api, await publishForm(api), { session_id: session.id });
  const client_id = String((await pendingRequests(api))[0]?.client_id);
  await sellPack(api, client_id, 5, { price: 40 });
  await signIn();
  await openRequests(page);
  await page.getByRole('button', { name: /^Accept on their pack/ }).click();

  await expect(page.getByText('No requests waiting')).toBeVisible();
  expect((await api(bookingApi.list, { query: { client_id } })).items).toMatchObject([
    { type: 'pack' },
  ]);
});

test('a freed place is held for the first in line, and can go out of turn after a warning', async ({
  page,
  api,
  signIn,
}) => {
  const { template, clients } = await addClassToday(api, { enrolled: 1, capacity: 1 });
  const form = await publishForm(api);
  for (const first_name of ['Maya', 'Owen'])
    await fillIn(api, form, { first_name, class_id: template.id });
  await addClient(api, { first_name: 'Ruth' });
  await api(clientApi.remove, { id: String(clients[0]?.id) });
  await signIn();
  await openClass(page);
  await press(page, /^Waiting list, 2 people · 1 place held/);
  await expect(button(page, /^Maya Marsden.*Place held · not told yet/s)).toBeVisible();

  await pressEach(page, 'Add someone', /^Ruth/);
  await page.getByRole('radio', { name: 'A term place' }).click();
  await expect(button(page, /^Ruth.*No. 3 in line/s)).toBeVisible();

  await page.getByRole('button', { name: 'Decline' }).first().click();
  await expect(button(page, /^Owen Marsden.*Place held/s)).toBeVisible();
  await press(page, /^Offer the place/);
  await expect(button(page, /^Owen Marsden.*Held until Fri 12 Feb/s)).toBeVisible();

  await pressEach(page, 'Book or decline Ruth', /^Accept anyway/, 'Book out of turn');
  await expect(button(page, /^Owen Marsden.*No. 1 in line/s)).toBeVisible();
  expect(await pendingRequests(api)).toMatchObject([{ client_name: 'Owen Marsden', offer: null }]);
});
