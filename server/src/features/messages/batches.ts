import { randomUUID } from 'node:crypto';

import { addMs, DAY_MS, type MessageBatch, type NewBatch, reach } from '@studio/core';
import { sumBy } from 'lodash-es';

import { insertRows, isRepeat, requireRow } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { BatchRow } from '../../db/tables/messages';
import { conflict, invalid, rateLimited } from '../../refusal';
import { newToken } from '../../secrets';
import type { Services } from '../../services';
import { WHY_NOT_SENT } from './audience';
import { getBatch } from './history';
import { previewMessage } from './preview';

type NewBatchRow = Pick<BatchRow, 'channel' | 'audience' | 'body' | 'route' | 'audience_name'>;

function sentInLastDay(scope: Scope): Promise<Pick<BatchRow, 'recipient_count' | 'created_at'>[]> {
  return scope.db
    .selectFrom('message_batches')
    .select(['recipient_count', 'created_at'])
    .where('route', '=', 'server')
    .where('created_at', '>', addMs(scope.now, -DAY_MS))
    .orderBy('created_at')
    .execute();
}

export async function allowanceLeft(scope: Scope): Promise<number> {
  return scope.sending.dailyLimit - sumBy(await sentInLastDay(scope), 'recipient_count');
}

async function requireAllowance(scope: Scope, adding: number): Promise<void> {
  const limit = scope.sending.dailyLimit;
  const recent = await sentInLastDay(scope);
  const left = limit - sumBy(recent, 'recipient_count');
  if (adding <= left) return;

  let room = left;
  const freeing = recent.find(({ recipient_count }) => (room += recipient_count) >= adding);
  throw rateLimited(
    `A studio can send ${limit} messages in 24 hours, and ${Math.max(0, left)} are left. Choose a smaller group, or send it later.`,
    limit,
    Date.parse(freeing?.created_at ?? scope.now) + DAY_MS - Date.parse(scope.now),
  );
}

/** Queues one delivery for each recipient. The courier sends them after the commit. */
export async function queueBatch(
  scope: Scope,
  batch: NewBatchRow,
  recipients: readonly { client_id: string; body: string }[],
  id: string = randomUUID(),
): Promise<string> {
  const { channel, route } = batch;
  const byServer = route === 'server';
  await insertRows(scope, 'message_batches', [
    { ...batch, id, recipient_count: recipients.length, created_at: scope.now },
  ]);
  await insertRows(
    scope,
    'message_deliveries',
    recipients.map(({ client_id, body }) => ({
      id: randomUUID(),
      batch_id: id,
      client_id,
      channel,
      body,
      status: 'queued' as const,
      attempts: 0,
      due_at: byServer ? scope.now : null,
      unsubscribe_token: byServer && channel === 'email' ? newToken() : null,
    })),
  );
  return id;
}

export async function sendBatch(
  scope: Scope,
  services: Services,
  input: NewBatch,
): Promise<MessageBatch> {
  const { id = randomUUID(), channel, audience, body, recipient_count: confirmed } = input;
  if (await isRepeat(scope, 'message_batches', input.id, { channel, audience, body })) {
    return getBatch(scope, id);
  }
  const preview = await previewMessage(scope, services, input);
  const { route, audience_name, recipient_count, recipients } = preview;
  if (confirmed !== undefined && confirmed !== recipient_count) {
    throw conflict(
      'count_changed',
      `The number of recipients is now ${recipient_count}, not ${confirmed}. Nothing was sent. Check the preview again.`,
    );
  }
  if (recipient_count === 0) {
    throw invalid({ audience: 'Nobody in this group has both the contact detail and consent.' });
  }
  if (route === 'server') await requireAllowance(scope, recipient_count);
  await queueBatch(scope, { channel, audience, body, route, audience_name }, recipients, id);
  return getBatch(scope, id);
}

/** The instructor's word on a delivery that goes from the phone. The first word stands. */
export async function confirmDelivery(scope: Scope, id: string, sent: boolean): Promise<void> {
  const delivery = await requireRow(scope, 'message_deliveries', id, 'delivery');
  const { route } = await requireRow(scope, 'message_batches', delivery.batch_id, 'message');
  if (route === 'server') throw conflict('sent_by_server', 'The server sends this message itself.');
  if (delivery.status !== 'queued') return;

  const client = await requireRow(scope, 'clients', delivery.client_id, 'client');
  const contact = reach(client, delivery.channel);
  const whyNot = 'reason' in contact ? WHY_NOT_SENT[contact.reason] : 'Skipped.';
  await scope.db
    .updateTable('message_deliveries')
    .set(
      sent
        ? { status: 'sent', address: 'to' in contact ? contact.to : null }
        : { status: 'failed', error: whyNot },
    )
    .where('id', '=', id)
    .execute();
}

/** Erases what was sent to a client, and the wording of any message that went to nobody else. */
export async function blankMessagesTo(scope: Scope, clientId: string): Promise<void> {
  const theirs = scope.db.selectFrom('message_deliveries').where('client_id', '=', clientId);
  await scope.db
    .updateTable('message_deliveries')
    .set({ body: '', address: null, error: null })
    .where('client_id', '=', clientId)
    .execute();
  await scope.db
    .updateTable('message_batches')
    .set({ body: '' })
    .where('id', 'in', theirs.select('batch_id'))
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('message_deliveries')
            .select('batch_id')
            .whereRef('batch_id', '=', 'message_batches.id')
            .where('message_deliveries.body', '<>', ''),
        ),
      ),
    )
    .execute();
}
