import { randomUUID } from 'node:crypto';

import { accountApi, mcpScopes, mcpTokenApi } from '@studio/core';
import { expect, test } from 'vitest';

import { addClassToday, apiCaller, TODAY, useTestServer } from '../testing';
import { connectAssistant } from '../testing/assistant';

const server = await useTestServer();

test('acceptance check 11: a tool called with a revoked token is unauthorized', async () => {
  const { api } = await server.signUp();
  const { issued, use } = await connectAssistant(api);
  expect(await use('list_sessions')).toMatchObject({ items: [] });

  expect((await api(mcpTokenApi.revoke, { id: issued.id })).revoked).toBe(true);

  await expect(use('list_sessions')).rejects.toMatchObject({
    code: 401,
    message: expect.stringContaining('unauthorized') as string,
  });
});

test('a token is shown once, is stored only as a hash, and records its last use', async () => {
  const { token } = await server.signUp();
  const api = apiCaller(server.url, token, { 'idempotency-key': 'k1' });

  const { issued } = await connectAssistant(api, ['read']);

  const { items } = await api(mcpTokenApi.list, { query: {} });
  expect(issued.last_used_at).toBeNull();
  expect(items).toMatchObject([
    { scopes: ['read'], last_used_at: expect.stringContaining(TODAY) as string },
  ]);
  const { shared } = server.services.store;
  const stored = [
    await shared.selectFrom('mcp_tokens').selectAll().execute(),
    await shared.selectFrom('idempotency_keys').selectAll().execute(),
  ];
  expect(JSON.stringify([items, stored])).not.toContain(issued.token);
});

test('a repeated request under the same id makes no second token', async () => {
  const { api } = await server.signUp();
  const body = { id: randomUUID(), label: 'Laptop', scopes: [...mcpScopes] };
  await api(mcpTokenApi.create, { body });

  await expect(api(mcpTokenApi.create, { body })).rejects.toMatchObject({
    status: 409,
    code: 'already_issued',
  });
  expect((await api(mcpTokenApi.list, { query: {} })).items).toMatchObject([{ id: body.id }]);
});

test.each(mcpScopes)('without the %s scope, its tools refuse and name it', async (missing) => {
  const { api } = await server.signUp();
  const { client, use } = await connectAssistant(
    api,
    mcpScopes.filter((scope) => scope !== missing),
  );
  const id = randomUUID();
  const anyInput = {
    ...{ term_id: id, session_id: id, client_id: id, preview_id: id, recipient_count: 1 },
    ...{ name: 'Yoga', weekday: 'monday', start_time: '09:00', duration_min: 60, capacity: 5 },
    ...{ drop_in_price: 5, term_price: 50 },
    ...{ channel: 'sms', audience: { type: 'term', id }, body: 'Hello' },
  };
  const { tools } = await client.listTools();
  const guarded = tools.filter(({ description }) => description?.includes(`the ${missing} scope`));

  expect(guarded).toHaveLength({ read: 9, 'classes:write': 1, 'messages:send': 2 }[missing]);
  for (const { name, annotations } of guarded) {
    await expect(use(name, anyInput)).rejects.toThrow(`lacks the ${missing} scope`);
    expect(annotations?.readOnlyHint).toBe(missing === 'read');
  }
});

test('a token reaches only its own studio, only through /mcp, and ends with the account', async () => {
  const other = await server.signUp();
  const { session } = await addClassToday(other.api);
  const { api } = await server.signUp();
  const { issued, use } = await connectAssistant(api);

  expect(await use('find_clients')).toMatchObject({ items: [] });
  await expect(use('session_attendance', { session_id: session.id })).rejects.toThrow('not found');
  await expect(other.api(mcpTokenApi.revoke, { id: issued.id })).rejects.toMatchObject({
    status: 404,
  });
  await expect(apiCaller(server.url, issued.token)(accountApi.getStudio)).rejects.toMatchObject({
    status: 401,
  });
  await api(accountApi.deleteStudio);
  await expect(use('find_clients')).rejects.toMatchObject({ code: 401 });
});

test('the endpoint refuses no token, a sign-in token, another origin and other methods', async () => {
  const { api, token } = await server.signUp();
  const { issued } = await connectAssistant(api);
  const authorization = `Bearer ${issued.token}`;
  const ask = (method: string, headers: Record<string, string>): Promise<Response> =>
    fetch(issued.url, { method, headers });

  expect((await ask('POST', {})).headers.get('www-authenticate')).toMatch(
    /^Bearer resource_metadata=/,
  );
  expect((await ask('POST', { authorization: `Bearer ${token}` })).status).toBe(401);
  expect((await ask('POST', { authorization, origin: 'https://example.com' })).status).toBe(403);
  expect((await ask('GET', { authorization })).status).toBe(405);
  expect((await ask('DELETE', { authorization })).status).toBe(405);
});
