import { dayIn, type SignupRequest } from '@studio/core';
import { t } from 'i18next';
import compact from 'lodash/compact';

import { formatDay, formatInstant, formatShortDate, formatWallTime } from '../../utils/format';
import type { PillProps } from '../common';

/** So few that she may want to squeeze the client in there. */
const FEW_FULL_SESSIONS = 2;

function turnPill(request: SignupRequest, zone: string): PillProps {
  const { booked, needs_credit, offer, place_freed, waiting, position, places_left } = request;
  if (booked) return { label: t('signups.booked'), glyph: 'check' };
  if (needs_credit) return { label: t('signups.needsCredit'), tone: 'warning', glyph: 'warning' };
  if (offer?.expires_at) {
    const label = t('signups.heldUntil', { until: formatInstant(offer.expires_at, zone) });
    return { label, tone: 'accent', glyph: 'waiting' };
  }
  if (place_freed) {
    return {
      label: t(offer ? 'signups.held' : 'signups.notHeld'),
      tone: 'good',
      glyph: 'checkCircle',
    };
  }
  return waiting && position !== null
    ? { label: t('signups.position', { position }), tone: 'warning', glyph: 'waiting' }
    : { label: t('signups.placesLeft', { count: places_left }) };
}

export function standingPills(request: SignupRequest, zone: string): PillProps[] {
  const { session_id, full_on, first_asked, requested_at } = request;
  const isNearlyFree =
    session_id === null && full_on.length > 0 && full_on.length <= FEW_FULL_SESSIONS;
  return compact<PillProps>([
    turnPill(request, zone),
    isNearlyFree && {
      label: t('signups.fullOn', { days: full_on.map(formatShortDate).join(', ') }),
    },
    first_asked && {
      tone: 'warning',
      label: t('signups.moved', {
        day: formatDay(first_asked.date),
        time: formatWallTime(first_asked.start_time),
      }),
    },
    { label: t('signups.asked', { date: formatShortDate(dayIn(requested_at, zone)) }) },
  ]);
}
