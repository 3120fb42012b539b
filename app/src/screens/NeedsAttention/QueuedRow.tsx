import { classColour, fullName } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton, layout, StripeRow, Txt } from '../../components/common';
import { useOnline } from '../../data/connection';
import { useQueue } from '../../data/queue/account-queue';
import { askToDiscard } from '../../data/queue/discard';
import type { QueueItem } from '../../data/queue/items';
import { heldBehind, sendable } from '../../data/queue/order';
import { useMoney } from '../../data/sign-in';
import { useNavigation } from '../../navigation/use-navigation';
import { space } from '../../theme';
import { dotted, formatDay } from '../../utils/format';
import { WayOut } from './WayOut';

/** After this many failures with the server answering, the item itself may be the cause. */
const STUCK_AFTER = 3;

export function QueuedRow({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const money = useMoney();
  const online = useOnline();
  const held = useQueue(({ items }) => heldBehind(items, item).length);
  const failing = useQueue(
    ({ items, failures }) => failures >= STUCK_AFTER && sendable(items)[0] === item,
  );
  const problem = item.refusal?.message ?? (online && failing ? t('sync.stuck') : undefined);

  function describe(): string {
    if (item.kind === 'payment') return t('sync.item.payment', { amount: money(item.amount) });
    if (item.kind === 'away' && item.instead) {
      return t('sync.item.swap', { day: formatDay(item.instead.session.date) });
    }
    if (item.kind !== 'mark') return t(`sync.item.${item.kind}`);
    if (item.walk_in?.make_up_for) return t('sync.item.make_up');
    if (item.walk_in) return t(`sync.item.${item.walk_in.type}`);
    if (item.present === null) return t('sync.item.cleared');
    return t(item.present ? 'sync.item.present' : 'sync.item.absent');
  }

  return (
    <StripeRow
      title={fullName(item.client)}
      detail={dotted(describe(), item.session.name, formatDay(item.session.date))}
      stripe={problem ? undefined : classColour(item.session.name)}
      onPress={() => navigation.navigate('Register', { sessionId: item.session.id })}
    >
      {problem && (
        <>
          <Txt variant="detail" tone="warning">
            {problem}
          </Txt>
          {held > 0 && (
            <Txt variant="caption" tone="muted">
              {t('sync.holding', { count: held })}
            </Txt>
          )}
          <View style={[layout.wrap, styles.ways]}>
            {item.refusal && <WayOut item={item} refusal={item.refusal} />}
            <ActionButton
              compact
              kind="quiet"
              label={t('sync.way.discard')}
              onPress={() => void askToDiscard(item, money)}
            />
          </View>
        </>
      )}
    </StripeRow>
  );
}

const styles = StyleSheet.create({ ways: { rowGap: space.sm } });
