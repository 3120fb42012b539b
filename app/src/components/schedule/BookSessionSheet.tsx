import { addDays, type Client, type Session } from '@studio/core';
import groupBy from 'lodash/groupBy';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { allOf } from '../../data/cache';
import { useComingSeats } from '../../data/seats';
import { useToday } from '../../data/sign-in';
import { useSessionsBetween } from '../../data/sessions';
import { dayHeading, formatDay } from '../../utils/format';
import { GroupHeading, LinkRow, Sheet, Txt } from '../common';
import { QueryView } from '../data';
import { SessionBookingForm } from './SessionBookingForm';
import { SessionRow } from './SessionRow';

const DAYS_AT_A_TIME = 21;

interface Props {
  client: Client;
  visible?: boolean;
  onClose: () => void;
}

/** Books one session ahead: with a make-up, a pack or as a drop-in. */
export function BookSessionSheet({ client, visible, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      title={t('enrolment.book.title', { name: client.first_name })}
      onClose={onClose}
    >
      <SessionThenKind client={client} onClose={onClose} />
    </Sheet>
  );
}

function SessionThenKind({ client, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [until, setUntil] = useState(addDays(today, DAYS_AT_A_TIME));
  const [chosen, setChosen] = useState<Session>();
  const read = allOf({
    sessions: useSessionsBetween(today, until),
    seats: useComingSeats(client.id),
  });

  if (chosen) {
    return (
      <>
        <GroupHeading
          title={dayHeading(chosen.date, today)}
          action={{ label: t('enrolment.book.otherSession'), onPress: () => setChosen(undefined) }}
        />
        <SessionRow session={chosen} onPress={() => setChosen(undefined)} />
        <SessionBookingForm client={client} session={chosen} onBooked={onClose} />
      </>
    );
  }
  return (
    <QueryView read={read} quiet>
      {({ sessions, seats }) => {
        const bookable = sessions.filter(
          (session) =>
            session.status === 'scheduled' &&
            !seats.some(({ session_id }) => session_id === session.id),
        );
        return (
          <>
            {bookable.length === 0 && (
              <Txt tone="secondary">{t('enrolment.book.none', { day: formatDay(until) })}</Txt>
            )}
            {Object.entries(groupBy(bookable, 'date')).map(([day, onDay]) => (
              <Fragment key={day}>
                <GroupHeading title={dayHeading(day, today)} />
                {onDay.map((session) => (
                  <SessionRow
                    key={session.id}
                    session={session}
                    onPress={() => setChosen(session)}
                  />
                ))}
              </Fragment>
            ))}
            <LinkRow
              label={t('enrolment.book.later')}
              onPress={() => setUntil(addDays(until, DAYS_AT_A_TIME))}
            />
          </>
        );
      }}
    </QueryView>
  );
}
