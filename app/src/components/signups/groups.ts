import type { SignupRequest } from '@studio/core';

const STANDINGS = ['freed', 'open', 'waiting'] as const;
export type Standing = (typeof STANDINGS)[number];

function standingOf({ place_freed, waiting }: SignupRequest): Standing {
  if (place_freed) return 'freed';
  return waiting ? 'waiting' : 'open';
}

/** Freed places first, then what can be accepted, then the waiting list; each oldest first. */
export function byStanding(
  requests: readonly SignupRequest[],
): { standing: Standing; members: SignupRequest[] }[] {
  return STANDINGS.map((standing) => ({
    standing,
    members: requests.filter((request) => standingOf(request) === standing),
  })).filter(({ members }) => members.length > 0);
}
