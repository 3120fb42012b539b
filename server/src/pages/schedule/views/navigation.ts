import { type Markup, markup } from '../../frame/markup';
import { schedulePath } from '../links';
import { classNames, runs, type Week } from '../weeks';
import type { View } from './live-page';
import { swatch } from './rows';
import { weekAnchor } from './week-section';

const CHOSEN = markup` aria-current="true"`;
const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'].map(
  (initial) => markup`<span>${initial}</span>`,
);

/** Plain links, so it works without JavaScript and a filtered schedule can be shared. */
export function classFilter(view: View, only?: string): Markup | undefined {
  const names = classNames(view.listing);
  if (names.length < 2) return undefined;
  const page = schedulePath(view.listing) + (view.embedded ? '/embed' : '');
  const links = names.map(
    (name) => markup`
      <a href="${page}?class=${encodeURIComponent(name)}"${name === only && CHOSEN}>
        ${swatch(name)}${name}
      </a>`,
  );
  return markup`
    <nav id="filter" aria-label="Filter by class">
      <a href="${page}"${only === undefined && CHOSEN}>All classes</a>
      ${links}
    </nav>`;
}

function dayMarks({ listing }: View, { entries, whole, days }: Week): Markup[] {
  const classDays = entries.map(
    (entry) => 'sessions' in entry && entry.sessions.some(runs) && entry.day,
  );
  return whole.map((day) => {
    const look = [classDays.includes(day) && 'on', day === listing.today && 'today'];
    const date = days.includes(day) && Number(day.slice(8));
    return markup`<span class="${look.filter(Boolean).join(' ')}">${date}</span>`;
  });
}

/** A floating bar on a phone, and a small calendar beside the list on a wide screen. */
export function weekJumps(view: View, weeks: Week[]): Markup {
  const links = weeks.map(
    (week, ahead) => markup`
      <a href="#${weekAnchor(week)}">
        <span class="label">${ahead === 0 ? 'Today' : view.formats.date(week.monday)}</span>
        <span class="marks" aria-hidden="true">${dayMarks(view, week)}</span>
      </a>`,
  );
  return markup`
    <nav id="weeks" aria-label="Jump to a week">
      <span class="marks initials" aria-hidden="true">${WEEKDAY_INITIALS}</span>
      ${links}
    </nav>`;
}
