import { classColour, type ClassTemplate } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  FigureStrip,
  IconRow,
  MenuSheet,
  RowGroup,
  Screen,
  Segments,
  TitleCard,
} from '../../components/common';
import { LastUpdated } from '../../components/data';
import { placesPill } from '../../components/schedule/placesPill';
import { ReadScreen } from '../../components/schedule/ReadScreen';
import { useClassRemoval } from '../../components/schedule/useClassRemoval';
import { useWhenOnline } from '../../components/schedule/useWhenOnline';
import { QueueRow } from '../../components/signups/QueueRow';
import { type Read, refreshReads } from '../../data/cache';
import { useClass } from '../../data/classes';
import { useMoney } from '../../data/sign-in';
import { useSessionsOf } from '../../data/sessions';
import { useTerm } from '../../data/terms';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigation } from '../../navigation/use-navigation';
import { formatSlot } from '../../utils/classes';
import { dotted, formatMinutes } from '../../utils/format';
import { isOpen } from '../../utils/terms';
import { ClassClients } from './ClassClients';
import { ClassSessions } from './ClassSessions';

const LISTS = ['clientsTab', 'sessionsTab'] as const;

export function ClassScreen({ route }: ScreenProps<'Class'>): ReactElement {
  const { t } = useTranslation();
  const read = useClass(route.params.classId);
  return (
    <ReadScreen title={t('classes.class')} read={read}>
      {(template) => <ClassDetail template={template} read={read} />}
    </ReadScreen>
  );
}

interface Props {
  template: ClassTemplate;
  read: Read<unknown>;
}

function ClassDetail({ template, read }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const whenOnline = useWhenOnline();
  const { end, remove } = useClassRemoval();
  const term = useTerm(template.term_id).data;
  const sessions = useSessionsOf({ class_id: template.id }).data;
  const [menuOpen, setMenuOpen] = useState(false);
  const { id: classId, name, date, listed, ended } = template;
  const isRunning = !ended && term !== undefined && isOpen(term);
  const [only] = date === null ? [] : (sessions ?? []);
  const status = isRunning ? placesPill(template) : { label: t('classes.ended') };

  const removeAndLeave = async (): Promise<void> => {
    if (await remove(template)) navigation.goBack();
  };

  return (
    <Screen
      title={t('classes.class')}
      subtitle={term && dotted(term.name, term.status === 'draft' && t('terms.notPublic'))}
      onRefresh={refreshReads}
      actions={[
        {
          glyph: 'edit',
          label: t('classes.edit'),
          onPress: () => navigation.navigate('ClassEditor', { classId }),
        },
        { glyph: 'more', label: t('common.more'), onPress: () => setMenuOpen(true) },
      ]}
      footer={
        only ? (
          <ActionButton
            kind="main"
            label={t('classes.openRegister')}
            onPress={() => navigation.navigate('Register', { sessionId: only.id })}
          />
        ) : (
          isRunning &&
          date === null && (
            <ActionButton
              kind="main"
              glyph="addClient"
              label={t('enrolment.action')}
              onPress={() => navigation.navigate('Enrol', { classId })}
            />
          )
        )
      }
    >
      <LastUpdated read={read} />
      <TitleCard
        title={name}
        stripe={classColour(name)}
        detail={dotted(
          formatSlot(template),
          formatMinutes(template.duration_min),
          template.location,
        )}
        pills={[
          date === null ? status : { label: t('classes.oneOff') },
          ...(listed ? [] : [{ label: t('classes.private'), glyph: 'lock' } as const]),
        ]}
      />
      {date === null ? (
        <WeeklyDetail template={template} isRunning={isRunning} />
      ) : (
        <>
          <FigureStrip
            figures={[
              { label: t('classes.price'), value: money(template.drop_in_price) },
              { label: t('classes.capacity'), value: template.capacity },
            ]}
          />
          {isRunning && (
            <RowGroup>
              <QueueRow classId={classId} />
            </RowGroup>
          )}
          <ClassSessions template={template} />
        </>
      )}
      <MenuSheet
        visible={menuOpen}
        title={name}
        onClose={() => setMenuOpen(false)}
        items={[
          {
            glyph: 'messages',
            label: t('classes.message'),
            onPress: () =>
              navigation.navigate('Compose', { audience: { type: 'class', id: classId } }),
          },
          isRunning &&
            date === null &&
            whenOnline({
              glyph: 'calendarOff',
              label: t('classes.end.action'),
              onPress: () => void end(template),
            }),
          whenOnline({
            glyph: 'delete',
            label: t('classes.delete.action'),
            danger: true,
            onPress: () => void removeAndLeave(),
          }),
        ]}
      />
    </Screen>
  );
}

function WeeklyDetail({
  template,
  isRunning,
}: {
  template: ClassTemplate;
  isRunning: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const [list, setList] = useState<(typeof LISTS)[number]>('clientsTab');
  const { id: classId, enrolled_count: booked, capacity } = template;
  return (
    <>
      <FigureStrip
        figures={[
          { label: t('enrolment.already'), value: t('schedule.booked', { booked, capacity }) },
          { label: t('classes.termPrice'), value: money(template.term_price) },
          { label: t('classes.dropInPrice'), value: money(template.drop_in_price) },
        ]}
      />
      <RowGroup>
        <IconRow
          glyph="grid"
          label={t('classes.grid.title')}
          detail={t('classes.grid.detail')}
          onPress={() => navigation.navigate('AttendanceGrid', { classId })}
        />
        {isRunning && <QueueRow classId={classId} />}
      </RowGroup>
      <Segments
        label={t('classes.show')}
        options={LISTS.map((value) => ({ value, label: t(`classes.${value}`) }))}
        value={list}
        onChange={setList}
      />
      {list === 'clientsTab' ? (
        <ClassClients classId={classId} />
      ) : (
        <ClassSessions template={template} />
      )}
    </>
  );
}
