import { addMs, type HandOff, HOUR_MS, MY_LINK_DUMMY, withMyLink } from '@studio/core';

import { hasRows, requireRow } from '../../db/rows';
import type { Scope } from '../../db/store';
import { conflict } from '../../refusal';
import { issueLinks } from '../clients/links';
import { sendByGateway } from './automatic';

/** However often a stranger types an address, its owner gets one email in this time. */
const EMAIL_GAP_MS = HOUR_MS / 6;

/** The deliveries still to go from the phone that hold a link, with the link filled in. */
export async function handOff(scope: Scope, batchId: string, origin: string): Promise<HandOff> {
  const { route } = await requireRow(scope, 'message_batches', batchId, 'message');
  if (route === 'server') throw conflict('sent_by_server', 'The server sends this message itself.');
  const queued = await scope.db
    .selectFrom('message_deliveries')
    .select(['id', 'client_id', 'body'])
    .where((eb) => eb.and({ batch_id: batchId, status: 'queued' }))
    .execute();
  const linked = queued.filter(({ body }) => body.includes(MY_LINK_DUMMY));
  const paths = await issueLinks(
    scope,
    linked.map(({ client_id }) => client_id),
  );
  return {
    items: linked.map(({ id, client_id, body }) => ({
      id,
      body: withMyLink(body, origin + String(paths.get(client_id))),
    })),
  };
}

/** Sends each client at the address their link, if they have agreed to email. */
export async function emailLinks(scope: Scope, email: string): Promise<void> {
  const clients = await scope.db
    .selectFrom('clients')
    .selectAll()
    .where('email', '=', email)
    .where('deleted_at', 'is', null)
    .execute();
  for (const client of clients) {
    const body = `Hi ${client.first_name}, here is your page at ${scope.studio.name}. It shows your classes, and lets you book or say you can't come:\n\n${MY_LINK_DUMMY}\n\nIt is just for you, so please don't pass it on.`;
    const justSent = scope.db
      .selectFrom('message_deliveries')
      .innerJoin('message_batches', 'message_batches.id', 'message_deliveries.batch_id')
      .where((eb) => eb.and({ client_id: client.id, 'message_deliveries.body': body }))
      .where('created_at', '>', addMs(scope.now, -EMAIL_GAP_MS));
    if (!(await hasRows(justSent))) await sendByGateway(scope, client, body, ['email']);
  }
}
