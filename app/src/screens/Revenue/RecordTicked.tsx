import type { ClientPurchase } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OnlineButton } from '../../components/data';
import { BatchPaymentSheet } from '../../components/payments/BatchPaymentSheet';
import { totalOf } from '../../components/revenue/wording';
import { useMoney, useStudio } from '../../data/sign-in';

interface Props {
  debts: ClientPurchase[];
  onRecorded: () => void;
}

export function RecordTicked({ debts, onRecorded }: Props): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const [open, setOpen] = useState(false);
  const ticked = { count: debts.length, amount: money(totalOf(debts, useStudio())) };
  return (
    <>
      <OnlineButton
        kind="main"
        label={t('payments.batch.open', ticked)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <BatchPaymentSheet
          title={t('payments.batch.title', ticked)}
          refIds={debts.map(({ ref_id }) => ref_id)}
          onClose={() => setOpen(false)}
          onRecorded={onRecorded}
        />
      )}
    </>
  );
}
