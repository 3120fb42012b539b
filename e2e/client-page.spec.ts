import { bookingApi, clientApi, formApi, packApi } from '@studio/core';

import { addActiveTerm, addClass, addClient, addClients, sellPack } from '../testing/arrange';
import { fillIn, publishForm } from '../testing/signups';
import { openTab, pressEach, textbox } from './support/controls';
import { expect, test } from './support/fixtures';

test('edits a pack, deletes it, and waives the price of another', async ({ page, api, signIn }) => {
  const [amy] = await addClients(api, 1);
  for (const name of ['Spare', 'Gift']) {
    const body = { client_id: amy?.id ?? '', name, sessions_total: 5, price: '40' };
    await api(packApi.create, { body });
  }
  await signIn();
  await openTab(page, 'Clients');
  await pressEach(page, /^Amy Adams/, /^Spare.*left/);
  await expect(page.getByRole('dialog').getByText('£', { exact: true })).toBeVisible();
  await textbox(page, 'Sessions').fill('6');
  await pressEach(page, 'Save', /6 of 6 left/, 'Delete pack', 'Delete');
  await expect(page.getByText('Spare', { exact: true })).toHaveCount(0);

  await pressEach(page, /^Gift · Class pack.*Owes/, 'Waive');
  await pressEach(page.getByRole('dialog', { name: 'Waive £40.00?' }), 'Waive');
  await expect(page.getByRole('button', { name: /^Gift · Class pack.*Waived$/ })).toBeVisible();
  await expect(page.getByText('Nothing owed')).toBeVisible();
  await expect
    .poll(async () => (await api(packApi.list, { query: {} })).items)
    .toMatchObject([{ name: 'Gift', owed: '0.00' }]);
});

test('approves details from a form, then saves an edit', async ({ page, api, signIn }) => {
  const zoe = { first_name: 'Zoë', last_name: 'Marsden', email: 'zoe@example.com' };
  const { id } = await api(clientApi.create, { body: { ...zoe, phone: '07700 900999' } });
  await fillIn(api, await publishForm(api), zoe);
  await signIn();
  await openTab(page, 'Clients');
  await pressEach(page, /^Zoë Marsden, 07700 900999.*New details/, 'Use these');
  await expect(page.getByRole('button', { name: 'Phone, 07700 900123' })).toBeVisible();

  await pressEach(page, 'Edit client');
  await textbox(page, 'Notes').fill('Sore knee');
  await pressEach(page, 'Save');
  await expect(textbox(page, 'Notes')).toBeHidden();
  await expect(page.getByText('Sore knee')).toBeVisible();
  expect(await api(clientApi.get, { id })).toMatchObject({ phone: '+447700900123' });
});

test('enrols, cancels, and books one session', async ({ page, api, signIn }) => {
  await addClass(api, await addActiveTerm(api));
  await addClients(api, 1);
  await signIn();
  await openTab(page, 'Clients');
  await pressEach(page, /^Amy Adams/, 'Enrol in a class', /^Pilates/, /^Enrol 1 client/);
  await expect(page.getByRole('button', { name: 'Pilates (Wed), Term place' })).toBeVisible();
  await pressEach(page, 'Cancel Pilates', /^Cancel booking/);
  await expect(page.getByText('Nothing booked.')).toBeVisible();

  await pressEach(page, 'More', 'Book a session or make-up', /^Pilates/, /^Book session/);
  await expect(page.getByRole('button', { name: 'Cancel Pilates' })).toBeVisible();
  const { items } = await api(bookingApi.list, { query: { status: 'booked' } });
  expect(items).toMatchObject([{ type: 'drop_in' }]);
});

test("the intake form's personal link opens that form", async ({ page, api, signIn }) => {
  await addClients(api, 1);
  const fields = [{ key: 'injuries', label: 'Injuries', type: 'text' } as const];
  await api(formApi.create, { body: { title: 'Health', kind: 'intake', fields } });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn();
  await openTab(page, 'Clients');
  await pressEach(page, /^Amy Adams/, 'More', 'Send intake form');
  await expect(page.getByText('Link copied. Paste it into a message to Amy.')).toBeVisible();

  const message = await page.evaluate<string>('navigator.clipboard.readText()');
  await page.goto(message.slice(message.indexOf('http')));
  await expect(page.getByLabel('Injuries')).toBeVisible();
});

test('a client left out of a message can be put right from the preview', async ({
  page,
  api,
  signIn,
}) => {
  await addClients(api, 1);
  await signIn();
  await openTab(page, 'Clients');
  await pressEach(page, /^Amy Adams/, 'More', 'Send a message');
  await textbox(page, 'Message').fill('Hi {first_name}');
  await pressEach(page, 'Preview', /^Amy Adams, No consent/, 'Edit client');
  await page.getByRole('switch', { name: 'SMS' }).click();
  await pressEach(page, 'Save');
  await expect(page.getByRole('switch', { name: 'SMS' })).toBeHidden();
  await pressEach(page, 'Back', 'Send to 1 client');
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
});

test('deleting says what is lost, and a debt that stays is marked in Unpaid', async ({
  page,
  api,
  signIn,
}) => {
  await sellPack(api, (await addClient(api)).id, 5, { price: '40' });
  await signIn();
  await openTab(page, 'Clients');
  await pressEach(page, /^Zara/, 'More', 'Delete client');
  const question = page.getByRole('dialog', { name: 'Delete Zara?' });
  await expect(question).toContainText(/cannot be undone.*never attended is dropped/);
  await pressEach(question, 'Delete');
  await expect(page.getByText('No clients yet')).toBeVisible();

  await openTab(page, 'Today');
  await pressEach(page, 'Revenue', 'Owed now, £40.00');
  await expect(page.getByRole('button', { name: /^Zara, .*Deleted client$/ })).toBeVisible();
});
