import { type Day, type Session } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, GroupHeading, Txt } from '../../components/common';
import { marksWarning } from '../../components/schedule/confirmRemoval';
import { SessionRow } from '../../components/schedule/SessionRow';
import { useCallOff } from '../../components/schedule/useCallOff';
import { useOnline } from '../../data/connection';
import { useCancelDay } from '../../data/sessions';
import { useNow, useToday } from '../../data/sign-in';
import { useNavigation } from '../../navigation/use-navigation';
import { dayHeading, formatDay } from '../../utils/format';

interface Props {
  day: Day;
  sessions: readonly Session[];
}

export function DaySessions({ day, sessions }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const now = useNow();
  const online = useOnline();
  const cancellation = useCancelDay();
  const callOff = useCallOff();

  const cancelDay = (): Promise<void> =>
    callOff({
      target: { date: day },
      title: t('schedule.cancelDay.title', { day: formatDay(day) }),
      effects: ({ marks }) => [
        marksWarning(marks),
        t('schedule.cancelDay.message'),
        sessions.some(({ starts_at }) => starts_at <= now) && t('schedule.cancelDay.keepsTaught'),
      ],
      confirmLabel: t('schedule.cancelDay.confirm'),
      run: (body) => cancellation.run({ body: { ...body, date: day } }),
      done: (sums) => t('schedule.cancelDay.done', { count: sums.sessions }),
      body: (gets) => t('schedule.cancelDay.body', { days: formatDay(day), gets }),
    });

  return (
    <>
      <GroupHeading
        title={dayHeading(day, today)}
        count={sessions.length > 0 ? t('schedule.sessions', { count: sessions.length }) : undefined}
      />
      {sessions.length === 0 && <Txt tone="secondary">{t('schedule.noSessions')}</Txt>}
      {sessions.map((session) => (
        <SessionRow
          key={session.id}
          session={session}
          onPress={() => navigation.navigate('Register', { sessionId: session.id })}
        />
      ))}
      {online && sessions.some(({ status }) => status === 'scheduled') && (
        <ActionButton
          kind="quiet"
          compact
          glyph="calendarOff"
          label={t('schedule.cancelDay.action')}
          busy={cancellation.busy}
          onPress={() => void cancelDay()}
        />
      )}
    </>
  );
}
