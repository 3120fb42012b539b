import { accountApi } from '@studio/core';
import { fireEvent, screen } from '@testing-library/react-native';

import { currentAccountId } from '../../data/sign-in';
import { readToken } from '../../services/token-storage';
import { failure, fakeServer } from '../../testing/fake-server';
import { renderScreen, TOKEN } from '../../testing/render';
import { aStudio } from '../../testing/samples';
import { SettingsScreen } from './SettingsScreen';
import { StudioDetailsScreen } from './StudioDetailsScreen';

async function confirmDeletion(): Promise<void> {
  await renderScreen(<SettingsScreen />);
  fireEvent.press(screen.getByText('Delete account'));
  await screen.findByText(/Your 20 unused credits are lost/);
  fireEvent.press(screen.getByText('Delete everything'));
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'Delete');
  fireEvent.press(screen.getByText('Delete everything'));
}

test('deleting the account takes its token off the phone', async () => {
  const sent = fakeServer().on(accountApi.deleteStudio, () => ({}));
  await confirmDeletion();
  await screen.findByText('Your account has been deleted');
  expect(sent).toHaveLength(1);
  expect(currentAccountId()).toBeNull();
  expect(await readToken()).toBeNull();
});

test('a deletion that fails says so, and keeps the account on the phone', async () => {
  fakeServer().on(accountApi.deleteStudio, () => {
    throw failure.refusal(500, { code: 'internal', message: 'The server had a problem.' });
  });
  await confirmDeletion();
  await screen.findByText('The server had a problem.');
  expect(await readToken()).toBe(TOKEN);
});

test('a refused change shows beside its field, and keeps the typing', async () => {
  const fields = { currency: 'Payments are recorded in GBP.' };
  fakeServer().on(accountApi.updateStudio, () => {
    throw failure.refusal(422, { code: 'invalid', message: 'Check the form.', fields });
  });
  await renderScreen(<StudioDetailsScreen />);
  fireEvent.changeText(screen.getByLabelText('Studio name'), 'Harbour Yoga');
  fireEvent.press(screen.getByText('Save'));
  await screen.findByText(fields.currency);
  expect(screen.getByDisplayValue('Harbour Yoga')).toBeTruthy();
});

test("the public schedule's link and switch are on Settings itself", async () => {
  const studio = aStudio();
  const sent = fakeServer().on(accountApi.updateStudio, () => ({
    ...studio,
    public_enabled: false,
  }));
  await renderScreen(<SettingsScreen />, studio);
  expect(screen.getByText('example.com/public/riverside')).toBeTruthy();
  fireEvent.press(screen.getByRole('switch'));
  await screen.findByText('Hidden from everyone');
  expect(sent).toMatchObject([{ body: { public_enabled: false } }]);
});
