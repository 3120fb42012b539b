import { LOW_CONFIDENCE } from '@studio/core';
import { expect, it } from 'vitest';

import type { Question } from '../reader';
import { findAnswers } from './answers';

const QUESTIONS: Question[] = [
  { key: 'born', label: 'Date of birth', type: 'date' },
  { key: 'heart', label: 'Has your doctor ever said you have a heart condition?', type: 'yes_no' },
  { key: 'kin_name', label: 'Emergency contact name', type: 'text' },
  { key: 'kin_phone', label: 'Emergency contact phone', type: 'text' },
];

/** Reads rows of fixed-width text. A doubtful value ends in "?", and blanks are left out. */
function read(...rows: string[]): Record<string, string> {
  const words = rows.flatMap((row, at) =>
    [...row.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
      text,
      confidence: 0.95,
      x0: index * 15,
      x1: (index + text.length) * 15,
      y0: at * 60,
      y1: at * 60 + 28,
    })),
  );
  return Object.fromEntries(
    [...findAnswers({ words, marks: [] }, QUESTIONS)]
      .filter(([, { value }]) => value !== '')
      .map(([key, { value, confidence }]) => [
        key,
        confidence < LOW_CONFIDENCE ? `${value}?` : value,
      ]),
  );
}

it.each([
  [['Name: Ada Byron']],
  [['FULL NAME Ada Byron']],
  [['Name:Ada Byron']],
  [['1. Name ....... Mrs Ada Byron ....']],
  [['Name (please print): Ada Byron']],
  [['Name', 'Ada Byron']],
  [['Name: Ada', 'Surname: Byron']],
  [['Forename: Ada Surname: Byron']],
  [['First name        Last name', 'Ada               Byron']],
  [['Name: Ada Byron      Membership: Gold']],
  [['Name of doctor: Tom Hill', 'Name: Ada Byron']],
])('finds the name in %j', (rows) => {
  expect(read(...rows)).toEqual({ first_name: 'Ada', last_name: 'Byron' });
});

it('doubts a name that could divide, or be spelt, another way', () => {
  expect(read('Name: Mary Ann Evans')).toEqual({ first_name: 'Mary?', last_name: 'Ann Evans?' });
  expect(read('Name: lan Hill')).toEqual({ first_name: 'lan?', last_name: 'Hill' });
});

it('does not take the next line as the answer to a blank one', () => {
  expect(
    read('Name: ____', 'Mobile:', 'Town: Leeds', 'E-mail: a@example.com', 'D.O.B. 1/2/90'),
  ).toEqual({
    email: 'a@example.com',
    born: '1/2/90',
  });
});

it.each([
  [['Emergency contact', 'Name: Tom Hill', 'Phone: 07700 900001']],
  [['Emergency contact name: Tom Hill', 'Emergency contact phone: 07700 900001']],
  [['Emergency contact name: Tom Hill     Tel: 07700 900001']],
])("keeps %j apart from the client's details", (rows) => {
  const kin = { kin_name: 'Tom Hill', kin_phone: '07700 900001' };
  expect(read('Name:', 'Phone:', ...rows)).toEqual(kin);
  expect(read(...rows, 'Your details', 'Phone: 07700 900123')).toEqual({
    ...kin,
    phone: '07700 900123',
  });
});

it('reads a wrapped and misread question, and leaves an unmarked choice blank', () => {
  const question = 'Has your docter ever said you';
  expect(read(question, 'have a heart condition? No')).toEqual({ heart: 'No?' });
  expect(read(question, 'have a heart condition? Yes / No')).toEqual({});
});
