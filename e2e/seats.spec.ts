import type { Page } from '@playwright/test';
import { accountApi, bookingApi, classApi, seatApi, sessionApi, termApi } from '@studio/core';

import { addClass, addClassToday, addClient, sellPack } from '../testing/arrange';
import { button, openTab, press, pressEach, textbox } from './support/controls';
import { expect, test } from './support/fixtures';
import { openRegister } from './support/register';
import { openClass, openTerm } from './support/schedule';

async function openClient(page: Page, name: string): Promise<void> {
  await openTab(page, 'Clients');
  await press(page, new RegExp(`^${name}`));
}

function tick(page: Page, day: string): Promise<void> {
  return page.getByRole('checkbox', { name: new RegExp(`^\\w+,? ${day}`) }).click();
}

test('a holiday earns make-ups, which are offered first, and she can come back', async ({
  page,
  api,
  signIn,
}) => {
  const { term, clients } = await addClassToday(api);
  await addClass(api, term, { name: 'Barre', weekday: 5 });
  await signIn();
  await press(page, 'Settings');
  await press(page, /^Make-ups per term/);
  await page.getByRole('radio', { name: '1', exact: true }).click();
  await expect(button(page, /^Make-ups per term.*1/)).toBeVisible();
  expect(await api(accountApi.getStudio)).toMatchObject({ make_ups_per_term: 1 });
  await press(page, 'Back');

  await openClient(page, 'Amy Adams');
  await press(page, 'Can’t come');
  await tick(page, '17 Feb');
  await tick(page, '24 Feb');
  await press(page, 'Away from 2 sessions');
  await expect(page.getByRole('status')).toContainText('1 make-up earned');

  await press(page, /^Make-up, For Pilates, 17 Feb/);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Barre/ })
    .first()
    .click();
  await expect(page.getByRole('radio', { name: 'Make-up' })).toBeChecked();
  await press(page, /^Book session/);
  await expect(button(page, /^Make-up, For/)).toBeHidden();
  await expect(button(page, /^Barre, Make-up · /)).toBeVisible();

  await press(page, /^Coming to Pilates on .*24 Feb/);
  await expect(page.getByRole('status')).toContainText('Back on Pilates');
  const { items } = await api(seatApi.coming, { id: String(clients[0]?.id) });
  expect(items.slice(0, 4).map(({ session, state }) => `${session.date} ${state}`)).toEqual([
    '2027-02-10 booked',
    '2027-02-12 booked',
    '2027-02-17 away',
    '2027-02-24 booked',
  ]);
});

test('cancelling shows the sums and says them, and restoring undoes it', async ({
  page,
  api,
  signIn,
}) => {
  const { session } = await addClassToday(api);
  const { id: client_id } = await addClient(api);
  await api(bookingApi.create, { body: { client_id, type: 'drop_in', session_id: session.id } });
  const owed = async (): Promise<string[]> =>
    (await api(bookingApi.list, { query: {} })).items.map((booking) => booking.owed);
  await signIn();
  await openRegister(page);
  await pressEach(page, 'More', 'Cancel this session');
  await page.getByRole('radio', { name: 'Money off, £7.00 each, £21.00 in all' }).click();
  await pressEach(page, 'Cancel session', 'Write message');
  await expect(page.getByRole('textbox').last()).toHaveValue(
    /If you are booked for the term, you get £7.00 off your term price/,
  );
  expect(await owed()).toEqual(['77.00', '77.00', '77.00', '0.00']);

  await press(page, 'Back');
  await pressEach(page, 'Restore this session', 'Leave it cancelled');
  await press(page, 'Restore this session');
  await press(page, /^Restore this session, Uses 1 credit/);
  await press(page, 'Not now');
  await expect(page.getByText('0 of 4 present')).toBeVisible();
  expect(await owed()).toEqual(['84.00', '84.00', '84.00', '8.50']);
});

test('a one-off for one starts as private, and a pack holds several weeks', async ({
  page,
  api,
  signIn,
}) => {
  await addClassToday(api);
  const { id: client_id } = await addClient(api);
  await sellPack(api, client_id, 3);
  await signIn();
  await openTerm(page);
  await press(page, 'Add a class');
  await page.getByRole('radio', { name: 'One-off' }).click();
  await textbox(page, 'Class name').fill('Zara at home');
  await page.getByLabel('Start time').fill('14:00');
  await textbox(page, 'Capacity').fill('1');
  await expect(page.getByRole('switch', { name: /^Show on my public page/ })).not.toBeChecked();
  await press(page, 'Save');
  await press(page, /^Zara at home, .*Private/);
  expect((await api(classApi.list, { query: {} })).items).toContainEqual(
    expect.objectContaining({ date: '2027-02-10', listed: false }),
  );
  await pressEach(page, 'Back', 'Back');

  await openClient(page, 'Zara');
  await pressEach(page, 'More', /^Book/);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Pilates/ })
    .first()
    .click();
  await tick(page, '17 Feb');
  await tick(page, '3 Mar');
  await expect(page.getByRole('checkbox', { name: /24 Feb/ })).toBeDisabled();
  await press(page, /^Book 3 sessions/);
  await expect(page.getByRole('status')).toContainText('Booked on 3 sessions of Pilates');
});

test('edits to the timetable say what they will do', async ({ page, api, signIn }) => {
  const { session } = await addClassToday(api);
  await signIn();
  await openRegister(page);
  await pressEach(page, 'More', 'Move or change place');
  await page.getByLabel('Start time').fill('07:00');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('That time has passed');
  await press(page, 'Go back');
  expect(await api(sessionApi.get, { id: session.id })).toMatchObject({ start_time: '18:00' });
  await page.getByLabel('Start time').fill('18:00');
  await pressEach(page, 'Back', 'Back');

  await openClass(page);
  await press(page, 'Edit class');
  await page.getByRole('radio', { name: 'Monday' }).click();
  await textbox(page, 'Capacity').fill('2');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText(
    /first at the new time is on Mon,? 15 Feb.*Wed,? 10 Feb stays.*3 are booked/s,
  );
  await pressEach(page, 'Save anyway', 'Write message');
  await expect(page.getByRole('textbox').last()).toHaveValue(
    /from Monday,? 15 February, Pilates is on Monday.*as usual, on Wed,? 10 Feb/,
  );
});

test('a term that ran out reopens, and its next term is started once', async ({
  page,
  api,
  signIn,
}) => {
  const { term } = await addClassToday(api);
  await api(termApi.update, { id: term.id, body: { end_date: '2027-02-05' } });
  await signIn();
  await openTab(page, 'Schedule');
  await press(page, /^Show 1 past term/);
  await openTerm(page);
  await pressEach(page, 'Reopen', /^End date/);
  await page.getByRole('radio', { name: 'Friday 26 February' }).click();
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText(
    /opens again. It adds 3 booked sessions.*Nobody’s term price changes/,
  );
  await pressEach(page, /^Save dates/, 'Not now');
  await expect(page.getByText('5, with 3 to come')).toBeVisible();

  const next = { name: 'Summer', start_date: '2027-03-01', end_date: '2027-03-31' };
  await api(termApi.copy, { id: term.id, body: { ...next, client_ids: [] } });
  await press(page, /^Start next term/);
  await expect(page.getByRole('status')).toContainText('You have already started Summer');
  await expect(button(page, 'Activate term')).toBeVisible();
});
