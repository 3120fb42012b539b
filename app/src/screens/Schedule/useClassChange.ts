import {
  type ClassTemplate,
  isTeachingDay,
  plannedTiming,
  type Term,
  type Session,
} from '@studio/core';
import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';

import { confirmRemoval } from '../../components/schedule/confirmRemoval';
import {
  atPlace,
  entriesOf,
  listDays,
  offerMessage,
  readBookedOn,
} from '../../components/schedule/tellBooked';
import type { ClassEditing, ClassValues } from '../../components/schedule/useClassForm';
import { useNow, useStudio } from '../../data/sign-in';
import { useNavigation } from '../../navigation/use-navigation';
import { formatWallTime, weekdayName } from '../../utils/format';
import { isToCome } from '../../utils/terms';

const AFFECTS_CLIENTS = ['weekday', 'start_time', 'location'] as const;

export interface SavedClass {
  template: ClassTemplate;
  term: Term;
  sessions: Session[];
}

/**
 * Saves an edit to a class. It asks first if a new weekday would lose booked sessions, and
 * afterwards offers to tell everyone booked, drop-ins included.
 */
export function useClassChange(
  { template, term, sessions }: SavedClass,
  editing: ClassEditing,
): (changes: ClassValues) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timezone } = useStudio();
  const now = useNow();
  const booked = sessions.filter((session) => isToCome(session, now) && session.booked_count > 0);

  return async (changes) => {
    const weekday = weekdayName(changes.weekday);
    const lost = booked.filter(
      (session) => !isTeachingDay(term, plannedTiming(session, changes, timezone, now).date),
    );
    const loss = { count: lost.length, days: listDays(lost), weekday };
    const confirmed =
      lost.length === 0 ||
      (await confirmRemoval(
        { class_id: template.id, changes },
        {
          title: t('terms.lose.title', loss),
          effects: [t('classes.lose.message', loss), t('schedule.cancel.paidDropIns')],
          confirmLabel: t('terms.lose.confirm'),
        },
      ));
    // Nobody has been told a draft's times yet.
    const isNews =
      term.status === 'active' && AFFECTS_CLIENTS.some((key) => changes[key] !== template[key]);
    const bookedOn = confirmed && (await readBookedOn(isNews ? booked : []));
    if (!bookedOn || !(await editing.save(term.id, changes))) return;
    navigation.goBack();

    const client_ids = uniq(entriesOf(booked, bookedOn).map(({ client }) => client.id));
    void offerMessage({
      title: t('classes.saved'),
      count: client_ids.length,
      audience: { type: 'manual', client_ids },
      body: t('classes.changedBody', {
        name: changes.name,
        weekday,
        time: formatWallTime(changes.start_time),
        place: atPlace(changes.location ?? ''),
        lost: lost.length > 0 ? t('classes.lose.told', loss) : '',
      }),
    });
  };
}
