import { randomUUID } from 'node:crypto';

import {
  type Answers,
  answersTo,
  type FormResponse,
  type FormResponseQuery,
  type NewResponse,
  type Page,
} from '@studio/core';
import type { z } from 'zod';

import { matching, requireReferences } from '../../db/filters';
import { pageOf } from '../../db/paging';
import { requireRow } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { FormRow } from '../../db/tables/clients';
import { invalid } from '../../refusal';
import { findClient } from '../clients/clients';
import { eraseAlerts, raiseAlerts } from './alerts';
import { findForm } from './forms';

export async function listResponses(
  scope: Scope,
  query: FormResponseQuery,
): Promise<Page<FormResponse>> {
  await requireReferences(scope, query);
  const responses = matching(scope.db.selectFrom('form_responses').selectAll(), {
    client_id: query.client_id,
  });
  return pageOf(responses, query, { by: ['submitted_at', 'id'], descending: true }, (row) => row);
}

/** The first problem with each field, named as `email` or `answers.injuries`. */
export function problemsIn(
  error: z.ZodError | undefined,
  ...within: string[]
): Record<string, string> {
  const problems: Record<string, string> = {};
  for (const { path, message } of error?.issues ?? []) {
    problems[[...within, ...path].join('.') || 'body'] ??= message;
  }
  return problems;
}

export async function storeResponse(
  scope: Scope,
  form: FormRow,
  clientId: string,
  answers: Answers,
): Promise<FormResponse> {
  const response = await scope.db
    .insertInto('form_responses')
    .values({
      id: randomUUID(),
      form_id: form.id,
      client_id: clientId,
      title: form.title,
      fields: form.fields,
      answers,
      submitted_at: scope.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await raiseAlerts(scope, response);
  return response;
}

export async function deleteResponse(scope: Scope, id: string): Promise<void> {
  await requireRow(scope, 'form_responses', id, 'response');
  await scope.db.deleteFrom('form_responses').where('id', '=', id).execute();
}

export async function moveResponse(
  scope: Scope,
  id: string,
  clientId: string,
): Promise<FormResponse> {
  const response = await requireRow(scope, 'form_responses', id, 'response');
  const { id: client_id } = await findClient(scope, clientId);
  await scope.db.updateTable('form_responses').set({ client_id }).where('id', '=', id).execute();
  return { ...response, client_id };
}

export async function blankAnswersOf(scope: Scope, clientId: string): Promise<void> {
  await eraseAlerts(scope, clientId);
  await scope.db
    .updateTable('form_responses')
    .set({ answers: {} })
    .where('client_id', '=', clientId)
    .execute();
}

export async function savePaperAnswers(scope: Scope, input: NewResponse): Promise<FormResponse> {
  const form = await findForm(scope, input.form_id);
  await findClient(scope, input.client_id);
  const read = answersTo(form.fields, { onPaper: true }).safeParse(input.answers);
  if (!read.success) throw invalid(problemsIn(read.error, 'answers'));
  return storeResponse(scope, form, input.client_id, read.data);
}
