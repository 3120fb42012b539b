import { type Session } from '@studio/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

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
import { AwaySheet } from './AwaySheet';
import type { RegisterControls, OpenSheet } from './controls';
import { PersonSheet } from './PersonSheet';
import { SwapSheet } from './SwapSheet';

interface Props {
  controls: RegisterControls;
  session: Session;
  sheet: OpenSheet | null;
}

export function RegisterSheets({ controls, session, sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { order = [], lines = {} } = controls.store.getState();
  const running = session.status !== 'cancelled';
  const listed = running ? order.flatMap((id) => lines[id] ?? []).filter(({ away }) => !away) : [];
  const marks = listed.filter(({ present }) => present !== null).length;
  const sessionActions = useSessionActions(session, marks);
  const line = useStore(controls.store, (view) =>
    sheet && 'clientId' in sheet ? view.lines?.[sheet.clientId] : undefined,
  );
  if (sheet === null) return null;

  const onClose = (): void => controls.open(null);

  async function remove({ client, booking }: RegisterLine): Promise<void> {
    const mayHavePaid =
      booking.type === 'drop_in' &&
      !booking.make_up &&
      Number(booking.owed) < Number(session.drop_in_price);
    const way = booking.type === 'pack' ? 'pack' : 'message';
    const sentences = [
      t(`register.remove.${booking.make_up ? 'make_up' : way}`),
      mayHavePaid && t('register.remove.paid'),
    ];
    const agreed = await ask({
      title: t('register.remove.title', { name: shownName(client) }),
      message: sentences.filter(Boolean).join(' '),
      note: refundNote({ booking_id: booking.id }),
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
    case 'person':
      return (
        line && <PersonSheet controls={controls} line={line} onRemove={() => void remove(line)} />
      );
    case 'away':
      return line && <AwaySheet controls={controls} session={session} line={line} />;
    case 'swap':
      return line && <SwapSheet controls={controls} session={session} line={line} />;
    case 'payment':
      return (
        line?.debt && (
          <PaymentSheet
            title={t('register.paymentTitle', { name: shownName(line.client) })}
            owed={line.debt.owed}
            onClose={onClose}
            onPay={(payment) => {
              controls.actions.pay(line.client.id, payment);
              onClose();
            }}
          />
        )
      );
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
            {
              glyph: 'grid',
              label: t('register.grid'),
              onPress: () => navigation.navigate('AttendanceGrid', { classId: session.class_id }),
            },
            ...sessionActions,
          ]}
        />
      );
  }
}
