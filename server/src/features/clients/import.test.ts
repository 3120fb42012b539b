import { contactApi } from '@studio/core';
import { times } from 'lodash-es';
import { describe, expect, it } from 'vitest';

import { useTestServer } from '../../testing';

const server = await useTestServer();

describe('importing contacts', () => {
  it('keeps what it can of untidy contacts, and flags them', async () => {
    const { api } = await server.signUp();
    const contacts = [
      { first_name: ' Amy\0', phone: '\u202a07700 900123\u202c', email: 'AMY@example.com' },
      { first_name: 'Ben', phone: '123', email: 'ben@' },
      { email: 'cara@example.com' },
      { first_name: `${'D'.repeat(79)}🙂 and more` },
      {},
    ];
    const { items, flagged } = await api(contactApi.import, { body: { contacts } });

    expect(items).toMatchObject([
      {
        first_name: 'Amy',
        phone: '+447700900123',
        email: 'amy@example.com',
        source: 'contacts',
        sms_opt_in: false,
      },
      {
        phone: null,
        email: null,
        notes: 'In contacts, the phone was: 123\nIn contacts, the email was: ben@',
      },
      { first_name: 'cara@example.com' },
      { first_name: 'D'.repeat(79) },
    ]);
    expect(flagged).toEqual([
      { index: 1, client_id: items[1]?.id, problems: ['phone', 'email'] },
      { index: 2, client_id: items[2]?.id, problems: ['name'] },
      { index: 3, client_id: items[3]?.id, problems: ['name'] },
      { index: 4, client_id: null, problems: ['name'] },
    ]);
  });

  it('takes 5,000 contacts and refuses one more', async () => {
    const { api } = await server.signUp();
    const contacts = times(5001, (n) => ({ first_name: `Name ${n}`, email: `${n}@example.com` }));
    await expect(api(contactApi.import, { body: { contacts } })).rejects.toMatchObject({
      status: 422,
    });
    const { items } = await api(contactApi.import, { body: { contacts: contacts.slice(1) } });
    expect(items).toHaveLength(5000);
  });
});
