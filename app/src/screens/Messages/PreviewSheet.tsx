import type { Message, MessagePreview } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Notice, Sheet, Txt } from '../../components/common';
import { OnlineButton, QueryView } from '../../components/data';
import { ApiError } from '../../data/api';
import { useMessagePreview } from '../../data/messages';
import { ExcludedList } from './ExcludedList';

function Findings({ preview }: { preview: MessagePreview }): ReactElement {
  const { t } = useTranslation();
  const { recipient_count, recipients, excluded, route, link_is_off } = preview;
  const [sample] = recipients;
  return (
    <>
      <Txt variant="title">{t('messages.recipients', { count: recipient_count })}</Txt>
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
      {link_is_off && <Notice tone="warning" message={t('messages.linkOff')} />}
      {sample && route === 'phone' && <Notice message={t('messages.byPhone')} />}
      {excluded.length > 0 && <ExcludedList title={t('messages.excluded')} excluded={excluded} />}
    </>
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
  return (
    <Sheet title={t('messages.preview')} onClose={onClose} footer={send}>
      {problem ? (
        <Notice tone="danger" message={problem} />
      ) : (
        <QueryView read={preview}>{(found) => <Findings preview={found} />}</QueryView>
      )}
    </Sheet>
  );
}
