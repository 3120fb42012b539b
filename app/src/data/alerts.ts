import { type Alert, alertApi, type ClientAlert, distinctAlerts } from '@studio/core';

import { type Read, useReadAll } from './cache/reads';
import { writeHook } from './cache/use-write';

/** The whole studio's, which are kept on the phone, since anyone may walk in. */
export function useAlerts(): Read<ClientAlert[]> {
  return useReadAll(alertApi.list, { query: {} });
}

export function useAlertsOf(clientId: string): Alert[] {
  return distinctAlerts(useAlerts().data?.filter(({ client_id }) => client_id === clientId) ?? []);
}

export const useDismissAlert = writeHook(alertApi.dismiss);
