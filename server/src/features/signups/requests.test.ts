import {
  accountApi,
  addMs,
  bookingApi,
  clientApi,
  type Form,
  HOUR_MS,
  sessionApi,
  signupApi,
  type SignupRequest,
  termApi,
} from '@studio/core';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  addClass,
  addClassToday,
  addDraftTerm,
  type Api,
  fillIn,
  type Filling,
  pendingRequests,
  publishForm,
  sellPack,
  START,
  TODAY,
  useTestServer,
} from '../../testing';

const server = await useTestServer();

let api: Api;
let form: Form;
beforeEach(async () => {
  ({ api } = await server.signUp());
  form = await publishForm(api);
});

async function ask(first_name: string, target: Filling): Promise<SignupRequest> {
  await fillIn(api, form, { first_name, ...target });
  const request = (await pendingRequests(api)).findLast(({ client_name }) =>
    client_name.startsWith(first_name),
  );
  if (!request) throw new Error(`${first_name} has no request.`);
  return request;
}

const accept = ({ id }: SignupRequest, body = {}): Promise<SignupRequest> =>
  api(signupApi.accept, { id, body });
const balance = async (): Promise<number> => (await api(accountApi.getStudio)).credit_balance;
const bookingsOf = async ({ client_id }: SignupRequest): Promise<object[]> =>
  (await api(bookingApi.list, { query: { client_id } })).items;

describe('asking for a place', () => {
  it('makes one request, books nothing and costs nothing', async () => {
    const { session, term } = await addClassToday(api, { enrolled: 0 });
    const request = await ask('Maya', { session_id: session.id });
    await ask('Maya', { session_id: session.id, email: 'maya@example.com' });
    expect(await pendingRequests(api)).toEqual([request]);
    expect(request).toMatchObject({
      client_name: 'Maya Marsden',
      term_id: term.id,
      name: 'Pilates',
      date: TODAY,
      start_time: '18:00',
      price: '8.50',
      full: false,
      position: 1,
      place_freed: false,
    });
    expect([await bookingsOf(request), await balance()]).toEqual([[], 20]);
  });

  it('is refused for anything that the schedule does not show', async () => {
    const { sessions, session, template } = await addClassToday(api, { enrolled: 0 });
    const draft = await addClass(api, await addDraftTerm(api));
    const theirs = await addClassToday((await server.signUp()).api);
    const hidden = [
      { session_id: sessions[0]?.id },
      { session_id: sessions.at(-1)?.id },
      { session_id: draft.sessions[3]?.id },
      { class_id: draft.template.id },
      { session_id: theirs.session.id },
    ];
    for (const target of hidden)
      await expect(fillIn(api, form, target)).rejects.toMatchObject({ status: 404 });
    await api(sessionApi.cancel, { id: session.id });
    await expect(fillIn(api, form, { session_id: session.id })).rejects.toMatchObject({
      code: 'session_cancelled',
    });
    await api(accountApi.updateStudio, { body: { public_enabled: false } });
    await expect(fillIn(api, form, { class_id: template.id })).rejects.toMatchObject({
      status: 404,
    });
    expect((await api(clientApi.list, { query: {} })).items).toEqual([]);
  });

  it('lapses when the client is deleted, its session starts or its term closes', async () => {
    const { session, template, term } = await addClassToday(api, { enrolled: 0 });
    await ask('Maya', { session_id: session.id });
    await api(clientApi.remove, { id: (await ask('Ruth', { class_id: template.id })).client_id });
    await ask('Sofia', { class_id: template.id });
    await server.travelTo(addMs(session.starts_at, HOUR_MS));
    expect(await pendingRequests(api)).toMatchObject([
      { client_name: 'Sofia Marsden', position: 1 },
    ]);
    await api(termApi.close, { id: term.id });
    expect(await pendingRequests(api)).toEqual([]);
  });
});

describe('answering', () => {
  it('books a drop-in for one credit, once', async () => {
    const { session } = await addClassToday(api, { enrolled: 0 });
    const request = await ask('Maya', { session_id: session.id });
    await Promise.all([accept(request), accept(request)]);
    expect(await bookingsOf(request)).toMatchObject([{ type: 'drop_in', owed: '8.50' }]);
    expect(await balance()).toBe(19);
    await expect(api(signupApi.decline, { id: request.id, body: {} })).rejects.toMatchObject({
      code: 'already_answered',
    });
  });

  it('books a pack place when asked to, if there is a pack', async () => {
    const { session } = await addClassToday(api, { enrolled: 0 });
    const request = await ask('Maya', { session_id: session.id });
    await expect(accept(request, { book_as: 'pack' })).rejects.toMatchObject({
      code: 'pack_unavailable',
    });
    await sellPack(api, request.client_id, 5, { price: 40 });
    await accept(request, { book_as: 'pack' });
    expect(await bookingsOf(request)).toMatchObject([{ type: 'pack' }]);
  });

  it.each([
    ['before', 0, '70.00', TODAY],
    ['after', 11, '63.00', '2027-02-11'],
  ])(
    "charges the term price that the page shows, %s today's session",
    async (_, hours, owed, starts_on) => {
      const { template } = await addClassToday(api, { enrolled: 0 });
      await server.travelTo(addMs(START, hours * HOUR_MS));
      expect(await (await fetch(`${form.url}?class=${template.id}`)).text()).toContain(`£${owed}`);
      const request = await ask('Maya', { class_id: template.id });
      await accept(request);
      expect(await bookingsOf(request)).toMatchObject([{ type: 'term', owed, starts_on }]);
    },
  );

  it('leaves the request pending when there are too few credits', async () => {
    const { session } = await addClassToday(api, { enrolled: 20, capacity: 30 });
    const request = await ask('Maya', { session_id: session.id });
    await expect(accept(request)).rejects.toMatchObject({ status: 402, needed: 1 });
    expect(await pendingRequests(api)).toEqual([request]);
  });

  it('books nothing more for someone who was booked by hand meanwhile', async () => {
    const { session, template } = await addClassToday(api, { enrolled: 0 });
    const request = await ask('Maya', { session_id: session.id });
    await api(bookingApi.enrol, { id: template.id, body: { client_ids: [request.client_id] } });
    expect(await pendingRequests(api)).toMatchObject([{ booked: true, position: null }]);
    expect(await accept(request)).toMatchObject({ status: 'accepted' });
    expect(await bookingsOf(request)).toMatchObject([{ type: 'term' }]);
  });

  it('is not open to another studio', async () => {
    const { session } = await addClassToday(api, { enrolled: 0 });
    const { id } = await ask('Maya', { session_id: session.id });
    const { api: other } = await server.signUp();
    await expect(other(signupApi.accept, { id, body: {} })).rejects.toMatchObject({ status: 404 });
    await expect(other(signupApi.decline, { id, body: {} })).rejects.toMatchObject({ status: 404 });
  });
});
