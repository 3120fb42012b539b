import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { addClient, onPostgres, useTestServer } from '../testing';
import { CHILDLESS } from './footprint';
import { writesSince } from './recent-writes';
import type { Scope } from './store';

const server = await useTestServer();
const { store } = server.services;

it('notes the rows that a query names, and owns up when it cannot tell', async () => {
  const { api, studio } = await server.signUp();
  const { id } = await addClient(api);
  async function footprintOf(work: (scope: Scope) => Promise<unknown>): Promise<unknown> {
    const written = await store.write(studio.id, (scope) => work(scope).then(() => scope.studio));
    return (await writesSince(store.scope(written).db, written, written.revision - 1))?.[0];
  }
  const noting = ({ db }: Scope) => db.updateTable('clients').set({ notes: 'Knee' });

  expect(await footprintOf((scope) => noting(scope).where('id', 'in', [id]).execute())).toEqual({
    tables: ['clients'],
    clients: [id],
    sessions: [],
    people: [id],
  });
  expect(
    await footprintOf((scope) => noting(scope).where('id', '=', studio.id).execute()),
  ).toMatchObject({ tables: [] });
  expect(
    await footprintOf((scope) => noting(scope).where('id', '!=', studio.id).execute()),
  ).toMatchObject({ tables: ['clients'], clients: null });
  expect(
    await footprintOf(({ shared }) =>
      sql`update clients set notes = '' where id = ${id}`.execute(shared),
    ),
  ).toMatchObject({ tables: null });
});

it.skipIf(onPostgres)('counts as childless only tables that nothing refers to', async () => {
  const { rows } = await sql<{ parent: string }>`
    select keys."table" as parent
    from sqlite_schema, pragma_foreign_key_list(sqlite_schema.name) as keys`.execute(store.shared);
  expect(rows).toContainEqual({ parent: 'clients' });
  expect(rows.filter(({ parent }) => CHILDLESS.has(parent))).toEqual([]);
});
