import {
  accountApi,
  addMs,
  attendanceApi,
  bookingApi,
  clientApi,
  DAY_MS,
  HOUR_MS,
  messageApi,
  seatApi,
  sessionApi,
} from '@studio/core';
import { describe, expect, test } from 'vitest';

import {
  addClassToday,
  addClass,
  addDraftTerm,
  fillIn,
  publishForm,
  START,
  TODAY,
  useTestServer,
} from '../testing';
import { connectAssistant } from '../testing/assistant';
import { addWillingClients, chosen, settled } from '../testing/messaging';

const server = await useTestServer({
  adjust: ({ gateways, ...environment }) => ({
    ...environment,
    gateways: { ...gateways, messaging: { ...gateways.messaging, whatsapp: undefined } },
  }),
});

test('lists classes, sessions and clients in local terms, with no notes', async () => {
  const { api } = await server.signUp();
  const { session, clients } = await addClassToday(api);
  await api(clientApi.update, { id: clients[0]?.id ?? '', body: { notes: 'Bad knee' } });
  const { use } = await connectAssistant(api, ['read']);

  expect(await use('list_classes')).toMatchObject({
    today: TODAY,
    terms: { items: [{ name: 'Spring', status: 'active' }] },
    classes: { items: [{ name: 'Pilates', weekday: 'wednesday', enrolled_count: 3 }] },
  });
  expect(await use('list_sessions', { limit: 1 })).toMatchObject({
    items: [{ date: TODAY, start_time: '18:00', booked_count: 3, spaces_left: 9 }],
    next_cursor: expect.any(String) as string,
  });
  const found = await use('find_clients', { q: 'AMY' });
  expect(found).toMatchObject({ items: [{ name: 'Amy Adams', reachable_by: [] }] });
  const register = await use('session_attendance', { session_id: session.id });
  expect(JSON.stringify([found, register])).not.toContain('knee');
  await expect(use('list_sessions', { from: 'Friday' })).rejects.toThrow('YYYY-MM-DD');
});

test('answers who came, who has missed the last three, and the rate per class', async () => {
  const { api } = await server.signUp();
  const { template, sessions, clients } = await addClassToday(api);
  const [amy = '', ben = ''] = clients.map(({ id }) => id);
  const ids = sessions.map(({ id }) => id);
  const joiner = await api(clientApi.create, { body: { first_name: 'Zoe' } });
  await api(bookingApi.enrol, {
    id: template.id,
    body: { client_ids: [joiner.id], starts_on: sessions[5]?.date },
  });
  const mark = (week: number, client_id: string, present: boolean): Promise<unknown> =>
    api(attendanceApi.mark, { body: { session_id: ids[week] ?? '', client_id, present } });
  // Week 2 is cancelled, week 4's register is never taken, and Cara is never marked.
  for (const week of [0, 1, 2, 3, 5]) {
    await mark(week, amy, true);
    await mark(week, ben, week === 0 || week === 2);
  }
  await api(sessionApi.cancel, { id: ids[2] ?? '' });
  await server.travelTo(addMs(START, 22 * DAY_MS));
  const { use } = await connectAssistant(api, ['read']);

  expect(await use('session_attendance', { session_id: ids[1] })).toMatchObject({
    present: { items: [{ name: 'Amy Adams' }] },
    absent: { items: [{ name: 'Ben Brook' }] },
    not_marked: { items: [{ name: 'Cara Clark' }] },
  });
  const missed_dates = ['2027-02-03', '2027-02-17', '2027-03-03'];
  expect(await use('missed_sessions')).toMatchObject({
    items: [
      { name: 'Ben Brook', class: 'Pilates', missed_dates },
      { name: 'Cara Clark', missed_dates },
    ],
  });
  expect(await use('missed_sessions', { count: 4 })).toMatchObject({
    items: [{ name: 'Cara Clark' }],
  });
  expect(await use('attendance_rates')).toMatchObject({
    items: [{ class: 'Pilates', sessions: 4, booked: 13, attended: 5, percent: 38 }],
  });
  expect(await use('attendance_rates', { to: '2027-01-31' })).toMatchObject({
    items: [{ sessions: 1, booked: 3, attended: 2 }],
  });
  expect(await use('client_attendance', { client_id: ben, limit: 1 })).toMatchObject({
    items: [{ date: '2027-03-03', present: false }],
  });
});

test('answers who is away, who has make-ups, and who is waiting', async () => {
  const { api } = await server.signUp();
  const { term, template, sessions, clients } = await addClassToday(api, { capacity: 3 });
  const [amy = '', ben = ''] = clients.map(({ id }) => id);
  const id = sessions[3]?.id ?? '';
  const instead = (await addClass(api, term, { name: 'Yoga', weekday: 5 })).sessions[3]?.id;
  await fillIn(api, await publishForm(api), { class_id: template.id });
  await api(seatApi.away, { id, body: { client_id: amy } });
  await api(seatApi.away, { id, body: { client_id: ben, instead } });
  const { use } = await connectAssistant(api, ['read']);

  const waiting = { items: [{ name: 'Zoë Marsden', wants: 'a term place', position: 1 }] };
  expect(await use('session_attendance', { session_id: id })).toMatchObject({
    not_marked: { items: [{ name: 'Cara Clark' }] },
    away: { items: [{ name: 'Amy Adams', got_make_up: true }, { name: 'Ben Brook' }] },
    waiting,
  });
  expect(await use('session_attendance', { session_id: instead })).toMatchObject({
    making_up: { items: [{ name: 'Ben Brook' }] },
    waiting: { items: [] },
  });
  const missed = { class: 'Pilates', date: '2027-02-17' };
  expect(await use('client_attendance', { client_id: amy })).toMatchObject({
    away: { items: [missed] },
    make_ups: { items: [{ for_missing: missed, expires_on: term.end_date }] },
  });
  expect(await use('list_make_ups')).toMatchObject({ items: [{ name: 'Amy Adams' }] });
  expect(await use('waiting_lists', { class_id: template.id })).toMatchObject(waiting);
});

test('creates a class with its sessions, once, and spends no credits', async () => {
  const { api } = await server.signUp();
  const term = await addDraftTerm(api, { exclusion_dates: ['2027-02-08'] });
  const { use } = await connectAssistant(api, ['classes:write']);
  const yoga = {
    ...{ term_id: term.id, name: 'Yoga', weekday: 'monday', start_time: '9.30' },
    ...{ duration_min: 45, capacity: 8, drop_in_price: 7.5, term_price: '70' },
  };

  const created = await use('create_class', yoga);

  await expect(use('create_class', yoga)).rejects.toThrow('already has this class');
  await expect(use('create_class', { ...yoga, capacity: 201 })).rejects.toThrow('1 to 200');
  const { items } = await api(sessionApi.list, { query: {} });
  expect(items).toHaveLength(11);
  expect(created).toMatchObject({
    class: { start_time: '09:30', drop_in_price: '7.50' },
    session_dates: items.map(({ date }) => date),
  });
  expect((await api(accountApi.getStudio)).credit_balance).toBe(20);
});

describe('sending', () => {
  test('needs the preview and its count, obeys consent, and happens once', async () => {
    const { api } = await server.signUp();
    const clients = await addWillingClients(api, 3);
    await api(clientApi.update, { id: clients[2]?.id ?? '', body: { sms_opt_in: false } });
    const { use } = await connectAssistant(api, ['messages:send']);
    const message = { channel: 'sms', audience: chosen(clients), body: 'Hi {first_name}' };

    const { preview_id, ...preview } = await use('preview_message', message);

    expect(preview).toMatchObject({
      recipient_count: 2,
      sample: 'Hi Amy',
      excluded: { items: [{ name: 'Cara Clark', reason: 'no_consent' }] },
    });
    await expect(use('send_message', { preview_id })).rejects.toThrow('recipient_count');
    await expect(use('send_message', { preview_id, recipient_count: 3 })).rejects.toThrow('not 3');
    expect((await api(messageApi.list, { query: {} })).items).toEqual([]);

    const confirmed = { preview_id, recipient_count: 2 };
    const { batch_id } = await use('send_message', confirmed);
    await expect(use('send_message', confirmed)).rejects.toThrow('already been sent');
    expect((await settled(api, { id: String(batch_id) })).counts.sent).toBe(2);
    expect((await api(messageApi.list, { query: {} })).items).toHaveLength(1);
  });

  test('sends nothing once the count has changed or the preview is old', async () => {
    const { api } = await server.signUp();
    const clients = await addWillingClients(api, 2);
    const { use } = await connectAssistant(api);
    const message = { channel: 'sms', audience: chosen(clients), body: 'Hello' };
    const { preview_id } = await use('preview_message', message);
    const confirmed = { preview_id, recipient_count: 2 };

    await api(clientApi.remove, { id: clients[0]?.id ?? '' });
    await expect(use('send_message', confirmed)).rejects.toThrow('is now 1, not 2');
    await server.travelTo(addMs(START, HOUR_MS));
    await expect(use('send_message', confirmed)).rejects.toThrow('expired');

    expect((await api(messageApi.list, { query: {} })).items).toEqual([]);
  });

  test('says so when the instructor must send from the phone', async () => {
    const { api } = await server.signUp();
    const audience = chosen(await addWillingClients(api, 1));
    const { use } = await connectAssistant(api);
    const { preview_id } = await use('preview_message', {
      channel: 'whatsapp',
      audience,
      body: 'Hello',
    });

    expect(await use('send_message', { preview_id, recipient_count: 1 })).toMatchObject({
      route: 'phone',
      notes: [expect.stringContaining('sends nothing itself')],
    });
  });
});
