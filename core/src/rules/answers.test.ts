import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { type Question, type QuestionType, questionTypes } from '../contracts/forms';
import { answersTo, readAnswer } from './answers';

describe('readAnswer', () => {
  it.each<[QuestionType, unknown, unknown]>([
    ['number', ' 62,5 ', 62.5],
    ['number', '1 200,5', 1200.5],
    ['number', '1,234.5', 1234.5],
    ['number', '−3', -3],
    ['number', '٦٢', 62],
    ['number', 0, 0],
    ['number', 72.125, 72.125],
    ['date', '1990-04-03', '1990-04-03'],
    ['date', '23/4/1990', '1990-04-23'],
    ['date', ' 3rd of APRIL 1990', '1990-04-03'],
    ['date', 'Sept 3, 1990', '1990-09-03'],
    ['yes_no', ' YES ', true],
    ['yes_no', 'n', false],
    ['yes_no', false, false],
    ['text', ' Left knee\r\nRight hip ', 'Left knee\nRight hip'],
    ['signature_name', '  Zoë   Marsden ', 'Zoë Marsden'],
  ])('reads the %s %j as %j', (type, typed, answer) => {
    expect(readAnswer(type, typed)).toEqual({ answer });
  });

  it.each<[QuestionType, unknown, string]>([
    ['number', '1,500', 'two ways'],
    ['number', '8 50', 'Enter a number'],
    ['number', 'twelve', 'Enter a number'],
    ['number', '1234567890123456', '15 digits'],
    ['date', '03/04/1990', 'two ways'],
    ['date', '23/04/55', 'two ways'],
    ['date', '1990-02-31', 'real date'],
    ['yes_no', 'maybe', 'yes or no'],
    ['text', 'x'.repeat(2001), '2000 characters'],
    ['text', 'a\0b', 'unreadable'],
    ['text', ['two', 'values'], 'Answer this'],
    ['signature_name', true, 'Type your name'],
  ])('explains what is wrong with a %s (case %#)', (type, typed, problem) => {
    expect(readAnswer(type, typed)).toEqual({
      problem: expect.stringContaining(problem) as string,
    });
  });

  it('leaves a clean answer as it is', () => {
    const typed = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.boolean(),
      fc.integer().map((hundredths) => String(hundredths / 100).replace('.', ',')),
    );
    fc.assert(
      fc.property(fc.constantFrom(...questionTypes), typed, (type, value) => {
        const reading = readAnswer(type, value);
        if (reading && 'answer' in reading)
          expect(readAnswer(type, reading.answer)).toEqual(reading);
      }),
    );
  });
});

describe('answersTo', () => {
  const questions: Question[] = [
    { key: 'pregnant', label: 'Pregnant?', type: 'yes_no', required: true },
    { key: 'notes', label: 'Anything else?', type: 'text', required: false },
  ];

  it('takes "no" as an answer, and drops blanks and unknown keys', () => {
    const typed = { pregnant: 'no', notes: ' \u200b', other: 'x' };
    expect(answersTo(questions).parse(typed)).toEqual({ pregnant: false });
  });

  it('asks for a required answer, except from paper', () => {
    expect(answersTo(questions).safeParse({}).error?.issues).toMatchObject([
      { path: ['pregnant'], message: 'Choose yes or no.' },
    ]);
    expect(answersTo(questions, { onPaper: true }).parse({})).toEqual({});
  });
});
