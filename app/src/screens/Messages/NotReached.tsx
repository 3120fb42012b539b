import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../components/common';
import type { Unreached } from '../../navigation/routes';
import { useNavigation } from '../../navigation/use-navigation';
import { ExcludedList } from './ExcludedList';

/** The new message starts on whichever channel reaches most of these clients. */
export function NotReached({ excluded, reusable_body: body }: Unreached): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const current = excluded.filter(({ reason }) => reason !== 'deleted');
  if (current.length === 0) return null;
  const client_ids = current.map(({ client_id }) => client_id);
  return (
    <>
      <ExcludedList title={t('messages.notReached')} excluded={current} />
      <ActionButton
        kind="outlined"
        glyph="send"
        label={t('messages.tellAnotherWay')}
        onPress={() =>
          navigation.navigate('Compose', { audience: { type: 'manual', client_ids }, body })
        }
      />
    </>
  );
}
