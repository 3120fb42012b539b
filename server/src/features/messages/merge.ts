import type { Scope } from '../../db/store';

/** An old email's unsubscribe link then works for the client who stays. */
export async function moveMessages(scope: Scope, fromId: string, toId: string): Promise<void> {
  await scope.db
    .updateTable('message_deliveries')
    .set({ client_id: toId })
    .where('client_id', '=', fromId)
    .execute();
}
