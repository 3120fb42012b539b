import type { Page } from '@playwright/test';
import { accountApi, addMs, MINUTE_MS } from '@studio/core';

import { START } from '../testing/arrange';
import { expect, test } from './support/fixtures';
import { askForCode } from './support/sign-in';

/** The sign-in screen has gone, and a restarted app reads this owner's studio without asking. */
async function expectSignedIn(page: Page, email: string): Promise<void> {
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeHidden();
  await page.goto('about:blank');
  const [studio] = await Promise.all([page.waitForResponse('/studio'), page.goto('/app/')]);
  expect(await studio.json()).toMatchObject({ owner_email: email });
}

test('the front page leads to sign-in, which explains a mistyped email', async ({ page }) => {
  await page.goto('/');
  const emailField = page.getByRole('textbox', { name: 'Email' });
  await emailField.fill('sam@example');
  await page.getByRole('button', { name: 'Email me a code' }).click();

  await expect(page.getByText('Enter an email address such as')).toBeVisible();
  await expect(emailField).toHaveValue('sam@example');
});

test('an instructor stays signed in on that phone only', async ({
  page,
  account,
  signIn,
  openPhone,
}) => {
  await signIn();
  await expectSignedIn(page, account.email);

  const otherPhone = await openPhone();
  await otherPhone.goto('/');
  await expect(otherPhone.getByRole('textbox', { name: 'Email' })).toBeVisible();
});

test('a wrong code is refused, and the right one then works when pasted with a space', async ({
  page,
  standIn,
  account,
}) => {
  const code = await askForCode(page, standIn, account.email);
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });

  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code is wrong or has expired')).toBeVisible();

  await codeField.fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expectSignedIn(page, account.email);
});

test('a code stops working after ten minutes', async ({ page, standIn, email, setClock }) => {
  const code = await askForCode(page, standIn, email);
  await setClock(addMs(START, 15 * MINUTE_MS));
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(code);

  await expect(page.getByText('That code is wrong or has expired')).toBeVisible();
});

test('a password signs in, however the email is typed', async ({ page, account, api }) => {
  await api(accountApi.setPassword, { body: { password: 'roll down slowly' } });
  await page.goto('/');
  await page.getByRole('button', { name: 'Use a password' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(` ${account.email.toUpperCase()} `);
  const passwordField = page.getByLabel('Password', { exact: true });

  await passwordField.fill('roll up quickly');
  await passwordField.press('Enter');
  await expect(page.getByText('That email and password do not match')).toBeVisible();

  await passwordField.fill('roll down slowly');
  await passwordField.press('Enter');
  await expectSignedIn(page, account.email);
});
