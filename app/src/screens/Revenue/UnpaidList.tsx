import type { ClientPurchase, Revenue } from '@studio/core';
import uniq from 'lodash/uniq';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  GroupHeading,
  NothingYet,
  RowList,
  StripeRow,
} from '../../components/common';
import { PaymentSheet } from '../../components/payments/PaymentSheet';
import { usePurchaseActions } from '../../components/payments/usePurchaseActions';
import { boughtIn } from '../../components/revenue/wording';
import { refreshReads } from '../../data/cache';
import { useMoney, useStudio } from '../../data/session';
import { useNavigation } from '../../navigation/use-navigation';
import { shownName } from '../../utils/clients';
import { dotted } from '../../utils/format';
import { ToRefund } from './ToRefund';

function RemindButton({ unpaid }: Pick<Revenue, 'unpaid'>): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const studio = useStudio();
  const client_ids = uniq(unpaid.flatMap((debt) => (debt.client_deleted ? [] : debt.client_id)));
  if (client_ids.length === 0) return null;
  return (
    <ActionButton
      kind="outlined"
      glyph="messages"
      label={t('revenue.unpaid.message', { count: client_ids.length })}
      onPress={() =>
        navigation.navigate('Compose', {
          audience: { type: 'manual', client_ids },
          body: t('revenue.unpaid.reminder', { studio: studio.name }),
        })
      }
    />
  );
}

export function UnpaidList({ revenue }: { revenue: Revenue }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const { record, waive } = usePurchaseActions();
  const [settling, setSettling] = useState<ClientPurchase>();
  const { unpaid, unpaid_total, to_refund } = revenue;
  const close = (): void => setSettling(undefined);

  const header = (
    <>
      <ToRefund payments={to_refund} />
      {unpaid.length > 0 && (
        <GroupHeading
          title={t('revenue.unpaid.title', { amount: money(unpaid_total) })}
          count={t('revenue.unpaid.count', { count: unpaid.length })}
        />
      )}
      <RemindButton unpaid={unpaid} />
    </>
  );
  return (
    <>
      <RowList
        items={unpaid}
        keyOf={({ ref_id }) => ref_id}
        header={header}
        onRefresh={refreshReads}
        empty={
          <NothingYet
            glyph="checkCircle"
            tone="good"
            title={t('revenue.unpaid.none')}
            message={t('revenue.unpaid.noneHint')}
          />
        }
        renderRow={(debt) => (
          <StripeRow
            title={shownName(debt.client_name)}
            detail={boughtIn(debt)}
            value={money(debt.amount)}
            pill={{ label: t('payments.record'), tone: 'accent' }}
            onPress={() => setSettling(debt)}
          />
        )}
      />
      {settling && (
        <PaymentSheet
          title={dotted(shownName(settling.client_name), settling.name)}
          owed={settling.amount}
          onClose={close}
          onPay={async (payment) => (await record(settling.ref_id, payment)) && close()}
          onWaive={async () => (await waive(settling.ref_id)) && close()}
        />
      )}
    </>
  );
}
