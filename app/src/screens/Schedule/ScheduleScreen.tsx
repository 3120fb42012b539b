import { addDays, classColour, type Day, mondayOf, type Session } from '@studio/core';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips, GroupHeading, NothingYet, Screen, WeekStrip } from '../../components/common';
import { QueryView } from '../../components/data';
import { Timetable } from '../../components/schedule/Timetable';
import { allOf } from '../../data/cache';
import { useClasses } from '../../data/classes';
import { useToday } from '../../data/sign-in';
import { useSessionsBetween } from '../../data/sessions';
import { useTerms } from '../../data/terms';
import { useNavigation } from '../../navigation/use-navigation';
import { isOpen, termAround } from '../../utils/terms';
import { DaySessions } from './DaySessions';
import { TermList } from './TermList';

function dotsFor(sessions: readonly Session[]): Record<Day, string[]> {
  const running = sessions.filter(({ status }) => status !== 'cancelled');
  return mapValues(groupBy(running, 'date'), (onDay) => onDay.map(({ name }) => classColour(name)));
}

export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  // Null follows today, so the strip turns over at midnight.
  const [pickedDay, setPickedDay] = useState<Day | null>(null);
  const [pickedTermId, setPickedTermId] = useState<string>();
  const day = pickedDay ?? today;
  const week = useSessionsBetween(mondayOf(day), addDays(mondayOf(day), 6));
  const plan = allOf({ terms: useTerms(), classes: useClasses() });
  const openTerms = plan.data?.terms.filter(isOpen) ?? [];
  const term = openTerms.find(({ id }) => id === pickedTermId) ?? termAround(openTerms, day);

  return (
    <Screen
      title={t('schedule.title')}
      help={t('schedule.help')}
      onRefresh={allOf({ week, plan }).refetch}
      add={{
        label: t('classes.add'),
        onPress: () => navigation.navigate('ClassEditor', { termId: term?.id }),
      }}
    >
      <WeekStrip
        value={day}
        today={today}
        dots={dotsFor(week.data ?? [])}
        onChange={(picked) => setPickedDay(picked === today ? null : picked)}
      />
      <QueryView read={plan}>
        {({ terms, classes }) =>
          terms.length === 0 ? (
            <NothingYet
              glyph="schedule"
              title={t('terms.noneTitle')}
              message={t('terms.noneMessage')}
              action={{ label: t('terms.add'), onPress: () => navigation.navigate('TermEditor') }}
            />
          ) : (
            <>
              <QueryView read={week} quiet>
                {(sessions) => (
                  <DaySessions day={day} sessions={sessions.filter(({ date }) => date === day)} />
                )}
              </QueryView>
              <TermList terms={terms} />
              {term && (
                <>
                  <GroupHeading title={t('classes.timetable')} />
                  {openTerms.length > 1 && (
                    <FilterChips
                      label={t('terms.term')}
                      options={openTerms.map(({ id, name }) => ({ value: id, label: name }))}
                      value={term.id}
                      onChange={setPickedTermId}
                    />
                  )}
                  <Timetable
                    classes={classes.filter(({ term_id }) => term_id === term.id)}
                    onOpen={({ id }) => navigation.navigate('Class', { classId: id })}
                  />
                </>
              )}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
