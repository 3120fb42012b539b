import { type Client, placeOptions, type Session, usableSessions } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateBooking } from '../../data/bookings';
import { usePacks } from '../../data/packs';
import { formatDay } from '../../utils/format';
import { Segments, toast, Txt } from '../common';
import { useCreditCost } from '../credits/useCreditCost';
import { OnlineButton } from '../data';
import { FormMoney, useZodForm } from '../editing';

const KINDS = ['drop_in', 'pack', 'makeUp'] as const;

interface Props {
  client: Client;
  session: Session;
  onBooked: () => void;
}

export function SessionBookingForm({ client, session, onBooked }: Props): ReactElement {
  const { t } = useTranslation();
  const inPacks = usableSessions(usePacks(client.id).data ?? [], session.date);
  const [picked, setPicked] = useState<(typeof KINDS)[number]>();
  const kind = picked ?? (inPacks > 0 ? 'pack' : 'drop_in');
  const form = useZodForm(placeOptions, { amount: session.drop_in_price });
  const book = useCreateBooking({ form });
  const cost = useCreditCost(session.term_id, [client.id]);

  const confirm = form.submit(async ({ amount }) => {
    const place =
      kind === 'pack'
        ? ({ type: 'pack' } as const)
        : ({ type: 'drop_in', amount: kind === 'makeUp' ? 0 : amount } as const);
    const body = { ...place, client_id: client.id, session_id: session.id };
    if (!(await book.run({ body }))) return;
    toast({
      message: t('enrolment.book.done', { name: session.name, day: formatDay(session.date) }),
    });
    onBooked();
  });

  return (
    <>
      <Segments
        label={t('enrolment.book.as')}
        options={KINDS.map((value) => ({ value, label: t(`enrolment.book.${value}`) }))}
        value={kind}
        onChange={setPicked}
      />
      {kind === 'drop_in' ? (
        <FormMoney form={form} name="amount" label={t('enrolment.price')} />
      ) : (
        <Txt tone="secondary">
          {kind === 'pack'
            ? t('enrolment.book.packHint', { count: inPacks })
            : t('enrolment.book.makeUpHint')}
        </Txt>
      )}
      <OnlineButton
        kind="main"
        label={t('enrolment.book.confirm')}
        note={cost.note}
        disabled={kind === 'pack' && inPacks === 0}
        busy={book.busy}
        onPress={confirm}
      />
    </>
  );
}
