import {
  type Alert,
  type AlertQuery,
  canBeFlagged,
  type ClientAlert,
  distinctAlerts,
  type FormResponse,
  type Page,
  type Question,
  raisesAlert,
} from '@studio/core';
import type { SelectQueryBuilder } from 'kysely';
import { difference, groupBy, mapValues } from 'lodash-es';

import { matching, requireReferences } from '../../db/filters';
import { pageOf } from '../../db/paging';
import { insertRows } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { Row, Tables } from '../../db/tables';
import type { FormRow } from '../../db/tables/clients';
import { findClient } from '../clients/clients';

type Answered = Pick<FormResponse, 'id' | 'fields' | 'answers'>;
type StandingAlert = Row<'alerts'> & Pick<FormResponse, 'client_id' | 'submitted_at'>;

const ORDER = ['submitted_at', 'response_id', 'question_key'] as const;

function flaggedKeys(questions: readonly Question[]): string[] {
  return questions.filter(({ flag }) => flag).map(({ key }) => key);
}

function alertsIn(
  { id, fields, answers }: Answered,
  keys: readonly string[],
): Omit<Row<'alerts'>, 'studio_id' | 'dismissed_at'>[] {
  return fields.flatMap(({ key, label, type }) => {
    const answer = answers[key];
    return keys.includes(key) && canBeFlagged(type) && raisesAlert(answer)
      ? { response_id: id, question_key: key, label, words: answer === true ? null : answer }
      : [];
  });
}

export function raiseAlerts(scope: Scope, response: Answered): Promise<void> {
  return insertRows(scope, 'alerts', alertsIn(response, flaggedKeys(response.fields)));
}

/** A flag covers the answers already given. Taking a question off the form leaves its alerts. */
export async function followFlags(scope: Scope, before: FormRow, after: FormRow): Promise<void> {
  const responses = scope.db.selectFrom('form_responses').where('form_id', '=', after.id);
  const ofForm = responses.select('id');
  const unflagged = after.fields.filter(({ flag }) => !flag).map(({ key }) => key);
  if (unflagged.length > 0) {
    await scope.db
      .deleteFrom('alerts')
      .where('response_id', 'in', ofForm)
      .where('question_key', 'in', unflagged)
      .where('dismissed_at', 'is', null)
      .execute();
  }

  const added = difference(flaggedKeys(after.fields), flaggedKeys(before.fields));
  if (added.length === 0) return;
  const earlier = await scope.db
    .selectFrom('alerts')
    .select(['response_id', 'question_key'])
    .where('response_id', 'in', ofForm)
    .execute();
  const known = new Set(earlier.map((each) => each.response_id + each.question_key));
  const raised = (await responses.select(['id', 'fields', 'answers']).execute())
    .flatMap((response) => alertsIn(response, added))
    .filter((each) => !known.has(each.response_id + each.question_key));
  await insertRows(scope, 'alerts', raised);
}

function standingAlerts(
  scope: Scope,
): SelectQueryBuilder<Tables, 'alerts' | 'form_responses', StandingAlert> {
  return scope.db
    .selectFrom('form_responses')
    .innerJoin('alerts', 'alerts.response_id', 'form_responses.id')
    .selectAll('alerts')
    .select(['client_id', 'submitted_at'])
    .where('dismissed_at', 'is', null);
}

function alertView({ label, words }: StandingAlert): Alert {
  return { label, answer: words ?? true };
}

/** By client, oldest first. */
export async function alertsOf(
  scope: Scope,
  clientIds: readonly string[],
): Promise<Record<string, Alert[] | undefined>> {
  const query = standingAlerts(scope).where('client_id', 'in', clientIds);
  const rows = await ORDER.reduce((ordered, column) => ordered.orderBy(column), query).execute();
  return mapValues(groupBy(rows, 'client_id'), (own) => distinctAlerts(own.map(alertView)));
}

export async function listAlerts(scope: Scope, query: AlertQuery): Promise<Page<ClientAlert>> {
  await requireReferences(scope, query);
  const alerts = matching(standingAlerts(scope), { client_id: query.client_id }).where((eb) => {
    const client = eb.selectFrom('clients').whereRef('clients.id', '=', 'client_id');
    return eb(client.select('deleted_at'), 'is', null);
  });
  return pageOf(alerts, query, { by: ORDER }, (row) => ({
    ...alertView(row),
    client_id: row.client_id,
  }));
}

function responsesOf(
  scope: Scope,
  clientId: string,
): SelectQueryBuilder<Tables, 'form_responses', { id: string }> {
  return scope.db.selectFrom('form_responses').select('id').where('client_id', '=', clientId);
}

export async function dismissAlert(scope: Scope, clientId: string, alert: Alert): Promise<void> {
  await findClient(scope, clientId);
  if (alert.answer === false) return;
  await scope.db
    .updateTable('alerts')
    .set({ dismissed_at: scope.now })
    .where('response_id', 'in', responsesOf(scope, clientId))
    .where('dismissed_at', 'is', null)
    .where('label', '=', alert.label)
    .where((eb) =>
      typeof alert.answer === 'string' ? eb('words', '=', alert.answer) : eb('words', 'is', null),
    )
    .execute();
}

export async function eraseAlerts(scope: Scope, clientId: string): Promise<void> {
  const responses = responsesOf(scope, clientId);
  await scope.db.deleteFrom('alerts').where('response_id', 'in', responses).execute();
}
