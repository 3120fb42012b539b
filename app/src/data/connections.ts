import { type McpToken, mcpTokenApi } from '@studio/core';

import { type Read, useReadAll } from './cache/reads';

export function useConnections(): Read<McpToken[]> {
  return useReadAll(mcpTokenApi.list, { query: {} });
}
