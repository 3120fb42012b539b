import { accountApi, clientApi, type Form, formApi, sessionApi } from '@studio/core';
import { describe, expect, it } from 'vitest';

import { addClassToday, fillIn, pendingRequests, publishForm, useTestServer } from '../../testing';
import { HONEYPOT } from './posted';

const server = await useTestServer();
const limited = await useTestServer({ adjust: (env) => ({ ...env, rateLimits: true }) });

function post({ url, slug }: Form, values: Record<string, string>): Promise<Response> {
  return fetch(new URL(`/forms/${slug}/submit`, url), {
    method: 'POST',
    headers: { accept: 'text/html' },
    body: new URLSearchParams(values),
  });
}

const textAt = async (url: string): Promise<string> => (await fetch(url)).text();

describe('the form page', () => {
  it('may be framed, and sets no cookie', async () => {
    const response = await fetch((await publishForm((await server.signUp()).api)).url);
    expect(response.headers.get('content-security-policy')).not.toContain('frame-ancestors');
    expect([response.headers.get('x-frame-options'), response.headers.get('set-cookie')]).toEqual([
      null,
      null,
    ]);
  });

  it.each(['unknown', '%00'])('says that the form "%s" is not available', async (slug) => {
    const response = await fetch(`${server.url}/f/${slug}`);
    expect([response.status, await response.text()]).toEqual([
      404,
      expect.stringContaining('Form not available'),
    ]);
  });

  it('advises someone who sends a form that has been deleted', async () => {
    const { api } = await server.signUp();
    const form = await api(formApi.create, { body: { title: 'Old', kind: 'intake', fields: [] } });
    await api(formApi.remove, { id: form.id });
    const response = await post(form, { first_name: 'Priya' });
    expect([response.status, await response.text()]).toEqual([
      404,
      expect.stringContaining('Ask your instructor for a new link.'),
    ]);
  });

  it('asks for the detail that a ticked box needs, unless the link is personal', async () => {
    const { api } = await server.signUp();
    const form = await publishForm(api);
    const typed = { first_name: 'Priya', email: ' ', email_opt_in: 'yes' };
    const refused = await post(form, typed);
    expect([refused.status, await refused.text()]).toEqual([
      422,
      expect.stringContaining('Add your email'),
    ]);
    expect((await api(clientApi.list, { query: {} })).items).toEqual([]);

    const { id: client_id } = await api(clientApi.create, { body: { first_name: 'Priya' } });
    const { url } = await api(formApi.personalLink, { id: form.id, body: { client_id } });
    const token = String(new URL(url).searchParams.get('token'));
    expect((await post(form, { ...typed, token })).status).toBe(200);
  });

  it('asks for a way to reply to a request for a place', async () => {
    const { api } = await server.signUp();
    const { session } = await addClassToday(api);
    const form = await publishForm(api);
    const typed = { first_name: 'Priya', phone: ' ', place: `session=${session.id}` };
    expect(await (await post(form, typed)).text()).toContain('to hear about your place');
    expect(await pendingRequests(api)).toEqual([]);

    await post(form, { ...typed, email: 'priya@example.com' });
    expect(await pendingRequests(api)).toHaveLength(1);
  });

  it('offers sessions only while the schedule is on', async () => {
    const { api } = await server.signUp();
    const { session } = await addClassToday(api);
    const { url } = await publishForm(api);
    expect(await textAt(url)).toContain(session.id);
    await api(accountApi.updateStudio, { body: { public_enabled: false } });
    for (const page of [url, `${url}?session=${session.id}`, `${url}/sent?session=${session.id}`]) {
      expect(await textAt(page)).not.toContain('Village Hall');
    }
    expect(await textAt(url)).not.toContain(session.id);
  });

  it('keeps markup as text, from the instructor and from the visitor', async () => {
    const { api } = await server.signUp();
    const markup = '"></textarea><xss>';
    const { session } = await addClassToday(api, { name: markup, location: markup });
    await api(accountApi.updateStudio, { body: { name: markup } });
    const fields = [{ key: 'note', label: markup, type: 'text' } as const];
    const form = await api(formApi.update, {
      id: (await publishForm(api)).id,
      body: { title: markup, fields },
    });
    const typed = {
      first_name: markup,
      phone: markup,
      'answers.note': markup,
      visit: markup,
      linked: markup,
    };
    const pages = [
      await textAt(form.url),
      await textAt(`${form.url}?session=${session.id}&token=${markup}`),
      await textAt(`${form.url}/sent`),
      await textAt(String((await fillIn(api, form, { session_id: session.id })).status_url)),
      await (await post(form, typed)).text(),
    ];
    for (const page of pages) {
      expect(page).toContain('&lt;xss');
      expect(page).not.toContain('<xss');
    }
  });

  it('shows nothing stored about a client, even by their personal link', async () => {
    const { api } = await server.signUp();
    const form = await publishForm(api);
    const planted = { first_name: 'Quillon', last_name: 'Zebedee', email: 'quillon@example.com' };
    const client = await api(clientApi.create, { body: { ...planted, phone: '+447700900987' } });
    const { url } = await api(formApi.personalLink, {
      id: form.id,
      body: { client_id: client.id },
    });
    const token = String(new URL(url).searchParams.get('token'));
    const known = await (await post(form, planted)).text();
    expect(await (await post(form, { first_name: 'New' })).text()).toBe(known);
    const pages = [known, await textAt(url), await (await post(form, { token })).text()];
    expect(pages.join()).not.toMatch(new RegExp(`quillon|zebedee|900987|${client.id}`, 'i'));
  });

  it('keeps what was typed when the session or the personal link has gone', async () => {
    const { api } = await server.signUp();
    const { session } = await addClassToday(api);
    const form = await publishForm(api);
    await api(sessionApi.cancel, { id: session.id });
    const cancelled = await (
      await post(form, { first_name: 'Maya', phone: '07700900123', place: `session=${session.id}` })
    ).text();
    expect(cancelled).toMatch(/has been cancelled.*value="Maya"/s);
    const expired = await (await post(form, { first_name: 'Maya', token: 'stale-token' })).text();
    expect(expired).toMatch(/link has expired.*value="Maya"/s);
    expect(expired).not.toContain('stale-token');
  });

  it("takes a hand-made form that uses the API's field names", async () => {
    const { api } = await server.signUp();
    const { session } = await addClassToday(api, { enrolled: 0 });
    const typed = {
      first_name: 'Maya',
      phone: '07700900123',
      sms_opt_in: 'on',
      session_id: session.id,
      class_id: '',
    };
    expect(await (await post(await publishForm(api), typed)).text()).toContain('Request sent');
    expect(await pendingRequests(api)).toMatchObject([{ session_id: session.id }]);
    expect((await api(clientApi.list, { query: {} })).items).toMatchObject([{ sms_opt_in: true }]);
  });
});

describe('guards', () => {
  it('thank whatever fills in the honeypot, and save nothing', async () => {
    const { api } = await server.signUp();
    const response = await post(await publishForm(api), {
      first_name: 'Bot',
      [HONEYPOT]: 'Buy now',
    });
    expect(await response.text()).toContain('Thank you');
    expect((await api(clientApi.list, { query: {} })).items).toEqual([]);
  });

  it('refuse a large body, and JSON that is no object', async () => {
    const { api } = await server.signUp();
    const form = await publishForm(api);
    await expect(
      fillIn(api, form, { answers: { long: 'x'.repeat(70_000) } }),
    ).rejects.toMatchObject({ status: 413, limit: 65_536 });
    for (const body of ['null', '[]', '"Zoe"', '{']) {
      const headers = { 'content-type': 'application/json' };
      const response = await fetch(`${server.url}/forms/${form.slug}/submit`, {
        method: 'POST',
        headers,
        body,
      });
      expect(response.status).toBe(422);
    }
  });

  it('let 30 people on one address each try five times, then refuse', async () => {
    const { api } = await limited.signUp();
    const form = await publishForm(api);
    for (let n = 0; n < 150; n++) {
      const last = n % 5 === 4;
      const { status } = await post(form, { first_name: `Person ${n}`, phone: last ? '' : '1' });
      expect(status).toBe(last ? 200 : 422);
    }
    expect((await api(clientApi.list, { query: {} })).items).toHaveLength(30);
    const refused = await post(form, { first_name: 'Maya' });
    expect([refused.status, refused.headers.has('retry-after')]).toEqual([429, true]);
    expect(await refused.text()).toContain('value="Maya"');
  }, 60_000);
});
