import { daysFromMonday } from '@studio/core';
import { groupBy, sortBy, uniqBy } from 'lodash-es';

import type { ListedClass, Listing } from '../../../features/listing/listing';
import { type Markup, markup } from '../../frame/markup';
import { schedulePath } from '../links';
import type { View } from './live-page';
import { swatch } from './rows';

/** The weekly classes of the four listed weeks, or in a holiday those of the terms to come. */
export function usualWeek({ classes, sessions }: Listing): ListedClass[] {
  const weekly = classes.filter(({ date }) => date === null);
  const listed = new Set(sessions.map(({ class_id }) => class_id));
  const running = weekly.filter(({ id }) => listed.has(id));
  return sortBy(
    // A class that goes on into the next term is still one class.
    uniqBy(running.length > 0 ? running : weekly, ({ weekday, start_time, name }) =>
      [weekday, start_time, name.toLowerCase()].join(),
    ),
    [({ weekday }) => daysFromMonday(weekday), 'start_time'],
  );
}

function entry({ formats }: View, { name, start_time, location }: ListedClass): Markup {
  return markup`
    <dd>
      ${swatch(name)}<b>${formats.time(start_time)}</b> <span dir="auto">${name}</span> <small dir="auto">${location}</small>
    </dd>`;
}

/** It carries the studio's name and address, because people pass it on as a screenshot. */
export function timetableSection(view: View): Markup | false {
  const { listing, formats, origin } = view;
  const days = Object.values(
    groupBy(usualWeek(listing), ({ weekday }) => daysFromMonday(weekday)),
  ).map(
    (classes) => markup`
      <div>
        <dt>${formats.weekday(classes[0]?.weekday ?? 0).slice(0, 3)}</dt>
        ${classes.map((each) => entry(view, each))}
      </div>`,
  );
  return (
    days.length > 0 &&
    markup`
      <section id="timetable" class="card" aria-label="Weekly timetable">
        <hgroup><h2>Weekly timetable</h2><p dir="auto">${listing.studio.name}</p></hgroup>
        <dl>${days}</dl>
        <p class="muted">${origin.replace(/^https?:\/\//, '') + schedulePath(listing)}</p>
      </section>`
  );
}
