import type { MessageGateway, OutgoingMessage } from './gateway';

/** The fake gateway: it keeps what it is given. */
export class Outbox implements MessageGateway {
  readonly messages: OutgoingMessage[] = [];

  send(message: OutgoingMessage): Promise<{ providerId: string }> {
    this.messages.push(message);
    return Promise.resolve({ providerId: `outbox-${this.messages.length}` });
  }
}
