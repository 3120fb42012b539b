import { type Purchase } from '@studio/core';
import { useTranslation } from 'react-i18next';

import { useRecordPayment, useUndoPayment, useWaivePayment } from '../../data/payments';
import { useMoney } from '../../data/sign-in';
import { ask, toast } from '../common';
import type { TakenPayment } from './PaymentSheet';

/** Each resolves to whether it was done. `refId` is the booking's or the pack's id. */
interface PurchaseActions {
  record: (refId: string, payment: TakenPayment) => Promise<boolean>;
  waive: (refId: string) => Promise<boolean>;
  /** Asks first. */
  undo: (payment: Pick<Purchase, 'id' | 'amount'>) => Promise<boolean>;
}

export function usePurchaseActions(): PurchaseActions {
  const { t } = useTranslation();
  const money = useMoney();
  const recording = useRecordPayment();
  const waiving = useWaivePayment();
  const undoing = useUndoPayment();

  return {
    async record(refId, payment) {
      const paid = await recording.run({ body: { ref_id: refId, ...payment } });
      if (!paid) return false;
      toast({
        message: t('payments.recorded', { amount: money(paid.amount) }),
        action: { label: t('common.undo'), onPress: () => void undoing.run({ id: paid.id }) },
      });
      return true;
    },
    async waive(refId) {
      return (await waiving.run({ body: { ref_id: refId } })) !== undefined;
    },
    async undo({ id, amount }) {
      const agreed = await ask({
        title: t('payments.undoTitle'),
        message: t('payments.undoMessage', { amount: money(amount) }),
        confirmLabel: t('payments.undo'),
        danger: true,
      });
      return agreed && (await undoing.run({ id })) !== undefined;
    },
  };
}
