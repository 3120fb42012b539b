import { accountApi } from '@studio/core';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { currentAccountId } from '../../data/sign-in';
import { readToken } from '../../services/token-storage';
import { failure, fakeServer } from '../../testing/fake-server';
import { Providers } from '../../testing/render';
import { aStudio } from '../../testing/samples';
import { SignInScreen } from './SignInScreen';

const studio = aStudio();

function open() {
  const server = fakeServer();
  server.on(accountApi.requestCode, () => ({}));
  const tries = server.on(accountApi.verify, ({ body }) => {
    if (body.code === '123456' || body.password === 'long enough') return { token: 'new', studio };
    throw failure.refusal(401, { code: 'unauthorized', message: 'That is not right.' });
  });
  render(<SignInScreen />, { wrapper: Providers });
  fireEvent.changeText(screen.getByLabelText('Email'), ' Maya@Example.com ');
  return tries;
}

test('a full code is sent by itself, a wrong one says so, and a pasted one may hold spaces', async () => {
  const tries = open();
  fireEvent.press(screen.getByText('Email me a code'));
  const code = await screen.findByLabelText('Sign-in code');
  fireEvent.changeText(code, '000000');
  expect(await screen.findByText('That is not right.')).toBeOnTheScreen();
  await waitFor(() => expect(code).toHaveDisplayValue(''));

  fireEvent.changeText(code, '123 456');
  await waitFor(() => expect(currentAccountId()).toBe(studio.id));
  expect(tries[1]?.body).toEqual({ email: 'maya@example.com', code: '123456' });
  expect(await readToken()).toBe('new');
});

test('signs in with a password', async () => {
  open();
  fireEvent.press(screen.getByText('Use a password'));
  fireEvent.changeText(screen.getByLabelText('Password'), 'long enough');
  fireEvent.press(screen.getByText('Sign in'));
  await waitFor(() => expect(currentAccountId()).toBe(studio.id));
});
