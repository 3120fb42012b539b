import { signupApi } from '@studio/core';

import type { Routes } from '../http/api';
import { addRequest } from '../features/signups/asking';
import { offerPlace } from '../features/signups/offers';
import { listRequests } from '../features/signups/request-list';
import { acceptRequest, declineRequest } from '../features/signups/requests';

export const signupRoutes: Routes = (api) => {
  api.serve(signupApi.list, (scope, { query }) => listRequests(scope, query));
  api.serve(signupApi.create, (scope, { body }) => addRequest(scope, body));
  api.serve(signupApi.offer, (scope, { id }) => offerPlace(scope, id));
  api.serve(signupApi.accept, (scope, { id, body }) => acceptRequest(scope, id, body));
  api.serve(signupApi.decline, (scope, { id, body }) => declineRequest(scope, id, body));
};
