import { clientApi, formApi, packApi } from '@studio/core';

import { photoOfForm } from '../server/src/testing/paper-form';
import { addClassToday, addClients } from '../testing/arrange';
import { openTab, pressEach } from './support/controls';
import { expect, test } from './support/fixtures';

test('filters by class, records consent for those shown, and searches offline', async ({
  page,
  api,
  signIn,
}) => {
  await addClassToday(api, { enrolled: 2 });
  await api(clientApi.create, { body: { first_name: 'Zoë', phone: '07700 900123' } });
  await signIn();
  await openTab(page, 'Clients');
  await pressEach(page, 'Class');
  await page.getByRole('radio', { name: /Pilates/ }).click();
  await expect(page.getByRole('heading', { name: '2 clients' })).toBeVisible();
  await pressEach(page, 'Actions', 'Record consent', 'Select all', 'Continue');
  await page.getByRole('checkbox', { name: 'SMS' }).click();
  await pressEach(page, /^Save/);
  await expect(page.getByText('Consent recorded for 2 clients')).toBeVisible();
  const { items } = await api(clientApi.list, { query: {} });
  expect(items.map(({ sms_opt_in }) => sms_opt_in)).toEqual([true, true, false]);

  await page.context().setOffline(true);
  await page.getByRole('searchbox', { name: 'Search clients' }).fill('nobody');
  await pressEach(page, 'Show everyone');
  await page.getByRole('searchbox', { name: 'Search clients' }).fill('07700 900 123');
  await pressEach(page, /^Zoë/);
  await expect(page.getByRole('heading', { name: 'Class packs' })).toBeVisible();
});

test('the term and tag filters narrow the list together', async ({ page, api, signIn }) => {
  const { clients } = await addClassToday(api, { enrolled: 2 });
  await api(clientApi.update, { id: clients[0]?.id ?? '', body: { tags: ['Beginner'] } });
  await api(clientApi.create, { body: { first_name: 'Zoë', tags: ['beginner'] } });
  await signIn();
  await openTab(page, 'Clients');
  await pressEach(page, 'Tag');
  await page.getByRole('radio', { name: 'Beginner' }).click();
  await expect(page.getByRole('heading', { name: '2 clients' })).toBeVisible();
  await pressEach(page, 'Term');
  await page.getByRole('radio', { name: 'Spring' }).click();
  await expect(page.getByRole('heading', { name: '1 client' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Amy Adams/ })).toBeVisible();
});

test('sells a pack, takes part of the price, undoes it and deletes the client', async ({
  page,
  api,
  signIn,
}) => {
  await addClients(api, 1);
  const owed = async (): Promise<unknown> =>
    (await api(packApi.list, { query: {} })).items[0]?.owed;
  await signIn();
  await openTab(page, 'Clients');
  await pressEach(page, /^Amy Adams/, 'Sell a pack');
  await page.getByLabel('Price').fill('70,50');
  await pressEach(page, 'Save', 'Take a payment');
  await page.getByLabel('Amount').fill('80');
  await pressEach(page, 'Record payment');
  await pressEach(
    page.getByRole('dialog', { name: 'That is more than the £70.50 owed' }),
    'Cancel',
  );
  await page.getByLabel('Amount').fill('£20');
  await pressEach(page, 'Record payment');
  await expect.poll(owed).toBe('50.50');
  await pressEach(page, /^Payment · Cash, 10 Feb/, 'Undo payment');
  await expect.poll(owed).toBe('70.50');

  await pressEach(page, 'More', 'Delete client');
  await expect(page.getByRole('dialog', { name: 'Delete Amy Adams?' })).toContainText(/credit/);
  await pressEach(page, 'Delete');
  await expect(page.getByText('No clients yet')).toBeVisible();
});

test('a browser offers the manual form, which flags a shared number and still saves', async ({
  page,
  api,
  signIn,
}) => {
  await api(clientApi.create, { body: { first_name: 'Amy', phone: '+447700900123' } });
  await signIn();
  await openTab(page, 'Clients');
  await pressEach(page, 'Import contacts', 'Add by hand');
  await page.getByLabel('First name').fill('Ben');
  await page.getByLabel('Phone').fill('07700 900123');
  await expect(page.getByText(/Amy has the same phone or email/)).toBeVisible();
  await pressEach(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Ben' })).toBeVisible();
});

test('acceptance check 10: a scan gives an editable draft, saved only when confirmed', async ({
  page,
  api,
  signIn,
}) => {
  test.slow();
  const injuries = { key: 'injuries', label: 'Injuries', type: 'text' } as const;
  await api(formApi.create, { body: { title: 'Health', kind: 'intake', fields: [injuries] } });
  const buffer = await photoOfForm([
    { label: 'First name', answer: 'Hannah' },
    { label: 'Last name', answer: 'Clarke' },
    { label: 'Phone', answer: '07700 900456' },
    { label: 'Injuries', answer: 'Sore knee' },
    ...['Notes', 'Goals', 'Hobbies', 'Job', 'Town'].map((label) => ({ label, answer: '' })),
    { label: 'Email', answer: 'cropped@example.com' },
  ]);
  await signIn();
  await openTab(page, 'Clients');
  const chooser = page.waitForEvent('filechooser');
  await pressEach(page, 'Scan form', 'Choose a photo');
  await (await chooser).setFiles({ name: 'form.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByTestId('crop-bottom-right').hover();
  const photo = await page.getByLabel('Your photo of the form').boundingBox();
  if (!photo) throw new Error('The photo is not shown.');
  await page.mouse.down();
  await page.mouse.move(photo.x + photo.width, photo.y + photo.height * 0.4);
  await page.mouse.up();
  await pressEach(page, 'Read the form');

  await expect(page.getByLabel('First name')).toHaveValue('Hannah', { timeout: 30_000 });
  await expect(page.getByLabel('Phone')).toHaveValue('07700 900456');
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue('');
  await expect(page.getByText('Nothing was read here. Check the form').first()).toBeVisible();
  await page.getByLabel('Last name').fill('Clark');
  expect((await api(clientApi.list, { query: {} })).items).toEqual([]);

  await pressEach(page, 'Confirm and save');
  await expect(page.getByRole('heading', { name: 'Hannah Clark' })).toBeVisible();
  await expect(page.getByText('Sore knee')).toBeVisible();
  expect((await api(clientApi.list, { query: {} })).items).toMatchObject([
    { source: 'scan', sms_opt_in: false },
  ]);
});
