import { PHOTO_SIDES } from '@studio/core';
import { uniq } from 'lodash-es';
import type { JSX } from 'preact';

import type { RenderedPage } from '../../frame/document';
import { Icon } from '../../frame/icons';
import type { CurrentListing } from '../listing-cache';
import { placeLine } from '../../../features/listing/wording';
import { photoPath, schedulePath, signupPath } from '../links';
import { isNamed, weeksOf } from '../weeks';
import { Advice } from './advice';
import { classesSection } from './classes';
import { StructuredData, studioData } from './structured-data';
import { LinkPreview, livePage, type View, viewOf } from './live-page';
import { classFilter, weekJumps } from './navigation';
import { timetableSection, usualWeek } from './timetable';
import { weekSection } from './week-section';

interface PartProps {
  view: View;
  /** The one class to show. */
  only?: string;
  /** The server can send a client their link. */
  canMail?: boolean;
}

function StudioBanner({ view: { listing } }: PartProps): JSX.Element {
  const { name, about } = listing.studio;
  const photo = photoPath(listing, 'webp');
  const side = PHOTO_SIDES.webp;
  return (
    <header class="banner">
      <div class="identity">
        {photo && <img src={photo} alt="" width={side} height={side} />}
        <div>
          <p class="eyebrow">
            Class schedule <span class="signal">Live</span>
          </p>
          <h1 dir="auto">{name}</h1>
        </div>
      </div>
      {about && <p dir="auto">{about}</p>}
      <nav aria-label="On this page">
        {usualWeek(listing).length > 0 && <a href="#timetable">Timetable</a>}
        {listing.classes.length > 0 && <a href="#classes">Classes</a>}
        <a href="#advice">Good to know</a>
      </nav>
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
      {next_start === null ? (
        <a class="button" href={signupPath(listing)} target={target}>
          Sign up
        </a>
      ) : (
        <a class="button" href="#classes">
          See the classes
        </a>
      )}
    </section>
  );
}

function Subscriptions({ view, canMail }: PartProps): JSX.Element {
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
      <p class="muted">Any other calendar takes this address:</p>
      <div class="address">
        <code id="feed">{feed}</code>
        <button id="copy" class="button plain" type="button" aria-live="polite">
          Copy
        </button>
      </div>
      {canMail && (
        <div class="actions">
          <a
            class="button plain"
            href={`${schedulePath(view.listing)}/my-link`}
            target={view.target}
          >
            Already a client? Email me my link
          </a>
        </div>
      )}
    </footer>
  );
}

function Schedule({ view, only, canMail }: PartProps): JSX.Element {
  const { listing, formats, embedded } = view;
  const isEmpty = listing.sessions.length === 0;
  const weeks = isEmpty ? [] : weeksOf(listing, only);
  return (
    <div class={['schedule', embedded && 'embedded', isEmpty && 'bare'].filter(Boolean).join(' ')}>
      {!embedded && <StudioBanner view={view} />}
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
      </main>
      {timetableSection(view)}
      <aside id="about" aria-label="About the classes">
        {classesSection(view, only)}
        <Advice view={view} />
      </aside>
      <Subscriptions view={view} canMail={canMail} />
    </div>
  );
}

/** What a shared link says: one class's own words if it is filtered, then where the classes are. */
function summary({ listing }: View, only?: string): string {
  const classes = listing.classes.filter((each) => !only || isNamed(each, only));
  const described = only && classes.find(({ description }) => description)?.description;
  const opening = [described, listing.studio.about].find(Boolean);
  const places = uniq(classes.map(placeLine)).slice(0, 2);
  return [opening ?? 'See class times, prices and spaces left, and sign up.', ...places]
    .filter(Boolean)
    .join(' · ');
}

export interface ScheduleRequest extends Pick<CurrentListing, 'listing' | 'version'> {
  origin: string;
  embedded: boolean;
  canMail: boolean;
  only?: string;
}

export function schedulePage(request: ScheduleRequest): RenderedPage {
  const { listing, version, origin, embedded, only, canMail } = request;
  const view = viewOf(listing, origin, embedded);
  const { name, accent } = listing.studio;
  const title = `${name} · ${only ?? 'Class schedule'}`;
  const path = schedulePath(listing);
  const head = (
    <>
      <LinkPreview view={view} title={title} description={summary(view, only)} path={path} />
      <link rel="alternate" type="text/calendar" href={`${path}/calendar.ics`} />
      {!embedded && <StructuredData data={studioData(view)} />}
    </>
  );
  return livePage(
    { title, accent, version, head, frameable: embedded, indexed: !embedded },
    <Schedule view={view} only={only} canMail={canMail} />,
  );
}
