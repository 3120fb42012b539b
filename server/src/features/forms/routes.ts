import { formApi } from '@studio/core';

import type { Routes } from '../../http/api';
import { createForm, deleteForm, findForm, formView, listForms, updateForm } from './forms';
import { listResponses } from './responses';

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
};
