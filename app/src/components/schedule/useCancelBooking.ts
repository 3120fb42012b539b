import { type Booking, type Client } from '@studio/core';
import { useTranslation } from 'react-i18next';

import { hasAttended, useBookingCancellation } from '../../data/bookings';
import { useMoney } from '../../data/sign-in';
import { shownName } from '../../utils/clients';
import { formatDay } from '../../utils/format';
import { toast } from '../common';
import { confirmRemoval } from './confirmRemoval';

/** Asks, saying what becomes of the place, the money and the credit, then cancels. */
export function useCancelBooking(): (booking: Booking, client: Client) => Promise<void> {
  const { t } = useTranslation();
  const money = useMoney();
  const cancellation = useBookingCancellation();

  async function debtNote(booking: Booking): Promise<string> {
    const amount = money(booking.owed);
    const attended = await hasAttended(booking);
    if (attended === undefined) return t('enrolment.cancel.owed', { amount });
    return t(attended ? 'enrolment.cancel.stillOwed' : 'enrolment.cancel.dropped', { amount });
  }

  return async (booking, client) => {
    const { id, type, class_name: name, session_date, paid } = booking;
    const what =
      session_date === null
        ? name
        : t('enrolment.cancel.session', { name, day: formatDay(session_date) });
    const confirmed = await confirmRemoval(
      { booking_id: id },
      {
        title: t('enrolment.cancel.title', { client: shownName(client), what }),
        effects: [t(`enrolment.cancel.${type}`), !paid && (await debtNote(booking))],
        confirmLabel: t('enrolment.cancel.confirm'),
      },
    );
    if (confirmed && (await cancellation.run({ id }))) {
      toast({ message: t('enrolment.cancel.done') });
    }
  };
}
