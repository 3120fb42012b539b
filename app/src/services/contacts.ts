import { Contact, ContactField, requestPermissionsAsync, getPermissionsAsync } from 'expo-contacts';
import sortBy from 'lodash/sortBy';

import type { AddressBook } from './contacts.types';

const MOBILE_LABEL = /mobile|iphone/i;

/** Reads names, numbers (mobiles first) and addresses, asking for permission first if `mayAsk`. */
export async function readAddressBook(mayAsk: boolean): Promise<AddressBook> {
  const permission = await (mayAsk ? requestPermissionsAsync() : getPermissionsAsync());
  if (!permission.granted) return { access: 'denied', contacts: [] };
  const people = await Contact.getAllDetails([
    ContactField.GIVEN_NAME,
    ContactField.FAMILY_NAME,
    ContactField.COMPANY,
    ContactField.PHONES,
    ContactField.EMAILS,
  ] as const);
  return {
    access: permission.accessPrivileges === 'limited' ? 'limited' : 'all',
    contacts: people.map(({ id, givenName, familyName, company, phones, emails }) => ({
      id,
      first_name: [givenName, familyName].some(Boolean) ? (givenName ?? '') : (company ?? ''),
      last_name: familyName ?? '',
      phones: sortBy(phones, ({ label }) => !MOBILE_LABEL.test(label ?? '')).flatMap(
        ({ number }) => number ?? [],
      ),
      emails: emails.flatMap(({ address }) => address ?? []),
    })),
  };
}
