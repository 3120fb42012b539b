import type { Session, WallTime } from '@studio/core';
import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryBanner } from '../../components/common';
import { useNow, useStudio, useToday } from '../../data/sign-in';
import { dotted, formatDay, wallTimeIn } from '../../utils/format';

function partOfDay(time: WallTime): 'morning' | 'afternoon' | 'evening' {
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}

export function DayBanner({ sessions }: { sessions: Session[] }): ReactElement {
  const { t } = useTranslation();
  const time = wallTimeIn(useNow(), useStudio().timezone);
  const today = useToday();
  const running = sessions.filter(({ status }) => status !== 'cancelled');
  return (
    <SummaryBanner
      title={dotted(t(`today.greeting.${partOfDay(time)}`), formatDay(today))}
      figures={[
        { value: running.length, label: t('today.classesToday', { count: running.length }) },
        { value: sumBy(running, 'booked_count'), label: t('today.bookedToday') },
      ]}
    />
  );
}
