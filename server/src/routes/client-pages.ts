import { clientPageApi } from '@studio/core';

import { endLinks, issueLink } from '../features/clients/links';
import { forgetChanges, listChanges } from '../features/signups/client-changes';
import { draftNotice, listUntold, markTold } from '../features/signups/notices';
import type { Routes } from '../http/api';

const HOLDS_A_LINK = { unrecorded: true };

export const clientPageRoutes: Routes = (api, { publicUrl }) => {
  api.serve(
    clientPageApi.link,
    async (scope, { id }) => ({ url: await issueLink(scope, id, publicUrl()) }),
    HOLDS_A_LINK,
  );
  api.serve(
    clientPageApi.resetLink,
    async (scope, { id }) => {
      await endLinks(scope, id);
      return { url: await issueLink(scope, id, publicUrl()) };
    },
    HOLDS_A_LINK,
  );
  api.serve(clientPageApi.listNotices, (scope, { query }) => listUntold(scope, query));
  api.serve(
    clientPageApi.draftNotice,
    (scope, { id }) => draftNotice(scope, id, publicUrl()),
    HOLDS_A_LINK,
  );
  api.serveAction(clientPageApi.markTold, (scope, { id }) => markTold(scope, id));
  api.serve(clientPageApi.listChanges, (scope, { query }) => listChanges(scope, query));
  api.serveAction(clientPageApi.markChangesSeen, (scope, { body }) =>
    forgetChanges(scope.db, body.through),
  );
};
