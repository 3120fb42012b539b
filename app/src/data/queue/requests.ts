import {
  type Attendance,
  attendanceApi,
  bookingApi,
  clientApi,
  type Endpoint,
  paymentApi,
  type Reply,
  seatApi,
  type Sent,
} from '@studio/core';

import type { QueueItem, Refusal } from './items';

/** Resolves only to our own server's reply. A refusal rejects with its `status`, `code` and `message`. */
export type Caller = <E extends Endpoint>(
  endpoint: E,
  sent: Sent<E>,
  idempotencyKey: string,
) => Promise<Reply<E>>;

/**
 * Cash that changed hands is never refused: what its booking cannot take goes on account. The
 * payment's own id makes it happen once. The item's is no key, as 0.1.0 used it for another body.
 */
async function sendPayment(call: Caller, item: QueueItem & { kind: 'payment' }): Promise<void> {
  const { payment_id: id, ref_id, amount, method, at: paid_at } = item;
  const payment = { id, amount, method, paid_at, keep_excess: true };
  try {
    await call(paymentApi.record, { body: { ...payment, ref_id } }, `${item.id}-kept`);
  } catch (error) {
    if (refusalIn(error)?.code !== 'not_found') throw error;
    const body = { ...payment, client_id: item.client.id };
    await call(paymentApi.record, { body }, `${item.id}-on-account`);
  }
}

/** Resolves to the standing row for a mark. */
export async function sendItem(call: Caller, item: QueueItem): Promise<Attendance | undefined> {
  const send = <E extends Endpoint>(endpoint: E, sent: Sent<E>): Promise<Reply<E>> =>
    call(endpoint, sent, item.id);

  switch (item.kind) {
    case 'mark': {
      const { session, client, present, at, booking_id, walk_in } = item;
      const place = walk_in && {
        booking_id,
        book_as: walk_in.type,
        ...(walk_in.make_up_for ? { make_up: true } : { amount: walk_in.amount }),
        override_capacity: walk_in.override_capacity,
      };
      const body = { session_id: session.id, client_id: client.id, present, marked_at: at };
      const condition = item.bulk === 'fill' && { if_unmarked: true };
      return send(attendanceApi.mark, { body: { ...body, ...place, ...condition } });
    }
    case 'client': {
      const { client, phone } = item;
      const { id, first_name, last_name } = client;
      await send(clientApi.create, { body: { id, first_name, last_name, phone } });
      return undefined;
    }
    case 'payment':
      await sendPayment(call, item);
      return undefined;
    case 'away': {
      const { session, client, make_up, at, instead } = item;
      const swap = instead && {
        instead: instead.session.id,
        booking_id: instead.booking_id,
        override_capacity: instead.override_capacity,
      };
      const body = { client_id: client.id, make_up, said_at: at, ...swap };
      await send(seatApi.away, { id: session.id, body });
      return undefined;
    }
    case 'back': {
      const body = { client_id: item.client.id, override_capacity: item.override_capacity };
      await send(seatApi.back, { id: item.session.id, body });
      return undefined;
    }
    case 'removal':
      await send(bookingApi.cancel, { id: item.booking_id });
      return undefined;
  }
}

/** Signed out, timed out and too busy say nothing about the item itself. */
const PASSING_STATUSES = new Set([401, 408, 429]);

type Failure = Refusal & { status: number; fields: Record<string, string> };

/** Undefined when the same request may yet succeed. */
export function refusalIn(error: unknown): Refusal | undefined {
  const {
    status = 0,
    code = '',
    message = '',
    fields,
    needed,
    balance,
  } = error as Partial<Failure>;
  if (status < 400 || status >= 500 || PASSING_STATUSES.has(status)) return undefined;
  return { code, message: Object.values(fields ?? {}).join(' ') || message, needed, balance };
}
