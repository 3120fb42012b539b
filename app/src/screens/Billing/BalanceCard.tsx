import type { CreditUsage } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, layout, Txt } from '../../components/common';
import { useTextRoom } from '../../theme';
import { paceNote } from './wording';

interface Props {
  balance: number;
  usage: CreditUsage | undefined;
}

export function BalanceCard({ balance, usage }: Props): ReactElement {
  const { t } = useTranslation();
  const { cramped } = useTextRoom();
  return (
    <Card>
      <View accessible style={!cramped && layout.row}>
        <Txt variant="figure" tone={balance === 0 ? 'warning' : 'accent'}>
          {balance}
        </Txt>
        <View style={!cramped && layout.fill}>
          <Txt variant="strong">{t('billing.balance', { count: balance })}</Txt>
          <Txt variant="detail" tone="secondary">
            {t('billing.promise')}
          </Txt>
        </View>
      </View>
      {usage && balance > 0 && <Txt variant="detail">{paceNote(usage)}</Txt>}
    </Card>
  );
}
