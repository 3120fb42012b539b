import { fold } from '@studio/core';
import { t } from 'i18next';
import sortBy from 'lodash/sortBy';

import { shownName } from '../../utils/clients';
import { dotted } from '../../utils/format';
import { printedPage, type PrintedTable } from '../../utils/printed-page';
import { bylineOf, type Summary } from './summaryHtml';
import { boughtIn } from './wording';

export function unpaidHtml(summary: Summary): string {
  const { revenue, money } = summary;
  const linesOf = (inDraft: boolean): PrintedTable['lines'] => {
    const lines = revenue.unpaid
      .filter(({ in_draft }) => in_draft === inDraft)
      .map((debt) => ({
        label: dotted(shownName(debt.client_name), boughtIn(debt)),
        value: money(debt.amount),
      }));
    return sortBy(lines, ({ label }) => fold(label));
  };
  return printedPage(t('revenue.views.unpaid'), bylineOf(summary), [
    {
      title: t('revenue.unpaid.title', { amount: money(revenue.due_total) }),
      lines: linesOf(false),
    },
    {
      title: t('revenue.unpaid.draftTitle', { amount: money(revenue.draft_total) }),
      lines: linesOf(true),
    },
  ]);
}
