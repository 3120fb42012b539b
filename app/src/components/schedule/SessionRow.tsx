import { classColour, type Session, spacesLeft } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dotted, formatDay, formatMinutes, formatWallTime } from '../../utils/format';
import { type PillProps, StripeRow } from '../common';

interface Props {
  session: Session;
  onPress: () => void;
  /** Titles the row with its day, for a list of one class's sessions. */
  dated?: boolean;
}

export function SessionRow({ session, onPress, dated }: Props): ReactElement {
  const { t } = useTranslation();
  const { name, status, booked_count: booked, capacity } = session;
  const openTone = spacesLeft(session) === 0 ? 'warning' : 'accent';
  const pill: PillProps =
    status === 'cancelled'
      ? { label: t('schedule.cancelled'), tone: 'danger' }
      : {
          label: t('schedule.booked', { booked, capacity }),
          glyph: 'clients',
          tone: status === 'done' ? 'neutral' : openTone,
        };
  return (
    <StripeRow
      title={dated ? formatDay(session.date) : name}
      detail={dotted(
        formatWallTime(session.start_time),
        status === 'done' ? t('schedule.finished') : formatMinutes(session.duration_min),
        session.location,
        status === 'scheduled' && session.moved && t('schedule.moved'),
      )}
      stripe={classColour(name)}
      pill={pill}
      onPress={onPress}
    />
  );
}
