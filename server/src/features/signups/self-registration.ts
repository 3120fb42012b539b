import { type Channel, channels, type ConsentChanges, fold, fullName } from '@studio/core';
import { maxBy } from 'lodash-es';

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
  const namesakes = await scope.db
    .selectFrom('clients')
    .selectAll()
    .where('sort_name', '=', fold(fullName(person)))
    .where('deleted_at', 'is', null)
    .orderBy('created_at')
    .orderBy('id')
    .execute();
  const likeness = (client: ClientRow): number =>
    Number(matches(person, client, 'phone')) + Number(matches(person, client, 'email'));
  return maxBy(
    namesakes.filter((client) => likeness(client) > 0),
    likeness,
  );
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
    source: 'self',
  });
}

/** Creates or updates the client who filled in a form. `holder` came by their personal link. */
export async function register(
  scope: Scope,
  person: Person,
  holder?: ClientRow,
): Promise<{ id: string }> {
  if (holder) return updateFromPersonalLink(scope, holder, person);
  const known = await knownClient(scope, person);
  if (known) return updateFromPublicLink(scope, known, person);
  const { first_name, last_name, phone, email } = person;
  return createClient(scope, {
    ...consentGiven(person, (channel) => person[DETAIL_FOR[channel]] !== null),
    first_name,
    last_name,
    phone,
    email,
    source: 'self',
  });
}
