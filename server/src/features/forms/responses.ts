import type { FormResponse, FormResponseQuery, Page } from '@studio/core';

import { matching, requireReferences } from '../../db/filters';
import { pageOf } from '../../db/pages';
import type { Scope } from '../../db/store';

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
