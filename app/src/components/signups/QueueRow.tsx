import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePendingRequests } from '../../data/signups';
import { useNavigation } from '../../navigation/use-navigation';
import { dotted } from '../../utils/format';
import { IconRow } from '../common';

/** A class's way into its waiting list. */
export function QueueRow({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queue = usePendingRequests().data?.filter(({ class_id }) => class_id === classId);
  const held = queue?.filter(({ offer }) => offer).length ?? 0;
  return (
    <IconRow
      glyph="waiting"
      label={t('signups.queue.title')}
      detail={
        queue &&
        dotted(
          t('signups.queue.count', { count: queue.length }),
          held > 0 && t('signups.queue.held', { count: held }),
        )
      }
      onPress={() => navigation.navigate('WaitingList', { classId })}
    />
  );
}
