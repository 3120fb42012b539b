import type { Endpoint, ErrorDetail, Reply, Sent } from '@studio/core';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { http } from '../data/api/http';

class Failure extends Error {
  constructor(readonly outcome: { status: number; detail: ErrorDetail } | { code: string }) {
    super('The fake server was told to fail.');
  }
}

/** Throw these from a handler. */
export const failure = {
  refusal: (status: number, detail: ErrorDetail) => new Failure({ status, detail }),
  timeout: () => new Failure({ code: AxiosError.ECONNABORTED }),
  dropped: () => new Failure({ code: AxiosError.ERR_NETWORK }),
};

type Received<E extends Endpoint> = Sent<E> & { idempotencyKey: unknown; authorization: unknown };
type Handler<E extends Endpoint> = (request: Received<E>) => Reply<E> | Promise<Reply<E>>;

export interface FakeServer {
  /** While false, nothing answers. */
  reachable: boolean;
  /** Sent with every reply. */
  headers: Record<string, string>;
  /** Answers an endpoint from now on, and returns the growing list of its requests. */
  on: <E extends Endpoint>(endpoint: E, handler: Handler<E>) => Received<E>[];
}

interface Route {
  method: string;
  pattern: RegExp;
  answer: (request: object) => unknown;
}

/** Stands behind the real `call`, in place of the network. Unknown routes answer 404. */
export function fakeServer(): FakeServer {
  const routes: Route[] = [
    { method: 'GET', pattern: /^\/health$/, answer: () => ({ status: 'ok' }) },
  ];
  const server: FakeServer = {
    reachable: true,
    headers: {},
    on: <E extends Endpoint>(endpoint: E, handler: Handler<E>) => {
      const received: Received<E>[] = [];
      routes.unshift({
        method: endpoint.method,
        pattern: new RegExp(`^${endpoint.path.replace(/:\w+/, '([^/]+)')}$`),
        answer: (request) => {
          received.push(request as Received<E>);
          return handler(request as Received<E>);
        },
      });
      return received;
    },
  };

  function answer({
    method,
    url = '',
    params,
    data,
    headers,
  }: InternalAxiosRequestConfig<unknown>): unknown {
    if (!server.reachable) throw failure.dropped();
    const route = routes.find(
      (each) => each.method === method?.toUpperCase() && each.pattern.test(url),
    );
    if (route === undefined)
      throw failure.refusal(404, { code: 'not_found', message: `No fake for ${url}.` });
    return route.answer({
      id: route.pattern.exec(url)?.[1],
      query: params as unknown,
      body: typeof data === 'string' ? (JSON.parse(data) as unknown) : data,
      idempotencyKey: headers.get('Idempotency-Key'),
      authorization: headers.get('Authorization'),
    });
  }

  http.defaults.adapter = async (config) => {
    const respond = (status: number, data: unknown): AxiosResponse => ({
      status,
      data,
      config,
      statusText: '',
      headers: server.headers,
    });
    try {
      return respond(200, await answer(config));
    } catch (error) {
      if (!(error instanceof Failure)) throw error;
      const { message, outcome } = error;
      if ('code' in outcome) throw new AxiosError(message, outcome.code, config);
      throw new AxiosError(
        message,
        undefined,
        config,
        {},
        respond(outcome.status, { error: outcome.detail }),
      );
    }
  };
  return server;
}

export function onePage<Item>(items: Item[]): { items: Item[]; next_cursor: null } {
  return { items, next_cursor: null };
}
