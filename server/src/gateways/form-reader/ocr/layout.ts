import { sortBy, takeWhile } from 'lodash-es';

import type { Box } from './bitmap';
import type { Word } from './engine';
import { type Label, matchLabel } from './labels';

/** A printed label, and the words written beside or under it. */
export interface Entry {
  meaning: Label['meaning'];
  label: string;
  answer: Word[];
}

interface Placed extends Word {
  row: number;
  /** First in its row, or well apart from the word before. */
  apart: boolean;
}

interface Span {
  meaning: Label['meaning'];
  words: Placed[];
}

// In pixels.
const SAME_ROW = 19;
const COLUMN_GAP = 40;
const FURTHEST_BELOW = 100;

const MAX_LABEL_WORDS = 40;
const LIST_NUMBER = /^\d\d?[.)]$/;

export function middle(box: Box): number {
  return (box.y0 + box.y1) / 2;
}

/** Drops what is left of dotted lines and borders, and parts a label from an answer it touches. */
function tidy(word: Word): Word[] {
  return word.text
    .replace(/[.…]{2,}|…|_{2,}|^[_|]+|[_|]+$/g, ' ')
    .split(/ |(?<=\p{L}:)/u)
    .filter(
      (text) => /[\p{L}\p{N}@&+]/u.test(text) || (/[-/:]/.test(text) && word.confidence > 0.7),
    )
    .map((text) => ({ ...word, text }));
}

function inReadingOrder(words: Word[]): Placed[] {
  const rows: Word[][] = [];
  let previous = -Infinity;
  for (const word of sortBy(words.flatMap(tidy), middle)) {
    if (middle(word) - previous > SAME_ROW) rows.push([]);
    rows.at(-1)?.push(word);
    previous = middle(word);
  }
  return rows.flatMap((inRow, row) =>
    sortBy(inRow, 'x0')
      .filter((word, at) => at > 0 || !LIST_NUMBER.test(word.text) || inRow.length === 1)
      .map((word, at, sorted) => ({
        ...word,
        row,
        apart: word.x0 - (sorted[at - 1]?.x1 ?? -Infinity) > COLUMN_GAP,
      })),
  );
}

function textOf(words: Word[]): string {
  return words.map((word) => word.text).join(' ');
}

/** The label that `words` begin with, known or only told by its colon. */
function labelAt(words: Placed[], labels: Label[]): Span | null {
  const [first] = words;
  const phrase = takeWhile(words, (word, at) => at === 0 || !word.apart);
  const toColon = phrase.findIndex((word) => /[:?]$/.test(word.text)) + 1;
  const texts = words.map((word) => word.text);
  const inRow = words.filter((word) => word.row === first?.row).length;
  let match = matchLabel(first?.apart ? texts : texts.slice(0, toColon), labels);
  // Only a question is long enough to wrap.
  if (match && match.wordCount > inRow && typeof match.meaning === 'string') {
    match = matchLabel(texts.slice(0, inRow), labels);
  }

  if (!match) {
    return first?.apart && toColon > 0
      ? { meaning: 'unwanted', words: words.slice(0, toColon) }
      : null;
  }
  // A long label also matches, less well, with the answer before it stuck on.
  if ((matchLabel(texts.slice(1), labels)?.score ?? 0) > match.score) return null;

  // "Name (please print):" is still the name. "Name of doctor:" is something else.
  const rest = textOf(words.slice(match.wordCount));
  const hint = /^(\([^)]*\)|:)\S*/.exec(rest)?.[0];
  if (hint) return { ...match, words: words.slice(0, match.wordCount + hint.split(' ').length) };
  if (toColon > match.wordCount) {
    const meaning = match.meaning === 'other_person' ? match.meaning : 'unwanted';
    return { meaning, words: words.slice(0, toColon) };
  }
  return { ...match, words: words.slice(0, match.wordCount) };
}

function findLabels(words: Placed[], labels: Label[]): Span[] {
  const spans: Span[] = [];
  for (let at = 0; at < words.length;) {
    const span = labelAt(words.slice(at, at + MAX_LABEL_WORDS), labels);
    if (span) spans.push(span);
    at += span?.words.length ?? 1;
  }
  return spans;
}

function answerTo(span: Span, words: Placed[], printed: Set<Placed>): Word[] {
  const [first, last] = [span.words[0], span.words.at(-1)];
  if (!first || !last) return [];
  const isAnswer = (word: Placed): boolean => !printed.has(word);

  const after = words.slice(words.indexOf(last) + 1).filter((word) => word.row === last.row);
  const beside = takeWhile(after, isAnswer);
  if (beside.length > 0) return beside;

  const columnEnd = after[0]?.x0 ?? Infinity;
  const below = words.filter(
    (word) =>
      word.row === last.row + 1 &&
      middle(word) - middle(last) < FURTHEST_BELOW &&
      word.x0 > first.x0 - COLUMN_GAP &&
      word.x0 < columnEnd - COLUMN_GAP / 2,
  );
  return takeWhile(below, isAnswer);
}

export function findEntries(pageWords: Word[], labels: Label[]): Entry[] {
  const words = inReadingOrder(pageWords);
  const spans = findLabels(words, labels);
  const printed = new Set(spans.flatMap((span) => span.words));
  return spans.map((span) => ({
    meaning: span.meaning,
    label: textOf(span.words),
    answer: answerTo(span, words, printed),
  }));
}
