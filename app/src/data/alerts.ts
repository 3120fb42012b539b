import { type Alert, alertApi } from '@studio/core';
import isEqual from 'lodash/isEqual';
import uniqWith from 'lodash/uniqWith';

import { useReadAll } from './cache/reads';
import { writeHook } from './cache/use-write';

/** From the whole studio's list, which is kept on the phone, since anyone may walk in. */
export function useAlertsOf(clientId: string): Alert[] {
  const all = useReadAll(alertApi.list, { query: {} }).data ?? [];
  const own = all.filter(({ client_id }) => client_id === clientId);
  return uniqWith(
    own.map(({ label, answer }) => ({ label, answer })),
    isEqual,
  );
}

export const useDismissAlert = writeHook(alertApi.dismiss);
