import { changeApi, CHANGES_WAIT_MS } from '@studio/core';

import { WriteWaits } from '../db/write-waits';
import { studioForToken } from '../features/accounts/tokens';
import { bearerToken, type Routes } from '../http/api';
import { changesSince } from '../workflows/changes';

export const changeRoutes: Routes = (api, services) => {
  const waits = new WriteWaits(services.store.changes);
  api.app.addHook('preClose', (done) => {
    waits.close();
    done();
  });

  api.serveUnlocked(changeApi.since, async (first, { query }, { request, reply }) => {
    const { since } = query;
    void reply.header('cache-control', 'no-store');
    if (since !== first.studio.revision || query.wait === false) return changesSince(first, since);

    const wait = waits.begin(first.studio.id, CHANGES_WAIT_MS);
    reply.raw.once('close', wait.end);
    try {
      for (;;) {
        // Read with the token, so a phone that was signed out meanwhile hears that and no more.
        const scope = await studioForToken(services, bearerToken(request));
        if (scope.studio.revision !== since || wait.isOver())
          return await changesSince(scope, since);
        await wait.next();
      }
    } finally {
      wait.end();
    }
  });
};
