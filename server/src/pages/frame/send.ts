import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';

import { refusalFor } from '../../http/errors';
import type { Log } from '../../log';
import type { Refusal } from '../../refusal';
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

/** In this context a browser gets a page for a refusal or a fault. Programs still get JSON. */
export function answerErrorsWithPages(app: FastifyInstance, log: Log): void {
  app.setErrorHandler<FastifyError | Refusal>((error, request, reply) => {
    if (!request.headers.accept?.includes('text/html')) throw error;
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
