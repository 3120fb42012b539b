import type { Channel } from '@studio/core';

import type { Settings } from '../settings';
import { formReaderFrom } from './form-reader/choose';
import type { FormReader } from './form-reader/reader';
import type { MessageGateway } from './messaging/gateway';
import { smtpGateway } from './messaging/smtp';
import { webhookGateway } from './messaging/webhook';
import { receiptConfigFrom } from './receipts/config';
import { createReceiptVerifier, type ReceiptVerifier } from './receipts/verifier';

export interface Gateways {
  /** A channel with no gateway is missing here. */
  messaging: Partial<Record<Channel, MessageGateway>>;
  formReader: FormReader;
  receipts: ReceiptVerifier;
}

export function gatewaysFrom(settings: Settings): Gateways {
  const { SMTP_URL, MAIL_FROM, PUBLIC_URL, WEBHOOK_SECRET } = settings;
  const from = MAIL_FROM ?? `no-reply@${PUBLIC_URL ? new URL(PUBLIC_URL).hostname : 'localhost'}`;
  const relay = (url: string | undefined): MessageGateway | undefined =>
    url && WEBHOOK_SECRET ? webhookGateway(url, WEBHOOK_SECRET) : undefined;
  return {
    messaging: {
      email: SMTP_URL === undefined ? undefined : smtpGateway(SMTP_URL, from),
      sms: relay(settings.SMS_WEBHOOK_URL),
      whatsapp: relay(settings.WHATSAPP_WEBHOOK_URL),
    },
    formReader: formReaderFrom(settings),
    receipts: createReceiptVerifier(receiptConfigFrom(settings)),
  };
}
