import { type Channel, type MessageDelivery } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, toast, Txt } from '../../components/common';
import { OnlineButton } from '../../components/data';
import type { OutgoingText } from '../../data/client-pages';
import { useConfirmDelivery } from '../../data/messages';
import { useStudio } from '../../data/sign-in';
import { openDraft } from '../../services/messaging-apps';
import { shownName } from '../../utils/clients';

interface Props {
  channel: Channel;
  delivery: MessageDelivery;
  textFor: OutgoingText;
}

/** One recipient of a message that goes from the phone. Only the instructor knows if it went. */
export function PhoneStep({ channel, delivery, textFor }: Props): ReactElement {
  const { t } = useTranslation();
  const studio = useStudio();
  const confirm = useConfirmDelivery();
  const [opened, setOpened] = useState(false);
  const { id, to, error } = delivery;
  const name = shownName(delivery.name);
  const app = { channel: t(`messages.channels.${channel}`) };

  async function open(): Promise<void> {
    const body = await textFor(delivery);
    if (to === null || body === undefined) return;
    if (await openDraft(channel, { to, body, subject: studio.name })) setOpened(true);
    else toast({ message: t('messages.step.cannotOpen', app) });
  }

  return (
    <>
      <Txt variant="strong">{t('messages.step.next', { name })}</Txt>
      {to === null && <Txt tone="warning">{error}</Txt>}
      {opened && (
        <OnlineButton
          kind="main"
          glyph="check"
          label={t('messages.step.sent')}
          busy={confirm.busy}
          onPress={() => void confirm.run({ id, body: { sent: true } })}
        />
      )}
      {to !== null && (
        <OnlineButton
          kind={opened ? 'outlined' : 'main'}
          glyph={channel}
          label={opened ? t('messages.step.openAgain') : t('messages.step.open', app)}
          onPress={() => void open()}
        />
      )}
      <ActionButton
        kind="quiet"
        compact
        label={t('messages.step.skip', { name })}
        disabled={confirm.busy}
        onPress={() => void confirm.run({ id, body: { sent: false } })}
      />
    </>
  );
}
