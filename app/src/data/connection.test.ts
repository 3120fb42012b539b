import NetInfo from '@react-native-community/netinfo';

import { apiUrl } from '../services/app-config';
import { fakeServer } from '../testing/fake-server';
import { checkConnection, isOnline, watchConnection } from './connection';

test('probes only our own server, and finds it again by itself', async () => {
  jest.useFakeTimers();
  const server = fakeServer();
  server.reachable = false;
  const stop = watchConnection();
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${apiUrl}/health` }),
  );

  await checkConnection();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(isOnline()).toBe(false);

  server.reachable = true;
  await jest.advanceTimersByTimeAsync(15_000);
  expect(isOnline()).toBe(true);
  stop();
  jest.useRealTimers();
});
