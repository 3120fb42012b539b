import { expect, test } from 'vitest';

import { raisesAlert } from './alerts';

test.each([
  true,
  'Asthma',
  'No, but a bad knee',
  'none since June',
  'not sure',
  'no?',
  'Nonetheless',
])('%j raises an alert', (answer) => expect(raisesAlert(answer)).toBe(true));

test.each([false, undefined, 'no', 'No.', 'NONE!', ' n/a ', 'N / A', 'NA', 'ｎｏ'])(
  '%j raises none',
  (answer) => expect(raisesAlert(answer)).toBe(false),
);
