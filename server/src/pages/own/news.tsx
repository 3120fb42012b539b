import type { JSX } from 'preact';

import { awaitsAnswer, type Overview } from '../../features/signups/own/overview';
import { Icon } from '../frame/icons';
import { named } from './rows';
import type { View } from './shell';

/** By error code. An address carries only the code, so nobody can put words on the page. */
const PROBLEMS = new Map([
  ['class_full', 'Sorry, that class has just filled up.'],
  ['make_up_used', 'You have already used the make-up for that class.'],
  ['no_make_up', 'You have no make-up for that class.'],
  ['not_booked', 'You are not booked for that class.'],
  ['not_found', 'That class is no longer open for booking.'],
  ['offer_closed', 'Sorry, that offer has ended.'],
  ['rate_limited', 'That was a lot of changes at once. Try again in a minute.'],
  ['session_cancelled', 'That class has been cancelled.'],
  ['session_started', 'That class has already started.'],
]);

/** What the last post was about: the id of a session or class, or the code of a refusal. */
export interface LastPost {
  about?: string;
  problem?: string;
}

/** Worded from how things stand now, so it is still true after a reload or a live update. */
function outcome(view: View, { sessions, requests, wallet }: Overview, id: string): string {
  const request = requests.find(({ session_id, class_id }) => (session_id ?? class_id) === id);
  if (request && awaitsAnswer(request)) return `There is a place for you in ${request.name}.`;
  if (request?.waiting) return `You are on the waiting list for ${request.name}.`;
  if (request) return `Thank you. ${view.studio.name} will confirm your place in ${request.name}.`;
  const term = sessions.find(({ class_id, type }) => class_id === id && type === 'term');
  if (term) return `You have a term place in ${term.name}, from ${view.formats.date(term.date)}.`;
  const session = sessions.find((each) => each.id === id);
  if (!session) {
    const others = sessions.length > 0 ? ' Your other classes stay as they are.' : '';
    return `That place is not booked for you.${others}`;
  }
  if (session.state === 'booked') return `You are booked for ${named(view, session)}.`;
  if (session.state === 'cancelled') return `${named(view, session)} is cancelled.`;
  const makeUp = wallet.makeUps.find(({ session_id }) => session_id === id);
  const earned = makeUp
    ? ` You have a make-up to use by ${view.formats.date(makeUp.expires_on)}.`
    : '';
  return `Thanks for saying that you can't come to ${named(view, session)}.${earned}`;
}

interface Props extends LastPost {
  view: View;
  overview: Overview;
}

export function News({ view, overview, about, problem }: Props): JSX.Element | null {
  if (problem !== undefined) {
    return (
      <p id="news" class="news problem" role="alert">
        <Icon name="info" />
        {PROBLEMS.get(problem) ?? 'That did not work.'} Nothing was changed.
      </p>
    );
  }
  if (about === undefined) return null;
  return (
    <p id="news" class="news" role="status">
      <Icon name="check" />
      {outcome(view, overview, about)}
    </p>
  );
}
