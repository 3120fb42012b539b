import type { JSX } from 'preact';

import { schedulePath } from '../links';
import { classNames, runs, type Week } from '../weeks';
import type { View } from './live-page';
import { Swatch } from './rows';
import { weekAnchor } from './week-section';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

/** Plain links, so it works without JavaScript and a filtered schedule can be shared. */
export function ClassFilter({ view, only }: { view: View; only?: string }): JSX.Element | null {
  const names = classNames(view.listing);
  if (names.length < 2) return null;
  const page = schedulePath(view.listing) + (view.embedded ? '/embed' : '');
  return (
    <nav id="filter" aria-label="Filter by class">
      <a href={page} aria-current={only === undefined ? 'true' : undefined}>
        All classes
      </a>
      {names.map((name) => (
        <a
          href={`${page}?class=${encodeURIComponent(name)}`}
          aria-current={name === only ? 'true' : undefined}
        >
          <Swatch name={name} />
          {name}
        </a>
      ))}
    </nav>
  );
}

function DayMarks({ view, week }: { view: View; week: Week }): JSX.Element {
  const classDays = week.entries.flatMap((entry) =>
    'sessions' in entry && entry.sessions.some(runs) ? entry.day : [],
  );
  return (
    <span class="marks" aria-hidden="true">
      {week.whole.map((day) => {
        const marks = [classDays.includes(day) && 'on', day === view.listing.today && 'today'];
        return (
          <span class={marks.filter(Boolean).join(' ') || undefined}>
            {week.days.includes(day) && Number(day.slice(8))}
          </span>
        );
      })}
    </span>
  );
}

/** A floating bar on a phone, and a small calendar beside the list on a wide screen. */
export function WeekJumps({ view, weeks }: { view: View; weeks: Week[] }): JSX.Element {
  return (
    <nav id="weeks" aria-label="Jump to a week">
      <span class="marks initials" aria-hidden="true">
        {WEEKDAY_INITIALS.map((initial) => (
          <span>{initial}</span>
        ))}
      </span>
      {weeks.map((week, ahead) => (
        <a href={`#${weekAnchor(week)}`}>
          <span class="label">{ahead === 0 ? 'Today' : view.formats.date(week.monday)}</span>
          <DayMarks view={view} week={week} />
        </a>
      ))}
    </nav>
  );
}
