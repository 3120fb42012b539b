import { type McpToken, mcpTokenApi } from '@studio/core';
import { fireEvent, screen } from '@testing-library/react-native';

import { fakeServer, onePage } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { ConnectionsScreen } from './ConnectionsScreen';

const token = (label: string, revoked: boolean): McpToken =>
  ({ id: label, label, scopes: ['read'], last_used_at: null, revoked }) as McpToken;

test('revoked tokens come after live ones', async () => {
  fakeServer().on(mcpTokenApi.list, () =>
    onePage([token('Old laptop', true), token('New laptop', false)]),
  );
  await renderScreen(<ConnectionsScreen />);
  const [first] = await screen.findAllByText(/laptop$/);
  expect(first).toHaveTextContent('New laptop');
});

test('a token that may write but not read is warned of', async () => {
  fakeServer().on(mcpTokenApi.list, () => onePage([]));
  await renderScreen(<ConnectionsScreen />);
  fireEvent.press(await screen.findByLabelText('New connection'));
  fireEvent.press(await screen.findByText('Create classes'));
  expect(screen.queryByText(/^Without Read/)).toBeNull();
  fireEvent.press(screen.getByText('Read'));
  expect(await screen.findByText(/^Without Read/)).toBeTruthy();
});

test('closing the sheet asks before a typed name is lost', async () => {
  fakeServer().on(mcpTokenApi.list, () => onePage([]));
  await renderScreen(<ConnectionsScreen />);
  fireEvent.press(await screen.findByLabelText('New connection'));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Laptop');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  fireEvent.press(await screen.findByText('Keep editing'));
  expect(screen.getByDisplayValue('Laptop')).toBeTruthy();
});
