import { randomUUID } from 'node:crypto';

import {
  addMs,
  channelsTo,
  DAY_MS,
  fullName,
  type Instant,
  MY_LINK_DUMMY,
  type Notice,
  type NoticeDraft,
  type Page,
  type PageQuery,
  reach,
  withMyLink,
} from '@studio/core';

import { pageOf } from '../../db/paging';
import { requireRow } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { Db } from '../../db/tables';
import { conflict } from '../../refusal';
import { findClient } from '../clients/clients';
import { issueLink } from '../clients/links';
import { sendByGateway } from '../messages/automatic';
import { type AskedFor, newsOf, noticeBody, type NoticeKind } from './notice-wording';

const KEPT_MS = 30 * DAY_MS;

/** For news that has gone stale before it was told. */
export async function dropNotice(scope: Scope, requestId: string): Promise<void> {
  await scope.db.deleteFrom('notices').where('request_id', '=', requestId).execute();
}

type NoticeSubject = AskedFor & { id: string; client_id: string };

async function keepNotice(
  scope: Scope,
  { id: request_id, client_id }: NoticeSubject,
  notice: { kind: NoticeKind; news: string; batch_id: string | null },
): Promise<void> {
  await dropNotice(scope, request_id);
  await scope.db
    .insertInto('notices')
    .values({ ...notice, id: randomUUID(), client_id, request_id, created_at: scope.now })
    .execute();
}

/**
 * Tells a client what became of a request. If no gateway takes it, or it fails there, they are
 * listed as yet to be told. It replaces the request's earlier notice.
 */
export async function sendNotice(
  scope: Scope,
  request: NoticeSubject,
  kind: NoticeKind,
  detail = '',
): Promise<void> {
  const client = await requireRow(scope, 'clients', request.client_id, 'client');
  const notice = { kind, news: newsOf(scope, kind, request, detail) };
  const batch_id = await sendByGateway(scope, client, noticeBody(scope, client, notice));
  await keepNotice(scope, request, { ...notice, batch_id });
}

/** For what follows from the instructor's action, which she did not ask to have sent. */
export function listAsUntold(
  scope: Scope,
  request: NoticeSubject,
  kind: NoticeKind,
): Promise<void> {
  return keepNotice(scope, request, {
    kind,
    news: newsOf(scope, kind, request, ''),
    batch_id: null,
  });
}

export function listUntold(scope: Scope, query: PageQuery): Promise<Page<Notice>> {
  const untold = scope.db
    .selectFrom('notices')
    .innerJoin('clients', 'clients.id', 'notices.client_id')
    .leftJoin('message_deliveries', 'message_deliveries.batch_id', 'notices.batch_id')
    .selectAll('notices')
    .select(['first_name', 'last_name', 'phone', 'email', 'deleted_at'])
    .select(['sms_opt_in', 'email_opt_in', 'whatsapp_opt_in'])
    .where('deleted_at', 'is', null)
    .where((eb) => eb('notices.batch_id', 'is', null).or('status', '=', 'failed'));
  return pageOf(untold, query, { by: ['notices.created_at', 'notices.id'] }, (row) => ({
    ...row,
    client_name: fullName(row),
    channel: channelsTo(row)[0] ?? null,
  }));
}

export async function draftNotice(scope: Scope, id: string, origin: string): Promise<NoticeDraft> {
  const notice = await requireRow(scope, 'notices', id, 'notice');
  const client = await findClient(scope, notice.client_id);
  const [channel] = channelsTo(client);
  const contact = channel && reach(client, channel);
  if (!channel || !contact || 'reason' in contact) {
    throw conflict('no_consent', `${client.first_name} has not agreed to messages.`);
  }
  const body = noticeBody(scope, client, notice);
  const link = body.includes(MY_LINK_DUMMY) ? await issueLink(scope, client.id, origin) : '';
  return { channel, to: contact.to, body: withMyLink(body, link) };
}

export async function markTold(scope: Scope, id: string): Promise<void> {
  await requireRow(scope, 'notices', id, 'notice');
  await scope.db.deleteFrom('notices').where('id', '=', id).execute();
}

export async function forgetOldNotices(db: Db, now: Instant): Promise<void> {
  await db.deleteFrom('notices').where('created_at', '<=', addMs(now, -KEPT_MS)).execute();
}
