import { field } from '@studio/core';
import { z } from 'zod';

import type { Store } from '../../db/store';
import { notFound } from '../../refusal';

export const deliveryReport = z.object({
  id: field.id,
  status: field.choice(['delivered', 'failed']),
  provider_id: field.line(200).nullish(),
  error: field.line(500).nullish(),
});
export type DeliveryReport = z.output<typeof deliveryReport>;

/** A gateway's first report stands; a repeat succeeds and changes nothing. */
export async function recordReport(store: Store, report: DeliveryReport): Promise<void> {
  const { id, status, provider_id, error } = report;
  const { studio_id } = await store.shared
    .selectFrom('message_deliveries')
    .select('studio_id')
    .where('id', '=', id)
    .where('attempts', '>', 0)
    .executeTakeFirstOrThrow(() => notFound('delivery'));
  await store.write(studio_id, ({ db }) =>
    db
      .updateTable('message_deliveries')
      .set({
        status,
        provider_id: provider_id ?? undefined,
        error: status === 'failed' ? (error ?? 'The gateway could not deliver it.') : null,
        due_at: null,
      })
      .where('id', '=', id)
      .where('status', 'in', ['queued', 'sent'])
      .execute(),
  );
}
