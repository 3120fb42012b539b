import { type Day, spacesLeft } from '@studio/core';
import type { JSX } from 'preact';

import type { OwnSession } from '../../features/signups/own/overview';
import { type Wallet, waysToPay } from '../../features/signups/own/paying';
import type { ClassSession } from '../../features/signups/own/sessions';
import { counted, Row, type View } from './shell';

const FEW_SPACES = 3;

export function dayColumn({ formats, today }: View, date: Day): [string, string] {
  return [date === today ? 'Today' : formats.weekday(date).slice(0, 3), formats.date(date)];
}

export function named({ formats }: View, { name, date, start_time }: ClassSession): string {
  return `${name} on ${formats.day(date)} at ${formats.time(start_time)}`;
}

interface LinkProps {
  view: View;
  session: ClassSession;
  label: string;
  filled?: boolean;
}

function SessionLink({ view, session, label, filled }: LinkProps): JSX.Element {
  return (
    <a
      class={filled ? 'button' : 'button plain'}
      href={`${view.home}/sessions/${session.id}`}
      aria-label={`${label}: ${named(view, session)}`}
    >
      {label}
    </a>
  );
}

export function SpacesPill({ left }: { left: number }): JSX.Element {
  if (left === 0) return <span class="pill">Full</span>;
  // Beside a make-up or a pack, a bare "3 left" would count those.
  return (
    <span class={left > FEW_SPACES ? 'pill good' : 'pill warning'}>
      {counted(left, 'place', 'places')} left
    </span>
  );
}

function StatePill({ session }: { session: OwnSession }): JSX.Element | null {
  if (session.state === 'cancelled') return <span class="pill danger">Cancelled</span>;
  if (session.state === 'away') return <span class="pill">You are away</span>;
  if (session.moved_from !== null) return <span class="pill warning">Moved</span>;
  const elsewhere = session.relocated && session.location !== session.usual_location;
  return elsewhere ? <span class="pill warning">Different venue</span> : null;
}

export function OwnRow({ view, session }: { view: View; session: OwnSession }): JSX.Element {
  const { id, name, date, start_time, location, state } = session;
  return (
    <Row
      id={`own-${id}`}
      name={name}
      when={dayColumn(view, date)}
      detail={[view.formats.time(start_time), location].filter(Boolean).join(' · ')}
      off={state !== 'booked'}
      pill={<StatePill session={session} />}
    >
      {state !== 'cancelled' && (
        <SessionLink
          view={view}
          session={session}
          label={state === 'away' ? 'I can come' : "Can't come"}
        />
      )}
    </Row>
  );
}

/** With what it costs this client as a drop-in, in minor units. */
export type OpenSession = ClassSession & { price: number };

interface OpenRowProps {
  view: View;
  session: OpenSession;
  wallet: Wallet;
}

export function OpenRow({ view, session, wallet }: OpenRowProps): JSX.Element {
  const { id, name, date, start_time, price } = session;
  const { makeUp, otherwise } = waysToPay(wallet, session, price);
  const usual = otherwise === 'pack' ? 'Pack' : otherwise && view.price(price);
  const pays = makeUp ? 'Make-up' : usual;
  const left = spacesLeft(session);
  const label = left === 0 ? 'Join list' : 'Book';
  return (
    <Row
      id={`open-${id}`}
      name={name}
      when={dayColumn(view, date)}
      detail={`${view.formats.time(start_time)} · ${pays ?? 'Term only'}`}
      pill={pays !== null && <SpacesPill left={left} />}
    >
      <SessionLink
        view={view}
        session={session}
        label={pays === null ? 'See term' : label}
        filled={pays !== null && left > 0}
      />
    </Row>
  );
}
