import type { ClassTemplate, Term } from '@studio/core';
import { useTranslation } from 'react-i18next';

import { confirmRemoval } from '../../components/schedule/confirmRemoval';
import { confirmWarnings, foresee, warningsOf } from '../../components/schedule/foresee';
import { atPlace, listDays, offerMessage } from '../../components/schedule/tellBooked';
import type { ClassEditing, ClassValues } from '../../components/schedule/useClassForm';
import { fetchEffects } from '../../data/timetable';
import { useNavigation } from '../../navigation/use-navigation';
import { formatDay, formatLongDay, formatWallTime, weekdayName } from '../../utils/format';

export interface SavedClass {
  template: ClassTemplate;
  term: Term;
}

/**
 * Saves an edit to a class. It asks first if booked sessions would be lost or anything else may
 * surprise her, and afterwards offers to tell everyone booked, drop-ins included.
 */
export function useClassChange(
  { template, term }: SavedClass,
  editing: ClassEditing,
): (changes: ClassValues) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return async (changes) => {
    const edit = {
      class_id: template.id,
      changes: editing.changesIn({ ...changes, date: changes.date ?? undefined }),
    };
    const effects = await foresee(fetchEffects(edit), editing.form);
    if (effects === undefined) return;
    const { removed, bookings_lost, first_moved, unmoved, client_ids } = effects;
    const weekday = weekdayName(changes.weekday);
    const loss = { count: removed.length, days: listDays(removed), weekday };
    const warnings = warningsOf(effects);
    const confirmed = await (removed.length > 0
      ? confirmRemoval(edit, {
          title: t('terms.lose.title', loss),
          effects: [
            t('classes.lose.message', loss),
            bookings_lost > 0 && t('schedule.cancel.singles', { count: bookings_lost }),
            ...warnings,
          ],
          confirmLabel: t('terms.lose.confirm'),
        })
      : confirmWarnings(t('classes.changeTitle', { name: template.name }), warnings));
    if (!confirmed || !(await editing.save(term.id, changes))) return;
    navigation.goBack();

    const news = {
      name: changes.name,
      weekday,
      time: formatWallTime(changes.start_time),
      place: atPlace(changes.location ?? ''),
      from: first_moved ? formatLongDay(first_moved) : t('classes.nowOn'),
      until: unmoved.length > 0 ? t('classes.asUsual', { days: listDays(unmoved) }) : '',
      lost: removed.length > 0 ? t('classes.lose.told', loss) : '',
    };
    void offerMessage({
      title: first_moved
        ? t('classes.savedFrom', { day: formatDay(first_moved) })
        : t('classes.saved'),
      // Nobody has been told a draft's times yet.
      count: term.status === 'active' ? client_ids.length : 0,
      audience: { type: 'manual', client_ids },
      body: changes.date
        ? t('classes.oneOffBody', { ...news, day: formatLongDay(changes.date) })
        : t('classes.changedBody', news),
    });
  };
}
