import {
  type Endpoint,
  field,
  type Parsed,
  type PlannedWrite,
  READ_FROM_HEADER,
  type Reply,
  REVISION_HEADER,
  shape,
} from '@studio/core';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { z } from 'zod';

import { ReadRecorder } from '../db/read-sources';
import type { Scope } from '../db/store';
import { studioForToken } from '../features/accounts/tokens';
import { currentId } from '../features/clients/clients';
import { invalid } from '../refusal';
import type { Services } from '../services';
import { writeOrStateShortfall } from '../workflows/shortfall';
import { oncePerKey } from '../features/idempotency/keys';
import { type Guard, rateGuard } from './limits';

const SIGNED_IN_RATE = {
  max: 12_000,
  minutes: 1,
  by: (request: FastifyRequest): string => request.getDecorator<Scope>('scope').studio.id,
};

interface Exchange {
  request: FastifyRequest;
  reply: FastifyReply;
}

type Handler<E extends Endpoint> = (
  scope: Scope,
  input: Parsed<E>,
  exchange: Exchange,
) => Promise<Reply<E>>;

interface Options {
  bodyLimit?: number;
  /** A rate limit of the route's own. */
  guard?: Guard;
  /** The reply holds a secret, or the studio is gone: keep nothing under an Idempotency-Key. */
  unrecorded?: boolean;
}

/** Each feature's routes file exports one of these. */
export type Routes = (api: Api, services: Services) => void | Promise<void>;

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

function inputOf<E extends Endpoint>({ params, query, body }: FastifyRequest): Parsed<E> {
  return { ...(params as object), query, body } as Parsed<E>;
}

/** A write that was queued on a phone may name a client who has since been merged away. */
async function followingMerges<Input>(scope: Scope, input: Input): Promise<Input> {
  const { body } = input as { body?: { client_id?: unknown } };
  if (typeof body?.client_id !== 'string') return input;
  return { ...input, body: { ...body, client_id: await currentId(scope, body.client_id) } };
}

type Work = (scope: Scope) => Promise<unknown>;

const ID_IN_PATH = /\b[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\b/i;

function parsedBody({ body: contract }: Endpoint, body: unknown): unknown {
  const read = contract?.safeParse(body);
  if (!read?.error) return read?.data;
  throw invalid(
    Object.fromEntries(read.error.issues.map(({ path, message }) => [path[0] ?? 'body', message])),
  );
}

/** Serves contracts: validation, the sign-in guard, the transaction and idempotency. */
export class Api {
  private readonly signedInRate: Guard;
  /** The writes that do all their work in one transaction, by method and path. */
  private readonly writes = new Map<string, { endpoint: Endpoint; handler: Handler<Endpoint> }>();

  constructor(
    readonly app: FastifyInstance,
    private readonly services: Services,
  ) {
    this.signedInRate = rateGuard(app, services, SIGNED_IN_RATE);
    app.decorateRequest('scope', null);
    app.addHook('onRequest', ({ method, headers }, reply, done) => {
      if (method !== 'GET' || headers.authorization) reply.header('cache-control', 'no-store');
      done();
    });
  }

  /** A GET reads; anything else runs in the studio's transaction, once per Idempotency-Key. */
  serve<E extends Endpoint>(endpoint: E, handler: Handler<E>, options: Options = {}): void {
    const inTransaction = this.inTransaction(endpoint, handler, options);
    const reading: Handler<E> = async ({ studio }, input, exchange) => {
      const { store } = this.services;
      const sources = new ReadRecorder();
      const scope = store.scope(sources.watching(studio), store.shared.withPlugin(sources));
      const answer = await handler(scope, input, exchange);
      void exchange.reply.header(REVISION_HEADER, studio.revision);
      if (sources.tables) void exchange.reply.header(READ_FROM_HEADER, [...sources.tables].join());
      return answer;
    };
    this.serveUnlocked(endpoint, endpoint.method === 'GET' ? reading : inTransaction, options);
    if (!options.unrecorded) {
      this.writes.set(`${endpoint.method} ${endpoint.path}`, { endpoint, handler });
    }
  }

  /** A write with slow work to do first. `prepare` does that unlocked, and returns the write. */
  servePrepared<E extends Endpoint>(
    endpoint: E,
    prepare: (...given: Parameters<Handler<E>>) => Promise<Handler<E>>,
    options: Options = {},
  ): void {
    const handler: Handler<E> = async (...given) =>
      this.inTransaction(endpoint, await prepare(...given), options)(...given);
    this.serveUnlocked(endpoint, handler, options);
  }

  /** What a request would do in its transaction, for a caller who will roll that back. */
  workOf({ method, path, body }: PlannedWrite, exchange: Exchange): Work {
    const write = this.writes.get(`${method} ${path.replace(ID_IN_PATH, ':id')}`);
    if (!write || path.includes(':')) {
      throw invalid({ path: 'Give the path of a write, such as /bookings.' });
    }
    const id = ID_IN_PATH.exec(path)?.[0].toLowerCase();
    const input = { id, query: {}, body: parsedBody(write.endpoint, body) };
    return async (scope) => write.handler(scope, await followingMerges(scope, input), exchange);
  }

  /** A write with nothing to tell: it answers `{}`. */
  serveAction<E extends Endpoint & { reply: typeof field.nothing }>(
    endpoint: E,
    action: (...given: Parameters<Handler<E>>) => Promise<unknown>,
    options?: Options,
  ): void {
    const handler: Handler<E> = async (...given) => {
      await action(...given);
      return {} as Reply<E>;
    };
    this.serve(endpoint, handler, options);
  }

  /** Signed in, with no transaction: for reads, and slow work that must not hold the lock. */
  serveUnlocked<E extends Endpoint>(endpoint: E, handler: Handler<E>, options: Options = {}): void {
    const signIn: Guard = async (request) => {
      request.setDecorator('scope', await studioForToken(this.services, bearerToken(request)));
    };
    this.route(
      endpoint,
      {
        bodyLimit: options.bodyLimit,
        onRequest: [signIn, this.signedInRate, options.guard ?? []].flat(),
      },
      (input, exchange) => handler(exchange.request.getDecorator<Scope>('scope'), input, exchange),
    );
  }

  /** Open to anyone, so it must bring a rate limit. */
  serveOpen<E extends Endpoint>(
    endpoint: E,
    guard: Guard,
    handler: (input: Parsed<E>, exchange: Exchange) => Promise<Reply<E>>,
  ): void {
    this.route(endpoint, { onRequest: guard, schema: { security: [] } }, handler);
  }

  private inTransaction<E extends Endpoint>(
    endpoint: E,
    handler: Handler<E>,
    options: Options,
  ): Handler<E> {
    return ({ studio }, input, exchange) =>
      writeOrStateShortfall(this.services.store, studio.id, async (scope) => {
        const current = await followingMerges(scope, input);
        if (options.unrecorded) return handler(scope, current, exchange);
        const work = async (): Promise<unknown> =>
          endpoint.reply.parse(await handler(scope, current, exchange));
        return (await oncePerKey(scope, exchange.request, work)) as Reply<E>;
      });
  }

  private route<E extends Endpoint>(
    endpoint: E,
    options: RouteShorthandOptions,
    handler: (input: Parsed<E>, exchange: Exchange) => Promise<Reply<E>>,
  ): void {
    const { method, path, summary, query, body, creates } = endpoint;
    const status = creates ? 201 : 200;
    this.app.route({
      ...options,
      method,
      url: path,
      schema: {
        ...options.schema,
        summary,
        ...(path.includes(':id') && { params: z.looseObject({ id: field.id }) }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        response: { [status]: endpoint.reply, '4xx': shape.errorReply },
      },
      preValidation: (request, _reply, done) => {
        request.body ??= {};
        done();
      },
      handler: (request, reply) =>
        handler(inputOf<E>(request), { request, reply: reply.code(status) }),
    });
  }
}
