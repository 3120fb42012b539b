import { accountApi, addDays, clientApi, revenueApi, signupApi } from '@studio/core';

import { addClassToday, addClient, TODAY } from '../testing/arrange';
import { ownPageOf } from '../testing/own-page';
import { button, press, pressEach } from './support/controls';
import { expect, test } from './support/fixtures';
import { openTerm } from './support/schedule';

test('a roll-over by invitation owes and costs for exactly those who said yes', async ({
  page,
  api,
  signIn,
  standIn,
  openPhone,
  setClock,
}) => {
  const { template, clients } = await addClassToday(api, { enrolled: 10, capacity: 10 });
  const to = `${template.id}@example.com`;
  await api(clientApi.update, { id: String(clients[0]?.id), body: { email: to } });
  await api(clientApi.recordConsent, {
    body: { client_ids: clients.map(({ id }) => id), email_opt_in: true },
  });
  const waiter = await addClient(api, {
    first_name: 'Wren',
    phone: '07700 900999',
    sms_opt_in: true,
  });
  await api(signupApi.create, { body: { client_id: waiter.id, class_id: template.id } });
  await signIn();
  await openTerm(page);
  await press(page, /^Start next term/);
  await page.getByRole('radio', { name: 'Invite them' }).click();
  await expect(button(page, 'Reply by, 17 Feb 2027')).toBeVisible();
  await pressEach(
    page,
    /^Create next term.*up to 10 credits, about £3.00/,
    'Preview',
    'Send to 10 clients',
  );

  const visitor = await openPhone();
  await expect.poll(async () => (await standIn.outbox(to)).length).toBe(1);
  await visitor.goto(String(/http\S+\/me\/\w+/.exec(String((await standIn.outbox(to))[0]?.body))));
  await expect(visitor.getByText('Answer by Wednesday 17 February')).toBeVisible();
  await press(visitor, 'Yes, book it');
  await expect(visitor.getByRole('status')).toContainText('You have a term place in Pilates, from');
  for (const [index, client] of clients.slice(1, 6).entries()) {
    const own = await ownPageOf(api, client);
    await own.answer((await own.summary()).requests[0]?.id, index < 4);
  }

  await pressEach(page, 'Back', /^Invitations, 5 yes · 1 no · 4 no answer/);
  await button(page, /^Yes$/).first().click();
  await expect(
    page.getByText(/Confirmed: 6 credits, about £1.80\sAt most 9 credits/),
  ).toBeVisible();
  await pressEach(page, 'Message 3 yet to answer', 'Preview');
  await expect(button(page, 'Send to 3 clients')).toBeVisible();

  await setClock(`${addDays(TODAY, 5)}T09:00:00.000Z`);
  await page.reload();
  await press(page, /^3 clients are yet to answer for next term, Held until Wed,? 17 Feb/);
  await expect(button(page, 'Message 3 yet to answer')).toBeVisible();

  await setClock(`${addDays(TODAY, 8)}T09:00:00.000Z`);
  await page.reload();
  await openTerm(page, 'Summer');
  await expect(button(page, /^Invitations, 6 yes · 1 no · 3 no answer/)).toBeVisible();
  await pressEach(page, 'Activate term', /^Activate, Uses 6 credits/);
  await expect(button(page, 'Activate term')).toBeHidden();
  await page.reload();
  await pressEach(page, /sign-up request.*Wren/s, /^Offer the place/);
  await expect(button(page, /^Wren.*Held until/s)).toBeVisible();
  await visitor.goto((await ownPageOf(api, waiter)).url);
  await press(visitor, 'Yes, book it');
  await expect(button(page, /^Wren.*Held until/s)).toBeHidden();

  const { unpaid } = await api(revenueApi.report, { query: {} });
  const owing = unpaid.filter(({ term_name }) => term_name === 'Summer');
  expect(owing.map(({ client_name }) => client_name.split(' ')[0]).sort()).toEqual([
    'Amy',
    'Ben',
    'Cara',
    'Dev',
    'Ella',
    'Gita',
    'Wren',
  ]);
  expect(await api(accountApi.getStudio)).toMatchObject({ credit_balance: 20 - 10 - 7 });
});
