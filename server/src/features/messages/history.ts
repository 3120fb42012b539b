import {
  type BatchSummary,
  type Client,
  type DeliveryStatus,
  fullName,
  type MessageBatch,
  type MessageDelivery,
  type Page,
  type PageQuery,
  reach,
} from '@studio/core';
import { countBy, groupBy, keyBy } from 'lodash-es';

import { pageOf } from '../../db/paging';
import { requireRow } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { DeliveryRow } from '../../db/tables/messages';
import { WHY_NOT_SENT } from './audience';

const NONE: Record<DeliveryStatus, number> = { queued: 0, sent: 0, delivered: 0, failed: 0 };

/** A queued delivery follows the client's details and consent as they are now. */
function deliveryView(delivery: DeliveryRow, client: Client): MessageDelivery {
  const view = { ...delivery, name: fullName(client), to: delivery.address };
  if (delivery.status !== 'queued') return view;
  const contact = reach(client, delivery.channel);
  return 'to' in contact
    ? { ...view, to: contact.to }
    : { ...view, to: null, error: WHY_NOT_SENT[contact.reason] };
}

export async function getBatch(scope: Scope, id: string): Promise<MessageBatch> {
  const batch = await requireRow(scope, 'message_batches', id, 'message');
  const ofBatch = scope.db.selectFrom('message_deliveries').where('batch_id', '=', id);
  const deliveryTo = keyBy(await ofBatch.selectAll().execute(), 'client_id');
  const clients = await scope.db
    .selectFrom('clients')
    .selectAll()
    .where('id', 'in', ofBatch.select('client_id'))
    .orderBy('sort_name')
    .orderBy('id')
    .execute();
  const deliveries = clients.flatMap((client) => {
    const delivery = deliveryTo[client.id];
    return delivery ? deliveryView(delivery, client) : [];
  });
  return { ...batch, deliveries, counts: { ...NONE, ...countBy(deliveries, 'status') } };
}

export async function listBatches(scope: Scope, query: PageQuery): Promise<Page<BatchSummary>> {
  const order = { by: ['created_at', 'id'], descending: true };
  const batches = scope.db.selectFrom('message_batches').selectAll();
  const { items, next_cursor } = await pageOf(batches, query, order, (batch) => batch);
  if (items.length === 0) return { items: [], next_cursor };

  const tallies = await scope.db
    .selectFrom('message_deliveries')
    .select(['batch_id', 'status', (eb) => eb.fn.countAll<number>().as('count')])
    .where(
      'batch_id',
      'in',
      items.map(({ id }) => id),
    )
    .groupBy(['batch_id', 'status'])
    .execute();
  const talliesOf = groupBy(tallies, 'batch_id');
  return {
    next_cursor,
    items: items.map((batch) => {
      const counts = { ...NONE };
      for (const { status, count } of talliesOf[batch.id] ?? []) counts[status] = count;
      return { ...batch, counts };
    }),
  };
}
