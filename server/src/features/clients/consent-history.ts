import type { Channel } from '@studio/core';
import { sql } from 'kysely';

import type { ClientRow } from '../../db/tables/clients';

/** Part of every update that may change consent, so that withdrawn differs from never given. */
export const rememberConsent = {
  had_sms_opt_in: sql<boolean>`had_sms_opt_in or sms_opt_in`,
  had_email_opt_in: sql<boolean>`had_email_opt_in or email_opt_in`,
  had_whatsapp_opt_in: sql<boolean>`had_whatsapp_opt_in or whatsapp_opt_in`,
};

export function hasWithdrawn(client: ClientRow, channel: Channel): boolean {
  return client[`had_${channel}_opt_in`] && !client[`${channel}_opt_in`];
}
