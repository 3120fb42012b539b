import type { Page } from '@playwright/test';
import { bookingApi, clientApi, messageApi, sessionApi } from '@studio/core';

import { addClassToday, sellPack } from '../testing/arrange';
import { fillIn, pendingRequests, publishForm } from '../testing/signups';
import { pressEach } from './support/controls';
import { expect, test } from './support/fixtures';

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
  await expect(page.getByText('Same number or email as Zo', { exact: true })).toBeVisible();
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
  await openRequests(page);
  await expect(page.getByRole('button', { name: /^Zoë.*Session cancelled/s })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Accept/ })).toBeHidden();

  await pressEach(page, 'Decline');
  await expect
    .poll(async () => (await api(messageApi.list, { query: {} })).items[0]?.body)
    .toContain('Pilates on Wed 10 Feb at 18:00 is cancelled');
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

test('a freed place points to who has waited longest', async ({ page, api, signIn }) => {
  const { template, clients } = await addClassToday(api, { enrolled: 1, capacity: 1 });
  const form = await publishForm(api);
  for (const first_name of ['Maya', 'Owen', 'Ruth'])
    await fillIn(api, form, { first_name, class_id: template.id });
  await api(clientApi.remove, { id: String(clients[0]?.id) });
  await signIn();
  await openRequests(page);
  await expect(page.getByRole('button', { name: /^Maya Marsden.*waited longest/s })).toBeVisible();

  await expect(page.getByRole('button', { name: /^Ruth Marsden.*No. 3 in line/s })).toBeVisible();
  await page.getByRole('button', { name: 'Decline' }).first().click();
  await expect(page.getByRole('button', { name: /^Owen Marsden.*waited longest/s })).toBeVisible();
  expect(await pendingRequests(api)).toHaveLength(2);
});
