import { AxeBuilder } from '@axe-core/playwright';
import {
  addDays,
  attendanceApi,
  bookingApi,
  clientApi,
  packApi,
  paymentApi,
  sessionApi,
} from '@studio/core';

import {
  addClass,
  addClassToday,
  addClients,
  addDraftTerm,
  sellPack,
  TODAY,
} from '../testing/arrange';
import { button } from './support/controls';
import { expect, test } from './support/fixtures';
import { keptOnPhone, loseSignal, marksOn, openRegister, row } from './support/register';

test('one tap marks present, absent or neither, and marks survive a reload', async ({
  page,
  api,
  signIn,
}) => {
  const { session } = await addClassToday(api);
  await signIn();
  await openRegister(page);
  await row(page, 'Amy Adams').click();
  await page.getByRole('switch', { name: 'Absent: Ben Brook' }).click();
  await row(page, 'Cara Clark').click();
  await row(page, 'Cara Clark').click();
  await expect(page.getByText('1 of 3 present')).toBeVisible();
  await expect(button(page, 'All sent')).toBeVisible();
  expect(await marksOn(api, session)).toEqual({
    'Amy Adams': true,
    'Ben Brook': false,
    'Cara Clark': null,
  });

  await page.reload();
  await openRegister(page);
  await expect(row(page, 'Amy Adams')).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Absent: Ben Brook' })).toBeChecked();
});

test('"Mark all present" leaves an absence alone, and can be undone', async ({
  page,
  api,
  signIn,
}) => {
  const { session } = await addClassToday(api);
  await signIn();
  await openRegister(page);
  await page.getByRole('switch', { name: 'Absent: Ben Brook' }).click();
  await button(page, 'Mark all present').click();
  await button(page, 'Undo').click();
  await expect(page.getByText('0 of 3 present')).toBeVisible();
  await button(page, 'Mark all present').click();
  await expect(button(page, 'All sent')).toBeVisible();
  expect(await marksOn(api, session)).toEqual({
    'Amy Adams': true,
    'Ben Brook': false,
    'Cara Clark': true,
  });
});

test('a newcomer joins a full class, pays cash, and can be removed', async ({
  page,
  api,
  signIn,
}) => {
  const { session } = await addClassToday(api, { enrolled: 1, capacity: 1 });
  await signIn();
  await openRegister(page);
  await button(page, 'Add drop-in').click();
  await page.getByRole('searchbox').fill('Zoë de Wit');
  await button(page, 'as a new client').click();
  await page.getByLabel('Phone (optional)').fill('123');
  await page.getByRole('radio', { name: 'Cash' }).click();
  await button(page, 'Add and mark present').click();
  await expect(page.getByText('Check the phone number')).toBeVisible();
  await page.getByLabel('Phone (optional)').fill('07700 900123');
  await button(page, 'Add and mark present').click();
  await button(page, 'Book anyway').click();
  await expect(row(page, 'Zoë de Wit, Drop-in · First visit')).toBeChecked();
  await expect(button(page, 'All sent')).toBeVisible();

  const { items } = await api(clientApi.list, { query: { q: 'zoe' } });
  expect(items).toMatchObject([{ last_name: 'de Wit', phone: '+447700900123' }]);
  const paid = await api(paymentApi.listPurchases, { query: { paid: 'true' } });
  expect(paid.items).toMatchObject([{ type: 'drop_in', amount: '8.50', method: 'cash' }]);

  await button(page, 'Options for Zoë de Wit').click();
  await button(page, 'Remove from this session').click();
  await button(page, /^Remove$/).click();
  await expect(row(page, 'Zoë')).toBeHidden();
  await expect.poll(() => marksOn(api, session)).toEqual({ 'Amy Adams': null });
});

test('a search lists the client before the offer to add their name again', async ({
  page,
  api,
  signIn,
}) => {
  await addClassToday(api, { enrolled: 0 });
  await addClients(api, 2);
  await signIn();
  await openRegister(page);
  await button(page, 'Add drop-in').click();
  const offers = button(page.getByRole('dialog'), /Amy Adams|new client/i);
  await expect(offers).toHaveText([/new client/i, /^Amy Adams/]);
  await page.getByRole('searchbox').fill('Amy Adams');
  await expect(offers).toHaveText([/^Amy Adams/, /as a new client/]);
});

test('mark, un-mark, un-mark leaves a pack of 5 at 5 on every screen', async ({
  page,
  api,
  signIn,
}) => {
  await addClassToday(api, { enrolled: 0 });
  const amy = await api(clientApi.create, { body: { first_name: 'Amy' } });
  const pack = await sellPack(api, amy.id, 5);
  await signIn();
  await openRegister(page);
  await button(page, 'Add drop-in').click();
  await button(page, 'Amy, Pack · 5 left').click();
  await button(page, 'Add and mark present').click();
  await expect(row(page, 'Amy, Pack · 4 left')).toBeChecked();
  await row(page, 'Amy').click();
  await page.getByRole('switch', { name: 'Absent: Amy' }).click();
  await page.getByRole('switch', { name: 'Absent: Amy' }).click();
  await expect(row(page, 'Amy, Pack · 5 left')).not.toBeChecked();
  await expect(button(page, 'All sent')).toBeVisible();
  expect(await api(packApi.get, { id: pack.id })).toMatchObject({ sessions_left: 5 });

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Clients' }).click();
  await button(page, /^Amy.*5 in pack/).click();
  await expect(button(page, '5 of 5 left')).toBeVisible();

  await page.reload();
  await openRegister(page);
  await expect(row(page, 'Amy, Pack · 5 left')).toBeVisible();
});

test('an empty pack is caught on the phone, and becomes a drop-in only when asked', async ({
  page,
  api,
  signIn,
}) => {
  const { session, sessions } = await addClassToday(api, { enrolled: 0 });
  const { id: client_id } = await api(clientApi.create, { body: { first_name: 'Amy' } });
  await sellPack(api, client_id, 1);
  await api(bookingApi.create, { body: { client_id, type: 'pack', session_id: session.id } });
  await api(attendanceApi.mark, {
    body: { client_id, session_id: String(sessions[0]?.id), present: true, book_as: 'pack' },
  });
  await signIn();
  await openRegister(page);
  await row(page, 'Amy, Pack · 0 left').click();
  await button(page, 'Cancel').click();
  await expect(row(page, 'Amy')).not.toBeChecked();
  await row(page, 'Amy').click();
  await button(page, 'Charge £8.50 drop-in').click();
  await expect(row(page, 'Amy, Drop-in')).toBeChecked();
  await expect(button(page, 'All sent')).toBeVisible();
  const { entries } = await api(attendanceApi.register, { id: session.id });
  expect(entries).toMatchObject([{ present: true, booking: { type: 'drop_in', owed: '8.50' } }]);
});

test('a pack pays on its last day and not after it', async ({ page, api, signIn }) => {
  const { session } = await addClassToday(api, { enrolled: 0 });
  const lastDays = { Amy: TODAY, Ben: addDays(TODAY, -1) };
  for (const [first_name, expires_on] of Object.entries(lastDays)) {
    const { id: client_id } = await api(clientApi.create, { body: { first_name } });
    const pack = await sellPack(api, client_id, 5);
    await api(bookingApi.create, { body: { client_id, type: 'pack', session_id: session.id } });
    await api(packApi.update, { id: pack.id, body: { expires_on } });
  }
  await signIn();
  await openRegister(page);
  await row(page, 'Amy, Pack · 5 left').click();
  await expect(row(page, 'Amy, Pack · 4 left')).toBeChecked();
  await row(page, 'Ben, Pack · 0 left').click();
  await expect(page.getByText('Ben has no pack session left')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(button(page, 'All sent')).toBeVisible();
  expect(await marksOn(api, session)).toEqual({ Amy: true, Ben: null });
});

test("a draft term's register offers Activate, and a cancelled one says so", async ({
  page,
  api,
  signIn,
}) => {
  const { template, sessions } = await addClass(api, await addDraftTerm(api));
  const client_ids = (await addClients(api, 1)).map(({ id }) => id);
  await api(bookingApi.enrol, { id: template.id, body: { client_ids } });
  await signIn();
  await openRegister(page);
  await row(page, 'Amy Adams').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Activate/ })
    .click();
  await expect(page.getByText('This term is still a draft')).toBeHidden();
  await row(page, 'Amy Adams').click();
  await expect(page.getByText('1 of 1 present')).toBeVisible();
  await expect(button(page, 'All sent')).toBeVisible();

  await api(sessionApi.cancel, { id: String(sessions.find(({ date }) => date === TODAY)?.id) });
  await page.reload();
  await button(page, /Pilates.*Cancelled/).click();
  await expect(page.getByText('This class was cancelled')).toBeVisible();
  await expect(button(page, 'Add drop-in')).toBeHidden();
});

test('Today points out unmarked registers until they are taken', async ({
  page,
  api,
  signIn,
  setClock,
}) => {
  await addClassToday(api);
  await setClock('2027-02-18T09:00:00.000Z');
  await signIn();
  await button(page, '2 past registers have no marks').click();
  await page.getByRole('dialog').getByRole('button', { name: '17 Feb' }).click();
  await row(page, 'Amy Adams').click();
  await button(page, 'Back').click();
  await expect(button(page, /1 past register has no marks.*10 Feb/)).toBeVisible();
});

test("Today turns over at the studio's midnight", async ({ page, api, signIn, setClock }) => {
  await addClassToday(api);
  await setClock(`${TODAY}T23:50:00.000Z`);
  await signIn();
  await expect(page.getByRole('group', { name: 'Today' })).toBeVisible();
  await setClock('2027-02-11T00:00:05.000Z');
  await page.clock.fastForward('01:00');
  await expect(page.getByText('No classes today')).toBeVisible();
  await expect(button(page, 'Add a class')).toBeVisible();
});

test('a row shows notes and what is owed, and takes a part payment with no signal', async ({
  page,
  api,
  signIn,
}) => {
  const { session, clients } = await addClassToday(api, { enrolled: 1 });
  await api(clientApi.update, { id: String(clients[0]?.id), body: { notes: 'Sore left knee' } });
  await signIn();
  await keptOnPhone(page, session);
  const reconnect = await loseSignal(page);
  await openRegister(page);
  await button(page, 'Notes and options for Amy Adams').click();
  await expect(page.getByText('Sore left knee')).toBeVisible();
  await page.keyboard.press('Escape');

  await button(page, 'Take £84.00 from Amy Adams').click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('40,50');
  await button(page, 'Record payment').click();
  await expect(button(page, 'Take £43.50 from Amy Adams')).toBeVisible();
  await button(page, 'Back').click();
  await openRegister(page, 'Pilates', 'Wed 17 Feb');
  await expect(button(page, 'Take £43.50 from Amy Adams')).toBeVisible();

  await reconnect();
  await expect(button(page, 'All sent')).toBeVisible();
  await page.waitForFunction(() => !JSON.stringify(localStorage).includes('still_owed'));
  await expect(button(page, 'Take £43.50 from Amy Adams')).toBeVisible();
  const paid = await api(paymentApi.listPurchases, { query: { paid: 'true' } });
  expect(paid.items).toMatchObject([{ type: 'term', amount: '40.50', method: 'cash' }]);
});

test.describe('with motion reduced', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('Today and a register meet WCAG AA', async ({ page, api, signIn }) => {
    const faults = async () =>
      (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations.flatMap(
        ({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`),
      );
    await addClassToday(api);
    await signIn();
    await expect(page.getByRole('group', { name: 'Today' })).toBeVisible();
    await expect.poll(faults).toEqual([]);
    await openRegister(page);
    await row(page, 'Amy Adams').click();
    await page.getByRole('switch', { name: 'Absent: Ben Brook' }).click();
    await expect.poll(faults).toEqual([]);
  });
});
