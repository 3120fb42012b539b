import { type Day, daysBetween } from '@studio/core';

import { Icon } from '../../frame/icons';
import { type Markup, markup } from '../../frame/markup';
import type { Break, ClassDay, Week } from '../weeks';
import type { View } from './live-page';
import { sessionRow } from './rows';

export function weekAnchor({ monday }: Week): string {
  return `week-${monday}`;
}

/** `Today` or `Tomorrow`, for the two days that have such a name. */
function nearDay({ listing }: View, day: Day): string | undefined {
  return ['Today', 'Tomorrow'][daysBetween(listing.today, day)];
}

function span(write: (day: Day) => string, from: Day, to: Day): string {
  return from === to ? write(from) : `${write(from)} – ${write(to)}`;
}

function daySessions(view: View, { day, sessions }: ClassDay): Markup {
  const { formats } = view;
  const near = nearDay(view, day);
  const date = near ? formats.day(day) : formats.date(day);
  return markup`
    <div id="day-${day}" class="day">
      <h3>${near ?? formats.weekday(day)} <span class="muted">${date}</span></h3>
      <ul>${sessions.map((session) => sessionRow(view, session))}</ul>
    </div>`;
}

const PAUSE = markup`<span class="emblem">${Icon({ name: 'pause' })}</span>`;

function gap(title: string, text: string): Markup {
  return markup`<div class="gap">${PAUSE}<p><b>${title}</b> ${text}</p></div>`;
}

interface WeekPlace {
  /** 0 is this week. */
  ahead: number;
  only?: string;
}

export function weekSection(view: View, week: Week, { ahead, only }: WeekPlace): Markup {
  const { formats } = view;
  const { monday, days, entries, resumes } = week;
  const back = resumes === null ? '' : `Back on ${formats.longDay(resumes)}.`;
  const breakText = (entry: Break): string =>
    `No classes ${span(formats.day, entry.from, entry.to)}. ${entry === entries.at(-1) ? back : ''}`;
  const listed = entries.map((entry) =>
    'sessions' in entry ? daySessions(view, entry) : gap('Term break', breakText(entry)),
  );
  const none = `No ${ahead === 0 ? 'more ' : ''}${only ?? 'classes'} this week`;
  const title = ['This week', 'Next week'][ahead] ?? `In ${ahead} weeks`;
  const dates = span(formats.date, days[0] ?? monday, days.at(-1) ?? monday);
  return markup`
    <section id="${weekAnchor(week)}" class="week">
      <h2>${title} <span class="muted">${dates}</span></h2>
      ${listed.length > 0 ? listed : gap(none, back || 'No later dates are listed yet.')}
    </section>`;
}
