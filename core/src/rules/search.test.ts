import fc from 'fast-check';
import { expect, test } from 'vitest';

import { filterBySearch, fold, fullName, type Searchable } from './search';

function person(
  first_name: string,
  last_name: string,
  phone: string | null = null,
  email: string | null = null,
): Searchable {
  return { first_name, last_name, phone, email };
}

const people = [
  person('Zoë', 'O’Brien', '+447700900123', 'zoe@example.com'),
  person('Søren', 'Groß', '+12025550143'),
  person('Işıl', 'Łoś'),
  person('美咲', '佐藤'),
  { ...person('Mary-Jane', 'van der Berg', '+447911123456'), tags: ['Post-natal', '6.30 class'] },
];

function found(query: string): string[] {
  return filterBySearch(people, query).map(({ first_name }) => first_name);
}

test.each([
  ["  ZOE   o'brien ", 'Zoë'],
  ['O’Brien, Zoë', 'Zoë'],
  ['zoe@example', 'Zoë'],
  ['07700 900123', 'Zoë'],
  ['+44 (0)7700 900-123', 'Zoë'],
  ['0044 7700', 'Zoë'],
  ['(202) 555-0143', 'Søren'],
  ['soren gross', 'Søren'],
  ['ISIL LOS', 'Işıl'],
  ['佐藤', '美咲'],
  ['obrien', 'Zoë'],
  ['o brien', 'Zoë'],
  ['maryjane', 'Mary-Jane'],
  ['mary jane vanderberg', 'Mary-Jane'],
  ['postnatal', 'Mary-Jane'],
  ['6.30 class', 'Mary-Jane'],
  ['mary 456', 'Mary-Jane'],
  ['07700 900 zoe', 'Zoë'],
  ['zoe +44 (0)7700 900-1', 'Zoë'],
])('%j finds only %s', (query, name) => {
  expect(found(query)).toEqual([name]);
});

test.each(['zoe gross', 'zoe 456', 'brienzoe', '%', '_', '.*', 'null'])(
  '%j finds nobody',
  (query) => {
    expect(found(query)).toEqual([]);
  },
);

test('a blank search keeps everyone', () => {
  expect(filterBySearch(people, '  ')).toEqual(people);
});

test('anyone is found by their own name, however its letters are encoded', () => {
  const name = fc.string({ unit: 'grapheme', minLength: 1 });
  fc.assert(
    fc.property(name, name, (first, last) => {
      const client = person(`A${first}`, last);
      expect(filterBySearch([client], fullName(client).normalize('NFD'))).toEqual([client]);
      expect(fold(fold(first))).toBe(fold(first));
    }),
    { numRuns: 1000 },
  );
});
