import { type Day, type Session, spacesLeft } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useComingSeats } from '../../data/seats';
import { useSessionsOf } from '../../data/sessions';
import { formatDay } from '../../utils/format';
import { Chip, FieldFrame, layout, toggled } from '../common';

interface Props {
  clientId: string;
  /** The session being booked. The later ones of its class are offered. */
  first: Session;
  /** Whether the client's packs can pay for sessions on all these days. */
  stretchesTo: (days: Day[]) => boolean;
  value: readonly string[];
  onChange: (sessionIds: string[]) => void;
}

/** Further weeks in which a pack holder can keep a place. */
export function MoreSessions(props: Props): ReactElement | null {
  const { clientId, first, stretchesTo, value, onChange } = props;
  const { t } = useTranslation();
  const seats = useComingSeats(clientId).data ?? [];
  const later = (useSessionsOf({ class_id: first.class_id }).data ?? []).filter(
    (session) =>
      session.status === 'scheduled' &&
      session.starts_at > first.starts_at &&
      spacesLeft(session) > 0 &&
      !seats.some(({ session_id }) => session_id === session.id),
  );
  const promised = [
    first,
    ...seats.filter(({ type }) => type === 'pack').map(({ session }) => session),
  ].map(({ date }) => date);
  const offered = later.filter(({ date }) => stretchesTo([...promised, date]));
  const ticked = later.filter(({ id }) => value.includes(id)).map(({ date }) => date);
  if (offered.length === 0) return null;

  return (
    <FieldFrame label={t('absences.alsoBook')}>
      <View style={layout.wrap}>
        {offered.map(({ id, date }) => (
          <Chip
            key={id}
            label={formatDay(date)}
            selected={value.includes(id)}
            disabled={!value.includes(id) && !stretchesTo([...promised, ...ticked, date])}
            onPress={() => onChange(toggled(value, id))}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
