import { type Booking, bookingApi, type Client } from '@studio/core';
import { useTranslation } from 'react-i18next';

import { useWrite } from '../../data/cache';
import { useMoney } from '../../data/session';
import { shownName } from '../../utils/clients';
import { formatDay } from '../../utils/format';
import { toast } from '../common';
import { confirmRemoval } from './confirmRemoval';

/** Asks, saying what becomes of the place, the money and the credit, then cancels. */
export function useCancelBooking(): (booking: Booking, client: Client) => Promise<void> {
  const { t } = useTranslation();
  const money = useMoney();
  const cancellation = useWrite(bookingApi.cancel);

  return async ({ id, type, class_name: name, session_date, paid, owed }, client) => {
    const what =
      session_date === null
        ? name
        : t('enrolment.cancel.session', { name, day: formatDay(session_date) });
    const confirmed = await confirmRemoval(
      { booking_id: id },
      {
        title: t('enrolment.cancel.title', { client: shownName(client), what }),
        effects: [
          t(`enrolment.cancel.${type}`),
          !paid && t('enrolment.cancel.owed', { amount: money(owed) }),
        ],
        confirmLabel: t('enrolment.cancel.confirm'),
      },
    );
    if (confirmed && (await cancellation.run({ id }))) {
      toast({ message: t('enrolment.cancel.done') });
    }
  };
}
