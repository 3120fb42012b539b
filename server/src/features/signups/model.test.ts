import {
  addMs,
  bookingApi,
  classApi,
  clientApi,
  HOUR_MS,
  seatApi,
  sessionApi,
  signupApi,
  type SignupRequest,
} from '@studio/core';
import fc from 'fast-check';
import { keyBy } from 'lodash-es';
import { expect, it } from 'vitest';

import type { Row } from '../../db/tables';
import { addClassToday, addClients, publish, START, useTestServer } from '../../testing';
import { allRequests, clientAnswers } from '../../testing/waiting';
import { auditStudio } from '../../workflows/audit';

const server = await useTestServer();
const SEED = Number(process.env.TEST_SEED ?? 2027);

const KINDS = [
  'ask term',
  'ask session',
  'ask session',
  'ask session',
  'leave',
  'leave',
  'away',
  'away',
  'back',
  'enrol',
  'drop in',
  'offer',
  'accept',
  'decline',
  'yes',
  'yes',
  'no',
  'wait',
  'wait',
  'resize',
  'cancel',
  'restore',
] as const;
const step = fc.record({
  kind: fc.constantFrom(...KINDS),
  who: fc.noBias(fc.nat(999)),
  which: fc.noBias(fc.nat(999)),
});

it.each([0, 1, 2])('keeps the queue fair through random steps %i', async (round) => {
  const { api, studio } = await server.signUp(500);
  await publish(api, { self_booking: round % 2 === 0 ? 'anyone' : 'ask' });
  const { template, sessions } = await addClassToday(api, { enrolled: 3, capacity: 3 });
  const class_id = template.id;
  const newcomers = await addClients(api, 9);
  await api(clientApi.recordConsent, {
    body: { client_ids: newcomers.slice(3).map(({ id }) => id), email_opt_in: true },
  });
  const clients = (await api(clientApi.list, { query: {} })).items;
  const { shared } = server.services.store;
  let now = START;
  let before: SignupRequest[] = [];
  const seen = new Set<string>();

  async function take({
    kind,
    who,
    which,
  }: {
    kind: (typeof KINDS)[number];
    who: number;
    which: number;
  }): Promise<unknown> {
    const pick = <Item>(items: Item[], index: number) => items[index % items.length];
    const client_id = String(pick(clients, who)?.id);
    const session_id = String(
      pick(sessions.filter(({ starts_at }) => starts_at > now).slice(0, 3), which)?.id,
    );
    const pending = before.filter(({ status }) => status === 'pending');
    const offers = pending.filter(({ offer }) => offer);
    const request = pick(offers.length > 0 && who % 4 > 0 ? offers : pending, which);
    const live = (await api(bookingApi.list, { query: { status: 'booked' } })).items;
    const booking = pick(live, who);
    switch (kind) {
      case 'ask term':
        return api(signupApi.create, { body: { client_id, class_id } });
      case 'ask session':
        return api(signupApi.create, { body: { client_id, session_id } });
      case 'leave':
        return booking && api(bookingApi.cancel, { id: booking.id, body: {} });
      case 'away':
      case 'back':
        return (
          booking && api(seatApi[kind], { id: session_id, body: { client_id: booking.client_id } })
        );
      case 'enrol':
        return api(bookingApi.create, { body: { client_id, class_id, type: 'term' } });
      case 'drop in':
        return api(bookingApi.create, { body: { client_id, session_id, type: 'drop_in' } });
      case 'offer':
        return request && api(signupApi.offer, { id: request.id });
      case 'accept':
      case 'decline':
        return request && api(signupApi[kind], { id: request.id, body: {} });
      case 'yes':
      case 'no':
        return request && clientAnswers(api, request, kind === 'yes');
      case 'wait':
        return server.travelTo((now = addMs(now, ((which % 40) + 0.37) * HOUR_MS)));
      case 'resize':
        return api(classApi.update, { id: class_id, body: { capacity: 2 + (which % 3) } });
      case 'cancel':
        return who % 2 === 0 && api(sessionApi.cancel, { id: session_id, body: {} });
      case 'restore':
        return api(sessionApi.restore, { id: session_id, body: {} });
    }
  }

  /** Works out room from the bare rows, apart from the code under test. */
  async function check(chosenByHer: boolean): Promise<void> {
    const requests = await allRequests(api);
    const ours = <Table extends 'sessions' | 'seats' | 'signup_requests'>(table: Table) =>
      shared
        .selectFrom(table as 'seats')
        .selectAll()
        .where('studio_id', '=', studio.id)
        .execute() as Promise<Row<Table>[]>;
    const [rows, seats] = [keyBy(await ours('signup_requests'), 'id'), await ours('seats')];
    const toCome = (await ours('sessions')).filter(
      (each) => each.cancelled_by === null && each.starts_at > now,
    );
    const wanted = ({ session_id }: SignupRequest) =>
      toCome.filter(({ id }) => (session_id ?? id) === id);
    const fits = (request: SignupRequest, ignoring: string[] = []): boolean =>
      wanted(request).every(({ id, capacity }) => {
        const here = seats.filter(
          (seat) => seat.session_id === id && !ignoring.includes(seat.request_id ?? ''),
        );
        return (
          here.some(({ client_id }) => client_id === request.client_id) ||
          here.filter(({ state }) => state !== 'away').length < capacity
        );
      });

    for (const { session_id, request_id } of seats.filter(({ state }) => state === 'held')) {
      const taken = seats.filter((seat) => seat.session_id === session_id && seat.state !== 'away');
      expect(taken.length, 'seats booked or held').toBeLessThanOrEqual(
        toCome.find(({ id }) => id === session_id)?.capacity ?? 0,
      );
      expect(
        requests.find(({ id }) => id === request_id)?.offer,
        "a held seat's offer",
      ).toBeTruthy();
    }

    const earlier = keyBy(before, 'id');
    const newOffers = requests.filter(
      ({ id, offer }) => offer && !earlier[id]?.offer && !chosenByHer,
    );
    for (const request of requests) {
      const { id, status, reason, offer, booked, requested_at } = request;
      seen.add(
        reason ??
          (offer ? `offer told ${String(offer.told_at !== null)}` : (rows[id]?.stage ?? status)),
      );
      expect(reason !== null, 'a reason').toBe(status === 'declined');
      if (status !== 'pending') continue;
      expect(wanted(request), 'something to wait for').not.toEqual([]);
      if (offer?.expires_at) expect(offer.expires_at > now, 'a live offer').toBe(true);
      if (offer || booked || rows[id]?.stage === 'untold') continue;
      const later = newOffers
        .filter((other) => other.requested_at > requested_at)
        .map((other) => other.id);
      // One that had always fitted held nothing, so an offer may have taken its seat.
      const hadWaited = earlier[id]?.waiting ?? false;
      if (request.waiting)
        expect(fits(request, hadWaited ? later : []), 'room beside a waiting request').toBe(false);
      else expect(fits(request), 'room for a request that is not waiting').toBe(true);
    }
    for (const { id, status, reason } of before) {
      expect(rows[id], 'an earlier request').toMatchObject(
        status === 'pending' ? {} : { status, reason },
      );
    }
    before = requests;
  }

  for (const next of fc.sample(step, { seed: SEED + round, numRuns: 200 })) {
    await take(next).catch((error: unknown) => expect(error).toMatchObject({ status: 409 }));
    await check(next.kind === 'offer');
  }
  expect(await auditStudio(server.services.store, studio.id)).toEqual([]);
  expect([...seen]).toEqual(
    expect.arrayContaining(['accepted', 'client', 'offer told true', 'offer told false']),
  );
});
