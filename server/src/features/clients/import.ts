import type { FlaggedContact, ImportedContact, ImportResult } from '@studio/core';
import { normaliseEmail, normalisePhone } from '@studio/core';
import { compact, truncate } from 'lodash-es';

import type { Scope } from '../../db/store';
import { mapInSteps } from '../../steps';
import { insertClients, type NewClientRow, newClientRow } from './clients';
import { fitted, tidy } from './imported-text';

/** Room for a spreadsheet at its limit, once its rows are JSON. */
export const IMPORT_BODY_BYTES = 8 * 1024 * 1024;

const NOTED = { length: 500 };

interface ReadContact extends Pick<FlaggedContact, 'problems'> {
  client: NewClientRow | undefined;
}

function readContact(scope: Scope, contact: ImportedContact): ReadContact {
  const names = compact([tidy(contact.first_name), tidy(contact.last_name)]);
  const given = { name: names.join(' '), phone: tidy(contact.phone), email: tidy(contact.email) };
  const details = {
    phone: normalisePhone(given.phone, scope.studio.country),
    email: normaliseEmail(given.email),
  };
  const [first_name = given.email || given.phone, last_name = ''] = names;
  const tags = contact.tags ?? [];
  const { cut } = fitted({ first_name, last_name, tags: [], notes: '' });
  const problems = compact([
    (names.length === 0 || cut.length > 0) && ('name' as const),
    given.phone !== '' && details.phone === null && ('phone' as const),
    given.email !== '' && details.email === null && ('email' as const),
  ]);
  if (first_name === '') return { client: undefined, problems };

  const unusable = problems
    .filter((detail) => given[detail] !== '')
    .map((detail) => `In contacts, the ${detail} was: ${truncate(given[detail], NOTED)}`);
  const notes = compact([contact.notes, ...unusable]).join('\n');
  const { fields } = fitted({ first_name, last_name, tags, notes });
  return { problems, client: newClientRow(scope, { ...fields, ...details, source: 'contacts' }) };
}

/** The slow half of an import, which needs no lock. */
export function readContacts(
  scope: Scope,
  contacts: readonly ImportedContact[],
): Promise<ReadContact[]> {
  return mapInSteps(contacts, (contact) => readContact(scope, contact));
}

export async function importContacts(scope: Scope, read: ReadContact[]): Promise<ImportResult> {
  return {
    items: await insertClients(scope, compact(read.map(({ client }) => client))),
    flagged: read
      .map(({ client, problems }, index) => ({ index, client_id: client?.id ?? null, problems }))
      .filter(({ problems }) => problems.length > 0),
  };
}
