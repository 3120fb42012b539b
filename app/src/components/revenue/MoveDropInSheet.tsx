import { addDays, type ClientPurchase, type Session } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMoveBooking } from '../../data/bookings';
import { allOf } from '../../data/cache';
import { useComingSeats } from '../../data/seats';
import { useToday } from '../../data/sign-in';
import { useSessionsBetween } from '../../data/sessions';
import { shownName } from '../../utils/clients';
import { dotted, formatDay, formatWallTime } from '../../utils/format';
import { ChoiceField, Sheet, toast, Txt } from '../common';
import { useCreditCost } from '../credits/useCreditCost';
import { OnlineButton, QueryView } from '../data';

/** Far enough to reach the next term across a summer break. */
const DAYS_AHEAD = 90;

interface Props {
  dropIn: Pick<ClientPurchase, 'ref_id' | 'client_id' | 'client_name'>;
  onClose: () => void;
}

export function MoveDropInSheet({ dropIn, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const until = addDays(today, DAYS_AHEAD);
  const read = allOf({
    sessions: useSessionsBetween(today, until),
    held: useComingSeats(dropIn.client_id),
  });
  const [chosen, setChosen] = useState<Session>();
  const cost = useCreditCost(chosen?.term_id, [dropIn.client_id]);
  const move = useMoveBooking();

  async function moveTo({ id, name, date }: Session): Promise<void> {
    if (!(await move.run({ id: dropIn.ref_id, body: { session_id: id } }))) return;
    toast({ message: t('revenue.lost.moved', { name, day: formatDay(date) }) });
    onClose();
  }

  const button = (
    <OnlineButton
      kind="main"
      label={t('revenue.lost.confirmMove')}
      note={chosen && cost.note}
      disabled={!chosen}
      busy={move.busy}
      onPress={() => chosen && void moveTo(chosen)}
    />
  );
  return (
    <Sheet title={t('revenue.lost.moveTitle')} onClose={onClose} footer={button}>
      <QueryView read={read} quiet>
        {({ sessions, held }) => {
          const open = sessions.filter(
            (session) =>
              session.status === 'scheduled' &&
              !held.some(({ session_id }) => session_id === session.id),
          );
          if (open.length === 0) {
            return (
              <Txt tone="secondary">{t('revenue.lost.noSessions', { day: formatDay(until) })}</Txt>
            );
          }
          return (
            <ChoiceField
              label={t('revenue.lost.session')}
              hint={t('revenue.lost.moveHint', { name: shownName(dropIn.client_name) })}
              options={open.map(({ id, name, date, start_time, booked_count, capacity }) => ({
                value: id,
                label: dotted(name, formatDay(date)),
                detail: dotted(
                  formatWallTime(start_time),
                  t('schedule.booked', { booked: booked_count, capacity }),
                ),
              }))}
              value={chosen?.id ?? null}
              onChange={(id) => setChosen(open.find((session) => session.id === id))}
            />
          );
        }}
      </QueryView>
    </Sheet>
  );
}
