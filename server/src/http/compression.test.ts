import { expect, it } from 'vitest';

import { addClients, useTestServer } from '../testing';

const server = await useTestServer();

it.each([
  ['br, gzip', 'br'],
  ['gzip', 'gzip'],
  ['identity', null],
])('sends a long reply to a caller that takes %s as %s', async (accepted, encoding) => {
  const { api, token } = await server.signUp();
  await addClients(api, 10);
  const headers = { authorization: `Bearer ${token}`, 'accept-encoding': accepted };
  const response = await fetch(`${server.url}/clients`, { headers });
  expect(response.headers.get('content-encoding')).toBe(encoding);
  expect(response.headers.get('cache-control')).toBe('no-store');
  expect(await response.json()).toHaveProperty('items.length', 10);
});
