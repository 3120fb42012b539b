import { type ClientPurchase, fullName, type Page, type PaymentQuery } from '@studio/core';
import type { SelectQueryBuilder } from 'kysely';

import { pageOf } from '../../db/paging';
import type { Scope } from '../../db/store';
import type { Tables } from '../../db/tables';
import type { ClientRow } from '../../db/tables/clients';
import {
  asWhole,
  type NamedPurchase,
  namedPurchases,
  purchaseView,
  transfersAmong,
} from '../money/purchases';
import { paidWithin } from './days';

type ClientPurchaseRow = NamedPurchase & Pick<ClientRow, 'first_name' | 'last_name' | 'deleted_at'>;

/** Purchases with what each was for and who made it, deleted clients included. */
export function clientPurchases(
  scope: Scope,
): SelectQueryBuilder<Tables, 'purchases' | 'clients', ClientPurchaseRow> {
  return namedPurchases(scope)
    .innerJoin('clients', 'clients.id', 'purchases.client_id')
    .select(['clients.first_name', 'clients.last_name', 'clients.deleted_at']);
}

function view(scope: Scope, row: ClientPurchaseRow): ClientPurchase {
  return {
    client_name: fullName(row),
    client_deleted: row.deleted_at !== null,
    ...purchaseView(scope, row),
  };
}

export async function listUnpaid(scope: Scope): Promise<ClientPurchase[]> {
  const rows = await clientPurchases(scope)
    .where('purchases.state', '=', 'owed')
    .orderBy('purchases.created_at')
    .orderBy('clients.sort_name')
    .orderBy('purchases.id')
    .execute();
  return rows.map((row) => view(scope, row));
}

export async function listOnAccount(scope: Scope): Promise<ClientPurchase[]> {
  const rows = await clientPurchases(scope)
    .where('purchases.state', '=', 'on_account')
    .orderBy('purchases.paid_at')
    .orderBy('purchases.id')
    .execute();
  return rows.map((row) => view(scope, row));
}

export function listPayments(scope: Scope, query: PaymentQuery): Promise<Page<ClientPurchase>> {
  const payments = transfersAmong<ClientPurchaseRow>(clientPurchases(scope)).where(
    paidWithin(scope, query),
  );
  const order = { by: ['purchases.paid_at', 'purchases.id'], descending: true };
  return pageOf(payments, query, order, (row) => view(scope, asWhole(row)));
}
