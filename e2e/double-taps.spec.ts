import type { Locator } from '@playwright/test';

import { addClassToday } from '../testing/arrange';
import { button, press, textbox } from './support/controls';
import { expect, test } from './support/fixtures';
import { marksOn, openRegister, row } from './support/register';

/**
 * Taps a spot twice, hitting whatever is there by then. The page times the gap itself, so a busy
 * machine cannot stretch it.
 */
async function doubleTap(target: Locator): Promise<void> {
  await target.click({ trial: true });
  await target.evaluate(async (element) => {
    const { left, top, width, height } = element.getBoundingClientRect();
    const spot = { bubbles: true, clientX: left + width / 4, clientY: top + height / 2 };
    const tap = (): unknown =>
      document
        .elementFromPoint(spot.clientX, spot.clientY)
        ?.dispatchEvent(new MouseEvent('click', spot));
    const gap = new Promise((passed) => setTimeout(passed, 300));
    tap();
    await gap;
    tap();
  });
}

test('a double tap skips one step of the wizard', async ({ page, signIn }) => {
  await signIn();
  await doubleTap(button(page, 'Skip'));
  await expect(page.getByText('Step 2 of 4')).toBeVisible();
});

test('a double tap on a sheet acts once, while quick taps on the register all count', async ({
  page,
  api,
  signIn,
}) => {
  const { session } = await addClassToday(api);
  await signIn();
  await openRegister(page);
  await press(page, 'Add drop-in');
  await page.getByRole('searchbox').fill('Zoe Young');
  await press(page, /Zoe Young/);
  await expect(textbox(page, 'First name')).toHaveValue('Zoe');
  // "Mark all present" lies beneath.
  await doubleTap(button(page, 'Add and mark present'));
  await expect(page.getByText('1 of 4 present')).toBeVisible();

  await doubleTap(row(page, 'Amy Adams'));
  await row(page, 'Ben Brook').tap();
  await expect
    .poll(() => marksOn(api, session))
    .toMatchObject({ 'Amy Adams': null, 'Ben Brook': true, 'Zoe Young': true });
});
