import type { UpcomingCharge } from '@studio/core';
import sumBy from 'lodash/sumBy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Shortfall } from '../../data/credit-shortfall';
import { useBilling } from '../../data/credits';
import { useToday } from '../../data/sign-in';
import { formatCredits } from '../../utils/credits';
import { formatShortDate } from '../../utils/format';
import { Notice } from '../common';
import { BuyCreditsSheet } from './BuyCreditsSheet';
import { draftsDue } from './draftsDue';

/** Warns when the draft terms that start within two weeks need more than the balance. */
export function CreditWarning(): ReactElement | null {
  const today = useToday();
  const billing = useBilling().data;
  if (billing === undefined) return null;

  const due = draftsDue(billing, today).filter(({ needed }) => needed > 0);
  const shortfall = { needed: sumBy(due, 'needed'), balance: billing.credit_balance };
  const [first] = due;
  if (first === undefined || shortfall.needed <= shortfall.balance) return null;
  return <Warning {...shortfall} due={due} firstStart={first.start_date} />;
}

interface WarningProps extends Shortfall {
  due: UpcomingCharge[];
  firstStart: string;
}

function Warning({ needed, balance, due, firstStart }: WarningProps): ReactElement {
  const { t } = useTranslation();
  const [buying, setBuying] = useState(false);
  const count = due.length;
  const terms = due.map(({ name }) => name).join(', ');
  return (
    <>
      <Notice
        tone="warning"
        glyph="credits"
        title={t('credits.warning.title', { count, terms, credits: formatCredits(needed) })}
        message={t('credits.warning.message', {
          count,
          balance,
          date: formatShortDate(firstStart),
        })}
        action={{ label: t('credits.buy'), onPress: () => setBuying(true) }}
      />
      {buying && (
        <BuyCreditsSheet
          needed={needed}
          balance={balance}
          message={t('credits.shortfall.ahead', { terms })}
          onDone={() => setBuying(false)}
        />
      )}
    </>
  );
}
