import type { Period, Revenue } from '@studio/core';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupHeading, IconRow, RowGroup, SummaryBanner } from '../../components/common';
import { BarChart } from '../../components/revenue/BarChart';
import { breakdownsOf, periodName } from '../../components/revenue/wording';
import { useMoney } from '../../data/sign-in';
import { NoPayments } from './NoPayments';

interface Props {
  revenue: Revenue;
  period: Period;
  onShowUnpaid: () => void;
}

export function Summary({ revenue, period, onShowUnpaid }: Props): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  return (
    <>
      <SummaryBanner
        title={periodName(period)}
        figures={[{ label: t('revenue.paid'), value: money(revenue.total) }]}
      />
      <RowGroup>
        <IconRow
          glyph="waiting"
          label={t('revenue.owedNow')}
          value={money(revenue.due_total)}
          onPress={onShowUnpaid}
        />
        {Number(revenue.draft_total) > 0 && (
          <IconRow
            glyph="calendar"
            label={t('revenue.notDue')}
            detail={t('revenue.notDueDetail')}
            value={money(revenue.draft_total)}
            onPress={onShowUnpaid}
          />
        )}
        {Number(revenue.on_account) > 0 && (
          <IconRow
            glyph="cash"
            label={t('revenue.onAccount')}
            detail={t('revenue.onAccountDetail')}
            value={money(revenue.on_account)}
            onPress={onShowUnpaid}
          />
        )}
      </RowGroup>
      {revenue.by_month.length === 0 ? (
        <NoPayments />
      ) : (
        breakdownsOf(revenue).map((breakdown) => (
          <Fragment key={breakdown.title}>
            <GroupHeading title={breakdown.title} />
            <BarChart {...breakdown} />
          </Fragment>
        ))
      )}
    </>
  );
}
