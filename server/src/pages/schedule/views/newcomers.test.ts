import { accountApi, bookingApi, classApi, formApi, sessionApi } from '@studio/core';
import { expect, test } from 'vitest';

import { addActiveTerm, addClass, addClassToday, addClient, useTestServer } from '../../../testing';
import { eventIn, publishStudio, wordsOf } from '../testing/visitor';

const server = await useTestServer();

test('the schedule, a session, the feed and a shared link all answer the same questions', async () => {
  const studio = { about: 'All welcome.', good_to_know: 'Bring a mat.', contact: 'Text Jo' };
  const { api, read, feed } = await publishStudio(server, { ...studio, notice_hours: 12 });
  const facts = { description: 'Gentle, for beginners.', address: '1 High St, Leeds' };
  const { template, session } = await addClassToday(api, { ...facts, capacity: 5 });
  const [schedule, single] = [await read(), await read(`/sessions/${session.id}`)];

  for (const html of [schedule, single, await read('/embed')]) {
    for (const words of [
      'Gentle, for beginners.',
      'Village Hall, 1 High St, Leeds Map',
      '£70.00 for the 10 classes left',
      '2 term places left',
      'Bring a mat.',
      'at least 12 hours before',
      'up to 2 a term',
      'Text Jo',
    ])
      expect(wordsOf(html)).toContain(words);
    expect(html).toContain('query=Village%20Hall%2C%201%20High%20St%2C%20Leeds');
  }
  expect(schedule).toContain('content="All welcome. · Village Hall, 1 High St, Leeds"');
  expect(single).toMatch(/og:description" content="[^"]*1 High St[^"]*Gentle, for beginners\."/);
  expect(await feed()).toMatchObject({
    studio,
    classes: [
      { id: template.id, name: 'Pilates', ...facts, term_places_left: 2, join_price: '70.00' },
    ],
  });
  const location = { name: 'Village Hall', address: { streetAddress: facts.address } };
  expect(eventIn(schedule)).toMatchObject({ '@type': 'Organization', location: [location] });
  expect(eventIn(single)).toMatchObject({
    description: expect.stringMatching(/Gentle.*Bring a mat.*12 hours/s),
    location,
    organizer: { contactPoint: { description: 'Text Jo' } },
  });
});

test('the price of joining falls as a class starts', async () => {
  const { api, feed } = await publishStudio(server);
  const { session } = await addClassToday(api);
  expect((await feed()).classes[0]?.join_price).toBe('70.00');
  await server.travelTo(session.starts_at);
  expect((await feed()).classes[0]?.join_price).toBe('63.00');
});

test('a term-only class is full once any session to come is', async () => {
  const { api, read, feed } = await publishStudio(server);
  const { session, sessions } = await addClassToday(api, {
    capacity: 3,
    enrolled: 2,
    drop_in_price: '0',
  });
  expect(wordsOf(await read())).toContain('1 left Rest of term £70.00 Sign up');
  const { id: client_id } = await addClient(api);
  await api(bookingApi.create, {
    body: { client_id, type: 'drop_in', session_id: String(sessions.at(-1)?.id) },
  });

  const [words, single] = [wordsOf(await read()), await read(`/sessions/${session.id}`)];
  expect(words.match(/Full Rest of term £70.00 Join waiting list/g)).toHaveLength(4);
  for (const page of [words, wordsOf(single)]) expect(page).not.toMatch(/1 left|Sign up/);
  expect(eventIn(single)).toMatchObject({
    offers: { price: '70.00', availability: 'https://schema.org/SoldOut' },
  });
  expect((await feed()).classes[0]?.term_places_left).toBe(0);
});

test('the timetable gives each weekly class once, Monday first, and no one-off', async () => {
  const { api, read } = await publishStudio(server);
  const term = await addActiveTerm(api, { end_date: '2027-02-21' });
  await addClass(api, term, { name: 'Stretch', weekday: 0, start_time: '09:00', location: 'Park' });
  await addClass(api, term, { weekday: 1 });
  await addClass(api, term, { name: 'Workshop', date: '2027-02-13', drop_in_price: '0' });
  await addClass(api, await addActiveTerm(api, { start_date: '2027-02-22' }), { weekday: 1 });

  const words = wordsOf(await read());
  expect(words).toContain(
    'Weekly timetable Riverside Pilates Mon 18:00 Pilates Village Hall Sun 09:00 Stretch Park 127',
  );
  expect(words).toContain('Workshop Village Hall 12 left One-off Free Sign up');
  expect(words).toContain('Workshop Sat 13 Feb, 18:00 · 60 min Village Hall Free one-off Sign up');
});

test('a one-off is described where and when it now is', async () => {
  const { api, read } = await publishStudio(server);
  const { sessions } = await addClass(api, await addActiveTerm(api), {
    date: '2027-02-13',
    address: '1 High St',
  });
  await api(sessionApi.update, {
    id: String(sessions[0]?.id),
    body: { date: '2027-02-14', location: 'Park' },
  });
  const words = wordsOf(await read());
  expect(words).toContain('Sun 14 Feb, 18:00 · 60 min Park £8.50 one-off');
  expect(words).not.toContain('High St');
});

test('a private class changes no public response, and cannot be asked for', async () => {
  const { api, url, read, feed } = await publishStudio(server);
  const term = await addActiveTerm(api, { exclusion_dates: ['2027-02-18'] });
  await addClass(api, term);
  const slug = (await feed()).signup_form_slug;
  const everything = async () => [
    ...(await Promise.all(
      ['', '/embed', '?class=Secret', '/schedule.json', '/calendar.ics'].map(read),
    )),
    wordsOf(await (await fetch(`${server.url}/f/${slug}`)).text()),
  ];
  const before = await everything();
  const { template, sessions } = await addClass(api, term, {
    name: 'Secret',
    weekday: 4,
    listed: false,
  });
  const session_id = String(sessions.find(({ date }) => date === '2027-02-11')?.id);
  expect(await everything()).toEqual(before);

  for (const ending of ['', '/calendar.ics'])
    expect((await fetch(`${url}/sessions/${session_id}${ending}`)).status).toBe(404);
  const ask = (wish: object) =>
    api(formApi.submit, { slug, body: { first_name: 'Nosy', email: 'nosy@example.com', ...wish } });
  for (const wish of [{ session_id }, { class_id: template.id }])
    await expect(ask(wish)).rejects.toThrow();

  await api(classApi.update, { id: template.id, body: { listed: true } });
  await expect(ask({ session_id })).resolves.toBeDefined();
  for (const body of await everything()) expect(body).toContain('Secret');
});

test.each([
  ['Text Jo on (07700) 900-123.', ['tel:+447700900123']],
  [
    'jo@example.com, or www.example.com/jo.',
    ['mailto:jo@example.com', 'https://www.example.com/jo'],
  ],
  ['https://wa.me/447700900123', ['https://wa.me/447700900123']],
  ['javascript:alert(1) or @jo, 9.00-17.00', []],
])('the contact line %s links to %j', async (contact, links) => {
  const { api, read } = await publishStudio(server);
  await api(accountApi.updateStudio, { body: { contact } });
  const line = /Get in touch.*?<\/p>/.exec(await read())?.[0] ?? '';
  expect([...line.matchAll(/href="(.*?)"/g)].map(([, href]) => href)).toEqual(links);
  expect(line.replace(/<.*?>/g, '')).toContain(contact);
});
