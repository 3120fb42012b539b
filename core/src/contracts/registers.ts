import { z } from 'zod';

import { register } from './attendance';
import type { Endpoints } from './endpoint';
import * as field from './fields';
import { session } from './sessions';
import * as shape from './shapes';

export const MAX_REGISTER_DAYS = 31;
export const MAX_REGISTERS_A_PAGE = 50;
export const UNMARKED_DAYS = 28;

const registerQuery = field.pageQuery.extend({ from: field.day, to: field.day });
export type RegisterQuery = z.output<typeof registerQuery>;

const dueBalance = z.object({ client_id: shape.id, owed: shape.money });
export type DueBalance = z.output<typeof dueBalance>;

/** What a phone reads to be ready for a hall with no signal. */
export const registerApi = {
  list: {
    method: 'GET',
    path: '/registers',
    summary: `List the registers of up to ${MAX_REGISTER_DAYS} days, at most ${MAX_REGISTERS_A_PAGE} a page`,
    query: registerQuery,
    reply: shape.pageOf(register),
  },
  unmarked: {
    method: 'GET',
    path: '/registers/unmarked',
    summary: `List the sessions of the last ${UNMARKED_DAYS} days that had bookings and have no marks`,
    reply: shape.listOf(session),
  },
  balances: {
    method: 'GET',
    path: '/registers/balances',
    summary: 'List all that is due from each client who owes anything',
    reply: shape.listOf(dueBalance),
  },
  clock: {
    method: 'GET',
    path: '/clock',
    summary: "Read the server's time, which caps every marked_at",
    reply: z.object({ now: shape.instant }),
  },
} as const satisfies Endpoints;
