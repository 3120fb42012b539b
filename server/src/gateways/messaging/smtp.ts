import { createTransport } from 'nodemailer';

import { GATEWAY_TIMEOUT_MS, type MessageGateway, SendFailure } from './gateway';

function failureOf(error: unknown): SendFailure {
  const { code = 'no answer', responseCode } = error as { code?: string; responseCode?: number };
  if (responseCode === undefined) return new SendFailure(`The mail server failed (${code}).`);
  // A refused password is the operator's to mend, and the message can wait for that.
  const permanent = responseCode >= 500 && code !== 'EAUTH';
  return new SendFailure(`The mail server refused it (${responseCode}).`, permanent);
}

export function smtpGateway(url: string, fromAddress: string): MessageGateway {
  const transport = createTransport({
    url,
    connectionTimeout: GATEWAY_TIMEOUT_MS,
    greetingTimeout: GATEWAY_TIMEOUT_MS,
    socketTimeout: GATEWAY_TIMEOUT_MS,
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
        throw failureOf(error);
      });
      return { providerId: messageId };
    },
  };
}
