import { chunk, sortBy } from 'lodash-es';

import { decimal } from '../../amounts';
import type { Db } from '../../db/tables';
import { clientsWithIds } from '../clients/clients';
import { joinTags } from '../clients/spreadsheet/cells';
import { clientPurchases } from '../revenue/lists';
import { makeUpsOf } from '../seats/make-ups';
import { bookedBy } from '../seats/seats';
import { type Columns, type ExportSheet, localTime, type Lookups, sheet } from './sheet';

const CLIENTS_PER_STEP = 10;

type Read<Row> = (db: Db, clientIds: string[], lookups: Lookups) => Promise<readonly Row[]>;

function byClient<Row extends { client_id: string }>(
  read: Read<Row>,
): (lookups: Lookups) => AsyncIterable<Row[]> {
  return async function* (lookups) {
    for (const ids of chunk([...lookups.clientNames.keys()], CLIENTS_PER_STEP)) {
      const rows = await read(lookups.scope.db, ids, lookups);
      yield sortBy(rows, ({ client_id }) => ids.indexOf(client_id));
    }
  };
}

/** Records that belong to clients: in order of name, which opens each row, as their id ends it. */
function ofClients<Row extends { client_id: string }>(
  name: string,
  read: Read<Row>,
  columns: Columns<Row>,
): ExportSheet {
  return sheet(name, byClient(read), {
    Client: ({ client_id }, { clientNames }) => clientNames.get(client_id),
    ...columns,
    'Client id': ({ client_id }) => client_id,
  });
}

function amount(minor: number | null, { scope }: Lookups): string | null {
  return minor === null ? null : decimal(scope, minor);
}

/** Its headings are those that an import knows. */
const clients = sheet(
  'clients',
  byClient(async (_db, ids, { scope }) =>
    (await clientsWithIds(scope, ids))
      .filter(({ deleted_at }) => deleted_at === null)
      .map((client) => ({ ...client, client_id: client.id })),
  ),
  {
    'First name': (row) => row.first_name,
    'Last name': (row) => row.last_name,
    Phone: (row) => row.phone,
    Email: (row) => row.email,
    Tags: (row) => joinTags(row.tags),
    Notes: (row) => row.notes,
    'Agreed to SMS': (row) => row.sms_opt_in,
    'Agreed to WhatsApp': (row) => row.whatsapp_opt_in,
    'Agreed to email': (row) => row.email_opt_in,
    Source: (row) => row.source,
    Added: (row, lookups) => localTime(row.created_at, lookups),
    'Client id': (row) => row.id,
  },
);

const answers = ofClients(
  'answers',
  async (db, ids) => {
    const responses = await db
      .selectFrom('form_responses')
      .innerJoin('clients', 'clients.id', 'form_responses.client_id')
      .selectAll('form_responses')
      .where('client_id', 'in', ids)
      .where('deleted_at', 'is', null)
      .orderBy('submitted_at')
      .execute();
    return responses.flatMap((response) =>
      response.fields.map(({ key, label }) => ({
        ...response,
        label,
        answer: response.answers[key],
      })),
    );
  },
  {
    Form: (row) => row.title,
    Submitted: (row, lookups) => localTime(row.submitted_at, lookups),
    Question: (row) => row.label,
    Answer: (row) => row.answer,
  },
);

const bookings = ofClients(
  'bookings',
  (db, ids) =>
    db
      .selectFrom('bookings')
      .innerJoin('classes', 'classes.id', 'bookings.class_id')
      .leftJoin('sessions', 'sessions.id', 'bookings.session_id')
      .leftJoin('item_totals', 'item_totals.ref_id', 'bookings.id')
      .selectAll('bookings')
      .select(['classes.name', 'sessions.date', 'price', 'waived', 'owed'])
      .where('client_id', 'in', ids)
      .orderBy('bookings.created_at')
      .execute(),
  {
    Term: (row, { termNames }) => termNames.get(row.term_id),
    Class: (row) => row.name,
    Type: (row) => (row.make_up_id === null ? row.type : 'make_up'),
    Session: (row) => row.date,
    From: (row) => row.starts_on,
    Status: (row) => row.status,
    Price: (row, lookups) => amount(row.price, lookups),
    Waived: (row, lookups) => amount(row.waived, lookups),
    Owed: (row, lookups) => amount(row.owed, lookups),
    Booked: (row, lookups) => localTime(row.created_at, lookups),
    Cancelled: (row, lookups) => localTime(row.cancelled_at, lookups),
    'Booking id': (row) => row.id,
    'Class id': (row) => row.class_id,
  },
);

const attendance = ofClients(
  'attendance',
  async (db, ids) => {
    const session = ['sessions.date', 'start_time', 'starts_at', 'name'] as const;
    const marks = await db
      .selectFrom('attendance')
      .innerJoin('sessions', 'sessions.id', 'attendance.session_id')
      .select([...session, 'client_id', 'session_id', 'present'])
      .where('client_id', 'in', ids)
      .where('present', 'is not', null)
      .execute();
    const absences = await db
      .selectFrom('seats')
      .innerJoin('sessions', 'sessions.id', 'seats.session_id')
      .select([...session, 'client_id', 'session_id'])
      .where(bookedBy(ids))
      .where('state', '=', 'away')
      .execute();
    return sortBy(
      [
        ...marks.map((row) => ({ ...row, mark: row.present ? 'present' : 'absent' })),
        ...absences.map((row) => ({ ...row, mark: 'away' })),
      ],
      'starts_at',
    );
  },
  {
    Date: (row) => row.date,
    Time: (row) => row.start_time,
    Class: (row) => row.name,
    Mark: (row) => row.mark,
    'Session id': (row) => row.session_id,
  },
);

const packs = ofClients(
  'packs',
  (db, ids) =>
    db
      .selectFrom('packs')
      .leftJoin('item_totals', 'item_totals.ref_id', 'packs.id')
      .selectAll('packs')
      .select(['price', 'owed'])
      .where('client_id', 'in', ids)
      .orderBy('created_at')
      .execute(),
  {
    Pack: (row) => row.name,
    Sessions: (row) => row.sessions_total,
    Left: (row) => row.sessions_left,
    'Last day': (row) => row.expires_on,
    Price: (row, lookups) => amount(row.price, lookups),
    Owed: (row, lookups) => amount(row.owed, lookups),
    Sold: (row, lookups) => localTime(row.created_at, lookups),
    'Pack id': (row) => row.id,
  },
);

const makeUps = ofClients('make-ups', (_db, ids, { scope }) => makeUpsOf(scope, ids), {
  'Class missed': (row) => row.name,
  'Date missed': (row) => row.date,
  'Last day': (row) => row.expires_on,
  Used: (row) => row.booking_id !== null,
  'Booking id': (row) => row.booking_id,
});

const money = ofClients(
  'money',
  (db, ids) =>
    db
      .selectFrom('account_entries')
      .selectAll()
      .where('client_id', 'in', ids)
      .where('kind', '!=', 'term_due')
      .orderBy('step')
      .orderBy('position')
      .execute(),
  {
    Recorded: (row, lookups) => localTime(row.made_at, lookups),
    Entry: (row) => row.kind,
    Amount: (row, lookups) => amount(row.amount, lookups),
    Currency: (_row, { scope }) => scope.studio.currency,
    Method: (row) => row.method,
    Paid: (row, lookups) => localTime(row.paid_at, lookups),
    'Booking or pack id': (row) => row.ref_id,
    'Entry id': (row) => row.id,
    'Undoes entry': (row) => row.undoes,
  },
);

/** These add up to the revenue. */
const payments = ofClients(
  'payments',
  (_db, ids, { scope }) =>
    clientPurchases(scope)
      .where('purchases.client_id', 'in', ids)
      .where('purchases.paid_at', 'is not', null)
      .orderBy('purchases.paid_at')
      .execute(),
  {
    Paid: (row, lookups) => localTime(row.paid_at, lookups),
    For: (row) => row.name || 'On account',
    Method: (row) => row.method,
    Amount: (row, lookups) => amount(row.amount, lookups),
    Currency: (_row, { scope }) => scope.studio.currency,
    'Entry id': (row) => row.entry_id,
  },
);

const requests = ofClients(
  'requests',
  (db, ids) =>
    db
      .selectFrom('signup_requests')
      .innerJoin('classes', 'classes.id', 'signup_requests.class_id')
      .leftJoin('sessions', 'sessions.id', 'signup_requests.session_id')
      .select(['client_id', 'classes.name', 'sessions.date', 'status', 'requested_at'])
      .where('client_id', 'in', ids)
      .orderBy('requested_at')
      .execute(),
  {
    Class: (row) => row.name,
    Session: (row) => row.date,
    Asked: (row, lookups) => localTime(row.requested_at, lookups),
    Status: (row) => row.status,
  },
);

const messages = ofClients(
  'messages',
  (db, ids) =>
    db
      .selectFrom('message_deliveries')
      .innerJoin('message_batches', 'message_batches.id', 'message_deliveries.batch_id')
      .selectAll('message_deliveries')
      .select('message_batches.created_at')
      .where('client_id', 'in', ids)
      .orderBy('message_batches.created_at')
      .execute(),
  {
    Sent: (row, lookups) => localTime(row.created_at, lookups),
    Channel: (row) => row.channel,
    To: (row) => row.address,
    Message: (row) => row.body,
    Status: (row) => row.status,
    Problem: (row) => row.error,
  },
);

export const clientSheets = [
  clients,
  answers,
  bookings,
  attendance,
  packs,
  makeUps,
  money,
  payments,
  requests,
  messages,
];
