import {
  accountApi,
  attendanceApi,
  clientApi,
  creditApi,
  clientPageApi,
  type Endpoint,
  formApi,
  mcpTokenApi,
  messageApi,
  paymentApi,
  publicApi,
  signupApi,
  seatApi,
} from '@studio/core';
import fc from 'fast-check';
import { cloneDeep, get, invert, once, set } from 'lodash-es';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { rehearse } from '../db/rehearse';
import {
  addClassToday,
  addClient,
  fillIn,
  pendingRequests,
  publishForm,
  sellPack,
  type TestAccount,
  useTestServer,
} from '../testing';
import {
  acceptableRequests,
  needsArranging,
  withEveryRouteOpen,
} from '../testing/acceptable-requests';
import {
  endpoints,
  type Ids,
  type SampleRequest,
  sampleRequests,
  type Slot,
  slotsOf,
} from '../testing/contract-samples';
import { settled } from '../testing/messaging';

const server = await useTestServer({ adjust: withEveryRouteOpen });

const OPEN: Endpoint[] = [
  accountApi.requestCode,
  accountApi.verify,
  creditApi.appStoreNotification,
  formApi.submit,
  publicApi.schedule,
];
const guarded = endpoints.filter((endpoint) => !OPEN.includes(endpoint));
const titled = (list: Endpoint[]) =>
  list.map((endpoint) => [`${endpoint.method} ${endpoint.path}`, endpoint] as const);

/** A studio that has one of everything. */
async function furnished(): Promise<TestAccount & { ids: Ids }> {
  const account = await server.signUp();
  const { api, studio } = account;
  const { term, template, session, sessions, clients } = await addClassToday(api, { enrolled: 1 });
  const { id: client_id } = await addClient(api, { phone: '07700 900777', sms_opt_in: true });
  const pack = await sellPack(api, client_id, 10, { price: 50 });
  const { booking_id } = await api(attendanceApi.mark, {
    body: { session_id: session.id, client_id, present: true, book_as: 'drop_in' },
  });
  const payment = await api(paymentApi.record, {
    body: { ref_id: booking_id, amount: 1, method: 'cash' },
  });
  const form = await publishForm(api);
  await fillIn(api, form, { first_name: 'Untold', session_id: session.id });
  const declined = String((await pendingRequests(api))[0]?.id);
  await api(signupApi.decline, { id: declined, body: { notify: true } });
  await fillIn(api, form, { class_id: template.id });
  const batch = await api(messageApi.send, {
    body: { channel: 'sms', body: 'Hello', audience: { type: 'manual', client_ids: [client_id] } },
  });
  const token = await api(mcpTokenApi.create, { body: { label: 'Desk', scopes: ['read'] } });
  const ids = {
    term: term.id,
    class: template.id,
    session: session.id,
    instead: String(sessions.at(-2)?.id),
    client: client_id,
    enrolled: String(clients[0]?.id),
    other: (await addClient(api)).id,
    booking: booking_id,
    ref: pack.id,
    pack: pack.id,
    payment: payment.id,
    form: form.id,
    'form-responses': (await api(formApi.listResponses, { query: {} })).items[0]?.id ?? '',
    request: (await pendingRequests(api))[0]?.id ?? '',
    notice: (await api(clientPageApi.listNotices, { query: {} })).items[0]?.id ?? '',
    batch: batch.id,
    delivery: batch.deliveries[0]?.id ?? '',
    token: token.id,
    form_slug: form.slug,
    schedule_slug: studio.public_slug,
  };
  return { ...account, ids };
}

async function send(
  endpoint: Endpoint,
  { id, slug, query, body, upload }: SampleRequest,
  token?: string,
): Promise<{ status: number; text: string }> {
  const segment = encodeURIComponent(Buffer.from(String(id ?? slug)).toString());
  const search = new URLSearchParams(
    Object.entries(query ?? {}).map(([name, value]) => [
      name,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );
  const response = await fetch(
    `${server.url}${endpoint.path.replace(/:(id|slug)/, () => segment)}?${search.toString()}`,
    {
      method: endpoint.method,
      headers: {
        ...(!upload && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: endpoint.method === 'GET' ? undefined : (upload ?? JSON.stringify(body)),
    },
  );
  return { status: response.status, text: await response.text() };
}

const db = server.services.store.shared;
const tables = (await db.introspection.getTables()).filter(({ columns }) =>
  columns.some(({ name }) => name === 'studio_id'),
);

/** Everything a studio has stored, in every table that it has. */
async function stored({ studio }: TestAccount): Promise<string[]> {
  const rows = await Promise.all(
    tables.map(({ name }) =>
      db
        .selectFrom(name as 'clients')
        .selectAll()
        .where('studio_id', '=', studio.id)
        .execute(),
    ),
  );
  return rows
    .flatMap((table, index) =>
      table.map((row) => `${String(tables[index]?.name)} ${JSON.stringify(row)}`),
    )
    .sort();
}

async function storedOnceSent(account: TestAccount & { ids: Ids }): Promise<string[]> {
  await settled(account.api, { id: account.ids.batch ?? '' });
  return stored(account);
}

/** So that every request meets the studio in which its clean twin succeeded. */
function rollBackEveryWrite(): { finished: number } {
  const { store } = server.services;
  const writes = { finished: 0 };
  const real = { write: store.write.bind(store) };
  const spy = vi.spyOn(store, 'write').mockImplementation((studioId, work) =>
    rehearse(real, studioId, async (scope) => {
      const result = await work(scope);
      await store.finishWrite(scope);
      writes.finished++;
      return result;
    }),
  );
  onTestFinished(() => spy.mockRestore());
  return writes;
}

it('describes every contract in OpenAPI', async () => {
  const { paths } = (await (await fetch(`${server.url}/openapi.json`)).json()) as { paths: object };
  const missing = endpoints.filter(
    ({ method, path }) => !get(paths, [path.replace(/:(\w+)/, '{$1}'), method.toLowerCase()]),
  );
  expect(missing).toEqual([]);
});

it('answers 401 on every guarded route with no token, or a wrong one', async () => {
  const { ids } = await furnished();
  for (const endpoint of guarded) {
    for (const token of [undefined, 'not-a-token']) {
      const { status, text } = await send(endpoint, sampleRequests(endpoint, ids)[0] ?? {}, token);
      expect({ path: endpoint.path, status, text }).toMatchObject({
        status: 401,
        text: expect.stringContaining('"unauthorized"'),
      });
    }
  }
});

it("answers 404 to another studio's id in any path, query or body, and touches nothing", async () => {
  const [ours, theirs] = [await furnished(), await furnished()];
  const before = [await storedOnceSent(ours), await storedOnceSent(theirs)];
  const kindOf = invert(ours.ids);
  const wrong: string[] = [];
  let walked = 0;
  for (const endpoint of guarded) {
    for (const request of sampleRequests(endpoint, ours.ids)) {
      expect(request.id ?? '').not.toContain('to walk');
      const makesBooking = endpoint === attendanceApi.mark || endpoint === seatApi.away;
      for (const slot of slotsOf(request)) {
        const value: unknown = get(request, slot);
        const kind = typeof value === 'string' ? kindOf[value] : undefined;
        // A mark's or a swap's booking_id names a booking yet to be made, not one to look up.
        if (!kind || (makesBooking && slot.includes('booking_id'))) continue;
        const { status, text } = await send(
          endpoint,
          set(cloneDeep(request), slot, theirs.ids[kind]),
          ours.token,
        );
        if (status !== 404)
          wrong.push(`${endpoint.method} ${endpoint.path} ${slot.join('.')}: ${status} ${text}`);
        walked++;
      }
    }
  }
  expect(wrong).toEqual([]);
  expect(walked).toBeGreaterThan(80);
  expect([await stored(ours), await stored(theirs)]).toEqual(before);
});

it("deleting an account leaves none of its rows, and all of another's", async () => {
  const [leaving, staying] = [await furnished(), await furnished()];
  const before = await storedOnceSent(staying);
  await leaving.api(accountApi.deleteStudio);
  expect(await stored(leaving)).toEqual([]);
  expect(await stored(staying)).toEqual(before);
  await expect(leaving.api(clientApi.list, { query: {} })).rejects.toMatchObject({ status: 401 });
  for (const path of [
    `/f/${String(leaving.ids.form_slug)}`,
    `/public/${leaving.studio.public_slug}`,
  ]) {
    expect((await fetch(server.url + path)).status).toBe(404);
  }
});

describe('bad input never gives a 500 or a partial write', () => {
  const awkward = fc.oneof(
    {
      weight: 4,
      arbitrary: fc.constantFrom(
        undefined,
        null,
        '',
        ' ',
        '\0',
        'a\0b',
        '\ud800',
        'x'.repeat(6000),
        '%',
        '__proto__',
        -1,
        0,
        0.5,
        2 ** 31,
        1e308,
        true,
        [],
        {},
        [null],
        [[]],
        '0000-00-00',
        '0000-01-01',
        '2027-02-30',
        '9999-12-31',
        '0000-01-01T00:00:00Z',
        '9999-12-31T23:59:59-23:00',
        '99999999999999999999',
        '1e5',
        '00000000-0000-0000-0000-000000000000',
      ),
    },
    { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }) },
  );
  const ending: Endpoint[] = [accountApi.signOut, accountApi.deleteStudio];
  // Each test ends by showing that it left the studio as it was.
  const inCommon = once(furnished);

  it.each(titled(endpoints.filter((endpoint) => !ending.includes(endpoint))))(
    '%s',
    async (_title, endpoint) => {
      const account = await (needsArranging(endpoint) ? furnished() : inCommon());
      const requests = await acceptableRequests(endpoint, account);
      const before = await storedOnceSent(account);
      const writes = rollBackEveryWrite();
      for (const request of requests) {
        const { status, text } = await send(endpoint, request, account.token);
        expect(status < 300 ? 'accepted' : `${JSON.stringify(request)} ${text}`).toBe('accepted');
      }

      const cases = requests.flatMap((request) => {
        const slots: Slot[] = [...slotsOf(request), ['query', 'cursor'], ['body', 'id']];
        return slots.map((slot) => ({ request, slot }));
      });
      await fc.assert(
        fc.asyncProperty(fc.constantFrom(...cases), awkward, async ({ request, slot }, value) => {
          writes.finished = 0;
          const { status, text } = await send(
            endpoint,
            { ...set(cloneDeep(request), slot, value), upload: request.upload },
            account.token,
          );
          expect({ status, text }).not.toMatchObject({
            status: expect.toSatisfy((code: number) => code >= 500),
          });
          if (status >= 400) expect(writes.finished, 'writes behind a refusal').toBe(0);
        }),
        {
          seed: Number(process.env.TEST_SEED ?? 2027),
          numRuns: Math.min(120, cases.length * 8),
          endOnFailure: true,
        },
      );
      expect(await stored(account)).toEqual(before);
    },
  );
});

it.each([
  ['{"first_name":', 422],
  ['[]', 422],
  ['{"__proto__":{}}', 422],
  [JSON.stringify({ notes: 'x'.repeat(2_000_000) }), 413],
])('refuses malformed or oversized body %#', async (body, status) => {
  const { token } = await server.signUp();
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const response = await server.app.inject({ method: 'POST', url: '/clients', headers, body });
  expect([response.statusCode, response.json()]).toMatchObject([
    status,
    { error: { code: status === 413 ? 'too_large' : 'invalid' } },
  ]);
});
