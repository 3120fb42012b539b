import { Readable } from 'node:stream';

import { clientApi, contactApi, MAX_SHEET_BYTES } from '@studio/core';

import type { Routes } from '../http/api';
import { rateGuard } from '../http/limits';
import { acceptUploads, uploadedFile } from '../http/uploads';
import { deleteClient, deleteClients } from '../workflows/deletion';
import { mergeClients, previewMerge } from '../workflows/merging';
import { followUps } from '../features/attendance/follow-ups';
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
import { studioArchive } from '../features/export/archive';

const SPREADSHEET = { field: 'file', noun: 'spreadsheet', maxBytes: MAX_SHEET_BYTES };
const SPREADSHEET_RATE = { max: 120, minutes: 1 };
const EXPORT_RATE = { max: 10, minutes: 1 };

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
  api.serveAction(clientApi.removeMany, (scope, { body }) => deleteClients(scope, body.client_ids));
  api.serve(clientApi.previewMerge, (scope, { id, query }) =>
    previewMerge(scope, id, query.other_id),
  );
  api.serve(clientApi.merge, (scope, { id, body }) => mergeClients(scope, id, body.other_id));
  api.serve(clientApi.followUps, async (scope, { query }) => ({
    client_ids: await followUps(scope, query.reason),
  }));
  api.serve(
    clientApi.exportAll,
    (scope, _input, { reply }) => {
      reply.type('application/zip');
      reply.header('content-disposition', `attachment; filename="studio-${scope.today}.zip"`);
      return Promise.resolve(Readable.from(studioArchive(scope), { objectMode: false }));
    },
    { guard: rateGuard(api.app, services, EXPORT_RATE) },
  );
  api.serveAction(clientApi.recordConsent, (scope, { body: { client_ids, ...consent } }) =>
    recordConsent(scope, client_ids, consent),
  );
  api.serve(clientApi.settlePending, (scope, { id, body }) =>
    settlePendingContact(scope, id, body.approve),
  );
};
