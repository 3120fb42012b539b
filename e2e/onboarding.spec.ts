import { accountApi, classApi, sessionApi, termApi } from '@studio/core';

import { button, press, textbox } from './support/controls';
import { expect, test } from './support/fixtures';

test('the wizard leaves a term ready to teach, through Back and a restart', async ({
  page,
  signIn,
  standIn,
  email,
}) => {
  await signIn();
  await expect(page.getByText('You start with 20 free credits')).toBeVisible();
  await page.getByRole('textbox').fill('Riverside');
  await press(page, 'Continue');

  await textbox(page, 'Term name').fill('Spring');
  await press(page, 'Add a week');
  await page.getByRole('radio', { name: '15 Feb – 21 Feb' }).click();
  await press(page, 'Continue');

  await textbox(page, 'Class name').fill('Pilates');
  await press(page, 'Back');
  await press(page, /^Start date/);
  await page.getByRole('radio', { name: 'Wednesday 3 February' }).click();
  await press(page, 'Continue');
  await expect(textbox(page, 'Class name')).toHaveValue('Pilates');
  await textbox(page, 'Drop-in price').fill('8,50');
  await textbox(page, 'Term price').fill('£84');
  await press(page, 'Save and add another');
  await expect(page.getByRole('button', { name: 'Remove Pilates' })).toBeVisible();

  await expect(page.getByText('This overlaps Pilates')).toBeHidden();
  await textbox(page, 'Class name').fill('Barre');
  await expect(page.getByText('This overlaps Pilates')).toBeVisible();

  await page.goto('/app/');
  await expect(page.getByRole('button', { name: 'Remove Pilates' })).toBeVisible();
  await textbox(page, 'Class name').fill('Barre');
  await page.getByRole('radio', { name: 'Friday' }).click();
  await press(page, 'Continue');
  await expect(page.getByText('Step 4 of 4')).toBeVisible();
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Import Excel or CSV');
  const buffer = Buffer.from('Name\nBen Brook');
  await (await chooser).setFiles({ name: 'clients.csv', mimeType: 'text/csv', buffer });
  await expect(button(page, 'Import 1 client')).toBeVisible();
  await expect(button(page, 'Finish')).toBeHidden();
  await press(page, 'Close this file');
  await press(page, 'Add by hand');
  await textbox(page, 'First name').fill('Amy');
  await press(page, 'Save');
  await expect(page.getByText('1 client added so far.')).toBeVisible();
  await press(page, 'Finish');
  await expect(page.getByRole('button', { name: /^Pilates, 18:00/ }).first()).toBeVisible();

  const { api, studio } = await standIn.account(email);
  expect(studio).toMatchObject({ name: 'Riverside', onboarded: true, credit_balance: 20 });
  expect((await api(termApi.list, { query: {} })).items).toMatchObject([
    { name: 'Spring', status: 'active', start_date: '2027-02-03', end_date: '2027-05-04' },
  ]);
  expect((await api(classApi.list, { query: {} })).items).toMatchObject([
    { name: 'Pilates', drop_in_price: '8.50', term_price: '84.00' },
    { name: 'Barre', drop_in_price: '8.50', term_price: '84.00' },
  ]);
  expect((await api(sessionApi.list, { query: {} })).items).toHaveLength(24);
});

test.describe('on a phone in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('skipping every step keeps the region, and a class can then bring its own term', async ({
    page,
    signIn,
    standIn,
    email,
  }) => {
    await signIn();
    for (const step of [1, 2, 3, 4]) {
      await expect(page.getByText(`Step ${step} of 4`)).toBeVisible();
      if (step === 3) await expect(page.getByText('A timetable needs a term')).toBeVisible();
      if (step === 4) await expect(page.getByRole('button', { name: 'Finish' })).toBeVisible();
      await press(page, 'Skip');
    }
    await press(page, 'Add a class');
    await textbox(page, 'Class name').fill('Yoga');
    await textbox(page, 'Drop-in price').fill('12 €');
    await textbox(page, 'Term price').fill('120');
    await press(page, 'Save');
    await expect(page.getByRole('button', { name: /^Yoga, 18:00/ }).first()).toBeVisible();

    const { api } = await standIn.account(email);
    expect(await api(accountApi.getStudio)).toMatchObject({
      timezone: 'Europe/Berlin',
      currency: 'EUR',
      country: 'DE',
    });
    expect((await api(termApi.list, { query: {} })).items).toMatchObject([{ status: 'active' }]);
  });
});
