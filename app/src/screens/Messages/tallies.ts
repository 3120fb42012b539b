import {
  type BatchSummary,
  type Client,
  type DeliveryStatus,
  deliveryStatuses,
  fullName,
} from '@studio/core';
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

/** Names the group, or the one client who was chosen while they are still on the list. */
export function audienceLabel(batch: BatchSummary, clients: readonly Client[] = []): string {
  const { audience, audience_name, recipient_count } = batch;
  const [id, another] = audience.type === 'manual' ? audience.client_ids : [];
  const only = id && !another ? clients.find((client) => client.id === id) : undefined;
  if (only) return fullName(only);
  return audience_name || i18next.t('messages.clients', { count: recipient_count });
}
