import {
  type Client,
  duplicateFinder,
  fold,
  fullName,
  type ImportedContact,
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

/** The address book by name, each person with their first usable number and address. */
export function candidatesFrom(
  contacts: readonly PhoneContact[],
  clients: readonly Client[],
  country: string,
): Candidate[] {
  const findDuplicate = duplicateFinder(clients, country);
  const candidates = contacts.map((contact) => {
    const { id, first_name, last_name, phones, emails } = contact;
    const usable = phones.find((typed) => normalisePhone(typed, country) !== null);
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
