import type { JSX } from 'preact';

import type { OwnRequest } from '../../features/signups/own/overview';
import { dayColumn } from './rows';
import { Post, Row, type View } from './shell';

interface Props {
  view: View;
  request: OwnRequest;
}

function answerFields({ id, session_id, class_id }: OwnRequest): Record<string, string> {
  return { request_id: id, ...(session_id === null ? { class_id } : { session_id }) };
}

function whenIs({ formats }: View, { session_id, date, start_time }: OwnRequest): string {
  const time = formats.time(start_time);
  if (date === null) return time;
  return session_id === null
    ? `${formats.weekday(date)}s at ${time}, from ${formats.date(date)}`
    : `${formats.longDay(date)} at ${time}`;
}

function costOf({ formats }: View, { session_id, price, pays }: OwnRequest): string {
  if (pays?.make_up) return 'With your make-up';
  if (pays?.type === 'pack') return 'On your pack';
  return session_id === null ? `${formats.price(price)} for the term` : formats.price(price);
}

/** A seat is held for them, and it is theirs with one tap. */
export function OfferCard({ view, request }: Props): JSX.Element {
  const { id, name, offer, reply_by } = request;
  const { formats } = view;
  const deadline = reply_by
    ? ['Answer by', formats.longDay(reply_by)]
    : offer?.expires_at && ['It is held for you until', formats.instant(offer.expires_at)];
  return (
    <section id={`offer-${id}`} class="card choice offered">
      <h2>
        {reply_by ? `Keep your place in ${name} next term?` : `A place has come free in ${name}`}
      </h2>
      <p>{whenIs(view, request)}</p>
      <p class="cost">{costOf(view, request)}</p>
      {deadline && (
        <p>
          {deadline[0]} <span class="whole">{deadline[1]}.</span>
        </p>
      )}
      <Post view={view} to="answer" fields={answerFields(request)}>
        <button class="button main" name="accept" value="true">
          Yes, book it
        </button>
        <button class="button plain" name="accept" value="false">
          No, thanks
        </button>
      </Post>
    </section>
  );
}

function standing({ needs_credit, waiting, position }: OwnRequest): string {
  if (needs_credit) return 'Held for you';
  if (!waiting) return 'Asked';
  return position === null ? 'Waiting list' : `No. ${position} in line`;
}

export function RequestRow({ view, request }: Props): JSX.Element {
  const { id, name, session_id, date, start_time, waiting } = request;
  const time = view.formats.time(start_time);
  const [day, dated] = date === null ? ['', ''] : dayColumn(view, date);
  const label = waiting ? 'Leave list' : 'Withdraw';
  return (
    <Row
      id={`request-${id}`}
      name={name}
      when={[session_id === null ? 'From' : day, dated]}
      detail={[time, session_id === null && 'Term place', !waiting && 'To be confirmed']
        .filter(Boolean)
        .join(' · ')}
      pill={<span class="pill warning">{standing(request)}</span>}
    >
      <Post view={view} to="answer" fields={{ ...answerFields(request), accept: 'false' }}>
        <button class="button plain" aria-label={`${label}: ${name}, ${whenIs(view, request)}`}>
          {label}
        </button>
      </Post>
    </Row>
  );
}
