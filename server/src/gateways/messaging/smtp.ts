import { MINUTE_MS } from '@studio/core';
import { createTransport } from 'nodemailer';

import { type MessageGateway, SendFailure } from './gateway';

export const SMTP_CONNECTIONS = 3;

/** RFC 5321, 4.5.3.2. A sender that hangs up early on a slow server sends the message twice. */
const GREETING_MS = 5 * MINUTE_MS;
const REPLY_MS = 10 * MINUTE_MS;

/** The enhanced status code with which Gmail and others say that the day's quota is spent. */
const OVER_QUOTA = /^\d{3}[ -]5\.4\.5\b/;

interface SmtpError {
  code?: string;
  response?: string;
  responseCode?: number;
}

function failureOf({ code = 'no answer', response = '', responseCode }: SmtpError): SendFailure {
  if (responseCode === undefined) return new SendFailure(`The mail server failed (${code}).`);
  if (OVER_QUOTA.test(response)) {
    return new SendFailure('The mail server has reached its daily limit.', 'quota');
  }
  const refused = `The mail server refused it (${responseCode}).`;
  // A refused password is the operator's to mend, and the message can wait for that.
  return responseCode >= 500 && code !== 'EAUTH'
    ? new SendFailure(`${refused} Check their address, or tell them another way.`, 'permanent')
    : new SendFailure(refused);
}

export function smtpGateway(url: string, fromAddress: string): MessageGateway {
  const transport = createTransport({
    url,
    pool: true,
    maxConnections: SMTP_CONNECTIONS,
    // It includes the greeting.
    connectionTimeout: GREETING_MS,
    greetingTimeout: GREETING_MS,
    socketTimeout: REPLY_MS,
  });
  return {
    async send({ id, to, sender, subject, body, replyTo, unsubscribeUrl }) {
      const messageId = `<${fromAddress.replace(/^.*@/, () => `${id}@`)}>`;
      const mail = {
        messageId,
        from: { name: sender, address: fromAddress },
        to,
        replyTo,
        subject,
        text: body,
        ...(unsubscribeUrl && {
          text: `${body}\n\n-- \nTo stop these emails: ${unsubscribeUrl}`,
          headers: {
            'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
            'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
          },
        }),
      };
      await transport.sendMail(mail).catch((error: unknown) => {
        throw failureOf(error as SmtpError);
      });
      return { providerId: messageId };
    },
    close: () => transport.close({ force: true }),
  };
}
