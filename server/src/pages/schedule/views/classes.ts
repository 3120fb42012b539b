import { daysFromMonday } from '@studio/core';
import { groupBy, sortBy } from 'lodash-es';

import type { ListedClass } from '../../../features/listing/listing';
import { placeLine } from '../../../features/listing/wording';
import { Icon } from '../../frame/icons';
import { type Markup, markup } from '../../frame/markup';
import { mapUrl, sessionSignupPath, termSignupPath } from '../links';
import { isNamed, runs } from '../weeks';
import type { View } from './live-page';
import { classDay, termCover, termOffer } from './offers';
import { placesPill, signupButton, swatch } from './rows';

const PIN = markup`${Icon({ name: 'place' })}`;

/** A venue's name alone is too little for a map, so only an address gets the link. */
export function venue(place: { location: string; address: string }): Markup | false {
  const line = placeLine(place);
  const map = markup`<a href="${mapUrl(line)}" target="_blank" rel="noopener" aria-label="Map of ${line}">Map</a>`;
  return (
    line !== '' &&
    markup`<p class="venue">${PIN}<span dir="auto">${line}</span>${place.address && map}</p>`
  );
}

export function termPlacesPill({ term_places_left: left }: ListedClass): Markup {
  return placesPill(
    left,
    left === 0 ? 'Term full' : `${left} term ${left === 1 ? 'place' : 'places'} left`,
  );
}

/** The term place if one is sold, or else the next session. */
function offer(view: View, listed: ListedClass, what: string): Markup {
  const { listing, formats } = view;
  if (termOffer(listed)) {
    const full = listed.term_places_left === 0;
    return markup`
      <div class="deal">
        <p><b>${formats.price(listed.join_price)}</b> ${termCover(listed)}</p>
        ${termPlacesPill(listed)}
        ${signupButton(view, { href: termSignupPath(listing, listed.id), full, what, label: 'Join the term' })}
      </div>`;
  }
  const next = listing.sessions.find((session) => session.class_id === listed.id && runs(session));
  const note = next ? '' : ' · Sign-up opens four weeks before';
  return markup`
    <div class="deal">
      <p><b>${formats.price(listed.drop_in_price)}</b> ${listed.date === null ? 'a class' : 'one-off'}${note}</p>
      ${next && signupButton(view, { href: sessionSignupPath(listing, next), full: next.spaces_left === 0, what })}
    </div>`;
}

/** One weekly time of a class in one term, or a one-off. */
export function classTime(view: View, listed: ListedClass): Markup {
  const { formats } = view;
  const { id, name, term, date } = listed;
  const when = `${classDay(formats, listed)}, ${formats.time(listed.start_time)}`;
  const dates = `${formats.date(term.start_date)} – ${formats.date(term.end_date)}`;
  return markup`
    <div id="class-${id}" class="time">
      <p><b>${when}</b> · ${listed.duration_min} min</p>
      ${date === null && markup`<p class="muted">${term.name} · ${dates}</p>`}
      ${venue(listed)}
      ${offer(view, listed, `${name}, ${when}, ${term.name}`)}
    </div>`;
}

/** Classes of one name share a card. Each wording is given once, above the first time that has it. */
function classCard(view: View, times: ListedClass[]): Markup {
  const name = times[0]?.name ?? '';
  const described = Object.entries(groupBy(times, ({ description }) => ` ${description}`)).map(
    ([description, same]) => markup`
      ${description.trim() && markup`<p class="prose" dir="auto">${description.trim()}</p>`}
      ${same.map((each) => classTime(view, each))}`,
  );
  return markup`<article class="card"><h3 dir="auto">${swatch(name)}${name}</h3>${described}</article>`;
}

/** Every class with a session to come, so the next term can fill during a holiday. */
export function classesSection(view: View, only?: string): Markup | false {
  const shown = sortBy(
    view.listing.classes.filter((each) => !only || isNamed(each, only)),
    [
      ({ term }) => term.start_date,
      ({ date }) => date ?? '',
      ({ weekday }) => daysFromMonday(weekday),
      'start_time',
    ],
  );
  const cards = Object.values(groupBy(shown, ({ name }) => ` ${name.toLowerCase()}`));
  return (
    cards.length > 0 &&
    markup`
      <section id="classes" class="week">
        <h2>The classes</h2>
        <div class="cards">${cards.map((times) => classCard(view, times))}</div>
      </section>`
  );
}
