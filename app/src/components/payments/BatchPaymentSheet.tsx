import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRecordPayments } from '../../data/payments';
import { layout, Sheet, Txt } from '../common';
import { OnlineButton } from '../data';
import { useAccountActions } from './useAccountActions';
import { useTransferFields } from './useTransferFields';

interface Props {
  title: string;
  refIds: string[];
  onClose: () => void;
  onRecorded: () => void;
}

/** Records many debts as paid in full, by one method and on one day. */
export function BatchPaymentSheet({ title, refIds, onClose, onRecorded }: Props): ReactElement {
  const { t } = useTranslation();
  const { dateField, methodField, confirm } = useTransferFields();
  const payments = useRecordPayments();
  const { announce } = useAccountActions();

  async function record(): Promise<void> {
    const paid = await payments.run({ body: { ref_ids: refIds, ...confirm() } });
    if (!paid) return;
    announce(t('payments.batch.done', { count: paid.items.length }), paid.items);
    onRecorded();
  }

  const button = (
    <OnlineButton
      kind="main"
      label={t('payments.batch.record', { count: refIds.length })}
      busy={payments.busy}
      onPress={() => void record()}
    />
  );
  return (
    <Sheet title={title} onClose={onClose} footer={button}>
      <Txt tone="secondary">{t('payments.batch.hint')}</Txt>
      {methodField}
      <View style={layout.pair}>{dateField}</View>
    </Sheet>
  );
}
