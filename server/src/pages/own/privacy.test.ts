import { accountApi, clientApi, clientPageApi, formApi, messageApi } from '@studio/core';
import { describe, expect, it } from 'vitest';

import { ownPageOf } from '../../../../testing/own-page';
import {
  addClass,
  addClassToday,
  addClient,
  type Api,
  fillIn,
  publish,
  publishForm,
  sellPack,
  sendJson,
  useTestServer,
} from '../../testing';
import { chosen, settled, withRealGateways } from '../../testing/messaging';

const logged: unknown[] = [];
const server = await useTestServer();
const limited = await useTestServer({
  adjust: (environment) => ({
    ...withRealGateways(environment),
    rateLimits: true,
    log: (event, error) => logged.push(event, String(error), (error as Error).stack),
  }),
});

/** Follows every link on the same origin, as a mail scanner might. Gives each reply by address. */
async function crawl(starts: string[]): Promise<Map<string, string>> {
  const seen = new Map<string, string>();
  const queue = new Set(starts);
  for (const address of queue) {
    const response = await fetch(address);
    const text = await response.text();
    seen.set(address, JSON.stringify([...response.headers]) + text);
    for (const [, href = ''] of text.matchAll(/href="([^"#]*)/g)) {
      const next = new URL(href.replaceAll('&amp;', '&').replace(/^webcal/, 'http'), address);
      if (next.origin === server.url) queue.add(next.href);
    }
  }
  return seen;
}

const revisionOf = async (id: string): Promise<unknown> =>
  server.services.store.shared
    .selectFrom('studios')
    .select('revision')
    .where('id', '=', id)
    .execute();

async function plant(
  api: Api,
  first_name: string,
  mark: string,
  digits: string,
): Promise<{ id: string }> {
  return addClient(api, {
    first_name,
    last_name: `${mark}surname`,
    phone: `+447700900${digits}`,
    email: `${mark}@example.com`,
    email_opt_in: true,
    notes: `${mark} notes`,
    tags: [`${mark}tag`],
  });
}

it('shows a first name on their own page, nothing of anyone elsewhere, and no link changes anything', async () => {
  const { api, studio } = await server.signUp(4317);
  const { term, template, sessions } = await addClassToday(api, { enrolled: 0, capacity: 2 });
  await addClass(api, term, { name: 'Yoga', weekday: 5 });
  const form = await publishForm(api);
  await publish(api, { self_booking: 'anyone' });
  const fields = [{ key: 'health', label: 'Health', type: 'text' } as const];
  await api(formApi.update, { id: form.id, body: { fields } });
  const clients = [
    await plant(api, 'Quillon', 'zzq', '871'),
    await plant(api, 'Xanthippe', 'zzx', '872'),
  ];
  const [mine, other] = [await ownPageOf(api, clients[0]), await ownPageOf(api, clients[1])];
  for (const page of [mine, other]) await page.book({ class_id: template.id });
  await sellPack(api, String(clients[0]?.id), 5, { price: 40 });
  await mine.cancel(String(sessions[4]?.id));
  const { status_url } = await fillIn(api, form, {
    first_name: 'Quillon',
    last_name: 'zzqsurname',
    phone: '+447700900871',
    answers: { health: 'zzq knee' },
    session_id: sessions[5]?.id,
  });
  const audience = { type: 'manual' as const, client_ids: [String(clients[0]?.id)] };
  await settled(
    api,
    await api(messageApi.send, { body: { channel: 'email', audience, body: '{my_link}' } }),
  );
  const mailed = server.outbox.messages.findLast(({ to }) => to === 'zzq@example.com');
  const url = String(mailed?.body);

  const before = await revisionOf(studio.id);
  const pages = await crawl([
    url,
    `${url}/summary.json`,
    String(mailed?.unsubscribeUrl),
    String(status_url),
    ...['', '/embed', '/schedule.json', '/calendar.ics', '/my-link'].map(
      (path) => studio.public_url + path,
    ),
  ]);
  expect(await revisionOf(studio.id)).toEqual(before);
  expect(pages.size).toBeGreaterThan(40);

  const planted = new RegExp(
    `zzq|zzx|90087[12]|Xanthippe|${clients.map(({ id }) => id).join('|')}`,
  );
  for (const [address, reply] of pages) {
    expect(reply, address).not.toMatch(planted);
    if (address.startsWith(url)) expect(reply, address).not.toMatch(/credit|\b4335\b/i);
    else expect(reply, address).not.toMatch(/Quillon|\/me\/[0-9a-f]/);
  }
  expect(pages.get(url)).toContain('Quillon');
  expect(pages.get(`${url}/calendar.ics`)).toMatch(/^(?!.*\/me\/).*SUMMARY:Pilates/s);
});

describe('a link', () => {
  it('is not cached, indexed, framed or sent as a referrer, and keeps markup as text', async () => {
    const { api } = await server.signUp();
    const markup = '"><xss>';
    await publish(api, { name: markup, how_to_pay: markup, contact: markup });
    const { template, sessions } = await addClassToday(api, { name: markup, location: markup });
    const page = await ownPageOf(api, await addClient(api, { first_name: markup }));
    await page.book({ class_id: template.id });
    for (const path of [
      '',
      `?about=${template.id}`,
      `?problem=${markup}`,
      `/sessions/${String(sessions[4]?.id)}`,
    ]) {
      const response = await fetch(page.url + path);
      expect(Object.fromEntries(response.headers)).toMatchObject({
        'cache-control': 'no-store',
        'referrer-policy': 'no-referrer',
        'x-robots-tag': 'noindex, nofollow',
        'content-security-policy': expect.stringContaining("frame-ancestors 'none'") as string,
      });
      expect(await response.text()).toMatch(/^(?!.*<xss).*&lt;xss/s);
    }
  });

  it('works until it is reset or its client is deleted, and is stored only as a hash', async () => {
    const { api } = await server.signUp();
    const { id } = await addClient(api);
    const statuses = async (url: string): Promise<number[]> => [
      ...(await Promise.all(
        ['', '/summary.json', '/calendar.ics'].map(
          async (path) => (await fetch(url + path)).status,
        ),
      )),
    ];
    const earlier = [await ownPageOf(api, { id }), await ownPageOf(api, { id })];
    for (const { url } of earlier) expect(await statuses(url)).toEqual([200, 200, 200]);
    const { url } = await api(clientPageApi.resetLink, { id });
    for (const page of earlier) {
      expect(await statuses(page.url)).toEqual([404, 404, 404]);
      await expect(page.cancel(id)).rejects.toMatchObject({ status: 404 });
    }
    expect(await statuses(url)).toEqual([200, 200, 200]);
    const stored = await server.services.store.shared
      .selectFrom('client_links')
      .selectAll()
      .execute();
    expect(JSON.stringify(stored)).not.toContain(url.split('/').pop());
    await api(clientApi.remove, { id });
    expect(await statuses(url)).toEqual([404, 404, 404]);
  });

  it('is rate-limited, and is not logged when a request fails', async () => {
    const { api } = await limited.signUp();
    const client = await addClient(api);
    const page = await ownPageOf(api, client);
    const statusOf = (error: unknown): number => (error as { status: number }).status;
    const changes = [];
    const guesses = [];
    for (let n = 0; n < 61; n++) {
      changes.push(await page.cancel(client.id).catch(statusOf));
      guesses.push((await fetch(`${limited.url}/me/guess${n}`)).status);
    }
    expect([changes.slice(-2), guesses.slice(-2)]).toEqual([
      [409, 429],
      [404, 429],
    ]);

    const { schema } = limited.services.store.shared;
    await schema.alterTable('packs').renameTo('packs_gone').execute();
    const { status } = await fetch(page.url);
    await schema.alterTable('packs_gone').renameTo('packs').execute();
    expect([status, logged[0]]).toEqual([500, 'GET /me/:token failed']);
    expect(JSON.stringify(logged)).not.toContain(page.url.split('/').pop());
  });
});

describe('"Email me my link"', () => {
  it('writes to each client at the address who has agreed, once, and answers the same to all', async () => {
    const { api } = await server.signUp();
    const address = `${await publish(api)}/my-link`;
    const email = 'family@example.com';
    const family = await Promise.all(
      ['Amy', 'Ben', 'Cara'].map((first_name) =>
        addClient(api, { first_name, email, email_opt_in: first_name !== 'Cara' }),
      ),
    );
    for (const typed of [' Family@Example.com ', email, 'stranger@example.com']) {
      expect(await sendJson('POST', address, { body: { email: typed } })).toEqual({});
    }
    const { items } = await api(messageApi.list, { query: {} });
    expect(items.map(({ audience }) => audience)).toEqual(
      expect.arrayContaining(family.slice(0, 2).map((client) => chosen([client]))),
    );
    await Promise.all(items.map((batch) => settled(api, batch)));
    const links = server.outbox.messages
      .filter(({ to }) => to === email)
      .map(({ body }) => /http\S+/.exec(body)?.[0]);
    const names = await Promise.all(
      links.map((link) => sendJson('GET', `${String(link)}/summary.json`)),
    );
    expect(names.map((summary) => (summary as { first_name: string }).first_name).sort()).toEqual([
      'Amy',
      'Ben',
    ]);
    await api(accountApi.updateStudio, { body: { public_enabled: false } });
    expect((await fetch(address)).status).toBe(404);
  });

  it('is offered only when the server can send mail', async () => {
    const offered = async ({ api }: { api: Api }): Promise<unknown[]> => {
      const url = await publish(api);
      return [
        (await (await fetch(url)).text()).includes('/my-link'),
        (await fetch(`${url}/my-link`)).status,
      ];
    };
    expect(await offered(await server.signUp())).toEqual([true, 200]);
    expect(await offered(await limited.signUp())).toEqual([false, 404]);
  });
});
