import { type MessageBatch, type MessageDelivery } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, toast, Txt } from '../../components/common';
import { OnlineButton } from '../../components/data';
import { confirmDelivery, sharingCopy } from '../../data/phone-sending/confirmations';
import { useOutgoingText } from '../../data/phone-sending/outgoing-text';
import { useStudio } from '../../data/sign-in';
import { openDraft } from '../../services/messaging-apps';
import { shownName } from '../../utils/clients';

interface Props {
  batch: MessageBatch;
  delivery: MessageDelivery;
}

/** One copy of a message that goes from the phone. Only the instructor knows if it went. */
export function PhoneStep({ batch, delivery }: Props): ReactElement {
  const { t } = useTranslation();
  const studio = useStudio();
  const { text, fetching, failed, retry } = useOutgoingText(delivery);
  const [opened, setOpened] = useState(false);
  const { channel } = batch;
  const { id, to, error } = delivery;
  const name = shownName(delivery.name);
  const sharers = sharingCopy(batch, delivery).filter((each) => each !== delivery);
  const app = { channel: t(`messages.channels.${channel}`) };
  const label = opened ? t('messages.step.openAgain') : t('messages.step.open', app);

  async function open(draft: { to: string; body: string }): Promise<void> {
    if (await openDraft(channel, { ...draft, subject: studio.name })) setOpened(true);
    else toast({ message: t('messages.step.cannotOpen', app) });
  }

  return (
    <>
      <Txt variant="strong">{t('messages.step.next', { name })}</Txt>
      {sharers.length > 0 && (
        <Txt variant="detail" tone="muted" numberOfLines={2}>
          {t('messages.step.alsoFor', {
            names: sharers.map((each) => shownName(each.name)).join(', '),
          })}
        </Txt>
      )}
      {to === null && <Txt tone="warning">{error}</Txt>}
      {opened && (
        <ActionButton
          kind="main"
          glyph="check"
          label={t('messages.step.sent')}
          onPress={() => confirmDelivery(studio.id, id, true)}
        />
      )}
      {to !== null && text === undefined && (
        <OnlineButton
          kind="main"
          label={failed ? t('common.retry') : label}
          note={failed ? t('messages.step.noLink') : undefined}
          busy={fetching}
          onPress={retry}
        />
      )}
      {to !== null && text !== undefined && (
        <ActionButton
          kind={opened ? 'outlined' : 'main'}
          glyph={channel}
          label={label}
          onPress={() => void open({ to, body: text })}
        />
      )}
      <ActionButton
        kind="quiet"
        compact
        label={t('messages.step.skip', { name })}
        onPress={() => confirmDelivery(studio.id, id, false)}
      />
    </>
  );
}
