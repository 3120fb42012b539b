import type { Message, MessagePreview } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, GroupHeading, IconRow, Notice, RowGroup, Sheet, Txt } from '../../components/common';
import { OnlineButton, QueryView } from '../../components/data';
import { ApiError } from '../../data/api';
import { useMessagePreview } from '../../data/messages';
import { useNavigation } from '../../navigation/use-navigation';
import { shownName } from '../../utils/clients';

const EXCLUDED_SHOWN = 100;

function Findings({ preview }: { preview: MessagePreview }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
      {excluded.length > 0 && (
        <>
          <GroupHeading title={t('messages.excluded')} count={excluded.length} />
          <RowGroup>
            {excluded.slice(0, EXCLUDED_SHOWN).map(({ client_id, name, reason }) => (
              <IconRow
                key={client_id}
                label={shownName(name)}
                detail={t(`messages.reasons.${reason}`)}
                disabled={reason === 'deleted'}
                onPress={() => navigation.navigate('Client', { clientId: client_id })}
              />
            ))}
          </RowGroup>
        </>
      )}
      {excluded.length > EXCLUDED_SHOWN && (
        <Txt tone="muted">
          {t('messages.moreExcluded', { count: excluded.length - EXCLUDED_SHOWN })}
        </Txt>
      )}
    </>
  );
}

interface Props {
  message: Message;
  sending: boolean;
  onSend: (recipientCount: number) => void;
  onClose: () => void;
}

export function PreviewSheet({ message, sending, onSend, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const preview = useMessagePreview(message);
  const [problem] = preview.error instanceof ApiError ? Object.values(preview.error.fields) : [];
  const count = problem ? 0 : (preview.data?.recipient_count ?? 0);
  const send = (
    <OnlineButton
      kind="main"
      glyph="send"
      label={t('messages.send', { count })}
      busy={sending}
      onPress={() => onSend(count)}
    />
  );
  return (
    <Sheet title={t('messages.preview')} onClose={onClose} footer={count > 0 && send}>
      {problem ? (
        <Notice tone="danger" message={problem} />
      ) : (
        <QueryView read={preview}>{(found) => <Findings preview={found} />}</QueryView>
      )}
    </Sheet>
  );
}
