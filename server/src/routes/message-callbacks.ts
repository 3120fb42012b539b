import type { FastifyRequest } from 'fastify';
import { Webhook } from 'standardwebhooks';

import type { Routes } from '../http/api';
import { rateGuard } from '../http/limits';
import { unauthorized } from '../refusal';
import { CALLBACK_PATH } from '../features/messages/delivery';
import { type DeliveryReport, deliveryReport, recordReport } from '../features/messages/reports';

function signedJson(signer: Webhook, { headers }: FastifyRequest, body: string): unknown {
  try {
    return signer.verify(body, headers as Record<string, string>, { jsonParse: true });
  } catch {
    throw unauthorized('Send JSON signed with the webhook secret in the last five minutes.');
  }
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
        await recordReport(services.store, body);
        return {};
      },
    );
    done();
  });
};
