import { field, fullName, type MakeUp, type SignupRequest } from '@studio/core';
import { keyBy, pick, uniq } from 'lodash-es';
import { z } from 'zod';

import type { Scope } from '../db/store';
import { clientsWithIds } from '../features/clients/clients';
import { findClass } from '../features/schedule/classes';
import { listMakeUps } from '../features/seats/make-ups';
import { pendingOf } from '../features/signups/request-list';
import { bounded, defineTool, paging } from './tool';

export function describeMakeUp({ name, date, expires_on }: MakeUp): object {
  return { for_missing: { class: name, date }, expires_on };
}

/** Those who found no room and match `wanted`, oldest first. */
export async function waitingList(
  scope: Scope,
  wanted: (request: SignupRequest) => boolean,
): Promise<Record<string, unknown>> {
  const pending = await pendingOf(scope);
  return bounded(
    pending
      .filter((request) => request.waiting && wanted(request))
      .map((request) => ({
        ...pick(request, 'client_id', 'class_id', 'start_time', 'position'),
        name: request.client_name,
        class: request.name,
        wants:
          request.session_id === null ? 'a term place' : `the session on ${request.date ?? ''}`,
      })),
  );
}

export const placeTools = [
  defineTool({
    name: 'list_make_ups',
    description: 'Lists the make-ups that clients have earned and can still use, oldest first.',
    needs: 'read',
    input: z.object(paging),
    async run(scope, query) {
      const { items, next_cursor } = await listMakeUps(scope, { ...query, usable: true });
      const clients = await clientsWithIds(scope, uniq(items.map(({ client_id }) => client_id)));
      const clientOf = keyBy(clients, 'id');
      return {
        items: items.flatMap((makeUp) => {
          const client = clientOf[makeUp.client_id];
          if (client?.deleted_at !== null) return [];
          return { client_id: client.id, name: fullName(client), ...describeMakeUp(makeUp) };
        }),
        next_cursor,
      };
    },
  }),

  defineTool({
    name: 'waiting_lists',
    description: 'Lists who is waiting for a place in a full class or session, oldest first.',
    needs: 'read',
    input: z.object({ class_id: field.id.optional() }),
    async run(scope, { class_id }) {
      if (class_id !== undefined) await findClass(scope, class_id);
      return waitingList(scope, (request) => request.class_id === (class_id ?? request.class_id));
    },
  }),
];
