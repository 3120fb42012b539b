import { type ClientPurchase, fromDecimal, toDecimal } from '@studio/core';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ask, GroupHeading, layout, StripeRow, toast } from '../../components/common';
import { OnlineButton } from '../../components/data';
import { MoveDropInSheet } from '../../components/revenue/MoveDropInSheet';
import { boughtIn } from '../../components/revenue/wording';
import { useUndoPayment } from '../../data/payments';
import { useMoney, useStudio } from '../../data/sign-in';
import { TEXT_SCALE } from '../../theme';
import { shownName } from '../../utils/clients';

interface RowProps {
  dropIn: ClientPurchase;
  /** More than one if it was paid in parts. */
  payments: ClientPurchase[];
  onMove: () => void;
}

function LostDropIn({ dropIn, payments, onMove }: RowProps): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const { currency } = useStudio();
  const undo = useUndoPayment();
  const paid = sumBy(payments, (payment) => fromDecimal(payment.amount, currency));
  const amount = money(toDecimal(paid, currency));

  async function refund(): Promise<void> {
    const agreed = await ask({
      title: t('revenue.lost.refundTitle', { amount, name: shownName(dropIn.client_name) }),
      message: t('revenue.lost.refundMessage'),
      confirmLabel: t('revenue.lost.refund'),
      danger: true,
    });
    if (!agreed) return;
    for (const { id } of payments) if (!(await undo.run({ id }))) return;
    toast({ message: t('revenue.lost.refunded', { amount }) });
  }

  const button = { kind: 'outlined', compact: true, style: styles.button } as const;
  return (
    <StripeRow title={shownName(dropIn.client_name)} detail={boughtIn(dropIn)} value={amount}>
      <View style={layout.pair}>
        <OnlineButton
          {...button}
          label={t('revenue.lost.refund')}
          busy={undo.busy}
          onPress={() => void refund()}
        />
        {!dropIn.client_deleted && (
          <OnlineButton {...button} label={t('revenue.lost.move')} onPress={onMove} />
        )}
      </View>
    </StripeRow>
  );
}

/** Drop-ins that were paid for a session that was then cancelled. */
export function ToRefund({ payments }: { payments: ClientPurchase[] }): ReactElement {
  const { t } = useTranslation();
  const [moving, setMoving] = useState<ClientPurchase>();
  return (
    <>
      {payments.length > 0 && <GroupHeading title={t('revenue.lost.title')} />}
      {uniqBy(payments, 'ref_id').map((dropIn) => (
        <LostDropIn
          key={dropIn.ref_id}
          dropIn={dropIn}
          payments={payments.filter(({ ref_id }) => ref_id === dropIn.ref_id)}
          onMove={() => setMoving(dropIn)}
        />
      ))}
      {moving && <MoveDropInSheet dropIn={moving} onClose={() => setMoving(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexBasis: 100 * TEXT_SCALE } });
