import {
  type Channel,
  channels,
  CLIENT_LIMITS,
  type ConsentChanges,
  fold,
  MatchIndex,
  squash,
} from '@studio/core';
import { compact } from 'lodash-es';

import type { Scope } from '../../db/store';
import type { ClientRow } from '../../db/tables/clients';
import { createClient, storeClient } from '../clients/clients';
import { hasWithdrawn } from '../clients/consent-history';

/** What someone said about themselves on a form, cleaned. */
export interface Person extends ConsentChanges {
  first_name: string;
  last_name: string;
  phone: string | null;
  email: string | null;
  guardian?: string | null;
}

const DETAIL_FOR = { sms: 'phone', whatsapp: 'phone', email: 'email' } as const;

/** The ticked boxes that count. An unticked box withdraws nothing. */
function consentGiven(person: Person, counts: (channel: Channel) => boolean): ConsentChanges {
  const given = channels.filter((channel) => person[`${channel}_opt_in`] && counts(channel));
  return Object.fromEntries(given.map((channel) => [`${channel}_opt_in`, true]));
}

function matches(person: Person, client: ClientRow, detail: 'phone' | 'email'): boolean {
  const typed = person[detail];
  return typed !== null && fold(typed) === fold(client[detail] ?? '');
}

/** The same full name and the same phone or email: both for preference, then the oldest. */
async function knownClient(scope: Scope, person: Person): Promise<ClientRow | undefined> {
  const { phone, email } = person;
  const sharers = await scope.db
    .selectFrom('clients')
    .selectAll()
    .where((eb) =>
      eb.or(compact([phone && eb('phone', '=', phone), email && eb('email', '=', email)])),
    )
    .where('deleted_at', 'is', null)
    .orderBy('created_at')
    .orderBy('id')
    .execute();
  const index = new MatchIndex<ClientRow>();
  for (const client of sharers) index.add(client);
  const [likeliest] = index.rank({ ...person, phones: compact([phone]), emails: compact([email]) });
  return likeliest?.name === 'same' ? likeliest.client : undefined;
}

const GUARDIAN = 'Parent or carer:';

/** The first one named stands, since anyone can fill in a form. */
function notesWith({ guardian }: Person, notes = ''): string {
  if (!guardian || notes.includes(GUARDIAN)) return notes;
  const noted = compact([notes, `${GUARDIAN} ${guardian}`]).join('\n');
  return noted.length > CLIENT_LIMITS.notes ? notes : noted;
}

/** A walk-in's whole name may be in the first box, so its first word is enough. */
export function hasFirstName(client: ClientRow, { first_name }: Person): boolean {
  return [client.first_name, client.first_name.replace(/ .*/, '')]
    .map(squash)
    .includes(squash(first_name));
}

/** Anyone can type someone else's name, so new details wait for the instructor's approval. */
function updateFromPublicLink(scope: Scope, client: ClientRow, person: Person): Promise<ClientRow> {
  const proposed = (detail: 'phone' | 'email'): string | null =>
    matches(person, client, detail) ? null : person[detail];
  const awaitsApproval = (channel: Channel): boolean =>
    proposed(DETAIL_FOR[channel]) === null
      ? client.pending_opt_ins.includes(channel)
      : person[`${channel}_opt_in`] === true;
  return storeClient(scope, client, {
    pending_opt_ins: channels.filter(awaitsApproval),
    ...consentGiven(
      person,
      (channel) => matches(person, client, DETAIL_FOR[channel]) && !hasWithdrawn(client, channel),
    ),
    pending_phone: proposed('phone') ?? client.pending_phone,
    pending_email: proposed('email') ?? client.pending_email,
    notes: notesWith(person, client.notes),
    source: 'self',
  });
}

/** The page shows nothing stored, so a blank means "unchanged". */
function updateFromPersonalLink(
  scope: Scope,
  client: ClientRow,
  person: Person,
): Promise<ClientRow> {
  const details = { phone: person.phone ?? client.phone, email: person.email ?? client.email };
  return storeClient(scope, client, {
    ...details,
    ...consentGiven(person, (channel) => details[DETAIL_FOR[channel]] !== null),
    first_name: person.first_name,
    last_name: person.last_name || client.last_name,
    pending_opt_ins: client.pending_opt_ins.filter(
      (channel) => person[DETAIL_FOR[channel]] === null,
    ),
    pending_phone: person.phone === null ? client.pending_phone : null,
    pending_email: person.email === null ? client.pending_email : null,
    notes: notesWith(person, client.notes),
    source: 'self',
  });
}

/** Updates the client who filled in a form, if they are known. `holder` came by their personal link. */
export async function updateKnown(
  scope: Scope,
  person: Person,
  holder?: ClientRow,
): Promise<ClientRow | undefined> {
  if (holder) return updateFromPersonalLink(scope, holder, person);
  const known = await knownClient(scope, person);
  return known && updateFromPublicLink(scope, known, person);
}

export function register(scope: Scope, person: Person): Promise<{ id: string }> {
  const { first_name, last_name, phone, email } = person;
  return createClient(scope, {
    ...consentGiven(person, (channel) => person[DETAIL_FOR[channel]] !== null),
    first_name,
    last_name,
    phone,
    email,
    notes: notesWith(person),
    source: 'self',
  });
}
