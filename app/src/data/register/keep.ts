import { attendanceApi, type Register } from '@studio/core';
import type { QueryKey } from '@tanstack/react-query';

import { ApiError, call } from '../api';
import { keyFor, queryClient } from '../cache/query-client';
import { currentAccountId } from '../sign-in/store';

export function registerKey(sessionId: string): QueryKey {
  return keyFor(attendanceApi.register, 'one', { id: sessionId });
}

/** Stores registers as of when they were asked for, so a slow answer never replaces a later one. */
export async function keep(fetchRegisters: () => Promise<Register[]>): Promise<void> {
  const accountId = currentAccountId();
  const updatedAt = Date.now();
  const registers = await fetchRegisters();
  if (accountId !== currentAccountId()) return;
  for (const register of registers) {
    const key = registerKey(register.session.id);
    const heldAt = queryClient.getQueryState(key)?.dataUpdatedAt ?? 0;
    const isOvertaken = heldAt > updatedAt && heldAt <= Date.now();
    if (!isOvertaken) queryClient.setQueryData(key, register, { updatedAt });
  }
}

/** A session that has been deleted has nothing left to keep. */
export async function keepRegister(id: string): Promise<void> {
  try {
    await keep(async () => [await call(attendanceApi.register, { id })]);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'not_found')) throw error;
    queryClient.removeQueries({ queryKey: registerKey(id), type: 'inactive' });
  }
}
