import { sessionApi } from '@studio/core';
import { describe, expect, test } from 'vitest';

import { addActiveTerm, addClass, addClassToday, useTestServer } from '../../../testing';
import { eventIn, publishStudio, wordsOf } from '../testing/visitor';

const server = await useTestServer();

describe('the schedule page', () => {
  test('gives each session its time, length, place, spaces, prices and sign-up link', async () => {
    const { api, read, feed } = await publishStudio(server);
    const { session } = await addClassToday(api, { capacity: 5 });
    const html = await read();
    expect(wordsOf(html)).toContain(
      'Today Wed 10 Feb 18:00 60 min Pilates Village Hall 2 left Drop-in £8.50 Rest of term £70.00 Sign up',
    );
    expect(wordsOf(html)).toContain('All times are London time');
    expect(html).toContain(`href="/f/${(await feed()).signup_form_slug}?session=${session.id}"`);
  });

  test.each([
    ['10', '0', 'left Drop-in £10.00 Sign up', ['One session £10.00']],
    ['0', '84', 'left Rest of term £70.00 Sign up', ['Rest of term £70.00']],
    [
      '0',
      '0',
      'left Drop-in Free Rest of term Free Sign up',
      ['One session Free', 'Rest of term Free'],
    ],
  ])(
    'offers a class priced %s and %s as it is sold',
    async (drop_in_price, term_price, row, places) => {
      const { api, read } = await publishStudio(server);
      const { session } = await addClassToday(api, { drop_in_price, term_price });
      const html = await read();
      expect(wordsOf(html)).toContain(row);
      expect((await read(`/sessions/${session.id}`)).includes('Free')).toBe(row.includes('Free'));

      const form = await fetch(server.url + String(/href="(\/f\/.*?)"/.exec(html)?.[1]));
      expect(wordsOf(await form.text()).match(/(One session|Rest of term) \S+/g)).toEqual(places);
    },
  );

  test('marks full, cancelled, moved and relocated sessions', async () => {
    const { api, read } = await publishStudio(server);
    const { sessions } = await addClassToday(api, { capacity: 3 });
    const [cancelled = '', later = '', moved = ''] = sessions.slice(3).map(({ id }) => id);
    await api(sessionApi.cancel, { id: cancelled });
    await api(sessionApi.update, { id: later, body: { start_time: '19:00', location: 'Park' } });
    await api(sessionApi.update, { id: moved, body: { date: '2027-03-04' } });

    const words = wordsOf(await read());
    expect(words).toContain(
      'Village Hall Full Drop-in £8.50 Rest of term £63.00 Join waiting list',
    );
    expect(words).toContain('17 Feb 18:00 60 min Pilates Village Hall Cancelled In 2 weeks');
    expect(words).toContain('19:00 60 min Pilates Park Different venue Moved from 18:00');
    expect(words).toContain(
      'Thursday 4 Mar 18:00 60 min Pilates Village Hall Moved from Wed 3 Mar, 18:00',
    );
  });

  test('explains a term break and says when classes are back', async () => {
    const { api, read } = await publishStudio(server);
    const term = await addActiveTerm(api, {
      exclusion_dates: ['2027-02-15', '2027-02-17', '2027-02-19'],
    });
    await addClass(api, term);
    await addClass(api, term, { weekday: 1 });
    expect(wordsOf(await read())).toContain(
      'Term break No classes Mon 15 Feb – Wed 17 Feb. Back on Monday 22 February.',
    );
  });

  test("one term's break is no day off while another term has a class", async () => {
    const { api, read } = await publishStudio(server);
    await addClass(api, await addActiveTerm(api, { exclusion_dates: ['2027-02-17'] }));
    await addClass(api, await addActiveTerm(api), { name: 'Yoga' });
    expect(wordsOf(await read('?class=Pilates'))).toContain(
      'No Pilates this week Back on Wednesday 24 February.',
    );
  });

  test('explains an empty month, and offers the next term once there is one', async () => {
    const { api, read } = await publishStudio(server);
    expect(wordsOf(await read())).toContain(
      'No classes in the next four weeks New dates will appear',
    );

    const term = await addActiveTerm(api, { start_date: '2027-04-05', end_date: '2027-05-02' });
    const { template } = await addClass(api, term);
    const html = await read();
    expect(wordsOf(html)).toContain('The next class is on Wednesday 7 April.');
    expect(wordsOf(html)).toContain(
      'Spring · 5 Apr – 2 May Village Hall £84.00 for all 4 classes 12 term places left Join the term',
    );
    expect(html).toContain(`?class=${template.id}"`);
  });

  test('filters by class name in any case, and shows all for a name that has gone', async () => {
    const { api, read } = await publishStudio(server);
    const term = await addActiveTerm(api);
    await addClass(api, term);
    await addClass(api, term, { name: 'Legs & Core', location: 'Park' });
    await addClass(api, term, { name: 'legs & core', location: 'Park', weekday: 5 });
    const places = async (query: string) =>
      wordsOf(await read(query)).match(/Park(?= \d+ left)|Village Hall(?= \d+ left)/g);

    expect(await places('?class=LEGS%20%26%20CORE')).toEqual(Array(8).fill('Park'));
    expect(await places('?class=Zumba')).toHaveLength(12);
    expect(await places('?class=a&class=b&fbclid=1')).toHaveLength(12);
  });

  test.each([
    ['US', 'USD', 'America/New_York', 'Wed, Feb 10 6:00 PM', '$8.00', 'New York time'],
    ['BR', 'BRL', 'America/Sao_Paulo', 'Wed 10 Feb 18:00', 'R$ 8,00', 'Sao Paulo time'],
    ['JP', 'JPY', 'Asia/Tokyo', '18:00', '¥8', 'Tokyo time'],
  ])(
    'writes times and prices as people do in %s',
    async (country, currency, timezone, ...wanted) => {
      const { api, read } = await publishStudio(server, { country, currency, timezone });
      await addClass(api, await addActiveTerm(api), { drop_in_price: '8', term_price: '80' });
      const words = wordsOf(await read()).normalize('NFKC');
      for (const text of wanted) expect(words).toContain(text);
    },
  );
});

describe('the session page', () => {
  test('describes the session as an Event, through a move and a cancellation', async () => {
    const { api, read } = await publishStudio(server, { timezone: 'Europe/Paris' });
    const { session } = await addClassToday(api);
    const event = async () => eventIn(await read(`/sessions/${session.id}`));

    expect(await event()).toMatchObject({
      '@type': 'Event',
      name: 'Pilates',
      startDate: '2027-02-10T18:00:00+01:00',
      endDate: '2027-02-10T19:00:00+01:00',
      eventStatus: 'https://schema.org/EventScheduled',
      location: { name: 'Village Hall', address: { '@type': 'PostalAddress' } },
      offers: { price: '8.50', priceCurrency: 'GBP', availability: 'https://schema.org/InStock' },
    });
    await api(sessionApi.update, { id: session.id, body: { start_time: '20:00' } });
    expect(await event()).toMatchObject({
      eventStatus: 'https://schema.org/EventRescheduled',
      previousStartDate: '2027-02-10T18:00:00+01:00',
    });
    await api(sessionApi.cancel, { id: session.id });
    expect(await event()).toMatchObject({ eventStatus: 'https://schema.org/EventCancelled' });
    expect(wordsOf(await read(`/sessions/${session.id}`))).not.toContain('Sign up');
  });
});

test('markup in everything an instructor types stays text', async () => {
  const markup = `</script><img src=x><!--"'`;
  const { api, read } = await publishStudio(server, {
    name: markup,
    about: markup,
    contact: markup,
    good_to_know: markup,
  });
  const fields = { name: markup, location: markup, address: markup, description: markup };
  const { sessions } = await addClass(api, await addActiveTerm(api, { name: markup }), fields);
  const later = { name: markup, start_date: '2027-05-01', end_date: '2027-06-01' };
  await addClass(api, await addActiveTerm(api, later), fields);
  const session = `/sessions/${String(sessions[2]?.id)}`;

  for (const path of ['', '/embed', `?class=${encodeURIComponent(markup)}`, session]) {
    const html = await read(path);
    expect(html).toContain('&lt;img src=x');
    expect(html).not.toMatch(/<img|<!--/);
  }
  expect(eventIn(await read(session))).toMatchObject({
    name: markup,
    location: { name: markup },
    organizer: { name: markup },
  });
});
