import {
  type BatchSummary,
  type Client,
  type DeliveryStatus,
  fullName,
  type MessageBatch,
  type MessageDelivery,
  type Page,
  type PageQuery,
  type Unreached,
} from '@studio/core';
import { countBy, groupBy, keyBy } from 'lodash-es';

import { pageOf } from '../../db/paging';
import { requireRow } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { BatchRow, DeliveryRow } from '../../db/tables/messages';
import { destinationOf } from './copies';

const NONE: Record<DeliveryStatus, number> = { queued: 0, sent: 0, delivered: 0, failed: 0 };

function deliveryView(delivery: DeliveryRow, client: Client): MessageDelivery {
  const view = { ...delivery, name: fullName(client), to: delivery.address };
  return delivery.status === 'queued' ? { ...view, ...destinationOf(client, delivery) } : view;
}

/** The clients whom this message, or any sending of it before or since, has not failed. */
async function reachedByChain(scope: Scope, { id, resend_of }: BatchRow): Promise<Set<string>> {
  const first = resend_of ?? id;
  const resent = await scope.db
    .selectFrom('message_batches')
    .select('id')
    .where('resend_of', '=', first)
    .execute();
  const reached = await scope.db
    .selectFrom('message_deliveries')
    .select('client_id')
    .where('batch_id', 'in', [first, ...resent.map((batch) => batch.id)])
    .where('status', '<>', 'failed')
    .execute();
  return new Set(reached.map(({ client_id }) => client_id));
}

export async function getBatch(scope: Scope, id: string): Promise<MessageBatch> {
  const batch = await requireRow(scope, 'message_batches', id, 'message');
  const sent = scope.db.selectFrom('message_deliveries').where('batch_id', '=', id);
  const leftOut = scope.db.selectFrom('message_exclusions').where('batch_id', '=', id);
  // A merge can leave a client with two.
  const deliveriesTo = groupBy(await sent.selectAll().execute(), 'client_id');
  const exclusionOf = keyBy(await leftOut.selectAll().execute(), 'client_id');
  const reached = await reachedByChain(scope, batch);
  const clients = await scope.db
    .selectFrom('clients')
    .selectAll()
    .where('id', 'in', sent.select('client_id').union(leftOut.select('client_id')))
    .orderBy('sort_name')
    .orderBy('id')
    .execute();
  const deliveries = clients.flatMap((client) =>
    (deliveriesTo[client.id] ?? []).map((delivery) => deliveryView(delivery, client)),
  );
  const not_reached = clients
    .filter((client) => client.deleted_at === null && !reached.has(client.id))
    .map((client): Unreached => ({
      client_id: client.id,
      name: fullName(client),
      reason: exclusionOf[client.id]?.reason ?? 'failed',
      error: deliveriesTo[client.id]?.[0]?.error ?? null,
    }));
  return {
    ...batch,
    sample_body: deliveries.find(({ body }) => body !== '')?.body ?? '',
    deliveries,
    not_reached,
    counts: { ...NONE, ...countBy(deliveries, 'status') },
  };
}

export async function listBatches(scope: Scope, query: PageQuery): Promise<Page<BatchSummary>> {
  const order = { by: ['created_at', 'id'], descending: true };
  const batches = scope.db
    .selectFrom('message_batches')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('message_deliveries')
        .select('message_deliveries.body')
        .whereRef('batch_id', '=', 'message_batches.id')
        // A deleted client's copy is erased in time.
        .where('message_deliveries.body', '<>', '')
        .limit(1)
        .as('sample_body'),
    );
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
      return { ...batch, sample_body: batch.sample_body ?? '', counts };
    }),
  };
}
