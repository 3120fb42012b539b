import {
  type Booking,
  bookingApi,
  type Client,
  type Leaving,
  type LeavingOutcome,
} from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBookingCancellation, useLeaving } from '../../data/bookings';
import { useMoney } from '../../data/sign-in';
import { shownName } from '../../utils/clients';
import { dotted, formatDay } from '../../utils/format';
import {
  ActionButton,
  CheckRow,
  FieldFrame,
  LateNote,
  type LateText,
  Sheet,
  toast,
  Txt,
} from '../common';
import { OnlineButton, QueryView } from '../data';
import { FormMoney, useZodForm } from '../editing';

type Choice = 'by_default' | 'so_far' | 'whole' | 'other';

/** Each figure once, under the name that explains it best. */
function choicesIn({ by_default, so_far, whole }: Leaving, booking: Booking): Choice[] {
  const named: [Choice, LeavingOutcome][] = [['whole', whole]];
  if (booking.type === 'term' && so_far.keep !== whole.keep) named.unshift(['so_far', so_far]);
  if (named.every(([, { keep }]) => keep !== by_default.keep)) {
    named.unshift(['by_default', by_default]);
  }
  return [...named.map(([choice]) => choice), 'other'];
}

interface ChoicesProps {
  booking: Booking;
  leaving: Leaving;
  chosen: Choice;
  onChoose: (choice: Choice) => void;
}

function PriceChoices({ booking, leaving, chosen, onChoose }: ChoicesProps): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();

  function wording(choice: Choice): { label: string; detail?: string } {
    if (choice === 'other') return { label: t('enrolment.leave.other') };
    const { keep, owed, released } = leaving[choice];
    const name = choice === 'by_default' && Number(keep) === 0 ? 'nothing' : choice;
    const figures = { amount: money(keep), had: leaving.sessions_so_far, of: leaving.sessions };
    const effect = dotted(
      Number(owed) > 0 && t('enrolment.leave.owes', { amount: money(owed) }),
      Number(released) > 0 && t('enrolment.leave.released', { amount: money(released) }),
    );
    return {
      label: t(`enrolment.leave.${name}`, figures),
      detail: effect || t('enrolment.leave.settled'),
    };
  }

  const keepOf = (choice: Choice): string => (choice === 'other' ? '' : leaving[choice].keep);
  return (
    <FieldFrame label={t('enrolment.leave.question')}>
      <View role="radiogroup" aria-label={t('enrolment.leave.question')}>
        {choicesIn(leaving, booking).map((choice) => (
          <CheckRow
            key={choice}
            radio
            {...wording(choice)}
            value={keepOf(choice) === keepOf(chosen)}
            onChange={() => onChoose(choice)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

interface Props {
  booking: Booking;
  client: Client;
  creditNote: LateText;
  onMove: () => void;
  onClose: () => void;
}

export function LeaveSheet({ booking, client, creditNote, onMove, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const { id, type, class_name: name, session_date } = booking;
  const read = useLeaving(id);
  const [chosen, setChosen] = useState<Choice>('by_default');
  const form = useZodForm(bookingApi.cancel.body, { keep: '' });
  const cancellation = useBookingCancellation({ form });
  const isPriced = Number(booking.price) > 0;

  const cancel = form.submit(async (typed) => {
    const keep = chosen === 'other' ? typed.keep : read.data?.[chosen].keep;
    if (!(await cancellation.run({ id, body: { keep } }))) return;
    toast({ message: t('enrolment.cancel.done') });
    onClose();
  });

  const what =
    session_date === null
      ? name
      : t('enrolment.cancel.session', { name, day: formatDay(session_date) });
  const buttons = (
    <>
      <OnlineButton
        kind="danger"
        label={t('enrolment.cancel.confirm')}
        disabled={isPriced && !read.data}
        busy={cancellation.busy}
        onPress={cancel}
      />
      {type !== 'pack' && (
        <ActionButton kind="quiet" label={t(`enrolment.move.${type}`)} onPress={onMove} />
      )}
    </>
  );
  return (
    <Sheet
      title={t('enrolment.cancel.title', { client: shownName(client), what })}
      onClose={onClose}
      footer={buttons}
    >
      <Txt tone="secondary">{t(`enrolment.cancel.${type}`)}</Txt>
      {isPriced && (
        <QueryView read={read} quiet>
          {(leaving) => (
            <>
              <PriceChoices {...{ booking, leaving, chosen }} onChoose={setChosen} />
              {chosen === 'other' && (
                <FormMoney
                  form={form}
                  name="keep"
                  label={t('enrolment.leave.amount')}
                  hint={t('enrolment.leave.paid', { amount: money(leaving.paid) })}
                />
              )}
            </>
          )}
        </QueryView>
      )}
      <LateNote text={creditNote} />
    </Sheet>
  );
}
