import { type BatchSummary, type DeliveryStatus, deliveryStatuses } from '@studio/core';
import i18next from 'i18next';

import type { Tone } from '../../theme';

export const STATUS_TONES: Record<DeliveryStatus, Tone> = {
  queued: 'warning',
  sent: 'accent',
  delivered: 'good',
  failed: 'danger',
};

export function talliesOf({ counts, route }: BatchSummary): { label: string; tone: Tone }[] {
  return deliveryStatuses
    .filter((status) => counts[status] > 0)
    .map((status) => {
      const wording = status === 'queued' && route === 'phone' ? 'waiting' : status;
      const label = i18next.t(`messages.tally.${wording}`, { count: counts[status] });
      return { label, tone: STATUS_TONES[status] };
    });
}

export function audienceLabel({ audience_name, recipient_count }: BatchSummary): string {
  return audience_name || i18next.t('messages.clients', { count: recipient_count });
}
