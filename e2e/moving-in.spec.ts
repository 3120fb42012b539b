import { readFileSync } from 'node:fs';

import { accountApi, bookingApi, clientApi, formApi, packApi, revenueApi } from '@studio/core';
import { unzipSync } from 'fflate';

import { addClassToday, addClient } from '../testing/arrange';
import { fillIn, pendingRequests, publishForm } from '../testing/signups';
import { button, openTab, pressEach, textbox } from './support/controls';
import { expect, test } from './support/fixtures';

const SPREADSHEET = `Spring clients;;
Name;Mobile;Injuries
Adams, Amy;7700900000;
Zoë O’Brien;7700900456;Left knee
Tom Hall;4,477E+11;
Total;3;`;

test('imports a spreadsheet into a class as already paid, and exports it all', async ({
  page,
  api,
  signIn,
}) => {
  await addClassToday(api, { enrolled: 1 });
  await signIn();
  await openTab(page, 'Clients');
  const chooser = page.waitForEvent('filechooser');
  await pressEach(page, 'Import contacts', 'Import Excel or CSV');
  const buffer = Buffer.from(SPREADSHEET);
  await (await chooser).setFiles({ name: 'clients.csv', mimeType: 'text/csv', buffer });
  await expect(page.getByRole('checkbox', { name: /Matches Amy Adams/ })).not.toBeChecked();
  await expect(page.getByText(/its digits are lost/)).toBeVisible();
  await pressEach(page, '2 of 3 columns', /^Injuries/);
  await page.getByRole('radio', { name: 'Notes' }).click();
  await pressEach(page, 'Use these columns', 'Import 2 clients');
  await pressEach(page, 'Enrol them in a class', /^Pilates/);
  await page.getByRole('switch', { name: /Already paid/ }).click();
  await pressEach(page, /^Enrol 2/, 'Done');
  expect((await api(bookingApi.list, { query: { paid: 'true' } })).items).toHaveLength(2);
  expect(await api(revenueApi.report, { query: {} })).toMatchObject({ total: '0.00' });

  await page.getByRole('searchbox', { name: 'Search clients' }).fill('obrien');
  await pressEach(page, /^Zoë/);
  await expect(page.getByText('Left knee')).toBeVisible();
  await pressEach(page, 'Sell a pack');
  await textbox(page, 'Price').fill('0');
  await textbox(page, 'Left (optional)').fill('4');
  await pressEach(page, 'Save');
  await expect(page.getByText(/4 of 10 left/)).toBeVisible();
  expect((await api(packApi.list, { query: {} })).items).toMatchObject([{ paid: true }]);

  await pressEach(page, 'Back');
  await openTab(page, 'Today');
  const download = page.waitForEvent('download');
  await pressEach(page, 'Settings', 'Delete account');
  await pressEach(page, /^Export everything/);
  const files = unzipSync(readFileSync(await (await download).path()));
  expect(Buffer.from(files['clients.csv'] ?? []).toString()).toContain('Zoë,O’Brien');
});

test('merges a sign-up into the client on file, then clears out a script', async ({
  page,
  api,
  signIn,
}) => {
  const { template, sessions } = await addClassToday(api, { enrolled: 1 });
  const zoe = await addClient(api, { first_name: 'Zoë', last_name: 'Marsden' });
  const session_id = String(sessions[4]?.id);
  await api(bookingApi.create, { body: { client_id: zoe.id, session_id, type: 'drop_in' } });
  const form = await publishForm(api);
  await fillIn(api, form, { email: 'zoe@example.com', class_id: template.id });
  for (const first_name of ['Bot 1', 'Bot 2']) await fillIn(api, form, { first_name, phone: null });
  await signIn();

  await pressEach(page, /sign-up request/);
  await expect(page.getByText('Is this the same person?')).toBeVisible();
  await pressEach(page, 'Compare and merge');
  await expect(page.getByText('1 form, 1 request')).toBeVisible();
  await pressEach(page, /^Merge, Uses no credits/);
  await expect(page.getByText('Is this the same person?')).toBeHidden();
  expect(await pendingRequests(api)).toMatchObject([{ client_id: zoe.id }]);
  await expect(button(page, /^Accept, Already covered/)).toBeVisible();
  expect(await api(accountApi.getStudio)).toMatchObject({ credit_balance: 18 });

  await pressEach(page, 'Back');
  await openTab(page, 'Clients');
  await pressEach(page, 'Needs a word');
  await page.getByRole('radio', { name: /^Never booked/ }).click();
  await expect(page.getByRole('heading', { name: '2 clients' })).toBeVisible();
  await pressEach(page, 'Actions');
  await pressEach(page, 'Delete clients', 'Select all', 'Delete 2 clients');
  await pressEach(page, 'Delete');
  await expect(page.getByText('2 clients deleted')).toBeVisible();
  expect((await api(clientApi.list, { query: {} })).items).toHaveLength(2);

  await pressEach(page, 'Forms', new RegExp(`^${form.title}`));
  await page.getByRole('switch', { name: /Taking answers/ }).click();
  await expect.poll(async () => (await api(formApi.get, { id: form.id })).open).toBe(false);
  await pressEach(page, 'Back', 'Back', 'Never booked');
  await page.getByRole('radio', { name: /^Owes money/ }).click();
  await expect(page.getByRole('heading', { name: '2 clients' })).toBeVisible();
  await pressEach(page, 'Actions', 'Message these 2 clients');
  await expect(page.getByRole('heading', { name: 'New message' })).toBeVisible();
});
