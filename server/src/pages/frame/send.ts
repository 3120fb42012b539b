import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { refusalFor } from '../../http/errors';
import type { Log } from '../../log';
import { notFound, type Refusal } from '../../refusal';
import type { RenderedPage } from './document';
import { messagePage } from './message-page';

/** Sends a page made for this one request, which nothing may keep. */
export function sendPage(reply: FastifyReply, page: RenderedPage, status = 200): FastifyReply {
  return reply
    .code(status)
    .headers(page.headers)
    .header('cache-control', 'no-store')
    .send(page.body);
}

function isBrowser({ headers }: FastifyRequest): boolean {
  return headers.accept?.includes('text/html') ?? false;
}

/** A link that was cut short or mistyped matches no route, so it has no context of its own. */
export function answerUnknownAddresses(app: FastifyInstance): void {
  app.setNotFoundHandler((request, reply) => {
    if (!isBrowser(request)) throw notFound('address');
    const text = 'Check the link, or ask your instructor for a new one.';
    return sendPage(reply, messagePage({ title: 'Page not found', text, frameable: true }), 404);
  });
}

/** In this context a browser gets a page for a refusal or a fault. Programs still get JSON. */
export function answerErrorsWithPages(app: FastifyInstance, log: Log): void {
  app.setErrorHandler<FastifyError | Refusal>((error, request, reply) => {
    if (!isBrowser(request)) throw error;
    const refusal = refusalFor(error, request);
    if (!refusal) log(`${request.method} ${request.routeOptions.url ?? ''} failed`, error);
    const page = messagePage({
      title: refusal?.status === 404 ? 'Page not found' : 'That did not work',
      text: refusal?.message ?? 'Something went wrong on our side. Try again in a moment.',
      frameable: true,
    });
    return sendPage(reply.headers(refusal?.headers ?? {}), page, refusal?.status ?? 500);
  });
}
