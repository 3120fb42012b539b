import {
  accountApi,
  addMs,
  bookingApi,
  type Client,
  clientApi,
  clientPageApi,
  creditApi,
  type Form,
  formApi,
  HOUR_MS,
  seatApi,
  sessionApi,
  signupApi,
} from '@studio/core';
import { describe, expect, it } from 'vitest';

import {
  addClassToday,
  type Api,
  balanceOf,
  fillIn,
  type Filling,
  pendingRequests,
  publish,
  publishForm,
  START,
  statusOf,
  useTestServer,
} from '../../testing';

const server = await useTestServer();

async function studio(extraCredits = 0): Promise<{ api: Api; form: Form }> {
  const { api } = await server.signUp(extraCredits);
  return { api, form: await publishForm(api) };
}

const as = (client: Client | undefined): Filling => ({
  first_name: client?.first_name,
  last_name: client?.last_name,
  phone: client?.phone,
});
const textOf = async ({ status_url }: { status_url?: string }): Promise<string> =>
  (await fetch(String(status_url))).text();
const firstPending = async (api: Api): Promise<string> =>
  String((await pendingRequests(api))[0]?.id);

describe('a status page', () => {
  it('follows the answer, then says how to pay, and is private', async () => {
    const { api, form } = await studio();
    const { session } = await addClassToday(api);
    await publish(api, { how_to_pay: 'Cash <at> the door' });
    const sent = await fillIn(api, form, { session_id: session.id });
    expect(await statusOf(sent)).toBe('pending');
    await api(signupApi.accept, { id: await firstPending(api), body: {} });
    expect(await statusOf(sent)).toBe('booked');

    const response = await fetch(String(sent.status_url));
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
    const page = await response.text();
    expect(page).toContain('Cash &lt;at> the door');
    expect(page).not.toMatch(/Zoë|Marsden|\/me\//);
    await api(sessionApi.cancel, { id: session.id });
    expect(await statusOf(sent)).toBe('not_booked');
    expect((await fetch(`${server.url}/status/unknown`)).status).toBe(404);
  });

  it('gives the price of joining on the day of the answer, however long that took', async () => {
    const { api, form } = await studio();
    const { template } = await addClassToday(api);
    const sent = await fillIn(api, form, { class_id: template.id });
    expect(await textOf(sent)).toContain('£70.00 for the term');
    await server.travelTo('2027-02-23T09:00:00.000Z');
    expect(await textOf(sent)).toContain('£56.00 for the term');
    await api(signupApi.accept, { id: await firstPending(api), body: {} });
    await server.travelTo('2027-03-02T09:00:00.000Z');
    expect(await textOf(sent)).toMatch(/Next on 3 Mar.*£56.00 for the term/);
  });

  it('reads the same for a client who is in the full session, who is never told "Sorry"', async () => {
    const { api, form } = await studio();
    const { session, clients } = await addClassToday(api, { capacity: 3 });
    const known = await fillIn(api, form, { ...as(clients[0]), session_id: session.id });
    const id = await firstPending(api);
    const stranger = await fillIn(api, form, { session_id: session.id });
    expect(await textOf(known)).toBe(await textOf(stranger));
    expect(await textOf(known)).toContain('If you already have a place, you keep it.');

    await api(signupApi.decline, { id, body: { notify: true } });
    expect([await statusOf(known), await statusOf(stranger)]).toEqual(['booked', 'waiting']);
    const { items } = await api(clientPageApi.listNotices, { query: {} });
    expect(items).toMatchObject([{ kind: 'booked' }]);

    // An answer to one submission says nothing on the page of a later one.
    const again = { ...as(clients[0]), session_id: session.id, sms_opt_in: true };
    expect(await statusOf(await fillIn(api, form, again))).toBe('waiting');
  });

  it('is a new one, with a new request, straight after a decline', async () => {
    const { api, form } = await studio();
    const { session } = await addClassToday(api);
    const first = await fillIn(api, form, { session_id: session.id });
    await api(signupApi.decline, { id: await firstPending(api), body: {} });
    const second = await fillIn(api, form, { session_id: session.id });
    await api(signupApi.accept, { id: await firstPending(api), body: {} });
    expect([await statusOf(first), await statusOf(second)]).toEqual(['not_booked', 'booked']);
    expect((await api(formApi.listResponses, { query: {} })).items).toHaveLength(1);
  });
});

describe('the form under self_booking: anyone', () => {
  it('books at once, once, and the ledger says who caused the charge', async () => {
    const { api, form } = await studio();
    const { session } = await addClassToday(api, { enrolled: 1, capacity: 2 });
    await publish(api, { self_booking: 'anyone' });
    const twice = [1, 2].map(() => fillIn(api, form, { session_id: session.id }).then(statusOf));
    expect(await Promise.all(twice)).toEqual(['booked', 'booked']);
    const late = await fillIn(api, form, { first_name: 'Late', session_id: session.id });
    expect(await statusOf(late)).toBe('waiting');

    const { items } = await api(creditApi.ledger, { query: {} });
    expect(items.map(({ by_client }) => by_client)).toEqual([true, false, false]);
    expect((await api(clientPageApi.listChanges, { query: {} })).items).toMatchObject([
      { kind: 'booked', client_name: 'Zoë Marsden', session_id: session.id },
    ]);
  });

  it('answers for a client who is booked, or away, as for a stranger', async () => {
    const { api, form } = await studio();
    const { session, clients } = await addClassToday(api);
    await publish(api, { self_booking: 'anyone' });
    await api(seatApi.away, { id: session.id, body: { client_id: String(clients[1]?.id) } });
    const pages = [];
    for (const who of [{}, as(clients[0]), as(clients[1])]) {
      pages.push(await textOf(await fillIn(api, form, { ...who, session_id: session.id })));
    }
    expect(new Set(pages).size).toBe(1);
    expect(pages[0]).toContain('You are booked');
    expect((await api(sessionApi.get, { id: session.id })).booked_count).toBe(4);
  });

  it('stops at 20 credits in 24 hours, for known clients too', async () => {
    const { api, form } = await studio(10);
    const { sessions, clients } = await addClassToday(api, { enrolled: 1, capacity: 40 });
    await publish(api, { self_booking: 'anyone' });
    const ask = async (who: Filling): Promise<string> =>
      statusOf(await fillIn(api, form, { ...who, session_id: sessions[3]?.id }));
    for (let n = 0; n < 20; n++) expect(await ask({ first_name: `No ${n}` })).toBe('booked');
    expect([await ask({}), await ask(as(clients[0]))]).toEqual(['pending', 'pending']);
    expect(await balanceOf(api)).toBe(9);
    await server.travelTo(addMs(START, 25 * HOUR_MS));
    expect(await ask({ first_name: 'Tomorrow' })).toBe('booked');
  });

  it('only asks with no credit, or for a way that the class is not sold', async () => {
    const { api, form } = await studio();
    const { session, template } = await addClassToday(api, {
      enrolled: 19,
      capacity: 40,
      drop_in_price: 0,
    });
    await api(accountApi.updateStudio, { body: { self_booking: 'anyone' } });
    const ask = async (filling: Filling): Promise<string> =>
      statusOf(await fillIn(api, form, filling));
    expect(await ask({ session_id: session.id })).toBe('pending');
    expect(await ask({ class_id: template.id })).toBe('booked');
    expect(await ask({ first_name: 'Next', class_id: template.id })).toBe('pending');
    const { items } = await api(bookingApi.list, { query: { class_id: template.id } });
    expect(items).toHaveLength(20);
  });
});

describe('consent given with a new address', () => {
  it.each([true, false])('follows the approval (%s)', async (approve) => {
    const { api, form } = await studio();
    const details = { first_name: 'Zoë', last_name: 'Marsden', phone: '07700 900123' };
    const { id } = await api(clientApi.create, { body: details });
    await fillIn(api, form, { email: 'zoe@example.com', email_opt_in: true });
    await fillIn(api, form);
    expect((await api(clientApi.get, { id })).email_opt_in).toBe(false);
    const settled = await api(clientApi.settlePending, { id, body: { approve } });
    expect(settled.email_opt_in).toBe(approve);
  });

  it('does not pass to an address that replaces it', async () => {
    const { api, form } = await studio();
    await fillIn(api, form);
    await fillIn(api, form, { email: 'zoe@example.com', email_opt_in: true });
    await fillIn(api, form, { email: 'other@example.com' });
    const id = String((await api(clientApi.list, { query: {} })).items[0]?.id);
    const settled = await api(clientApi.settlePending, { id, body: { approve: true } });
    expect(settled).toMatchObject({ email: 'other@example.com', email_opt_in: false });
  });
});
