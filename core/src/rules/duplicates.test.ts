import { describe, expect, it } from 'vitest';

import { matchFinder, type Sought } from './duplicates';

const amy = { first_name: 'Amy', last_name: '', phone: '+447700900123', email: 'amy@example.com' };
const unreachable = { first_name: 'Ben', last_name: '', phone: null, email: null };
const find = (person: Sought): object | undefined =>
  matchFinder([unreachable, amy], 'GB')(person)[0]?.client;

describe('matching by details', () => {
  it.each(['07700 900123', '+44 (0)7700 900123', '\u202a+44 (0)7700 900123\u202c'])(
    'matches the number written as %j',
    (phone) => {
      expect(find({ phones: [phone], emails: [] })).toBe(amy);
    },
  );

  it('matches on any number or address, whatever its case', () => {
    expect(find({ phones: ['123', '07700 900999', '07700900123'], emails: [] })).toBe(amy);
    expect(find({ phones: [], emails: ['a@example.com', ' AMY@Example.com '] })).toBe(amy);
  });

  it('never matches blank or unusable details', () => {
    expect(find({ phones: ['', '123'], emails: ['', 'amy@'] })).toBeUndefined();
  });
});

describe('matching by name', () => {
  const son = { first_name: 'Tom', last_name: 'O’Brien', phone: '+447700900123', email: 'ob@x.uk' };
  const mother = { first_name: 'Katherine', last_name: 'O’Brien', phone: null, email: null };
  const walkIn = { first_name: 'Katherine', last_name: '', phone: null, email: null };
  const stranger = { first_name: 'Katherine', last_name: 'Shaw', phone: null, email: null };
  const rank = (person: Partial<Sought>): object[] =>
    matchFinder([son, stranger, walkIn, mother], 'GB')({ phones: [], emails: [], ...person });

  it('puts a mother before the son who shares her details', () => {
    const details = { phones: ['07700 900123'], emails: ['OB@x.uk'] };
    expect(rank({ first_name: 'katherine', last_name: 'obrien', ...details })).toEqual([
      { client: mother, name: 'same', shares: [] },
      { client: walkIn, name: 'similar', shares: [] },
      { client: son, name: 'different', shares: ['phone', 'email'] },
    ]);
  });

  it.each([
    ["Katherine O'Brien", 'same'],
    ['Katherine O Brien', 'same'],
    ['Kate OBrien', 'similar'],
    ['K O’Brien', 'similar'],
    ['Katherine O', 'similar'],
    ['Katherine O’Brien-Shaw', 'similar'],
    ['O’Brien, Katherine', 'similar'],
    ['Katherine', 'similar'],
  ])('reads %j, typed in one box, as the %s name', (first_name, name) => {
    expect(rank({ first_name })).toContainEqual({ client: mother, name, shares: [] });
  });

  it.each(['', '-', 'Kim O’Brien', 'Kate Jones'])('suggests nobody for %j', (first_name) => {
    expect(rank({ first_name })).toEqual([]);
  });
});
