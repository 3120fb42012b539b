import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { z } from 'zod';

import * as field from './fields';

const ID = '0b9f1c52-7d3e-4a61-9c0a-5e2f8d4b6a17';

interface Examples {
  schema: z.ZodType;
  reads: [given: unknown, value: unknown][];
  refuses: [given: unknown, reason: string][];
}

const examples: Record<string, Examples> = {
  'a required line': {
    schema: field.requiredLine(16),
    reads: [
      ['  Mat \n\t Pilates ', 'Mat Pilates'],
      ['Yoga 🧘', 'Yoga 🧘'],
    ],
    refuses: [
      ['   ', 'required'],
      [undefined, 'required'],
      [7, 'as text'],
      ['x'.repeat(17), 'at most 16'],
      ['a\0b', 'unreadable'],
      ['a\ud83e', 'unreadable'],
    ],
  },
  'a paragraph that may be blank': {
    schema: field.blankable(field.paragraph(20)),
    reads: [
      [' Bad knee.\nGo gently ', 'Bad knee.\nGo gently'],
      [null, ''],
    ],
    refuses: [['x'.repeat(21), 'at most 20']],
  },
  'a whole number': {
    schema: field.wholeNumber(1, 200),
    reads: [
      [1, 1],
      [200, 200],
    ],
    refuses: [
      [0, 'from 1 to 200'],
      [201, 'from 1 to 200'],
      [1.5, 'whole number'],
    ],
  },
  'a day': {
    schema: field.day,
    reads: [[' 2028-02-29 ', '2028-02-29']],
    refuses: [
      ['2027-02-29', 'real date'],
      ['01/02/2027', 'YYYY-MM-DD'],
      ['0027-02-01', 'between 2000 and 2099'],
    ],
  },
  'a time': {
    schema: field.wallTime,
    reads: [
      ['9:30', '09:30'],
      ['18.30', '18:30'],
      ['18:30:00', '18:30'],
    ],
    refuses: [
      ['24:00', 'such as 18:30'],
      ['9:5', 'such as 18:30'],
      ['', 'such as 18:30'],
    ],
  },
  'an instant': {
    schema: field.instant,
    reads: [['2027-03-29T18:00:00+01:00', '2027-03-29T17:00:00.000Z']],
    refuses: [['2027-03-29T18:00:00', 'ISO 8601']],
  },
  'an optional email': {
    schema: field.optionalEmail,
    reads: [
      [' Amy+Class@Example.COM\u200b ', 'amy+class@example.com'],
      [' ', null],
      [null, null],
    ],
    refuses: [
      ['amy@example', 'such as'],
      ['amy@example.com, ben@example.com', 'such as'],
      ['amy@example.com\nbcc: ben', 'such as'],
    ],
  },
  'a list of clients': {
    schema: field.clientIds,
    reads: [[[ID, ID.toUpperCase()], [ID]]],
    refuses: [
      [['amy'], 'UUID'],
      [ID, 'list'],
    ],
  },
  'a page': {
    schema: field.pageQuery,
    reads: [
      [{}, { limit: 100 }],
      [{ limit: '500' }, { limit: 500 }],
    ],
    refuses: [
      [{ limit: '501' }, 'from 1 to 500'],
      [{ limit: 'all' }, 'from 1 to 500'],
    ],
  },
};

describe.each(Object.entries(examples))('%s', (_, { schema, reads, refuses }) => {
  test.each(reads)('reads %j as %j', (given, value) => {
    expect(schema.parse(given)).toEqual(value);
  });

  test.each(refuses)('refuses %j with "%s"', (given, reason) => {
    expect(schema.safeParse(given).error?.issues[0]?.message).toContain(reason);
  });

  test('never throws, and what the app has checked passes the server unchanged', () => {
    const inputs = fc.oneof(
      fc.jsonValue(),
      fc.string({ unit: 'binary' }),
      fc.constantFrom(...reads.map(([given]) => given)),
    );
    fc.assert(
      fc.property(inputs, (given) => {
        const { success, data } = schema.safeParse(given);
        if (success) expect(schema.parse(data)).toEqual(data);
      }),
    );
  });
});
