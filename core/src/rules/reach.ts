import { type Channel, channels, type Client } from '../contracts/clients';
import type { ExclusionReason } from '../contracts/messages';
import { MY_LINK_DUMMY } from './placeholders';

type Contactable = Pick<Client, 'deleted_at' | 'phone' | 'email' | `${Channel}_opt_in`>;

/** Where the client may be sent a message on this channel, or why they may not. */
export function reach(
  client: Contactable,
  channel: Channel,
): { to: string } | { reason: ExclusionReason } {
  if (client.deleted_at !== null) return { reason: 'deleted' };
  const detail = detailFor(channel);
  const to = client[detail];
  if (to === null) return { reason: `no_${detail}` };
  return client[`${channel}_opt_in`] ? { to } : { reason: 'no_consent' };
}

export function detailFor(channel: Channel): 'email' | 'phone' {
  return channel === 'email' ? 'email' : 'phone';
}

export function channelsTo(client: Contactable): Channel[] {
  return channels.filter((channel) => 'to' in reach(client, channel));
}

/** The channel that reaches most of these clients. SMS wins a tie. */
export function widestChannel(clients: readonly Client[]): Channel {
  const reached = (channel: Channel): number =>
    clients.filter((client) => 'to' in reach(client, channel)).length;
  return channels.reduce((best, channel) => (reached(channel) > reached(best) ? channel : best));
}

interface Copy {
  to: string | null;
  body: string;
}

/** Whether one copy does for both. Texts that hold a client's own link only look alike. */
export function isSameCopy(one: Copy, other: Copy): boolean {
  const alike = one.to === other.to && one.body === other.body;
  return alike && one.to !== null && !one.body.includes(MY_LINK_DUMMY);
}
