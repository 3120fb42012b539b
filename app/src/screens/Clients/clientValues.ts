import {
  type Client,
  clientFields,
  daysMeant,
  formatPhone,
  type Question,
  type ScanDraft,
  spellOut,
} from '@studio/core';
import mapValues from 'lodash/mapValues';
import { z } from 'zod';

import type { ZodForm } from '../../components/editing';

export const clientValues = clientFields.extend({ answers: z.record(z.string(), z.unknown()) });
export type ClientValues = z.output<typeof clientValues>;
export type ClientValuesForm = ZodForm<z.input<typeof clientValues>, ClientValues>;

export function hasAnswers({ answers }: ClientValues): boolean {
  return Object.values(answers).some((answer) => answer !== null);
}

interface Start {
  country: string;
  questions: Question[];
  client?: Client;
  draft?: ScanDraft['fields'];
}

/** A scanned date names its month, so that a swapped day and month is plain to see. */
function shownAnswer({ type }: Question, scanned = ''): string {
  const [day] = type === 'date' ? daysMeant(scanned) : [];
  return day === scanned ? spellOut(day) : scanned;
}

/** What the client form starts with: the saved client, what a scan read, or blanks. */
export function startingValues({
  country,
  questions,
  client,
  draft,
}: Start): z.input<typeof clientValues> {
  const scanned: Partial<Record<string, string>> = mapValues(draft, ({ value }) => value);
  return {
    first_name: client?.first_name ?? scanned.first_name ?? '',
    last_name: client?.last_name ?? scanned.last_name ?? '',
    phone: formatPhone(client?.phone ?? scanned.phone ?? '', country),
    email: client?.email ?? scanned.email ?? '',
    sms_opt_in: client?.sms_opt_in ?? false,
    email_opt_in: client?.email_opt_in ?? false,
    whatsapp_opt_in: client?.whatsapp_opt_in ?? false,
    tags: client?.tags ?? [],
    notes: client?.notes ?? '',
    answers: Object.fromEntries(
      questions.map((question) => [question.key, shownAnswer(question, scanned[question.key])]),
    ),
  };
}
