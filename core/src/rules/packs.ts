import type { Day, Instant } from './calendar';

export interface PackBalance {
  sessions_left: number;
  expires_on: Day | null;
  created_at: Instant;
}

const NEVER: Day = '9999-12-31';

function isUsable(pack: PackBalance, day: Day): boolean {
  return pack.sessions_left > 0 && day <= (pack.expires_on ?? NEVER);
}

/** The pack that pays for a session on `day`: first to expire, then the oldest. */
export function packToUse<Pack extends PackBalance>(
  packs: readonly Pack[],
  day: Day,
): Pack | undefined {
  const order = (pack: Pack): string => `${pack.expires_on ?? NEVER} ${pack.created_at}`;
  return packs
    .filter((pack) => isUsable(pack, day))
    .sort((a, b) => order(a).localeCompare(order(b)))[0];
}

export function usableSessions(packs: readonly PackBalance[], day: Day): number {
  return packs.reduce((sum, pack) => sum + (isUsable(pack, day) ? pack.sessions_left : 0), 0);
}

/** Whether the packs can pay for a session on every one of these days. */
export function packsStretchTo(packs: readonly PackBalance[], days: readonly Day[]): boolean {
  const latestFirst = [...days].sort().reverse();
  return latestFirst.every((day, later) => usableSessions(packs, day) > later);
}
