import { type McpToken, mcpTokenApi } from '@studio/core';

import { type Read, useReadAll } from './cache/reads';
import { writeHook } from './cache/use-write';

export function useConnections(): Read<McpToken[]> {
  return useReadAll(mcpTokenApi.list, { query: {} });
}

export const useCreateConnection = writeHook(mcpTokenApi.create);
export const useRevokeConnection = writeHook(mcpTokenApi.revoke);
