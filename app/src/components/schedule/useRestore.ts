import { type Session, sessionApi } from '@studio/core';
import { useTranslation } from 'react-i18next';

import { useClass } from '../../data/classes';
import { planned } from '../../data/credits';
import { useRestoreSession } from '../../data/sessions';
import { useTerm } from '../../data/terms';
import { fetchEffects } from '../../data/timetable';
import { formatDay } from '../../utils/format';
import { ask } from '../common';
import { quoteNote } from '../credits/quoteNote';
import { foresee, warningsOf } from './foresee';
import { offerMessage } from './tellBooked';

/** Undoes a cancelled session's cancellation. Undefined where that is for good. */
export function useRestore(session: Session): (() => Promise<void>) | undefined {
  const { t } = useTranslation();
  const { id, name, date, compensation } = session;
  const ended = useClass(session.class_id).data?.ended;
  const closedBy = useTerm(session.term_id).data?.closed_by;
  const restoration = useRestoreSession();
  if (ended || closedBy === 'instructor') return undefined;

  return async () => {
    const effects = await foresee(fetchEffects({ session_id: id, restore: true }));
    if (effects === undefined) return;
    const undone = compensation === 'none' ? null : compensation;
    const confirmed = await ask({
      title: t('schedule.restore.title', { name, day: formatDay(date) }),
      message: [
        t('schedule.restore.message'),
        undone && t(`schedule.restore.${undone}`),
        ...warningsOf(effects),
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: t('schedule.restore.action'),
      cancelLabel: t('schedule.restore.keep'),
      confirmNote: quoteNote(planned(sessionApi.restore, { id })),
    });
    if (!confirmed) return;
    const crowdedOut = effects.left_out.filter(({ reason }) => reason === 'full');
    const override_capacity =
      crowdedOut.length > 0 &&
      (await ask({
        title: t('shell.write.fullTitle'),
        message: t('schedule.restore.full', {
          names: crowdedOut.map((out) => out.name).join(', '),
        }),
        confirmLabel: t('shell.write.override'),
        cancelLabel: t('schedule.restore.leaveOut'),
      }));
    const restored = await restoration.run({ id, body: { override_capacity } });
    if (restored === undefined) return;
    await offerMessage({
      title: t('schedule.restore.done'),
      count: restored.status === 'scheduled' ? restored.booked_count : 0,
      audience: { type: 'session', id },
      body: t('schedule.restore.body', {
        undone: undone ? t(`schedule.restore.told.${undone}`) : '',
      }),
    });
  };
}
