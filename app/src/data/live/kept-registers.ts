import { attendanceApi, type Changes, type Register, registerApi } from '@studio/core';

import { queryClient } from '../cache/query-client';
import { keepRegister } from '../register/keep';
import { outdate, track } from './refresh';

/** Past this many, one request for all the kept registers is cheaper. */
const MOST_READ_SINGLY = 12;

function sessionsOf({ session_ids, client_ids }: NonNullable<Changes['about']>): string[] {
  const held = queryClient.getQueriesData<Register>({
    queryKey: [attendanceApi.register.path],
    // One that is on screen is read again like any other read.
    type: 'inactive',
  });
  return held.flatMap(([, register]) =>
    register &&
    (session_ids.includes(register.session.id) ||
      [...register.entries, ...register.away].some(({ client }) => client_ids.includes(client.id)))
      ? register.session.id
      : [],
  );
}

/**
 * Reads again at once the kept registers that a change was about, or all of them if that is not
 * known. The others are read within minutes, by `useKeptRegisters`.
 */
export function outdateKeptRegisters(about: Changes['about']): void {
  const singly = about && sessionsOf(about);
  const isFew = singly !== null && singly.length <= MOST_READ_SINGLY;
  if (isFew) for (const id of singly) track(keepRegister(id));
  for (const query of queryClient.getQueryCache().findAll({ queryKey: [registerApi.list.path] })) {
    outdate(query, isFew);
  }
}
