import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';

import { addClient, onPostgres, useTestServer } from '../testing';
import { compiledQuery, studioQuery } from './compiled-query';

const server = await useTestServer();

const clientsNamed = studioQuery((db, { name }: { name: string }) =>
  db.selectFrom('clients').select('id').where('first_name', '=', name),
);

it("serves each studio its own rows, even for a value that reads like a placeholder's name", async () => {
  for (const name of ['Zara', 'Zara', ':studioId']) {
    const { api, studio } = await server.signUp();
    const { id } = await addClient(api, { first_name: name });
    await addClient(api, { first_name: 'Other' });
    const found = await server.services.store.write(studio.id, (scope) =>
      clientsNamed(scope, { name }),
    );
    expect(found).toEqual([{ id }]);
  }
});

it("writes the code's constants into the text, and binds every value it is given", async () => {
  const { shared } = server.services.store;
  const ran = vi.spyOn(shared, 'executeQuery');
  const named = compiledQuery((db, { name }: { name: string }) =>
    db
      .selectFrom('studios')
      .select('id')
      .where('name', '=', name)
      .where('about', '=', "It's")
      .limit(1),
  );
  expect(await named(shared, { name: "' or 1 = 1 --" })).toEqual([]);
  expect(ran.mock.lastCall?.[0]).toMatchObject({
    sql: expect.stringContaining(`"about" = 'It''s' limit 1`) as string,
    parameters: ["' or 1 = 1 --"],
  });
  ran.mockRestore();
});

it.runIf(onPostgres)('keeps a compiled query prepared on its connection', async () => {
  const { studio } = await server.signUp();
  const { rows } = await server.services.store.write(studio.id, async (scope) => {
    await clientsNamed(scope, { name: 'Zara' });
    await clientsNamed(scope, { name: 'Other' });
    return sql`
      select name from pg_prepared_statements
      where statement like 'select "id" from "clients"%"first_name" = $%'`.execute(scope.shared);
  });
  expect(rows).toHaveLength(1);
});
