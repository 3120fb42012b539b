import {
  addDays,
  bookingApi,
  classApi,
  type ClassTemplate,
  type Client,
  clientApi,
  type Day,
  type Instant,
  type Pack,
  packApi,
  type Sent,
  type Session,
  sessionApi,
  type Term,
  termApi,
  weekdayOf,
} from '@studio/core';

import type { Api } from './api-caller';

/** Every test begins on this Wednesday morning, on the server and in the browser. */
export const TODAY: Day = '2027-02-10';
export const START: Instant = `${TODAY}T09:00:00.000Z`;

const FIRST_NAMES = ['Amy', 'Ben', 'Cara', 'Dev', 'Ella', 'Finn', 'Gita', 'Hugo', 'Isla', 'Jon'];
const LAST_NAMES = ['Adams', 'Brook', 'Clark', 'Dunn', 'Evans', 'Frost', 'Green', 'Hill', 'Irwin'];

type TermFields = Partial<Sent<typeof termApi.create>['body']>;
type ClassFields = Partial<Sent<typeof classApi.create>['body']>;
type PackFields = Partial<Sent<typeof packApi.create>['body']>;

interface ScheduledClass {
  template: ClassTemplate;
  sessions: Session[];
}

export interface ClassToday extends ScheduledClass {
  term: Term;
  /** Today's, at 18:00. */
  session: Session;
  clients: Client[];
}

/** A draft that began two weeks ago and holds twelve Wednesdays. */
export function addDraftTerm(api: Api, fields: TermFields = {}): Promise<Term> {
  const dates = { start_date: addDays(TODAY, -14), end_date: addDays(TODAY, 69) };
  return api(termApi.create, { body: { name: 'Spring', ...dates, ...fields } });
}

export async function addActiveTerm(api: Api, fields: TermFields = {}): Promise<Term> {
  return api(termApi.activate, { id: (await addDraftTerm(api, fields)).id });
}

/** A class with its sessions generated. By default it meets this evening. */
export async function addClass(
  api: Api,
  term: Term,
  fields: ClassFields = {},
): Promise<ScheduledClass> {
  const template = await api(classApi.create, {
    body: {
      term_id: term.id,
      name: 'Pilates',
      weekday: weekdayOf(TODAY),
      start_time: '18:00',
      duration_min: 60,
      capacity: 12,
      drop_in_price: '8.50',
      term_price: '84.00',
      location: 'Village Hall',
      ...fields,
    },
  });
  const { items } = await api(sessionApi.generate, { body: { term_id: term.id } });
  return { template, sessions: items.filter((session) => session.class_id === template.id) };
}

export function addClient(
  api: Api,
  fields: Partial<Sent<typeof clientApi.create>['body']> = {},
): Promise<Client> {
  return api(clientApi.create, { body: { first_name: 'Zara', ...fields } });
}

/** Amy Adams, Ben Brook, Cara Clark and so on; the first 90 names differ. */
export async function addClients(api: Api, count: number): Promise<Client[]> {
  const clients: Client[] = [];
  for (let n = 0; n < count; n++) {
    const body = {
      first_name: String(FIRST_NAMES[n % FIRST_NAMES.length]),
      last_name: LAST_NAMES[n % LAST_NAMES.length],
      phone: `+447700900${String(n).padStart(3, '0')}`,
      email: `client${n}@example.com`,
    };
    clients.push(await api(clientApi.create, { body }));
  }
  return clients;
}

/** Free, unless given a price. */
export function sellPack(
  api: Api,
  client_id: string,
  sessions_total: number,
  fields: PackFields = {},
): Promise<Pack> {
  return api(packApi.create, {
    body: { client_id, name: 'Pack', sessions_total, price: 0, ...fields },
  });
}

/** An active term with a class this evening. Each enrolled client costs one of the 20 credits. */
export async function addClassToday(
  api: Api,
  { enrolled = 3, ...fields }: ClassFields & { enrolled?: number } = {},
): Promise<ClassToday> {
  const term = await addActiveTerm(api);
  const { template } = await addClass(api, term, fields);
  const clients = await addClients(api, enrolled);
  const client_ids = clients.map((client) => client.id);
  await api(bookingApi.enrol, { id: template.id, body: { client_ids } });
  const { items: sessions } = await api(sessionApi.list, { query: { class_id: template.id } });
  const session = sessions.find(({ date }) => date === TODAY);
  if (!session) throw new Error('The class does not meet today.');
  const enrolledClass = await api(classApi.get, { id: template.id });
  return { term, template: enrolledClass, sessions, session, clients };
}
