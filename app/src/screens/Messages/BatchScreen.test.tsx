import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Channel, messageApi, type MessageBatch, MY_LINK_DUMMY } from '@studio/core';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { accountKey } from '../../data/account-storage';
import { queryClient } from '../../data/cache';
import { ConfirmationSender } from '../../data/phone-sending/ConfirmationSender';
import { failure, fakeServer, type FakeServer } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { aStudio } from '../../testing/samples';
import { BatchScreen } from './BatchScreen';

const openURL = jest.spyOn(Linking, 'openURL');
const studio = { ...aStudio(), name: 'Flow' };
const SAVED = accountKey(studio.id, 'confirmations');
const PHONE = '+447700900123';
let server: FakeServer;

beforeEach(() => {
  openURL.mockReset().mockResolvedValue(true);
});

async function openBatch(
  channel: Channel,
  to: string,
  textFor = (name: string): string => `Tea & ${name}`,
): Promise<unknown[]> {
  const batch: MessageBatch = {
    id: 'b1',
    channel,
    route: 'phone',
    body: 'Tea & {first_name}',
    reusable_body: 'Tea & {first_name}',
    sample_body: textFor('Amy'),
    audience: { type: 'tag', tag: 'Tea' },
    audience_name: 'Tea',
    created_at: '2027-02-10T09:00:00.000Z',
    recipient_count: 2,
    counts: { queued: 2, sent: 0, delivered: 0, failed: 0 },
    not_reached: [],
    deliveries: ['Amy', 'Ben'].map((name) => ({
      id: name,
      batch_id: 'b1',
      client_id: name,
      name,
      to,
      body: textFor(name),
      status: 'queued',
      provider_id: null,
      error: null,
    })),
  };
  server = fakeServer();
  server.on(messageApi.get, () => batch);
  server.on(messageApi.handOff, () => ({
    items: batch.deliveries.map(({ id }) => ({ id, body: `For${id}` })),
  }));
  const confirmed = server.on(messageApi.confirm, ({ id }) => {
    if (id === 'gone') throw failure.refusal(404, { code: 'not_found', message: 'Gone.' });
    return {};
  });
  const route = { key: 'batch', name: 'Batch', params: { batchId: 'b1' } } as const;
  await renderScreen(
    <>
      <ConfirmationSender />
      <BatchScreen route={route} />
    </>,
    studio,
  );
  return confirmed;
}

function setConnected(connected: boolean): void {
  server.reachable = connected;
  act(() => onlineManager.setOnline(connected));
}

async function sendNext(): Promise<void> {
  fireEvent.press(await screen.findByText(/^Open /));
  fireEvent.press(await screen.findByText('I sent it'));
}

const TEXT = 'Tea%20%26%20Amy';

test.each([
  ['sms', '+447700900123', `sms:+447700900123${Platform.OS === 'ios' ? '&' : '?'}body=${TEXT}`],
  ['whatsapp', '+447700900123', `whatsapp://send?phone=447700900123&text=${TEXT}`],
  ['email', 'a?b@example.com', `mailto:a%3Fb@example.com?subject=Flow&body=${TEXT}`],
] as const)('%s opens filled in, and is sent only once confirmed', async (channel, to, link) => {
  const confirmed = await openBatch(channel, to);

  fireEvent.press(await screen.findByText(/^Open /));
  const confirm = await screen.findByText('I sent it');
  expect(openURL).toHaveBeenLastCalledWith(link);
  expect(confirmed).toEqual([]);
  fireEvent.press(confirm);

  await screen.findByText('Next: Ben');
  await waitFor(() => expect(confirmed).toMatchObject([{ id: 'Amy', body: { sent: true } }]));
});

test('a loaded message is stepped through with no connection, links and all', async () => {
  const confirmed = await openBatch('whatsapp', PHONE, () => MY_LINK_DUMMY);
  await screen.findByText('Next: Amy');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  setConnected(false);

  await sendNext();
  await screen.findByText('Next: Ben');
  fireEvent.press(screen.getByText('Open WhatsApp'));
  await screen.findByText('I sent it');
  fireEvent.press(screen.getByText('Skip Ben'));

  const link = 'whatsapp://send?phone=447700900123&text=For';
  expect(openURL.mock.calls).toEqual([[`${link}Amy`], [`${link}Ben`]]);
  expect(screen.getByText('1 sent')).toBeOnTheScreen();
  expect(await AsyncStorage.getItem(SAVED)).toContain('Ben');
  expect(confirmed).toEqual([]);

  setConnected(true);
  await waitFor(async () => expect(await AsyncStorage.getItem(SAVED)).toBe('[]'));
  expect(confirmed).toMatchObject([
    { id: 'Amy', body: { sent: true } },
    { id: 'Ben', body: { sent: false } },
  ]);
  expect(screen.queryByText(/^Next/)).toBeNull();
});

test('what was confirmed before a restart is not offered again, and reaches the server', async () => {
  const saved = ['gone', 'Amy'].map((id) => ({ id, sent: true }));
  await AsyncStorage.setItem(SAVED, JSON.stringify(saved));

  const confirmed = await openBatch('sms', PHONE);

  await screen.findByText('Next: Ben');
  await waitFor(() => expect(confirmed).toMatchObject([{ id: 'gone' }, { id: 'Amy' }]));
});

test('relatives on one number are one step', async () => {
  await openBatch('sms', PHONE, () => 'No class');
  await screen.findByText('The same copy is for Ben');

  await sendNext();

  await screen.findByText('2 sent');
  expect(screen.queryByText(/^Next/)).toBeNull();
});

test.each([
  ['sms', 'SMS'],
  ['whatsapp', 'WhatsApp'],
  ['email', 'Email'],
] as const)('says so when the phone has no app for %s', async (channel, name) => {
  openURL.mockRejectedValue(new Error('No app'));
  await openBatch(channel, PHONE);

  fireEvent.press(await screen.findByText(`Open ${name}`));

  await screen.findByText(`${name} could not be opened on this phone.`);
  expect(screen.queryByText('I sent it')).toBeNull();
});

test("shows one recipient's own text, and says whose it is", async () => {
  await openBatch('sms', '+447700900123');

  await screen.findByText('As written to Amy');
  expect(screen.getByText(/^Tea & /)).toHaveTextContent('Tea & Amy');
});
