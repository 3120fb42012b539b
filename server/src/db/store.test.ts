import { clientApi } from '@studio/core';
import { range } from 'lodash-es';
import { expect, it } from 'vitest';

import { createClient } from '../features/clients/clients';
import { useTestServer } from '../testing';

const server = await useTestServer();

it('undoes a failed write alone, whatever is committed with it', async () => {
  const { api, studio } = await server.signUp();
  const outcomes = await Promise.allSettled(
    range(100).map((n) =>
      server.services.store.write(studio.id, async (scope) => {
        await createClient(scope, { first_name: String(n) });
        if (n % 3 === 0) throw new Error(`write ${n}`);
        return n;
      }),
    ),
  );
  expect(outcomes).toMatchObject(
    range(100).map((n) => (n % 3 === 0 ? { reason: { message: `write ${n}` } } : { value: n })),
  );
  const { items } = await api(clientApi.list, { query: {} });
  expect(new Set(items.map(({ first_name }) => Number(first_name)))).toEqual(
    new Set(range(100).filter((n) => n % 3 > 0)),
  );
});

it("confines updates, deletes, joins and subqueries to the handle's studio", async () => {
  const { store } = server.services;
  const [ours, theirs] = [await server.signUp(), await server.signUp()];
  const id = '7b0c1f0e-8a3d-4c57-9d0b-2f6a7e1c9ab4';
  await ours.api(clientApi.create, { body: { id, first_name: 'Ours' } });
  const untouched = await theirs.api(clientApi.create, { body: { id, first_name: 'Theirs' } });

  const seen = await store.write(ours.studio.id, async ({ db }) => {
    const rows = await db
      .selectFrom('clients')
      .innerJoin('clients as twin', 'twin.id', 'clients.id')
      .select((eb) => [
        'twin.first_name',
        eb.selectFrom('clients').select(eb.fn.countAll().as('n')).as('count'),
      ])
      .where((eb) => eb('twin.first_name', '=', 'Ours').or('twin.first_name', '=', 'Theirs'))
      .execute();
    await db.updateTable('clients').set({ notes: 'changed' }).execute();
    await db.deleteFrom('clients').execute();
    return rows;
  });
  expect(seen).toEqual([{ first_name: 'Ours', count: 1 }]);
  expect(await theirs.api(clientApi.get, { id })).toEqual(untouched);
});
