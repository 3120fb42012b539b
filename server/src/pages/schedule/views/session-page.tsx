import { withOffset } from '@studio/core';
import type { ComponentChildren, JSX } from 'preact';

import type { RenderedPage } from '../../frame/document';
import { Icon } from '../../frame/icons';
import { endOf } from '../../../features/schedule/sessions';
import type { CurrentListing } from '../listing-cache';
import { schedulePath, sessionPath, sessionSignupPath } from '../links';
import type { ListedClass, ListedSession } from '../../../features/listing/listing';
import { waysSold } from '../../../features/listing/ways-sold';
import { isNamed, runs } from '../weeks';
import { placeLine } from '../../../features/listing/wording';
import { Advice } from './advice';
import { termPlacesPill, venue } from './classes';
import { classOf, placesFor, termCover, termOffer } from './offers';
import { eventData, StructuredData } from './structured-data';
import { LinkPreview, livePage, type View, viewOf } from './live-page';
import { changesTo, signupLabel, spacesPill } from './rows';

const OTHER_DATES = 6;

interface SessionProps {
  view: View;
  session: ListedSession;
}

function Fact({ label, children }: { label: string; children: ComponentChildren }): JSX.Element {
  return (
    <div>
      <dt>{label}</dt>
      <dd>{children}</dd>
    </div>
  );
}

function TermFact({ view: { formats }, listed }: { view: View; listed: ListedClass }): JSX.Element {
  return (
    <Fact label="Term">
      <b>{formats.price(listed.join_price)}</b> {termCover(listed)}
      <p class="muted">
        {listed.term.name}, until {formats.date(listed.term.end_date)}
      </p>
      {termPlacesPill(listed)}
    </Fact>
  );
}

function Facts({ view, session }: SessionProps): JSX.Element {
  const changes = changesTo(view, session);
  const listed = classOf(view.listing, session);
  const term = termOffer(listed);
  const place = venue(session);
  return (
    <dl class="card facts">
      <Fact label={runs(session) ? 'Spaces' : 'Status'}>{spacesPill(view, session)}</Fact>
      {changes.length > 0 && <Fact label="Changed">{changes}</Fact>}
      <Fact label="Length">{session.duration_min} min</Fact>
      {place && <Fact label="Place">{place}</Fact>}
      {waysSold(session).bySession && (
        <Fact label={listed?.date ? 'One-off' : 'Drop-in'}>
          <b>{view.formats.price(session.drop_in_price)}</b>
        </Fact>
      )}
      {term && <TermFact view={view} listed={term} />}
    </dl>
  );
}

function googleCalendarUrl({ view, session }: SessionProps): string {
  const dates = [session.starts_at, endOf(session)].map((at) => at.replace(/[-:]|\.\d+/g, ''));
  const query = new URLSearchParams({
    action: 'TEMPLATE',
    text: session.name,
    dates: dates.join('/'),
    location: placeLine(session),
    details: view.origin + schedulePath(view.listing),
  });
  return `https://calendar.google.com/calendar/render?${query.toString()}`;
}

function Actions(props: SessionProps): JSX.Element {
  const { view, session } = props;
  return (
    <div id="actions" class="actions">
      <a class="button main" href={sessionSignupPath(view.listing, session)}>
        {signupLabel(placesFor(view.listing, session) === 0)}
      </a>
      <a class="button plain" href={`${sessionPath(view.listing, session.id)}/calendar.ics`}>
        <Icon name="calendarAdd" /> Add to calendar
      </a>
      <a class="button plain" href={googleCalendarUrl(props)} target="_blank" rel="noopener">
        Google Calendar
      </a>
    </div>
  );
}

function OtherDates({ view, session }: SessionProps): JSX.Element | null {
  const { listing, formats } = view;
  const others = listing.sessions
    .filter((other) => other !== session && runs(other) && isNamed(other, session.name))
    .slice(0, OTHER_DATES);
  if (others.length === 0) return null;
  return (
    <section id="others" class="day">
      <h2>Other dates</h2>
      <ul class="card">
        {others.map((other) => (
          <li id={`session-${other.id}`}>
            <a href={sessionPath(listing, other.id)}>
              {formats.day(other.date)}, {formats.time(other.start_time)} {spacesPill(view, other)}
            </a>
          </li>
        ))}
      </ul>
    </section>
  );
}

function SessionDetails({ view, session }: SessionProps): JSX.Element {
  const { listing, formats } = view;
  const description = classOf(listing, session)?.description;
  const ends = withOffset(endOf(session), listing.studio.timezone).slice(11, 16);
  return (
    <main class={runs(session) ? 'column session' : 'column session cancelled'}>
      <a class="back" href={schedulePath(listing)}>
        <Icon name="back" /> {listing.studio.name}
      </a>
      <header class="banner">
        <div>
          <p class="eyebrow">{formats.longDay(session.date)}</p>
          <h1 dir="auto">{session.name}</h1>
          <p>
            <time datetime={session.starts_at}>
              {formats.time(session.start_time)} – {formats.time(ends)}
            </time>{' '}
            {formats.zone}
          </p>
        </div>
      </header>
      {description && (
        <p class="prose" dir="auto">
          {description}
        </p>
      )}
      <Facts view={view} session={session} />
      {runs(session) && <Actions view={view} session={session} />}
      <OtherDates view={view} session={session} />
      <Advice view={view} />
    </main>
  );
}

export function sessionPage(
  { listing, version }: CurrentListing,
  session: ListedSession,
  origin: string,
): RenderedPage {
  const view = viewOf(listing, origin);
  const { formats } = view;
  const { name, accent } = listing.studio;
  const title = `${runs(session) ? '' : 'Cancelled: '}${session.name} · ${formats.instant(session.starts_at)}`;
  const description = [
    name,
    placeLine(session),
    `${session.duration_min} min`,
    waysSold(session).bySession && `Drop-in ${formats.price(session.drop_in_price)}`,
    classOf(listing, session)?.description,
  ]
    .filter(Boolean)
    .join(' · ');
  const head = (
    <>
      <LinkPreview
        view={view}
        title={title}
        description={description}
        path={sessionPath(listing, session.id)}
      />
      <StructuredData data={eventData(view, session, description)} />
    </>
  );
  return livePage(
    { title, accent, version, head, indexed: true },
    <SessionDetails view={view} session={session} />,
  );
}
