import { signupApi } from '@studio/core';

import type { Routes } from '../../http/api';
import { listRequests } from './request-list';
import { acceptRequest, declineRequest } from './requests';

export const signupRoutes: Routes = (api) => {
  api.serve(signupApi.list, (scope, { query }) => listRequests(scope, query));
  api.serve(signupApi.accept, (scope, { id, body }) => acceptRequest(scope, id, body));
  api.serve(signupApi.decline, (scope, { id }) => declineRequest(scope, id));
};
