import type { Page } from '@playwright/test';
import { bookingApi, clientApi, revenueApi, sessionApi, termApi } from '@studio/core';

import { addClass, addClients, TODAY } from '../testing/arrange';
import { balanceOf } from '../testing/credits';
import { button, openTab, press, textbox } from './support/controls';
import { expect, test } from './support/fixtures';
import { keptOnPhone, marksOn, openRegister, row } from './support/register';
import { openClass, previewOfferedMessage } from './support/schedule';

const OTHER_CLASSES = [
  { name: 'Barre', weekday: 4, start_time: '10:00' },
  { name: 'Back Care', weekday: 4, start_time: '18:00' },
  { name: 'Beginners', weekday: 1, start_time: '10:00' },
  { name: 'Flow', weekday: 1, start_time: '19:00' },
  { name: 'Postnatal', weekday: 2, start_time: '11:00' },
  { name: 'Stretch', weekday: 5, start_time: '09:30' },
  { name: 'Yoga', weekday: 6, start_time: '09:00' },
];

function openToday(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Today' }).click();
}

/** Twelve of the 120 clients share each first name. Stops at the button that enrols them. */
async function tickEveryone(page: Page, firstName: string, className: string): Promise<void> {
  await openClass(page, className);
  await press(page, 'Enrol clients');
  await page.getByRole('searchbox').fill(firstName);
  await press(page, 'Select all');
  await press(page, /^Continue/);
}

test('a studio of 8 classes and 120 clients runs a whole term and starts the next', async ({
  page,
  context,
  signIn,
  standIn,
  email,
  openPhone,
  setClock,
}) => {
  await test.step('set up', async () => {
    await signIn();
    await textbox(page, 'Studio name').fill('Riverside Pilates');
    await press(page, 'Continue');
    await textbox(page, 'Term name').fill('Spring');
    await press(page, 'Continue');
    await textbox(page, 'Class name').fill('Pilates');
    await textbox(page, 'Drop-in price').fill('8,50');
    await textbox(page, 'Term price').fill('84');
    await textbox(page, 'Capacity').fill('16');
    await press(page, 'Continue');
    await expect(page.getByText('Step 4 of 4')).toBeVisible();
    await press(page, 'Skip');
    await expect(button(page, '20 credits. Open Billing')).toBeVisible();
  });

  const { api, studio } = await standIn.account(email);
  const [term] = (await api(termApi.list, { query: {} })).items;
  const [tonight] = (await api(sessionApi.list, { query: { from: TODAY, to: TODAY } })).items;
  if (!term || !tonight) throw new Error('The wizard left no class to teach.');
  const classIds: string[] = [];
  for (const fields of OTHER_CLASSES)
    classIds.push((await addClass(api, term, { ...fields, capacity: 16 })).template.id);
  const clients = await addClients(api, 120);
  await api(clientApi.recordConsent, {
    body: { client_ids: clients.map(({ id }) => id), sms_opt_in: true },
  });

  await test.step('publish, and take a sign-up', async () => {
    await press(page, /^Put your classes online/);
    await press(page, 'Publish my schedule');
    await expect(page.getByText(studio.public_url)).toBeVisible();

    const visitor = await openPhone();
    await visitor.goto(studio.public_url);
    await visitor
      .getByRole('link', { name: /^Sign up: Pilates/ })
      .first()
      .click();
    await visitor.getByRole('radio', { name: /term/ }).check();
    await visitor.getByLabel('First name').fill('Maya');
    await visitor.getByLabel('Mobile number').fill('07700 900999');
    await press(visitor, 'Ask for a place');
    await expect(visitor.getByRole('heading', { name: 'Request sent' })).toBeVisible();

    await page.goto('/app/');
    await press(page, /^1 sign-up request/);
    await press(page, 'Accept, Uses 1 credit, about £0.30 · 19 left');
    await expect(page.getByText('Maya is booked')).toBeVisible();
    await press(page, 'Back');
  });

  await test.step('enrol until the credits run out', async () => {
    await tickEveryone(page, 'Amy', 'Pilates');
    await press(page, 'Enrol 12 clients, Uses 12 credits, about £3.60 · 7 left');
    await expect(page.getByText('13 of 16').last()).toBeVisible();
    await press(page, 'Back');

    await tickEveryone(page, 'Ben', 'Barre');
    await press(page, 'Enrol 12 clients, Needs 12 credits, about £3.60 · you have 7');
    await press(page, 'Buy 200');
    await expect(button(page, /^Ben Brook, Owes £84.00/).first()).toBeVisible();
    await press(page, 'Back');

    const others = clients.filter(({ first_name }) => !['Amy', 'Ben'].includes(first_name));
    for (const id of classIds.slice(1)) {
      const client_ids = others.splice(0, 16).map((client) => client.id);
      await api(bookingApi.enrol, { id, body: { client_ids } });
    }
    expect(await balanceOf(api)).toBe(20 + 200 - 121);
  });

  await test.step('teach with no signal', async () => {
    await openToday(page);
    await keptOnPhone(page, tonight);
    await context.setOffline(true);
    await openRegister(page);
    await page.getByRole('switch', { name: 'Absent: Amy Dunn' }).click();
    await press(page, 'Mark all present');
    await press(page, 'Add drop-in');
    await page.getByRole('searchbox').fill('Zara');
    await button(page, 'as a new client').click();
    await page.getByRole('radio', { name: 'Cash' }).click();
    await button(page, 'Add and mark present').click();
    await expect(row(page, 'Zara')).toBeChecked();
    await expect(page.getByText('13 of 14 present')).toBeVisible();

    await context.setOffline(false);
    await expect(button(page, 'All sent')).toBeVisible();
    expect(await marksOn(api, tonight)).toMatchObject({
      'Amy Dunn': false,
      Maya: true,
      Zara: true,
    });
    await press(page, 'Back');
  });

  await test.step('cancel a snow day', async () => {
    await openTab(page, 'Schedule');
    await page.getByRole('radio', { name: /^Thursday,? 11 February/ }).click();
    await press(page, 'Cancel this day');
    await press(page, 'Cancel the day');
    await previewOfferedMessage(page, 28);
    await press(page, 'Send to 28 clients');
    await expect
      .poll(async () => (await standIn.outbox(String(clients[1]?.phone))).at(-1)?.body)
      .toMatch(/^Hi Ben, sorry, .* on Thu,? 11 Feb/);
  });

  await test.step('chase payments', async () => {
    await setClock('2027-03-10T09:00:00.000Z');
    await page.goto('/app/');
    await press(page, 'Revenue');
    await page.getByRole('radio', { name: 'Unpaid' }).click();
    await button(page, /^Amy Adams, Pilates/)
      .first()
      .click();
    await press(page.getByRole('dialog'), 'Record payment');
    await press(page, 'Message the 120 who owe');
    await press(page, 'Preview');
    // Maya has not agreed to texts.
    await press(page, 'Send to 119 clients');
    await expect(page.getByText('Sent', { exact: true }).first()).toBeVisible();
    expect(await api(revenueApi.report, { query: {} })).toMatchObject({ total: '92.50' });
  });

  await test.step('roll over', async () => {
    await setClock('2027-05-05T09:00:00.000Z');
    await page.goto('/app/');
    await expect(page.getByText('Spring has ended.')).toBeVisible();
    await press(page, /^Start next term/);
    await press(page, /^Who is coming back/);
    await page.getByRole('searchbox').fill('Maya');
    await row(page, 'Maya').click();
    await press(page, 'Done');
    await press(page, /^Create next term.*120 credits/);
    await press(page, 'Activate term');
    await press(page, 'Activate, Needs 120 credits, about £36.00 · you have 98');
    await press(page, /^Buy 50 credits for £15.00/);
    await expect(page.getByText('Summer is active')).toBeVisible();

    expect(await balanceOf(api)).toBe(98 + 50 - 120);
    expect((await api(termApi.list, { query: {} })).items).toMatchObject([
      { name: 'Spring', status: 'closed' },
      { name: 'Summer', status: 'active' },
    ]);
  });
});
