import { clientApi, contactApi, MAX_SHEET_BYTES } from '@studio/core';

import type { Routes } from '../http/api';
import { rateGuard } from '../http/limits';
import { acceptUploads, uploadedFile } from '../http/uploads';
import { deleteClient } from '../workflows/deletion';
import {
  createClient,
  findClient,
  recordConsent,
  settlePendingContact,
  updateClient,
} from '../features/clients/clients';
import { IMPORT_BODY_BYTES, importContacts, readContacts } from '../features/clients/import';
import { listClients } from '../features/clients/search';
import { previewSpreadsheet } from '../features/clients/spreadsheet/preview';

const SPREADSHEET = { field: 'file', noun: 'spreadsheet', maxBytes: MAX_SHEET_BYTES };
const SPREADSHEET_RATE = { max: 120, minutes: 1 };

export const clientRoutes: Routes = async (api, services) => {
  await acceptUploads(api.app);
  api.serve(clientApi.list, (scope, { query }) => listClients(scope, query));
  api.serve(clientApi.create, (scope, { body }) => createClient(scope, body));
  api.servePrepared(
    contactApi.import,
    async (unlocked, { body }) => {
      const contacts = await readContacts(unlocked, body.contacts);
      return (scope) => importContacts(scope, contacts);
    },
    { bodyLimit: IMPORT_BODY_BYTES },
  );
  api.serveUnlocked(
    contactApi.previewFile,
    async (scope, { query }, { request }) =>
      previewSpreadsheet(scope, await uploadedFile(request, SPREADSHEET), query),
    { guard: rateGuard(api.app, services, SPREADSHEET_RATE) },
  );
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
