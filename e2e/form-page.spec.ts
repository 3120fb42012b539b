import { AxeBuilder } from '@axe-core/playwright';
import type { FrameLocator, Page } from '@playwright/test';
import { bookingApi, clientApi, formApi, READY_MADE_INTAKE } from '@studio/core';

import { addClassToday } from '../testing/arrange';
import { pendingRequests, publishForm } from '../testing/signups';
import { expect, test } from './support/fixtures';

async function giveDetails(on: Page | FrameLocator, phone = '07700 900123'): Promise<void> {
  await on.getByLabel('First name').fill('Maya');
  await on.getByLabel('Last name').fill('Thornton');
  await on.getByLabel('Mobile number').fill(phone);
}

test('a visitor asks for the rest of the term, at the price shown', async ({ page, api }) => {
  const { session, template } = await addClassToday(api);
  await page.goto(`${(await publishForm(api)).url}?session=${session.id}`);
  await expect(
    page.getByRole('radio', { name: /One session £8.50 Wed 10 Feb, 18:00/ }),
  ).toBeChecked();
  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(3);
  await expect(page.getByText('Your instructor will confirm your place.')).toBeVisible();

  await page.getByRole('radio', { name: /Rest of term £70.00/ }).check();
  await giveDetails(page);
  await page.getByRole('button', { name: 'Ask for a place' }).click();
  await expect(page.getByRole('heading', { name: 'Request sent' })).toBeVisible();
  await page.reload();
  expect(await pendingRequests(api)).toMatchObject([
    { client_name: 'Maya Thornton', class_id: template.id, session_id: null },
  ]);
});

test('the button joins the waiting list when the chosen place is full', async ({ page, api }) => {
  const { session, sessions } = await addClassToday(api, { enrolled: 0, capacity: 1 });
  const { id: client_id } = await api(clientApi.create, { body: { first_name: 'Amy' } });
  await api(bookingApi.create, {
    body: { client_id, type: 'drop_in', session_id: sessions[3]?.id },
  });
  await page.goto(`${(await publishForm(api)).url}?session=${session.id}`);
  await expect(page.getByRole('button')).toHaveAccessibleName('Ask for a place');

  await page.getByRole('radio', { name: /Rest of term.*Full/ }).check();
  await giveDetails(page);
  await page.getByRole('button', { name: 'Join the waiting list' }).click();
  await expect(page.getByRole('heading', { name: 'This class is full for now' })).toBeVisible();
});

test('all five kinds of answer survive a mistake elsewhere', async ({ page, api }) => {
  await page.goto((await api(formApi.create, { body: READY_MADE_INTAKE })).url);
  await giveDetails(page, '0770');
  await page.getByLabel('Date of birth').fill('1990-04-23');
  await page
    .getByRole('radiogroup', { name: /doctor/ })
    .getByLabel('No')
    .check();
  await page.getByLabel('Hours of exercise').fill('2,5');
  await page.getByLabel('Emergency contact').fill('Sam\n07700 900456');
  await page.getByLabel('Signature').fill('Maya Thornton');
  await page.getByLabel('By text message').check();
  await page.getByRole('button', { name: 'Send' }).click();

  const phone = page.getByLabel('Mobile number');
  await expect(phone).toHaveAccessibleDescription(/Check the phone number/);
  await page.getByRole('alert').getByRole('link', { name: 'Mobile number' }).click();
  await expect(phone).toBeFocused();
  await phone.fill('07700 900123');
  await page.getByRole('button', { name: 'Send' }).click();

  await expect(page.getByRole('heading', { name: 'Thank you' })).toBeVisible();
  expect((await api(formApi.listResponses, { query: {} })).items).toMatchObject([
    {
      answers: {
        born: '1990-04-23',
        doctor: false,
        weekly: 2.5,
        emergency: 'Sam\n07700 900456',
        signature: 'Maya Thornton',
      },
    },
  ]);
  expect((await api(clientApi.list, { query: {} })).items).toMatchObject([
    { source: 'self', sms_opt_in: true },
  ]);
});

test("it works in another site's frame, with no scripts or cookies", async ({ page, api }) => {
  const { session } = await addClassToday(api);
  const { url } = await publishForm(api);
  // This sandbox gives the frame an origin of its own, which may keep nothing and run nothing.
  await page.setContent(
    `<iframe sandbox="allow-forms" src="${url}" width="380" height="800"></iframe>`,
  );
  const frame = page.frameLocator('iframe');
  await frame.getByRole('combobox').selectOption(`session=${session.id}`);
  await giveDetails(frame);
  await frame.getByRole('button', { name: 'Send' }).click();

  await expect(frame.getByRole('heading', { name: 'Request sent' })).toBeVisible();
  await expect(frame.getByRole('link')).toHaveAttribute('href', /\/embed$/);
  expect(await pendingRequests(api)).toMatchObject([{ session_id: session.id }]);
  expect(await page.context().cookies()).toEqual([]);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing, and nothing overflows 320 pixels, in ${colorScheme}`, async ({
    page,
    api,
  }) => {
    const { session } = await addClassToday(api, { capacity: 3 });
    const { fields } = READY_MADE_INTAKE;
    const { url } = await api(formApi.update, {
      id: (await publishForm(api)).id,
      body: { fields },
    });
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 320, height: 640 });
    const expectSound = async (): Promise<void> => {
      expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
      expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
    };

    for (const suffix of [
      '0',
      '?token=old',
      `/sent?session=${session.id}`,
      `?session=${session.id}`,
    ]) {
      await page.goto(url + suffix);
      await expectSound();
    }
    await page.evaluate('document.forms[0].submit()');
    await expect(page.getByRole('alert')).toContainText('Choose yes or no.');
    await expectSound();
  });
}
