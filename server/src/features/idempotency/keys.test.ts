import { addMs, attendanceApi, clientApi, DAY_MS } from '@studio/core';
import { expect, it } from 'vitest';

import {
  addClassToday,
  addClient,
  type Api,
  apiCaller,
  sendJson,
  START,
  type TestAccount,
  useTestServer,
} from '../../testing';

const server = await useTestServer();

function withKey({ token }: TestAccount, key: string): Api {
  return apiCaller(server.url, token, { 'idempotency-key': key });
}

it('does the work once for repeats, even sent together', async () => {
  const account = await server.signUp();
  const replies = await Promise.all([1, 2, 3].map(() => addClient(withKey(account, 'k'))));
  const { items } = await account.api(clientApi.list, { query: {} });
  expect(replies).toEqual([...items, ...items, ...items]);
});

it('does the work once when the first reply is lost', async () => {
  const account = await server.signUp();
  await sendJson('POST', `${server.url}/stand-in/faults`, {
    body: { mode: 'lose_reply', path: '/clients', count: 1 },
  });
  await expect(addClient(withKey(account, 'k'))).rejects.toThrow('fetch failed');
  const { items } = await account.api(clientApi.list, { query: {} });
  expect([await addClient(withKey(account, 'k'))]).toEqual(items);
});

it('refuses the same key with another body, within one studio and for 30 days', async () => {
  const [one, other] = [await server.signUp(), await server.signUp()];
  await addClient(withKey(one, 'k'));
  const different = { first_name: 'Other' };
  await expect(addClient(withKey(one, 'k'), different)).rejects.toMatchObject({ status: 422 });
  expect(await addClient(withKey(other, 'k'), different)).toMatchObject(different);
  await server.travelTo(addMs(START, 31 * DAY_MS));
  expect(await addClient(withKey(one, 'k'), different)).toMatchObject(different);
});

it('does not remember a refusal', async () => {
  const account = await server.signUp();
  const { session } = await addClassToday(account.api, { enrolled: 0 });
  const id = '7b0c1f0e-8a3d-4c57-9d0b-2f6a7e1c9ab4';
  const body = {
    session_id: session.id,
    client_id: id,
    present: true,
    book_as: 'drop_in',
  } as const;
  await expect(withKey(account, 'k')(attendanceApi.mark, { body })).rejects.toMatchObject({
    status: 404,
  });
  await addClient(account.api, { id });
  expect(await withKey(account, 'k')(attendanceApi.mark, { body })).toMatchObject({
    present: true,
  });
});
