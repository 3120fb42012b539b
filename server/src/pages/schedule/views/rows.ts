import { classColour, withOffset } from '@studio/core';

import { type Markup, markup } from '../../frame/markup';
import { sessionPath, sessionSignupPath } from '../links';
import type { ListedSession } from '../../../features/listing/listing';
import { waysSold } from '../../../features/listing/ways-sold';
import { runs } from '../weeks';
import type { View } from './live-page';
import { classOf, placesFor, termLabel, termOffer } from './offers';

const FEW_SPACES = 3;
const CANCELLED = markup`<span class="pill spaces danger">Cancelled</span>`;
const NEW_TAB = markup` target="_blank"`;

/** Drawn in SVG because the page's policy allows no `style` attribute. */
export function swatch(className: string): Markup {
  return markup`
    <svg class="swatch" aria-hidden="true" fill="${classColour(className)}">
      <rect width="100%" height="100%"></rect>
    </svg>`;
}

export function placesPill(left: number, words: string): Markup {
  const tone = left <= FEW_SPACES ? 'warning' : 'good';
  return markup`<span class="pill spaces${left > 0 && ` ${tone}`}">${words}</span>`;
}

export function spacesPill({ listing }: View, session: ListedSession): Markup {
  if (!runs(session)) return CANCELLED;
  const left = placesFor(listing, session);
  return placesPill(left, left === 0 ? 'Full' : `${left} left`);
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

export function signupLabel(full: boolean, label = 'Sign up'): string {
  return full ? 'Join waiting list' : label;
}

interface Signup {
  href: string;
  full: boolean;
  label?: string;
  /** Tells one button from the next for a screen reader. */
  what: string;
}

export function signupButton({ target }: View, signup: Signup): Markup {
  const { href, full, what } = signup;
  const label = signupLabel(full, signup.label);
  const look = full ? 'button plain' : 'button';
  return markup`
    <a class="${look}" href="${href}"${target && NEW_TAB} aria-label="${label}: ${what}">
      ${label}
    </a>`;
}

function offer(view: View, session: ListedSession): Markup {
  const { listing, formats } = view;
  const { bySession } = waysSold(session);
  const listed = classOf(listing, session);
  const term = termOffer(listed);
  const full = placesFor(listing, session) === 0;
  const onlyTermFull = !full && term?.term_places_left === 0;
  return markup`
    <div class="offer">
      ${bySession && markup`<p>${listed?.date ? 'One-off' : 'Drop-in'} <b>${formats.price(session.drop_in_price)}</b></p>`}
      ${term && markup`<p>${termLabel(term)} <b>${onlyTermFull ? 'Full' : formats.price(term.join_price)}</b></p>`}
      ${signupButton(view, {
        href: sessionSignupPath(listing, session),
        full,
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
      ${spacesPill(view, session)}
      ${runs(session) && offer(view, session)}
    </li>`;
}
