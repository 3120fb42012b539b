import type { Period } from '@studio/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GlyphButton, Loading, RowList, StripeRow } from '../../components/common';
import { QueryView } from '../../components/data';
import { useAccountActions } from '../../components/payments/useAccountActions';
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
  const { undo } = useAccountActions();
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
            const isRefund = Number(amount) < 0;
            const taken = dotted(
              isRefund && t('payments.entries.refund'),
              paid_at && formatDateIn(paid_at, timezone),
              method && t(`payments.methods.${method}`),
            );
            return (
              <StripeRow
                title={shownName(payment.client_name)}
                detail={boughtIn(payment)}
                value={money(amount)}
                pills={[{ label: taken, tone: isRefund ? 'warning' : 'good' }]}
                trailing={
                  <GlyphButton
                    glyph="undo"
                    tone="secondary"
                    label={t(isRefund ? 'revenue.undoRefundNamed' : 'revenue.undoNamed', {
                      amount: money(amount),
                      name: shownName(payment.client_name),
                    })}
                    disabled={!online}
                    onPress={() => void undo(isRefund ? 'refund' : 'payment', payment)}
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
