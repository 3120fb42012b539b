import fc from 'fast-check';
import { expect, test } from 'vitest';

import { checkPhone, formatPhone, normalisePhone } from './phones';

const NUMBER = '+447700900123';

test.each([
  '07700 900123',
  '(07700) 900-123',
  '07700–900–123',
  '+44 (0)7700 900123',
  '0044 7700 900123',
  '447700900123',
  'tel:07700900123',
  '\u202a+44\u00a07700\u00a0900123\u202c',
  '＋４４７７００９００１２３',
  '٠٧٧٠٠٩٠٠١٢٣',
])('%j is the same British number', (typed) => {
  expect(normalisePhone(typed, 'GB')).toBe(NUMBER);
});

test("the studio's country applies only to numbers without their own", () => {
  expect(normalisePhone('(202) 555-0143', 'US')).toBe('+12025550143');
  expect(normalisePhone('06 6982 1234', 'IT')).toBe('+390669821234');
  expect(normalisePhone(NUMBER, 'US')).toBe(NUMBER);
  expect(normalisePhone('07700 900123', 'ZZ')).toBeNull();
});

test.each(['', 'ask her mum', '900123', '077009001234', '07700900123 / 07700900124'])(
  '%j is no number',
  (typed) => {
    expect(normalisePhone(typed, 'GB')).toBeNull();
  },
);

test.each([
  ['07911 12345', 'GB', true],
  ['07700 90012', 'GB', true],
  ['085 123 456', 'IE', true],
  ['07911 123456', 'GB', false],
  ['07700 900123', 'GB', false],
  ['016977 2345', 'GB', false],
  ['030 123456', 'DE', false],
])('%j in %s is short: %s', (typed, country, short) => {
  expect(checkPhone(typed, country)?.short).toBe(short);
});

test('spacing and invisible marks between the digits change nothing', () => {
  const gap = fc.constantFrom('', '', ' ', '-', '.', '\u00a0', '\u200b', '\u200e');
  fc.assert(
    fc.property(fc.array(gap, { minLength: 11, maxLength: 11 }), (gaps) => {
      const typed = gaps.map((between, at) => '07700900123'.charAt(at) + between).join('');
      expect(normalisePhone(typed, 'GB')).toBe(NUMBER);
    }),
  );
});

test.each([
  [NUMBER, 'GB', '07700 900123'],
  [NUMBER, 'US', '+44 7700 900123'],
  ['+12025550143', 'CA', '(202) 555-0143'],
  ['+447700900123@example.com', 'GB', '+447700900123@example.com'],
])('%s is shown in %s as %s', (stored, country, shown) => {
  expect(formatPhone(stored, country)).toBe(shown);
});

test('a number that is shown and saved again is unchanged', () => {
  const country = fc.constantFrom('GB', 'US', 'IT', 'AR', 'BR', 'MX', 'AU', 'DE');
  fc.assert(
    fc.property(fc.stringMatching(/^[1-9]\d{8,10}$/), country, country, (typed, home, studio) => {
      const stored = normalisePhone(typed, home);
      fc.pre(stored !== null && normalisePhone(stored, studio) === stored);
      expect(normalisePhone(formatPhone(stored, studio), studio)).toBe(stored);
    }),
  );
});
