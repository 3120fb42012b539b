import { addClass, addClassToday } from '../testing/arrange';
import { plainPicture } from '../testing/photos';
import { publish } from '../testing/signups';
import { press, textbox } from './support/controls';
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
  await signIn();
  await press(page, 'Settings');
  await press(page, /^Public schedule/);
  await expect(page.getByText('Missing')).toHaveCount(4);
  await expect(page.getByRole('button', { name: /^Private lesson/ })).toHaveCount(0);

  const chooser = page.waitForEvent('filechooser');
  await press(page, /^Photo or logo/);
  const buffer = await plainPicture('teal', 900, 1200);
  await (await chooser).setFiles({ name: 'me.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('img', { name: 'Photo or logo' }).first()).toBeVisible();
  await expect(visitor.locator('.banner img')).toHaveJSProperty('naturalWidth', 256);

  await press(page, /^Contact/);
  await textbox(page, 'How to reach you').fill('Text 07700 900123');
  await press(page, 'Save');
  await expect(visitor.getByRole('link', { name: '07700 900123' })).toBeAttached();
  await expect(page.getByText('Missing')).toHaveCount(2);

  await press(page, /^Pilates \(Wed\)/);
  await textbox(page, 'Address').fill('1 High Street');
  await textbox(page, 'Description').fill('Gentle, for beginners.');
  await press(page, 'Save');
  await expect(visitor.getByRole('link', { name: /^Map of.*1 High Street/ })).toBeAttached();
  await expect(page.getByText('Preview')).toBeVisible();
  await expect(page.getByText('A newcomer would ask')).toHaveCount(0);

  await press(page, /^Photo or logo/);
  await press(page, 'Remove it');
  await expect(visitor.locator('.banner img')).toHaveCount(0);
});
