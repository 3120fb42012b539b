import { accountApi, clientApi } from '@studio/core';
import { expect, it, vi } from 'vitest';

import { addClassToday, publishForm, useTestServer } from '../../testing';
import { keepHouse } from '../../workflows/housekeeping';
import { openStudio } from '../../workflows/studio';

const server = await useTestServer();
const { store } = server.services;

it('is out of reach before it is erased, and erased after an interruption', async () => {
  const { api, studio } = await server.signUp();
  await addClassToday(api);
  const form = await publishForm(api);
  const pages = [form.url, (await api(accountApi.getStudio)).public_url];
  const statuses = () => Promise.all(pages.map(async (url) => (await fetch(url)).status));
  const clients = store.shared
    .selectFrom('clients')
    .select('id')
    .where('studio_id', '=', studio.id);
  expect(await statuses()).toEqual([200, 200]);

  vi.spyOn(store, 'erase').mockResolvedValueOnce();
  await api(accountApi.deleteStudio);

  expect(await clients.execute()).not.toEqual([]);
  expect(await statuses()).toEqual([404, 404]);
  await expect(api(clientApi.list, { query: {} })).rejects.toMatchObject({ status: 401 });
  await expect(store.write(studio.id, () => Promise.resolve())).rejects.toMatchObject({
    status: 401,
  });
  expect((await openStudio(server.services, studio.owner_email)).id).not.toBe(studio.id);

  await keepHouse(server.services);
  expect(await clients.execute()).toEqual([]);
  expect(
    await store.shared.selectFrom('studios').select('id').where('id', '=', studio.id).execute(),
  ).toEqual([]);
});
