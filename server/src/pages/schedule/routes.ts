import {
  accentNames,
  EMBED_SCRIPT_PATH,
  publicApi,
  type PublicSchedule,
  shape,
} from '@studio/core';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';

import { browserAsset } from '../frame/assets';
import type { PageRoutes } from '../frame/routes';
import { sendPage } from '../frame/send';
import { sha256 } from '../../secrets';
import { calendarSessions } from '../../features/listing/calendar-sessions';
import { studioAdvice } from '../../features/listing/wording';
import { calendarDocument } from './calendar';
import { Documents, type Render, whenReady } from './documents';
import { rowsEvent } from './events';
import { type CurrentListing, ListingCache } from './listing-cache';
import { photoBytes } from '../../features/listing/photo';
import { photoPath, schedulePath } from './links';
import type { ListedSession } from '../../features/listing/listing';
import { previewImage, previewPath } from './preview-image';
import { ROW_LAYOUTS, type RowLayout } from './protocol';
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
const FOR_GOOD = 'public, max-age=31536000, immutable';
const PHOTO_TYPES = [
  ['webp', 'image/webp'],
  ['jpg', 'image/jpeg'],
] as const;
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

/** The contract drops every field that it does not name. */
function publicSchedule({ listing }: CurrentListing, origin: string): PublicSchedule {
  const photo = photoPath(listing, 'jpg');
  const studio = { ...listing.studio, photo_url: photo && origin + photo };
  return publicApi.schedule.reply.parse({ ...listing, studio });
}

function serveAssets(app: FastifyInstance, documents: Documents): void {
  app.get(EMBED_SCRIPT_PATH, { schema: HIDDEN }, (_request, reply) =>
    documents.send(reply, EMBED_SCRIPT_PATH, () => ({
      body: Buffer.from(browserAsset('embed.js')),
      headers: { 'content-type': 'text/javascript; charset=utf-8' },
    })),
  );
  for (const accent of accentNames) {
    app.get(previewPath(accent), { schema: HIDDEN }, async (_request, reply) => {
      const image = await previewImage(accent);
      return reply.type('image/jpeg').header('cache-control', A_DAY).send(image);
    });
  }
}

export const publicRoutes: PageRoutes = (app, services) => {
  const listingCache = new ListingCache(services.store, services.clock);
  const canMail = services.gateways.messaging.email !== undefined;
  const documents = new Documents(services.shortcuts);
  const viewers = new Viewers({ of: (id) => listingCache.of(id), rowsEvent }, services);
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
    app.get<Visit>(path, { schema }, (request, reply) => {
      const { slug } = request.params;
      return whenReady(listingCache.atSlug(slug.toLowerCase()), (current) => {
        if (!current) return refuse(reply);
        if (slug === current.listing.studio.public_slug) return answer(current, request, reply);
        // Not permanent: the instructor may go back to this slug.
        const moved = request.url.replace(/^.*?\/public\/[^/?]+/, schedulePath(current.listing));
        return reply.headers(ANY_ORIGIN).redirect(moved, 302);
      });
    });
  }

  /** For a document that its address and the listing decide alone. */
  function send(
    reply: FastifyReply,
    current: CurrentListing,
    kind: string,
    render: Render,
  ): unknown {
    // A listing names its studio's slug, so no two studios share a version.
    return documents.send(reply, current.version + kind, render, listingCache.watch(current));
  }

  const schedule =
    (layout: RowLayout): Answer =>
    (current, { query }, reply) => {
      const { listing, version } = current;
      const only = classNamed(listing, query.class);
      const embedded = layout === 'embed';
      return send(reply, current, only === undefined ? layout : `${layout} ${only}`, () =>
        schedulePage({ listing, version, origin: services.publicUrl(), embedded, only, canMail }),
      );
    };

  /** It holds sessions outside the four weeks, so the listing's version is not enough. */
  async function sendCalendar(
    reply: FastifyReply,
    { scope, listing, version }: CurrentListing,
    id?: string,
  ): Promise<unknown> {
    const entries = await calendarSessions(scope, id);
    const kind = id === undefined ? 'feed' : 'file';
    return documents.send(reply, `${version}${kind} ${sha256(JSON.stringify(entries))}`, () =>
      calendarDocument({
        studioName: listing.studio.name,
        scheduleUrl: services.publicUrl() + schedulePath(listing),
        advice: studioAdvice(listing.studio),
        entries,
        kind,
      }),
    );
  }

  serve('/public/:slug', schedule('page'));
  serve('/public/:slug/', schedule('page'));
  serve('/public/:slug/embed', schedule('embed'));

  serve('/public/:slug/sessions/:id', (current, { params }, reply) => {
    const session = listedSession(current, params.id);
    if (!session) return sendPage(reply, sessionGonePage(current), 404);
    return send(reply, current, `session ${session.id}`, () =>
      sessionPage(current, session, services.publicUrl()),
    );
  });

  serve('/public/:slug/sessions/:id/calendar.ics', (current, { params }, reply) => {
    const session = listedSession(current, params.id);
    if (!session) return sendPage(reply, sessionGonePage(current), 404);
    return sendCalendar(reply, current, session.id);
  });

  serve('/public/:slug/calendar.ics', (current, _request, reply) => sendCalendar(reply, current));

  for (const [format, type] of PHOTO_TYPES) {
    serve(`/public/:slug/photos/:id.${format}`, async ({ scope }, { params }, reply) => {
      const photo = await photoBytes(scope, params.id ?? '', format);
      if (!photo) return refuseWithPage(reply);
      return reply.type(type).header('cache-control', FOR_GOOD).send(photo);
    });
  }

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
      send(reply, current, 'json', () => ({
        body: Buffer.from(JSON.stringify(publicSchedule(current, services.publicUrl()))),
        headers: { 'content-type': 'application/json; charset=utf-8', ...ANY_ORIGIN },
      })),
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

  serveAssets(app, documents);
};
