import { attendanceApi, clientApi, packApi } from '@studio/core';
import { expect, it } from 'vitest';

import { addClassToday, addClient, sellPack, useTestServer } from '../testing';

const server = await useTestServer();

it.each([
  ['drop_in', 5],
  ['pack', 4],
] as const)('a deleted client stays on the register they attended by %s', async (book_as, left) => {
  const { api } = await server.signUp();
  const { sessions } = await addClassToday(api, { enrolled: 0 });
  const session_id = String(sessions[0]?.id);
  const { id: client_id } = await addClient(api);
  const pack = await sellPack(api, client_id, 5);
  await api(attendanceApi.mark, { body: { session_id, client_id, present: true, book_as } });

  await api(clientApi.remove, { id: client_id });

  const { entries } = await api(attendanceApi.register, { id: session_id });
  expect(entries).toMatchObject([{ client: { id: client_id }, present: true }]);
  expect(await api(packApi.get, { id: pack.id })).toMatchObject({ sessions_left: left });
});
