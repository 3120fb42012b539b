import type { SignupRequest } from '@studio/core';

const STANDINGS = ['freed', 'open', 'offered', 'waiting'] as const;
export type Standing = (typeof STANDINGS)[number];

/** `freed` and `open` wait for her; `offered` waits for the client, and `waiting` for room. */
export function standingOf(request: SignupRequest): Standing {
  const { offer, needs_credit, place_freed, waiting } = request;
  if (offer?.told_at && !needs_credit) return 'offered';
  if (place_freed) return 'freed';
  return waiting ? 'waiting' : 'open';
}

export function awaitsHer(request: SignupRequest): boolean {
  return ['freed', 'open'].includes(standingOf(request));
}

/** An invitation that is out. These are followed on their term, not among the requests. */
export function isOpenInvitation(request: SignupRequest): boolean {
  return request.reply_by !== null && standingOf(request) === 'offered';
}

/** What needs her answer comes first; each group is oldest first. */
export function byStanding(
  requests: readonly SignupRequest[],
): { standing: Standing; members: SignupRequest[] }[] {
  return STANDINGS.map((standing) => ({
    standing,
    members: requests.filter((request) => standingOf(request) === standing),
  })).filter(({ members }) => members.length > 0);
}

export const answers = ['yes', 'no', 'none'] as const;
export type Answer = (typeof answers)[number];

/** The invitations among the requests, by what the client said. */
export function byAnswer(requests: readonly SignupRequest[]): Record<Answer, SignupRequest[]> {
  const grouped: Record<Answer, SignupRequest[]> = { yes: [], no: [], none: [] };
  for (const request of requests.filter(({ reply_by }) => reply_by !== null)) {
    const { status, reason, needs_credit } = request;
    const saidNo = reason === 'client' || reason === 'instructor';
    grouped[status === 'accepted' || needs_credit ? 'yes' : saidNo ? 'no' : 'none'].push(request);
  }
  return grouped;
}
