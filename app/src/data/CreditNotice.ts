import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { cancelCreditNotice, scheduleCreditNotice } from '../services/notices';
import { nextWarning } from '../utils/credit-outlook';
import { formatCost } from '../utils/credits';
import { formatDay } from '../utils/format';
import { useBilling } from './credits';
import { currentAccountId, useNow, useStudio } from './sign-in';

/** Keeps one notice scheduled, so that a short balance is heard of while the app is closed. */
export function CreditNotice(): null {
  const { t } = useTranslation();
  const { timezone } = useStudio();
  const billing = useBilling().data;
  const balance = billing?.credit_balance ?? 0;
  const now = useNow();
  const { at, draft } = (billing && nextWarning(billing, timezone, now)) ?? {};
  const known = billing !== undefined;

  const title = draft
    ? t('credits.warning.title', { count: 1, terms: draft.name, credits: formatCost(draft.needed) })
    : t('credits.low.title', { count: 0 });
  const body = draft
    ? t('credits.warning.message', { count: 1, balance, date: formatDay(draft.start_date) })
    : t('credits.low.message');

  useEffect(() => {
    if (!known) return;
    void (at === undefined ? cancelCreditNotice() : scheduleCreditNotice({ title, body }, at));
  }, [known, at, title, body]);
  useEffect(
    () => () => {
      if (currentAccountId() === null) void cancelCreditNotice();
    },
    [],
  );
  return null;
}
