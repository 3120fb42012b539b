import { expect, type Page } from '@playwright/test';

import type { StandIn } from './stand-in';

/** Opens the app and signs in on its screens, with the emailed code. */
export async function signInAs(page: Page, standIn: StandIn, email: string): Promise<void> {
  await page.goto(`${standIn.url}/app/`);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  const code = await standIn.codeSentBy(email, () =>
    page.getByRole('button', { name: 'Email me a code' }).click(),
  );
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await codeField.fill(code);
  await expect(codeField).toBeHidden();
}
