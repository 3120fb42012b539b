import type { Billing } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupHeading, StripeRow } from '../../components/common';
import { ActivateTermSheet } from '../../components/credits/ActivateTermSheet';
import { formatCost, formatCredits, formatListPrice } from '../../utils/credits';
import { dotted, formatDate } from '../../utils/format';

/** What each draft term will cost. A row opens to who is charged. */
export function UpcomingCharges({
  upcoming,
  credit_balance,
}: Pick<Billing, 'upcoming' | 'credit_balance'>): ReactElement {
  const { t } = useTranslation();
  const [termId, setTermId] = useState<string | null>(null);
  return (
    <>
      {upcoming.length > 0 && <GroupHeading title={t('billing.upcoming.title')} />}
      {upcoming.map(({ term_id, name, start_date, needed, at_most }) => (
        <StripeRow
          key={term_id}
          title={name}
          detail={dotted(
            t('billing.upcoming.starts', { date: formatDate(start_date) }),
            needed > 0 && t('billing.about', { price: formatListPrice(needed) }),
            at_most > needed && t('signups.invitations.atMost', { cost: formatCost(at_most) }),
          )}
          value={formatCredits(needed)}
          pill={
            needed > credit_balance
              ? {
                  tone: 'warning',
                  label: t('billing.upcoming.short', { count: needed - credit_balance }),
                }
              : undefined
          }
          onPress={() => setTermId(term_id)}
        />
      ))}
      {termId !== null && <ActivateTermSheet termId={termId} onClose={() => setTermId(null)} />}
    </>
  );
}
