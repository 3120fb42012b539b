import { type Term, termApi } from '@studio/core';
import { useTranslation } from 'react-i18next';

import { ask } from '../../components/common';
import { quoteNote } from '../../components/credits/quoteNote';
import { confirmRemoval } from '../../components/schedule/confirmRemoval';
import { foresee, warningsOf } from '../../components/schedule/foresee';
import { listDays, offerMessage } from '../../components/schedule/tellBooked';
import type { TermEditing, TermValues } from '../../components/schedule/useTermForm';
import { planned } from '../../data/credits';
import { useToday } from '../../data/sign-in';
import { fetchEffects } from '../../data/timetable';
import { useNavigation } from '../../navigation/use-navigation';

/** Saves an edit to a term, after saying what it does to booked sessions and to the term itself. */
export function useTermChange({
  form,
  save,
  changesIn,
}: TermEditing): (term: Term, changes: TermValues) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();

  return async ({ id, name, status }, changes) => {
    const edit = { term_id: id, changes: changesIn(changes) };
    const effects = await foresee(fetchEffects(edit), form);
    if (effects === undefined) return;
    const { added, removed, bookings_lost, term_status, client_ids } = effects;
    const sentences = [
      term_status !== status &&
        t(status === 'closed' ? 'terms.change.reopens' : 'terms.change.closes'),
      removed.length > 0 && t('terms.lose.message', { days: listDays(removed) }),
      bookings_lost > 0 && t('schedule.cancel.singles', { count: bookings_lost }),
      added.length > 0 && t('terms.change.adds', { count: added.length, days: listDays(added) }),
      ...warningsOf(effects),
      added.length + removed.length > 0 && t('terms.change.pricesStay'),
    ].filter((sentence) => sentence !== false);

    const confirm = (): Promise<boolean> =>
      removed.length > 0
        ? confirmRemoval(edit, {
            title: t('terms.lose.title', { count: removed.length }),
            effects: sentences,
            confirmLabel: t('terms.lose.confirm'),
          })
        : ask({
            title: t('terms.change.title', { name }),
            message: sentences.join(' '),
            confirmLabel: t('terms.change.confirm'),
            confirmNote: quoteNote(planned(termApi.update, { id, body: edit.changes })),
          });
    if (sentences.length > 0 && !(await confirm())) return;
    if (!(await save(changes))) return;
    navigation.goBack();

    const [off = '', on = ''] = [removed, added].map((days) =>
      listDays(days.filter((day) => day >= today)),
    );
    void offerMessage({
      title: t('terms.lose.saved'),
      // Nobody has been told a draft's dates yet.
      count: status === 'draft' ? 0 : client_ids.length,
      audience: { type: 'manual', client_ids },
      body: on
        ? t('terms.change.body', { on, off: off && t('classes.lose.told', { days: off }) })
        : t('schedule.cancelDay.body', { days: off, gets: '' }),
    });
  };
}
