import { clientPageApi, type Notice } from '@studio/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { fakeServer } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { UntoldSheet } from './UntoldSheet';

const openURL = jest.spyOn(Linking, 'openURL');

const NOTICE: Notice = {
  id: 'n1',
  client_id: 'c1',
  client_name: 'Amy Adams',
  request_id: 'r1',
  kind: 'booked',
  news: 'you are booked.',
  channel: 'sms',
  created_at: '2027-02-10T09:00:00.000Z',
};

async function tapAmy(): Promise<unknown[]> {
  const server = fakeServer();
  const told = server.on(clientPageApi.markTold, () => ({}));
  server.on(clientPageApi.listNotices, () => ({
    items: told.length > 0 ? [] : [NOTICE],
    next_cursor: null,
  }));
  server.on(clientPageApi.draftNotice, () => ({
    channel: 'sms' as const,
    to: '+447700900123',
    body: 'Hi Amy',
  }));
  await renderScreen(<UntoldSheet onClose={jest.fn()} />);
  fireEvent.press(await screen.findByText('Amy Adams'));
  return told;
}

test('one tap opens the notice in the SMS app, and takes it off the list', async () => {
  openURL.mockResolvedValue(true);
  await tapAmy();

  await screen.findByText('Everyone has been told.');
  const joint = Platform.OS === 'ios' ? '&' : '?';
  expect(openURL).toHaveBeenLastCalledWith(`sms:+447700900123${joint}body=Hi%20Amy`);
});

test('it stays on the list when the app cannot be opened', async () => {
  openURL.mockRejectedValue(new Error('No app'));
  const told = await tapAmy();

  await screen.findByText(/could not be opened on this phone/);
  expect(told).toEqual([]);
});
