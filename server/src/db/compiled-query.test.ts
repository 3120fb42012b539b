import { expect, it } from 'vitest';

import { addClient, useTestServer } from '../testing';
import { studioQuery } from './compiled-query';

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
