import { type Booking, type Client, placeOptions } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBookings, useLeaving, useMoveBooking } from '../../data/bookings';
import { allOf } from '../../data/cache';
import { useClasses } from '../../data/classes';
import { useMoney } from '../../data/sign-in';
import { nameWithDay, takesTermPlaces } from '../../utils/classes';
import { shownName } from '../../utils/clients';
import { dotted, formatWallTime } from '../../utils/format';
import { CheckRow, Sheet, toast, Txt } from '../common';
import { OnlineButton, QueryView } from '../data';
import { FormMoney, useZodForm } from '../editing';

const agreedPrice = placeOptions.pick({ amount: true });

interface Props {
  booking: Booking;
  client: Client;
  onClose: () => void;
}

/** Moves a term place, and what was paid for it, to another class in its term. */
export function MoveClassSheet({ booking, client, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const read = allOf({
    classes: useClasses(booking.term_id),
    held: useBookings({ client_id: client.id, status: 'booked' }),
    leaving: useLeaving(booking.id),
  });
  const [class_id, setClassId] = useState<string>();
  const form = useZodForm(agreedPrice, { amount: '' });
  const move = useMoveBooking({ form });

  const confirm = form.submit(async ({ amount }) => {
    const moved = await move.run({ id: booking.id, body: { class_id, amount } });
    if (!moved) return;
    toast({ message: t('enrolment.move.done', { name: moved.class_name }) });
    onClose();
  });

  const button = (
    <OnlineButton
      kind="main"
      label={t('enrolment.move.confirm')}
      disabled={!class_id}
      busy={move.busy}
      onPress={confirm}
    />
  );
  const title = t('enrolment.move.title', { client: shownName(client) });
  return (
    <Sheet title={title} onClose={onClose} footer={button}>
      <QueryView read={read} quiet>
        {({ classes, held, leaving }) => {
          const taken = held.filter(({ type }) => type === 'term').map((place) => place.class_id);
          const open = classes.filter((each) => takesTermPlaces(each) && !taken.includes(each.id));
          if (open.length === 0) return <Txt tone="secondary">{t('enrolment.move.none')}</Txt>;
          return (
            <>
              <View role="radiogroup" aria-label={title}>
                {open.map((template) => (
                  <CheckRow
                    key={template.id}
                    radio
                    label={nameWithDay(template)}
                    detail={dotted(formatWallTime(template.start_time), template.location)}
                    value={template.id === class_id}
                    onChange={() => setClassId(template.id)}
                  />
                ))}
              </View>
              <FormMoney
                optional
                form={form}
                name="amount"
                label={t('enrolment.move.price')}
                placeholder={leaving.rest}
                hint={t('enrolment.move.priceHint', {
                  name: booking.class_name,
                  kept: money(leaving.so_far.keep),
                  rest: money(leaving.rest),
                })}
              />
            </>
          );
        }}
      </QueryView>
    </Sheet>
  );
}
