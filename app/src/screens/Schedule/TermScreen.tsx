import type { ClassTemplate, Session, Term } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  GroupHeading,
  IconRow,
  MenuSheet,
  Notice,
  RowGroup,
  Screen,
  TitleCard,
  ValueRow,
} from '../../components/common';
import { ActivateTermSheet } from '../../components/credits/ActivateTermSheet';
import { LastUpdated, OnlineButton } from '../../components/data';
import { ReadScreen } from '../../components/schedule/ReadScreen';
import { termPill } from '../../components/schedule/termPill';
import { Timetable } from '../../components/schedule/Timetable';
import { useWhenOnline } from '../../components/schedule/useWhenOnline';
import { InvitationsRow } from '../../components/signups/InvitationsRow';
import { allOf, type Read } from '../../data/cache';
import { useClasses } from '../../data/classes';
import { useNow } from '../../data/sign-in';
import { useSessionsOf } from '../../data/sessions';
import { useTerm } from '../../data/terms';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigation } from '../../navigation/use-navigation';
import { runsOf } from '../../utils/day-runs';
import { dotted, formatDateRange, formatRun } from '../../utils/format';
import { isOpen, isToCome, weeksIn } from '../../utils/terms';
import { useTermActions } from './useTermActions';

export function TermScreen({ route }: ScreenProps<'Term'>): ReactElement {
  const { t } = useTranslation();
  const { termId } = route.params;
  const read = allOf({
    term: useTerm(termId),
    classes: useClasses(termId),
    sessions: useSessionsOf({ term_id: termId }),
  });
  return (
    <ReadScreen title={t('terms.term')} read={read}>
      {(loaded) => <TermDetail {...loaded} read={read} />}
    </ReadScreen>
  );
}

interface Props {
  term: Term;
  classes: ClassTemplate[];
  sessions: Session[];
  read: Read<unknown>;
}

function TermDetail({ term, classes, sessions, read }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const whenOnline = useWhenOnline();
  const { generate, close, remove } = useTermActions(term, sessions);
  const [sheet, setSheet] = useState<'menu' | 'activate' | null>(null);
  const termId = term.id;
  const isDraft = term.status === 'draft';
  const held = sessions.filter(({ status }) => status !== 'cancelled');
  const toCome = held.filter((session) => isToCome(session, now)).length;
  const edit = (): void => navigation.navigate('TermEditor', { termId });

  return (
    <Screen
      title={t('terms.term')}
      onRefresh={read.refetch}
      actions={[
        { glyph: 'edit', label: t('terms.edit'), onPress: edit },
        { glyph: 'more', label: t('common.more'), onPress: () => setSheet('menu') },
      ]}
      footer={
        isDraft && (
          <OnlineButton
            kind="main"
            label={t('terms.activate')}
            onPress={() => setSheet('activate')}
          />
        )
      }
    >
      <LastUpdated read={read} />
      <TitleCard
        title={term.name}
        detail={dotted(
          formatDateRange(term.start_date, term.end_date),
          t('terms.weeks', { count: weeksIn(term) }),
        )}
        pills={[termPill(term)]}
      />
      {isDraft && (
        <Notice tone="warning" title={t('terms.notPublic')} message={t('terms.draftNotice')} />
      )}
      {term.closed_by === 'last_day' && (
        <Notice
          tone="neutral"
          message={t('terms.endedNotice')}
          action={{ label: t('terms.reopen'), onPress: edit }}
        />
      )}
      <RowGroup>
        <ValueRow
          label={t('terms.daysOff')}
          value={runsOf(term.exclusion_dates).map(formatRun).join('\n') || t('terms.noDaysOff')}
          onPress={isOpen(term) ? edit : undefined}
        />
        <ValueRow
          label={t('terms.sessions')}
          value={
            held.length > 0
              ? t('terms.sessionCount', { total: held.length, toCome })
              : t('terms.noSessions')
          }
        />
        {isOpen(term) && classes.length > 0 && (
          <IconRow
            {...whenOnline({
              glyph: 'calendarAdd',
              label: t('terms.generate.action'),
              detail: t('terms.generate.detail'),
              onPress: () => void generate(),
            })}
          />
        )}
        {!isDraft && classes.length > 0 && (
          <IconRow
            glyph="repeat"
            label={t('terms.next.action')}
            detail={t('terms.next.detail')}
            onPress={() => navigation.navigate('NextTerm', { termId })}
          />
        )}
        <InvitationsRow termId={termId} />
      </RowGroup>
      <GroupHeading
        title={t('classes.timetable')}
        action={
          isOpen(term)
            ? {
                label: t('classes.add'),
                onPress: () => navigation.navigate('ClassEditor', { termId }),
              }
            : undefined
        }
      />
      <Timetable
        classes={classes}
        onOpen={({ id }) => navigation.navigate('Class', { classId: id })}
      />
      <MenuSheet
        visible={sheet === 'menu'}
        title={term.name}
        onClose={() => setSheet(null)}
        items={[
          term.status === 'active' &&
            whenOnline({
              glyph: 'lock',
              label: t('terms.close.action'),
              onPress: () => void close(),
            }),
          whenOnline({
            glyph: 'delete',
            label: t('terms.remove.action'),
            danger: true,
            onPress: () => void remove(),
          }),
        ]}
      />
      <ActivateTermSheet
        termId={termId}
        visible={sheet === 'activate'}
        onClose={() => setSheet(null)}
      />
    </Screen>
  );
}
