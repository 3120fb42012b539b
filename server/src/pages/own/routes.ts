import formBody from '@fastify/formbody';
import { type Endpoint, shape, visitorEndpoints } from '@studio/core';
import type { FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import type { z } from 'zod';

import type { Scope } from '../../db/store';
import { clientWithLink, ownPath, studioWithLink } from '../../features/clients/links';
import { problemsIn } from '../../features/forms/responses';
import { answerOffer } from '../../features/signups/offers';
import { bookOwn } from '../../features/signups/own/booking';
import { cannotCome, comeAfterAll } from '../../features/signups/own/cancelling';
import { overviewOf } from '../../features/signups/own/overview';
import { compressReplies } from '../../http/compression';
import { rateGuard } from '../../http/limits';
import { invalid, Refusal } from '../../refusal';
import { isFormPost, isTicked, postedIn } from '../form/posted';
import { keepPrivate } from '../frame/private';
import type { PageRoutes } from '../frame/routes';
import { sendPage } from '../frame/send';
import { Viewers } from '../schedule/viewers';
import { DEAD_LINK, deadLinkPage } from './shell';
import { currentVersion } from './versions';
import { feed, home, step, type Visit } from './visit';

interface AtLink {
  Params: { token: string; id?: string };
}
type LinkRequest = FastifyRequest<AtLink>;

const byLink = (request: FastifyRequest): string => (request as LinkRequest).params.token;

// A class shares one address on the studio's Wi-Fi, and each open page fetches itself often.
const ADDRESS_RATE = { max: 3000, minutes: 1 };
const LINK_RATE = { max: 300, minutes: 1, by: byLink };
const CHANGE_RATE = { max: 60, minutes: 10, by: byLink };
const DEAD_LINK_RATE = { max: 60, minutes: 1 };

const MAX_POST_BYTES = 2048;
const HIDDEN = { hide: true };
const NO_SUCH_LINK = new Refusal(404, { code: 'not_found', message: DEAD_LINK });

/** A browser's form sends its flags as text. */
const FLAGS = ['make_up', 'accept'];

function bodyOf(request: LinkRequest): unknown {
  if (!isFormPost(request)) return request.body ?? {};
  const typed = Object.entries(postedIn(request.body)).filter(([, value]) => value !== '');
  return Object.fromEntries(
    typed.map(([name, value]) => [name, FLAGS.includes(name) ? isTicked(value) : value]),
  );
}

function documented({ summary, body, reply }: Endpoint): FastifySchema {
  const response = { 200: reply, '4xx': shape.errorReply };
  return { summary, security: [], ...(body && { body }), response };
}

export const ownPageRoutes: PageRoutes = async (app, services) => {
  const { store } = services;
  const countVisit = rateGuard(app, services, LINK_RATE);
  const countChange = rateGuard(app, services, CHANGE_RATE);
  const countDeadLink = rateGuard(app, services, DEAD_LINK_RATE);
  const viewers = new Viewers({ of: (studioId) => currentVersion(services, studioId) }, services);
  await app.register(formBody);
  await compressReplies(app);
  keepPrivate(app);
  app.addHook('onRequest', rateGuard(app, services, ADDRESS_RATE));
  app.addHook('preClose', (done) => {
    viewers.close();
    done();
  });

  /** Answers only for a link that works. */
  function withVisit(
    answer: (visit: Visit, request: LinkRequest, reply: FastifyReply) => unknown,
    isPage: (request: LinkRequest) => boolean = () => false,
  ): (request: LinkRequest, reply: FastifyReply) => Promise<unknown> {
    return async (request, reply) => {
      const { token } = request.params;
      const scope = await studioWithLink(store, 'client_links', token);
      const client = scope && (await clientWithLink(scope, token));
      if (!scope || !client) {
        await countDeadLink(request);
        if (isPage(request)) return sendPage(reply, deadLinkPage(), 404);
        throw NO_SUCH_LINK;
      }
      await countVisit(request);
      return answer({ scope, client, token, origin: services.publicUrl() }, request, reply);
    };
  }

  function servePage(path: string, answer: Parameters<typeof withVisit>[0]): void {
    app.get<AtLink>(
      ownPath(':token') + path,
      { schema: HIDDEN },
      withVisit(answer, () => true),
    );
  }

  /** A program gets the reply. A browser goes back to the page, which says how things now stand. */
  function servePost<E extends Endpoint & { body: z.ZodType }>(
    endpoint: E,
    act: (scope: Scope, clientId: string, body: z.output<E['body']>) => Promise<unknown>,
  ): void {
    async function change({ scope, token }: Visit, request: LinkRequest): Promise<unknown> {
      await countChange(request);
      const body = endpoint.body.safeParse(bodyOf(request));
      if (!body.success) throw invalid(problemsIn(body.error));
      return store.write(scope.studio.id, async (locked) => {
        // The link may have been reset since it was looked up.
        const client = await clientWithLink(locked, token);
        if (!client) throw NO_SUCH_LINK;
        return (await act(locked, client.id, body.data as z.output<E['body']>)) ?? {};
      });
    }

    const options = {
      bodyLimit: MAX_POST_BYTES,
      schema: documented(endpoint),
      // The schema is for OpenAPI. A form's text is read before it is checked.
      validatorCompiler: () => (value: unknown) => ({ value }),
    };
    const handler = withVisit(async (visit, request, reply) => {
      if (!isFormPost(request)) return change(visit, request);
      const { session_id, class_id = '' } = postedIn(request.body);
      const news = await change(visit, request).then(
        () => `about=${encodeURIComponent(session_id ?? class_id)}`,
        (error: unknown) => {
          if (error instanceof Refusal) return `problem=${error.detail.code}`;
          throw error;
        },
      );
      return reply.redirect(`${ownPath(visit.token)}?${news}`, 303);
    }, isFormPost);
    app.post<AtLink>(endpoint.path, options, handler);
  }

  for (const path of ['', '/']) {
    servePage(path, async (visit, { query }, reply) =>
      sendPage(reply, await home(visit, postedIn(query))),
    );
  }
  servePage('/sessions/:id', async (visit, { params }, reply) => {
    const page = await step(visit, params.id ?? '');
    return page
      ? sendPage(reply, page)
      : reply.redirect(`${ownPath(visit.token)}?problem=not_found`, 303);
  });
  servePage('/calendar.ics', async (visit, _request, reply) => sendPage(reply, await feed(visit)));
  servePage('/events', ({ scope }, { method, query }, reply) => {
    if (method === 'HEAD') reply.hijack().raw.writeHead(200).end();
    else viewers.admit(reply, scope.studio.id, { version: postedIn(query).since ?? '' });
  });

  const { summary, book, cancel, back, answer } = visitorEndpoints;
  app.get<AtLink>(
    summary.path,
    { schema: documented(summary) },
    withVisit(async ({ scope, client }) => {
      const overview = await overviewOf(scope, client);
      return { ...overview, make_ups: overview.wallet.makeUps.length };
    }),
  );
  servePost(book, async (scope, id, body) => ({ status: await bookOwn(scope, id, body) }));
  servePost(answer, async (scope, id, body) => ({ status: await answerOffer(scope, id, body) }));
  servePost(cancel, (scope, id, { session_id }) => cannotCome(scope, id, session_id));
  servePost(back, (scope, id, { session_id }) => comeAfterAll(scope, id, session_id));
};
