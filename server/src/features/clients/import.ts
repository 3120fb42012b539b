import { randomUUID } from 'node:crypto';

import {
  type FlaggedContact,
  type ImportedContact,
  type ImportResult,
  type NewClient,
  normaliseEmail,
  normalisePhone,
} from '@studio/core';
import { compact, truncate } from 'lodash-es';

import type { Scope } from '../../db/store';
import { addClients } from './clients';

export const IMPORT_BODY_BYTES = 5 * 1024 * 1024;

const MAX_NAME = 80;
const NOTED = { length: 500 };

interface Row extends Omit<FlaggedContact, 'index' | 'client_id'> {
  client: NewClient | undefined;
}

function tidy(text: string | null | undefined): string {
  return (text ?? '').replace(/[\s\0\p{Surrogate}]+/gu, ' ').trim();
}

/** Tidied again, as the cut may fall inside an emoji. */
function shortName(name: string): string {
  return tidy(name.slice(0, MAX_NAME));
}

function readContact(contact: ImportedContact, country: string): Row {
  const names = compact([tidy(contact.first_name), tidy(contact.last_name)]);
  const given = { name: names.join(' '), phone: tidy(contact.phone), email: tidy(contact.email) };
  const phone = normalisePhone(given.phone, country);
  const email = normaliseEmail(given.email);
  const problems = compact([
    (names.length === 0 || names.some((name) => name !== shortName(name))) && ('name' as const),
    given.phone !== '' && phone === null && ('phone' as const),
    given.email !== '' && email === null && ('email' as const),
  ]);
  const [first = given.email || given.phone, last = ''] = names;
  if (first === '') return { client: undefined, problems };

  const notes = problems
    .filter((detail) => given[detail] !== '')
    .map((detail) => `In contacts, the ${detail} was: ${truncate(given[detail], NOTED)}`);
  return {
    problems,
    client: {
      id: randomUUID(),
      first_name: shortName(first),
      last_name: shortName(last),
      phone,
      email,
      notes: notes.join('\n'),
      source: 'contacts',
    },
  };
}

export async function importContacts(
  scope: Scope,
  contacts: readonly ImportedContact[],
): Promise<ImportResult> {
  const rows = contacts.map((contact) => readContact(contact, scope.studio.country));
  return {
    items: await addClients(scope, compact(rows.map(({ client }) => client))),
    flagged: rows
      .map(({ client, problems }, index) => ({ index, client_id: client?.id ?? null, problems }))
      .filter(({ problems }) => problems.length > 0),
  };
}
