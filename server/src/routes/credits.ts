import { creditApi, creditPacks, type Redemption } from '@studio/core';
import type { FastifyRequest } from 'fastify';

import type { Scope } from '../db/store';
import { statementCsv, statementOf } from '../features/credits/statement';
import { creditsOwed, takeRefundNotice } from '../features/credits/store-refunds';
import type { Buyer } from '../gateways/receipts/verdict';
import type { Routes } from '../http/api';
import { rateGuard } from '../http/limits';
import { isDirect } from '../loopback';
import { invalid } from '../refusal';
import { costlyRequests, creditUsage, sessionAtRisk } from '../workflows/credit-outlook';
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

const NOTIFICATION_RATE = { max: 600, minutes: 1 };

function buyerOf({ studio }: Scope, request: FastifyRequest): Buyer {
  return { studioId: studio.id, email: studio.owner_email, direct: isDirect(request.raw) };
}

export const creditRoutes: Routes = (api, services) => {
  const { store, clock } = services;
  const { receipts } = services.gateways;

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

  api.serve(creditApi.billing, async (scope, _input, { request }) => ({
    credit_balance: scope.studio.credit_balance,
    upcoming: await upcomingCharges(scope),
    stores: receipts.storesFor(buyerOf(scope, request)),
    credits_owed: await creditsOwed(scope),
    session_at_risk: await sessionAtRisk(scope),
  }));
  api.serve(creditApi.usage, creditUsage);
  api.serve(creditApi.costlyRequests, async (scope) => ({ items: await costlyRequests(scope) }));
  api.serve(creditApi.ledger, (scope, { query }) => listLedger(scope, query));
  api.serve(creditApi.actions, (scope, { query }) => listActions(scope, query));
  api.serve(creditApi.actionClients, (scope, { query }) => listActionClients(scope, query));
  api.serve(creditApi.statements, (scope, { query }) => listStatements(scope, query));
  api.serve(creditApi.statement, async (scope, { id }) =>
    statementOf(scope, await getTerm(scope, id)),
  );
  api.serve(creditApi.statementCsv, async (scope, { id }, { reply }) => {
    const csv = statementCsv(scope, await statementOf(scope, await getTerm(scope, id)));
    reply.type('text/csv; charset=utf-8');
    reply.header('content-disposition', 'attachment; filename="credits.csv"');
    return csv;
  });

  api.serve(creditApi.packs, () => Promise.resolve({ items: [...creditPacks], next_cursor: null }));
  // Signatures are checked before the studio is locked.
  api.serveUnlocked(creditApi.redeem, async (reader, { body }, { request }) => {
    const purchase = await requireGenuine(receipts, body, buyerOf(reader, request));
    return store.write(
      reader.studio.id,
      (scope) => oncePerKey(scope, request, () => redeem(scope, purchase)) as Promise<Redemption>,
    );
  });

  const notificationRate = rateGuard(api.app, services, NOTIFICATION_RATE);
  api.serveOpen(creditApi.appStoreNotification, notificationRate, async ({ body }) => {
    const verdict = await receipts.readAppStoreNotification(body.signedPayload);
    if (!verdict.ok) throw invalid({ signedPayload: verdict.message });
    if (verdict.refund) await takeRefundNotice(store, verdict.refund, clock());
    return {};
  });
};
