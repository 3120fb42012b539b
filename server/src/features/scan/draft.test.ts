import { LOW_CONFIDENCE } from '@studio/core';
import { expect, it } from 'vitest';

import type { Question } from '../../gateways/form-reader/reader';
import { draftFields } from './draft';

const QUESTIONS = (['date', 'number', 'yes_no'] as const).map((type): Question => ({
  key: type,
  label: type,
  type,
}));

it.each([
  ['phone', 'GB', '+44 (0)7700 900123', '+447700900123', 'sure'],
  ['phone', 'GB', '07700 90012S', '07700 90012S', 'doubtful'],
  ['phone', 'GB', '0770', '0770', 'doubtful'],
  ['email', 'GB', 'Ada @ Example. com', 'ada@example.com', 'sure'],
  ['email', 'GB', 'ada©example.com', 'ada©example.com', 'doubtful'],
  ['last_name', 'GB', 'O’Brien-Núñez,', 'O’Brien-Núñez', 'sure'],
  ['first_name', 'GB', 'Z0e', 'Z0e', 'doubtful'],
  ['date', 'GB', '23/04/1990', '1990-04-23', 'sure'],
  ['date', 'GB', '4.4.1990', '1990-04-04', 'sure'],
  ['date', 'GB', '03/04/1990', '1990-04-03', 'doubtful'],
  ['date', 'US', '03/04/1990', '1990-03-04', 'doubtful'],
  ['date', 'US', '23/04/1990', '1990-04-23', 'sure'],
  ['date', 'DE', '03.04.1990', '1990-04-03', 'doubtful'],
  ['date', 'GB', '1990-03-04', '1990-03-04', 'sure'],
  ['date', 'GB', '3rd of Sept 1990', '1990-09-03', 'sure'],
  ['date', 'US', 'april 03, 1990', '1990-04-03', 'sure'],
  ['date', 'GB', '23/04/55', '1955-04-23', 'doubtful'],
  ['date', 'GB', '23/04/05', '2005-04-23', 'doubtful'],
  ['date', 'GB', '31/02/1990', '31/02/1990', 'doubtful'],
  ['number', 'DE', '62,5', '62.5', 'sure'],
  ['number', 'GB', '1,500', '1500', 'doubtful'],
  ['number', 'GB', 'two', 'two', 'doubtful'],
  ['yes_no', 'GB', 'Y', 'yes', 'sure'],
  ['yes_no', 'GB', 'NO.', 'no', 'sure'],
  ['yes_no', 'GB', 'Yes No', 'Yes No', 'doubtful'],
  ['email', 'GB', ' ', '', 'doubtful'],
])('%s in %s: "%s" gives "%s", %s', (key, country, written, value, certainty) => {
  const readings = new Map([[key, { value: written, confidence: 1 }]]);
  const { [key]: read = { value: null, confidence: 0 } } = draftFields(
    readings,
    QUESTIONS,
    country,
  );
  expect([read.value, read.confidence < LOW_CONFIDENCE ? 'doubtful' : 'sure']).toEqual([
    value,
    certainty,
  ]);
});
