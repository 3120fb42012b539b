import { addMs, HOUR_MS, MINUTE_MS, MY_LINK_DUMMY, reach, withMyLink } from '@studio/core';
import { random } from 'lodash-es';

import type { Db } from '../../db/tables';
import type { DeliveryRow } from '../../db/tables/messages';
import { SendFailure } from '../../gateways/messaging/gateway';
import { Refusal } from '../../refusal';
import type { Services } from '../../services';
import { issueLink } from '../clients/links';
import { WHY_NOT_SENT } from './audience';

export const CALLBACK_PATH = '/messages/callback';
export const UNSUBSCRIBE_PATH = '/unsubscribe';

/** Renewed while the send lasts, so it runs out only when its process has died. */
const LEASE_MS = 15_000;
const RETRY_AFTER_MS = [5000, 30_000, 2 * MINUTE_MS, 10 * MINUTE_MS, HOUR_MS];

type Outcome = Partial<
  Pick<DeliveryRow, 'status' | 'address' | 'provider_id' | 'error' | 'due_at'>
>;

/** Of several processes that try at once, one finds the delivery still due. */
function claim({ store, clock }: Services, id: string): Promise<DeliveryRow | undefined> {
  const now = clock();
  return store.shared
    .updateTable('message_deliveries')
    .set((eb) => ({ due_at: addMs(now, LEASE_MS), attempts: eb('attempts', '+', 1) }))
    .where('id', '=', id)
    .where('due_at', '<=', now)
    .returningAll()
    .executeTakeFirst();
}

/** Writes only while this claim stands: a gateway's callback may have got there first. */
async function record(db: Db, claimed: DeliveryRow, outcome: Outcome): Promise<void> {
  await db
    .updateTable('message_deliveries')
    .set(outcome)
    .where((eb) => eb.and({ id: claimed.id, attempts: claimed.attempts, status: 'queued' }))
    .execute();
}

async function outgoingBody(
  { store, publicUrl }: Services,
  delivery: DeliveryRow,
): Promise<string> {
  const { studio_id, client_id, body } = delivery;
  if (!body.includes(MY_LINK_DUMMY)) return body;
  const link = await store.write(studio_id, (scope) => issueLink(scope, client_id, publicUrl()));
  return withMyLink(body, link);
}

async function handOver(services: Services, delivery: DeliveryRow): Promise<Outcome> {
  const { id, channel, unsubscribe_token } = delivery;
  const client = await services.store.shared
    .selectFrom('clients')
    .innerJoin('studios', 'studios.id', 'clients.studio_id')
    .selectAll('clients')
    .select(['studios.name as sender', 'owner_email'])
    .where('clients.studio_id', '=', delivery.studio_id)
    .where('clients.id', '=', delivery.client_id)
    .executeTakeFirstOrThrow(() => new SendFailure(WHY_NOT_SENT.deleted, true));
  const contact = reach(client, channel);
  if ('reason' in contact) throw new SendFailure(WHY_NOT_SENT[contact.reason], true);
  const gateway = services.gateways.messaging[channel];
  if (!gateway) throw new SendFailure('The server no longer has a gateway for this channel.');

  await record(services.store.shared, delivery, { address: contact.to });
  const origin = services.publicUrl();
  const { providerId } = await gateway.send({
    id,
    channel,
    body: await outgoingBody(services, delivery),
    to: contact.to,
    sender: client.sender,
    subject: `A message from ${client.sender}`,
    replyTo: client.owner_email,
    ...(unsubscribe_token === null
      ? { callbackUrl: origin + CALLBACK_PATH }
      : { unsubscribeUrl: `${origin}${UNSUBSCRIBE_PATH}/${unsubscribe_token}` }),
  });
  return { status: 'sent', provider_id: providerId, error: null, due_at: null };
}

function afterFailure(
  { clock, log }: Services,
  { attempts }: DeliveryRow,
  error: unknown,
): Outcome {
  const failure = error instanceof SendFailure ? error : new SendFailure('The server failed.');
  if (!failure.permanent) log('sending a message failed', error);
  const wait = failure.permanent ? undefined : RETRY_AFTER_MS[attempts - 1];
  return wait === undefined
    ? { status: 'failed', error: failure.message, due_at: null }
    : { error: failure.message, due_at: addMs(clock(), wait + random(wait / 5)) };
}

/** One try at one delivery, unless another process has it. */
export async function attemptDelivery(services: Services, id: string): Promise<void> {
  const delivery = await claim(services, id);
  if (!delivery) return;
  let renewing = Promise.resolve();
  const renewal = setInterval(() => {
    const due_at = addMs(services.clock(), LEASE_MS);
    renewing = record(services.store.shared, delivery, { due_at }).catch((error: unknown) => {
      services.log('renewing a delivery lease failed', error);
    });
  }, LEASE_MS / 3);
  const outcome = await handOver(services, delivery).catch((error: unknown) =>
    afterFailure(services, delivery, error),
  );
  clearInterval(renewal);
  await renewing;
  // As one of the studio's writes, so that open screens follow.
  await services.store
    .write(delivery.studio_id, ({ db }) => record(db, delivery, outcome))
    .catch((error: unknown) => {
      // A refusal means that the account was deleted meanwhile.
      if (!(error instanceof Refusal)) throw error;
    });
}
