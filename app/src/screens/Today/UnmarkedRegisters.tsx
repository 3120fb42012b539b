import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconRow, MenuSheet, RowGroup } from '../../components/common';
import { useUnmarkedSessions } from '../../data/register/reads';
import { useNavigation } from '../../navigation/use-navigation';
import { dotted, formatDay, formatWallTime } from '../../utils/format';

/** Points out past sessions that nobody was marked at. */
export function UnmarkedRegisters(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [choosing, setChoosing] = useState(false);
  const items = useUnmarkedSessions().map(({ id, name, date, start_time, booked_count }) => ({
    label: dotted(formatDay(date), formatWallTime(start_time), name),
    detail: t('today.booked', { count: booked_count }),
    onPress: () => navigation.navigate('Register', { sessionId: id }),
  }));
  const [latest] = items;
  if (latest === undefined) return null;

  return (
    <>
      <RowGroup>
        <IconRow
          glyph="history"
          label={t('today.unmarked', { count: items.length })}
          detail={items.length === 1 ? latest.label : undefined}
          onPress={items.length === 1 ? latest.onPress : () => setChoosing(true)}
        />
      </RowGroup>
      <MenuSheet
        visible={choosing}
        title={t('today.unmarkedTitle')}
        items={items}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
