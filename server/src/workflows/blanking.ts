import { addMs, DAY_MS, type Instant } from '@studio/core';
import { sql } from 'kysely';

import { requireRow } from '../db/rows';
import type { Scope, Store } from '../db/store';
import { storeClient } from '../features/clients/clients';
import { blankAnswersOf } from '../features/forms/responses';
import { blankMessagesTo } from '../features/messages/batches';

const KEPT_AFTER_DELETION_MS = 30 * DAY_MS;

async function blankClient(scope: Scope, id: string): Promise<void> {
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
  await blankMessagesTo(scope, id);
  await blankAnswersOf(scope, id);
}

/** Removes everything personal about clients deleted 30 days ago. Purchases and counts stay. */
export async function blankDeletedClients(store: Store, now: Instant): Promise<void> {
  const due = await store.shared
    .selectFrom('clients')
    .select(['studio_id', 'id'])
    .where('deleted_at', '<=', addMs(now, -KEPT_AFTER_DELETION_MS))
    .where('first_name', '<>', sql.lit(''))
    .execute();
  for (const { studio_id, id } of due)
    await store.write(studio_id, (scope) => blankClient(scope, id));
}
