import { fromDecimal, newRefund, readMoney, type StatementItem, toDecimal } from '@studio/core';
import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useClientAccount, useRecordRefund, useSentOnce } from '../../data/payments';
import { useMoney, useStudio } from '../../data/sign-in';
import { layout, Sheet, Txt } from '../common';
import { OnlineButton } from '../data';
import { FormMoney, useZodForm } from '../editing';
import { LandedNotice } from './LandedNotice';
import { useAccountActions } from './useAccountActions';
import { useTransferFields } from './useTransferFields';

const refundFields = newRefund.pick({ amount: true, price: true });

interface Props {
  title: string;
  clientId: string;
  /** For refunding part of this booking or pack, in place of money on account. */
  item?: StatementItem;
  onClose: () => void;
}

export function RefundSheet({ title, clientId, item, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const studio = useStudio();
  const held = useClientAccount(clientId).data?.on_account;
  const form = useZodForm(refundFields, { amount: '', price: '' });
  const { dateField, methodField, confirm } = useTransferFields('refund');
  const { landed, send } = useSentOnce('refund', clientId);
  const refund = useRecordRefund({ form });
  const { announce } = useAccountActions();

  const suggested = item || !Number(held) ? '' : held;
  useEffect(() => form.setValue('amount', suggested ?? ''), [form, suggested, landed?.id]);

  const typed = readMoney(useWatch({ control: form.control, name: 'amount' }), studio);
  const kept = item && fromDecimal(item.paid, studio) - ('minor' in typed ? typed.minor : 0);
  const keptPrice = toDecimal(Math.max(0, kept ?? 0), studio);

  const save = form.submit(async ({ amount, price }) => {
    const repriced = item && { ref_id: item.ref_id, price: price ?? keptPrice };
    const body = { client_id: clientId, amount, ...repriced, ...confirm() };
    const given = await send((id) => refund.run({ body: { ...body, id } }));
    if (!given) return;
    announce(t('payments.refund.done', { amount: money(String(amount)) }), [given]);
    onClose();
  });

  const button = (
    <OnlineButton
      kind="main"
      label={t('payments.refund.record')}
      busy={refund.busy}
      onPress={save}
    />
  );
  return (
    <Sheet title={title} onClose={onClose} footer={button}>
      {!refund.busy && <LandedNotice entry={landed} />}
      <View style={layout.pair}>
        <FormMoney form={form} name="amount" label={t('payments.amount')} style={layout.half} />
        {dateField}
      </View>
      {item && (
        <FormMoney
          optional
          form={form}
          name="price"
          label={t('payments.price.label')}
          placeholder={keptPrice}
          hint={t('payments.refund.priceHint', {
            price: money(item.price),
            paid: money(item.paid),
          })}
        />
      )}
      {methodField}
      <Txt variant="detail" tone="secondary">
        {t('payments.refund.hint')}
      </Txt>
    </Sheet>
  );
}
