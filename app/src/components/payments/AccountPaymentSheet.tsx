import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClientAccount, useRecordPayment, useSentOnce } from '../../data/payments';
import { useMoney } from '../../data/sign-in';
import { LandedNotice } from './LandedNotice';
import { PaymentSheet, type TakenPayment } from './PaymentSheet';
import { useAccountActions } from './useAccountActions';

interface Props {
  title: string;
  clientId: string;
  /** The booking or pack. Without one, the oldest due debt is paid first. */
  refId?: string;
  /** As last seen, for until the account has been read. */
  owed: string;
  onClose: () => void;
}

/** Records a payment straight to the server, following the account while it is open. */
export function AccountPaymentSheet(props: Props): ReactElement {
  const { title, clientId, refId, onClose } = props;
  const { t } = useTranslation();
  const money = useMoney();
  const account = useClientAccount(clientId).data;
  const { landed, send } = useSentOnce('payment', clientId);
  const payment = useRecordPayment();
  const { announce, waive } = useAccountActions();
  const debt = refId ? account?.items.find(({ ref_id }) => ref_id === refId) : account;
  const owed = debt?.owed ?? props.owed;

  async function pay(taken: TakenPayment): Promise<void> {
    const body = { ...taken, client_id: clientId, ref_id: refId };
    const paid = await send((id) => payment.run({ body: { ...body, id } }));
    if (!paid) return;
    announce(t('payments.recorded', { amount: money(paid.amount) }), [paid]);
    onClose();
  }

  return (
    <PaymentSheet
      dated
      title={title}
      owed={owed}
      notice={<LandedNotice entry={landed} />}
      onClose={onClose}
      onPay={pay}
      onWaive={refId ? async () => (await waive(refId, owed)) && onClose() : undefined}
    />
  );
}
