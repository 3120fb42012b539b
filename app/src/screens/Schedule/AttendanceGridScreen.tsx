import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NothingYet, Notice, Screen } from '../../components/common';
import { QueryView } from '../../components/data';
import { allOf } from '../../data/cache';
import { useClass } from '../../data/classes';
import { useClients } from '../../data/clients';
import { useClassRecord } from '../../data/register/class-record';
import type { ScreenProps } from '../../navigation/routes';
import { attendanceGrid } from '../../utils/attendance-grid';
import { formatSlot } from '../../utils/classes';
import { dotted } from '../../utils/format';
import { GridKey } from './GridMark';
import { GridTable } from './GridTable';

export function AttendanceGridScreen({ route }: ScreenProps<'AttendanceGrid'>): ReactElement {
  const { t } = useTranslation();
  const { classId } = route.params;
  const template = useClass(classId).data;
  const read = allOf({ record: useClassRecord(classId), clients: useClients() });

  return (
    <Screen
      title={t('classes.grid.title')}
      subtitle={template && dotted(template.name, formatSlot(template))}
      scroll={false}
      pinned={
        read.data?.record.partial && (
          <Notice glyph="offline" tone="neutral" message={t('classes.grid.partial')} />
        )
      }
      footer={<GridKey />}
    >
      <QueryView read={read}>
        {({ record, clients }) => {
          const rows = attendanceGrid(record, clients);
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
