import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NothingYet } from '../../components/common';

export function NoPayments(): ReactElement {
  const { t } = useTranslation();
  return (
    <NothingYet
      glyph="revenue"
      title={t('revenue.noPayments')}
      message={t('revenue.noPaymentsHint')}
    />
  );
}
