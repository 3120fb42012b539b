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
