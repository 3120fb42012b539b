import {
  addMs,
  type Answers,
  answersTo,
  fold,
  type Instant,
  MINUTE_MS,
  normalisePhone,
  PHONE_PROBLEM,
  type Submission,
  submission,
} from '@studio/core';
import { isEmpty, pick } from 'lodash-es';
import { z } from 'zod';

import type { Scope } from '../../db/store';
import type { Db } from '../../db/tables';
import type { ClientRow, FormRow } from '../../db/tables/clients';
import { conflict, invalid } from '../../refusal';
import { sha256 } from '../../secrets';
import { countAddition, forgetOldAdditions, requireRoomFor } from './address-limit';
import { hasWish, requireOpenPlace } from './open-places';
import { askAgainByForm, askByForm } from './form-requests';
import { linkHolder } from '../forms/personal-links';
import { problemsIn, storeResponse } from '../forms/responses';
import { hasFirstName, type Person, register, updateKnown } from './self-registration';

const DOUBLE_SUBMIT_MS = 10 * MINUTE_MS;

export const LINK_EXPIRED = 'Your personal link has expired.';

const ANOTHER_NAME =
  'The link was sent to someone with another first name. Choose Yes to correct the name, or No if this is for someone else.';

type Problems = Record<string, string>;

/** What the caller knows beside the body. */
export interface Circumstances {
  /** The network address that it came from. */
  address?: string;
  /** Problems that the caller has found. */
  found?: Problems;
  /** What another first name on a personal link means. By default, another person. */
  otherName?: 'ask' | 'correction';
}

interface Filled extends Pick<Submission, 'session_id' | 'class_id' | 'token' | 'visit'> {
  person: Person;
  answers: Answers;
}

/** Finds every problem at once, so that the page can show them together. */
function readSubmission(scope: Scope, form: FormRow, body: unknown, found: Problems): Filled {
  const details = submission.safeParse(body);
  const typed = z
    .object({ phone: z.unknown(), answers: z.unknown() })
    .partial()
    .safeParse(body).data;
  const answers = answersTo(form.fields).safeParse(typed?.answers ?? {});
  const typedPhone = submission.shape.phone.safeParse(typed?.phone).data ?? '';
  const phone = normalisePhone(typedPhone, scope.studio.country);
  const problems = {
    ...found,
    ...(fold(typedPhone) !== '' && phone === null && { phone: PHONE_PROBLEM }),
    ...problemsIn(answers.error, 'answers'),
    ...problemsIn(details.error),
  };
  if (!details.success || !answers.success || !isEmpty(problems)) throw invalid(problems);

  const { first_name, last_name = '', email = null, ...rest } = details.data;
  const more = pick(rest, 'sms_opt_in', 'email_opt_in', 'whatsapp_opt_in', 'guardian');
  const person = { first_name, last_name, phone, email, ...more };
  return { ...rest, person, answers: answers.data };
}

/** With no phone or email to go by, only the visit tells two people of one name apart. */
function fingerprintOf(form: FormRow, filled: Filled): string {
  const { person, answers, session_id, class_id, token, visit } = filled;
  const anonymous = person.phone === null && person.email === null;
  const parts = [form.id, person, answers, session_id, class_id, token, anonymous ? visit : null];
  return sha256(JSON.stringify(parts));
}

/** The client who has just sent the very same, if one has. */
function justSentBy(scope: Scope, fingerprint: string): Promise<{ id: string } | undefined> {
  return scope.db
    .selectFrom('recent_submissions')
    .innerJoin('clients', 'clients.id', 'recent_submissions.client_id')
    .select('clients.id')
    .where('fingerprint', '=', fingerprint)
    .where('expires_at', '>', scope.now)
    .where('deleted_at', 'is', null)
    .executeTakeFirst();
}

async function remember(scope: Scope, clientId: string, fingerprint: string): Promise<void> {
  const latest = { fingerprint, expires_at: addMs(scope.now, DOUBLE_SUBMIT_MS) };
  await scope.db
    .insertInto('recent_submissions')
    .values({ ...latest, client_id: clientId })
    .onConflict((clash) => clash.columns(['studio_id', 'client_id']).doUpdateSet(latest))
    .execute();
}

/** The client whose personal link this is, unless it was filled in for someone else. */
async function holderOf(
  scope: Scope,
  form: FormRow,
  { token, person }: Filled,
  { otherName }: Circumstances,
): Promise<ClientRow | undefined> {
  if (!token) return undefined;
  const holder = await linkHolder(scope, form, token);
  if (!holder) throw invalid({ token: LINK_EXPIRED });
  if (hasFirstName(holder, person) || otherName === 'correction') return holder;
  if (otherName === 'ask') throw invalid({ same_person: ANOTHER_NAME });
  return undefined;
}

/**
 * Gives the path of a status page, if a place was asked for. It tells nothing, and refuses nothing,
 * that depends on whether the person is known.
 */
export async function submitForm(
  scope: Scope,
  form: FormRow,
  body: unknown,
  circumstances: Circumstances = {},
): Promise<string | undefined> {
  const { address, found = {} } = circumstances;
  if (form.closed_at !== null) throw conflict('form_closed', 'This form is closed.');
  if (address) await requireRoomFor(scope, address);
  const filled = readSubmission(scope, form, body, found);
  const holder = await holderOf(scope, form, filled, circumstances);
  const offer = hasWish(filled) ? await requireOpenPlace(scope, filled) : undefined;
  const fingerprint = fingerprintOf(form, filled);
  const repeater = await justSentBy(scope, fingerprint);
  if (repeater) return offer && askAgainByForm(scope, repeater.id, offer);

  const known = await updateKnown(scope, filled.person, holder);
  const client = known ?? (await register(scope, filled.person));
  if (!known && address) await countAddition(scope, address);
  await storeResponse(scope, form, client.id, filled.answers);
  await remember(scope, client.id, fingerprint);
  return offer && askByForm(scope, client.id, offer);
}

export async function forgetExpiredFormKeys(db: Db, now: Instant): Promise<void> {
  await forgetOldAdditions(db, now);
  for (const table of ['personal_links', 'recent_submissions', 'status_pages'] as const) {
    await db.deleteFrom(table).where('expires_at', '<=', now).execute();
  }
}
