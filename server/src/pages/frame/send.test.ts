import { expect, it } from 'vitest';

import { useTestServer } from '../../testing';

const server = await useTestServer();

it.each([
  ['text/html', 'Check the link'],
  ['*/*', '"code":"not_found"'],
])('answers an unknown address as a caller that accepts %s can read it', async (accept, words) => {
  const response = await fetch(`${server.url}/pubic/willow`, { headers: { accept } });
  expect(response.status).toBe(404);
  expect(await response.text()).toContain(words);
});
