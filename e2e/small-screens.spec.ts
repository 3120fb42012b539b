import type { Page } from '@playwright/test';
import { bookingApi, classApi, clientApi, paymentApi } from '@studio/core';

import type { Api } from '../testing/api-caller';
import { addClassToday } from '../testing/arrange';
import { fillIn, publishForm } from '../testing/signups';
import { openTab, pressEach, textbox } from './support/controls';
import { expect, test } from './support/fixtures';
import { loseSignal, row } from './support/register';
import { askForCode } from './support/sign-in';
import { setTextScale, textFaults } from './support/text-faults';

test.use({ viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' });

/** Presses the buttons, waits for `landmark`, and checks all the text that came with it. */
async function visit(
  page: Page,
  buttons: (string | RegExp)[],
  landmark: string | RegExp,
): Promise<void> {
  await pressEach(page, ...buttons);
  await expect(page.getByText(landmark).filter({ visible: true }).last()).toBeVisible();
  await expect.poll(() => textFaults(page), { message: `near ${String(landmark)}` }).toEqual([]);
}

/** Long names, five-figure takings, and a row with both a note and a debt. */
async function addWordyStudio(api: Api): Promise<void> {
  const { template, clients } = await addClassToday(api, {
    name: 'Pilates for Beginners',
    location: 'St Michael’s Church Hall',
    term_price: '12345.00',
  });
  await api(clientApi.update, {
    id: String(clients[0]?.id),
    body: {
      last_name: 'Fernández',
      email: 'amy.fernandez@riverside.example.com',
      notes: 'Bad knee',
    },
  });
  const { items } = await api(bookingApi.list, {
    query: { class_id: template.id, client_id: clients[1]?.id },
  });
  await api(paymentApi.record, {
    body: { ref_id: String(items[0]?.id), amount: '12345', method: 'cash' },
  });
}

test('the check notices text that is cut off, split or overlapping', async ({ page }) => {
  await page.setContent(`
    <p style="width: 40px; overflow: hidden; white-space: nowrap">Morning Mat</p>
    <p style="width: 40px; overflow-wrap: break-word">Attendance</p>
    <p>Under<span style="margin-left: -30px">Over</span></p>`);
  expect(await textFaults(page)).toEqual([
    'cut off: Morning Mat',
    'word split: Attendance',
    'overlap: Under / Over',
  ]);
});

for (const scale of [1, 2]) {
  test.describe(`on a 320-point phone with text at ${scale * 100}%`, () => {
    test.beforeEach(({ page }) => setTextScale(page, scale));

    test('sign-in and the wizard fit', async ({ page, standIn, email }) => {
      const code = await askForCode(page, standIn, email);
      await expect(page.getByText('Sign-in code')).toHaveCSS('font-size', `${13 * scale}px`);
      await visit(page, [], 'Check your email');
      await textbox(page, 'Sign-in code').fill(code);
      await visit(page, [], 'Step 1 of 4');
      await visit(page, ['Skip'], 'Step 2 of 4');
      await visit(page, [/^Start date/], 'February 2027');
      await visit(page, ['Close', 'Continue'], 'Step 3 of 4');
      await visit(page, ['Skip'], 'Step 4 of 4');
      await visit(page, ['Skip'], 'No classes today');
    });

    test('forms, requests, payments and settings fit', async ({ page, api, signIn }) => {
      await addWordyStudio(api);
      const class_id = (await api(classApi.list, { query: {} })).items[0]?.id;
      const form = await publishForm(api);
      for (const first_name of ['Maya', 'Owen']) await fillIn(api, form, { first_name, class_id });
      await signIn();
      await visit(page, [/^2 sign-up requests/], 'To answer');

      await pressEach(page, 'Back', 'Revenue');
      await page.getByRole('radio', { name: 'Unpaid' }).click();
      await visit(page, [], '2 unpaid');
      await page.getByRole('radio', { name: 'Payments' }).click();
      await page.getByRole('radio', { name: 'Choose dates' }).click();
      await visit(page, [], 'Ben Brook');

      await visit(page, ['Back', 'Settings', /^Studio details/], 'Time zone');
      await visit(page, ['Back', /^Password/], 'New password');
      await visit(page, ['Back', /^Public schedule/], 'Save QR');
      await visit(page, ['Back', /^Connections/, 'New connection'], 'Allow it to');
      await visit(page, ['Close', 'Back', /^Forms/], 'On your schedule');
      await visit(page, ['New form', /^Ready-made/], 'Question 7');
      await visit(page, ['Save'], 'Delete form');
    });

    test('the main screens fit', async ({ page, api, signIn }) => {
      await addWordyStudio(api);
      await signIn();
      await visit(page, [], '£12,345.00');
      await visit(page, [/Open Billing$/], 'Free signup credits');
      await visit(page, ['Back', 'Revenue'], 'By month');
      await visit(page, ['Back', 'Settings'], 'Sign out');
      await pressEach(page, 'Back');

      await openTab(page, 'Clients');
      await visit(page, [], '3 clients');
      await visit(page, [/^Amy Fernández/], 'Account');
      await pressEach(page, 'Back');
      await openTab(page, 'Messages');
      await visit(page, [], 'Messages');

      await openTab(page, 'Schedule');
      await visit(page, [], 'Weekly timetable');
      await visit(page, [/^Spring, /], 'Generate sessions');
      await visit(page, [/^Pilates for/], 'Ben Brook');
      await visit(page, [/^Attendance/], 'Not marked');
      await visit(page, ['Back', 'Edit class'], 'Weekday');
      await pressEach(page, 'Back', 'Back', 'Back');

      await openTab(page, 'Today');
      await visit(page, [/^Pilates for/], '0 of 3 present');
      await visit(page, [/^Take .* from Amy/], 'Paid by');
      await visit(page, ['Close', 'Add drop-in', 'Add a new client'], 'Paid now');
      await visit(page, ['Close', 'More', 'Cancel this session'], 'Keep it');
      await pressEach(page, 'Keep it');
      await loseSignal(page);
      await row(page, 'Amy').click();
      await visit(page, [], /^Offline · last updated/);
      await visit(page, ['Offline · 1 unsent'], 'Waiting to be sent');
    });
  });
}
