import { clientApi, sessionApi } from '@studio/core';

import { addClassToday } from '../testing/arrange';
import { button, openTab, press, textbox } from './support/controls';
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
  await expect(page.getByText(/^By SMS.*Pilates.*Wednesdays, 18:00/)).toBeVisible();
  await expect(page.getByText('No phone number')).toHaveCount(2);
  await expect(page.getByText('Hi Amy, see you at 18:00')).toBeVisible();
  await page.getByRole('button', { name: 'Send to 8 clients' }).click();
  await expect(page.getByText('Sent', { exact: true })).toHaveCount(8);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(
    page.getByRole('button', { name: /^Pilates, SMS.*Hi \w+, see you at 18:00.*8 sent/s }),
  ).toBeVisible();
});

test('those whom a cancellation did not reach are listed, and can be told by email', async ({
  page,
  api,
  signIn,
}) => {
  const { session, clients } = await addClassToday(api);
  const ids = clients.map(({ id }) => id);
  await api(clientApi.recordConsent, { body: { client_ids: ids.slice(0, 2), sms_opt_in: true } });
  await api(clientApi.recordConsent, { body: { client_ids: ids.slice(2), email_opt_in: true } });
  await api(sessionApi.cancel, { id: session.id });
  await signIn();
  await openTab(page, 'Messages');
  await press(page, 'New message');
  await page.getByRole('radio', { name: 'Session' }).click();
  await press(page, 'Session');
  await page.getByRole('radio', { name: /Cancelled$/ }).click();
  await textbox(page, 'Message').fill('{first_name}, no {class} at {time}');
  await press(page, 'Preview');
  await press(page, 'Send to 2 clients');

  await expect(page.getByText('Not reached')).toBeVisible();
  await press(page, 'Back');
  await page.getByRole('button', { name: /^Pilates.*2 sent/s }).click();
  await expect(button(page, 'Cara Clark, No consent for this channel')).toBeVisible();
  await press(page, 'Tell them another way');
  await expect(page.getByRole('radio', { name: 'Email' })).toBeChecked();
  await press(page, 'Preview');
  await expect(page.getByText('Cara, no Pilates at 18:00')).toBeVisible();
  await press(page, 'Send to 1 client');
  await expect(page.getByText('client2@example.com')).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByText('As written to Amy Adams')).toBeVisible();
  await expect(page.getByText('Not reached')).toBeHidden();
});
