import { daysBetween } from '@studio/core';
import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { askToBuyCredits } from '../../data/credit-shortfall';
import { useBilling } from '../../data/credits';
import { useToday } from '../../data/session';
import { formatCredits } from '../../utils/credits';
import { formatShortDate } from '../../utils/format';
import { Notice } from '../common';

const WARNING_DAYS = 14;

/** Warns when the draft terms that start within two weeks need more than the balance. */
export function CreditWarning(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const billing = useBilling().data;
  if (billing === undefined) return null;

  const balance = billing.credit_balance;
  const due = billing.upcoming.filter(
    ({ needed, start_date, end_date }) =>
      needed > 0 && today <= end_date && daysBetween(today, start_date) <= WARNING_DAYS,
  );
  const needed = sumBy(due, 'needed');
  const [first] = due;
  if (first === undefined || needed <= balance) return null;

  const terms = due.map(({ name }) => name).join(', ');
  return (
    <Notice
      tone="warning"
      glyph="credits"
      title={t('credits.warning.title', {
        count: due.length,
        terms,
        credits: formatCredits(needed),
      })}
      message={t('credits.warning.message', {
        count: due.length,
        date: formatShortDate(first.start_date),
        balance,
      })}
      action={{ label: t('credits.buy'), onPress: () => void askToBuyCredits({ needed, balance }) }}
    />
  );
}
