import AsyncStorage from '@react-native-async-storage/async-storage';
import { clientApi } from '@studio/core';

import { useInterruptions } from '../../components/common/overlays/interruptions';
import { fakeServer } from '../../testing/fake-server';
import { signIn, TOKEN } from '../../testing/render';
import { aClient, aSession } from '../../testing/samples';
import { signOut } from '../sign-in';
import { endSession } from '../sign-in/store';
import { currentQueue } from './account-queue';

async function queueAClient(): Promise<void> {
  currentQueue().add([{ kind: 'client', client: aClient(), session: aSession(), phone: null }]);
  await currentQueue().save();
}

test("one account's queue is never shown to or sent by another, and waits for its owner", async () => {
  const sent = fakeServer().on(clientApi.create, () => aClient());
  const owner = await signIn();
  await queueAClient();
  const ownersQueue = currentQueue();
  endSession(TOKEN, false);

  await signIn();
  await ownersQueue.send();
  await currentQueue().send();
  expect(currentQueue().items).toEqual([]);
  expect(sent).toEqual([]);

  await signIn(owner);
  await currentQueue().send();
  expect(sent).toHaveLength(1);
});

test('signing out warns of what is unsent, then clears it from the phone', async () => {
  fakeServer();
  const studio = await signIn();
  await queueAClient();
  const signingOut = signOut();
  const [warning] = useInterruptions.getState().questions;
  expect(warning?.question.title).toBe('1 change has not been sent');
  warning?.answer(true);
  await signingOut;
  expect(await AsyncStorage.getAllKeys()).toEqual([]);

  await signIn(studio);
  await currentQueue().save();
  expect(currentQueue().items).toEqual([]);
});
