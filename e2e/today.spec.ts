import { addDays, weekdayOf } from '@studio/core';

import { addClass, addClassToday, addDraftTerm, TODAY } from '../testing/arrange';
import { fillIn, publishForm } from '../testing/signups';
import { button, press } from './support/controls';
import { expect, test } from './support/fixtures';

test('Today leads with the class that is on or next, and can hide its amounts', async ({
  page,
  api,
  signIn,
  setClock,
}) => {
  const { term } = await addClassToday(api);
  await addClass(api, term, { name: 'Early Yoga', start_time: '08:45' });
  await signIn();
  await expect(button(page, 'Open the register, Early Yoga, On now')).toBeVisible();
  await expect(page.getByText('past register')).toBeHidden();

  await expect(page.getByText('£252.00')).toBeVisible();
  await press(page, 'Hide takings and balances');
  await setClock(`${TODAY}T12:00:00.000Z`);
  await page.reload();
  await expect(button(page, 'Show takings and balances')).toBeVisible();
  await expect(page.getByText(/£|\d credits/)).toHaveCount(0);

  await press(page, 'Open the register, Pilates, Today, 18:00');
  await expect(page.getByText('0 of 3 present')).toBeVisible();
  await expect(page.getByText('First visit')).toHaveCount(0);
});

test('a busy week is drawn as she scrolls, to its last class', async ({ page, api, signIn }) => {
  const { term } = await addClassToday(api);
  for (const ahead of [1, 2, 3, 4, 5, 6]) {
    const weekday = weekdayOf(addDays(TODAY, ahead));
    for (const hour of [10, 11, 12, 13, 14, 15, 16, 17]) {
      await addClass(api, term, {
        name: `Day ${ahead} at ${hour}`,
        weekday,
        start_time: `${hour}:00`,
      });
    }
  }
  await signIn();
  await button(page, /^Day 1 at 10/).hover();
  const last = button(page, /^Day 6 at 17/);
  await expect(last).toHaveCount(0);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(last).toHaveCount(1, { timeout: 200 });
  }).toPass({ intervals: [100] });
  await expect(button(page, /^Day \d/)).toHaveCount(48);
});

test('things to do are one short list, most urgent first', async ({ page, api, signIn }) => {
  const { session } = await addClassToday(api);
  for (const name of ['Summer', 'Autumn', 'Winter']) {
    await addDraftTerm(api, { name, start_date: addDays(TODAY, 5) });
  }
  await fillIn(api, await publishForm(api), { session_id: session.id });
  await signIn();
  const list = page.getByRole('group', { name: 'To do' });
  await expect(list.getByRole('button')).toHaveText([
    'All 4',
    /^1 sign-up request to answer/,
    /^Activate/,
    /^Activate/,
  ]);
  await press(list, 'All 4');
  await expect(button(list, /^Activate/)).toHaveCount(3);
});
