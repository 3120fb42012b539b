import { clientApi, contactApi } from '@studio/core';

import type { Routes } from '../http/api';
import { deleteClient } from '../workflows/deletion';
import {
  createClient,
  findClient,
  recordConsent,
  settlePendingContact,
  updateClient,
} from '../features/clients/clients';
import { IMPORT_BODY_BYTES, importContacts } from '../features/clients/import';
import { listClients } from '../features/clients/search';

export const clientRoutes: Routes = (api) => {
  api.serve(clientApi.list, (scope, { query }) => listClients(scope, query));
  api.serve(clientApi.create, (scope, { body }) => createClient(scope, body));
  api.serve(contactApi.import, (scope, { body }) => importContacts(scope, body.contacts), {
    bodyLimit: IMPORT_BODY_BYTES,
  });
  api.serve(clientApi.get, (scope, { id }) => findClient(scope, id));
  api.serve(clientApi.update, (scope, { id, body }) => updateClient(scope, id, body));
  api.serveAction(clientApi.remove, (scope, { id }) => deleteClient(scope, id));
  api.serveAction(clientApi.recordConsent, (scope, { body: { client_ids, ...consent } }) =>
    recordConsent(scope, client_ids, consent),
  );
  api.serve(clientApi.settlePending, (scope, { id, body }) =>
    settlePendingContact(scope, id, body.approve),
  );
};
