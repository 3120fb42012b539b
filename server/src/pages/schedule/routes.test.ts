import {
  accountApi,
  attendanceApi,
  bookingApi,
  clientApi,
  embedSnippet,
  sessionApi,
  termApi,
} from '@studio/core';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import {
  addActiveTerm,
  addClass,
  addClassToday,
  addDraftTerm,
  TODAY,
  useTestServer,
} from '../../testing';
import { publishStudio, wordsOf } from './testing/visitor';

const server = await useTestServer();

function pathsWith(sessionId: string): string[] {
  const session = `/sessions/${sessionId}`;
  return ['', '/', '/embed', session, `${session}/calendar.ics`, '/schedule.json', '/calendar.ics'];
}

describe('who may see a schedule', () => {
  test('acceptance check 9: switched off, every route says so, exactly as for an unknown link', async () => {
    const { api, url, read } = await publishStudio(server);
    const { session } = await addClassToday(api);
    for (const path of pathsWith(session.id)) expect(await read(path)).toContain('Pilates');

    await api(accountApi.updateStudio, { body: { public_enabled: false } });

    const answer = async (address: string) => {
      const response = await fetch(address);
      const headers = [...response.headers].filter(([name]) => name !== 'date');
      return { status: response.status, headers, body: await response.text() };
    };
    for (const path of [...pathsWith(session.id), '/events']) {
      const off = await answer(url + path);
      expect(off).toMatchObject({
        status: 404,
        body: expect.stringContaining('Schedule not available'),
      });
      expect(off).toEqual(await answer(`${server.url}/public/nobody-here${path}`));
    }
  });

  test.each(['%00', 'a%20b', '%F0%9F%A7%98'])('the slug %s is simply unknown', async (slug) => {
    const response = await fetch(`${server.url}/public/${slug}`);
    expect(response.status).toBe(404);
    expect(await response.text()).toContain('Schedule not available');
  });

  test('old and miscapitalised links lead to the current one, but only while it is on', async () => {
    const { api, url } = await publishStudio(server);
    await api(accountApi.updateStudio, { body: { public_slug: 'river-side' } });
    const follow = (address: string) => fetch(address, { redirect: 'manual' });

    for (const old of [url, `${server.url}/public/River-Side`]) {
      const response = await follow(`${old}/embed?class=Yoga`);
      expect(response.status).toBe(302);
      expect(response.headers.get('location')).toBe('/public/river-side/embed?class=Yoga');
    }
    await api(accountApi.updateStudio, { body: { public_enabled: false } });
    expect((await follow(url)).status).toBe(404);
  });

  test('a deleted account leaves nothing behind', async () => {
    const { api, read } = await publishStudio(server);
    expect(await read()).toContain('Riverside');
    await api(accountApi.deleteStudio);
    expect(await read()).toContain('Schedule not available');
  });

  test("draft, past, distant and other studios' sessions have no page", async () => {
    const { api, url } = await publishStudio(server);
    const { sessions } = await addClassToday(api, { enrolled: 0 });
    const draft = await addClass(api, await addDraftTerm(api));
    const foreign = await addClassToday((await publishStudio(server)).api, { enrolled: 0 });

    for (const hidden of [
      sessions[0],
      sessions.at(-1),
      draft.sessions[3],
      foreign.session,
      { id: 'x' },
    ]) {
      for (const ending of ['', '/calendar.ics']) {
        const response = await fetch(`${url}/sessions/${String(hidden?.id)}${ending}`);
        expect(response.status).toBe(404);
        expect(await response.text()).toContain('Session not listed');
      }
    }
  });

  test('no public response holds anything about a client or the owner', async () => {
    const { api, studio, read } = await publishStudio(server);
    const { session } = await addClassToday(api, { enrolled: 0 });
    const details = {
      first_name: 'Zebedee',
      last_name: 'Quillfeather',
      phone: '+447700900987',
      email: 'zq@secret.example',
      notes: 'Replaced hip',
    };
    const client = await api(clientApi.create, { body: { ...details, tags: ['postnatal'] } });
    const mark = await api(attendanceApi.mark, {
      body: { session_id: session.id, client_id: client.id, present: true, book_as: 'drop_in' },
    });

    const secrets = [...Object.values(details), 'postnatal', '900987', client.id, mark.booking_id];
    for (const path of pathsWith(session.id)) {
      const body = await read(path);
      expect(body).toContain('Pilates');
      for (const secret of [...secrets, studio.owner_email, studio.id])
        expect(body).not.toContain(secret);
    }
  });
});

describe('the JSON feed', () => {
  test('holds exactly the documented fields, for any origin, and is in the OpenAPI document', async () => {
    const { api, url } = await publishStudio(server, { about: 'All welcome' });
    const { session } = await addClassToday(api);
    const response = await fetch(`${url}/schedule.json`);
    const { sessions, ...rest } = await response.json();

    expect(response.headers.get('access-control-allow-origin')).toBe('*');
    expect(rest).toEqual({
      studio: {
        name: 'Riverside Pilates',
        about: 'All welcome',
        contact: '',
        good_to_know: '',
        accent: 'violet',
        timezone: 'Europe/London',
        currency: 'GBP',
        photo_url: null,
      },
      classes: [
        {
          id: session.class_id,
          name: 'Pilates',
          description: '',
          address: '',
          term_places_left: 9,
          join_price: '70.00',
        },
      ],
      signup_form_slug: expect.any(String),
    });
    expect(sessions[0]).toEqual({
      id: session.id,
      class_id: session.class_id,
      name: 'Pilates',
      starts_at: '2027-02-10T18:00:00.000Z',
      duration_min: 60,
      location: 'Village Hall',
      status: 'scheduled',
      spaces_left: 9,
      drop_in_price: '8.50',
      term_price: '84.00',
    });
    expect(server.app.swagger().paths).toHaveProperty(['/public/{slug}/schedule.json']);
  });

  test('lists active terms from now through the 27th day, and rolls on with no write', async () => {
    const { api, feed } = await publishStudio(server);
    const term = await addActiveTerm(api);
    await addClass(api, term);
    await addClass(api, term, { weekday: 2 });
    await addClass(api, await addDraftTerm(api), { weekday: 4 });
    const span = async () => {
      const days = (await feed()).sessions.map(({ starts_at }) => starts_at.slice(0, 10));
      return [days[0], days.at(-1), days.length];
    };

    expect(await span()).toEqual([TODAY, '2027-03-09', 8]);
    await server.travelTo(`${TODAY}T18:00:00.000Z`);
    expect(await span()).toEqual(['2027-02-16', '2027-03-09', 7]);
    await server.travelTo('2027-02-11T00:00:00.000Z');
    expect(await span()).toEqual(['2027-02-16', '2027-03-10', 8]);
    await api(termApi.close, { id: term.id });
    expect((await feed()).sessions).toEqual([]);
  });

  test('an overbooked session has no spaces, never fewer', async () => {
    const { api, feed } = await publishStudio(server);
    const { session } = await addClassToday(api, { capacity: 1, enrolled: 1 });
    const { id } = await api(clientApi.create, { body: { first_name: 'Extra' } });
    await api(bookingApi.create, {
      body: { client_id: id, type: 'drop_in', session_id: session.id, override_capacity: true },
    });
    expect((await feed()).sessions[0]?.spaces_left).toBe(0);
  });
});

describe('delivery', () => {
  test('a repeat skips routing and gets the same reply, until the schedule changes', async () => {
    const { api, url } = await publishStudio(server);
    const { session } = await addClassToday(api);
    const routed = vi.spyOn(server.app, 'routing');
    onTestFinished(() => routed.mockRestore());
    const answer = async (address: string, init?: RequestInit) => {
      const response = await fetch(address, { redirect: 'manual', ...init });
      const headers = [...response.headers].filter(([name]) => name !== 'date');
      return { status: response.status, headers, body: await response.text() };
    };

    const paths = ['', '/embed?class=pilates', `/sessions/${session.id}`, '/schedule.json'];
    for (const [index, address] of paths.map((path) => url + path).entries()) {
      const first = await answer(address);
      routed.mockClear();
      expect(await answer(address)).toEqual(first);
      expect(routed).not.toHaveBeenCalled();
      const plain = await answer(address, { headers: { 'accept-encoding': 'identity' } });
      expect(plain.headers.flat()).not.toContain('content-encoding');
      expect((await answer(address, { method: 'POST' })).status).toBe(404);

      await api(accountApi.updateStudio, { body: { name: `Studio ${index}` } });
      // Another address brings the new listing into the cache first.
      await answer(`${url}/`);
      expect((await answer(address)).body).toContain(`Studio ${index}`);
    }
    await answer(url);
    await api(accountApi.updateStudio, { body: { public_slug: 'moved-on' } });
    await answer(`${server.url}/public/moved-on`);
    expect((await answer(url)).status).toBe(302);
  });

  test('an unchanged page answers 304, also after a write that shows nowhere on it', async () => {
    const { api, url } = await publishStudio(server);
    const { session } = await addClassToday(api);
    const headers = { 'if-none-match': String((await fetch(url)).headers.get('etag')) };

    await api(clientApi.create, { body: { first_name: 'Quiet' } });
    expect((await fetch(url, { headers })).status).toBe(304);
    await api(sessionApi.cancel, { id: session.id });
    expect((await fetch(url, { headers })).status).toBe(200);
  });

  test.each([
    ['gzip, deflate, br, zstd', 'br'],
    ['gzip', 'gzip'],
    ['br;q=0, gzip;q=0.5', 'gzip'],
    ['identity', null],
  ])('a browser that accepts %s gets %s', async (accepted, encoding) => {
    const { url } = await publishStudio(server);
    const response = await fetch(url, { headers: { 'accept-encoding': accepted } });
    expect(response.headers.get('content-encoding')).toBe(encoding);
    expect(wordsOf(await response.text())).toContain('Riverside Pilates');
  });

  test('only the embed may be framed, and nothing sets a cookie', async () => {
    const { url } = await publishStudio(server);
    const [page, embed] = [await fetch(url), await fetch(`${url}/embed`)];
    expect(page.headers.get('content-security-policy')).toContain("frame-ancestors 'none'");
    expect(embed.headers.get('content-security-policy')).not.toContain('frame-ancestors');
    expect(embed.headers.get('x-frame-options')).toBeNull();
    expect([...page.headers.getSetCookie(), ...embed.headers.getSetCookie()]).toEqual([]);
  });

  test("a link's preview picture is our own small JPEG", async () => {
    const { read } = await publishStudio(server, { accent: 'teal' });
    const [, image = ''] = /property="og:image" content="([^"]+)"/.exec(await read()) ?? [];
    expect(image).toBe(`${server.url}/assets/preview-teal.jpg`);
    const bytes = Buffer.from(await (await fetch(image)).arrayBuffer());
    expect(bytes.toString('hex', 0, 2)).toBe('ffd8');
    expect(bytes.length).toBeLessThan(600_000);
  });

  test("the embed snippet keeps a studio's name as text", () => {
    const snippet = embedSnippet('https://example.com/public/jo', '"><b>Jo & Co');
    expect(snippet).toContain(
      'src="https://example.com/public/jo/embed" title="&#34;&#62;&#60;b&#62;Jo &#38; Co"',
    );
    expect(snippet).toContain('<script src="https://example.com/assets/embed.js"');
  });
});
