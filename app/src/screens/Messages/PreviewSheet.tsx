import type { Channel, Message, MessagePreview } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton, Card, Notice, Sheet, toast, Txt } from '../../components/common';
import { OnlineButton, QueryView } from '../../components/data';
import { ApiError } from '../../data/api';
import { useMessagePreview } from '../../data/messages';
import { shareText } from '../../services/sharing';
import { dotted } from '../../utils/format';
import { ExcludedList } from './ExcludedList';

function Findings({
  channel,
  preview,
}: {
  channel: Channel;
  preview: MessagePreview;
}): ReactElement {
  const { t } = useTranslation();
  const { recipient_count, copy_count, recipients, excluded, route, link_is_off } = preview;
  const { audience_name, audience_when, cancelled_before_date: day, unpaired_brace } = preview;
  const [sample] = recipients;
  return (
    <>
      <View>
        <Txt variant="title">{t('messages.recipients', { count: recipient_count })}</Txt>
        <Txt tone="muted">
          {dotted(
            t('messages.by', { channel: t(`messages.channels.${channel}`) }),
            audience_name,
            audience_when,
          )}
        </Txt>
      </View>
      {sample ? (
        <Card>
          <Txt variant="label" tone="muted">
            {t('messages.sample', { name: sample.name })}
          </Txt>
          <Txt>{sample.body}</Txt>
        </Card>
      ) : (
        <Notice tone="warning" message={t('messages.nobody')} />
      )}
      {day && <Notice tone="warning" message={t('messages.passesCancelled', { day })} />}
      {unpaired_brace && <Notice tone="warning" message={t('messages.unpairedBrace')} />}
      {link_is_off && <Notice tone="warning" message={t('messages.linkOff')} />}
      {copy_count < recipient_count && (
        <Notice message={t('messages.shared', { count: copy_count })} />
      )}
      {sample && route === 'phone' && <Notice message={t('messages.byPhone')} />}
      {excluded.length > 0 && <ExcludedList title={t('messages.excluded')} excluded={excluded} />}
    </>
  );
}

/** The phone cannot tell who is in the chat, so no delivery is recorded. */
function ShareToGroup({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  async function share(): Promise<void> {
    if ((await shareText(text)) === 'copied') toast({ message: t('messages.copiedForGroup') });
  }
  return (
    <ActionButton
      kind="quiet"
      glyph="share"
      label={t('messages.shareToGroup')}
      onPress={() => void share()}
    />
  );
}

interface Props {
  message: Message;
  sending: boolean;
  onSend: (seen: MessagePreview) => void;
  onClose: () => void;
}

export function PreviewSheet({ message, sending, onSend, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const preview = useMessagePreview(message);
  const [problem] = preview.error instanceof ApiError ? Object.values(preview.error.fields) : [];
  const seen = problem ? undefined : preview.data;
  const send = seen && seen.recipient_count > 0 && (
    <OnlineButton
      kind="main"
      glyph="send"
      label={t('messages.send', { count: seen.recipient_count })}
      busy={sending}
      onPress={() => onSend(seen)}
    />
  );
  const isForOne = message.audience.type === 'manual' && message.audience.client_ids.length === 1;
  const share = seen?.group_body && !isForOne && <ShareToGroup text={seen.group_body} />;
  const footer = [send, share].some(Boolean) && (
    <>
      {send}
      {share}
    </>
  );
  return (
    <Sheet title={t('messages.preview')} onClose={onClose} footer={footer}>
      {problem ? (
        <Notice tone="danger" message={problem} />
      ) : (
        <QueryView read={preview}>
          {(found) => <Findings channel={message.channel} preview={found} />}
        </QueryView>
      )}
    </Sheet>
  );
}
