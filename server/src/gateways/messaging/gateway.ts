import type { Channel } from '@studio/core';

export interface OutgoingMessage {
  /** The same on every retry, so that the receiver can drop repeats. */
  id: string;
  channel: Channel;
  to: string;
  sender: string;
  subject: string;
  body: string;
}

export interface MessageGateway {
  /** Resolves once the provider has taken the message. */
  send(message: OutgoingMessage): Promise<{ providerId: string }>;
}
