import {
  type Client,
  duplicateFinder,
  fold,
  fullName,
  type ImportedContact,
  isLandline,
  normaliseEmail,
  normalisePhone,
} from '@studio/core';
import sortBy from 'lodash/sortBy';

import type { PhoneContact } from '../services/contacts.types';

export interface Candidate {
  id: string;
  name: string;
  /** All that leaves the phone if the contact is ticked. */
  details: ImportedContact;
  unusablePhone: boolean;
  duplicateOf: Client | undefined;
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
  const findDuplicate = duplicateFinder(clients, country);
  const candidates = contacts.map((contact) => {
    const { id, first_name, last_name, phones, emails } = contact;
    const usable = bestPhone(phones, country);
    const phone = usable ?? phones[0];
    const email = emails.find((typed) => normaliseEmail(typed) !== null) ?? emails[0];
    return {
      id,
      name: fullName(contact) || (email ?? phone ?? ''),
      details: { first_name, last_name, phone, email },
      unusablePhone: phones.length > 0 && usable === undefined,
      duplicateOf: findDuplicate(contact),
    };
  });
  return sortBy(
    candidates.filter(({ name }) => name !== ''),
    ({ name }) => fold(name),
  );
}
