import { addDays, accountApi, classApi, sessionApi, termApi } from '@studio/core';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';

import { addClass, addClassToday, addDraftTerm, START, useTestServer } from '../../testing';
import { publishStudio } from './testing/visitor';

const server = await useTestServer();

function eventsIn(text: string): ICAL.Event[] {
  const calendar = ICAL.Component.fromString(text);
  return calendar.getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));
}

test("the feed holds the active terms' sessions, each at its own offset from UTC", async () => {
  const { api, url } = await publishStudio(server);
  const { sessions } = await addClassToday(api);
  await addClass(api, await addDraftTerm(api));
  const response = await fetch(`${url}/calendar.ics`);
  const text = await response.text();

  expect(response.headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  expect(text).toContain('X-PUBLISHED-TTL:PT1H');
  const starts = eventsIn(text).map(({ startDate }) => startDate.toJSDate().toISOString());
  expect(starts.sort()).toEqual(sessions.map(({ starts_at }) => starts_at));
  expect(starts).toEqual(
    expect.arrayContaining(['2027-03-24T18:00:00.000Z', '2027-03-31T17:00:00.000Z']),
  );
});

test('a session keeps its UID and raises its SEQUENCE, even beyond the four weeks', async () => {
  const { api, read } = await publishStudio(server);
  const { template, sessions } = await addClassToday(api);
  const id = String(sessions.at(-1)?.id);
  const event = async () =>
    eventsIn(await read('/calendar.ics')).find(({ uid }) => uid.includes(id));

  expect(await event()).toMatchObject({ sequence: 0, summary: 'Pilates' });
  await api(classApi.update, { id: template.id, body: { capacity: 20 } });
  expect(await event()).toMatchObject({ sequence: 0 });
  await api(sessionApi.update, { id, body: { start_time: '19:00' } });
  expect(await event()).toMatchObject({ sequence: 1 });
  await api(sessionApi.cancel, { id });
  expect(await event()).toMatchObject({ sequence: 2, summary: 'Cancelled: Pilates' });
  expect((await event())?.component.getFirstPropertyValue('status')).toBe('CANCELLED');

  await api(classApi.update, { id: template.id, body: { address: '1 Mill Lane' } });
  await api(classApi.update, { id: template.id, body: { description: 'Gentle' } });
  await api(accountApi.updateStudio, { body: { good_to_know: 'Bring a mat' } });
  await api(accountApi.updateStudio, { body: { how_to_pay: 'Cash' } });
  expect(await event()).toMatchObject({ sequence: 5 });
});

test('closing a term early marks its sessions cancelled, until its last day has passed', async () => {
  const { api, read } = await publishStudio(server);
  const { term, sessions } = await addClassToday(api);
  await api(termApi.close, { id: term.id });
  const events = eventsIn(await read('/calendar.ics'));
  const statusOf = (id: string) =>
    events.find(({ uid }) => uid.includes(id))?.component.getFirstPropertyValue('status');

  expect(sessions.map(({ id }) => statusOf(id))).toEqual(
    sessions.map(({ starts_at }) => (starts_at > START ? 'CANCELLED' : 'CONFIRMED')),
  );
  await server.travelTo(`${addDays(term.end_date, 1)}T12:00:00.000Z`);
  expect(eventsIn(await read('/calendar.ics'))).toEqual([]);
});

test('an event says what and where the class is, but gives no address for another venue', async () => {
  const { api, read } = await publishStudio(server, {
    good_to_know: 'Bring a mat.',
    contact: 'jo@example.com',
  });
  const { session, sessions } = await addClassToday(api, {
    description: 'Gentle.',
    address: '1 High St',
  });
  const moved = String(sessions.at(-1)?.id);
  await api(sessionApi.update, { id: moved, body: { location: 'Park' } });
  const events = eventsIn(await read('/calendar.ics'));

  expect(events.find(({ uid }) => uid.includes(session.id))).toMatchObject({
    location: 'Village Hall, 1 High St',
    description: expect.stringMatching(
      /Gentle\.\n\nBring a mat\.\n\n.*24 hours.*\n\nContact: jo@example\.com$/,
    ),
  });
  expect(events.find(({ uid }) => uid.includes(moved))?.location).toBe('Park');
});

test('typed text stays text, in lines of at most 75 bytes', async () => {
  const typed = `a;b,c\\n <b>END:VEVENT ${'🧘é'.repeat(12)}`;
  const { api, read } = await publishStudio(server, { name: typed });
  const { session } = await addClassToday(api, { name: typed, location: typed });
  const feed = await read('/calendar.ics');

  expect(eventsIn(feed)[0]).toMatchObject({ summary: typed, location: typed });
  expect(eventsIn(feed)[0]?.description).toContain(typed);
  expect(feed).toContain('X-WR-CALNAME:a\\;b\\,c\\\\n');
  expect(feed.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  expect(eventsIn(await read(`/sessions/${session.id}/calendar.ics`))).toMatchObject([
    { uid: expect.stringContaining(session.id), summary: typed },
  ]);
});
