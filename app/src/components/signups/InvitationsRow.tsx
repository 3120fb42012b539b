import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestsIn } from '../../data/signups';
import { useNavigation } from '../../navigation/use-navigation';
import { IconRow } from '../common';
import { byAnswer } from './groups';

/** A term's way into its invitations, if it had any. */
export function InvitationsRow({ termId }: { termId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { yes, no, none } = byAnswer(useRequestsIn(termId).data ?? []);
  const counts = { yes: yes.length, no: no.length, none: none.length };
  if (counts.yes + counts.no + counts.none === 0) return null;
  return (
    <IconRow
      glyph="requests"
      label={t('signups.invitations.title')}
      detail={t('signups.invitations.tally', counts)}
      onPress={() => navigation.navigate('Invitations', { termId })}
    />
  );
}
