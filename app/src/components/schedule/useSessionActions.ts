import { type Session } from '@studio/core';
import { useTranslation } from 'react-i18next';

import { useCancelSession } from '../../data/sessions';
import { useNavigation } from '../../navigation/use-navigation';
import { formatDay } from '../../utils/format';
import type { MenuItem } from '../common';
import { confirmRemoval, marksWarning } from './confirmRemoval';
import { offerMessage } from './tellBooked';
import { useWhenOnline } from './useWhenOnline';

/** Items for a `MenuSheet`: move or relocate, and cancel. `marks` is how many it holds. */
export function useSessionActions(session: Session, marks: number): MenuItem[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cancellation = useCancelSession();
  const whenOnline = useWhenOnline();
  if (session.status === 'cancelled') return [];
  const { id, name, date, booked_count } = session;

  const cancel = async (): Promise<void> => {
    const confirmed = await confirmRemoval(
      { session_id: id },
      {
        title: t('schedule.cancel.title', { name, day: formatDay(date) }),
        effects: [marksWarning(marks), t('schedule.cancel.message')],
        confirmLabel: t('schedule.cancel.confirm'),
      },
    );
    if (!confirmed || !(await cancellation.run({ id }))) return;
    await offerMessage({
      title: t('schedule.cancel.done'),
      count: booked_count,
      audience: { type: 'session', id },
      body: t('schedule.cancel.body'),
    });
  };

  return [
    whenOnline({
      glyph: 'clock',
      label: t('schedule.edit.action'),
      onPress: () => navigation.navigate('SessionEditor', { sessionId: id }),
    }),
    whenOnline({
      glyph: 'calendarOff',
      label: t('schedule.cancel.action'),
      danger: true,
      onPress: () => void cancel(),
    }),
  ];
}
