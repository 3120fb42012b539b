import { z } from 'zod';

import { line, paragraph } from '../contracts/fields';
import type { Answers, Question, QuestionType } from '../contracts/forms';
import { ambiguousFigure, closedUp, splitFigure } from './figures';
import { fold } from './search';
import { daysMeant } from './written-dates';

export const MAX_ANSWER_LENGTH = 2000;

type Answer = Answers[string];
type Reading = { answer: Answer } | { problem: string };

/** Past this, a number would no longer be stored exactly. */
const MAX_DIGITS = 15;

const YES_NO = new Map([
  ...['yes', 'y', 'true'].map((word) => [word, true] as const),
  ...['no', 'n', 'false'].map((word) => [word, false] as const),
]);

const UNANSWERED: Record<QuestionType, string> = {
  text: 'Answer this question.',
  number: 'Enter a number.',
  yes_no: 'Choose yes or no.',
  date: 'Enter a date.',
  signature_name: 'Type your name to sign.',
};

function readText(rule: z.ZodString, typed: string): Reading {
  const { data, error } = rule.safeParse(typed.replace(/\r\n?/g, '\n'));
  return data === undefined ? { problem: String(error.issues[0]?.message) } : { answer: data };
}

function readNumber(typed: string): Reading {
  const [, sign, figure] = /^([-−+]?)([.,]?\d[\d.,]*)$/.exec(closedUp(typed) ?? '') ?? [];
  const parts = figure === undefined ? null : splitFigure(figure, MAX_DIGITS);
  if (parts === null) return { problem: 'Enter a number such as 3 or 62.5.' };
  if (parts === 'ambiguous') return { problem: ambiguousFigure(String(figure)) };
  if (parts.join('').length > MAX_DIGITS) return { problem: `Use at most ${MAX_DIGITS} digits.` };
  const size = Number(parts.join('.'));
  return { answer: sign === '-' || sign === '−' ? 0 - size : size };
}

function readDate(typed: string): Reading {
  const [day, rival] = daysMeant(typed.normalize('NFKC'));
  if (day === undefined) return { problem: 'Enter a real date, such as 23 April 1990.' };
  if (rival === undefined) return { answer: day };
  return { problem: 'That date can be read two ways. Write it out, such as 3 April 1990.' };
}

function readYesNo(typed: string): Reading {
  const answer = YES_NO.get(fold(typed));
  return answer === undefined ? { problem: UNANSWERED.yes_no } : { answer };
}

const READERS: Record<QuestionType, (typed: string) => Reading> = {
  text: (typed) => readText(paragraph(MAX_ANSWER_LENGTH), typed),
  signature_name: (typed) => readText(line(160), typed),
  number: readNumber,
  date: readDate,
  yes_no: readYesNo,
};

/** Reads one answer as people type it. Null means that it was left blank. */
export function readAnswer(type: QuestionType, typed: unknown): Reading | null {
  if (typed == null) return null;
  const fits =
    typeof typed === 'string' ||
    typeof typed === 'number' ||
    (typeof typed === 'boolean' && type === 'yes_no');
  if (!fits) return { problem: UNANSWERED[type] };
  const text = String(typed);
  return fold(text) === '' ? null : READERS[type](text);
}

/**
 * Checks typed answers against a form's questions, and gives the clean ones. Blank answers and
 * unknown keys are left out. `onPaper` lets required questions be blank, as paper does.
 */
export function answersTo(
  questions: readonly Question[],
  { onPaper = false } = {},
): z.ZodType<Answers, Record<string, unknown>> {
  return z.record(z.string(), z.unknown()).transform((typed, context) => {
    const answers: Answers = {};
    for (const { key, type, required } of questions) {
      const missing = required && !onPaper ? { problem: UNANSWERED[type] } : null;
      const reading = readAnswer(type, typed[key]) ?? missing;
      if (reading === null) continue;
      if ('answer' in reading) answers[key] = reading.answer;
      else context.addIssue({ code: 'custom', path: [key], message: reading.problem });
    }
    return answers;
  });
}
