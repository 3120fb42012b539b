import { newPayment } from '@studio/core';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMoney } from '../../data/sign-in';
import { ActionButton, ask, layout, Sheet, Txt } from '../common';
import { FormMoney, useZodForm } from '../editing';
import { type TransferDetails, useTransferFields } from './useTransferFields';

const paymentFields = newPayment.pick({ amount: true });

export interface TakenPayment extends TransferDetails {
  amount: string;
  keep_excess: boolean;
}

interface Props {
  title: string;
  owed: string;
  /** Offers an earlier date. At the register, money is always taken now. */
  dated?: boolean;
  /** Above the fields. */
  notice?: ReactNode;
  onClose: () => void;
  onPay: (payment: TakenPayment) => unknown;
  onWaive?: () => unknown;
}

const suggested = (owed: string): string => (Number(owed) > 0 ? owed : '');

/** Asks how much was paid, and how. The caller sends the payment and closes the sheet. */
export function PaymentSheet(props: Props): ReactElement {
  const { title, owed, dated, notice, onClose, onPay, onWaive } = props;
  const { t } = useTranslation();
  const money = useMoney();
  const form = useZodForm(paymentFields, { amount: suggested(owed) });
  const { dateField, methodField, confirm } = useTransferFields();
  const { isSubmitting } = useFormState({ control: form.control });
  const owes = Number(owed) > 0;

  // A payment may land while the sheet is open, and the old figure must not be recorded again.
  useEffect(() => form.setValue('amount', suggested(owed)), [form, owed]);

  function agreesToKeep(): Promise<boolean> {
    return ask({
      title: t('payments.excessTitle', { amount: money(owed) }),
      message: t('payments.excessMessage'),
      confirmLabel: t('payments.keepExcess'),
    });
  }

  const pay = form.submit(async ({ amount }) => {
    if (Number(amount) === 0) return form.showProblems({ amount: t('payments.aboveZero') });
    const keep_excess = Number(amount) > Number(owed);
    if (keep_excess && owes && !(await agreesToKeep())) return undefined;
    return onPay({ amount: String(amount), keep_excess, ...confirm() });
  });

  const buttons = (
    <>
      <ActionButton kind="main" label={t('payments.record')} busy={isSubmitting} onPress={pay} />
      {onWaive && owes && (
        <ActionButton kind="quiet" label={t('payments.waive')} onPress={() => void onWaive()} />
      )}
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      {!isSubmitting && notice}
      <View style={layout.pair}>
        <FormMoney form={form} name="amount" label={t('payments.amount')} style={layout.half} />
        {dated && dateField}
      </View>
      <Txt variant="detail" tone="secondary">
        {owes ? t('payments.owedHint', { amount: money(owed) }) : t('payments.nothingOwedHint')}
      </Txt>
      {methodField}
    </Sheet>
  );
}
