import type { StatementItem } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FigureStrip, IconRow, Sheet } from '../../components/common';
import { AccountPaymentSheet } from '../../components/payments/AccountPaymentSheet';
import { PriceSheet } from '../../components/payments/PriceSheet';
import { RefundSheet } from '../../components/payments/RefundSheet';
import { useAccountActions } from '../../components/payments/useAccountActions';
import { boughtIn } from '../../components/revenue/wording';
import { useMoney } from '../../data/sign-in';

const FIGURES = ['price', 'paid', 'waived', 'owed'] as const;

interface Props {
  clientId: string;
  item: StatementItem;
  onClose: () => void;
}

/** Where one booking or pack stands, and what can be done about its money. */
export function ItemActions({ clientId, item, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const { waive } = useAccountActions();
  const [step, setStep] = useState<'payment' | 'price' | 'refund'>();
  const { ref_id, owed, paid } = item;
  const sheet = { title: boughtIn(item), onClose };

  if (step === 'price') return <PriceSheet {...sheet} item={item} />;
  if (step === 'refund') return <RefundSheet {...sheet} clientId={clientId} item={item} />;
  if (step === 'payment') {
    return <AccountPaymentSheet {...sheet} clientId={clientId} refId={ref_id} owed={owed} />;
  }

  const figures = FIGURES.filter((name) => name === 'price' || Number(item[name]) > 0).map(
    (name) => ({ label: t(`payments.figures.${name}`), value: money(item[name]) }),
  );
  const actions = [
    Number(owed) > 0 &&
      ({ glyph: 'cash', label: t('payments.record'), onPress: () => setStep('payment') } as const),
    { glyph: 'edit', label: t('payments.price.action'), onPress: () => setStep('price') } as const,
    Number(owed) > 0 &&
      ({
        glyph: 'gift',
        label: t('payments.waive'),
        onPress: () => void waive(ref_id, owed).then((done) => done && onClose()),
      } as const),
    Number(paid) > 0 &&
      ({
        glyph: 'undo',
        label: t('payments.refund.action'),
        onPress: () => setStep('refund'),
      } as const),
  ];
  return (
    <Sheet {...sheet}>
      <FigureStrip figures={figures} />
      <View>
        {actions.map(
          (action) => action && <IconRow key={action.label} {...action} trailing={null} />,
        )}
      </View>
    </Sheet>
  );
}
