import { attendanceApi, bookingApi, classApi, sessionApi, termApi } from '@studio/core';

import { addClass, addClassToday, addClient, addDraftTerm, TODAY } from '../testing/arrange';
import { openTab, press, textbox } from './support/controls';
import { expect, test } from './support/fixtures';
import { openClass, openTerm } from './support/schedule';

const CLASS_ROW = /^Pilates, 18:00/;

test('editing a class reads prices as typed and reaches its sessions', async ({
  page,
  api,
  signIn,
}) => {
  const { template, session } = await addClassToday(api);
  await signIn();
  await openClass(page);
  await press(page, 'Edit class');
  await expect(page.getByText('For 12 sessions, 2 already past')).toBeVisible();
  await textbox(page, 'Drop-in price').fill('9,50');
  await textbox(page, 'Term price').fill('£95.50');
  await textbox(page, 'Location').fill('The Loft');
  await textbox(page, 'Capacity').fill('201');
  await press(page, 'Save');
  await expect(page.getByText('Enter a whole number from 1 to 200.')).toBeVisible();
  await expect(textbox(page, 'Drop-in price')).toHaveValue('9,50');

  await textbox(page, 'Capacity').fill('14');
  await press(page, 'Save');
  await expect(page.getByText('Message the 3 clients who were booked?')).toBeVisible();
  expect(await api(classApi.get, { id: template.id })).toMatchObject({
    drop_in_price: '9.50',
    term_price: '95.50',
  });
  expect(await api(sessionApi.get, { id: session.id })).toMatchObject({ location: 'The Loft' });
});

test("the server's refusal of a move lands on the date, and typing is kept", async ({
  page,
  api,
  signIn,
}) => {
  const { term, session } = await addClassToday(api);
  await api(termApi.update, { id: term.id, body: { exclusion_dates: ['2027-02-11'] } });
  await signIn();
  await page.getByRole('button', { name: CLASS_ROW }).first().click();
  await press(page, 'More');
  await press(page, 'Move or change place');
  await textbox(page, 'Location').fill('The Loft');
  const moveTo = async (day: RegExp): Promise<void> => {
    await press(page, /^Date, /);
    await page.getByRole('radio', { name: day }).click();
    await press(page, 'Save');
  };
  await moveTo(/^Thursday,? 11 February/);
  await expect(page.getByRole('alert')).toContainText('not an exclusion date');
  await expect(textbox(page, 'Location')).toHaveValue('The Loft');

  await moveTo(/^Friday,? 12 February/);
  await expect(page.getByText('Message the 3 clients who were booked?')).toBeVisible();
  expect(await api(sessionApi.get, { id: session.id })).toMatchObject({ date: '2027-02-12' });
});

test('cancelling a day refunds a drop-in and still offers to tell her', async ({
  page,
  api,
  signIn,
}) => {
  const { session } = await addClassToday(api);
  const { id: client_id } = await addClient(api);
  await api(bookingApi.create, { body: { client_id, type: 'drop_in', session_id: session.id } });
  await signIn();
  await openTab(page, 'Schedule');
  await press(page, 'Cancel this day');
  await expect(page.getByRole('dialog')).toContainText('1 credit comes back');
  await press(page, 'Cancel the day');
  await expect(page.getByText('Message the 4 clients who were booked?')).toBeVisible();
  await press(page, 'Write message');
  await expect(page.getByRole('textbox').last()).toHaveValue(/no classes on Wed,? 10 Feb/);
  await press(page, 'Back');
  await expect(page.getByRole('button', { name: /^Pilates.*Cancelled/ })).toBeVisible();
  await openTab(page, 'Today');
  await expect(page.getByRole('group', { name: 'Today' })).toHaveText(/^Today1 cancelled/);
});

test('a mid-term joiner pays pro rata, and leaving returns her credit', async ({
  page,
  api,
  signIn,
}) => {
  await addClassToday(api);
  const { id: client_id } = await addClient(api);
  await signIn();
  await openClass(page);
  await press(page, 'Enrol clients');
  await expect(page.getByText('Pilates (Wed) · 9 places left')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Zara' }).click();
  await press(page, /^Continue/);
  await expect(textbox(page, 'Price')).toHaveValue('70.00');
  await press(page, /^Enrol 1 client.*Uses 1 credit, about £0.30 · 16 left/);
  await expect(page.getByRole('button', { name: /^Zara, Owes £70.00/ })).toBeVisible();
  expect((await api(bookingApi.list, { query: { client_id } })).items).toMatchObject([
    { starts_on: TODAY },
  ]);

  await press(page, 'Cancel the booking of Zara');
  await expect(page.getByRole('dialog')).toContainText('1 credit comes back');
  await press(page, 'Cancel booking');
  await expect(page.getByRole('status')).toContainText('Booking cancelled');
  await expect(page.getByRole('button', { name: /^Zara/ })).toBeHidden();
});

test('the attendance grid says each mark in words, and counts an unticked seat as missed', async ({
  page,
  api,
  signIn,
}) => {
  const { sessions, clients } = await addClassToday(api);
  for (const [index, { id: client_id }] of clients.slice(0, 2).entries()) {
    const body = { session_id: String(sessions[1]?.id), client_id, present: index === 0 };
    await api(attendanceApi.mark, { body });
  }
  await signIn();
  await openClass(page);
  await press(page, /^Attendance/);
  await expect(page.getByRole('img', { name: /^Amy Adams, .* 3 Feb, Present/ })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Ben Brook, .* 3 Feb, Absent/ })).toBeVisible();
  await expect(page.getByText(/^(Came to|No marks yet)/)).toHaveText([
    'Came to 1 of 1',
    'Came to 0 of 1',
    'Came to 0 of 1',
  ]);
});

test('a week off added later asks first, then removes its session', async ({
  page,
  api,
  signIn,
}) => {
  await addClassToday(api);
  await signIn();
  await openTerm(page);
  await press(page, 'Edit term');
  await press(page, 'Add a week');
  await page.getByRole('radio', { name: '15 Feb – 21 Feb' }).click();
  await press(page, 'Save');
  await press(page, 'Save and remove');
  await press(page, 'Not now');
  await expect(page.getByText('11, with 9 to come')).toBeVisible();
});

test('the next term copies the timetable and the ticked clients', async ({ page, api, signIn }) => {
  await addClassToday(api);
  await signIn();
  await openTerm(page);
  await press(page, /^Start next term/);
  await expect(textbox(page, 'Term name')).toHaveValue('Summer');
  await press(page, /^Who is coming back/);
  await page.getByRole('checkbox', { name: /^Ben Brook.*Pilates \(Wed\)/ }).click();
  await press(page, 'Done');
  await press(page, /^Create next term.*2 credits/);
  await expect(page.getByRole('button', { name: 'Activate term' })).toBeVisible();

  const [, next] = (await api(termApi.list, { query: {} })).items;
  expect(next).toMatchObject({ name: 'Summer', status: 'draft', start_date: '2027-04-21' });
  expect((await api(bookingApi.list, { query: { term_id: next?.id } })).items).toHaveLength(2);
});

test('a new term’s end moves with its start, until she sets it', async ({ page, api, signIn }) => {
  await addClassToday(api);
  await signIn();
  await openTerm(page);
  await press(page, /^Start next term/);
  const pick = async (field: RegExp, day: RegExp): Promise<void> => {
    await press(page, field);
    await page.getByRole('radio', { name: day }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  };
  await pick(/^Start date/, / 28 April/);
  await expect(page.getByRole('button', { name: 'End date, 20 Jul 2027' })).toBeVisible();

  await pick(/^End date/, / 23 July/);
  await pick(/^Start date/, / 26 April/);
  await expect(page.getByRole('button', { name: 'End date, 23 Jul 2027' })).toBeVisible();
});

test('clients in a draft term follow its class’s new price', async ({ page, api, signIn }) => {
  const { template } = await addClass(api, await addDraftTerm(api));
  await api(bookingApi.enrol, {
    id: template.id,
    body: { client_ids: [(await addClient(api)).id] },
  });
  await signIn();
  await openClass(page);
  await press(page, 'Edit class');
  await expect(page.getByText('a new term price also applies to clients already')).toBeVisible();
  await textbox(page, 'Term price').fill('90');
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: /^Zara, Owes £90.00/ })).toBeVisible();
});
