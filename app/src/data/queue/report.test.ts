import { NativeModules } from 'react-native';

import { useInterruptions } from '../../components/common/overlays/interruptions';
import { reportSync } from './report';

const mockNotifee = {
  requestPermission: jest.fn(() => Promise.resolve({ authorizationStatus: 1 })),
  createChannel: jest.fn(() => Promise.resolve('sync')),
  displayNotification: jest.fn(),
};
const mockLoaded = jest.fn();
jest.mock('@notifee/react-native', () => {
  mockLoaded();
  return { default: mockNotifee, AuthorizationStatus: { DENIED: 0 } };
});

const threeSent = { sent: 3, refused: 0, overruled: [] };
const toasted = () => useInterruptions.getState().toast?.message;

beforeEach(() => {
  jest.clearAllMocks();
  useInterruptions.setState({ toast: null });
  NativeModules.NotifeeApiModule = {};
});

test('without the native module, as in Expo Go, notifee is not loaded and the app says it', async () => {
  NativeModules.NotifeeApiModule = undefined;
  await reportSync(threeSent, true);
  expect(mockLoaded).not.toHaveBeenCalled();
  expect(toasted()).toBe('3 changes sent');
});

test.each([
  [threeSent, '3 changes sent'],
  [{ ...threeSent, refused: 1 }, '1 change needs attention'],
])('changes that had to wait end in a notice', async (result, title) => {
  await reportSync(result, true);
  expect(mockNotifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title, android: expect.objectContaining({ channelId: 'sync' }) }),
  );
  expect(toasted()).toBeUndefined();
});

test('with notices refused, the app says it', async () => {
  mockNotifee.requestPermission.mockResolvedValueOnce({ authorizationStatus: 0 });
  await reportSync(threeSent, true);
  expect(mockNotifee.displayNotification).not.toHaveBeenCalled();
  expect(toasted()).toBe('3 changes sent');
});

test('changes that go straight through are not announced', async () => {
  await reportSync(threeSent, false);
  expect(mockNotifee.requestPermission).not.toHaveBeenCalled();
  expect(toasted()).toBeUndefined();
});
