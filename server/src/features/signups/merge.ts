import { groupBy, sortBy } from 'lodash-es';

import type { Scope } from '../../db/store';
import { endRequest, pendingFrom } from './outcomes';

/** Where both asked for one place, an offer stands for both, or else the older request. */
async function joinRequests(scope: Scope, clientIds: string[]): Promise<void> {
  const ranked = sortBy(await pendingFrom(scope, clientIds), 'offered_at', 'requested_at');
  const byPlace = groupBy(ranked, ({ session_id, class_id }) => session_id ?? class_id);
  for (const [stays, goes] of Object.values(byPlace)) {
    if (stays) scope.roomChanged.add(stays.class_id);
    if (!stays || !goes) continue;
    // First, so that its status page does not turn to "not booked".
    await scope.db
      .updateTable('status_pages')
      .set({ request_id: stays.id })
      .where('request_id', '=', goes.id)
      .execute();
    await endRequest(scope, goes, { status: 'declined', reason: 'instructor' });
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
