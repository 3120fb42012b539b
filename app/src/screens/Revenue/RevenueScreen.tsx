import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, Segments, toggled } from '../../components/common';
import { QueryView } from '../../components/data';
import { useRevenueExports } from '../../components/revenue/useRevenueExports';
import { refreshReads } from '../../data/cache';
import { useRevenue } from '../../data/revenue';
import { useToday } from '../../data/sign-in';
import { presetPeriod } from '../../utils/periods';
import { PaymentList } from './PaymentList';
import { type PeriodChoice, PeriodChooser, PeriodDates } from './PeriodChooser';
import { RecordTicked } from './RecordTicked';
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
  const onUnpaid = view === 'unpaid';
  const { print, shareCsv, sharing } = useRevenueExports(period, onUnpaid);
  const [ticked, setTicked] = useState<string[]>([]);
  const toRecord = read.data?.unpaid.filter(({ ref_id }) => ticked.includes(ref_id)) ?? [];

  const dates = typeof choice !== 'string' && <PeriodDates value={choice} onChange={setChoice} />;
  const pinned = (
    <>
      <Segments
        label={t('revenue.view')}
        options={VIEWS.map((value) => ({ value, label: t(`revenue.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {!onUnpaid && <PeriodChooser value={choice} onChange={setChoice} />}
    </>
  );
  return (
    <Screen
      title={t('revenue.title')}
      help={t('revenue.help')}
      actions={[
        {
          glyph: 'print',
          label: t(onUnpaid ? 'revenue.unpaid.print' : 'revenue.print'),
          disabled: !read.data,
          onPress: () => read.data && print(read.data),
        },
        {
          glyph: 'download',
          label: t(onUnpaid ? 'revenue.unpaid.export' : 'revenue.export'),
          disabled: sharing,
          onPress: shareCsv,
        },
      ]}
      pinned={pinned}
      footer={
        onUnpaid &&
        toRecord.length > 0 && <RecordTicked debts={toRecord} onRecorded={() => setTicked([])} />
      }
      scroll={view === 'summary'}
      onRefresh={refreshReads}
    >
      {view === 'summary' && dates}
      {view === 'payments' ? (
        <PaymentList period={period} header={dates} />
      ) : (
        <QueryView read={read}>
          {(revenue) =>
            onUnpaid ? (
              <UnpaidList
                revenue={revenue}
                ticked={ticked}
                onTick={(refId) => setTicked((before) => toggled(before, refId))}
              />
            ) : (
              <Summary revenue={revenue} period={period} onShowUnpaid={() => setView('unpaid')} />
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}
