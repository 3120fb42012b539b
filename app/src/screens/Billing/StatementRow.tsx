import type { TermStatement } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StripeRow } from '../../components/common';
import { useNavigation } from '../../navigation/use-navigation';
import { formatDateRange } from '../../utils/format';

export function StatementRow({ statement }: { statement: TermStatement }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { term_id, name, start_date, end_date, charged, refunded, net } = statement;
  return (
    <StripeRow
      title={name}
      detail={formatDateRange(start_date, end_date)}
      pills={[
        { label: t('billing.statement.charged', { count: charged }) },
        {
          label: t('billing.statement.refunded', { count: refunded }),
          tone: refunded > 0 ? 'good' : 'neutral',
        },
      ]}
      value={t('billing.statement.net', { count: net })}
      onPress={() => navigation.navigate('Term', { termId: term_id })}
    />
  );
}
