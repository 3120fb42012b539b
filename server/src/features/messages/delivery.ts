import { addMs, DAY_MS, HOUR_MS, MINUTE_MS, MY_LINK_DUMMY, withMyLink } from '@studio/core';
import { minBy, random } from 'lodash-es';

import { hasRows } from '../../db/rows';
import type { Db } from '../../db/tables';
import type { DeliveryRow } from '../../db/tables/messages';
import { SendFailure } from '../../gateways/messaging/gateway';
import { Refusal } from '../../refusal';
import type { Services } from '../../services';
import { issueLink } from '../clients/links';
import { waitingWith } from './copies';

export const CALLBACK_PATH = '/messages/callback';
export const UNSUBSCRIBE_PATH = '/unsubscribe';

/** Renewed while the send lasts, so it runs out only when its process has died. */
const LEASE_MS = 15_000;
const RETRY_AFTER_MS = [5000, 30_000, 2 * MINUTE_MS, 10 * MINUTE_MS, HOUR_MS];
/** A provider's quota comes back bit by bit, over a day. */
const QUOTA_RETRY_MS = 30 * MINUTE_MS;
const QUOTA_PATIENCE_MS = 2 * DAY_MS;

type Outcome = Partial<
  Pick<DeliveryRow, 'status' | 'address' | 'provider_id' | 'error' | 'due_at' | 'attempts'>
>;

/** Of several processes that try at once, one finds the delivery still due. */
export function claim({ store, clock }: Services, id: string): Promise<DeliveryRow | undefined> {
  const now = clock();
  return store.shared
    .updateTable('message_deliveries')
    .set((eb) => ({ due_at: addMs(now, LEASE_MS), attempts: eb('attempts', '+', 1) }))
    .where('id', '=', id)
    .where('due_at', '<=', now)
    .returningAll()
    .executeTakeFirst();
}

/** A delivery in hand, with the ids of the others that its copy does for. */
type Claimed = DeliveryRow & { sharers: string[] };

/** Writes only while this claim stands: a gateway's callback may have got there first. */
async function record(db: Db, claimed: Claimed, outcome: Outcome): Promise<void> {
  const { id, attempts, sharers } = claimed;
  await db
    .updateTable('message_deliveries')
    .set(outcome)
    .where('status', '=', 'queued')
    .where((eb) =>
      eb.or([eb.and({ id, attempts }), ...sharers.map((other) => eb('id', '=', other))]),
    )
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

async function handOver(services: Services, delivery: Claimed, to: string): Promise<Outcome> {
  const { id, channel, unsubscribe_token } = delivery;
  const gateway = services.gateways.messaging[channel];
  if (!gateway) throw new SendFailure('The server no longer has a gateway for this channel.');
  const studio = await services.store.shared
    .selectFrom('studios')
    .select(['name', 'owner_email'])
    .where('id', '=', delivery.studio_id)
    .executeTakeFirstOrThrow();

  await record(services.store.shared, delivery, { address: to });
  const origin = services.publicUrl();
  const { providerId } = await gateway.send({
    id,
    channel,
    body: await outgoingBody(services, delivery),
    to,
    sender: studio.name,
    subject: `A message from ${studio.name}`,
    replyTo: studio.owner_email,
    ...(unsubscribe_token === null
      ? { callbackUrl: origin + CALLBACK_PATH }
      : { unsubscribeUrl: `${origin}${UNSUBSCRIBE_PATH}/${unsubscribe_token}` }),
  });
  return { status: 'sent', provider_id: providerId, error: null, due_at: null };
}

function givenUp({ message }: SendFailure): Outcome {
  const error = `${message} Send it again later, or tell them another way.`;
  return { status: 'failed', error, due_at: null };
}

/** Everything due on the channel waits too, since the provider would refuse each in turn. */
async function waitForQuota(
  { store, clock }: Services,
  { studio_id, batch_id, channel, attempts }: DeliveryRow,
  failure: SendFailure,
): Promise<Outcome> {
  const now = clock();
  const recent = store.shared
    .selectFrom('message_batches')
    .where((eb) => eb.and({ studio_id, id: batch_id }))
    .where('created_at', '>', addMs(now, -QUOTA_PATIENCE_MS));
  if (!(await hasRows(recent))) return givenUp(failure);
  const error = `${failure.message} This will go by itself, usually within a day.`;
  const waiting = { error, due_at: addMs(now, QUOTA_RETRY_MS) };
  await store.shared
    .updateTable('message_deliveries')
    .set(waiting)
    .where('channel', '=', channel)
    .where('due_at', '<=', now)
    .execute();
  return { ...waiting, attempts: attempts - 1 };
}

async function afterFailure(
  services: Services,
  delivery: DeliveryRow,
  error: unknown,
): Promise<Outcome> {
  const failure = error instanceof SendFailure ? error : new SendFailure('The server failed.');
  if (failure.kind === 'permanent')
    return { status: 'failed', error: failure.message, due_at: null };
  services.log('sending a message failed', error);
  if (failure.kind === 'quota') return waitForQuota(services, delivery, failure);
  const wait = RETRY_AFTER_MS[delivery.attempts - 1];
  if (wait === undefined) return givenUp(failure);
  return {
    error: `${failure.message} It will be tried again.`,
    due_at: addMs(services.clock(), wait + random(wait / 5)),
  };
}

async function sendUnderLease(services: Services, delivery: Claimed, to: string): Promise<Outcome> {
  let renewing = Promise.resolve();
  const renewal = setInterval(() => {
    const due_at = addMs(services.clock(), LEASE_MS);
    renewing = record(services.store.shared, delivery, { due_at }).catch((error: unknown) => {
      services.log('renewing a delivery lease failed', error);
    });
  }, LEASE_MS / 3);
  try {
    return await handOver(services, delivery, to);
  } catch (error) {
    return await afterFailure(services, delivery, error);
  } finally {
    clearInterval(renewal);
    await renewing;
  }
}

/** One try at a claimed delivery. */
export async function attemptDelivery(services: Services, delivery: DeliveryRow): Promise<void> {
  const { store } = services;
  const { own, sharers } = await waitingWith(store.shared, delivery);
  if (!own) return;
  // Every process agrees on which one carries a shared copy. The others keep their lease as a
  // time to look again, in case it has dropped out.
  if (minBy([own, ...sharers], 'id') !== own) {
    await record(store.shared, { ...delivery, sharers: [] }, { attempts: delivery.attempts - 1 });
    return;
  }
  const claimed = { ...delivery, sharers: sharers.map(({ id }) => id) };
  const outcome: Outcome =
    own.to === null
      ? { status: 'failed', error: own.error, due_at: null }
      : await sendUnderLease(services, claimed, own.to);
  // As one of the studio's writes, so that open screens follow.
  await store
    .write(delivery.studio_id, ({ db }) => record(db, claimed, outcome))
    .catch((error: unknown) => {
      // A refusal means that the account was deleted meanwhile.
      if (!(error instanceof Refusal)) throw error;
    });
}
