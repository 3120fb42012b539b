import type { Day, Period, Revenue } from '@studio/core';
import { t } from 'i18next';
import escape from 'lodash/escape';

import { dotted, formatDate } from '../../utils/format';
import { type Breakdown, breakdownsOf, periodName } from './wording';

const STYLE = `
  @page { margin: 18mm }
  body { font: 11pt/1.4 system-ui, sans-serif; color: #111; margin: 24px }
  h1 { font-size: 20pt; margin: 0 }
  p { color: #555; margin: 2pt 0 0 }
  table { width: 100%; margin-top: 20pt; border-collapse: collapse }
  caption { font-size: 13pt; font-weight: 600; text-align: left; padding-bottom: 4pt }
  tr { border-top: 1px solid #ccc; break-inside: avoid }
  th { font-weight: 400; text-align: left; padding: 4pt 0; overflow-wrap: anywhere }
  td { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums }`;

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
  const tables = [totals, ...breakdownsOf(revenue)]
    .filter(({ lines }) => lines.length > 0)
    .map(({ title, lines }) => {
      const rows = lines.map(
        ({ label, total }) =>
          `<tr><th scope="row">${escape(label)}</th><td>${escape(money(total))}</td></tr>`,
      );
      return `<table><caption>${escape(title)}</caption>${rows.join('')}</table>`;
    });
  const title = escape(t('revenue.printed'));
  const byline = dotted(studioName, t('revenue.printedOn', { date: formatDate(today) }));
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style></head>
<body><h1>${title}</h1><p>${escape(byline)}</p>${tables.join('')}</body>
</html>`;
}
