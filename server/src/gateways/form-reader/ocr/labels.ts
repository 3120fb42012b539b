import { fold } from '@studio/core';
import { maxBy, range } from 'lodash-es';

import type { Question } from '../reader';

type Role = keyof typeof SPELLINGS;

export interface Label {
  /** A question of the form, or what a commonly printed label stands for. */
  meaning: Question | Role;
  pairs: Set<string>;
}

const SPELLINGS = {
  full_name: 'name, full name, your name, your full name, client name, name and surname',
  first_name: 'first name, first names, forename, forenames, given name, given names',
  last_name: 'last name, surname, family name, second name',
  phone:
    'phone, phone number, phone no, telephone, telephone number, telephone no, tel, tel no, ' +
    'mobile, mobile number, mobile no, mobile phone, mob, cell, cell phone, contact number',
  email: 'email, email address, your email',
  /** Names and numbers after one of these are not the client's. */
  other_person:
    'emergency contact, emergency contact details, emergency contact name, emergency name, ' +
    'emergency contact phone, emergency contact number, emergency phone, in case of emergency, ' +
    'in an emergency, next of kin, parent or guardian, doctor, gp, gp details',
  own_details: 'your details, about you, personal details, client details, contact details',
  unwanted: 'address, postcode, date, date of birth, age, occupation, relationship, signature',
};

const OTHER_WORDINGS = [
  ['date of birth', 'dob', 'birth date', 'birthday'],
  ['signature', 'signed', 'sign here'],
];

const LEAST_LIKENESS = 0.8;

/** Neighbouring letters, which still mostly agree when a letter is misread. */
function letterPairs(text: string): Set<string> {
  const letters = `^${fold(text).replace(/\([^)]*\)|[^\p{L}\p{N}]/gu, '')}$`;
  return new Set(range(letters.length - 1).map((at) => letters.slice(at, at + 2)));
}

function sharedPairs(left: Set<string>, right: Set<string>): number {
  let shared = 0;
  for (const pair of left) if (right.has(pair)) shared++;
  return shared;
}

function wordingsOf({ label, type }: Question): string[] {
  const usual = type === 'signature_name' ? 'signature' : fold(label);
  return [label, ...(OTHER_WORDINGS.find((wordings) => wordings.includes(usual)) ?? [])];
}

/** Where two match equally well, the earlier wins. */
export function labelsFor(questions: readonly Question[]): Label[] {
  const common = (Object.keys(SPELLINGS) as Role[]).flatMap((meaning) =>
    SPELLINGS[meaning].split(', ').map((text) => ({ meaning, pairs: letterPairs(text) })),
  );
  const asked = questions.flatMap((meaning) =>
    wordingsOf(meaning).map((text) => ({ meaning, pairs: letterPairs(text) })),
  );
  return [...asked, ...common];
}

interface LabelMatch {
  meaning: Label['meaning'];
  wordCount: number;
  score: number;
}

/** The label that `texts` begin with, if any. A longer one wins over its own first words. */
export function matchLabel(texts: string[], labels: Label[]): LabelMatch | undefined {
  const matches = texts.flatMap((_, last) => {
    const pairs = letterPairs(texts.slice(0, last + 1).join(' '));
    return labels.flatMap((label) => {
      const total = pairs.size + label.pairs.size;
      if (2 * Math.min(pairs.size, label.pairs.size) < LEAST_LIKENESS * total) return [];
      const agreeing = 2 * sharedPairs(pairs, label.pairs);
      if (agreeing < LEAST_LIKENESS * total) return [];
      return {
        meaning: label.meaning,
        wordCount: last + 1,
        score: agreeing - 2 * (total - agreeing),
      };
    });
  });
  return maxBy(matches, 'score');
}
