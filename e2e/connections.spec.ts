import { AxeBuilder } from '@axe-core/playwright';
import { mcpTokenApi } from '@studio/core';

import { SigningInAssistant } from '../server/src/testing/signing-in-assistant';
import { button, press, pressEach, textbox } from './support/controls';
import { expect, test } from './support/fixtures';

test('acceptance check 11: a token made and revoked in the app is unauthorized', async ({
  page,
  account,
  request,
  signIn,
}) => {
  await signIn();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Connections/ }).click();
  await page.getByRole('button', { name: 'New connection' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Laptop');
  await page.getByRole('button', { name: 'Create token' }).click();
  const token = await page.getByText(/^mcp_/).innerText();
  await page.getByRole('button', { name: 'Close' }).last().click();
  const callTool = (): ReturnType<typeof request.post> =>
    request.post('/mcp', {
      headers: { authorization: `Bearer ${token}`, accept: 'application/json, text/event-stream' },
      data: {
        jsonrpc: '2.0',
        id: 1,
        method: 'tools/call',
        params: { name: 'list_classes', arguments: {} },
      },
    });
  expect(await (await callTool()).text()).toContain(account.studio.name);

  await page.getByRole('button', { name: 'Revoke Laptop' }).click();
  await page.getByRole('button', { name: 'Revoke', exact: true }).click();

  await expect(page.getByText('Revoked')).toBeVisible();
  await expect(page.getByText(/^Last used/)).toBeVisible();
  expect((await callTool()).status()).toBe(401);
});

test('a lost reply leaves one token, which the list shows', async ({ page, api, signIn }) => {
  await signIn();
  await pressEach(page, 'Settings', /^Connections/, 'New connection');
  await textbox(page, 'Name').fill('Laptop');
  // Under the stand-in's own fault, whether the browser resends depends on the socket it used.
  await page.route(
    '/mcp-tokens',
    async (route) => {
      await route.fetch();
      await route.abort('connectionreset');
    },
    { times: 1 },
  );
  await pressEach(page, 'Create token', 'Retry');

  await expect(page.getByText('Revoke it and create another.')).toBeVisible();
  await press(page, 'OK');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button(page, 'Revoke Laptop')).toBeVisible();
  expect((await api(mcpTokenApi.list, { query: {} })).items).toHaveLength(1);
});

test('an assistant given the address is let in from its sign-in page, and listed', async ({
  page,
  account,
  standIn,
  email,
  signIn,
  openPhone,
}) => {
  await signIn();
  await pressEach(page, 'Settings', /^Connections/);
  const address = await page.getByText(/\/mcp$/).innerText();
  // Another origin, as a real assistant's is, though the same server answers it.
  const returnTo = `${standIn.url.replace('127.0.0.1', 'localhost')}/health`;
  const assistant = new SigningInAssistant(address, returnTo);

  const browser = await openPhone();
  await browser.goto((await assistant.askToSignIn()).href);
  await textbox(browser, 'The email you sign in with').fill(email);
  const code = await standIn.codeSentBy(email, () => press(browser, 'Email me a code'));
  await textbox(browser, 'Code').fill(code);
  await browser.getByRole('checkbox', { name: 'Create classes' }).check();
  expect((await new AxeBuilder({ page: browser }).analyze()).violations).toEqual([]);
  await press(browser, 'Allow');
  await browser.waitForURL(`${returnTo}?code=*`);

  const client = await assistant.finishSignIn(browser.url());
  const listed = await client.callTool({ name: 'list_classes', arguments: {} });
  expect(JSON.stringify(listed)).toContain(account.studio.name);
  await client.close();
  await expect(button(page, 'Revoke Helpful')).toBeVisible();
  await expect(page.getByText('Create classes')).toBeVisible();
});
