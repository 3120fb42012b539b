import type { Page } from '@playwright/test';

import { addClassToday } from '../testing/arrange';
import { button, openTab, press, pressEach, textbox } from './support/controls';
import { expect, test } from './support/fixtures';
import { openRegister, row } from './support/register';

/** Presses Back where the app stays on its screen, and waits for it to undo the browser's step. */
async function goBackInVain(page: Page): Promise<void> {
  const entry = (): Promise<unknown> => page.evaluate((): unknown => history.state);
  const before = await entry();
  await page.goBack();
  await expect.poll(entry).toEqual(before);
}

test.beforeEach(async ({ api, signIn }) => {
  await addClassToday(api);
  await signIn();
});

test('Back leaves a register for Today, and so does a reload', async ({ page }) => {
  const today = page.getByRole('group', { name: 'Today' });
  await openRegister(page);
  await expect(page).toHaveURL('/app/');
  await page.reload();
  await openRegister(page);
  await expect(today).toBeHidden();
  await page.goBack();
  await expect(today).toBeVisible();
});

test("Back asks before a screen's typing is lost", async ({ page }) => {
  await openTab(page, 'Messages');
  await press(page, 'New message');
  await textbox(page, 'Message').fill('Hello');
  await goBackInVain(page);
  await press(page, 'Keep editing');
  await expect(textbox(page, 'Message')).toHaveValue('Hello');
  await goBackInVain(page);
  await press(page, 'Discard');
  await expect(button(page, 'New message')).toBeVisible();
});

test("Back closes only a sheet, and asks before the sheet's typing is lost", async ({ page }) => {
  await openRegister(page);
  await press(page, 'More');
  await expect(page.getByRole('dialog')).toBeFocused();
  await goBackInVain(page);
  await expect(row(page, 'Amy Adams')).toBeVisible();
  await page.goBack();

  await pressEach(page, 'Settings', /^Connections/, 'New connection');
  await textbox(page, 'Name').fill('Laptop');
  await goBackInVain(page);
  await press(page, 'Keep editing');
  await expect(textbox(page, 'Name')).toHaveValue('Laptop');
});
