import type { Period } from '@studio/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GlyphButton, Loading, RowList, StripeRow } from '../../components/common';
import { QueryView } from '../../components/data';
import { usePurchaseActions } from '../../components/payments/usePurchaseActions';
import { boughtIn } from '../../components/revenue/wording';
import { useOnline } from '../../data/connection';
import { usePayments } from '../../data/revenue';
import { useMoney, useStudio } from '../../data/sign-in';
import { shownName } from '../../utils/clients';
import { dotted, formatDateIn } from '../../utils/format';
import { NoPayments } from './NoPayments';

export function PaymentList({
  period,
  header,
}: {
  period: Period;
  header: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const { timezone } = useStudio();
  const online = useOnline();
  const { undo } = usePurchaseActions();
  const read = usePayments(period);

  return (
    <QueryView read={read}>
      {(payments) => (
        <RowList
          items={payments}
          keyOf={({ id }) => id}
          header={header}
          empty={<NoPayments />}
          footer={read.loadingMore && <Loading />}
          onRefresh={read.refetch}
          onEndReached={read.loadMore}
          renderRow={(payment) => {
            const { amount, method, paid_at } = payment;
            const taken = dotted(
              paid_at && formatDateIn(paid_at, timezone),
              method && t(`payments.methods.${method}`),
            );
            return (
              <StripeRow
                title={shownName(payment.client_name)}
                detail={boughtIn(payment)}
                value={money(amount)}
                pills={[{ label: taken, tone: 'good' }]}
                trailing={
                  <GlyphButton
                    glyph="undo"
                    tone="secondary"
                    label={t('revenue.undoNamed', {
                      amount: money(amount),
                      name: shownName(payment.client_name),
                    })}
                    disabled={!online}
                    onPress={() => void undo(payment)}
                  />
                }
              />
            );
          }}
        />
      )}
    </QueryView>
  );
}
