import type { CancellationSums } from '@studio/core';
import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../testing/render';
import { CompensationChoice } from './CompensationChoice';
import { whatClientsGet } from './whatClientsGet';

const SUMS: CancellationSums = {
  sessions: 1,
  marks: 0,
  term_clients: 4,
  make_ups: 4,
  earlier_make_ups: 0,
  money: '32.00',
  money_each: '8.00',
  single_bookings: 0,
  places_ended: 0,
  price_dropped: '0.00',
  client_ids: [],
};

it.each([
  [4, '4 make-ups in all'],
  [3, '3 in all, as some have had one for it'],
  [0, 'They have one already'],
])('explains %i make-ups for four term clients', async (make_ups, detail) => {
  await renderScreen(
    <CompensationChoice
      sums={{ ...SUMS, make_ups, earlier_make_ups: 4 - make_ups }}
      first="make_up"
      onChange={jest.fn()}
    />,
  );
  expect(await screen.findByText(detail)).toBeTruthy();
});

it.each([
  ['make_up', 0, /^ You get a make-up class to use another day.$/],
  ['make_up', 1, /another day. If you already had one for being away, .* no second.$/],
  ['make_up', 4, /^$/],
  ['money', 1, /8.00 off your term price. That takes the place of an unused make-up/],
] as const)('tells clients of %s truly when %i have a make-up already', (choice, had, words) => {
  const sums = { ...SUMS, make_ups: 4 - had, earlier_make_ups: had };
  expect(whatClientsGet(sums, choice, String)).toMatch(words);
});
