import { addMs, DAY_MS, type Instant } from '@studio/core';

import type { Scope, Store } from '../db/store';
import { blankDetails, clientsToBlank } from '../features/clients/deletion';
import { blankAnswersOf } from '../features/forms/responses';
import { blankMessagesTo } from '../features/messages/batches';

const KEPT_AFTER_DELETION_MS = 30 * DAY_MS;

async function blankClient(scope: Scope, id: string): Promise<void> {
  await blankDetails(scope, id);
  await blankMessagesTo(scope, id);
  await blankAnswersOf(scope, id);
}

/** Removes everything personal about clients deleted 30 days ago. Purchases and counts stay. */
export async function blankDeletedClients(store: Store, now: Instant): Promise<void> {
  const due = await clientsToBlank(store.shared, addMs(now, -KEPT_AFTER_DELETION_MS));
  for (const { studio_id, id } of due)
    await store.write(studio_id, (scope) => blankClient(scope, id));
}
