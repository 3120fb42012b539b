import { groupBy, sortBy } from 'lodash-es';

import type { Scope } from '../../db/store';
import { releaseSeats } from '../seats/holds';
import { dropNotice } from './notices';

/** Where both asked for one place, the request that has waited longest stands for both. */
async function joinRequests(scope: Scope, clientIds: string[]): Promise<void> {
  const requests = await scope.db
    .selectFrom('signup_requests')
    .selectAll()
    .where('client_id', 'in', clientIds)
    .execute();
  const ranked = sortBy(requests, [({ status }) => status !== 'pending', 'requested_at']);
  const byPlace = groupBy(ranked, ({ session_id, class_id }) => session_id ?? class_id);
  for (const [stays, goes] of Object.values(byPlace)) {
    if (!stays || !goes) continue;
    await releaseSeats(scope, [goes.id]);
    await dropNotice(scope, goes.id);
    if (goes.status === 'pending') {
      await scope.db
        .updateTable('status_pages')
        .set({ request_id: stays.id })
        .where('request_id', '=', goes.id)
        .execute();
    }
    await scope.db.deleteFrom('signup_requests').where('id', '=', goes.id).execute();
  }
}

export async function moveRequests(scope: Scope, fromId: string, toId: string): Promise<void> {
  await joinRequests(scope, [fromId, toId]);
  await scope.db.deleteFrom('recent_submissions').where('client_id', '=', fromId).execute();
  for (const table of ['signup_requests', 'notices', 'client_changes'] as const) {
    await scope.db
      .updateTable(table)
      .set({ client_id: toId })
      .where('client_id', '=', fromId)
      .execute();
  }
}
