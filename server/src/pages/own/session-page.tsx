import type { ComponentChildren, JSX } from 'preact';

import { addressOf } from '../../features/listing/calendar-sessions';
import { placeLine } from '../../features/listing/wording';
import type { ClassSession } from '../../features/signups/own/sessions';
import type { RenderedPage } from '../frame/document';
import { Icon } from '../frame/icons';
import { mapUrl } from '../schedule/links';
import { livePage, type View } from './shell';

export function addressFor(session: ClassSession): string {
  return addressOf(session, { location: session.usual_location, address: session.usual_address });
}

function Where({ session }: { session: ClassSession }): JSX.Element | null {
  const address = addressFor(session);
  const line = placeLine({ location: session.location, address });
  if (!line) return null;
  return (
    <p>
      <Icon name="place" />
      {address ? <a href={mapUrl(line)}>{line}</a> : line}
    </p>
  );
}

/** The one step between a row and a change: it says what the change will mean. */
export function sessionPage(
  view: View,
  session: ClassSession,
  question: string,
  answers: ComponentChildren,
): RenderedPage {
  const { formats, home } = view;
  const { name, date, start_time, duration_min } = session;
  return livePage(
    view,
    question,
    <main class="column step">
      <a class="back" href={home}>
        <Icon name="back" />
        Your page
      </a>
      <header class="banner">
        <p class="eyebrow">{question}</p>
        <h1 dir="auto">{name}</h1>
        <p>
          <Icon name="calendar" />
          {formats.day(date)}, {formats.time(start_time)} · {duration_min} min
        </p>
        <Where session={session} />
      </header>
      {answers}
    </main>,
  );
}
