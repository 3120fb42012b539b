import { field } from '@studio/core';
import type { FastifyRequest } from 'fastify';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';

import type { Db } from '../db/tables';
import type { Routes } from '../http/api';
import { rateGuard } from '../http/limits';
import { notFound, unauthorized } from '../refusal';
import { CALLBACK_PATH } from '../features/messages/delivery';

const deliveryReport = z.object({
  id: field.id,
  status: field.choice(['delivered', 'failed']),
  provider_id: field.line(200).nullish(),
  error: field.line(500).nullish(),
});
type DeliveryReport = z.output<typeof deliveryReport>;

function signedJson(signer: Webhook, { headers }: FastifyRequest, body: string): unknown {
  try {
    return signer.verify(body, headers as Record<string, string>, { jsonParse: true });
  } catch {
    throw unauthorized('Send JSON signed with the webhook secret in the last five minutes.');
  }
}

/** The first report stands; a repeat succeeds and changes nothing. */
async function recordReport(db: Db, report: DeliveryReport): Promise<void> {
  const { id, status, provider_id, error } = report;
  await db
    .selectFrom('message_deliveries')
    .select('id')
    .where('id', '=', id)
    .where('attempts', '>', 0)
    .executeTakeFirstOrThrow(() => notFound('delivery'));
  await db
    .updateTable('message_deliveries')
    .set({
      status,
      provider_id: provider_id ?? undefined,
      error: status === 'failed' ? (error ?? 'The gateway could not deliver it.') : null,
      due_at: null,
    })
    .where('id', '=', id)
    .where('status', 'in', ['queued', 'sent'])
    .execute();
}

export const callbackRoutes: Routes = async (api, services) => {
  const { WEBHOOK_SECRET } = services.settings;
  if (WEBHOOK_SECRET === undefined) return;
  const signer = new Webhook(WEBHOOK_SECRET);
  await api.app.register((app, _options, done) => {
    // The only way to a body here is through the signature check.
    app.removeAllContentTypeParsers();
    app.addContentTypeParser('*', { parseAs: 'string' }, (request: FastifyRequest, body: string) =>
      Promise.resolve().then(() => signedJson(signer, request, body)),
    );
    app.post<{ Body: DeliveryReport }>(
      CALLBACK_PATH,
      {
        bodyLimit: 16_384,
        onRequest: rateGuard(app, services, { max: 12_000, minutes: 1 }),
        schema: {
          summary: "Take a gateway's signed report on a delivery",
          security: [],
          body: deliveryReport,
        },
      },
      async ({ body }) => {
        await recordReport(services.store.shared, body);
        return {};
      },
    );
    done();
  });
};
