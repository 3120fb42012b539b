import { classColour } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StripeRow } from '../../components/common';
import { useClientAttendance } from '../../data/seats';
import { useNavigation } from '../../navigation/use-navigation';
import { formatDate } from '../../utils/format';
import { Section } from './Section';

export function ClientAttendance({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const read = useClientAttendance(clientId);
  const { attended = 0, missed = 0, items } = read.data ?? {};
  const total = attended + missed;
  const pills = {
    attended: { label: t('clients.attendance.present'), tone: 'good' },
    missed: { label: t('clients.attendance.absent') },
    away: { label: t('absences.away') },
  } as const;
  return (
    <Section
      title={t('clients.attendance.title')}
      count={total > 0 ? t('clients.attendance.tally', { attended, total }) : undefined}
      none={t('absences.noAttendance')}
      read={{ ...read, data: items?.map((item) => ({ ...item, id: item.session_id })) }}
    >
      {({ name, date, outcome, session_id }) => (
        <StripeRow
          title={name}
          stripe={classColour(name)}
          detail={formatDate(date)}
          pill={pills[outcome]}
          onPress={() => navigation.navigate('Register', { sessionId: session_id })}
        />
      )}
    </Section>
  );
}
