import type { Page } from '@playwright/test';
import {
  attendanceApi,
  bookingApi,
  classApi,
  classFields,
  clientApi,
  paymentApi,
  sessionApi,
  termApi,
} from '@studio/core';

import type { Api } from '../testing/api-caller';
import {
  addClass,
  addClassToday,
  addClient,
  addDraftTerm,
  type ClassToday,
} from '../testing/arrange';
import { openTab, press, textbox } from './support/controls';
import { expect, test } from './support/fixtures';
import { openRegister, row } from './support/register';
import { openClass, openTerm, previewOfferedMessage } from './support/schedule';

async function addClassWhoTakeTexts(api: Api): Promise<ClassToday> {
  const added = await addClassToday(api);
  const client_ids = added.clients.map(({ id }) => id);
  await api(clientApi.recordConsent, { body: { client_ids, sms_opt_in: true } });
  return added;
}

async function fromMenu(page: Page, item: string): Promise<void> {
  await press(page, 'More');
  await press(page, item);
}

function confirm(page: Page, question: string, answer: string): Promise<void> {
  return press(page.getByRole('dialog', { name: question }), answer);
}

test('cancelling a marked session warns of its marks, then tells everyone', async ({
  page,
  api,
  signIn,
}) => {
  const { session } = await addClassWhoTakeTexts(api);
  await signIn();
  await openRegister(page);
  await row(page, 'Amy Adams').click();
  await row(page, 'Ben Brook').click();
  await fromMenu(page, 'Cancel this session');
  await expect(page.getByText('2 marks on the register will be cleared.')).toBeVisible();
  await press(page, 'Cancel session');
  await previewOfferedMessage(page, 3);
  await expect(
    page.getByText(/^Hi Amy, sorry, Pilates on .*10 Feb.* at 18:00 is cancelled/),
  ).toBeVisible();
  expect(await api(sessionApi.get, { id: session.id })).toMatchObject({ status: 'cancelled' });
});

test('cancelling a day warns of marks made before the class', async ({ page, api, signIn }) => {
  const { session, clients } = await addClassToday(api, { enrolled: 1 });
  for (const { id: client_id } of clients)
    await api(attendanceApi.mark, { body: { session_id: session.id, client_id, present: false } });
  await signIn();
  await openTab(page, 'Schedule');
  await press(page, 'Cancel this day');
  await expect(page.getByText('1 mark on the register will be cleared.')).toBeVisible();
});

test('the message about a moved session gives the old time and the new', async ({
  page,
  api,
  signIn,
}) => {
  await addClassWhoTakeTexts(api);
  await signIn();
  await openRegister(page);
  await fromMenu(page, 'Move or change place');
  await page.getByLabel('Start time').fill('19:30');
  await textbox(page, 'Location').fill('The Loft');
  await press(page, 'Save');
  await previewOfferedMessage(page, 3);
  await expect(
    page.getByText(/^Hi Amy, .* February at 18:00 has moved to .* February at 19:30 at The Loft/),
  ).toBeVisible();
});

test('a class with history cannot be deleted, but can be ended', async ({ page, api, signIn }) => {
  const { template, session, clients } = await addClassWhoTakeTexts(api);
  for (const { id: client_id } of clients)
    await api(attendanceApi.mark, { body: { session_id: session.id, client_id, present: true } });
  await signIn();
  await openClass(page);
  await fromMenu(page, 'Delete class');
  await confirm(page, 'Delete Pilates?', 'Delete class');
  await press(page.getByRole('dialog').filter({ hasText: 'Pilates has attendance marks' }), 'OK');

  await fromMenu(page, 'End class');
  await confirm(page, 'End Pilates?', 'End class');
  await previewOfferedMessage(page, 3);
  await expect(page.getByText(/^Hi Amy, sorry, Pilates has ended/)).toBeVisible();
  expect(await api(classApi.get, { id: template.id })).toMatchObject({ ended: true });
});

test('ending a class that has only drop-ins offers to tell them', async ({ page, api, signIn }) => {
  const { session } = await addClassToday(api, { enrolled: 0 });
  const { id: client_id } = await addClient(api, { phone: '07700 900123', sms_opt_in: true });
  await api(bookingApi.create, { body: { client_id, type: 'drop_in', session_id: session.id } });
  await signIn();
  await openClass(page);
  await fromMenu(page, 'End class');
  await confirm(page, 'End Pilates?', 'End class');
  await press(page, 'Write message');
  await press(page, 'Preview');
  await expect(page.getByRole('button', { name: 'Send to 1 client' })).toBeVisible();
});

test('closing a term early cancels what is left and tells everyone', async ({
  page,
  api,
  signIn,
}) => {
  const { term } = await addClassWhoTakeTexts(api);
  await signIn();
  await openTerm(page);
  await fromMenu(page, 'Close term');
  await expect(page.getByText('Its 10 sessions to come are cancelled.')).toBeVisible();
  await confirm(page, 'Close Spring?', 'Close term');
  await previewOfferedMessage(page, 3);
  expect(await api(termApi.get, { id: term.id })).toMatchObject({ status: 'closed' });
});

test('a draft generates its sessions once, and it and its class can be deleted', async ({
  page,
  api,
  signIn,
}) => {
  const term = await addDraftTerm(api);
  const { template } = await addClass(api, term);
  await api(classApi.create, {
    body: { ...classFields.parse(template), term_id: term.id, name: 'Barre', weekday: 5 },
  });
  await signIn();
  await openTerm(page);
  await press(page, /^Generate sessions/);
  await expect(page.getByRole('status')).toContainText('12 sessions added');
  await press(page, /^Generate sessions/);
  await expect(page.getByRole('status')).toContainText('Every session is already there');

  await press(page, /^Barre, 18:00/);
  await fromMenu(page, 'Delete class');
  await confirm(page, 'Delete Barre?', 'Delete class');
  await expect(page.getByText('12, with 10 to come')).toBeVisible();

  await fromMenu(page, 'Delete term');
  await confirm(page, 'Delete Spring?', 'Delete term');
  await expect(page.getByText('No terms yet')).toBeVisible();
  expect((await api(termApi.list, { query: {} })).items).toEqual([]);
});

test('a new weekday that loses a paid drop-in asks first, then tells her too', async ({
  page,
  api,
  signIn,
}) => {
  const { term, sessions, session: today } = await addClassToday(api);
  const session_id = String(sessions[sessions.indexOf(today) + 1]?.id);
  await api(termApi.update, { id: term.id, body: { exclusion_dates: ['2027-02-19'] } });
  const { id: client_id } = await addClient(api);
  const booking = await api(bookingApi.create, {
    body: { client_id, type: 'drop_in', session_id },
  });
  await api(paymentApi.record, { body: { ref_id: booking.id, amount: '8.50', method: 'cash' } });
  await signIn();
  await openClass(page);
  await press(page, 'Edit class');
  await page.getByRole('radio', { name: 'Friday' }).click();
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText(
    /Wed,? 17 Feb cannot move.*goes on account.*1 credit comes back/s,
  );
  await press(page, 'Keep it');
  expect(await api(sessionApi.get, { id: session_id })).toMatchObject({ status: 'scheduled' });

  await press(page, 'Save');
  await press(page, 'Save and remove');
  await expect(page.getByText('Message the 4 clients who were booked?')).toBeVisible();
  await press(page, 'Write message');
  await expect(page.getByRole('textbox').last()).toHaveValue(/on Friday.*no class on Wed,? 17 Feb/);
  expect(await api(sessionApi.get, { id: session_id })).toMatchObject({ status: 'cancelled' });
});
