import { accountApi, classApi, clientApi, contactApi, formApi, termApi } from '@studio/core';
import { range, times } from 'lodash-es';
import { expect, it, onTestFinished, vi } from 'vitest';

import { addClient, addDraftTerm, type Api, useTestServer } from './testing';

const server = await useTestServer({ adjust: (env) => ({ ...env, rateLimits: true }) });

type Add = (n: number) => Promise<unknown>;

/** How many a new studio starts with, and how to add one. */
type Filler = (api: Api) => Promise<[number, Add]>;

const FILLERS: [string, number, Filler][] = [
  ['terms', 500, (api) => Promise.resolve([0, () => addDraftTerm(api)])],
  [
    'classes in a term',
    200,
    async (api) => {
      const { id: term_id } = await addDraftTerm(api);
      const slot = { term_id, weekday: 1, start_time: '18:00', duration_min: 60, capacity: 10 };
      const prices = { drop_in_price: 8, term_price: 80 };
      return [0, (n) => api(classApi.create, { body: { ...slot, ...prices, name: String(n) } })];
    },
  ],
  [
    'forms',
    100,
    async (api) => [
      (await api(formApi.list, { query: {} })).items.length,
      (n) => api(formApi.create, { body: { title: String(n), kind: 'intake', fields: [] } }),
    ],
  ],
  [
    'links',
    50,
    (api) =>
      Promise.resolve([
        1,
        (n) => api(accountApi.updateStudio, { body: { public_slug: `link-${n}` } }),
      ]),
  ],
];

it.each(FILLERS)('takes %s up to %i, however many arrive at once', async (_, limit, filler) => {
  const [existing, add] = await filler((await server.signUp()).api);
  for (const n of range(existing, limit - 5)) await add(n);
  const last = await Promise.allSettled(range(limit - 5, limit + 1).map(add));
  expect(last.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { status: 409, code: 'limit_reached', limit } },
  ]);
});

function importOf(api: Api, count: number, first_name = 'Amy'): Promise<unknown> {
  return api(contactApi.import, { body: { contacts: times(count, () => ({ first_name })) } });
}

it('refuses an import of over 5,000 contacts or 8 MB, and adds nobody', async () => {
  const { api } = await server.signUp();
  await expect(importOf(api, 5001)).rejects.toThrow('at most 5000 contacts');
  await expect(importOf(api, 4500, 'x'.repeat(2000))).rejects.toMatchObject({
    status: 413,
    limit: 8 * 1024 * 1024,
  });
  expect((await api(clientApi.list, { query: {} })).items).toEqual([]);
});

it('refuses whole the import that would pass 50,000 clients', async () => {
  const { api } = await server.signUp();
  for (const count of [...times(9, () => 5000), 4999]) await importOf(api, count);
  const full = { status: 409, code: 'limit_reached', limit: 50_000 };
  await expect(importOf(api, 2)).rejects.toMatchObject(full);
  await addClient(api);
  await expect(addClient(api)).rejects.toMatchObject(full);
});

it('refuses a page of over 500', async () => {
  const { api } = await server.signUp();
  await expect(api(termApi.list, { query: { limit: 501 } })).rejects.toMatchObject({ status: 422 });
});

it('refuses a studio its 12,001st request of a minute, and serves the others', async () => {
  const [busy, quiet] = [await server.signUp(), await server.signUp()];
  // The count is kept by the clock, which must not reach the next minute on a slow machine.
  vi.setSystemTime(Date.now());
  onTestFinished(() => void vi.useRealTimers());
  const headers = { authorization: `Bearer ${busy.token}` };
  // Signing up made the first.
  for (let made = 1; made < 11_999; made++) await server.app.inject({ url: '/studio', headers });
  await busy.api(accountApi.getStudio);
  await expect(busy.api(accountApi.getStudio)).rejects.toMatchObject({
    status: 429,
    limit: 12_000,
  });
  expect(await quiet.api(accountApi.getStudio)).toEqual(quiet.studio);
});
