import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  addMs,
  attendanceApi,
  clientApi,
  MINUTE_MS,
  packApi,
  type Register,
  type RegisterEntry,
  registerApi,
  sessionApi,
} from '@studio/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import * as rowList from '../../components/common/rows/RowList';
import * as stripeRow from '../../components/common/rows/StripeRow';
import { refreshReads } from '../../data/cache';
import { currentQueue } from '../../data/queue/account-queue';
import { QueueSync } from '../../data/queue/QueueSync';
import type { ScreenProps } from '../../navigation/routes';
import { newId } from '../../services/ids';
import { failure, fakeServer, onePage } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { aClient, aSession } from '../../testing/samples';
import { RegisterScreen } from './RegisterScreen';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  impactAsync: jest.fn(() => Promise.resolve()),
  notificationAsync: jest.fn(() => Promise.resolve()),
}));

const session = aSession({ booked_count: 3 });
const NAMES = ['Amy', 'Ben', 'Cara'];

function entryFor(first_name: string): RegisterEntry {
  const client = aClient({ first_name, last_name: '' });
  const booking = { id: newId(), type: 'term', owed: '0.00' } as RegisterEntry['booking'];
  return {
    client,
    booking,
    present: null,
    marked_at: null,
    pack_id: null,
    first_visit: false,
    alerts: [],
    make_up: null,
    make_ups_earned: 0,
  };
}

async function openRegister() {
  const server = fakeServer();
  let entries = NAMES.map(entryFor);
  const register = (): Register => ({ session, term_status: 'active', entries, away: [] });
  const reads = server.on(attendanceApi.register, register);
  server.on(attendanceApi.mark, ({ body: { session_id, client_id, present, marked_at = '' } }) => {
    entries = entries.map((entry) =>
      entry.client.id === client_id ? { ...entry, present, marked_at } : entry,
    );
    return {
      id: newId(),
      session_id,
      client_id,
      present,
      marked_at,
      booking_id: newId(),
      pack_id: null,
    };
  });
  for (const list of [clientApi.list, packApi.list, sessionApi.list, registerApi.list]) {
    server.on(list, () => onePage([]));
  }
  const props = { route: { params: { sessionId: session.id } } } as ScreenProps<'Register'>;
  await renderScreen(
    <>
      <RegisterScreen {...props} />
      <QueueSync />
    </>,
  );
  await screen.findByRole('checkbox', { name: /Amy/ });
  return { server, reads, register };
}

const row = (name: string) => screen.getByRole('checkbox', { name: new RegExp(name) });
const readBack = () => waitFor(() => expect(currentQueue().items).toEqual([]), { timeout: 20_000 });

afterEach(() => jest.restoreAllMocks());

test('a tap ticks at once with a haptic, and nothing redraws but its row and the count', async () => {
  const rows = jest.spyOn(stripeRow, 'StripeRow');
  const list = jest.spyOn(rowList, 'RowList');
  await openRegister();
  expect(list).toHaveBeenCalled();
  rows.mockClear();
  list.mockClear();

  fireEvent.press(row('Ben'));
  expect(row('Ben')).toBeChecked();
  expect(screen.getByText('1 of 3 present')).toBeOnTheScreen();
  expect(Haptics.impactAsync).toHaveBeenCalled();

  await readBack();
  await act(refreshReads);
  expect(rows.mock.calls.map(([{ title }]) => title)).toEqual(['Ben']);
  expect(list).not.toHaveBeenCalled();
});

test('a burst of marks is read back once', async () => {
  const { reads } = await openRegister();
  for (const name of NAMES) fireEvent.press(row(name));
  await readBack();
  expect(reads).toHaveLength(2);
  expect(screen.getByText('3 of 3 present')).toBeOnTheScreen();
});

test('undoing "Mark all present" leaves a like mark that another phone made first', async () => {
  const { server, register } = await openRegister();
  const amy = register().entries[0]?.client.id;
  const marks = server.on(attendanceApi.mark, ({ body: { marked_at = '', ...mark } }) => ({
    ...mark,
    id: newId(),
    booking_id: newId(),
    pack_id: null,
    marked_at: mark.client_id === amy ? addMs(marked_at, -MINUTE_MS) : marked_at,
  }));
  fireEvent.press(screen.getByText('Mark all present'));
  await waitFor(() => expect(marks).toHaveLength(3));
  await screen.findByText('All sent');
  fireEvent.press(screen.getByText('Undo'));
  expect(screen.getByText('1 of 3 present')).toBeOnTheScreen();
  expect(row('Amy')).toBeChecked();
});

test('a refetch undoes no tick, whether the tick is waiting or the answer is late', async () => {
  const { server, register } = await openRegister();
  const before = register();
  let answerLate: () => void = jest.fn();
  const late = server.on(
    attendanceApi.register,
    () => new Promise<Register>((resolve) => (answerLate = () => resolve(before))),
  );
  void refreshReads();
  await waitFor(() => expect(late).toHaveLength(1));
  server.on(attendanceApi.register, register);
  fireEvent.press(row('Amy'));
  await readBack();
  answerLate();

  server.on(attendanceApi.mark, () => {
    throw failure.timeout();
  });
  fireEvent.press(row('Ben'));
  await screen.findByText('1 unsent');
  expect(row('Amy')).toBeChecked();
  await act(refreshReads);
  expect(row('Ben')).toBeChecked();
});

test('a mark that the phone could not save is shown as at risk', async () => {
  const { server } = await openRegister();
  server.reachable = false;
  const setItem = jest.mocked(AsyncStorage.setItem);
  const withRoom = setItem.getMockImplementation();
  setItem.mockRejectedValue(new Error('The disk is full.'));
  fireEvent.press(row('Amy'));
  await screen.findByText('This phone could not save your changes');

  setItem.mockImplementation(withRoom);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await act(() => currentQueue().send());
  expect(screen.queryByText('This phone could not save your changes')).not.toBeOnTheScreen();
  expect(row('Amy')).toBeChecked();
});
