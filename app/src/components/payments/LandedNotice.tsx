import type { StatementEntry } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMoney } from '../../data/sign-in';
import { Notice } from '../common';

/** For a payment or refund that was stored although its reply was lost. */
export function LandedNotice({ entry }: { entry?: StatementEntry }): ReactElement | null {
  const { t } = useTranslation();
  const money = useMoney();
  if (!entry) return null;
  return <Notice tone="good" message={t('payments.landed', { amount: money(entry.amount) })} />;
}
