import { type Day, daysBetween } from '@studio/core';
import type { JSX } from 'preact';

import { Icon } from '../../../pages/icons';
import type { Break, ClassDay, Week } from '../weeks';
import type { View } from './live-page';
import { SessionRow } from './rows';

export function weekAnchor({ monday }: Week): string {
  return `week-${monday}`;
}

/** `Today` or `Tomorrow`, for the two days that have such a name. */
export function nearDay({ listing }: View, day: Day): string | undefined {
  return ['Today', 'Tomorrow'][daysBetween(listing.today, day)];
}

function span(write: (day: Day) => string, from: Day, to: Day): string {
  return from === to ? write(from) : `${write(from)} – ${write(to)}`;
}

function DaySessions({ view, entry }: { view: View; entry: ClassDay }): JSX.Element {
  const { day, sessions } = entry;
  const near = nearDay(view, day);
  return (
    <div id={`day-${day}`} class="day">
      <h3>
        {near ?? view.formats.weekday(day)}{' '}
        <span class="muted">{near ? view.formats.day(day) : view.formats.date(day)}</span>
      </h3>
      <ul>
        {sessions.map((session) => (
          <SessionRow view={view} session={session} />
        ))}
      </ul>
    </div>
  );
}

function Gap({ title, text }: { title: string; text: string }): JSX.Element {
  return (
    <div class="gap">
      <span class="emblem">
        <Icon name="pause" />
      </span>
      <p>
        <b>{title}</b> {text}
      </p>
    </div>
  );
}

interface WeekProps {
  view: View;
  week: Week;
  /** 0 is this week. */
  ahead: number;
  only?: string;
}

export function WeekSection({ view, week, ahead, only }: WeekProps): JSX.Element {
  const { formats } = view;
  const { monday, days, entries, resumes } = week;
  const back = resumes === null ? '' : `Back on ${formats.longDay(resumes)}.`;
  const breakText = (entry: Break): string =>
    `No classes ${span(formats.day, entry.from, entry.to)}. ${entry === entries.at(-1) ? back : ''}`;
  return (
    <section id={weekAnchor(week)} class="week">
      <h2>
        {['This week', 'Next week'][ahead] ?? `In ${ahead} weeks`}{' '}
        <span class="muted">{span(formats.date, days[0] ?? monday, days.at(-1) ?? monday)}</span>
      </h2>
      {entries.map((entry) =>
        'sessions' in entry ? (
          <DaySessions view={view} entry={entry} />
        ) : (
          <Gap title="Term break" text={breakText(entry)} />
        ),
      )}
      {entries.length === 0 && (
        <Gap
          title={`No ${ahead === 0 ? 'more ' : ''}${only ?? 'classes'} this week`}
          text={back || 'No later dates are listed yet.'}
        />
      )}
    </section>
  );
}
