import * as Sentry from '@sentry/react-native';
import { clientApi } from '@studio/core';
import { waitFor } from '@testing-library/react-native';

import { call, onCallFailed } from '../data/api';
import { failure, fakeServer } from '../testing/fake-server';
import { reportCrash, reportFailedCall, startCrashReports } from './crash-reports';

const mockEnvelopes: unknown[] = [];

// The real SDK runs; only its way out to the network is replaced.
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual<typeof Sentry>('@sentry/react-native');
  const transport: Sentry.ReactNativeOptions['transport'] = () => ({
    send: (envelope) => Promise.resolve(mockEnvelopes.push(envelope)).then(() => ({})),
    flush: () => Promise.resolve(true),
  });
  return {
    ...sdk,
    init: (options: Sentry.ReactNativeOptions) => sdk.init({ ...options, transport }),
  };
});

const PLANTED = /Zephyrine|Quillfeather|7700900123|asthma/i;
const DETAILS = 'Zephyrine Quillfeather, +447700900123, zephyrine@example.com, asthma';

async function takeSent(): Promise<string> {
  await Sentry.flush();
  return JSON.stringify(mockEnvelopes.splice(0));
}

test('nothing starts or is sent without a DSN', async () => {
  startCrashReports('');
  reportCrash(new Error('Unseen'));
  expect(Sentry.getClient()).toBeUndefined();
  expect(await takeSent()).toBe('[]');
});

describe('with a DSN', () => {
  beforeAll(() => {
    // React Native's development-only symbolicator would call the bundler.
    jest.replaceProperty(globalThis as typeof globalThis & { __DEV__: boolean }, '__DEV__', false);
    startCrashReports('https://key@sentry.invalid/1');
  });
  afterAll(() => Sentry.close());

  test('a crash says where it happened, and holds no planted client detail', async () => {
    Sentry.addBreadcrumb({ message: DETAILS, data: { url: '/clients?q=Zephyrine' } });
    Sentry.setUser({ email: 'zephyrine@example.com' });
    Sentry.setExtra('client', DETAILS);
    Sentry.setTag('client', DETAILS);
    Sentry.setContext('client', { notes: DETAILS });
    const message = `Cannot save ${DETAILS}\n  at Zephyrine (main.jsbundle:1:2)\nQuillfeather@example.com`;
    const error = new TypeError(message, { cause: new Error(DETAILS) });
    error.stack = `TypeError: ${message}\n    at saveClient (address at main.jsbundle:1:4321)`;
    reportCrash(error);
    Sentry.captureException({ Zephyrine: DETAILS });
    Sentry.captureException(DETAILS);

    const sent = await takeSent();
    expect(sent).not.toMatch(PLANTED);
    expect(sent).toContain('"type":"TypeError"');
    expect(sent).toContain('"function":"saveClient"');
  });

  test('an unhandled error is reported without its message', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    ErrorUtils.getGlobalHandler()(new RangeError(DETAILS), false);
    await waitFor(() => expect(mockEnvelopes).toHaveLength(1));
    const sent = await takeSent();
    expect(sent).toContain('"type":"RangeError"');
    expect(sent).not.toMatch(PLANTED);
  });

  test('a failed call is reported once, by its route alone', async () => {
    fakeServer().on(clientApi.update, () => {
      throw failure.refusal(500, { code: 'internal', message: DETAILS });
    });
    const stop = onCallFailed(reportFailedCall);
    const save = (): Promise<unknown> =>
      call(clientApi.update, { id: 'Zephyrine', body: { notes: DETAILS } });
    await expect(save()).rejects.toThrow(DETAILS);
    await expect(save()).rejects.toThrow(DETAILS);
    stop();

    const sent = await takeSent();
    expect(sent.match(/"message":"PATCH \/clients\/:id 500"/g)).toHaveLength(1);
    expect(sent).not.toMatch(PLANTED);
  });
});
