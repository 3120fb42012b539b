import { type McpToken, mcpTokenApi } from '@studio/core';

import { type Read, useRead, useReadAll } from './cache/reads';
import { writeHook } from './cache/use-write';

export function useConnections(): Read<McpToken[]> {
  return useReadAll(mcpTokenApi.list, { query: {} });
}

export function useAssistantAddress(): string | undefined {
  return useRead(mcpTokenApi.address, {}).data?.url;
}

export const useCreateConnection = writeHook(mcpTokenApi.create);
export const useRevokeConnection = writeHook(mcpTokenApi.revoke);
