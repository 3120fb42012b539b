import { addClassToday } from '../testing/arrange';
import { button, openTab, press } from './support/controls';
import { expect, test } from './support/fixtures';
import { openRegister } from './support/register';

test('a sheet keeps the keyboard inside it, and hands it back on closing', async ({
  page,
  api,
  signIn,
}) => {
  await addClassToday(api);
  await signIn();
  await openRegister(page);
  await button(page, 'More').press('Enter');
  const sheet = page.getByRole('dialog');
  await expect(sheet).toBeFocused();

  const stops = await sheet.locator('[tabindex="0"]').count();
  for (const key of ['Tab', 'Shift+Tab']) {
    for (let presses = 0; presses <= stops; presses++) {
      await page.keyboard.press(key);
      await expect(sheet.locator(':focus')).toHaveCount(1);
    }
  }
  await page.keyboard.press('Escape');
  await expect(button(page, 'More')).toBeFocused();
});

test('in the wizard, a long list opens on the current choice, and Escape closes only the sheet', async ({
  page,
  signIn,
}) => {
  await signIn();
  await press(page, /^Time zone/);
  await expect(page.getByRole('radio').first()).toHaveAccessibleName('Europe/London');
  await press(page, 'Close');
  await press(page, 'Skip');
  await press(page, /^Start date/);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Step 2 of 4')).toBeVisible();
});

test('Clients offers no filter whose sheet would be empty', async ({ page, api, signIn }) => {
  await addClassToday(api);
  await signIn();
  await openTab(page, 'Clients');
  await expect(button(page, /^Amy Adams/)).toBeVisible();
  await expect(button(page, /^(Term|Class|Tag)$/)).toHaveText(['Term', 'Class']);
});
