import type { Instant } from '@studio/core';
import { sql } from 'kysely';

import { requireRow } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { Db } from '../../db/tables';
import { storeClient } from './clients';

export async function markDeleted(scope: Scope, ids: readonly string[]): Promise<void> {
  await scope.db
    .updateTable('clients')
    .set({ deleted_at: scope.now })
    .where('id', 'in', ids)
    .where('deleted_at', 'is', null)
    .execute();
}

/** In every studio, those deleted by then who still have a name. */
export function clientsToBlank(
  shared: Db,
  deletedBy: Instant,
): Promise<{ studio_id: string; id: string }[]> {
  return shared
    .selectFrom('clients')
    .select(['studio_id', 'id'])
    .where('deleted_at', '<=', deletedBy)
    .where('first_name', '<>', sql.lit(''))
    .execute();
}

export async function blankDetails(scope: Scope, id: string): Promise<void> {
  await storeClient(scope, await requireRow(scope, 'clients', id, 'client'), {
    first_name: '',
    last_name: '',
    phone: null,
    email: null,
    pending_phone: null,
    pending_email: null,
    notes: '',
    tags: [],
  });
}
