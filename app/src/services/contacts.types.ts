import type { Named, Reachable } from '@studio/core';

export interface PhoneContact extends Named, Reachable {
  id: string;
}

export interface AddressBook {
  /** `limited`: iOS shows only the people whom the instructor has shared. */
  access: 'all' | 'limited' | 'denied' | 'unavailable';
  contacts: PhoneContact[];
}
