import { type MessageBatch, type NewBatch } from '@studio/core';

import { newId } from '../../db/ids';
import { insertRows, isRepeat, requireRow } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { BatchRow } from '../../db/tables/messages';
import { conflict, invalid } from '../../refusal';
import { newToken } from '../../secrets';
import type { Services } from '../../services';
import { requireAllowance } from './allowance';
import { waitingWith } from './copies';
import { getBatch } from './history';
import { previewMessage } from './preview';

type NewBatchRow = Omit<BatchRow, 'studio_id' | 'id' | 'recipient_count' | 'created_at'>;

const SKIPPED = 'You skipped them. Send it again when you are ready.';

/** Queues one delivery for each recipient. The courier sends them after the commit. */
export async function queueBatch(
  scope: Scope,
  batch: NewBatchRow,
  recipients: readonly { client_id: string; body: string }[],
  id = newId(),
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
      id: newId(),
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

async function firstOfChain(scope: Scope, id: string): Promise<string> {
  return (await requireRow(scope, 'message_batches', id, 'message')).resend_of ?? id;
}

export async function sendBatch(
  scope: Scope,
  services: Services,
  input: NewBatch,
): Promise<MessageBatch> {
  const { id = newId(), channel, audience, body, recipient_count: confirmed } = input;
  if (await isRepeat(scope, 'message_batches', input.id, { channel, audience, body })) {
    return getBatch(scope, id);
  }
  const preview = await previewMessage(scope, services, input);
  const { route, audience_name, recipient_count, recipients, excluded, reusable_body } = preview;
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
  const resend_of = input.resend_of ? await firstOfChain(scope, input.resend_of) : null;
  const batch = { channel, audience, body, reusable_body, route, audience_name, resend_of };
  await queueBatch(scope, batch, recipients, id);
  await insertRows(
    scope,
    'message_exclusions',
    excluded.map(({ client_id, reason }) => ({ batch_id: id, client_id, reason })),
  );
  return getBatch(scope, id);
}

/**
 * The instructor's word on a delivery that goes from the phone, and so on those that share its
 * copy. The first word stands.
 */
export async function confirmDelivery(scope: Scope, id: string, sent: boolean): Promise<void> {
  const delivery = await requireRow(scope, 'message_deliveries', id, 'delivery');
  const { route } = await requireRow(scope, 'message_batches', delivery.batch_id, 'message');
  if (route === 'server') throw conflict('sent_by_server', 'The server sends this message itself.');

  const { own, sharers } = await waitingWith(scope.db, delivery);
  if (!own) return;
  await scope.db
    .updateTable('message_deliveries')
    .set(
      sent
        ? { status: 'sent', address: own.to }
        : { status: 'failed', error: own.error ?? SKIPPED },
    )
    .where('id', 'in', [id, ...sharers.map((sharer) => sharer.id)])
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
    .set({ body: '', reusable_body: '' })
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
