import { addClass, addClassToday } from '../testing/arrange';
import { plainPicture } from '../testing/photos';
import { publish } from '../testing/signups';
import { expect, test } from './support/fixtures';

test('she fills in what a newcomer would miss, and an open page follows', async ({
  page,
  api,
  signIn,
  openPhone,
}) => {
  const { term } = await addClassToday(api);
  await addClass(api, term, { name: 'Private lesson', listed: false });
  const visitor = await openPhone();
  await visitor.goto(await publish(api));
  const press = (name: string | RegExp): Promise<void> =>
    page.getByRole('button', { name }).click();
  await signIn();
  await press('Settings');
  await press(/^Public schedule/);
  await expect(page.getByText('Missing')).toHaveCount(4);
  await expect(page.getByRole('button', { name: /^Private lesson/ })).toHaveCount(0);

  const chooser = page.waitForEvent('filechooser');
  await press(/^Photo or logo/);
  const buffer = await plainPicture('teal', 900, 1200);
  await (await chooser).setFiles({ name: 'me.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('img', { name: 'Photo or logo' }).first()).toBeVisible();
  await expect(visitor.locator('.banner img')).toHaveJSProperty('naturalWidth', 256);

  await press(/^Contact/);
  await page.getByLabel('How to reach you').fill('Text 07700 900123');
  await press('Save');
  await expect(visitor.getByRole('link', { name: '07700 900123' })).toBeAttached();
  await expect(page.getByText('Missing')).toHaveCount(2);

  await press(/^Pilates \(Wed\)/);
  await page.getByLabel('Address').last().fill('1 High Street');
  await page.getByLabel('Description').last().fill('Gentle, for beginners.');
  await press('Save');
  await expect(visitor.getByRole('link', { name: /^Map of.*1 High Street/ })).toBeAttached();
  await expect(page.getByText('Preview')).toBeVisible();
  await expect(page.getByText('A newcomer would ask')).toHaveCount(0);

  await press(/^Photo or logo/);
  await press('Remove it');
  await expect(visitor.locator('.banner img')).toHaveCount(0);
});
