import { createTransport } from 'nodemailer';

import type { MessageGateway } from './gateway';

const TIMEOUT_MS = 10_000;

export function smtpGateway(url: string, fromAddress: string): MessageGateway {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, sender, subject, body }) {
      const from = { name: sender, address: fromAddress };
      const sent = await transport.sendMail({ from, to, subject, text: body });
      return { providerId: sent.messageId };
    },
  };
}
