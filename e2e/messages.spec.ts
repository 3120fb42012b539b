import { clientApi } from '@studio/core';

import { addClassToday } from '../testing/arrange';
import { expect, test } from './support/fixtures';

test('acceptance check 7: an SMS preview shows 8 recipients and 2 excluded, then sends', async ({
  page,
  api,
  signIn,
}) => {
  const { clients } = await addClassToday(api, { enrolled: 10 });
  const client_ids = clients.map(({ id }) => id);
  await api(clientApi.recordConsent, { body: { client_ids, sms_opt_in: true } });
  for (const id of client_ids.slice(-2)) await api(clientApi.update, { id, body: { phone: null } });
  await signIn();

  await page.getByRole('tab', { name: 'Messages' }).click();
  await page.getByRole('button', { name: 'New message' }).click();
  await page.getByRole('button', { name: 'Class', exact: true }).click();
  await page.getByRole('radio', { name: /^Pilates/ }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Hi {first_name}, see you at {time}');
  await page.getByRole('button', { name: 'Preview' }).click();

  await expect(page.getByText('8 recipients')).toBeVisible();
  await expect(page.getByText('No phone number')).toHaveCount(2);
  await expect(page.getByText('Hi Amy, see you at 18:00')).toBeVisible();
  await page.getByRole('button', { name: 'Send to 8 clients' }).click();
  await expect(page.getByText('Sent', { exact: true })).toHaveCount(8);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /^Pilates, SMS.*8 sent/ })).toBeVisible();
});
