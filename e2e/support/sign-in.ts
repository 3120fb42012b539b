import { expect, type Page } from '@playwright/test';

import type { Account, StandIn } from './stand-in';

/** Opens the app, goes as far as the code field, and returns the emailed code. */
export async function askForCode(page: Page, standIn: StandIn, email: string): Promise<string> {
  await page.goto(`${standIn.url}/app/`);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  return standIn.codeSentBy(email, () =>
    page.getByRole('button', { name: 'Email me a code' }).click(),
  );
}

/** Starts the app as a phone that signed in earlier, which saves a test the sign-in screens. */
export async function openSignedIn(page: Page, standIn: StandIn, email: string): Promise<void> {
  await openWithToken(page, standIn.url, await standIn.account(email));
}

export async function openWithToken(
  page: Page,
  url: string,
  { token, studio }: Pick<Account, 'token' | 'studio'>,
): Promise<void> {
  await page.goto(`${url}/health`);
  await page.evaluate(
    (saved) => {
      for (const [key, value] of Object.entries(saved)) localStorage.setItem(key, value);
    },
    { 'session-token': token, 'signed-in-studio': JSON.stringify(studio) },
  );
  await page.goto(`${url}/app/`);
  await expect(page.getByRole('heading').first()).toBeVisible();
}

export async function signInAs(page: Page, standIn: StandIn, email: string): Promise<void> {
  const code = await askForCode(page, standIn, email);
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await codeField.fill(code);
  await expect(codeField).toBeHidden();
}
