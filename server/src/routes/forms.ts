import { alertApi, formApi } from '@studio/core';

import { rowById } from '../db/rows';
import type { Routes } from '../http/api';
import { createClient } from '../features/clients/clients';
import { dismissAlert, listAlerts } from '../features/forms/alerts';
import {
  createForm,
  deleteForm,
  findForm,
  formView,
  listForms,
  updateForm,
} from '../features/forms/forms';
import { issuePersonalLink } from '../features/forms/personal-links';
import {
  deleteResponse,
  listResponses,
  moveResponse,
  savePaperAnswers,
} from '../features/forms/responses';

export const formRoutes: Routes = (api, { publicUrl }) => {
  api.serve(formApi.list, (scope, { query }) => listForms(scope, query, publicUrl()));
  api.serve(formApi.create, async (scope, { body }) =>
    formView(await createForm(scope, body), publicUrl()),
  );
  api.serve(formApi.get, async (scope, { id }) => formView(await findForm(scope, id), publicUrl()));
  api.serve(formApi.update, async (scope, { id, body }) =>
    formView(await updateForm(scope, id, body), publicUrl()),
  );
  api.serveAction(formApi.remove, (scope, { id }) => deleteForm(scope, id));
  api.serve(formApi.listResponses, (scope, { query }) => listResponses(scope, query));
  api.serve(formApi.saveResponse, (scope, { body }) => savePaperAnswers(scope, body));
  api.serveAction(formApi.removeResponse, (scope, { id }) => deleteResponse(scope, id));
  api.serve(formApi.moveResponse, (scope, { id, body }) => moveResponse(scope, id, body.client_id));
  api.serve(alertApi.list, (scope, { query }) => listAlerts(scope, query));
  api.serveAction(alertApi.dismiss, (scope, { id, body }) => dismissAlert(scope, id, body));
  api.serve(
    formApi.addClientWithAnswers,
    async (scope, { body: { form_id, answers, ...details } }) => {
      const isRepeat = details.id !== undefined && (await rowById(scope, 'clients', details.id));
      const client = await createClient(scope, details);
      if (!isRepeat) await savePaperAnswers(scope, { form_id, answers, client_id: client.id });
      return client;
    },
  );
  api.serve(
    formApi.personalLink,
    async (scope, { id, body }) =>
      issuePersonalLink(scope, await findForm(scope, id), body.client_id, publicUrl()),
    { unrecorded: true },
  );
};
