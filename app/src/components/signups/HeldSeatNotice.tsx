import { type Session, spacesLeft } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePendingRequests } from '../../data/signups';
import { Notice } from '../common';

interface Props {
  sessions: readonly Session[];
  clientIds: readonly string[];
}

/** Warns that booking these clients would take a seat held for someone on the waiting list. */
export function HeldSeatNotice({ sessions, clientIds }: Props): ReactElement | null {
  const { t } = useTranslation();
  const offers = usePendingRequests().data?.filter(({ offer }) => offer);
  const [tight] = sessions.flatMap((session) => {
    const holders = (offers ?? []).filter(
      ({ class_id, session_id }) =>
        class_id === session.class_id && (session_id ?? session.id) === session.id,
    );
    const needed = clientIds.filter((id) => !holders.some(({ client_id }) => client_id === id));
    return session.held_count > 0 && spacesLeft(session) < needed.length ? [holders] : [];
  });
  if (!tight) return null;
  const name = tight.at(-1)?.client_name ?? t('signups.heldSeat.someone');
  const overfills =
    sessions.length === 1 &&
    tight.length > 0 &&
    tight.every(({ session_id }) => session_id === null);
  return (
    <Notice
      tone="warning"
      message={t(`signups.heldSeat.${overfills ? 'overfills' : 'withdraws'}`, { name })}
    />
  );
}
