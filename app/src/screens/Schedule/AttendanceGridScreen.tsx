import { attendanceApi } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NothingYet, Screen } from '../../components/common';
import { QueryView } from '../../components/data';
import { allOf, useReadAll } from '../../data/cache';
import { useClass } from '../../data/classes';
import { useClients } from '../../data/clients';
import { useClassSeats } from '../../data/seats';
import { useSessionsOf } from '../../data/sessions';
import type { ScreenProps } from '../../navigation/routes';
import { attendanceGrid } from '../../utils/attendance-grid';
import { formatSlot } from '../../utils/classes';
import { dotted } from '../../utils/format';
import { GridKey } from './GridMark';
import { GridTable } from './GridTable';

export function AttendanceGridScreen({ route }: ScreenProps<'AttendanceGrid'>): ReactElement {
  const { t } = useTranslation();
  const query = { class_id: route.params.classId };
  const template = useClass(query.class_id).data;
  const read = allOf({
    sessions: useSessionsOf(query),
    seats: useClassSeats(query.class_id),
    marks: useReadAll(attendanceApi.list, { query }),
    clients: useClients(),
  });

  return (
    <Screen
      title={t('classes.grid.title')}
      subtitle={template && dotted(template.name, formatSlot(template))}
      scroll={false}
      footer={<GridKey />}
    >
      <QueryView read={read}>
        {(record) => {
          const rows = attendanceGrid(record);
          return rows.length > 0 ? (
            <GridTable sessions={record.sessions} rows={rows} />
          ) : (
            <NothingYet
              glyph="grid"
              title={t('classes.grid.emptyTitle')}
              message={t('classes.grid.emptyMessage')}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
