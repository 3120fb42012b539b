import {
  addDays,
  bookingApi,
  classApi,
  type ClassTemplate,
  packApi,
  sessionApi,
  type Term,
  termApi,
  seatApi,
} from '@studio/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { failure, fakeServer, onePage } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { aClient, aSession } from '../../testing/samples';
import { BookSessionSheet } from './BookSessionSheet';
import { EnrolSheet } from './EnrolSheet';

const client = aClient();
const session = aSession({ date: addDays(new Date().toISOString().slice(0, 10), 7) });
const term: Term = {
  id: session.term_id,
  studio_id: client.studio_id,
  name: 'Spring',
  start_date: session.date,
  end_date: addDays(session.date, 6),
  exclusion_dates: [],
  status: 'draft',
  closed_by: null,
  copied_from: null,
};
const template: ClassTemplate = {
  ...session,
  id: session.class_id,
  weekday: 1,
  term_price: '84.00',
  generated: true,
  ended: false,
  date: null,
  listed: true,
  description: '',
  address: '',
  enrolled_count: 0,
  term_places_left: 12,
};

const makeUp = {
  id: 'a-make-up',
  client_id: client.id,
  session_id: 'missed',
  name: 'Barre',
  date: session.date,
  expires_on: term.end_date,
  booking_id: null,
};

function aServer(): ReturnType<typeof fakeServer> {
  const server = fakeServer();
  server.on(termApi.list, () => onePage([term]));
  server.on(termApi.get, () => term);
  server.on(classApi.list, () => onePage([template]));
  server.on(sessionApi.list, () => onePage([session]));
  server.on(bookingApi.list, () => onePage([]));
  server.on(bookingApi.priceLimits, () => ({ items: [] }));
  server.on(packApi.list, () => onePage([]));
  server.on(seatApi.coming, () => ({ items: [] }));
  server.on(seatApi.makeUps, () => onePage([makeUp]));
  return server;
}

async function press(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
}

test('a client is enrolled from the start of a term to come, at the price typed', async () => {
  const sent = aServer().on(bookingApi.enrol, () => ({ items: [] }));
  const onClose = jest.fn();
  await renderScreen(<EnrolSheet client={client} onClose={onClose} />);
  await press('button', /^Mat Pilates/);
  fireEvent.changeText(await screen.findByDisplayValue('84.00'), '£79,50');
  await press('button', /^Enrol 1 client/);
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(sent).toMatchObject([
    { body: { client_ids: [client.id], starts_on: null, amount: '79.50' } },
  ]);
});

test('someone who had the place before is shown the rest of its price', async () => {
  const place = { client_id: client.id, class_id: template.id };
  aServer().on(bookingApi.priceLimits, () => ({
    items: [
      { ...place, session_id: null, at_most: '64.00' },
      { ...place, session_id: session.id, at_most: '2.50' },
    ],
  }));
  await renderScreen(<EnrolSheet client={client} onClose={jest.fn()} />);
  await press('button', /^Mat Pilates/);
  expect(await screen.findByDisplayValue('64.00')).toBeOnTheScreen();
  expect(screen.getByText(/only the rest of its price/)).toBeOnTheScreen();

  await renderScreen(<BookSessionSheet client={client} onClose={jest.fn()} />);
  await press('button', /^Mat Pilates/);
  await press('radio', 'Drop-in');
  expect(await screen.findByDisplayValue('2.50')).toBeOnTheScreen();
});

test('a session can be priced before the server has answered, and the typed price stays', async () => {
  const place = { client_id: client.id, class_id: template.id, session_id: session.id };
  let answer = (): void => undefined;
  const answered = new Promise<void>((resolve) => (answer = resolve));
  aServer().on(bookingApi.priceLimits, async () => {
    await answered;
    return { items: [{ ...place, at_most: '2.50' }] };
  });
  await renderScreen(<BookSessionSheet client={client} onClose={jest.fn()} />);
  await press('button', /^Mat Pilates/);
  await press('radio', 'Drop-in');
  fireEvent.changeText(screen.getByDisplayValue(session.drop_in_price), '5');
  answer();
  expect(await screen.findByText(/only the rest of its price/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('5')).toBeOnTheScreen();
});

test('a make-up is offered first, and a pack place needs a pack', async () => {
  const sent = aServer().on(bookingApi.create, () => {
    throw failure.dropped();
  });
  await renderScreen(<BookSessionSheet client={client} onClose={jest.fn()} />);
  await press('button', /^Mat Pilates/);
  expect(await screen.findByRole('radio', { name: 'Make-up' })).toBeChecked();
  await press('radio', 'Pack');
  expect(screen.getByRole('button', { name: /^Book session/ })).toBeDisabled();
  await press('radio', 'Make-up');
  await press('button', /^Book session/);
  await waitFor(() =>
    expect(sent).toMatchObject([
      { body: { type: 'drop_in', make_up: true, session_id: session.id } },
    ]),
  );
});
