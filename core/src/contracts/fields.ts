import { z } from 'zod';

/** Rules for what callers send. The app's forms and the server check with the same ones. */

const REQUIRED = 'This is required.';
const UNSTORABLE = /[\0\p{Surrogate}]/u;

function anyText(): z.ZodString {
  return z.string({ error: (issue) => (issue.input == null ? REQUIRED : 'Enter this as text.') });
}

/** Free text that may run over several lines. */
export function paragraph(max: number): z.ZodString {
  return anyText()
    .trim()
    .max(max, `Use at most ${max} characters.`)
    .refine((value) => !UNSTORABLE.test(value), 'Remove the unreadable characters.');
}

/** One line of text, which may be empty. */
export function line(max: number): z.ZodString {
  return paragraph(max).overwrite((value) => value.replace(/\s+/g, ' '));
}

export function requiredLine(max: number): z.ZodString {
  return line(max).min(1, REQUIRED);
}

/** Null stands for an empty line, as callers often send it. */
export function blankable(text: z.ZodString): z.ZodType<string, string | null> {
  return text.nullable().transform((value) => value ?? '');
}

export function wholeNumber(min: number, max: number): z.ZodNumber {
  const error = `Enter a whole number from ${min} to ${max}.`;
  return z.number({ error }).int(error).min(min, error).max(max, error);
}

export function choice<const Values extends readonly [string, ...string[]]>(
  values: Values,
): z.ZodEnum<z.core.util.ToEnum<Values[number]>> {
  return z.enum(values, { error: `Choose one of: ${values.join(', ')}.` });
}

export const id = z.guid({ error: 'Give an id (a UUID).' }).toLowerCase();

export const MAX_CLIENTS_AT_ONCE = 5000;

export const clientIds = z
  .array(id, { error: 'Give a list of client ids.' })
  .max(MAX_CLIENTS_AT_ONCE, `Choose at most ${MAX_CLIENTS_AT_ONCE} clients at once.`)
  .overwrite((ids) => [...new Set(ids)]);

export const flag = z.boolean({ error: 'Give true or false.' });

export const queryFlag = z.stringbool({ error: 'Give true or false.' });

export const anyDay = anyText().trim().check(z.iso.date('Enter a real date as YYYY-MM-DD.'));

export const day = anyDay.regex(/^20\d\d/, 'Enter a date between 2000 and 2099.');

export const wallTime = anyText()
  .trim()
  .overwrite((value) => value.replace(/^(\d\d?)[.:](\d\d)(:00)?$/, '$1:$2').replace(/^\d:/, '0$&'))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time such as 18:30.');

export const instant = z.iso
  .datetime({ offset: true, error: 'Give an ISO 8601 instant.' })
  .transform((value) => new Date(value).toISOString());

const EMAIL_PROBLEM = 'Enter an email address such as name@example.com.';

export const email = line(254)
  .overwrite((value) =>
    value
      .replace(/\p{Cf}/gu, '')
      .trim()
      .toLowerCase(),
  )
  .regex(/^[^\s@"<>(),;:\\]+@[^\s@"<>(),;:\\.]+(\.[^\s@"<>(),;:\\.]+)+$/, EMAIL_PROBLEM);

/** An email that may be left blank, which reads as null. */
export const optionalEmail = line(254)
  .nullable()
  .transform((value) => (value === '' ? null : value))
  .pipe(email.nullable());

/** As typed. `readMoney` reads it, once the studio's currency is known. */
export const typedMoney = z.union([z.string().max(40), z.number()], { error: 'Enter an amount.' });
export type TypedMoney = z.output<typeof typedMoney>;

export const MAX_PAGE = 500;

const PAGE_PROBLEM = `Give a whole number from 1 to ${MAX_PAGE}.`;

export const pageQuery = z.object({
  limit: z.coerce
    .number<number>({ error: PAGE_PROBLEM })
    .pipe(wholeNumber(1, MAX_PAGE))
    .default(100),
  cursor: z.string().max(2000).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

/** The body of an action with nothing to say, and the reply of one with nothing to tell. */
export const nothing = z.object({});
