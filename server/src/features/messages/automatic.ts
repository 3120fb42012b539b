import { type Channel, type Client, reach } from '@studio/core';

import type { Scope } from '../../db/store';
import { allowanceLeft } from './allowance';
import { queueBatch } from './batches';

/** Email first: it costs the operator least, and has room for a link. */
const PREFERRED: readonly Channel[] = ['email', 'sms', 'whatsapp'];

/** The channel on which the server can itself send this client a message now, if there is one. */
export async function gatewayTo(
  scope: Scope,
  client: Client,
  among = PREFERRED,
): Promise<Channel | undefined> {
  const channel = among.find(
    (each) => scope.sending.channels.includes(each) && 'to' in reach(client, each),
  );
  return channel && (await allowanceLeft(scope)) > 0 ? channel : undefined;
}

/** Queues finished text that nobody composed, and gives its batch's id. Null if no gateway can. */
export async function sendByGateway(
  scope: Scope,
  client: Client,
  body: string,
  among?: readonly Channel[],
): Promise<string | null> {
  const channel = await gatewayTo(scope, client, among);
  if (!channel) return null;
  const audience = { type: 'manual' as const, client_ids: [client.id] };
  return queueBatch(
    scope,
    {
      channel,
      audience,
      body,
      reusable_body: body,
      route: 'server',
      audience_name: '',
      resend_of: null,
    },
    [{ client_id: client.id, body }],
  );
}
