import { expect, it } from 'vitest';

import type { Client } from '../contracts/clients';
import { channelsTo, widestChannel } from './reach';

const client = (fields: Partial<Client>): Client =>
  ({ phone: '+447700900123', email: 'amy@example.com', deleted_at: null, ...fields }) as Client;

it('needs both the detail and the consent', () => {
  expect(channelsTo(client({ phone: null, sms_opt_in: true, email_opt_in: true }))).toEqual([
    'email',
  ]);
});

it('finds the channel that reaches most clients, and SMS on a tie', () => {
  const [both, whatsapp] = [
    client({ sms_opt_in: true, whatsapp_opt_in: true }),
    client({ whatsapp_opt_in: true }),
  ];
  expect(widestChannel([both, whatsapp])).toBe('whatsapp');
  expect(widestChannel([both])).toBe('sms');
  expect(widestChannel([])).toBe('sms');
});
