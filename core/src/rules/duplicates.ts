import { optionalEmail } from '../contracts/fields';
import { normalisePhone } from './phones';
import { fold, type Named, type Searchable, squash } from './search';

/** Numbers and addresses as they were typed, scanned or stored in an address book. */
export interface Reachable {
  phones: readonly string[];
  emails: readonly string[];
}

export type Sought = Reachable & Partial<Named>;

export interface LikelyMatch<Known> {
  client: Known;
  name: NameLikeness;
  /** The details they have in common. */
  shares: ('phone' | 'email')[];
}

/** `similar` is a short form, an initial, a missing surname or the two names swapped. */
type NameLikeness = 'same' | 'similar' | 'different';

/** Families share numbers and addresses, so a name outweighs both together. */
const NAME_WEIGHT: Record<NameLikeness, number> = { same: 6, similar: 3, different: 0 };

/** Bounds the work in a list where hundreds share a surname or a number. */
const MOST_PER_KEY = 20;

interface Name {
  first: string;
  rest: string;
}

/** The stored form of an address, or null when it is blank or unusable. */
export function normaliseEmail(typed: string): string | null {
  return optionalEmail.safeParse(typed).data ?? null;
}

/** Whichever of the two boxes each word was typed in. */
function nameOf({ first_name = '', last_name = '' }: Partial<Named>): Name {
  const [first = '', ...rest] = fold(`${first_name} ${last_name}`).split(' ');
  return { first: squash(first), rest: squash(rest.join('')) };
}

function startAlike(a: string, b: string): boolean {
  return a.startsWith(b.slice(0, 3)) || b.startsWith(a.slice(0, 3));
}

function compareNames(a: Name, b: Name): NameLikeness {
  if (a.first === '' || b.first === '') return 'different';
  if (a.first + a.rest === b.first + b.rest) return 'same';
  const similar =
    (a.first === b.first && startAlike(a.rest, b.rest)) ||
    (a.rest !== '' && a.rest === b.rest && startAlike(a.first, b.first)) ||
    (a.first === b.rest && a.rest === b.first);
  return similar ? 'similar' : 'different';
}

/** Two names that are the same or similar have one of these in common. */
function nameKeys({ first, rest }: Name): string[] {
  if (first === '') return [];
  return [first + rest, first, `${first} ${rest.slice(0, 1)}`, `${first.slice(0, 1)} ${rest}`];
}

function weight({ name, shares }: LikelyMatch<unknown>): number {
  return NAME_WEIGHT[name] + shares.length;
}

/**
 * Indexes the clients once, to rank who a person may be, the likeliest first. It only suggests:
 * namesakes and relatives match too. Blanks never match.
 */
export function matchFinder<Known extends Searchable>(
  clients: readonly Known[],
  country: string,
): (person: Sought) => LikelyMatch<Known>[] {
  const index = new Map<string | null, { client: Known; name: Name }[]>();
  for (const client of clients) {
    const entry = { client, name: nameOf(client) };
    for (const key of [client.phone, client.email, ...nameKeys(entry.name)]) {
      if (!key) continue;
      const entries = index.get(key) ?? [];
      if (entries.length < MOST_PER_KEY) entries.push(entry);
      index.set(key, entries);
    }
  }
  return (person) => {
    const name = nameOf(person);
    const details = {
      phone: person.phones.flatMap((phone) => normalisePhone(phone, country) ?? []),
      email: person.emails.flatMap((email) => normaliseEmail(email) ?? []),
    };
    const keys = [...details.phone, ...details.email, ...nameKeys(name), name.rest + name.first];
    return [...new Set(keys.flatMap((key) => index.get(key) ?? []))]
      .map((entry) => ({
        client: entry.client,
        name: compareNames(name, entry.name),
        shares: (['phone', 'email'] as const).filter((detail) =>
          details[detail].includes(entry.client[detail] ?? ''),
        ),
      }))
      .filter((match) => weight(match) > 0)
      .sort((a, b) => weight(b) - weight(a));
  };
}

/** The likeliest client who shares one of a person's details. */
export function duplicateFinder<Known extends Searchable>(
  clients: readonly Known[],
  country: string,
): (person: Sought) => Known | undefined {
  const find = matchFinder(clients, country);
  return (person) => find(person).find(({ shares }) => shares.length > 0)?.client;
}
