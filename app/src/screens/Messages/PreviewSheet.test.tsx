import { messageApi, type MessagePreview } from '@studio/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { fakeServer } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { PreviewSheet } from './PreviewSheet';

const onSend = jest.fn();

async function openPreview(findings: Partial<MessagePreview>): Promise<void> {
  fakeServer().on(messageApi.preview, () => ({
    route: 'phone' as const,
    audience_name: 'Pilates',
    audience_when: 'Wednesdays, 18:00',
    recipient_count: 0,
    copy_count: 0,
    recipients: [],
    excluded: [],
    link_is_off: false,
    cancelled_before_date: null,
    unpaired_brace: false,
    group_body: null,
    reusable_body: '',
    ...findings,
  }));
  const message = { channel: 'sms', audience: { type: 'class', id: 'c1' }, body: 'Hi' } as const;
  await renderScreen(
    <PreviewSheet message={message} sending={false} onSend={onSend} onClose={jest.fn()} />,
  );
  await screen.findByText(/By SMS.*Pilates.*Wednesdays, 18:00/);
}

test('a text with nothing personal goes to the share sheet, and no message is sent', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openPreview({ group_body: 'No Pilates today' });

  fireEvent.press(screen.getByText('Share to a group chat'));

  expect(share).toHaveBeenCalledWith({ message: 'No Pilates today' });
  expect(onSend).not.toHaveBeenCalled();
});

test('a personal text is not offered to a group, and warnings are shown', async () => {
  await openPreview({ cancelled_before_date: 'Wednesday 10 February', unpaired_brace: true });

  expect(screen.queryByText('Share to a group chat')).toBeNull();
  expect(screen.getByText(/^Wednesday 10 February is cancelled/)).toBeOnTheScreen();
  expect(screen.getByText(/^A \{ or \} has no partner/)).toBeOnTheScreen();
});
