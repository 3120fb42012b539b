import { randomUUID } from 'node:crypto';

import {
  canBeFlagged,
  type Form,
  type FormChanges,
  type NewForm,
  type Page,
  type PageQuery,
  type Question,
} from '@studio/core';

import { pageOf } from '../../db/paging';
import { hasRows, isRepeat, requireRoom, requireRow } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { Db } from '../../db/tables';
import type { StudioRow } from '../../db/tables/accounts';
import type { FormRow } from '../../db/tables/clients';
import { conflict, invalid } from '../../refusal';
import { newSlug } from '../../secrets';
import { followFlags } from './alerts';

const MAX_FORMS = 100;

export function formView(form: FormRow, publicUrl: string): Form {
  return { ...form, open: form.closed_at === null, url: `${publicUrl}/f/${form.slug}` };
}

export function findForm(scope: Scope, id: string): Promise<FormRow> {
  return requireRow(scope, 'forms', id, 'form');
}

export interface HostedForm {
  studio: StudioRow;
  form: FormRow;
}

/** The form behind a share link, whichever studio it belongs to. */
export async function formAt(shared: Db, typedSlug: string): Promise<HostedForm | undefined> {
  const slug = typedSlug.toLowerCase();
  // PostgreSQL fails on some characters rather than finding nothing.
  if (!/^\w+$/.test(slug)) return undefined;
  const form = await shared
    .selectFrom('forms')
    .selectAll()
    .where('slug', '=', slug)
    .executeTakeFirst();
  if (!form) return undefined;
  const studio = await shared
    .selectFrom('studios')
    .selectAll()
    .where('id', '=', form.studio_id)
    .executeTakeFirst();
  return studio && { studio, form };
}

/** An open one for preference. */
export function oldestForm(scope: Scope, kind: Form['kind']): Promise<FormRow | undefined> {
  return scope.db
    .selectFrom('forms')
    .selectAll()
    .where('kind', '=', kind)
    .orderBy((eb) => eb('closed_at', 'is not', null))
    .orderBy('created_at')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
}

export function listForms(scope: Scope, query: PageQuery, publicUrl: string): Promise<Page<Form>> {
  const forms = scope.db.selectFrom('forms').selectAll();
  return pageOf(forms, query, { by: ['created_at', 'id'] }, (form) => formView(form, publicUrl));
}

function checkFlags(questions: readonly Question[]): void {
  const index = questions.findIndex(({ flag, type }) => flag && !canBeFlagged(type));
  if (index < 0) return;
  throw invalid({ [`fields.${index}.flag`]: 'Only a yes/no or text question can be flagged.' });
}

export async function createForm(
  scope: Scope,
  { open = true, ...input }: NewForm,
): Promise<FormRow> {
  checkFlags(input.fields);
  const id = input.id ?? randomUUID();
  if (!(await isRepeat(scope, 'forms', input.id, input))) {
    await requireRoom(scope.db.selectFrom('forms'), { limit: MAX_FORMS, of: 'forms' });
    await scope.db
      .insertInto('forms')
      .values({
        ...input,
        id,
        slug: newSlug(),
        created_at: scope.now,
        closed_at: open ? null : scope.now,
      })
      .execute();
  }
  return findForm(scope, id);
}

async function requireSignupForm(scope: Scope): Promise<void> {
  if (await hasRows(scope.db.selectFrom('forms').where('kind', '=', 'signup'))) return;
  throw conflict(
    'last_signup_form',
    'The public schedule needs a sign-up form. Make another one first.',
  );
}

function keepingFlag(question: Question, before: FormRow): Question {
  const wasFlagged = before.fields.some(({ key, flag }) => key === question.key && flag);
  return question.flag === undefined && wasFlagged && canBeFlagged(question.type)
    ? { ...question, flag: true }
    : question;
}

export async function updateForm(
  scope: Scope,
  id: string,
  { open, ...changes }: FormChanges,
): Promise<FormRow> {
  const before = await findForm(scope, id);
  const fields = (changes.fields ?? before.fields).map((each) => keepingFlag(each, before));
  checkFlags(fields);
  await scope.db
    .updateTable('forms')
    .set({ ...changes, fields, ...(open !== undefined && { closed_at: open ? null : scope.now }) })
    .where('id', '=', id)
    .execute();
  await requireSignupForm(scope);
  const after = await findForm(scope, id);
  await followFlags(scope, before, after);
  return after;
}

export async function deleteForm(scope: Scope, id: string): Promise<void> {
  await findForm(scope, id);
  await scope.db.deleteFrom('forms').where('id', '=', id).execute();
  await requireSignupForm(scope);
}
