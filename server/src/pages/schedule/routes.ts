import { accentNames, EMBED_SCRIPT_PATH, publicApi, shape } from '@studio/core';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';

import { browserAsset } from '../frame/assets';
import type { PageRoutes } from '../frame/routes';
import { sendPage } from '../frame/send';
import { sha256 } from '../../secrets';
import { type Calendar, calendarDocument, calendarEntries } from './calendar';
import { Documents, type Make, PreparedDocument } from './documents';
import { type CurrentListing, ListingCache } from './listing-cache';
import { schedulePath } from './links';
import type { ListedSession } from '../../features/listing/listing';
import { pack } from './packing';
import { previewImage, previewPath } from './preview-image';
import { ROW_LAYOUTS } from './protocol';
import { Viewers } from './viewers';
import { NOT_AVAILABLE, sessionGonePage, unavailablePage } from './views/notices';
import { schedulePage } from './views/schedule-page';
import { sessionPage } from './views/session-page';
import { classNamed } from './weeks';

interface Visit {
  Params: { slug: string; id?: string };
  Querystring: Partial<Record<string, string | string[]>>;
}

type Answer = (
  current: CurrentListing,
  request: FastifyRequest<Visit>,
  reply: FastifyReply,
) => unknown;

const ANY_ORIGIN = { 'access-control-allow-origin': '*' };
const A_DAY = 'public, max-age=86400';
const HIDDEN = { hide: true };

function refuseWithPage(reply: FastifyReply): FastifyReply {
  return sendPage(reply, unavailablePage(), 404);
}

function refuseWithJson(reply: FastifyReply): FastifyReply {
  return reply
    .code(404)
    .headers({ ...ANY_ORIGIN, 'cache-control': 'no-store' })
    .send({ error: { code: 'not_found', message: NOT_AVAILABLE } });
}

function listedSession({ listing }: CurrentListing, id = ''): ListedSession | undefined {
  return listing.sessions.find((session) => session.id === id.toLowerCase());
}

function serveAssets(app: FastifyInstance): void {
  const embedScript = new PreparedDocument(
    pack({
      body: Buffer.from(browserAsset('embed.js')),
      headers: { 'content-type': 'text/javascript; charset=utf-8' },
    }),
  );
  app.get(EMBED_SCRIPT_PATH, { schema: HIDDEN }, (_request, reply) => embedScript.send(reply));
  for (const accent of accentNames) {
    app.get(previewPath(accent), { schema: HIDDEN }, async (_request, reply) => {
      const image = await previewImage(accent);
      return reply.type('image/jpeg').header('cache-control', A_DAY).send(image);
    });
  }
}

export const publicRoutes: PageRoutes = (app, services) => {
  const listingCache = new ListingCache(services.store, services.clock);
  const documents = new Documents();
  const viewers = new Viewers(listingCache, services);
  app.addHook('preClose', (done) => {
    viewers.close();
    done();
  });

  /** Answers only for a schedule that is on, at its current slug. */
  function serve(
    path: string,
    answer: Answer,
    {
      schema = HIDDEN,
      refuse = refuseWithPage,
    }: { schema?: FastifySchema; refuse?: typeof refuseWithPage } = {},
  ): void {
    app.get<Visit>(path, { schema }, async (request, reply) => {
      const { slug } = request.params;
      const current = await listingCache.atSlug(slug.toLowerCase());
      if (!current) return refuse(reply);
      if (slug === current.listing.studio.public_slug) return answer(current, request, reply);
      // Not permanent: the instructor may go back to this slug.
      const moved = request.url.replace(/^.*?\/public\/[^/?]+/, schedulePath(current.listing));
      return reply.headers(ANY_ORIGIN).redirect(moved, 302);
    });
  }

  async function send(
    reply: FastifyReply,
    { scope, version }: Pick<CurrentListing, 'scope' | 'version'>,
    name: string,
    make: Make,
  ): Promise<void> {
    const document = await documents.get(`${scope.studio.id} ${name}`, version, make);
    document.send(reply);
  }

  const schedule =
    (embedded: boolean): Answer =>
    (current, { query }, reply) => {
      const { listing, version } = current;
      const only = classNamed(listing, query.class);
      return send(reply, current, `${embedded ? 'embed' : 'page'} ${only ?? ''}`, () =>
        pack(schedulePage({ listing, version, origin: services.publicUrl(), embedded, only })),
      );
    };

  /** It holds sessions outside the four weeks, so it has a version of its own. */
  async function sendCalendar(
    reply: FastifyReply,
    current: CurrentListing,
    id?: string,
  ): Promise<void> {
    const { scope, listing } = current;
    const calendar: Calendar = {
      studioName: listing.studio.name,
      scheduleUrl: services.publicUrl() + schedulePath(listing),
      entries: await calendarEntries(scope, id),
      kind: id === undefined ? 'feed' : 'file',
    };
    const version = sha256(JSON.stringify(calendar));
    await send(reply, { scope, version }, `calendar ${id ?? ''}`, () =>
      pack(calendarDocument(calendar)),
    );
  }

  serve('/public/:slug', schedule(false));
  serve('/public/:slug/', schedule(false));
  serve('/public/:slug/embed', schedule(true));

  serve('/public/:slug/sessions/:id', (current, { params }, reply) => {
    const session = listedSession(current, params.id);
    if (!session) return sendPage(reply, sessionGonePage(current), 404);
    return send(reply, current, `session ${session.id}`, () =>
      pack(sessionPage(current, session, services.publicUrl())),
    );
  });

  serve('/public/:slug/sessions/:id/calendar.ics', (current, { params }, reply) => {
    const session = listedSession(current, params.id);
    if (!session) return sendPage(reply, sessionGonePage(current), 404);
    return sendCalendar(reply, current, session.id);
  });

  serve('/public/:slug/calendar.ics', (current, _request, reply) => sendCalendar(reply, current));

  serve('/public/:slug/events', ({ scope, version }, { method, query }, reply) => {
    const known = typeof query.since === 'string' ? query.since : version;
    const rows = ROW_LAYOUTS.find((layout) => layout === query.rows);
    if (method === 'HEAD') reply.hijack().raw.writeHead(200).end();
    else viewers.admit(reply, scope.studio.id, { version: known, rows });
  });

  const { path, summary, reply: feed } = publicApi.schedule;
  serve(
    path,
    (current, _request, reply) =>
      send(reply, current, 'json', () =>
        pack({
          body: Buffer.from(JSON.stringify(feed.parse(current.listing))),
          headers: { 'content-type': 'application/json; charset=utf-8', ...ANY_ORIGIN },
        }),
      ),
    {
      refuse: refuseWithJson,
      schema: {
        summary,
        security: [],
        params: z.object({ slug: z.string() }),
        response: { 200: feed, 404: shape.errorReply },
      },
    },
  );

  serveAssets(app);
};
