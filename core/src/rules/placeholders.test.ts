import fc from 'fast-check';
import { expect, test } from 'vitest';

import { fillPlaceholders, placeholderProblem, placeholdersIn } from './placeholders';

test.each(['{first_name}', '{First_Name}', '{ first name }', '{FirstName}', '{{first_name}}'])(
  '%s is the first name',
  (mark) => {
    expect(placeholderProblem(`Hi ${mark}!`)).toBeNull();
    expect(placeholdersIn(`Hi ${mark}!`)).toEqual(['first_name']);
    expect(fillPlaceholders(`Hi ${mark}!`, { first_name: 'Amy' })).toBe('Hi Amy!');
  },
);

test.each(['{surname}', '{}', '{constructor}'])('%s is named as unknown', (mark) => {
  expect(placeholderProblem(`Hi {first_name} ${mark}`)).toContain(`${mark} is not a placeholder`);
});

test('a value is never expanded again', () => {
  const awkward = fc.oneof(fc.string(), fc.constantFrom('{link}', '{class}', '$&', '$1'));
  fc.assert(
    fc.property(awkward, awkward, (first_name, name) => {
      const values = { first_name, class: name, link: 'https://example.com' };
      expect(fillPlaceholders('{first_name}|{class}', values)).toBe(`${first_name}|${name}`);
    }),
  );
});
