import type { TermStatement } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StripeRow } from '../../components/common';
import { formatDateRange } from '../../utils/format';

interface Props {
  statement: TermStatement;
  onOpen: (statement: TermStatement) => void;
}

export function StatementRow({ statement, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { name, start_date, end_date, charged, refunded, net } = statement;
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
      onPress={() => onOpen(statement)}
    />
  );
}
