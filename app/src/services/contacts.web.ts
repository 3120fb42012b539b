import type { AddressBook } from './contacts.types';

/** Browsers give no access to the address book. */
export function readAddressBook(): Promise<AddressBook> {
  return Promise.resolve({ access: 'unavailable', contacts: [] });
}
