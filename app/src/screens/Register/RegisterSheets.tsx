import { type Session } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ask, MenuSheet } from '../../components/common';
import { ActivateTermSheet } from '../../components/credits/ActivateTermSheet';
import { refundNote } from '../../components/credits/refundNote';
import { PaymentSheet } from '../../components/payments/PaymentSheet';
import { useSessionActions } from '../../components/schedule/useSessionActions';
import { currentQueue } from '../../data/queue/account-queue';
import type { RegisterLine } from '../../data/queue/overlay';
import { useNavigation } from '../../navigation/use-navigation';
import { shownName } from '../../utils/clients';
import { AddDropIn } from './AddDropIn';
import type { RegisterControls, OpenSheet } from './controls';

interface Props {
  controls: RegisterControls;
  session: Session;
  sheet: OpenSheet | null;
}

export function RegisterSheets({ controls, session, sheet }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { order = [], lines = {} } = controls.store.getState();
  const running = session.status !== 'cancelled';
  const listed = running ? order.flatMap((id) => lines[id] ?? []) : [];
  const marks = listed.filter(({ present }) => present !== null).length;
  const sessionActions = useSessionActions(session, marks);
  if (sheet === null) return null;

  const onClose = (): void => controls.open(null);
  const dropIns = listed.filter(({ booking }) => booking.type !== 'term');

  async function remove({ client, booking }: RegisterLine): Promise<void> {
    const mayHavePaid =
      booking.type === 'drop_in' && Number(booking.owed) < Number(session.drop_in_price);
    const sentences = [
      t(`register.remove.${booking.type === 'pack' ? 'pack' : 'message'}`),
      mayHavePaid && t('register.remove.paid'),
      await refundNote({ booking_id: booking.id }),
    ];
    const agreed = await ask({
      title: t('register.remove.title', { name: shownName(client) }),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (agreed) controls.actions.remove(client.id);
  }

  switch (sheet.name) {
    case 'walkIn':
      return <AddDropIn controls={controls} session={session} onClose={onClose} />;
    case 'activate':
      return (
        <ActivateTermSheet
          termId={session.term_id}
          onClose={onClose}
          onActivated={() => currentQueue().retry('term_not_active')}
        />
      );
    case 'payment': {
      const { client, debt } = lines[sheet.clientId] ?? {};
      if (!client || !debt) return null;
      return (
        <PaymentSheet
          title={t('register.paymentTitle', { name: shownName(client) })}
          owed={debt.owed}
          onClose={onClose}
          onPay={(payment) => {
            controls.actions.pay(client.id, payment);
            onClose();
          }}
        />
      );
    }
    case 'removal': {
      const items = dropIns.map((line) => ({
        label: shownName(line.client),
        onPress: () => void remove(line),
      }));
      return (
        <MenuSheet
          key="removal"
          title={t('register.remove.menu')}
          items={items}
          onClose={onClose}
        />
      );
    }
    case 'menu':
      return (
        <MenuSheet
          title={session.name}
          onClose={onClose}
          items={[
            marks < listed.length && {
              glyph: 'cancel',
              label: t('register.restAbsent'),
              onPress: () => controls.whenActive(() => controls.actions.markRest(false)),
            },
            {
              glyph: 'messages',
              label: t('register.message'),
              onPress: () =>
                navigation.navigate('Compose', { audience: { type: 'session', id: session.id } }),
            },
            dropIns.length > 0 && {
              glyph: 'delete',
              label: t('register.remove.menu'),
              onPress: () => controls.open({ name: 'removal' }),
            },
            ...sessionActions,
          ]}
        />
      );
  }
}
