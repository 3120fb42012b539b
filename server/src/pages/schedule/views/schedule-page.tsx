import { daysFromMonday } from '@studio/core';
import { sortBy } from 'lodash-es';
import type { JSX } from 'preact';

import type { RenderedPage } from '../../frame/document';
import { Icon } from '../../frame/icons';
import type { CurrentListing } from '../listing-cache';
import { schedulePath, sessionPath, signupPath } from '../links';
import { waysSold } from '../../../features/listing/ways-sold';
import { isNamed, runs, weeksOf } from '../weeks';
import { LinkPreview, livePage, type View, viewOf } from './live-page';
import { classFilter, weekJumps } from './navigation';
import { laterClassRow } from './rows';
import { nearDay, weekSection } from './week-section';

interface PartProps {
  view: View;
  /** The one class to show. */
  only?: string;
}

function NextClass({ view, only }: PartProps): JSX.Element | null {
  const { listing, formats } = view;
  const next = listing.sessions.find(
    (session) => runs(session) && (!only || isNamed(session, only)),
  );
  if (!next) return null;
  return (
    <a class="next" href={sessionPath(listing, next.id)}>
      <span>
        Next class · {nearDay(view, next.date) ?? formats.day(next.date)},{' '}
        {formats.time(next.start_time)} <b>{next.name}</b>
      </span>
      <Icon name="back" />
    </a>
  );
}

function StudioBanner({ view, only }: PartProps): JSX.Element {
  const { name, about } = view.listing.studio;
  return (
    <header class="banner">
      <div>
        <p class="eyebrow">
          Class schedule <span class="signal">Live</span>
        </p>
        <h1 dir="auto">{name}</h1>
        {about && <p dir="auto">{about}</p>}
      </div>
      <NextClass view={view} only={only} />
    </header>
  );
}

function EmptyMonth({ view }: PartProps): JSX.Element {
  const { listing, formats, target } = view;
  const { next_start, break_days } = listing;
  return (
    <section id="empty" class="card message">
      <span class="emblem">
        <Icon name={break_days.length > 0 ? 'pause' : 'calendar'} />
      </span>
      <h2>{break_days.length > 0 ? 'Term break' : 'No classes in the next four weeks'}</h2>
      <p>
        {next_start === null
          ? 'New dates will appear here as soon as they are set. You can leave your details now.'
          : `The next class is on ${formats.longDay(next_start)}.`}
      </p>
      {next_start === null && (
        <a class="button" href={signupPath(listing)} target={target}>
          Sign up
        </a>
      )}
    </section>
  );
}

function LaterClasses({ view, only }: PartProps): JSX.Element | null {
  const { classes, sessions } = view.listing;
  const listed = new Set(sessions.map(({ class_id }) => class_id));
  const later = sortBy(
    classes.filter(
      (each) => !listed.has(each.id) && waysSold(each).byTerm && (!only || isNamed(each, only)),
    ),
    [({ term }) => term.start_date, ({ weekday }) => daysFromMonday(weekday), 'start_time'],
  );
  if (later.length === 0) return null;
  return (
    <section id="later" class="week">
      <h2>
        Further ahead <span class="muted">Term places</span>
      </h2>
      <ul>{later.map((each) => laterClassRow(view, each))}</ul>
    </section>
  );
}

function Subscriptions({ view }: PartProps): JSX.Element {
  const feed = `${view.origin}${schedulePath(view.listing)}/calendar.ics`;
  const webcal = feed.replace(/^https?/, 'webcal');
  const google = `https://calendar.google.com/calendar/r?cid=${encodeURIComponent(webcal)}`;
  return (
    <footer class="card">
      <h2>Keep the schedule in your calendar</h2>
      <p class="muted">It updates when a class moves or is cancelled.</p>
      <div class="actions">
        <a class="button plain" href={webcal} target={view.target}>
          Apple or Outlook
        </a>
        <a class="button plain" href={google} target="_blank" rel="noopener">
          Google
        </a>
      </div>
    </footer>
  );
}

function Schedule({ view, only }: PartProps): JSX.Element {
  const { listing, formats, embedded } = view;
  const isEmpty = listing.sessions.length === 0;
  const weeks = isEmpty ? [] : weeksOf(listing, only);
  return (
    <div class={['schedule', embedded && 'embedded', isEmpty && 'bare'].filter(Boolean).join(' ')}>
      {!embedded && <StudioBanner view={view} only={only} />}
      {!isEmpty && (
        <div id="tools">
          {classFilter(view, only)}
          {weekJumps(view, weeks)}
        </div>
      )}
      <main id="sessions">
        {embedded && <h1 class="unseen">{listing.studio.name}</h1>}
        {isEmpty && <EmptyMonth view={view} />}
        {listing.classes.length + listing.sessions.length > 0 && (
          <p id="zone" class="muted">
            <Icon name="clock" /> All times are {formats.zone}
          </p>
        )}
        {weeks.map((week, ahead) => weekSection(view, week, { ahead, only }))}
        <LaterClasses view={view} only={only} />
      </main>
      <Subscriptions view={view} />
    </div>
  );
}

export interface ScheduleRequest extends Pick<CurrentListing, 'listing' | 'version'> {
  origin: string;
  embedded: boolean;
  only?: string;
}

export function schedulePage(request: ScheduleRequest): RenderedPage {
  const { listing, version, origin, embedded, only } = request;
  const view = viewOf(listing, origin, embedded);
  const { name, about, accent } = listing.studio;
  const title = `${name} · ${only ?? 'Class schedule'}`;
  const path = schedulePath(listing);
  const head = (
    <>
      <LinkPreview
        view={view}
        title={title}
        description={about || 'See class times, prices and spaces left, and sign up.'}
        path={path}
      />
      <link rel="alternate" type="text/calendar" href={`${path}/calendar.ics`} />
    </>
  );
  return livePage(
    { title, accent, version, head, frameable: embedded, indexed: !embedded },
    <Schedule view={view} only={only} />,
  );
}
