import type { Channel } from '@studio/core';

export const GATEWAY_TIMEOUT_MS = 10_000;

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
    /** Trying again would not help. */
    readonly permanent = false,
  ) {
    super(message);
  }
}

export interface MessageGateway {
  /** Resolves once the provider has taken the message, or rejects with a `SendFailure`. */
  send(message: OutgoingMessage): Promise<{ providerId: string | null }>;
}
