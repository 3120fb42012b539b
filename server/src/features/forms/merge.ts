import type { Scope } from '../../db/store';

export async function moveAnswers(scope: Scope, fromId: string, toId: string): Promise<void> {
  for (const table of ['form_responses', 'personal_links'] as const) {
    await scope.db
      .updateTable(table)
      .set({ client_id: toId })
      .where('client_id', '=', fromId)
      .execute();
  }
}
