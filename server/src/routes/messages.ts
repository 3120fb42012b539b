import { channels, messageApi } from '@studio/core';

import type { Routes } from '../http/api';
import { confirmDelivery, sendBatch } from '../features/messages/batches';
import { callbackRoutes } from './message-callbacks';
import { startCourier } from '../features/messages/courier';
import { getBatch, listBatches } from '../features/messages/history';
import { handOff } from '../features/messages/my-link';
import { previewMessage } from '../features/messages/preview';

/** A mail server may take minutes over a message, which is longer than a shutdown has. */
const FINISH_SENDING_MS = 6000;

export const messageRoutes: Routes = async (api, services) => {
  api.serveUnlocked(messageApi.preview, (scope, { body }) => previewMessage(scope, services, body));
  api.serve(messageApi.send, (scope, { body }) => sendBatch(scope, services, body));
  api.serve(messageApi.list, (scope, { query }) => listBatches(scope, query));
  api.serve(messageApi.get, (scope, { id }) => getBatch(scope, id));
  api.serve(messageApi.handOff, (scope, { id }) => handOff(scope, id, services.publicUrl()), {
    unrecorded: true,
  });
  api.serveAction(messageApi.confirm, (scope, { id, body }) =>
    confirmDelivery(scope, id, body.sent),
  );
  await callbackRoutes(api, services);

  // Not sooner: the links in a message need the address that the server listens on.
  let stopCourier: (() => Promise<unknown>) | undefined;
  api.app.addHook('onListen', (done) => {
    stopCourier = startCourier(services);
    done();
  });
  const hangUp = (): void => {
    for (const channel of channels) services.gateways.messaging[channel]?.close?.();
  };
  api.app.addHook('preClose', async () => {
    const patience = setTimeout(hangUp, FINISH_SENDING_MS);
    await stopCourier?.();
    clearTimeout(patience);
  });
  api.app.addHook('onClose', (_app, done) => {
    hangUp();
    done();
  });
};
