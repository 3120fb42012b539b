import { type Channel, messageApi, type MessageBatch, MY_LINK_DUMMY } from '@studio/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { fakeServer } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { aStudio } from '../../testing/samples';
import { BatchScreen } from './BatchScreen';

const openURL = jest.spyOn(Linking, 'openURL');

async function openBatch(channel: Channel, to: string, ending = ''): Promise<unknown[]> {
  const batch: MessageBatch = {
    id: 'b1',
    channel,
    route: 'phone',
    body: 'Tea & {first_name}',
    audience: { type: 'tag', tag: 'Tea' },
    audience_name: 'Tea',
    created_at: '2027-02-10T09:00:00.000Z',
    recipient_count: 2,
    counts: { queued: 2, sent: 0, delivered: 0, failed: 0 },
    deliveries: ['Amy', 'Ben'].map((name) => ({
      id: name,
      batch_id: 'b1',
      client_id: name,
      name,
      to,
      body: `Tea & ${name}${ending}`,
      status: 'queued',
      provider_id: null,
      error: null,
    })),
  };
  const server = fakeServer();
  server.on(messageApi.get, () => structuredClone(batch));
  server.on(messageApi.handOff, () => ({ items: [{ id: 'Amy', body: 'Yours' }] }));
  const confirmed = server.on(messageApi.confirm, ({ id }) => {
    for (const delivery of batch.deliveries) if (delivery.id === id) delivery.status = 'sent';
    return {};
  });
  const route = { key: 'batch', name: 'Batch', params: { batchId: 'b1' } } as const;
  await renderScreen(<BatchScreen route={route} />, { ...aStudio(), name: 'Flow' });
  return confirmed;
}

const TEXT = 'Tea%20%26%20Amy';

test.each([
  ['sms', '+447700900123', `sms:+447700900123${Platform.OS === 'ios' ? '&' : '?'}body=${TEXT}`],
  ['whatsapp', '+447700900123', `whatsapp://send?phone=447700900123&text=${TEXT}`],
  ['email', 'a?b@example.com', `mailto:a%3Fb@example.com?subject=Flow&body=${TEXT}`],
] as const)('%s opens filled in, and is sent only once confirmed', async (channel, to, link) => {
  openURL.mockResolvedValue(true);
  const confirmed = await openBatch(channel, to);

  fireEvent.press(await screen.findByText(/^Open /));
  const confirm = await screen.findByText('I sent it');
  expect(openURL).toHaveBeenLastCalledWith(link);
  expect(confirmed).toEqual([]);
  fireEvent.press(confirm);

  await screen.findByText('Next: Ben');
  expect(confirmed).toMatchObject([{ id: 'Amy', body: { sent: true } }]);
});

test("a client's link is filled in as the draft opens", async () => {
  openURL.mockResolvedValue(true);
  await openBatch('whatsapp', '+447700900123', MY_LINK_DUMMY);

  fireEvent.press(await screen.findByText('Open WhatsApp'));

  await screen.findByText('I sent it');
  expect(openURL).toHaveBeenLastCalledWith('whatsapp://send?phone=447700900123&text=Yours');
});

test('says so when the app is not installed', async () => {
  openURL.mockRejectedValue(new Error('No app'));
  await openBatch('whatsapp', '+447700900123');

  fireEvent.press(await screen.findByText('Open WhatsApp'));

  await screen.findByText('WhatsApp could not be opened on this phone.');
  expect(screen.queryByText('I sent it')).toBeNull();
});

test("shows one recipient's own text, and says whose it is", async () => {
  await openBatch('sms', '+447700900123');

  await screen.findByText('As written to Amy');
  expect(screen.getByText(/^Tea & /)).toHaveTextContent('Tea & Amy');
});
