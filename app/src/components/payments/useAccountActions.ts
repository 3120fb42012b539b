import type { StatementEntry } from '@studio/core';
import { useTranslation } from 'react-i18next';

import { useUndoPayment, useWaivePayment } from '../../data/payments';
import { useMoney } from '../../data/sign-in';
import { ask, toast } from '../common';

export type Undoable = 'payment' | 'refund' | 'waived';

type Undone = Pick<StatementEntry, 'id' | 'amount'> & Partial<Pick<StatementEntry, 'undo_price'>>;

interface AccountActions {
  /** Says that payments or a refund were recorded, and offers to undo them. */
  announce: (message: string, recorded: readonly { id: string }[]) => void;
  /** These two ask first, and resolve to whether it was done. */
  waive: (refId: string, owed: string) => Promise<boolean>;
  undo: (kind: Undoable, entry: Undone) => Promise<boolean>;
}

export function useAccountActions(): AccountActions {
  const { t } = useTranslation();
  const money = useMoney();
  const waiving = useWaivePayment();
  const undoing = useUndoPayment();

  async function undoAll(recorded: readonly { id: string }[]): Promise<void> {
    for (const { id } of recorded) if (!(await undoing.run({ id }))) return;
  }

  return {
    announce(message, recorded) {
      toast({
        message,
        action: { label: t('common.undo'), onPress: () => void undoAll(recorded) },
      });
    },
    async waive(ref_id, owed) {
      const agreed = await ask({
        title: t('payments.waiveTitle', { amount: money(owed) }),
        message: t('payments.waiveMessage'),
        confirmLabel: t('payments.waive'),
        danger: true,
      });
      return agreed && (await waiving.run({ body: { ref_id } })) !== undefined;
    },
    async undo(kind, { id, amount, undo_price }) {
      const given = { amount: money(amount.replace('-', '')) };
      const agreed = await ask({
        title: t(`payments.undo.${kind}.title`),
        message: undo_price
          ? t('payments.undo.refund.withPrice', { ...given, price: money(undo_price) })
          : t(`payments.undo.${kind}.message`, given),
        confirmLabel: t(`payments.undo.${kind}.confirm`),
        danger: true,
      });
      return agreed && (await undoing.run({ id })) !== undefined;
    },
  };
}
