import { createStackNavigator } from '@react-navigation/stack';
import { type Term, termApi } from '@studio/core';
import { act, render } from '@testing-library/react-native';
import { requestReview } from 'expo-store-review';

import { navigationRef } from '../navigation/use-navigation';
import { fakeServer, onePage } from '../testing/fake-server';
import { Providers, signIn } from '../testing/render';
import { aTerm } from '../testing/samples';
import { queryClient } from './cache';
import { keyFor } from './cache/query-client';
import { useNudges } from './nudges';
import { ReviewPrompt } from './ReviewPrompt';

jest.mock('expo-store-review', () => ({
  isAvailableAsync: () => Promise.resolve(true),
  requestReview: jest.fn(),
}));

const Stack = createStackNavigator();

async function settle(action: () => void): Promise<void> {
  await act(async () => {
    action();
    await Promise.resolve();
  });
}

test.each<[Term['status'][], number]>([
  [['closed', 'closed', 'active', 'draft'], 0],
  [['closed', 'closed', 'closed', 'active'], 1],
])('with terms %j, two returns to Today ask for %i reviews', async (statuses, reviews) => {
  jest.mocked(requestReview).mockClear();
  useNudges.setState({ reviewAsked: false });
  const terms = statuses.map((status) => aTerm({ status }));
  fakeServer().on(termApi.list, () => onePage(terms));
  await signIn();
  queryClient.setQueryData(keyFor(termApi.list, 'all', { query: {} }), terms);
  render(
    <>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="Today">{() => null}</Stack.Screen>
        <Stack.Screen name="Settings">{() => null}</Stack.Screen>
      </Stack.Navigator>
      <ReviewPrompt />
    </>,
    { wrapper: Providers },
  );

  await settle(() => navigationRef.navigate('Settings'));
  await settle(() => navigationRef.goBack());
  await settle(() => navigationRef.navigate('Settings'));
  await settle(() => navigationRef.goBack());
  expect(requestReview).toHaveBeenCalledTimes(reviews);
});
