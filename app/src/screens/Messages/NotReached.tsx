import type { MessageBatch } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../components/common';
import { useNavigation } from '../../navigation/use-navigation';
import { ExcludedList } from './ExcludedList';

/** The new message starts on whichever channel reaches most of these clients. */
export function NotReached({ batch }: { batch: MessageBatch }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, not_reached, reusable_body: body } = batch;
  if (not_reached.length === 0) return null;
  const client_ids = not_reached.map(({ client_id }) => client_id);
  const anyFailed = not_reached.some(({ reason }) => reason === 'failed');
  return (
    <>
      <ExcludedList title={t('messages.notReached')} excluded={not_reached} />
      <ActionButton
        kind="outlined"
        glyph="send"
        label={t(anyFailed ? 'messages.sendAgain' : 'messages.tellAnotherWay')}
        onPress={() =>
          navigation.navigate('Compose', {
            audience: { type: 'manual', client_ids },
            body,
            resend_of: id,
          })
        }
      />
    </>
  );
}
