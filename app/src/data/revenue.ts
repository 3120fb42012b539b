import { revenueApi, type RevenueGlance } from '@studio/core';

import { type Read, useRead } from './cache/reads';

export function useRevenueGlance(): Read<RevenueGlance> {
  return useRead(revenueApi.glance, {});
}
