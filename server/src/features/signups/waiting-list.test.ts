import {
  accountApi,
  addDays,
  addMs,
  bookingApi,
  classApi,
  clientApi,
  creditApi,
  HOUR_MS,
  publicApi,
  revenueApi,
  seatApi,
  type Session,
  sessionApi,
  signupApi,
  type SignupRequest,
  termApi,
} from '@studio/core';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  addClassToday,
  addClient,
  type Api,
  type ClassToday,
  publish,
  sellPack,
  START,
  TODAY,
  useTestServer,
} from '../../testing';
import { allRequests, clientAnswers, leave, queueUp, untoldKinds } from '../../testing/waiting';
import { auditStudio } from '../../workflows/audit';
import { keepHouse } from '../../workflows/housekeeping';

const server = await useTestServer();
const BY_EMAIL = { email: 'waiting@example.com', email_opt_in: true };

let api: Api;
let full: ClassToday;
let term: { class_id: string };
/** Next week's session and the one after. */
let [first, second] = [] as unknown as [Session, Session];

beforeEach(async () => {
  const account = await server.signUp();
  ({ api } = account);
  full = await addClassToday(api, { enrolled: 2, capacity: 2 });
  term = { class_id: full.template.id };
  [first, second] = full.sessions.filter(({ date }) => date > TODAY) as [Session, Session];
  return async () =>
    expect(await auditStudio(server.services.store, account.studio.id)).toEqual([]);
});

function stateOf({
  status,
  reason,
  offer,
  place_freed,
  waiting,
  needs_credit,
}: SignupRequest): string {
  if (status !== 'pending') return reason ?? status;
  if (needs_credit) return 'needs credit';
  if (offer) return offer.told_at === null ? 'held' : 'told';
  if (place_freed) return 'missed';
  return waiting ? 'waiting' : 'open';
}

const states = async () =>
  (await allRequests(api)).map((each) => `${each.client_name} ${stateOf(each)}`);
const offer = ({ id }: SignupRequest) => api(signupApi.offer, { id });
const answer = (request: SignupRequest, accept: boolean) => clientAnswers(api, request, accept);
const hoursLater = (hours: number) => server.travelTo(addMs(START, hours * HOUR_MS));
const free = (session: Session, client = full.clients[0]) =>
  api(seatApi.away, { id: session.id, body: { client_id: String(client?.id) } });
const dropIn = async (session: Session) =>
  api(bookingApi.create, {
    body: { client_id: (await addClient(api)).id, type: 'drop_in', session_id: session.id },
  });

describe('a freed place', () => {
  it('goes to who asked first, ahead of later requests and newcomers, and reads Full', async () => {
    const { public_slug: slug } = await api(accountApi.updateStudio, {
      body: { public_enabled: true },
    });
    await queueUp(api, 'A', term);
    await queueUp(api, 'B', { session_id: first.id });
    await queueUp(api, 'C', { session_id: second.id });
    await leave(api, full.clients[0]);
    const newcomer = await queueUp(api, 'D', { session_id: first.id });

    expect(await states()).toEqual(['A held', 'B waiting', 'C waiting', 'D waiting']);
    expect(newcomer).toMatchObject({ position: 3, out_of_turn: true, places_left: 0 });
    const { sessions } = await api(publicApi.schedule, { slug });
    expect(sessions.map(({ spaces_left }) => spaces_left)).toEqual([0, 0, 0, 0]);
    expect(await api(sessionApi.get, { id: first.id })).toMatchObject({ booked_count: 1 });
  });

  it('passes over a request that does not fit, which keeps its turn', async () => {
    await queueUp(api, 'A', term);
    const single = await queueUp(api, 'B', { session_id: first.id });
    await free(first);
    expect(await states()).toEqual(['A waiting', 'B held']);

    await leave(api, full.clients[1]);
    await api(signupApi.decline, { id: single.id, body: {} });
    expect(await states()).toEqual(['A held', 'B instructor']);
  });

  it('is held by nobody who never had to wait, and rows say what is left and what moved', async () => {
    await free(first);
    const asked = [];
    for (const name of 'ABC') asked.push(await queueUp(api, name, { session_id: first.id }));
    expect(asked).toMatchObject(Array(3).fill({ places_left: 1, offer: null, waiting: false }));

    await api(signupApi.accept, { id: String(asked[1]?.id), body: {} });
    await api(sessionApi.update, { id: first.id, body: { start_time: '19:30' } });
    expect(await states()).toEqual(['A waiting', 'B accepted', 'C waiting']);
    expect((await allRequests(api))[0]).toMatchObject({
      start_time: '19:30',
      first_asked: { date: first.date, start_time: '18:00' },
    });
  });

  it('names the one session that blocks a term place', async () => {
    await leave(api, full.clients[0]);
    await dropIn(second);
    expect(await queueUp(api, 'A', term)).toMatchObject({ waiting: true, full_on: [second.date] });
  });

  it('is offered when the class grows, or the holder is deleted', async () => {
    const { client_id } = await queueUp(api, 'A', term);
    await queueUp(api, 'B', term);
    await api(classApi.update, { id: term.class_id, body: { capacity: 3 } });
    expect(await states()).toEqual(['A held', 'B waiting']);
    await api(clientApi.remove, { id: client_id });
    expect(await states()).toEqual(['B held']);
  });
});

describe('the clock', () => {
  it('runs by itself where the client would be booked at once, and asks the next in turn', async () => {
    await publish(api, { self_booking: 'anyone' });
    const lapsing = await queueUp(api, 'A', { session_id: first.id }, BY_EMAIL);
    const next = await queueUp(api, 'B', { session_id: first.id }, BY_EMAIL);
    await sellPack(api, next.client_id, 5);
    await free(first);
    expect(await states()).toEqual(['A told', 'B waiting']);

    await hoursLater(5.9);
    expect(await states()).toEqual(['A told', 'B waiting']);
    await hoursLater(6.1);
    await Promise.all([keepHouse(server.services), keepHouse(server.services)]);
    expect(await states()).toEqual(['A no_answer', 'B told']);
    await expect(answer(lapsing, true)).rejects.toMatchObject({ code: 'offer_closed' });

    expect([await answer(next, true), await answer(next, true)]).toEqual(['booked', 'booked']);
    const { items } = await api(bookingApi.list, { query: { client_id: next.client_id } });
    expect(items).toMatchObject([{ type: 'pack' }]);
    await expect(answer(next, false)).rejects.toMatchObject({ code: 'offer_closed' });
    expect(await untoldKinds(api)).toEqual([]);
  });

  it('frees an offer that goes untold, which holds nothing until she offers it', async () => {
    const missed = await queueUp(api, 'A', term);
    const next = await queueUp(api, 'B', term);
    await leave(api, full.clients[0]);
    await expect(answer(missed, true)).rejects.toMatchObject({ code: 'offer_closed' });
    await hoursLater(24.1);
    expect(await states()).toEqual(['A waiting', 'B held']);
    await expect(offer(missed)).rejects.toMatchObject({ code: 'class_full' });

    expect(await answer(next, false)).toBe('not_booked');
    expect(await states()).toEqual(['A missed', 'B client']);
    const { offer: made } = await offer(missed);
    expect(Date.parse(String(made?.expires_at)) - Date.parse(String(made?.told_at))).toBe(
      48 * HOUR_MS,
    );
    await hoursLater(25);
    expect((await offer(missed)).offer).toEqual(made);
    expect(await untoldKinds(api)).toEqual(['A offered']);
  });

  it('stops for a yes with no credit, and the seat stays held', async () => {
    await addClassToday(api, { enrolled: 18, capacity: 20 });
    const request = await queueUp(api, 'A', { session_id: first.id });
    await free(first);
    await offer(request);
    expect(await answer(request, true)).toBe('pending');
    await hoursLater(72);
    expect(await states()).toEqual(['A needs credit']);
    expect(await api(sessionApi.get, { id: first.id })).toMatchObject({ held_count: 1 });

    await api(creditApi.redeem, {
      body: { store: 'local', product_id: 'credits_50', transaction_id: request.id },
    });
    expect(await api(signupApi.accept, { id: request.id, body: {} })).toMatchObject({
      booked: true,
    });
  });
});

describe('the instructor', () => {
  it('withdraws the newest offer by booking its seat, and has that client to tell', async () => {
    await queueUp(api, 'A', { session_id: first.id });
    const newest = await queueUp(api, 'B', { session_id: first.id });
    for (const client of full.clients) await free(first, client);
    await offer(newest);
    await dropIn(first);
    expect(await states()).toEqual(['A held', 'B waiting']);
    expect(await untoldKinds(api)).toEqual(['B withdrawn']);
    await expect(answer(newest, true)).rejects.toMatchObject({ code: 'offer_closed' });
  });

  it('leaves term offers standing by booking one session, but not by enrolling someone', async () => {
    const older = await queueUp(api, 'A', term);
    const newer = await queueUp(api, 'B', term);
    for (const client of full.clients) await leave(api, client);
    await dropIn(first);
    await offer(newer);
    expect(await answer(newer, true)).toBe('booked');
    expect(await states()).toEqual(['A held', 'B accepted']);

    const client_ids = [(await addClient(api)).id];
    await api(bookingApi.enrol, {
      id: term.class_id,
      body: { client_ids, override_capacity: true },
    });
    expect(await states()).toEqual(['A waiting', 'B accepted']);
    await api(bookingApi.enrol, {
      id: term.class_id,
      body: { client_ids: [older.client_id], override_capacity: true },
    });
    expect(await states()).toEqual(['A accepted', 'B accepted']);
  });

  it.each<[string, () => Promise<unknown>]>([
    ['cancels its session', () => api(sessionApi.cancel, { id: first.id, body: {} })],
    [
      'makes its day a day off',
      () => api(termApi.update, { id: full.term.id, body: { exclusion_dates: [first.date] } }),
    ],
    ['ends its class', () => api(classApi.end, { id: term.class_id, body: {} })],
    ['deletes its class', () => api(classApi.remove, { id: term.class_id })],
    ['closes its term', () => api(termApi.close, { id: full.term.id, body: {} })],
  ])('is prompted to tell the client when she %s', async (_, act) => {
    await queueUp(api, 'A', { session_id: first.id }, BY_EMAIL);
    await act();
    expect(await allRequests(api)).toMatchObject([
      { reason: 'cancelled', name: 'Pilates', date: first.date },
    ]);
    expect(await untoldKinds(api)).toEqual(['A cancelled']);
  });

  it('sees a request end when its session starts, and one asked again join the back', async () => {
    await queueUp(api, 'A', { session_id: full.session.id });
    const { id, client_id } = await queueUp(api, 'B', term);
    await queueUp(api, 'C', term);
    await api(signupApi.decline, { id, body: {} });
    await hoursLater(9.1);
    expect(await api(signupApi.create, { body: { client_id, ...term } })).toMatchObject({
      position: 2,
    });
    expect(await states()).toEqual(['A started', 'B instructor', 'C waiting', 'B waiting']);
  });
});

describe('a yes has one outcome when it races', () => {
  it.each<[string, string[], () => Promise<unknown>]>([
    ['its deadline', ['A no_answer'], () => hoursLater(7)],
    ["the instructor's booking", ['A waiting'], () => dropIn(first)],
    [
      "the session's cancellation",
      ['A cancelled'],
      () => api(sessionApi.cancel, { id: first.id, body: {} }),
    ],
  ])('%s', async (_, ifLost, rival) => {
    const request = await queueUp(api, 'A', { session_id: first.id });
    await free(first);
    await offer(request);
    const [yes] = await Promise.allSettled([answer(request, true), rival()]);

    const { items } = await api(bookingApi.list, { query: { client_id: request.client_id } });
    const outcome = { states: await states(), bookings: items.length };
    expect({ yes, ...outcome }).toMatchObject(
      yes.status === 'fulfilled'
        ? { states: ['A accepted'], bookings: 1 }
        : { yes: { reason: { code: 'offer_closed' } }, states: ifLost, bookings: 0 },
    );
    const { booked_count, held_count } = await api(sessionApi.get, { id: first.id });
    expect([booked_count <= 2, held_count]).toEqual([true, 0]);
  });
});

describe('next term by invitation', () => {
  const copy = (fields: object) =>
    api(termApi.copy, {
      id: full.term.id,
      body: {
        name: 'Summer',
        start_date: addDays(TODAY, 75),
        end_date: addDays(TODAY, 130),
        invite_client_ids: full.clients.map(({ id }) => id),
        ...fields,
      },
    });

  it('holds old places through the date, charges only a yes, then turns to those who waited', async () => {
    await queueUp(api, 'Wren', term);
    const { id } = await copy({ reply_by: addDays(TODAY, 2) });
    const inNext = async () => (await api(signupApi.list, { query: { term_id: id } })).items;
    const forecast = async () => (await api(creditApi.billing)).upcoming;
    expect((await inNext()).map(stateOf)).toEqual(['told', 'told', 'waiting']);
    expect(await forecast()).toMatchObject([{ needed: 0, at_most: 2 }]);
    expect(await api(revenueApi.report, { query: {} })).toMatchObject({ draft_total: '0.00' });

    const [amy] = (await inNext()) as [SignupRequest];
    await hoursLater(62.9);
    expect(await answer(amy, true)).toBe('booked');
    await hoursLater(63.1);
    expect((await inNext()).map(stateOf)).toEqual(['accepted', 'no_answer', 'waiting']);
    expect(await forecast()).toMatchObject([{ needed: 1, at_most: 1 }]);

    await api(termApi.activate, { id });
    expect((await inNext()).map(stateOf)).toEqual(['accepted', 'no_answer', 'held']);
    expect(await api(accountApi.getStudio)).toMatchObject({ credit_balance: 17 });
  });

  it('invites everyone from an overfull class, and each yes stands', async () => {
    await api(classApi.update, { id: term.class_id, body: { capacity: 1 } });
    await copy({ reply_by: TODAY });
    for (const invited of (await allRequests(api)).reverse())
      expect(await answer(invited, true)).toBe('booked');
    expect(await states()).toEqual(['Amy Adams accepted', 'Ben Brook accepted']);
  });

  it.each([undefined, addDays(TODAY, -1)])(
    'refuses to invite with the date %s',
    async (reply_by) => {
      await expect(copy({ reply_by })).rejects.toMatchObject({
        status: 422,
        fields: { reply_by: expect.any(String) },
      });
    },
  );
});

it('brings back, at no price, someone who asks for a session that they are away from', async () => {
  const client_id = String(full.clients[0]?.id);
  await api(seatApi.away, { id: first.id, body: { client_id } });
  const request = await api(signupApi.create, { body: { client_id, session_id: first.id } });
  expect(request).toMatchObject({ booked: false, price: '0.00' });

  const accepted = await api(signupApi.accept, { id: request.id, body: {} });
  expect(accepted).toMatchObject({ status: 'accepted', booked: true });
  expect(await api(sessionApi.get, { id: first.id })).toMatchObject({ booked_count: 2 });
  expect((await api(seatApi.makeUps, { query: { client_id } })).items).toEqual([]);
});
