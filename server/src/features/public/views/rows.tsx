import { classColour, withOffset } from '@studio/core';
import type { JSX } from 'preact';

import { markup } from '../../../pages/markup';
import { sessionPath, signupPath } from '../links';
import type { ListedClass, ListedSession } from '../listing';
import { runs } from '../weeks';
import type { View } from './live-page';

const FEW_SPACES = 3;

export interface SessionProps {
  view: View;
  session: ListedSession;
}

/** Drawn in SVG because the page's policy allows no `style` attribute. */
export function Swatch({ name }: { name: string }): JSX.Element {
  return markup`
    <svg class="swatch" aria-hidden="true" fill="${classColour(name)}">
      <rect width="100%" height="100%"></rect>
    </svg>`;
}

export function Spaces({ session }: { session: ListedSession }): JSX.Element {
  const left = session.spaces_left;
  if (!runs(session)) return <span class="pill spaces danger">Cancelled</span>;
  if (left === 0) return <span class="pill spaces">Full</span>;
  return <span class={`pill spaces ${left <= FEW_SPACES ? 'warning' : 'good'}`}>{left} left</span>;
}

/** What differs from the usual week. */
export function changesTo({ listing, formats }: View, session: ListedSession): JSX.Element[] {
  if (!runs(session)) return [];
  const changes = session.relocated ? ['Different venue'] : [];
  if (session.moved_from !== null) {
    const was = withOffset(session.moved_from, listing.studio.timezone);
    const time = formats.time(was.slice(11, 16));
    const sameDay = was.startsWith(session.date);
    changes.push(`Moved from ${sameDay ? time : formats.instant(session.moved_from)}`);
  }
  return changes.map((change) => <p class="warning">{change}</p>);
}

/** A row's first column, which is wider on a 12-hour clock so that the names still line up. */
function When({ time, note }: { time: string; note: string }): JSX.Element {
  const [figures, period] = time.split(/(?=\s)/);
  return markup`
    <p class="${period ? 'when twelve-hour' : 'when'}">
      <strong>${figures}${period && <small>{period}</small>}</strong> ${note}
    </p>`;
}

export function signupLabel(full: boolean): string {
  return full ? 'Join waiting list' : 'Sign up';
}

interface ButtonProps {
  view: View;
  href: string;
  full: boolean;
  /** Tells one button from the next for a screen reader. */
  what: string;
}

function targetAttribute({ target }: View): JSX.Element | undefined {
  return target && markup` target="${target}"`;
}

function SignupButton({ view, href, full, what }: ButtonProps): JSX.Element {
  const label = signupLabel(full);
  const look = full ? 'button plain' : 'button';
  return markup`
    <a class="${look}" href="${href}"${targetAttribute(view)} aria-label="${label}: ${what}">
      ${label}
    </a>`;
}

function Offer({ view, session }: SessionProps): JSX.Element {
  const { listing, formats } = view;
  const button = (
    <SignupButton
      view={view}
      href={signupPath(listing, { session: session.id })}
      full={session.spaces_left === 0}
      what={`${session.name}, ${formats.day(session.date)}, ${formats.time(session.start_time)}`}
    />
  );
  return markup`
    <div class="offer">
      <p>Drop-in <b>${formats.price(session.drop_in_price)}</b></p>
      <p>Term <b>${formats.price(session.term_price)}</b></p>
      ${button}
    </div>`;
}

export function SessionRow({ view, session }: SessionProps): JSX.Element {
  const { listing, formats } = view;
  const { id, name, location } = session;
  return markup`
    <li id="session-${id}" class="${runs(session) ? 'row' : 'row cancelled'}">
      ${(<Swatch name={name} />)}
      ${(<When time={formats.time(session.start_time)} note={`${session.duration_min} min`} />)}
      <div class="what">
        <h4 dir="auto"><a href="${sessionPath(listing, id)}"${targetAttribute(view)}>${name}</a></h4>
        ${location && markup`<p dir="auto">${location}</p>`}
        ${changesTo(view, session)}
      </div>
      ${(<Spaces session={session} />)}
      ${runs(session) && <Offer view={view} session={session} />}
    </li>`;
}

/** A class whose sessions all lie beyond the four weeks, so only its term place is offered. */
export function LaterClassRow({ view, later }: { view: View; later: ListedClass }): JSX.Element {
  const { listing, formats } = view;
  const { id, name, location, term, sessions_left } = later;
  const weekday = formats.weekday(later.weekday);
  return (
    <li id={`class-${id}`} class="row">
      <Swatch name={name} />
      <When time={formats.time(later.start_time)} note={weekday.slice(0, 3)} />
      <div class="what">
        <h3 dir="auto">{name}</h3>
        {location && <p dir="auto">{location}</p>}
        <p>
          {term.name} · {formats.date(term.start_date)} – {formats.date(term.end_date)}
        </p>
      </div>
      {later.full && <span class="pill spaces">Full</span>}
      <div class="offer">
        <p>
          Sessions <b>{sessions_left}</b>
        </p>
        <p>
          Term <b>{formats.price(later.term_price)}</b>
        </p>
        <SignupButton
          view={view}
          href={signupPath(listing, { class: id })}
          full={later.full}
          what={`${name}, ${weekday}s, ${term.name}`}
        />
      </div>
    </li>
  );
}
