import type { Page } from '@playwright/test';
import { formApi, READY_MADE_INTAKE } from '@studio/core';
import jsQR from 'jsqr';
import sharp from 'sharp';

import { addClients } from '../testing/arrange';
import { openTab, pressEach } from './support/controls';
import { expect, test } from './support/fixtures';

async function openForms(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Clients' }).click();
  await page.getByRole('button', { name: 'Forms', exact: true }).click();
}

test('a form is built with its questions in the chosen order', async ({ page, api, signIn }) => {
  await signIn();
  await openForms(page);
  await page.getByRole('button', { name: 'New form' }).click();
  await page.getByRole('button', { name: /Blank form/ }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Workshop');
  await page.getByRole('button', { name: 'Add a question' }).click();
  await page.getByRole('textbox', { name: 'Question 1' }).fill('Any injuries?');
  await page.getByRole('switch', { name: 'Health alert' }).click();
  await page.getByRole('button', { name: 'Add a question' }).click();
  await page.getByRole('button', { name: 'Answer, Text' }).last().click();
  await page.getByRole('radio', { name: 'Yes or no' }).click();
  await page.getByRole('switch', { name: 'Required' }).last().click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('This is required.')).toBeVisible();

  await page.getByRole('button', { name: 'Move question 2 up' }).click();
  await page.getByRole('textbox', { name: 'Question 1' }).fill('Bringing a mat?');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('img', { name: 'QR code for Workshop' })).toBeVisible();
  expect((await api(formApi.list, { query: {} })).items[1]?.fields).toMatchObject([
    { label: 'Bringing a mat?', type: 'yes_no', required: true },
    { label: 'Any injuries?', type: 'text', required: false, flag: true },
  ]);

  await page.getByRole('button', { name: /Edit form/ }).click();
  await page.getByRole('button', { name: 'Remove question 1' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Edit form, 1 question' })).toBeVisible();
  await page.getByRole('button', { name: 'Delete form' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('button', { name: /^Sign up,/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Workshop/ })).toBeHidden();
});

test("a saved QR image decodes to the form's link", async ({ page, api, signIn }) => {
  const [form] = (await api(formApi.list, { query: {} })).items;
  await signIn();
  await openForms(page);
  await page.getByRole('button', { name: /^Sign up,/ }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save QR' }).click();

  const image = sharp(await (await download).path());
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  expect(jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data).toBe(String(form?.url));
});

test('answers sent by a personal link show on the client, and outlive the form', async ({
  page,
  api,
  signIn,
  openPhone,
}) => {
  await addClients(api, 1);
  const fields = READY_MADE_INTAKE.fields.filter(({ key }) => key === 'born');
  const form = await api(formApi.create, { body: { ...READY_MADE_INTAKE, fields } });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn();
  await page.getByRole('tab', { name: 'Clients' }).click();
  await page.getByRole('button', { name: /^Amy Adams/ }).click();
  await page.getByRole('button', { name: 'More', exact: true }).click();
  await page.getByRole('button', { name: /Send intake form/ }).click();
  await expect(page.getByRole('status')).toContainText('Link copied');
  const message = await page.evaluate<string>('navigator.clipboard.readText()');

  const amy = await openPhone();
  await amy.goto(message.slice(message.indexOf('http')));
  await amy.getByLabel('First name').fill('Amelia');
  await amy.getByLabel('Date of birth').fill('1990-04-23');
  await amy.getByRole('button', { name: 'Send' }).click();
  const samePerson = amy.getByRole('radiogroup', { name: /the person the link was sent to/ });
  await samePerson.getByRole('radio', { name: 'Yes' }).check();
  await amy.getByRole('button', { name: 'Send' }).click();
  await expect(amy.getByRole('heading', { name: 'Thank you' })).toBeVisible();
  await api(formApi.remove, { id: form.id });

  await page.reload();
  await page.getByRole('tab', { name: 'Clients' }).click();
  await page.getByRole('button', { name: /^Amelia Adams/ }).click();
  await expect(
    page.getByRole('button', { name: 'Health questionnaire, 10 Feb 2027' }),
  ).toBeVisible();
  await expect(page.getByText('23 Apr 1990')).toBeVisible();
  await pressEach(page, 'Delete these answers', 'Delete');
  await expect(page.getByText('23 Apr 1990')).toBeHidden();
});

test("a studio's first intake form goes to the client it was made for", async ({
  page,
  api,
  signIn,
}) => {
  await addClients(api, 1);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn();
  await openTab(page, 'Clients');
  await pressEach(page, /^Amy Adams/, 'More', 'Send intake form', 'Make one', 'Save and send');
  await expect(page.getByRole('heading', { name: 'Amy Adams' })).toBeVisible();
  await expect(page.getByRole('status')).toContainText('Paste it into a message to Amy');
});
