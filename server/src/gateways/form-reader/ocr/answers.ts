import type { ScannedField } from '@studio/core';
import { minBy } from 'lodash-es';

import type { Question, Readings } from '../reader';
import type { Word } from './engine';
import { labelsFor, matchLabel } from './labels';
import { type Entry, findEntries, middle } from './layout';
import type { Mark } from './marks';
import type { PageContent } from './read-page';

const GUESS = 0.5;
const MARK_SEEN = 0.9;
const OTHER_PERSON = /emergency contact|next of kin/i;

function written(words: Word[], atMost = 1): ScannedField {
  const value = words.map((word) => word.text).join(' ');
  if (value === '') return { value, confidence: 0 };
  // The English model reads every accent as the one it knows, and is sure of it.
  const ceiling = value.includes('é') ? GUESS : atMost;
  return { value, confidence: Math.min(ceiling, ...words.map((word) => word.confidence)) };
}

/** A capital I looks just like a small l in many typefaces. */
function writtenName(words: Word[], atMost = 1): ScannedField {
  return written(words, words.some((word) => word.text.startsWith('l')) ? GUESS : atMost);
}

function splitName(words: Word[]): [first: ScannedField, last: ScannedField] {
  const names = words.filter((word) => !/^(mrs?|ms|miss|mx|dr)\.?$/i.test(word.text));
  const comma = names.findIndex((word) => word.text.endsWith(',')) + 1;
  if (comma > 0) return [writtenName(names.slice(comma)), writtenName(names.slice(0, comma))];

  // Nothing on the paper says where "Mary Ann van Dyke" divides.
  const atMost = names.length > 2 ? GUESS : 1;
  return [writtenName(names.slice(0, 1), atMost), writtenName(names.slice(1), atMost)];
}

/** A printed choice counts only when it is ticked or ringed. */
function chosen(words: Word[], marks: Mark[]): ScannedField {
  const options = words.filter((word) => /^\W*(yes|no|y|n)\W*$/i.test(word.text));
  const nearby = marks.filter((mark) =>
    options.some((option) => Math.abs(middle(mark) - middle(option)) < 25),
  );
  if (nearby.length === 0) {
    // A lone word is a written answer, unless a scribble hid the other half of "Yes / No".
    const lone = written(words, GUESS);
    return /\by(es)?\W+no?\b/i.test(lone.value) ? written([]) : lone;
  }

  const boxesLead = nearby.some((mark) => options.every((option) => mark.x0 < option.x0));
  const picked = nearby.flatMap((mark) => {
    if (mark.kind === 'empty_box') return [];
    const gap = (option: Word): number => {
      if (mark.kind === 'ring') return Math.abs(option.x0 + option.x1 - mark.x0 - mark.x1) / 2;
      return Math.abs(boxesLead ? option.x0 - mark.x1 : mark.x0 - option.x1);
    };
    return (
      minBy(
        options.filter((option) => gap(option) < 50),
        gap,
      ) ?? []
    );
  });
  const { value } = written(picked);
  return { value, confidence: picked.length === 1 && options.length === 2 ? MARK_SEEN : GUESS };
}

function readingsOf({ meaning, answer }: Entry, marks: Mark[]): [string, ScannedField][] {
  if (typeof meaning === 'object') {
    if (meaning.type === 'yes_no') return [[meaning.key, chosen(answer, marks)]];
    return [[meaning.key, (meaning.type === 'signature_name' ? writtenName : written)(answer)]];
  }
  if (meaning === 'phone' || meaning === 'email') return [[meaning, written(answer)]];
  if (meaning !== 'full_name') return [[meaning, writtenName(answer)]];
  const [first, last] = splitName(answer);
  return [
    ['first_name', first],
    ['last_name', last],
  ];
}

/** Gives each question, and each of the client's details, the answer at its label. */
export function findAnswers(page: PageContent, questions: readonly Question[]): Readings {
  const labels = labelsFor(questions);
  const readings: Readings = new Map();
  let otherPerson: string | null = null;

  for (const entry of findEntries(page.words, labels)) {
    let { meaning } = entry;
    if (meaning === 'other_person' || OTHER_PERSON.test(entry.label)) {
      otherPerson = entry.label.replace(/ (name|details)\W*$/i, '');
    } else if (meaning === 'own_details') {
      otherPerson = null;
    } else if (otherPerson !== null && typeof meaning === 'string') {
      // "Phone" under "Emergency contact" can only answer "Emergency contact phone".
      const detail = meaning.replace('full_', '');
      meaning = matchLabel([`${otherPerson} ${detail}`], labels)?.meaning ?? 'unwanted';
    }
    if (meaning === 'other_person' || meaning === 'own_details' || meaning === 'unwanted') continue;

    for (const [key, reading] of readingsOf({ ...entry, meaning }, page.marks)) {
      // A "Surname" line says more than the "Name" line before it.
      const wins = !readings.get(key)?.value || (meaning === 'last_name' && reading.value !== '');
      if (wins) readings.set(key, reading);
    }
  }
  return readings;
}
