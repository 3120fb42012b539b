import type { Channel } from '@studio/core';

export interface OutgoingMessage {
  /** The same on every retry, so that the receiver can drop repeats. */
  id: string;
  channel: Channel;
  to: string;
  sender: string;
  subject: string;
  body: string;
  replyTo?: string;
  unsubscribeUrl?: string;
  /** Where the provider reports that it was delivered or failed. */
  callbackUrl?: string;
}

/** Its message is logged and shown, so it never quotes the provider, who may quote the client. */
export class SendFailure extends Error {
  constructor(
    message: string,
    /** `permanent`: trying again would not help. `quota`: the provider takes no more for now. */
    readonly kind: 'passing' | 'permanent' | 'quota' = 'passing',
  ) {
    super(message);
  }
}

export interface MessageGateway {
  /** Resolves once the provider has taken the message, or rejects with a `SendFailure`. */
  send(message: OutgoingMessage): Promise<{ providerId: string | null }>;
  /** Hangs up, which fails any send that is under way. */
  close?(): void;
}
