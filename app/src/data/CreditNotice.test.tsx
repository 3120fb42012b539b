import notifee from '@notifee/react-native';
import { addDays, type Billing, creditApi } from '@studio/core';
import { act, render, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { fakeServer } from '../testing/fake-server';
import { Providers, signIn } from '../testing/render';
import { refreshReads } from './cache';
import { CreditNotice } from './CreditNotice';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AuthorizationStatus: { DENIED: 0 },
  TriggerType: { TIMESTAMP: 0 },
  default: {
    requestPermission: () => Promise.resolve({ authorizationStatus: 1 }),
    createChannel: () => Promise.resolve('channel'),
    createTriggerNotification: jest.fn(),
    cancelNotification: jest.fn(() => Promise.resolve()),
  },
}));

test('a term that the balance will not cover is announced, until credits are bought', async () => {
  NativeModules.NotifeeApiModule = {};
  const start_date = addDays(new Date().toISOString().slice(0, 10), 30);
  const billing: Billing = {
    credit_balance: 3,
    credits_owed: 0,
    session_at_risk: null,
    stores: [],
    upcoming: [
      {
        term_id: 'summer',
        name: 'Summer',
        start_date,
        end_date: start_date,
        needed: 12,
        at_most: 12,
      },
    ],
  };
  fakeServer().on(creditApi.billing, () => billing);
  await signIn();
  render(<CreditNotice />, { wrapper: Providers });

  const { calls } = jest.mocked(notifee).createTriggerNotification.mock;
  await waitFor(() => expect(calls).toHaveLength(1));
  expect(calls[0]?.[0].title).toBe('Summer needs 12 credits, about £3.60');
  expect(calls[0]?.[1]).toMatchObject({ timestamp: expect.any(Number) as number });

  billing.credit_balance = 53;
  await act(refreshReads);
  await waitFor(() =>
    expect(jest.mocked(notifee).cancelNotification.mock.calls).toEqual([['credits']]),
  );
});
