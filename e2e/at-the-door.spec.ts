import {
  attendanceApi,
  bookingApi,
  clientApi,
  formApi,
  paymentApi,
  READY_MADE_INTAKE,
  registerApi,
  seatApi,
  signupApi,
} from '@studio/core';

import { addClass, addClassToday, addClient, sellPack } from '../testing/arrange';
import { button, openTab, press, pressEach, textbox } from './support/controls';
import { expect, test } from './support/fixtures';
import { keptOnPhone, loseSignal, marksOn, openRegister, row } from './support/register';

test('can’t come, a swap and a make-up all work with no signal', async ({ page, api, signIn }) => {
  const { term, session } = await addClassToday(api);
  const yoga = await addClass(api, term, { name: 'Yoga', weekday: 4, start_time: '10:00' });
  const tomorrow = yoga.sessions.find(({ date }) => date > session.date) ?? session;
  await signIn();
  await keptOnPhone(page, tomorrow);
  const reconnect = await loseSignal(page);
  await openRegister(page);

  await pressEach(page, 'Options for Amy Adams', 'Swap to another session');
  // Her own class is not offered: she has a seat there every week.
  await expect(page.getByRole('radio')).toHaveText([/11 Feb.*Yoga/, /18 Feb.*Yoga/]);
  await page.getByRole('radio').first().click();
  await press(page, /^Swap,/);
  await expect(page.getByText('Amy Adams swapped to Thu 11 Feb, 10:00')).toBeVisible();

  await pressEach(page, 'Options for Ben Brook', 'Can’t come');
  await page.getByRole('switch', { name: /Not earned: less than 24 hours/ }).click();
  await press(page, 'Free their place');
  await expect(page.getByText('Ben Brook is away, and has a make-up')).toBeVisible();
  await pressEach(page, 'Options for Cara Clark', 'Can’t come', 'Free their place');
  await pressEach(page, 'Cara Clark, Can’t come', /^Coming after all/);
  await press(page, 'Mark all present');
  await expect(page.getByText('1 of 1 present')).toBeVisible();
  await expect(page.getByText(/^(Amy Adams|Ben Brook|Cara Clark|Away)$/)).toHaveText([
    'Cara Clark',
    'Away',
    'Amy Adams',
    'Ben Brook',
  ]);

  await press(page, 'Back');
  await expect(button(page, /^Pilates.*1 of 12/)).toBeVisible();
  await openRegister(page, 'Yoga', 'Tomorrow');
  await expect(row(page, 'Amy Adams, Make-up')).toBeVisible();
  await pressEach(page, 'Add drop-in', 'Ben Brook, Has a make-up');
  await expect(page.getByRole('radio', { name: 'Make-up' })).toBeChecked();
  await press(page, /^Add and mark present/);

  await reconnect();
  await expect
    .poll(() => marksOn(api, tomorrow), { timeout: 60_000 })
    .toEqual({ 'Amy Adams': null, 'Ben Brook': true });
  expect(await marksOn(api, session)).toEqual({ 'Cara Clark': true });
  expect((await api(seatApi.makeUps, { query: { usable: 'true' } })).items).toEqual([]);
});

test('a walk-in who had cancelled is asked for only the rest of the price', async ({
  page,
  api,
  signIn,
}) => {
  const { session } = await addClassToday(api, { enrolled: 0 });
  const { id: client_id } = await addClient(api, { first_name: 'Dee', last_name: 'Dunn' });
  const { id } = await api(bookingApi.create, {
    body: { type: 'drop_in', client_id, session_id: session.id },
  });
  await api(paymentApi.record, { body: { ref_id: id, amount: 5, method: 'cash' } });
  await api(bookingApi.cancel, { id, body: { keep: 5 } });
  await signIn();
  await openRegister(page);
  await pressEach(page, 'Add drop-in', /^Dee Dunn/);
  await expect(page.getByRole('radio', { name: /^Drop-in.*£3\.50/ })).toBeChecked();
  await page.getByRole('radio', { name: 'Cash' }).click();
  await press(page, /^Add and mark present/);

  const paid = async () =>
    (await api(paymentApi.listPurchases, { query: { client_id } })).items.map(
      ({ amount, on_account, paid_at }) => [amount, on_account, paid_at !== null],
    );
  await expect.poll(paid).toEqual([
    ['3.50', false, true],
    ['5.00', false, true],
  ]);
});

test('a row shows alerts and the whole balance with no signal, a walk-in’s too', async ({
  page,
  api,
  signIn,
}) => {
  const { session, clients } = await addClassToday(api, { enrolled: 1 });
  const amy = String(clients[0]?.id);
  const zoe = await addClient(api, { first_name: 'Zoë', last_name: 'Featherstonehaugh' });
  const form = await api(formApi.create, { body: READY_MADE_INTAKE });
  for (const client_id of [amy, zoe.id]) {
    await sellPack(api, client_id, 5, { price: 40 });
    const answers = { injuries: 'Left knee' };
    await api(formApi.saveResponse, { body: { form_id: form.id, client_id, answers } });
  }
  await signIn();
  await keptOnPhone(page, session);
  const reconnect = await loseSignal(page);
  await page.reload();
  await openRegister(page);
  await expect(page.getByText('Left knee')).toBeHidden();
  await press(page, 'Health alert and options for Amy Adams');
  await expect(page.getByText('Left knee')).toBeVisible();
  await pressEach(page, 'Close', 'Take £124.00 from Amy Adams', /^Record/);
  await expect(button(page, /from Amy Adams/)).toBeHidden();

  await pressEach(page, 'Add drop-in', /^Add .*new/i);
  await textbox(page, 'First name').fill('zoe');
  await textbox(page, 'Last name').fill('featherstonehaugh');
  await press(page, 'Use Zoë Featherstonehaugh');
  await page.getByRole('radio', { name: /^Drop-in/ }).click();
  await press(page, /^Add and mark present/);
  await expect(button(page, 'Take £48.50 from Zoë')).toBeVisible();
  await expect(button(page, 'Health alert and options for Zoë')).toBeVisible();

  await reconnect();
  await expect
    .poll(async () => (await api(registerApi.balances)).items, { timeout: 60_000 })
    .toEqual([{ client_id: zoe.id, owed: '48.50' }]);
  expect((await api(clientApi.list, { query: {} })).items).toHaveLength(2);
  await pressEach(page, 'Health alert and options for Amy Adams', /^Dismiss alert/, 'Dismiss');
  await expect(page.getByText('Left knee')).toBeHidden();
  const { entries } = await api(attendanceApi.register, { id: session.id });
  expect(entries.map(({ alerts }) => alerts.length)).toEqual([0, 1]);
});

test('a walk-in takes a held seat only after a warning, and its holder keeps her turn', async ({
  page,
  api,
  signIn,
}) => {
  const { session, clients } = await addClassToday(api, { enrolled: 1, capacity: 1 });
  const { id: client_id } = await addClient(api, { first_name: 'Wendy' });
  await addClient(api, { first_name: 'Zoe', last_name: 'Young' });
  await api(signupApi.create, { body: { client_id, session_id: session.id } });
  await api(seatApi.away, { id: session.id, body: { client_id: String(clients[0]?.id) } });
  await signIn();
  await openRegister(page);
  await pressEach(page, 'Add drop-in', /^Zoe Young/, /^Add and mark present/);
  await expect(page.getByText('The last place is held')).toBeVisible();
  await press(page, 'Book anyway');
  await expect
    .poll(async () => (await api(signupApi.list, { query: {} })).items)
    .toMatchObject([{ status: 'pending', offer: null, position: 1 }]);
});

test('the grid and the class filter include unsent marks, with no signal', async ({
  page,
  api,
  signIn,
}) => {
  const { session } = await addClassToday(api, { enrolled: 1 });
  await addClient(api, { first_name: 'Zoe', last_name: 'Young' });
  await addClient(api, { first_name: 'Never', last_name: 'Booked' });
  await signIn();
  await keptOnPhone(page, session);
  const reconnect = await loseSignal(page);
  await openRegister(page);
  await row(page, 'Amy Adams').click();
  await pressEach(page, 'Add drop-in', /^Zoe Young/, /^Add and mark present/, 'Back');

  await openTab(page, 'Clients');
  await press(page, 'Class');
  await page.getByRole('radio', { name: /^Pilates/ }).click();
  await expect(button(page, /^(Amy|Zoe|Never)/)).toHaveText([/^Amy/, /^Zoe/]);

  await openTab(page, 'Today');
  await openRegister(page);
  await pressEach(page, 'More', /^Attendance/);
  const present = page.getByRole('img', { name: /Wed 10 Feb, Present/ });
  await expect(page.getByText('Only the weeks kept on this phone')).toBeVisible();
  await expect(present).toHaveCount(2);
  await reconnect();
  await expect(button(page, 'Open the register for Wed 27 Jan')).toBeVisible({ timeout: 60_000 });
  await expect(present).toHaveCount(2);
});
