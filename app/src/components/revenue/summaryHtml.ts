import type { Day, Period, Revenue } from '@studio/core';
import { t } from 'i18next';

import { dotted, formatDate } from '../../utils/format';
import { printedPage } from '../../utils/printed-page';
import { type Breakdown, breakdownsOf, periodName } from './wording';

interface Summary {
  studioName: string;
  period: Period;
  today: Day;
  revenue: Revenue;
  money: (decimal: string) => string;
}

export function summaryHtml({ studioName, period, today, revenue, money }: Summary): string {
  const totals: Breakdown = {
    title: periodName(period),
    lines: [
      { label: t('revenue.paid'), total: revenue.total },
      { label: t('revenue.owedNow'), total: revenue.due_total },
    ],
  };
  const tables = [totals, ...breakdownsOf(revenue)].map(({ title, lines }) => ({
    title,
    lines: lines.map(({ label, total }) => ({ label, value: money(total) })),
  }));
  const byline = dotted(studioName, t('revenue.printedOn', { date: formatDate(today) }));
  return printedPage(t('revenue.printed'), byline, tables);
}
