import { type Client, classColour } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GlyphButton, StripeRow } from '../../components/common';
import { useCancelBooking } from '../../components/schedule/useCancelBooking';
import { useBookings } from '../../data/bookings';
import { useClasses } from '../../data/classes';
import { useToday } from '../../data/sign-in';
import { useTerms } from '../../data/terms';
import { useNavigation } from '../../navigation/use-navigation';
import { nameWithDay } from '../../utils/classes';
import { dotted, formatDay } from '../../utils/format';
import { Section } from './Section';

/** The places a client holds now. Past ones show in their account and attendance. */
export function ClientBookings({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const cancel = useCancelBooking();
  const classes = useClasses().data;
  const closed = useTerms().data?.filter(({ status }) => status === 'closed');
  const bookings = useBookings({ client_id: client.id, status: 'booked' });
  const current = bookings.data?.filter(
    ({ term_id, session_date }) =>
      (session_date ?? today) >= today && !closed?.some(({ id }) => id === term_id),
  );
  return (
    <>
      <Section
        title={t('clients.bookings.title')}
        none={t('clients.bookings.none')}
        read={{ ...bookings, data: current }}
      >
        {(booking) => {
          const { class_name: name, session_date } = booking;
          const template = classes?.find(({ id }) => id === booking.class_id);
          return (
            <StripeRow
              title={template && !session_date ? nameWithDay(template) : name}
              stripe={classColour(name)}
              detail={dotted(
                t(booking.make_up ? 'absences.makeUp' : `clients.types.${booking.type}`),
                session_date ? formatDay(session_date) : booking.term_name,
              )}
              onPress={() => navigation.navigate('Class', { classId: booking.class_id })}
              trailing={
                <GlyphButton
                  glyph="cancel"
                  tone="muted"
                  label={t('clients.bookings.cancel', { name })}
                  onPress={() => cancel.start(booking, client)}
                />
              }
            />
          );
        }}
      </Section>
      {cancel.sheet}
    </>
  );
}
