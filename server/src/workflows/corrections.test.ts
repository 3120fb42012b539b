import {
  attendanceApi,
  bookingApi,
  classApi,
  messageApi,
  type Sent,
  type Session,
  sessionApi,
  termApi,
  timetableApi,
  type TimetableEffects,
} from '@studio/core';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  addClass,
  addClassToday,
  addClient,
  addDraftTerm,
  type Api,
  balanceOf,
  type ClassToday,
  sellPack,
  TODAY,
  useTestServer,
} from '../testing';

const server = await useTestServer();
const CLASS = {
  name: 'Barre',
  start_time: '10:00',
  duration_min: 60,
  capacity: 5,
  drop_in_price: 9,
};

let api: Api;
let pilates: ClassToday;

beforeEach(async () => {
  ({ api } = await server.signUp());
  pilates = await addClassToday(api);
});

async function sessionsOf(class_id = pilates.template.id): Promise<Session[]> {
  return (await api(sessionApi.list, { query: { class_id } })).items;
}

function editTerm(body: Sent<typeof termApi.update>['body']): Promise<unknown> {
  return api(termApi.update, { id: pilates.term.id, body });
}

function effectsOf(body: Sent<typeof timetableApi.effects>['body']): Promise<TimetableEffects> {
  return api(timetableApi.effects, { body });
}

describe('a seat follows its session', () => {
  it.each(['session', 'class'])('when the %s moves to before the first day', async (moved) => {
    const { id: client_id } = await addClient(api, { phone: '07700 900999', sms_opt_in: true });
    const class_id = pilates.template.id;
    const { id, date: starts_on } = pilates.sessions[3] ?? pilates.session;
    await api(bookingApi.create, { body: { client_id, class_id, starts_on, type: 'term' } });
    if (moved === 'class') await api(classApi.update, { id: class_id, body: { weekday: 1 } });
    else await api(sessionApi.update, { id, body: { date: '2027-02-15' } });
    // Nor does a day off that comes and goes lose it.
    await editTerm({ exclusion_dates: ['2027-02-15'] });
    await editTerm({ exclusion_dates: [] });

    expect((await api(attendanceApi.register, { id })).entries).toHaveLength(4);
    const { recipients } = await api(messageApi.preview, {
      body: { audience: { type: 'session', id }, channel: 'sms', body: 'Moved' },
    });
    expect(recipients).toMatchObject([{ client_id }]);
  });

  it('and nobody gains one when it moves to after their first day', async () => {
    const { id: client_id } = await addClient(api);
    const place = { client_id, class_id: pilates.template.id, starts_on: '2027-02-11' };
    await api(bookingApi.create, { body: { ...place, type: 'term' } });
    const body = { date: '2027-02-12' };
    const session = await api(sessionApi.update, { id: pilates.session.id, body });
    expect(session.booked_count).toBe(3);
  });
});

it('activating a term generates its sessions, with their seats', async () => {
  const term = await addDraftTerm(api);
  const body = { ...CLASS, term_id: term.id, weekday: 1, term_price: 50 };
  const { id } = await api(classApi.create, { body });
  await api(bookingApi.enrol, { id, body: { client_ids: [String(pilates.clients[0]?.id)] } });
  await api(termApi.activate, { id: term.id });
  expect(await sessionsOf(id)).toMatchObject(Array(12).fill({ booked_count: 1 }));
});

it('a term is copied once for any dates', async () => {
  const copy = (start_date: string, end_date: string): Promise<{ id: string }> =>
    api(termApi.copy, {
      id: pilates.term.id,
      body: { name: 'Summer', start_date, end_date, client_ids: [] },
    });
  const first = await copy('2027-05-01', '2027-05-31');
  await expect(copy('2027-05-31', '2027-06-30')).rejects.toMatchObject({
    code: 'already_copied',
    term_id: first.id,
  });
  await copy('2027-06-01', '2027-06-30');
  expect((await api(termApi.list, { query: {} })).items).toHaveLength(3);
});

describe("correcting a term's dates", () => {
  it('corrects its past, except sessions with marks, and changes no price', async () => {
    const [marked, unmarked] = pilates.sessions as [Session, Session];
    const client_id = String(pilates.clients[0]?.id);
    await api(attendanceApi.mark, { body: { session_id: marked.id, client_id, present: true } });
    const changes = { start_date: '2027-01-13', exclusion_dates: [marked.date, unmarked.date] };
    expect(await effectsOf({ term_id: pilates.term.id, changes })).toMatchObject({
      added: ['2027-01-13', '2027-01-20'],
      removed: [unmarked.date],
      client_ids: [],
    });
    await editTerm(changes);
    expect((await sessionsOf()).slice(0, 4)).toMatchObject(
      ['2027-01-13', '2027-01-20', marked.date, TODAY].map((date) => ({ date, booked_count: 3 })),
    );
    const { id: joiner } = await addClient(api);
    const place = { client_id: joiner, class_id: pilates.template.id, starts_on: TODAY };
    await api(bookingApi.create, { body: { ...place, type: 'term' } });
    const { items } = await api(bookingApi.list, { query: {} });
    expect(items.map(({ price }) => price).sort()).toEqual(['64.62', '84.00', '84.00', '84.00']);
  });

  it('reopens a term that a past last day closed, and charges whoever came meanwhile', async () => {
    const changes = { end_date: '2027-02-05' };
    expect(await effectsOf({ term_id: pilates.term.id, changes })).toMatchObject({
      term_status: 'closed',
    });
    expect(await editTerm(changes)).toMatchObject({ status: 'closed', closed_by: 'last_day' });
    const walkIn = { client_id: (await addClient(api)).id, session_id: pilates.sessions[0]?.id };
    await api(bookingApi.create, { body: { ...walkIn, type: 'drop_in' } });
    for (const refused of [{ end_date: '2027-02-09' }, { end_date: TODAY, start_date: TODAY }]) {
      await expect(editTerm(refused)).rejects.toMatchObject({ code: 'term_closed' });
    }
    expect(await editTerm({ end_date: pilates.term.end_date })).toMatchObject({ status: 'active' });
    expect(await sessionsOf()).toHaveLength(12);
    expect(await balanceOf(api)).toBe(16);
  });

  it('never reopens one that the instructor closed', async () => {
    await api(termApi.close, { id: pilates.term.id });
    const closed = { code: 'term_closed' };
    await expect(editTerm({ end_date: '2027-05-01' })).rejects.toMatchObject(closed);
    await expect(api(sessionApi.restore, { id: pilates.session.id })).rejects.toMatchObject(closed);
  });
});

describe('the effects of an edit', () => {
  it('name the first new date of a class, and the sessions that stay', async () => {
    const effects = await effectsOf({ class_id: pilates.template.id, changes: { weekday: 1 } });
    expect(effects).toMatchObject({ first_moved: '2027-02-15', unmoved: [TODAY] });
    expect(effects.client_ids).toHaveLength(3);
    expect((await sessionsOf())[3]).toMatchObject({ date: '2027-02-17' });
  });

  it('say when the capacity falls below those booked', async () => {
    const overAt = async (capacity: number): Promise<number | null> =>
      (await effectsOf({ class_id: pilates.template.id, changes: { capacity } })).over_capacity;
    expect([await overAt(3), await overAt(2)]).toEqual([null, 3]);
  });

  it('say when a session moves into the past, onto a class, past a pack or with marks', async () => {
    const session_id = pilates.session.id;
    await addClass(api, pilates.term, { name: 'Barre', weekday: 5, start_time: '18:30' });
    const { id: client_id } = await addClient(api);
    await sellPack(api, client_id, 5, { expires_on: '2027-02-11' });
    await api(bookingApi.create, { body: { client_id, session_id, type: 'pack' } });
    const harmless = { into_past: false, marks_move: false, clashes: [], lapsing: [] };
    const movedTo = (date: string): Promise<unknown> =>
      effectsOf({ session_id, changes: { date } });
    expect(await movedTo('2027-02-11')).toMatchObject(harmless);
    expect(await movedTo('2027-02-12')).toMatchObject({
      clashes: ['Barre'],
      lapsing: [{ name: 'Zara', kind: 'pack' }],
    });
    await api(attendanceApi.mark, { body: { session_id, client_id, present: true } });
    expect(await movedTo('2027-02-09')).toMatchObject({ into_past: true, marks_move: true });
  });
});

it('a one-off has one session, is sold as a drop-in, moves with it and is not copied', async () => {
  const body = { ...CLASS, term_id: pilates.term.id };
  await expect(api(classApi.create, { body })).rejects.toHaveProperty('fields.weekday');
  await expect(
    api(classApi.create, { body: { ...body, date: '2027-09-01' } }),
  ).rejects.toHaveProperty('fields.date');
  const { id } = await api(classApi.create, { body: { ...body, date: '2027-03-06' } });
  const client_ids = [String(pilates.clients[0]?.id)];
  await expect(api(bookingApi.enrol, { id, body: { client_ids } })).rejects.toMatchObject({
    status: 422,
  });

  await api(classApi.update, { id, body: { date: '2027-03-14' } });
  await api(sessionApi.generate, { body: { term_id: pilates.term.id } });
  const sessions = await sessionsOf(id);
  expect(sessions).toMatchObject([{ date: '2027-03-14', drop_in_price: '9.00' }]);
  await api(sessionApi.update, { id: String(sessions[0]?.id), body: { date: '2027-03-20' } });
  expect(await api(classApi.get, { id })).toMatchObject({ date: '2027-03-20', weekday: 6 });

  const next = { name: 'Summer', start_date: '2027-05-01', end_date: '2027-05-31', client_ids };
  const copy = await api(termApi.copy, { id: pilates.term.id, body: next });
  const { items } = await api(classApi.list, { query: { term_id: copy.id } });
  expect(items).toMatchObject([{ name: 'Pilates', enrolled_count: 1 }]);
});
