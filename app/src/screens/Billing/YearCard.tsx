import type { CreditUsage } from '@studio/core';
import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureStrip, Txt } from '../../components/common';
import { useMoney } from '../../data/sign-in';
import { formatCredits, formatListPrice, formatShare } from '../../utils/credits';

/** What the last 12 months cost, at the list price. */
export function YearCard({ credits, takings, share_of_takings, pace }: CreditUsage): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const cost = { label: t('billing.year.cost'), value: formatListPrice(credits) };
  const perMonth = pace && {
    label: t('billing.year.perMonth'),
    value: formatListPrice(pace.credits_per_month),
  };
  const share = share_of_takings !== null && {
    label: t('billing.year.share'),
    value: formatShare(share_of_takings),
  };
  return (
    <>
      <FigureStrip figures={compact([cost, perMonth, share])} />
      <Txt variant="detail" tone="secondary">
        {t('billing.year.basis', { credits: formatCredits(credits), takings: money(takings) })}
      </Txt>
    </>
  );
}
