export interface Named {
  first_name: string;
  last_name: string;
}

export interface Searchable extends Named {
  phone: string | null;
  email: string | null;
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

/** Everything a client can be found by. */
export function searchText(client: Searchable): string {
  return fold([fullName(client), client.email, client.phone].join(' '));
}

/** The pieces that must all appear in a client's `searchText`. */
export function searchTerms(query: string): string[] {
  const folded = fold(query);
  if (/^[\d\s()+./\p{Pd}]+$/u.test(folded)) {
    // Stored numbers are E.164, which has no dialling prefix or trunk zero.
    const digits = folded.replace('(0)', '').replace(/\D/g, '').replace(/^0+/, '');
    if (digits !== '') return [digits];
  }
  return folded.split(/[\s,]+/).filter((term) => term !== '');
}

export function filterBySearch<Person extends Searchable>(
  people: readonly Person[],
  query: string,
): Person[] {
  const terms = searchTerms(query);
  if (terms.length === 0) return [...people];
  return people.filter((person) => {
    const text = searchText(person);
    return terms.every((term) => text.includes(term));
  });
}
