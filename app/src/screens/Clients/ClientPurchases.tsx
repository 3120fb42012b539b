import { paymentApi, type Purchase } from '@studio/core';
import sortBy from 'lodash/sortBy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StripeRow } from '../../components/common';
import { PaymentSheet } from '../../components/payments/PaymentSheet';
import { usePurchaseActions } from '../../components/payments/usePurchaseActions';
import { useReadAll } from '../../data/cache';
import { useMoney, useStudio } from '../../data/sign-in';
import { dotted, formatDateIn, formatDay } from '../../utils/format';
import { Section } from './Section';

const owedFirst = (purchases: Purchase[]): Purchase[] =>
  sortBy(purchases, ({ paid_at }) => paid_at !== null);

export function ClientPurchases({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const { timezone } = useStudio();
  const actions = usePurchaseActions();
  const purchases = useReadAll(
    paymentApi.listPurchases,
    { query: { client_id: clientId } },
    { select: owedFirst },
  );
  const [debt, setDebt] = useState<Purchase>();

  async function closeAfter(action: Promise<boolean>): Promise<void> {
    if (await action) setDebt(undefined);
  }

  return (
    <>
      <Section
        title={t('clients.purchases.title')}
        none={t('clients.purchases.none')}
        read={purchases}
      >
        {(purchase) => {
          const { paid_at, method, session_date, in_draft } = purchase;
          const unpaid = in_draft
            ? { label: t('revenue.notDue') }
            : ({ label: t('clients.purchases.owed'), tone: 'warning' } as const);
          return (
            <StripeRow
              title={purchase.name}
              detail={dotted(
                t(`clients.types.${purchase.type}`),
                session_date ? formatDay(session_date) : purchase.term_name,
                method && t(`payments.methods.${method}`),
              )}
              value={money(purchase.amount)}
              pills={[
                paid_at === null
                  ? unpaid
                  : {
                      label: t('clients.purchases.paid', { date: formatDateIn(paid_at, timezone) }),
                      tone: 'good',
                    },
              ]}
              onPress={() => (paid_at === null ? setDebt(purchase) : void actions.undo(purchase))}
            />
          );
        }}
      </Section>
      {debt && (
        <PaymentSheet
          title={debt.name}
          owed={debt.amount}
          onClose={() => setDebt(undefined)}
          onPay={(payment) => closeAfter(actions.record(debt.ref_id, payment))}
          onWaive={() => closeAfter(actions.waive(debt.ref_id))}
        />
      )}
    </>
  );
}
