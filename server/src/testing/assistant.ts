import { Client } from '@modelcontextprotocol/sdk/client/index.js';
import { StreamableHTTPClientTransport } from '@modelcontextprotocol/sdk/client/streamableHttp.js';
import type { CallToolResult } from '@modelcontextprotocol/sdk/types.js';
import { type IssuedMcpToken, type McpScope, mcpScopes, mcpTokenApi } from '@studio/core';
import { onTestFinished } from 'vitest';

import type { Api } from '../../../testing/api-caller';

interface Assistant {
  client: Client;
  issued: IssuedMcpToken;
  /** Gives the tool's result, and throws its text when it is an error. */
  use: (name: string, input?: object) => Promise<Record<string, unknown>>;
}

/** The SDK's own client, connected with a new token for the length of the test. */
export async function connectAssistant(
  api: Api,
  scopes: McpScope[] = [...mcpScopes],
): Promise<Assistant> {
  const issued = await api(mcpTokenApi.create, { body: { label: 'Assistant', scopes } });
  const client = new Client({ name: 'test', version: '1' });
  const requestInit = { headers: { authorization: `Bearer ${issued.token}` } };
  await client.connect(new StreamableHTTPClientTransport(new URL(issued.url), { requestInit }));
  onTestFinished(() => client.close());
  return {
    client,
    issued,
    async use(name, input) {
      const result = (await client.callTool({ name, arguments: { ...input } })) as CallToolResult;
      if (result.isError) throw new Error(JSON.stringify(result.content));
      return result.structuredContent ?? {};
    },
  };
}
