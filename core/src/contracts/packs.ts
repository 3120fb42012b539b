import { z } from 'zod';

import type { Endpoints } from './endpoint';
import * as field from './fields';
import * as shape from './shapes';

export const pack = z.object({
  id: shape.id,
  client_id: shape.id,
  name: z.string(),
  sessions_total: z.number(),
  sessions_left: z.number(),
  expires_on: shape.day.nullable(),
  price: shape.money,
  waived: shape.money,
  paid: z.boolean(),
  owed: shape.money,
  created_at: shape.instant,
});
export type Pack = z.output<typeof pack>;

export const packFields = z.object({
  name: field.requiredLine(80),
  sessions_total: field.wholeNumber(1, 500),
  /** For a pack that was begun elsewhere. By default, all of them. */
  sessions_left: field.wholeNumber(0, 500).nullish(),
  price: field.typedMoney,
  expires_on: field.day.nullish(),
});

const newPack = packFields.extend({ id: field.id.optional(), client_id: field.id });
export type NewPack = z.output<typeof newPack>;

const packChanges = packFields.partial();
export type PackChanges = z.output<typeof packChanges>;

const packQuery = field.pageQuery.extend({ client_id: field.id.optional() });
export type PackQuery = z.output<typeof packQuery>;

export const packApi = {
  list: {
    method: 'GET',
    path: '/packs',
    summary: 'List class packs, oldest first',
    query: packQuery,
    reply: shape.pageOf(pack),
  },
  create: {
    method: 'POST',
    path: '/packs',
    summary: 'Sell a class pack',
    body: newPack,
    reply: pack,
    creates: true,
  },
  get: { method: 'GET', path: '/packs/:id', summary: 'Read a pack', reply: pack },
  update: {
    method: 'PATCH',
    path: '/packs/:id',
    summary: 'Change a pack',
    body: packChanges,
    reply: pack,
  },
  remove: {
    method: 'DELETE',
    path: '/packs/:id',
    summary: 'Delete an unused, unpaid pack',
    reply: field.nothing,
  },
} as const satisfies Endpoints;
