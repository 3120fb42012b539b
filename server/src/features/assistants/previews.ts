import { randomUUID } from 'node:crypto';

import { addMs, type Instant, type Message, type MessageBatch, MINUTE_MS } from '@studio/core';

import { insertRows, requireRoom, rowById } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { Db } from '../../db/tables';
import { conflict } from '../../refusal';
import type { Services } from '../../services';
import { sendBatch } from '../messages/batches';

export const PREVIEW_MINUTES = 30;
const MAX_OPEN_PREVIEWS = 200;

export async function keepPreview(
  scope: Scope,
  preview: Message & { recipient_count: number },
): Promise<string> {
  await requireRoom(scope.db.selectFrom('message_previews'), {
    limit: MAX_OPEN_PREVIEWS,
    of: `unsent previews in ${PREVIEW_MINUTES} minutes`,
  });
  const id = randomUUID();
  const expires_at = addMs(scope.now, PREVIEW_MINUTES * MINUTE_MS);
  await insertRows(scope, 'message_previews', [{ ...preview, id, expires_at }]);
  return id;
}

/** The batch takes the preview's id, which is how a second try is recognised. */
export async function sendPreview(
  scope: Scope,
  services: Services,
  id: string,
  confirmedCount: number,
): Promise<MessageBatch> {
  if (await rowById(scope, 'message_batches', id)) {
    throw conflict('already_sent', 'This preview has already been sent. It was not sent again.');
  }
  const preview = await rowById(scope, 'message_previews', id);
  if (!preview || preview.expires_at <= scope.now) {
    throw conflict('preview_expired', 'That preview is unknown or has expired. Preview again.');
  }
  if (preview.recipient_count !== confirmedCount) {
    throw conflict(
      'count_changed',
      `The preview's recipient_count is ${preview.recipient_count}, not ${confirmedCount}. Nothing was sent.`,
    );
  }
  await scope.db.deleteFrom('message_previews').where('id', '=', id).execute();
  return sendBatch(scope, services, preview);
}

export async function forgetOldPreviews(db: Db, now: Instant): Promise<void> {
  await db.deleteFrom('message_previews').where('expires_at', '<=', now).execute();
}
