import { spacesLeft } from '@studio/core';
import type { JSX } from 'preact';

import { cancellationPolicy } from '../../features/listing/wording';
import type { TermPlace } from '../../features/seats/availability';
import type { SessionChoice } from '../../features/signups/own/paying';
import type { ClassSession } from '../../features/signups/own/sessions';
import type { RenderedPage } from '../frame/document';
import { SpacesPill } from './rows';
import { sessionPage } from './session-page';
import { counted, Post, type View } from './shell';

export interface BookingStep extends SessionChoice {
  /** The rest of the term, where the class is sold that way and they could join it. */
  term: TermPlace | undefined;
  atOnce: boolean;
}

interface Way {
  title: string;
  text: string;
  /** Ends the button's words. */
  how: string;
  left: number;
  fields: Record<string, string>;
}

function waysIn(view: View, session: ClassSession, step: BookingStep): Way[] {
  const { makeUp, otherwise, price, term } = step;
  const single = { left: spacesLeft(session), fields: { session_id: session.id } };
  const ways: (Way | false | undefined)[] = [
    makeUp && {
      ...single,
      title: 'Use a make-up',
      text: `Nothing to pay. It is good until ${view.formats.date(makeUp.expires_on)}.`,
      how: 'with my make-up',
      fields: { ...single.fields, make_up: 'true' },
    },
    otherwise === 'pack' && {
      ...single,
      title: 'Use your pack',
      text: 'One class comes off your pack when you come.',
      how: 'on my pack',
    },
    otherwise === 'drop_in' && {
      ...single,
      title: `This class · ${view.price(price)}`,
      text: price === 0 ? 'There is nothing more to pay.' : 'Your page will show how to pay.',
      how: 'this class',
    },
    term && {
      title: `Rest of term · ${view.price(term.price)}`,
      text: `${counted(term.ahead.length, 'class', 'classes')}, from ${view.formats.date(term.ahead[0]?.date ?? session.date)}.`,
      how: 'the term',
      left: term.room,
      fields: { class_id: session.class_id },
    },
  ];
  return ways.filter((way) => typeof way === 'object');
}

function Choice({
  view,
  way,
  atOnce,
  first,
}: {
  view: View;
  way: Way;
  atOnce: boolean;
  first: boolean;
}): JSX.Element {
  const { title, text, how, left, fields } = way;
  const open = atOnce ? `Book ${how}` : `Ask to book ${how}`;
  return (
    <section class="card choice">
      <h2>
        {title} <SpacesPill left={left} />
      </h2>
      <p>{text}</p>
      <Post view={view} to="book" fields={fields}>
        <button class={first ? 'button main' : 'button plain'}>
          {left === 0 ? 'Join the waiting list' : open}
        </button>
      </Post>
    </section>
  );
}

export function bookingPage(view: View, session: ClassSession, step: BookingStep): RenderedPage {
  const { name } = view.studio;
  const ways = waysIn(view, session, step);
  return sessionPage(
    view,
    session,
    'Book a class',
    <>
      {session.description && (
        <p id="about" class="as-typed" dir="auto">
          {session.description}
        </p>
      )}
      {ways.map((way, at) => (
        <Choice view={view} way={way} atOnce={step.atOnce} first={at === 0} />
      ))}
      <p class="muted">
        {ways.length === 0 && `To book this class, ask ${name}. `}
        {ways.length > 0 && !step.atOnce && `${name} will confirm your place. `}
        {ways.length > 0 && cancellationPolicy(view.studio)}
      </p>
    </>,
  );
}
