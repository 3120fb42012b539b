import { sessionApi } from '@studio/core';

import { TODAY } from '../testing/arrange';
import { button, press, textbox } from './support/controls';
import { expect, test } from './support/fixtures';
import { marksOn, openRegister, row } from './support/register';

test('a new instructor gets from sign-in to a marked register that survives a reload', async ({
  page,
  signIn,
  standIn,
  email,
}) => {
  await signIn();
  await textbox(page, 'Studio name').fill('Riverside');
  await press(page, 'Continue');
  await textbox(page, 'Term name').fill('Spring');
  await press(page, 'Continue');
  await textbox(page, 'Class name').fill('Pilates');
  await page.getByRole('radio', { name: 'Wednesday' }).click();
  await textbox(page, 'Drop-in price').fill('8,50');
  await textbox(page, 'Term price').fill('84');
  await press(page, 'Continue');
  await expect(page.getByText('Step 4 of 4')).toBeVisible();
  await press(page, 'Skip');

  await openRegister(page);
  await expect(page.getByText('Nobody is booked yet')).toBeVisible();
  await press(page, 'Add drop-in');
  await press(page, 'Add a new client');
  await textbox(page, 'First name').fill('Amy');
  await button(page, 'Add and mark present').click();
  await expect(row(page, 'Amy')).toBeChecked();
  await expect(button(page, 'All sent')).toBeVisible();

  await page.reload();
  await expect(button(page, '19 credits')).toBeVisible();
  await openRegister(page);
  await expect(row(page, 'Amy')).toBeChecked();
  const { api } = await standIn.account(email);
  const { items } = await api(sessionApi.list, { query: { from: TODAY, to: TODAY } });
  expect(await Promise.all(items.map((session) => marksOn(api, session)))).toEqual([{ Amy: true }]);
});
