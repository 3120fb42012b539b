import {
  addDays,
  addMs,
  bookingApi,
  classApi,
  clientPageApi,
  HOUR_MS,
  type Session,
  sessionApi,
  signupApi,
  type StudioChanges,
  weekdayOf,
} from '@studio/core';
import { describe, expect, it } from 'vitest';

import { type OwnPage, ownPageOf } from '../../../../testing/own-page';
import {
  addClass,
  addClassToday,
  addClient,
  type Api,
  balanceOf,
  type ClassToday,
  pendingRequests,
  publish,
  sellPack,
  START,
  TODAY,
  useTestServer,
} from '../../testing';

const server = await useTestServer();

interface Scene extends ClassToday {
  api: Api;
  /** She has a term place in Pilates. */
  amy: OwnPage;
  amyId: string;
  /** The sessions of Pilates after today's, and those to come of Yoga, on Fridays. */
  later: string[];
  yoga: string[];
  yogaId: string;
}

const toCome = (sessions: Session[]): string[] =>
  sessions.filter(({ date }) => date > TODAY).map(({ id }) => id);

async function scene(changes: StudioChanges = {}, yogaFields = {}): Promise<Scene> {
  const { api } = await server.signUp();
  await publish(api, changes);
  const pilates = await addClassToday(api, { enrolled: 2, capacity: 2 });
  const weekday = weekdayOf(addDays(TODAY, 2));
  const yoga = await addClass(api, pilates.term, { name: 'Yoga', weekday, ...yogaFields });
  return {
    ...pilates,
    api,
    amy: await ownPageOf(api, pilates.clients[0]),
    amyId: String(pilates.clients[0]?.id),
    later: toCome(pilates.sessions),
    yoga: toCome(yoga.sessions),
    yogaId: yoga.template.id,
  };
}

const at = (ids: string[], index = 0): string => String(ids[index]);
const stateOf = async (page: OwnPage, id: string): Promise<string | undefined> =>
  (await page.summary()).sessions.find((session) => session.id === id)?.state;
const refused = (code: string): object => ({ code });

describe("a term client who can't come", () => {
  it('is told first, frees the place, earns a make-up and can come back', async () => {
    const { api, amy, later } = await scene();
    const id = at(later);
    expect(await amy.html(`/sessions/${id}`)).toContain('You will get a make-up');
    await amy.cancel(id);
    await amy.cancel(id);
    expect(await amy.summary()).toMatchObject({ make_ups: 1, owed: '84.00' });
    expect([await stateOf(amy, id), (await api(sessionApi.get, { id })).booked_count]).toEqual([
      'away',
      1,
    ]);

    await amy.back(id);
    await amy.back(id);
    expect([await stateOf(amy, id), (await amy.summary()).make_ups]).toEqual(['booked', 0]);
    const { items } = await api(clientPageApi.listChanges, { query: {} });
    expect(items).toMatchObject([{ kind: 'back', client_name: 'Amy Adams' }]);
    await api(clientPageApi.markChangesSeen, { body: { through: String(items[0]?.created_at) } });
    expect((await api(clientPageApi.listChanges, { query: {} })).items).toEqual([]);
  });

  it('earns nothing without notice or past the limit, and cannot change a class that has started', async () => {
    const { amy, session, later } = await scene({ make_ups_per_term: 1 });
    expect(await amy.html(`/sessions/${session.id}`)).toContain('It starts in less than 24 hours');
    await amy.cancel(session.id);
    await amy.cancel(at(later));
    expect(await amy.html(`/sessions/${at(later, 1)}`)).toContain('No make-up this time');
    await amy.cancel(at(later, 1));
    expect((await amy.summary()).make_ups).toBe(1);
    await server.travelTo(addMs(START, 9.5 * HOUR_MS));
    await expect(amy.back(session.id)).rejects.toMatchObject(refused('session_started'));
  });

  it('cannot come back once the place is taken, or the make-up is spent', async () => {
    const { api, amy, later, yoga } = await scene({ self_booking: 'anyone' });
    await amy.cancel(at(later));
    const zara = await ownPageOf(api, await addClient(api));
    expect(await zara.book({ session_id: at(later) })).toBe('booked');
    await expect(amy.back(at(later))).rejects.toMatchObject(refused('class_full'));
    await zara.cancel(at(later));
    await amy.book({ session_id: at(yoga), make_up: true });
    await expect(amy.back(at(later))).rejects.toMatchObject(refused('make_up_used'));
  });
});

describe('a single booking', () => {
  it('costs nothing with notice; without, its price stands and is never billed twice', async () => {
    const { amy, yoga } = await scene();
    const session_id = at(yoga);
    expect([await amy.book({ session_id }), await amy.book({ session_id })]).toEqual([
      'booked',
      'booked',
    ]);
    expect((await amy.summary()).owed).toBe('92.50');
    await amy.cancel(session_id);
    await amy.cancel(session_id);
    expect((await amy.summary()).owed).toBe('84.00');

    await amy.book({ session_id });
    await server.travelTo(addMs(START, 48 * HOUR_MS));
    expect(await amy.html(`/sessions/${session_id}`)).toContain('The £8.50 still stands');
    await amy.cancel(session_id);
    expect([await stateOf(amy, session_id), (await amy.summary()).owed]).toEqual([
      undefined,
      '92.50',
    ]);
    expect(await amy.html(`/sessions/${session_id}`)).toContain('nothing more to pay');
    await amy.book({ session_id });
    expect((await amy.summary()).owed).toBe('92.50');
  });

  it('returns a make-up with notice, and spends it without', async () => {
    const { amy, later, yoga } = await scene();
    const wish = { session_id: at(yoga), make_up: true };
    await expect(amy.book(wish)).rejects.toMatchObject(refused('no_make_up'));
    await amy.cancel(at(later));
    await amy.book(wish);
    expect(await amy.summary()).toMatchObject({ make_ups: 0, owed: '84.00' });
    await amy.cancel(wish.session_id);
    expect((await amy.summary()).make_ups).toBe(1);
    await amy.book(wish);
    await server.travelTo(addMs(START, 48 * HOUR_MS));
    await amy.cancel(wish.session_id);
    expect((await amy.summary()).make_ups).toBe(0);
  });

  it('goes on a pack while it stretches, and never for a one-off', async () => {
    const { api, amy, amyId, yoga, term } = await scene();
    await sellPack(api, amyId, 1);
    const date = addDays(TODAY, 3);
    const workshop = await api(classApi.create, {
      body: {
        term_id: term.id,
        name: 'Workshop',
        date,
        start_time: '10:00',
        duration_min: 90,
        capacity: 9,
        drop_in_price: 20,
      },
    });
    const { items } = await api(sessionApi.generate, { body: { term_id: term.id } });
    const oneOff = items.find(({ class_id }) => class_id === workshop.id)?.id;
    for (const session_id of [oneOff, at(yoga), at(yoga, 1)]) await amy.book({ session_id });
    expect((await amy.summary()).owed).toBe('112.50');
    await expect(amy.book({ class_id: workshop.id })).rejects.toMatchObject({ status: 404 });
  });

  it('still shows once its session is cancelled', async () => {
    const { api, amy, yoga } = await scene();
    await amy.book({ session_id: at(yoga) });
    await api(sessionApi.cancel, { id: at(yoga), body: {} });
    expect(await stateOf(amy, at(yoga))).toBe('cancelled');
    expect(await amy.html('/calendar.ics')).toContain('SUMMARY:Cancelled: Yoga');
  });
});

describe('self_booking', () => {
  it.each([
    ['ask', 'pending', 'pending', 18],
    ['covered', 'booked', 'pending', 18],
    ['anyone', 'booked', 'booked', 17],
  ] as const)(
    '%s: in the term %s, new to it %s',
    async (self_booking, known, newcomer, credits) => {
      const { api, amy, yogaId, yoga, later } = await scene({ self_booking });
      const zara = await ownPageOf(api, await addClient(api));
      expect(await amy.book({ class_id: yogaId })).toBe(known);
      expect(await zara.book({ session_id: at(yoga) })).toBe(newcomer);
      expect(await zara.book({ session_id: at(later) })).toBe('waiting');
      expect(await balanceOf(api)).toBe(credits);
    },
  );

  it('makes a request for a drop-in that is not sold, but a make-up still books', async () => {
    const { amy, later, yoga } = await scene({}, { drop_in_price: 0 });
    expect(await amy.book({ session_id: at(yoga) })).toBe('pending');
    await amy.cancel(at(later));
    expect(await amy.book({ session_id: at(yoga), make_up: true })).toBe('booked');
    expect((await amy.summary()).requests).toEqual([]);
  });

  it('lets two who race for the last place end with one booked', async () => {
    const { api, amy, clients, yoga } = await scene({}, { capacity: 1 });
    const pages = [amy, await ownPageOf(api, clients[1])];
    const outcomes = await Promise.all(pages.map((page) => page.book({ session_id: at(yoga) })));
    expect(outcomes.sort()).toEqual(['booked', 'waiting']);
  });

  it('books a request with the make-up that it was asked with', async () => {
    const { api, amy, amyId, later, yoga } = await scene({ self_booking: 'ask' });
    await amy.cancel(at(later));
    await amy.book({ session_id: at(yoga), make_up: true });
    await api(signupApi.accept, { id: String((await pendingRequests(api))[0]?.id), body: {} });
    const query = { client_id: amyId, session_id: at(yoga) };
    expect((await api(bookingApi.list, { query })).items).toMatchObject([{ make_up: true }]);
  });
});

it('shows a place in the queue, then the offer, which is theirs alone to answer', async () => {
  const { api, amy, later } = await scene();
  const [zara, yves] = [
    await ownPageOf(api, await addClient(api)),
    await ownPageOf(api, await addClient(api, { first_name: 'Yves' })),
  ];
  for (const page of [zara, yves]) await page.book({ session_id: at(later) });
  expect(await yves.html()).toContain('No. 2 in line');
  await amy.cancel(at(later));
  const [request] = (await zara.summary()).requests;
  expect(request?.offer).toBeNull();
  await api(signupApi.offer, { id: String(request?.id) });
  expect(await zara.html()).toMatch(/A place has come free in Pilates.*£8.50.*held for you until/);

  await expect(yves.answer(request?.id, true)).rejects.toMatchObject({ status: 404 });
  expect(await zara.answer(request?.id, true)).toEqual({ status: 'booked' });
  expect(await yves.answer((await yves.summary()).requests[0]?.id, false)).toEqual({
    status: 'not_booked',
  });
  expect([await stateOf(zara, at(later)), await pendingRequests(api)]).toEqual(['booked', []]);
  expect(await yves.html(`?about=${at(later)}`)).toContain('That place is not booked for you.');
});

it('offers nothing new while the schedule is off, or from a private class', async () => {
  const { api, amy, later, yoga, yogaId, template } = await scene();
  for (const id of [yogaId, template.id])
    await api(classApi.update, { id, body: { listed: false } });
  expect(await amy.html()).toMatch(/^(?!.*Yoga).*Pilates/s);
  await expect(amy.book({ session_id: at(yoga) })).rejects.toMatchObject({ status: 404 });
  await expect(amy.cancel(at(yoga))).rejects.toThrow('You are not booked for that class.');

  await api(classApi.update, { id: yogaId, body: { listed: true } });
  await publish(api, { public_enabled: false });
  expect(await amy.html()).not.toContain('Yoga');
  await expect(amy.book({ class_id: yogaId })).rejects.toMatchObject({ status: 404 });
  await amy.cancel(at(later));
  await amy.back(at(later));
});

it("takes a browser's form, and answers with the page", async () => {
  const { amy, later, yoga } = await scene();
  const post = async (path: string, fields: Record<string, string>): Promise<string> =>
    (
      await fetch(`${amy.url}/${path}`, { method: 'POST', body: new URLSearchParams(fields) })
    ).text();
  expect(await post('book', { session_id: at(yoga), make_up: 'true' })).toContain(
    'You have no make-up',
  );
  expect(await post('cancel', { session_id: at(later) })).toContain('You have a make-up to use by');
  expect(await post('book', { session_id: at(yoga), make_up: 'true' })).toContain(
    'You are booked for Yoga',
  );
  expect(await post('book', { session_id: 'nonsense' })).toContain('Nothing was changed');
});
