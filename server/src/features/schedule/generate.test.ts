import { accountApi, classApi, sessionApi, termApi } from '@studio/core';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { addClass, addDraftTerm, TODAY, useTestServer } from '../../testing';

const server = await useTestServer();

it('acceptance check 2: Mondays from 1 January to 31 March, without 1 February', async () => {
  const { api } = await server.signUp();
  const term = await addDraftTerm(api, {
    start_date: '2027-01-01',
    end_date: '2027-03-31',
    exclusion_dates: ['2027-02-01'],
  });
  const { sessions } = await addClass(api, term, { weekday: 1 });
  expect(sessions.map(({ date }) => date.slice(5)).join(' ')).toBe(
    '01-04 01-11 01-18 01-25 02-08 02-15 02-22 03-01 03-08 03-15 03-22 03-29',
  );
  expect(sessions.slice(-2).map(({ starts_at }) => starts_at)).toEqual([
    '2027-03-22T18:00:00.000Z',
    '2027-03-29T17:00:00.000Z',
  ]);
});

it.each(['UTC', 'Pacific/Kiritimati', 'America/Los_Angeles'])(
  'keeps 19:00 in London across the clock change on a server in %s',
  async (zone) => {
    vi.stubEnv('TZ', zone);
    onTestFinished(() => void vi.unstubAllEnvs());
    const { api } = await server.signUp();
    const term = await addDraftTerm(api, { start_date: '2026-10-20', end_date: '2026-10-27' });
    const { sessions } = await addClass(api, term, { weekday: 2, start_time: '19:00' });
    expect(sessions.map(({ starts_at }) => starts_at)).toEqual([
      '2026-10-20T18:00:00.000Z',
      '2026-10-27T19:00:00.000Z',
    ]);
  },
);

it("lists by the studio's dates, not UTC's", async () => {
  const { api } = await server.signUp();
  await api(accountApi.updateStudio, { body: { timezone: 'Australia/Sydney' } });
  await addClass(api, await addDraftTerm(api), { weekday: 1, start_time: '9:00' });
  const { items } = await api(sessionApi.list, { query: { from: '2027-02-15', to: '2027-02-15' } });
  expect(items).toMatchObject([
    { date: '2027-02-15', start_time: '09:00', starts_at: '2027-02-14T22:00:00.000Z' },
  ]);
});

it('is repeatable, and never revives a cancelled session', async () => {
  const { api } = await server.signUp();
  const term = await addDraftTerm(api);
  const { sessions } = await addClass(api, term);
  const cancelled = await api(sessionApi.cancel, { id: sessions[5]?.id ?? '' });
  const again = await api(sessionApi.generate, { body: { term_id: term.id } });
  expect(again.items).toEqual(sessions.with(5, cancelled));
  expect(sessions.map(({ status }) => status).slice(0, 3)).toEqual(['done', 'done', 'scheduled']);
});

it('follows a correction of the term’s dates into the past too', async () => {
  const { api } = await server.signUp();
  const term = await addDraftTerm(api, { start_date: TODAY });
  await addClass(api, term);
  await api(termApi.update, {
    id: term.id,
    body: { start_date: '2027-01-01', end_date: '2027-04-28' },
  });
  const { items } = await api(sessionApi.generate, { body: { term_id: term.id } });
  expect([items.at(0)?.date, items.at(-1)?.date]).toEqual(['2027-01-06', '2027-04-28']);
});

it('pages through classes from Monday, and through sessions by time', async () => {
  const { api } = await server.signUp();
  const term = await addDraftTerm(api);
  for (const weekday of [0, 3, 1]) await addClass(api, term, { weekday });
  const first = await api(classApi.list, { query: { term_id: term.id, limit: 2 } });
  const rest = await api(classApi.list, {
    query: { term_id: term.id, cursor: first.next_cursor ?? '' },
  });
  expect([...first.items, ...rest.items].map(({ weekday }) => weekday)).toEqual([1, 3, 0]);
  expect(rest.next_cursor).toBeNull();

  const page = await api(sessionApi.list, { query: { limit: 20 } });
  const next = await api(sessionApi.list, { query: { cursor: page.next_cursor ?? '' } });
  expect([...page.items, ...next.items]).toEqual(
    (await api(sessionApi.generate, { body: { term_id: term.id } })).items,
  );
});

describe('input', () => {
  it.each([
    [{ end_date: '2027-01-01' }, 'end_date'],
    [{ start_date: '2027-01-01', end_date: '2028-01-02' }, 'end_date'],
    [{ start_date: '2027-02-30' }, 'start_date'],
    [{ exclusion_dates: ['soon'] }, 'exclusion_dates'],
  ])('refuses a term with %j', async (fields, name) => {
    const { api } = await server.signUp();
    await expect(addDraftTerm(api, fields)).rejects.toHaveProperty(['fields', name]);
  });

  it.each([
    { duration_min: 14 },
    { duration_min: 241 },
    { capacity: 0 },
    { capacity: 201 },
    { weekday: 7 },
    { start_time: '24:00' },
    { drop_in_price: '-1' },
    { term_price: '8.505' },
  ])('refuses a class with %j', async (fields) => {
    const { api } = await server.signUp();
    await expect(addClass(api, await addDraftTerm(api), fields)).rejects.toHaveProperty([
      'fields',
      ...Object.keys(fields),
    ]);
  });

  it('reads prices as people type them', async () => {
    const { api } = await server.signUp();
    const { template } = await addClass(api, await addDraftTerm(api), {
      drop_in_price: '8,50',
      term_price: ' £84 ',
    });
    expect(template).toMatchObject({ drop_in_price: '8.50', term_price: '84.00' });
  });
});
