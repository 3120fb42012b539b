import { classColour, fullName } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton, ask, layout, StripeRow, Txt } from '../../components/common';
import { useOnline } from '../../data/connection';
import { currentQueue, useQueue } from '../../data/queue/account-queue';
import type { QueueItem } from '../../data/queue/items';
import { heldBehind, sendable } from '../../data/queue/order';
import { useMoney } from '../../data/sign-in';
import { space } from '../../theme';
import { dotted, formatDay } from '../../utils/format';
import { WayOut } from './WayOut';

/** After this many failures with the server answering, the item itself may be the cause. */
const STUCK_AFTER = 3;

export function QueuedRow({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const online = useOnline();
  const held = useQueue(({ items }) => heldBehind(items, item).length);
  const failing = useQueue(
    ({ items, failures }) => failures >= STUCK_AFTER && sendable(items)[0] === item,
  );
  const problem = item.refusal?.message ?? (online && failing ? t('sync.stuck') : undefined);

  function describe(): string {
    if (item.kind === 'payment') return t('sync.item.payment', { amount: money(item.amount) });
    if (item.kind !== 'mark') return t(`sync.item.${item.kind}`);
    if (item.walk_in) return t(`sync.item.${item.walk_in.type}`);
    if (item.present === null) return t('sync.item.cleared');
    return t(item.present ? 'sync.item.present' : 'sync.item.absent');
  }

  async function discard(): Promise<void> {
    const alsoGone = held > 0 ? ` ${t('sync.discard.withHeld', { count: held })}` : '';
    const agreed = await ask({
      title: t('sync.discard.title'),
      message: t('sync.discard.message') + alsoGone,
      confirmLabel: t('sync.way.discard'),
      danger: true,
    });
    if (agreed) currentQueue().discard(item.id);
  }

  return (
    <StripeRow
      title={fullName(item.client)}
      detail={dotted(describe(), item.session.name, formatDay(item.session.date))}
      stripe={problem ? undefined : classColour(item.session.name)}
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
              onPress={() => void discard()}
            />
          </View>
        </>
      )}
    </StripeRow>
  );
}

const styles = StyleSheet.create({ ways: { rowGap: space.sm } });
