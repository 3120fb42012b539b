import type { Page } from '@playwright/test';
import { accountApi } from '@studio/core';

import { addClass, addClassToday, addDraftTerm } from '../testing/arrange';
import { publish } from '../testing/signups';
import { press } from './support/controls';
import { expect, test } from './support/fixtures';

async function openSetting(page: Page, row: RegExp): Promise<void> {
  await press(page, 'Settings');
  await press(page, row);
}

async function choose(page: Page, field: RegExp, typed: string): Promise<void> {
  await press(page, field);
  await page.getByRole('searchbox').fill(typed);
  await page.getByRole('radio', { name: typed }).click();
}

test('a new studio publishes from Today, renames its link and switches off', async ({
  page,
  api,
  account,
  signIn,
  openPhone,
}) => {
  await addClassToday(api);
  const firstLink = account.studio.public_url;
  await signIn();
  await press(page, /^Put your classes online/);
  await press(page, 'Publish my schedule');
  await expect(page.getByText(firstLink)).toBeVisible();
  await expect(page.getByText('Nothing to show yet')).toBeHidden();

  await press(page, /^Link, .*riverside-pilates/);
  await expect(page.getByLabel('End of your link')).toHaveValue('riverside-pilates');
  await page.getByLabel('End of your link').fill(`Riverside ${account.studio.id}`);
  await press(page, 'Save');
  await press(page, /^Introduction/);
  await page
    .getByRole('textbox', { name: 'About your classes' })
    .fill('Calm <b>classes</b>\nby the river');
  await press(page, 'Save');
  await page.getByRole('radio', { name: 'Teal' }).click();
  await expect(page.getByRole('radio', { name: 'Teal' })).toBeChecked();

  const visitor = await openPhone();
  await visitor.goto(firstLink);
  await expect(visitor).toHaveURL(new RegExp(`/public/riverside-${account.studio.id}$`));
  await expect(visitor.getByText('Calm <b>classes</b> by the river')).toBeVisible();

  await page.getByRole('switch').click();
  await expect(visitor.getByRole('heading', { name: 'Schedule not available' })).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
  await expect(page.getByText('Put your classes online')).toBeHidden();
});

test('a draft term is said not to be public, and a taken link is refused', async ({
  page,
  api,
  signIn,
  standIn,
  account,
}) => {
  await addClass(api, await addDraftTerm(api));
  const other = await standIn.account(`other-${account.email}`);
  await signIn();
  await openSetting(page, /^Public schedule/);
  await expect(page.getByText('Spring is a draft, so it is not public yet.')).toBeVisible();

  await press(page, /^Link/);
  await page.getByLabel('End of your link').fill(other.studio.public_slug);
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('That link is taken. Try another.');
});

test('studio details and the theme change, and are there after a restart', async ({
  page,
  api,
  signIn,
}) => {
  await signIn();
  await press(page, 'Not now');
  await openSetting(page, /^Studio details/);
  await page.getByLabel('Studio name').fill('  Harbour Yoga ');
  await choose(page, /^Country/, 'Australia');
  await choose(page, /^Time zone/, 'Sydney');
  await choose(page, /^Currency/, 'Australian Dollar');
  await expect(page.getByText('Prices keep their figures.')).toBeVisible();
  await press(page, 'Save');
  await page.getByRole('radio', { name: 'Dark' }).click();
  expect(await api(accountApi.getStudio)).toMatchObject({
    name: 'Harbour Yoga',
    country: 'AU',
    timezone: 'Australia/Sydney',
    currency: 'AUD',
  });

  await page.reload();
  await press(page, 'Settings');
  await expect(page.getByRole('button', { name: 'Studio details, Harbour Yoga' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expect(page.getByText('Put your classes online')).toHaveCount(0);
});

test('a password set in Settings signs in after signing out', async ({ page, account, signIn }) => {
  await signIn();
  await openSetting(page, /^Password, Not set/);
  await page.getByLabel('New password').fill('short');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Use at least 8 characters.');
  await page.getByLabel('New password').fill('a long quiet river');
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'Password, Set' })).toBeVisible();

  await press(page, /^Sign out,/);
  await page.getByRole('textbox', { name: 'Email' }).fill(account.email);
  await press(page, /password/i);
  await page.getByLabel('Password', { exact: true }).fill('a long quiet river');
  await press(page, 'Sign in');
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('deleting the account warns about credits, and leaves no page, token or client', async ({
  page,
  api,
  signIn,
  request,
}) => {
  await addClassToday(api, { enrolled: 3 });
  const link = await publish(api);
  await signIn();
  await openSetting(page, /^Delete account/);
  await expect(page.getByText('Your 17 unused credits are lost')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('delete ');
  await press(page, 'Delete everything');

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeEmpty();
  expect((await request.get(link)).status()).toBe(404);
  await expect(api(accountApi.getStudio)).rejects.toThrow(/401/);
  expect(JSON.stringify(await page.context().storageState())).not.toMatch(/Amy|Riverside/);
});
