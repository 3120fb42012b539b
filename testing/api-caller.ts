import type { Endpoint, ErrorDetail, Reply, Sent } from '@studio/core';

type Input<E extends Endpoint> = unknown extends Sent<E> ? [] : [Sent<E>];

/** Calls one of core's endpoints over HTTP, and throws on a refusal. */
export type Api = <E extends Endpoint>(endpoint: E, ...input: Input<E>) => Promise<Reply<E>>;

interface Parts {
  id?: string;
  slug?: string;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
}

/** Carries the reply's status and error, for `rejects.toMatchObject({ status, code })`. */
export type ApiFailure = Error & ErrorDetail & { status: number };

type Headers = Record<string, string>;

export async function sendJson(
  method: Endpoint['method'],
  url: string | URL,
  { body = {}, token, headers }: { body?: unknown; token?: string; headers?: Headers } = {},
): Promise<unknown> {
  const response = await fetch(url, {
    method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: method === 'GET' ? undefined : JSON.stringify(body),
  });
  if (response.ok) return response.json();
  const { status } = response;
  const { error } = (await response.json()) as { error: ErrorDetail };
  const message = `${method} ${String(url)} gave ${status}: ${error.message}`;
  throw Object.assign(new Error(), error, { status, message }) satisfies ApiFailure;
}

export function apiCaller(serverUrl: string, token?: string, headers?: Headers): Api {
  return async <E extends Endpoint>(endpoint: E, ...input: Input<E>) => {
    const { id, slug, query = {}, body } = (input[0] ?? {}) as Parts;
    const url = new URL(endpoint.path.replace(/:(id|slug)/, id ?? slug ?? ''), serverUrl);
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) url.searchParams.set(name, String(value));
    }
    return (await sendJson(endpoint.method, url, { body, token, headers })) as Reply<E>;
  };
}
