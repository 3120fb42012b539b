import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRevenueGlance } from '../../data/revenue';
import { useMoney } from '../../data/sign-in';
import { useNavigation } from '../../navigation/use-navigation';
import { formatMonth } from '../../utils/format';
import { FigureStrip } from '../common';

/** Names the month, since the figures saved on the phone may be last month's. */
export function MoneyStrip(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const { data } = useRevenueGlance();
  if (!data) return null;
  return (
    <FigureStrip
      figures={[
        {
          label: t('revenue.paidIn', { month: formatMonth(data.month, 'short') }),
          value: money(data.paid),
          tone: 'good',
        },
        {
          label: t('revenue.owed'),
          value: money(data.owed),
          tone: Number(data.owed) > 0 ? 'warning' : 'text',
        },
      ]}
      onPress={() => navigation.navigate('Revenue')}
    />
  );
}
