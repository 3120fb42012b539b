import {
  type Client,
  fold,
  fullName,
  type ImportedContact,
  isLandline,
  MatchIndex,
  normaliseEmail,
  normalisePhone,
  type Searchable,
  storedForm,
} from '@studio/core';
import sortBy from 'lodash/sortBy';
import zip from 'lodash/zip';

import type { PhoneContact } from '../services/contacts.types';

export interface Candidate {
  id: string;
  name: string;
  /** All that leaves the phone if the contact is ticked. */
  details: ImportedContact;
  unusablePhone: boolean;
  /** A client, or an earlier contact. */
  duplicateOf: Searchable | undefined;
}

/** The first usable number, passing over a landline, which takes no messages. */
function bestPhone(phones: readonly string[], country: string): string | undefined {
  const usable = phones.flatMap((typed) => {
    const stored = normalisePhone(typed, country);
    return stored === null ? [] : { typed, landline: isLandline(stored) };
  });
  return sortBy(usable, 'landline')[0]?.typed;
}

/** The address book by name, each person with one number and one address. */
export function candidatesFrom(
  contacts: readonly PhoneContact[],
  clients: readonly Client[],
  country: string,
): Candidate[] {
  const seen = new MatchIndex<Searchable>();
  for (const client of clients) seen.add(client);
  const candidates = contacts.map((contact) => {
    const { id, first_name, last_name, phones, emails } = contact;
    const usable = bestPhone(phones, country);
    const phone = usable ?? phones[0];
    const email = emails.find((typed) => normaliseEmail(typed) !== null) ?? emails[0];
    const stored = storedForm(contact, country);
    const duplicateOf = seen.repeatedBy(stored);
    // Once for each number and address, and at least once.
    for (const [number = null, address = null] of zip(stored.phones, stored.emails, [null]))
      seen.add({ first_name, last_name, phone: number, email: address });
    return {
      id,
      name: fullName(contact) || (email ?? phone ?? ''),
      details: { first_name, last_name, phone, email },
      unusablePhone: phones.length > 0 && usable === undefined,
      duplicateOf,
    };
  });
  return sortBy(
    candidates.filter(({ name }) => name !== ''),
    ({ name }) => fold(name),
  );
}
