import { newPayment, type PaymentMethod, paymentMethods } from '@studio/core';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useMoney } from '../../data/sign-in';
import { ActionButton, ask, FieldFrame, Segments, Sheet } from '../common';
import { FormMoney, useZodForm } from '../editing';

const paymentFields = newPayment.pick({ amount: true, method: true });

export interface TakenPayment {
  amount: string;
  method: PaymentMethod;
}

interface Props {
  title: string;
  owed: string;
  visible?: boolean;
  onClose: () => void;
  onPay: (payment: TakenPayment) => unknown;
  /** Called once the instructor has confirmed. */
  onWaive?: () => unknown;
}

function OpenPaymentSheet({ title, owed, onClose, onPay, onWaive }: Props): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const form = useZodForm(paymentFields, { amount: owed, method: 'cash' });
  const chosen = useWatch({ control: form.control, name: 'method' });
  const { isSubmitting } = useFormState({ control: form.control });
  const debt = { amount: money(owed) };

  const pay = form.submit(({ amount, method }) => {
    if (Number(amount) === 0) return form.showProblems({ amount: t('payments.aboveZero') });
    if (Number(amount) > Number(owed))
      return form.showProblems({ amount: t('payments.tooMuch', debt) });
    return onPay({ amount: String(amount), method });
  });

  async function waive(): Promise<void> {
    const agreed = await ask({
      title: t('payments.waiveTitle', debt),
      message: t('payments.waiveMessage'),
      confirmLabel: t('payments.waive'),
      danger: true,
    });
    if (agreed) await onWaive?.();
  }

  const buttons = (
    <>
      <ActionButton kind="main" label={t('payments.record')} busy={isSubmitting} onPress={pay} />
      {onWaive && (
        <ActionButton kind="quiet" label={t('payments.waive')} onPress={() => void waive()} />
      )}
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      <FormMoney
        form={form}
        name="amount"
        label={t('payments.amount')}
        hint={t('payments.owedHint', debt)}
      />
      <FieldFrame label={t('payments.method')}>
        <Segments
          label={t('payments.method')}
          options={paymentMethods.map((value) => ({
            value,
            label: t(`payments.methods.${value}`),
          }))}
          value={chosen}
          onChange={(method) => form.setValue('method', method)}
        />
      </FieldFrame>
    </Sheet>
  );
}

/** Asks how much was paid, and how. The caller sends the payment and closes the sheet. */
export function PaymentSheet({ visible = true, ...sheet }: Props): ReactElement | null {
  return visible ? <OpenPaymentSheet {...sheet} /> : null;
}
