import type { Unreached } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupHeading, IconRow, RowGroup, Txt } from '../../components/common';
import { useNavigation } from '../../navigation/use-navigation';
import { shownName } from '../../utils/clients';

const MOST_SHOWN = 100;

interface Props {
  title: string;
  excluded: (Omit<Unreached, 'error'> & Partial<Unreached>)[];
}

/** Who does not get a message, and why. Each row opens the client, to put it right or call. */
export function ExcludedList({ title, excluded }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <GroupHeading title={title} count={excluded.length} />
      <RowGroup>
        {excluded.slice(0, MOST_SHOWN).map(({ client_id, name, reason, error }) => (
          <IconRow
            key={client_id}
            label={shownName(name)}
            detail={error ?? t(`messages.reasons.${reason}`)}
            disabled={reason === 'deleted'}
            onPress={() => navigation.navigate('Client', { clientId: client_id })}
          />
        ))}
      </RowGroup>
      {excluded.length > MOST_SHOWN && (
        <Txt tone="muted">
          {t('messages.moreExcluded', { count: excluded.length - MOST_SHOWN })}
        </Txt>
      )}
    </>
  );
}
