import { classApi, sessionApi } from '@studio/core';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';

import { addClass, addClassToday, addDraftTerm, useTestServer } from '../../testing';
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
});

test('typed text stays text, in lines of at most 75 bytes', async () => {
  const typed = `a;b,c\\n <b>END:VEVENT ${'🧘é'.repeat(12)}`;
  const { api, read } = await publishStudio(server, { name: typed });
  const { session } = await addClassToday(api, { name: typed, location: typed });
  const feed = await read('/calendar.ics');

  expect(eventsIn(feed)[0]).toMatchObject({ summary: typed, location: typed, description: typed });
  expect(feed).toContain('X-WR-CALNAME:a\\;b\\,c\\\\n');
  expect(feed.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  expect(eventsIn(await read(`/sessions/${session.id}/calendar.ics`))).toMatchObject([
    { uid: expect.stringContaining(session.id), summary: typed },
  ]);
});
