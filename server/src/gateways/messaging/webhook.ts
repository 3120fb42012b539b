import { field } from '@studio/core';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';

import { type MessageGateway, SendFailure } from './gateway';

const TIMEOUT_MS = 10_000;

/** The receiver's ways of saying that this message will never do. Any other status may pass. */
const REJECTIONS = [400, 410, 413, 422];

const acceptance = z.object({ provider_id: field.requiredLine(200) });

/** Posts each message to the operator's own relay, signed as Standard Webhooks. */
export function webhookGateway(url: string, secret: string): MessageGateway {
  const signer = new Webhook(secret);
  return {
    async send({ id, channel, to, sender, body, callbackUrl }) {
      const payload = JSON.stringify({ id, channel, to, sender, body, callback_url: callbackUrl });
      const now = new Date();
      const response = await fetch(url, {
        method: 'POST',
        body: payload,
        headers: {
          'content-type': 'application/json',
          'webhook-id': id,
          'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
          'webhook-signature': signer.sign(id, now, payload),
        },
        redirect: 'manual',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      }).catch(() => {
        throw new SendFailure('The gateway did not answer.');
      });
      const answer: unknown = await response.json().catch(() => null);
      const { ok, status } = response;
      if (ok) return { providerId: acceptance.safeParse(answer).data?.provider_id ?? null };
      const refused = `The gateway refused it (${status}).`;
      throw REJECTIONS.includes(status)
        ? new SendFailure(`${refused} Check their number, or tell them another way.`, 'permanent')
        : new SendFailure(refused);
    },
  };
}
