import { randomUUID } from 'node:crypto';

import {
  bookingApi,
  type ClassTemplate,
  type Client,
  creditApi,
  type Receipt,
  type Term,
} from '@studio/core';

import type { Api } from './api-caller';
import { addClass, addClients, addDraftTerm } from './arrange';

export async function balanceOf(api: Api): Promise<number> {
  return (await api(creditApi.billing)).credit_balance;
}

export function localReceipt(product_id = 'credits_50'): Receipt {
  return { store: 'local', product_id, transaction_id: randomUUID() };
}

/** A draft with one class and new clients enrolled in it, so activating costs `count`. */
export async function addDraftWithClients(
  api: Api,
  count: number,
  fields?: Parameters<typeof addDraftTerm>[1],
): Promise<{ term: Term; template: ClassTemplate; clients: Client[] }> {
  const term = await addDraftTerm(api, fields);
  const { template } = await addClass(api, term, { capacity: 200 });
  const clients = await addClients(api, count);
  const client_ids = clients.map(({ id }) => id);
  await api(bookingApi.enrol, { id: template.id, body: { client_ids } });
  return { term, template, clients };
}
