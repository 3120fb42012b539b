import { classColour, withOffset } from '@studio/core';

import { type Markup, markup } from '../../frame/markup';
import { sessionPath, sessionSignupPath, termSignupPath } from '../links';
import type { ListedClass, ListedSession } from '../../../features/listing/listing';
import { waysSold } from '../../../features/listing/ways-sold';
import { runs } from '../weeks';
import type { View } from './live-page';

const FEW_SPACES = 3;
const FULL = markup`<span class="pill spaces">Full</span>`;
const CANCELLED = markup`<span class="pill spaces danger">Cancelled</span>`;
const NEW_TAB = markup` target="_blank"`;

/** Drawn in SVG because the page's policy allows no `style` attribute. */
export function swatch(className: string): Markup {
  return markup`
    <svg class="swatch" aria-hidden="true" fill="${classColour(className)}">
      <rect width="100%" height="100%"></rect>
    </svg>`;
}

export function spacesPill(session: ListedSession): Markup {
  const left = session.spaces_left;
  if (!runs(session)) return CANCELLED;
  if (left === 0) return FULL;
  return markup`<span class="pill spaces ${left <= FEW_SPACES ? 'warning' : 'good'}">${left} left</span>`;
}

/** What differs from the usual week. */
export function changesTo({ listing, formats }: View, session: ListedSession): Markup[] {
  if (!runs(session)) return [];
  const changes = session.relocated ? ['Different venue'] : [];
  if (session.moved_from !== null) {
    const was = withOffset(session.moved_from, listing.studio.timezone);
    const time = formats.time(was.slice(11, 16));
    const sameDay = was.startsWith(session.date);
    changes.push(`Moved from ${sameDay ? time : formats.instant(session.moved_from)}`);
  }
  return changes.map((change) => markup`<p class="warning">${change}</p>`);
}

/** A row's first column, which is wider on a 12-hour clock so that the names still line up. */
function whenColumn(time: string, note: string): Markup {
  const [, figures, period] = /(\S*)(.*)/.exec(time) ?? [];
  return markup`
    <p class="${period ? 'when twelve-hour' : 'when'}">
      <strong>${figures}${period && markup`<small>${period}</small>`}</strong> ${note}
    </p>`;
}

function place(location: string): Markup | '' {
  return location && markup`<p dir="auto">${location}</p>`;
}

export function signupLabel(full: boolean): string {
  return full ? 'Join waiting list' : 'Sign up';
}

interface Signup {
  href: string;
  full: boolean;
  /** Tells one button from the next for a screen reader. */
  what: string;
}

function signupButton({ target }: View, { href, full, what }: Signup): Markup {
  const label = signupLabel(full);
  const look = full ? 'button plain' : 'button';
  return markup`
    <a class="${look}" href="${href}"${target && NEW_TAB} aria-label="${label}: ${what}">
      ${label}
    </a>`;
}

/** The form gives the lower price of what is left of a running term. */
function termPrice({ formats }: View, { term_price }: ListedSession | ListedClass): Markup {
  return markup`<p>Whole term <b>${formats.price(term_price)}</b></p>`;
}

function offer(view: View, session: ListedSession): Markup {
  const { listing, formats } = view;
  const { bySession, byTerm } = waysSold(session);
  return markup`
    <div class="offer">
      ${bySession && markup`<p>Drop-in <b>${formats.price(session.drop_in_price)}</b></p>`}
      ${byTerm && termPrice(view, session)}
      ${signupButton(view, {
        href: sessionSignupPath(listing, session),
        full: session.spaces_left === 0,
        what: `${session.name}, ${formats.day(session.date)}, ${formats.time(session.start_time)}`,
      })}
    </div>`;
}

export function sessionRow(view: View, session: ListedSession): Markup {
  const { listing, formats, target } = view;
  const { id, name } = session;
  return markup`
    <li id="session-${id}" class="${runs(session) ? 'row' : 'row cancelled'}">
      ${swatch(name)}
      ${whenColumn(formats.time(session.start_time), `${session.duration_min} min`)}
      <div class="what">
        <h4 dir="auto"><a href="${sessionPath(listing, id)}"${target && NEW_TAB}>${name}</a></h4>
        ${place(session.location)}
        ${changesTo(view, session)}
      </div>
      ${spacesPill(session)}
      ${runs(session) && offer(view, session)}
    </li>`;
}

/** A class whose sessions all lie beyond the four weeks, so only its term place is offered. */
export function laterClassRow(view: View, later: ListedClass): Markup {
  const { listing, formats } = view;
  const { id, name, term, full } = later;
  const weekday = formats.weekday(later.weekday);
  return markup`
    <li id="class-${id}" class="row">
      ${swatch(name)}
      ${whenColumn(formats.time(later.start_time), weekday.slice(0, 3))}
      <div class="what">
        <h3 dir="auto">${name}</h3>
        ${place(later.location)}
        <p>${term.name} · ${formats.date(term.start_date)} – ${formats.date(term.end_date)}</p>
      </div>
      ${full && FULL}
      <div class="offer">
        <p>Sessions <b>${later.sessions_left}</b></p>
        ${termPrice(view, later)}
        ${signupButton(view, {
          href: termSignupPath(listing, id),
          full,
          what: `${name}, ${weekday}s, ${term.name}`,
        })}
      </div>
    </li>`;
}
