import { type Session } from '@studio/core';
import { useTranslation } from 'react-i18next';

import { useCancelSession } from '../../data/sessions';
import { useNavigation } from '../../navigation/use-navigation';
import { formatDay } from '../../utils/format';
import type { MenuItem } from '../common';
import { marksWarning } from './confirmRemoval';
import { useCallOff } from './useCallOff';
import { useWhenOnline } from './useWhenOnline';

/** Items for a `MenuSheet`: move, and cancel. `marks` is how many it holds. */
export function useSessionActions(session: Session, marks: number): MenuItem[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cancellation = useCancelSession();
  const whenOnline = useWhenOnline();
  const callOff = useCallOff();
  const { id, name, date } = session;
  if (session.status === 'cancelled') return [];

  const cancel = (): Promise<void> =>
    callOff({
      target: { session_id: id },
      title: t('schedule.cancel.title', { name, day: formatDay(date) }),
      effects: () => [marksWarning(marks), t('schedule.cancel.message')],
      confirmLabel: t('schedule.cancel.confirm'),
      run: (body) => cancellation.run({ id, body }),
      done: () => t('schedule.cancel.done'),
      body: (gets) => t('schedule.cancel.body', { gets }),
    });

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
