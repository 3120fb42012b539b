import {
  type Client,
  makeUpToUse,
  packsStretchTo,
  placeOptions,
  type Session,
  usableSessions,
} from '@studio/core';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateBooking, useDropInPrice } from '../../data/bookings';
import { usePacks } from '../../data/packs';
import { useMakeUps, usePackPlaces } from '../../data/seats';
import { formatDay } from '../../utils/format';
import { Segments, toast, Txt } from '../common';
import { useCreditCost } from '../credits/useCreditCost';
import { OnlineButton } from '../data';
import { FormMoney, useZodForm } from '../editing';
import { MoreSessions } from './MoreSessions';
import { HeldSeatNotice } from '../signups/HeldSeatNotice';

type Kind = 'makeUp' | 'drop_in' | 'pack';

interface Props {
  client: Client;
  session: Session;
  onBooked: () => void;
}

/** Offers a make-up first, then a pack, then the drop-in price. */
export function SessionBookingForm({ client, session, onBooked }: Props): ReactElement {
  const { t } = useTranslation();
  const ownPrice = useDropInPrice(session, client.id);
  const packs = usePacks(client.id).data ?? [];
  const inPacks = usableSessions(packs, session.date);
  const makeUp = makeUpToUse(useMakeUps(client.id).data ?? [], session.date);
  const kinds: Kind[] = makeUp ? ['makeUp', 'drop_in', 'pack'] : ['drop_in', 'pack'];
  const [picked, setPicked] = useState<Kind>();
  const usual = inPacks > 0 ? 'pack' : 'drop_in';
  const kind = kinds.find((each) => each === (picked ?? 'makeUp')) ?? usual;
  const [more, setMore] = useState<string[]>([]);
  const count = kind === 'pack' ? 1 + more.length : 1;
  const form = useZodForm(placeOptions, { amount: ownPrice });
  useEffect(() => {
    if (form.unchangedFields().includes('amount')) form.reset({ amount: ownPrice });
  }, [form, ownPrice]);
  const dropIn = useCreateBooking({ form });
  const packPlaces = usePackPlaces();
  const cost = useCreditCost(session.term_id, [client.id]);

  const confirm = form.submit(async ({ amount }) => {
    const { id: session_id, name, date } = session;
    const price = kind === 'makeUp' ? { make_up: true } : { amount };
    const booked = await (kind === 'pack'
      ? packPlaces.run({ id: client.id, body: { session_ids: [session_id, ...more] } })
      : dropIn.run({ body: { ...price, type: 'drop_in', client_id: client.id, session_id } }));
    if (booked === undefined) return;
    toast({
      message:
        count > 1
          ? t('absences.bookedSeveral', { name, count })
          : t('enrolment.book.done', { name, day: formatDay(date) }),
    });
    onBooked();
  });

  return (
    <>
      <Segments
        label={t('enrolment.book.as')}
        options={kinds.map((value) => ({ value, label: t(`enrolment.book.${value}`) }))}
        value={kind}
        onChange={setPicked}
      />
      {kind === 'drop_in' && <FormMoney form={form} name="amount" label={t('enrolment.price')} />}
      {kind === 'drop_in' && ownPrice !== session.drop_in_price && (
        <Txt variant="detail" tone="secondary">
          {t('enrolment.again')}
        </Txt>
      )}
      {kind === 'makeUp' && makeUp && (
        <Txt tone="secondary">
          {t('absences.spend', { name: makeUp.name, day: formatDay(makeUp.date) })}
        </Txt>
      )}
      {kind === 'pack' && (
        <>
          <Txt tone="secondary">{t('enrolment.book.packHint', { count: inPacks })}</Txt>
          <MoreSessions
            clientId={client.id}
            first={session}
            stretchesTo={(days) => packsStretchTo(packs, days)}
            value={more}
            onChange={setMore}
          />
        </>
      )}
      <HeldSeatNotice sessions={[session]} clientIds={[client.id]} />
      <OnlineButton
        kind="main"
        label={count > 1 ? t('absences.bookSeveral', { count }) : t('enrolment.book.confirm')}
        note={cost.note}
        disabled={kind === 'pack' && inPacks === 0}
        busy={dropIn.busy || packPlaces.busy}
        onPress={confirm}
      />
    </>
  );
}
