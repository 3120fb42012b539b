import { optionalEmail } from '../contracts/fields';
import { normalisePhone } from './phones';
import { fold, type Named, type Searchable, squash } from './search';

/** Numbers and addresses as they were typed, scanned or stored in an address book. */
export interface Reachable {
  phones: readonly string[];
  emails: readonly string[];
}

export type Sought = Reachable & Partial<Named>;

const DETAILS = ['phone', 'email'] as const;

export interface LikelyMatch<Known> {
  client: Known;
  name: NameLikeness;
  /** The details they have in common. */
  shares: (typeof DETAILS)[number][];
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

/** A person's details in their stored form, without the unusable ones. */
export function storedForm(person: Sought, country: string): Sought {
  return {
    ...person,
    phones: person.phones.flatMap((phone) => normalisePhone(phone, country) ?? []),
    emails: person.emails.flatMap((email) => normaliseEmail(email) ?? []),
  };
}

/** Ranks who a person may be. It takes details in their stored form, and blanks never match. */
export class MatchIndex<Known extends Searchable> {
  private readonly entries = new Map<string, { client: Known; name: Name }[]>();

  add(client: Known): void {
    const entry = { client, name: nameOf(client) };
    for (const key of [client.phone, client.email, ...nameKeys(entry.name)]) {
      if (!key) continue;
      const entries = this.entries.get(key) ?? [];
      if (entries.length < MOST_PER_KEY) entries.push(entry);
      this.entries.set(key, entries);
    }
  }

  /** The likeliest first. It only suggests: namesakes and relatives match too. */
  rank(person: Sought): LikelyMatch<Known>[] {
    const name = nameOf(person);
    const keys = [...person.phones, ...person.emails, ...nameKeys(name), name.rest + name.first];
    return [...new Set(keys.flatMap((key) => this.entries.get(key) ?? []))]
      .map((entry) => ({
        client: entry.client,
        name: compareNames(name, entry.name),
        shares: DETAILS.filter((each) => person[`${each}s`].includes(entry.client[each] ?? '')),
      }))
      .filter((match) => weight(match) > 0)
      .sort((a, b) => weight(b) - weight(a));
  }

  /** Whom an import would add twice: a shared detail, or the same name and no detail that differs. */
  repeatedBy(person: Sought): Known | undefined {
    const differs = (client: Known): boolean =>
      DETAILS.some((each) => client[each] !== null && person[`${each}s`].length > 0);
    return this.rank(person).find(
      ({ client, name, shares }) => shares.length > 0 || (name === 'same' && !differs(client)),
    )?.client;
  }
}

/** Indexes the clients once, to rank who a person may be from details as they were typed. */
export function matchFinder<Known extends Searchable>(
  clients: readonly Known[],
  country: string,
): (person: Sought) => LikelyMatch<Known>[] {
  const index = new MatchIndex<Known>();
  for (const client of clients) index.add(client);
  return (person) => index.rank(storedForm(person, country));
}
