import { useTranslation } from 'react-i18next';

import { MenuSheet } from '../../components/common';
import type { ToDo } from '../../components/to-do/to-do';
import { useUnmarkedSessions } from '../../data/register/reads';
import { useNavigation } from '../../navigation/use-navigation';
import { dotted, formatDay, formatWallTime } from '../../utils/format';

/** Points out past sessions that nobody was marked at. */
export function useUnmarkedToDos(): ToDo[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useUnmarkedSessions().map(({ id, name, date, start_time, booked_count }) => ({
    label: dotted(formatDay(date), formatWallTime(start_time), name),
    detail: t('today.booked', { count: booked_count }),
    onPress: () => navigation.navigate('Register', { sessionId: id }),
  }));
  const [latest] = items;
  if (latest === undefined) return [];

  const toDo: ToDo = {
    id: 'unmarked',
    urgency: 'soon',
    glyph: 'history',
    label: t('today.unmarked', { count: items.length }),
  };
  if (items.length === 1) return [{ ...toDo, detail: latest.label, onPress: latest.onPress }];
  return [
    {
      ...toDo,
      sheet: (close) => (
        <MenuSheet title={t('today.unmarkedTitle')} items={items} onClose={close} />
      ),
    },
  ];
}
