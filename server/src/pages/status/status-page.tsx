import type { JSX } from 'preact';

import type { StudioRow } from '../../db/tables/accounts';
import type { SubmissionStatus } from '../../features/signups/status-reading';
import { formatsFor } from '../../formats';
import type { RenderedPage } from '../frame/document';
import { Icon, type IconName } from '../frame/icons';
import { messagePage } from '../frame/message-page';
import { ContactLine, HowToPay } from '../frame/typed-text';

interface Words {
  title: string;
  text: string;
  icon: IconName;
}

/** Each is true for a stranger, and for a client who had the place all along. */
function wordsFor(studio: string, { status, cancelled }: SubmissionStatus): Words {
  switch (status) {
    case 'pending':
      return {
        icon: 'clock',
        title: 'Request sent',
        text: `Thank you. ${studio} will confirm your place. Come back to this page for the answer.`,
      };
    case 'waiting':
      return {
        icon: 'clock',
        title: 'This class is full for now',
        text: `If you already have a place, you keep it. If not, your request is on the waiting list. Come back to this page for the answer.`,
      };
    case 'booked':
      return { icon: 'check', title: 'You are booked', text: `${studio} will see you there.` };
    case 'not_booked':
      return {
        icon: 'info',
        title: 'Not booked',
        text: cancelled
          ? 'Sorry, this class has been cancelled.'
          : 'This request has ended without a place. You are welcome to choose another class.',
      };
  }
}

function Place({
  studio,
  status,
  place,
}: SubmissionStatus & { studio: StudioRow }): JSX.Element | null {
  if (!place) return null;
  const formats = formatsFor(studio);
  const { name, location, date, weekday, start_time, price, next } = place;
  const day = date === null ? `${formats.weekday(weekday)}s` : formats.day(date);
  const notes = [
    {
      heading: 'How to pay',
      text: Number(price) > 0 && studio.how_to_pay && (
        <HowToPay text={studio.how_to_pay} country={studio.country} />
      ),
    },
    { heading: 'Good to know', text: studio.good_to_know },
  ];
  return (
    <div class="card summary">
      <h2>{name}</h2>
      <p>
        <Icon name="calendar" />
        {day}, {formats.time(start_time)}
        {status === 'booked' && next && `. Next on ${formats.date(next)}`}
      </p>
      {location && (
        <p>
          <Icon name="place" />
          {location}
        </p>
      )}
      {status !== 'not_booked' && (
        <p class="cost">
          {formats.price(price)}
          {date === null && Number(price) > 0 && ' for the term'}
        </p>
      )}
      {status === 'booked' &&
        notes.map(
          ({ heading, text }) =>
            text && (
              <section>
                <h3>{heading}</h3>
                <p>{text}</p>
              </section>
            ),
        )}
    </div>
  );
}

export function statusPage(
  studio: StudioRow,
  reading: SubmissionStatus,
  back: { href: string; target?: string } | undefined,
): RenderedPage {
  return messagePage({
    ...wordsFor(studio.name, reading),
    style: 'form.css',
    frameable: true,
    accent: studio.accent,
    actions: (
      <>
        <Place {...reading} studio={studio} />
        {back && (
          <a class="button plain" {...back}>
            See all classes
          </a>
        )}
        {studio.contact && (
          <p class="muted as-typed">
            Questions? <ContactLine text={studio.contact} country={studio.country} />
          </p>
        )}
      </>
    ),
  });
}
