import { classColour, type Client, type Session } from '@studio/core';
import partition from 'lodash/partition';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useComeBack, useComingSeats, useMakeUps } from '../../data/seats';
import { useNavigation } from '../../navigation/use-navigation';
import { dotted, formatDay, formatShortDate, formatWallTime } from '../../utils/format';
import { GlyphButton, GroupHeading, StripeRow, toast } from '../common';
import { BookSessionSheet } from '../schedule/BookSessionSheet';
import { CantComeSheet } from './CantComeSheet';

/** For a client's page. Someone with no term sessions to come and no make-up has no use for it. */
export function ClientAbsences({ client }: { client: Client }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const comeBack = useComeBack();
  const [sheet, setSheet] = useState<'away' | 'book'>();
  const close = (): void => setSheet(undefined);
  const makeUps = useMakeUps(client.id).data ?? [];
  const seats = useComingSeats(client.id).data?.filter(({ type }) => type === 'term') ?? [];
  const [away, booked] = partition(seats, { state: 'away' });
  if (seats.length === 0 && makeUps.length === 0 && sheet === undefined) return null;

  const bringBack = async ({ id, name, date }: Session): Promise<void> => {
    if (!(await comeBack.run({ id, body: { client_id: client.id } }))) return;
    toast({ message: t('absences.backDone', { name, day: formatDay(date) }) });
  };

  return (
    <>
      <GroupHeading
        title={t('absences.title')}
        action={
          booked.length > 0
            ? { label: t('absences.action'), onPress: () => setSheet('away') }
            : undefined
        }
      />
      {makeUps.map(({ id, name, date, expires_on }) => (
        <StripeRow
          key={id}
          title={t('absences.makeUp')}
          detail={t('absences.makeUpDetail', {
            name,
            day: formatShortDate(date),
            until: formatShortDate(expires_on),
          })}
          stripe={classColour(name)}
          pill={{ label: t('absences.book'), tone: 'accent', glyph: 'calendarAdd' }}
          onPress={() => setSheet('book')}
        />
      ))}
      {away.map(({ session }) => (
        <StripeRow
          key={session.id}
          title={formatDay(session.date)}
          detail={dotted(t('absences.away'), session.name, formatWallTime(session.start_time))}
          stripe={classColour(session.name)}
          onPress={() => navigation.navigate('Register', { sessionId: session.id })}
          trailing={
            <GlyphButton
              glyph="undo"
              tone="muted"
              label={t('absences.back', { name: session.name, day: formatDay(session.date) })}
              onPress={() => void bringBack(session)}
            />
          }
        />
      ))}
      {sheet === 'away' && (
        <CantComeSheet
          client={client}
          sessions={booked.map(({ session }) => session)}
          onClose={close}
        />
      )}
      {sheet === 'book' && <BookSessionSheet client={client} onClose={close} />}
    </>
  );
}
