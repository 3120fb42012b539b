import { isSameCopy, reach } from '@studio/core';

import type { Db } from '../../db/tables';
import type { DeliveryRow } from '../../db/tables/messages';
import { WHY_NOT_SENT } from './audience';

type Destination = { to: string; error?: undefined } | { to: null; error: string };

/** A queued delivery follows the client's details and consent as they are now. */
export function destinationOf(
  client: Parameters<typeof reach>[0],
  { channel }: Pick<DeliveryRow, 'channel'>,
): Destination {
  const contact = reach(client, channel);
  return 'to' in contact ? contact : { to: null, error: WHY_NOT_SENT[contact.reason] };
}

type Waiting = Pick<DeliveryRow, 'id' | 'body'> & Destination;

/**
 * A delivery, if it is still queued, and the other queued ones that its copy would do for. Each
 * client has a delivery of their own, so nobody depends on a relative's consent or number.
 */
export async function waitingWith(
  db: Db,
  delivery: DeliveryRow,
): Promise<{ own?: Waiting; sharers: Waiting[] }> {
  const { id, studio_id, batch_id, body } = delivery;
  const rows = await db
    .selectFrom('message_deliveries')
    .innerJoin('clients', (join) =>
      join.onRef('clients.id', '=', 'client_id').on('clients.studio_id', '=', studio_id),
    )
    .select(['message_deliveries.id', 'phone', 'email', 'deleted_at'])
    .select(['sms_opt_in', 'email_opt_in', 'whatsapp_opt_in'])
    .where('message_deliveries.studio_id', '=', studio_id)
    .where((eb) => eb.and({ batch_id, body, status: 'queued' }))
    .execute();
  const waiting = rows.map((row) => ({ id: row.id, body, ...destinationOf(row, delivery) }));
  const own = waiting.find((each) => each.id === id);
  return { own, sharers: waiting.filter((each) => own && each !== own && isSameCopy(own, each)) };
}
