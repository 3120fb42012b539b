import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, Segments } from '../../components/common';
import { QueryView } from '../../components/data';
import { useRevenueExports } from '../../components/revenue/useRevenueExports';
import { refreshReads } from '../../data/cache';
import { useRevenue } from '../../data/revenue';
import { useToday } from '../../data/sign-in';
import { presetPeriod } from '../../utils/periods';
import { PaymentList } from './PaymentList';
import { type PeriodChoice, PeriodChooser, PeriodDates } from './PeriodChooser';
import { Summary } from './Summary';
import { UnpaidList } from './UnpaidList';

const VIEWS = ['summary', 'unpaid', 'payments'] as const;

export function RevenueScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [view, setView] = useState<(typeof VIEWS)[number]>('summary');
  const [choice, setChoice] = useState<PeriodChoice>('twelveMonths');
  const period = typeof choice === 'string' ? presetPeriod(choice, today) : choice;
  const read = useRevenue(period);
  const { print, shareCsv, sharing } = useRevenueExports(period);

  const dates = typeof choice !== 'string' && <PeriodDates value={choice} onChange={setChoice} />;
  const pinned = (
    <>
      <Segments
        label={t('revenue.view')}
        options={VIEWS.map((value) => ({ value, label: t(`revenue.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view !== 'unpaid' && <PeriodChooser value={choice} onChange={setChoice} />}
    </>
  );
  return (
    <Screen
      title={t('revenue.title')}
      help={t('revenue.help')}
      actions={[
        {
          glyph: 'print',
          label: t('revenue.print'),
          disabled: !read.data,
          onPress: () => read.data && print(read.data),
        },
        { glyph: 'download', label: t('revenue.export'), disabled: sharing, onPress: shareCsv },
      ]}
      pinned={pinned}
      scroll={view === 'summary'}
      onRefresh={refreshReads}
    >
      {view === 'summary' && dates}
      {view === 'payments' ? (
        <PaymentList period={period} header={dates} />
      ) : (
        <QueryView read={read}>
          {(revenue) =>
            view === 'unpaid' ? (
              <UnpaidList revenue={revenue} />
            ) : (
              <Summary revenue={revenue} period={period} onShowUnpaid={() => setView('unpaid')} />
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}
