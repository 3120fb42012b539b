import { field, isSameCopy } from '@studio/core';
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

const UNDELIVERED = 'It could not be delivered. Check their number, or tell them another way.';

/** A gateway's first report stands; a repeat succeeds and changes nothing. */
export async function recordReport(store: Store, report: DeliveryReport): Promise<void> {
  const { id, status, provider_id, error } = report;
  const { studio_id, batch_id, address, body } = await store.shared
    .selectFrom('message_deliveries')
    .selectAll()
    .where('id', '=', id)
    .where('attempts', '>', 0)
    .executeTakeFirstOrThrow(() => notFound('delivery'));
  await store.write(studio_id, async ({ db }) => {
    const alike = await db
      .selectFrom('message_deliveries')
      .select(['id', 'address as to', 'body'])
      .where((eb) => eb.and({ batch_id, body }))
      .where('address', '=', address)
      .execute();
    const sharers = alike.filter((other) => isSameCopy({ to: address, body }, other));
    await db
      .updateTable('message_deliveries')
      .set({
        status,
        provider_id: provider_id ?? undefined,
        error: status === 'failed' ? (error ?? UNDELIVERED) : null,
        due_at: null,
      })
      .where('id', 'in', [id, ...sharers.map((sharer) => sharer.id)])
      .where('status', 'in', ['queued', 'sent'])
      .execute();
  });
}
