import { attendanceApi, type AttendanceRecord, classColour } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StripeRow } from '../../components/common';
import { useReadAll } from '../../data/cache';
import { useNavigation } from '../../navigation/use-navigation';
import { formatDate } from '../../utils/format';
import { Section } from './Section';

const marked = (records: AttendanceRecord[]): AttendanceRecord[] =>
  records.filter(({ present }) => present !== null);

export function ClientAttendance({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const marks = useReadAll(
    attendanceApi.list,
    { query: { client_id: clientId } },
    { select: marked },
  );
  const total = marks.data?.length ?? 0;
  const attended = marks.data?.filter(({ present }) => present).length ?? 0;
  return (
    <Section
      title={t('clients.attendance.title')}
      count={total > 0 ? t('clients.attendance.tally', { attended, total }) : undefined}
      none={t('clients.attendance.none')}
      read={marks}
    >
      {({ name, date, present, session_id }) => (
        <StripeRow
          title={name}
          stripe={classColour(name)}
          detail={formatDate(date)}
          pill={
            present
              ? { label: t('clients.attendance.present'), tone: 'good' }
              : { label: t('clients.attendance.absent') }
          }
          onPress={() => navigation.navigate('Register', { sessionId: session_id })}
        />
      )}
    </Section>
  );
}
