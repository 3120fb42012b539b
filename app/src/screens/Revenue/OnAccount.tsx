import type { ClientPurchase, Revenue } from '@studio/core';
import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GroupHeading, layout, LinkRow, StripeRow } from '../../components/common';
import { OnlineButton } from '../../components/data';
import { RefundSheet } from '../../components/payments/RefundSheet';
import { MoveDropInSheet } from '../../components/revenue/MoveDropInSheet';
import { boughtIn, totalOf } from '../../components/revenue/wording';
import { useMoney, useStudio } from '../../data/sign-in';
import { TEXT_SCALE } from '../../theme';
import { shownName } from '../../utils/clients';

/** More would push the debts off the screen. */
const FIRST_ROWS = 2;

/** Who has money on account, to give back or to leave for what they book next. */
export function OnAccount({ revenue }: { revenue: Revenue }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const studio = useStudio();
  const [refunding, setRefunding] = useState<ClientPurchase>();
  const [moving, setMoving] = useState<ClientPurchase>();
  const [unfolded, setUnfolded] = useState(false);
  const holders = Object.values(groupBy(revenue.to_refund, 'client_id'));
  const button = { kind: 'outlined', compact: true, style: styles.button } as const;

  function row(parts: ClientPurchase[]): ReactElement | undefined {
    const [first] = parts;
    const lost = parts.find(({ movable, client_deleted }) => movable && !client_deleted);
    return (
      first && (
        <StripeRow
          key={first.client_id}
          title={shownName(first.client_name)}
          detail={uniq(parts.map(boughtIn)).join(', ')}
          value={money(totalOf(parts, studio))}
        >
          <View style={layout.pair}>
            <OnlineButton
              {...button}
              label={t('payments.refund.action')}
              onPress={() => setRefunding(first)}
            />
            {lost && (
              <OnlineButton
                {...button}
                label={t('revenue.lost.move')}
                onPress={() => setMoving(lost)}
              />
            )}
          </View>
        </StripeRow>
      )
    );
  }

  return (
    <>
      {holders.length > 0 && (
        <GroupHeading title={t('payments.account.held', { amount: money(revenue.on_account) })} />
      )}
      {(unfolded ? holders : holders.slice(0, FIRST_ROWS)).map(row)}
      {!unfolded && holders.length > FIRST_ROWS && (
        <LinkRow
          label={t('revenue.allOnAccount', { count: holders.length })}
          onPress={() => setUnfolded(true)}
        />
      )}
      {refunding && (
        <RefundSheet
          title={t('payments.refund.to', { name: shownName(refunding.client_name) })}
          clientId={refunding.client_id}
          onClose={() => setRefunding(undefined)}
        />
      )}
      {moving && <MoveDropInSheet dropIn={moving} onClose={() => setMoving(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexBasis: 100 * TEXT_SCALE } });
