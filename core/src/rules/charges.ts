import { addMs, HOUR_MS, type Instant } from './calendar';

export const SIGNUP_CREDITS = 20;
const REFUND_HOURS = 168;

/** One client's position in an active term. */
export interface Standing {
  client_id: string;
  /** Holds a live booking in the term. */
  counts: boolean;
  /** When the charge that has not been refunded was made. */
  charged_at: Instant | null;
}

interface ChargePlan {
  charge: string[];
  refund: string[];
}

export function refundDeadline(chargedAt: Instant): Instant {
  return addMs(chargedAt, REFUND_HOURS * HOUR_MS);
}

/** The one charging rule: quotes and real charges both come from here. */
export function planCharges(standings: readonly Standing[], now: Instant): ChargePlan {
  const plan: ChargePlan = { charge: [], refund: [] };
  for (const { client_id, counts, charged_at } of standings) {
    if (charged_at === null) {
      if (counts) plan.charge.push(client_id);
    } else if (!counts && now <= refundDeadline(charged_at)) {
      plan.refund.push(client_id);
    }
  }
  return plan;
}

/** The credits that booking these clients into an active term would use. */
export function costOfAdding(
  standings: readonly Standing[],
  clientIds: readonly string[],
  now: Instant,
): number {
  const chargedAt = new Map(standings.map((each) => [each.client_id, each.charged_at]));
  const added = [...new Set(clientIds)].map((client_id) => ({
    client_id,
    counts: true,
    charged_at: chargedAt.get(client_id) ?? null,
  }));
  return planCharges(added, now).charge.length;
}
