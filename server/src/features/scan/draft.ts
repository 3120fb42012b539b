import {
  field,
  LOW_CONFIDENCE,
  normalisePhone,
  type ScanDraft,
  type ScannedField,
} from '@studio/core';

import type { Question, Readings } from '../../gateways/form-reader/reader';
import { datesMeant } from './dates';

/** What a written value may mean, likeliest first. Only exactly one meaning passes the check. */
type Check = (written: string, country: string) => string[];

const DOUBTFUL = LOW_CONFIDENCE / 2;

const personName: Check = (written) => {
  const name = written.replace(/,$/, '');
  return /^\p{L}[\p{L}\p{M} '’.-]*$/u.test(name) ? [name] : [];
};

const phone: Check = (written, country) => {
  // The parser would skip a digit misread as a letter, and find a shorter number.
  const number = /\p{L}/u.test(written) ? null : normalisePhone(written, country);
  return number === null ? [] : [number];
};

const email: Check = (written) => {
  const parsed = field.email.safeParse(written.replace(/ ?([@.]) ?/g, '$1'));
  return parsed.success ? [parsed.data] : [];
};

const ANSWER_CHECKS: Record<Question['type'], Check> = {
  text: (written) => [written],
  signature_name: personName,
  date: datesMeant,
  number: (written) => {
    if (!/^-?\d+([.,]\d+)?$/.test(written)) return [];
    const decimal = written.replace(',', '.');
    return /,\d{3}$/.test(written) ? [written.replace(',', ''), decimal] : [decimal];
  },
  yes_no: (written) => {
    if (/^\W*y(es)?\W*$/i.test(written)) return ['yes'];
    return /^\W*no?\W*$/i.test(written) ? ['no'] : [];
  },
};

/** Holds only what was asked for, so no reader can slip in consent or anything else. */
export function draftFields(
  readings: Readings,
  questions: readonly Question[],
  country: string,
): ScanDraft['fields'] {
  function checked(key: string, check: Check): ScannedField {
    const { value = '', confidence = 0 } = readings.get(key) ?? {};
    const written = value.replace(/[\s\p{Cc}]+/gu, ' ').trim();
    if (written === '') return { value: '', confidence: 0 };
    const meanings = check(written, country);
    return {
      value: meanings[0] ?? written,
      confidence: meanings.length === 1 ? confidence : Math.min(confidence, DOUBTFUL),
    };
  }

  return {
    ...Object.fromEntries(
      questions.map(({ key, type }) => [key, checked(key, ANSWER_CHECKS[type])]),
    ),
    first_name: checked('first_name', personName),
    last_name: checked('last_name', personName),
    phone: checked('phone', phone),
    email: checked('email', email),
  };
}
