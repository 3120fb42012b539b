export interface Named {
  first_name: string;
  last_name: string;
}

export interface Searchable extends Named {
  phone: string | null;
  email: string | null;
  tags?: readonly string[];
}

/** Letters that carry no separable accent but are typed as if they did. */
const PLAIN_SPELLING: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
};

/** Text without case, accents or stray spacing, for comparing. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\p{Cf}/gu, '')
    .replace(/[ßæœøłđðþıς’‘]/g, (letter) => PLAIN_SPELLING[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

export function fullName(person: Named): string {
  return `${person.first_name} ${person.last_name}`.trim();
}

/** Folded, and without the spaces and marks that people put in or leave out of names and numbers. */
export function squash(text: string): string {
  return fold(text).replace(/[\s\p{Pd}'ʼ`.,()/+]/gu, '');
}

/** Everything a client can be found by. It is stored, so a change here needs a migration. */
export function searchText(client: Searchable): string {
  return [fullName(client), client.email, client.phone, ...(client.tags ?? [])]
    .flatMap((part) => (part ? squash(part) : []))
    .join(' ');
}

/** Words that are all digits and marks, which together are one phone number. */
const NUMBER = /(^| )([\d ()+./\p{Pd}]+)(?= |$)/gu;

/** Stored numbers are E.164, which has no dialling prefix or trunk zero. */
function significantDigits(number: string): string {
  return squash(number.replace(/^((?:\+|00)[\d ]+)\(0\)/, '$1')).replace(/^0+(?=\d)/, '');
}

/** The pieces that must all appear in a client's `searchText`. */
export function searchTerms(query: string): string[] {
  return fold(query)
    .replace(NUMBER, (_match, _before, number: string) => ` ${significantDigits(number)}`)
    .split(/[ ,]/)
    .map(squash)
    .filter((term) => term !== '');
}

/** Worked out once for each record, since a search runs again at every key. */
const searchTexts = new WeakMap<Searchable, string>();

export function filterBySearch<Person extends Searchable>(
  people: readonly Person[],
  query: string,
): Person[] {
  const terms = searchTerms(query);
  if (terms.length === 0) return [...people];
  return people.filter((person) => {
    const text = searchTexts.get(person) ?? searchText(person);
    searchTexts.set(person, text);
    return terms.every((term) => text.includes(term));
  });
}
