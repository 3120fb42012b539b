import type { Day, Period, Revenue } from '@studio/core';
import { t } from 'i18next';

import { dotted, formatDate } from '../../utils/format';
import { printedPage } from '../../utils/printed-page';
import { type Breakdown, breakdownsOf, periodName } from './wording';

export interface Summary {
  studioName: string;
  period: Period;
  today: Day;
  revenue: Revenue;
  money: (decimal: string) => string;
}

export function bylineOf({ studioName, today }: Summary): string {
  return dotted(studioName, t('revenue.printedOn', { date: formatDate(today) }));
}

export function summaryHtml(summary: Summary): string {
  const { period, revenue, money } = summary;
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
  return printedPage(t('revenue.printed'), bylineOf(summary), tables);
}
