import type { Scope } from '../../db/store';

/** An old email's unsubscribe link then works for the client who stays. */
export async function moveMessages(scope: Scope, fromId: string, toId: string): Promise<void> {
  for (const table of ['message_deliveries', 'message_exclusions'] as const) {
    await scope.db
      .updateTable(table)
      .set({ client_id: toId })
      .where('client_id', '=', fromId)
      .execute();
  }
}
