import { creditApi, creditPacks, type Redemption } from '@studio/core';

import type { Routes } from '../http/api';
import { oncePerKey } from '../features/idempotency/keys';
import {
  quoteActivation,
  quoteRemoval,
  quoteWork,
  termStandings,
  upcomingCharges,
} from '../workflows/credit-quotes';
import { getTerm } from '../features/schedule/terms';
import {
  listActionClients,
  listActions,
  listLedger,
  listStatements,
} from '../features/credits/history';
import { redeem, requireGenuine } from '../features/credits/purchases';

export const creditRoutes: Routes = (api, { store, gateways: { receipts } }) => {
  api.serve(creditApi.termCharge, (scope, { id }) => quoteActivation(scope, id));
  api.serve(creditApi.standings, async (scope, { id }) => {
    await getTerm(scope, id);
    return { items: await termStandings(scope, id) };
  });
  api.serveUnlocked(creditApi.refundQuote, ({ studio }, { body }) =>
    quoteRemoval(store, studio.id, body),
  );
  api.serveUnlocked(creditApi.quote, ({ studio }, { body }, exchange) =>
    quoteWork(store, studio.id, api.workOf(body, exchange)),
  );

  api.serve(creditApi.billing, async (scope) => ({
    credit_balance: scope.studio.credit_balance,
    upcoming: await upcomingCharges(scope),
    stores: [...receipts.stores],
  }));
  api.serve(creditApi.ledger, (scope, { query }) => listLedger(scope, query));
  api.serve(creditApi.actions, (scope, { query }) => listActions(scope, query));
  api.serve(creditApi.actionClients, (scope, { query }) => listActionClients(scope, query));
  api.serve(creditApi.statements, (scope, { query }) => listStatements(scope, query));

  api.serve(creditApi.packs, () => Promise.resolve({ items: [...creditPacks], next_cursor: null }));
  // Signatures are checked before the studio is locked.
  api.serveUnlocked(creditApi.redeem, async ({ studio }, { body }, { request }) => {
    const purchase = await requireGenuine(receipts, body, studio.id);
    return store.write(
      studio.id,
      (scope) => oncePerKey(scope, request, () => redeem(scope, purchase)) as Promise<Redemption>,
    );
  });
};
