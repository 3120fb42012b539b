import { describe, expect, it } from 'vitest';

import { duplicateFinder } from './duplicates';

const amy = { first_name: 'Amy', last_name: '', phone: '+447700900123', email: 'amy@example.com' };
const unreachable = { first_name: 'Ben', last_name: '', phone: null, email: null };
const find = duplicateFinder([unreachable, amy], 'GB');

describe('duplicateFinder', () => {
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
