import type { FullStatement, Studio } from '@studio/core';
import { t } from 'i18next';

import { shownName } from '../../utils/clients';
import { formatCost } from '../../utils/credits';
import { dotted, formatDateIn, formatDateRange } from '../../utils/format';
import { printedPage, type PrintedTable } from '../../utils/printed-page';

export function statementHtml(statement: FullStatement, { name, timezone }: Studio): string {
  const { start_date, end_date, charged, refunded, net, lines } = statement;
  const linesWith = (delta: number): PrintedTable['lines'] =>
    lines
      .filter((line) => line.delta === delta)
      .map((line) => ({
        label: shownName(line.name),
        value: formatDateIn(line.created_at, timezone),
      }));
  const [chargedLabel, refundedLabel] = [
    t('billing.statement.chargedLabel'),
    t('billing.statement.refundedLabel'),
  ];
  const totals = [
    { label: chargedLabel, value: String(charged) },
    { label: refundedLabel, value: String(refunded) },
    { label: t('billing.statement.netLabel'), value: formatCost(net) },
  ];
  return printedPage(
    t('billing.statement.title', { term: statement.name }),
    dotted(name, formatDateRange(start_date, end_date)),
    [
      { title: t('billing.statement.totals'), lines: totals },
      { title: chargedLabel, lines: linesWith(-1) },
      { title: refundedLabel, lines: linesWith(1) },
    ],
  );
}
