import { optionalEmail } from '../contracts/fields';
import { normalisePhone } from './phones';
import type { Searchable } from './search';

/** Numbers and addresses as they were typed or stored in an address book. */
export interface Reachable {
  phones: readonly string[];
  emails: readonly string[];
}

/** The stored form of an address, or null when it is blank or unusable. */
export function normaliseEmail(typed: string): string | null {
  return optionalEmail.safeParse(typed).data ?? null;
}

/** Indexes the clients once, to find who shares any of a person's details. Blanks never match. */
export function duplicateFinder<Known extends Searchable>(
  clients: readonly Known[],
  country: string,
): (person: Reachable) => Known | undefined {
  const byDetail = new Map<string | null, Known>();
  for (const client of clients) {
    for (const detail of [client.phone, client.email]) {
      if (detail && !byDetail.has(detail)) byDetail.set(detail, client);
    }
  }
  return ({ phones, emails }) =>
    [...phones.map((phone) => normalisePhone(phone, country)), ...emails.map(normaliseEmail)]
      .map((detail) => byDetail.get(detail))
      .find((client) => client !== undefined);
}
