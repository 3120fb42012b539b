import { clientApi, termApi } from '@studio/core';

import { addClassToday } from '../testing/arrange';
import { button, openTab, pressEach, textbox } from './support/controls';
import { expect, test } from './support/fixtures';
import { loseSignal, marksOn, openRegister, row } from './support/register';

test("two phones follow each other, and the rest is marked around the other's marks", async ({
  page,
  api,
  signIn,
  openPhone,
}) => {
  const { session } = await addClassToday(api);
  const other = await openPhone();
  for (const phone of [page, other]) {
    await signIn(phone);
    await openRegister(phone);
  }
  await row(other, 'Amy Adams').click();
  await expect(row(page, 'Amy Adams')).toBeChecked();

  const reconnect = await loseSignal(page);
  await row(other, 'Ben Brook').click();
  await expect.poll(() => marksOn(api, session)).toMatchObject({ 'Ben Brook': true });
  await pressEach(page, 'More', 'Mark the rest absent');
  await expect(page.getByText(/2 absent/).first()).toBeVisible();
  await reconnect();
  await expect(button(page, 'All sent')).toBeVisible();
  await expect(row(page, 'Ben Brook')).toBeChecked();
  await expect(other.getByText(/1 absent/)).toBeVisible();
  expect(await marksOn(api, session)).toEqual({
    'Amy Adams': true,
    'Ben Brook': true,
    'Cara Clark': false,
  });
});

test('an editor left open saves only its own change, and reads little again', async ({
  page,
  api,
  signIn,
}) => {
  const { term, clients } = await addClassToday(api);
  const id = String(clients[0]?.id);
  await api(clientApi.update, { id, body: { phone: '07700 900123', sms_opt_in: true } });
  await signIn();
  await openTab(page, 'Clients');
  await pressEach(page, /^Amy Adams/, 'Edit client');
  await textbox(page, 'Last name').fill('Able');
  await api(clientApi.update, { id, body: { sms_opt_in: false, notes: 'Sore knee' } });
  const asked: string[] = [];
  page.on('request', (request) => asked.push(new URL(request.url()).pathname));
  await pressEach(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Amy Able' })).toBeVisible();
  await expect(page.getByText('Sore knee')).toBeVisible();
  expect(await api(clientApi.get, { id })).toMatchObject({ sms_opt_in: false, notes: 'Sore knee' });
  expect(asked).not.toContain('/clients');
  expect(asked).not.toContain('/registers');

  await page.goto('/app/');
  await openTab(page, 'Schedule');
  await pressEach(page, new RegExp(`^${term.name}`), 'Edit term');
  await textbox(page, 'Term name').fill('Lent');
  await api(termApi.update, { id: term.id, body: { exclusion_dates: ['2027-03-03'] } });
  await pressEach(page, 'Save');
  await expect
    .poll(() => api(termApi.get, { id: term.id }))
    .toMatchObject({ name: 'Lent', exclusion_dates: ['2027-03-03'] });
});
