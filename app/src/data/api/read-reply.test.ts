import { accountApi, attendanceApi, clientApi, paymentApi, registerApi } from '@studio/core';

import { aClient, aSession, aStudio } from '../../testing/samples';
import { readReply } from './read-reply';

test('a choice from a newer server reads as a known one, and a missing field as blank', () => {
  const zoe = aClient({ tags: [], notes: '', phone: null });
  const { tags, notes, phone, ...sent } = { ...zoe, source: 'carrier_pigeon', shoe_size: 5 };
  expect(readReply(clientApi.get.reply, sent)).toEqual({ ...zoe, source: 'manual' });
  expect(readReply(paymentApi.record.reply, { id: 'p', method: 'shells' })).toMatchObject({
    method: 'other',
    amount: '0',
  });
});

test('what an older release saved still opens', () => {
  const { how_to_pay, ...studio } = aStudio({ how_to_pay: '' });
  expect(readReply(accountApi.getStudio.reply, studio)).toEqual({ ...studio, how_to_pay });
  const entry = { client: aClient(), booking: { id: 'b', owed: '8.50' }, present: true };
  const register = { session: aSession(), term_status: 'active', entries: [entry] };
  expect(readReply(attendanceApi.register.reply, register)).toMatchObject({
    entries: [{ ...entry, first_visit: false }],
  });
});

test.each(['<h1>Village Hall Wi-Fi</h1>', '', null, [], { captive: true }])(
  '%p is no reply of ours',
  (given) => {
    for (const { reply } of [registerApi.clock, clientApi.list, attendanceApi.mark]) {
      expect(readReply<unknown>(reply, given)).toBeUndefined();
    }
  },
);
