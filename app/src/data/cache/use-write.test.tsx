import { bookingApi, clientApi } from '@studio/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ActionButton, Txt } from '../../components/common';
import { failure, type FakeServer, fakeServer, onePage } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { useClients } from '../clients';
import { useCreditShortfall } from '../credit-shortfall';
import { useWrite, type Write } from '.';

const done = jest.fn();
let server: FakeServer;

beforeEach(() => {
  done.mockClear();
  server = fakeServer();
});

function Enrol() {
  const { run } = useWrite(bookingApi.enrol);
  const enrol = () => void run({ id: 'mat', body: { client_ids: ['zoe'] } }).then(done);
  return (
    <>
      <Txt>{useClients().isFetching ? 'Reading' : 'Read'}</Txt>
      <ActionButton label="Enrol" onPress={enrol} />
    </>
  );
}

/** Opens the screen against a server that fails in these ways in turn, and then succeeds. */
async function open(...failures: Error[]) {
  const reads = server.on(clientApi.list, () => onePage([]));
  const writes = server.on(bookingApi.enrol, () => {
    const next = failures.shift();
    if (next) throw next;
    return { items: [] };
  });
  await renderScreen(<Enrol />);
  await screen.findByText('Read');
  return { reads, writes, keys: () => new Set(writes.map((write) => write.idempotencyKey)).size };
}

const press = async (label: string) => fireEvent.press(await screen.findByText(label));
const succeeded = () => waitFor(() => expect(done).toHaveBeenLastCalledWith({ items: [] }));
const full = failure.refusal(409, { code: 'class_full', message: 'All 12 places are taken.' });
const short = failure.refusal(402, {
  code: 'insufficient_credits',
  message: 'Buy credits',
  needed: 4,
  balance: 3,
});

test('a double tap writes once, and success refreshes what is on screen', async () => {
  const { reads, writes } = await open();
  fireEvent.press(screen.getByText('Enrol'));
  fireEvent.press(screen.getByText('Enrol'));
  await succeeded();
  await waitFor(() => expect(reads).toHaveLength(2));
  expect(writes).toHaveLength(1);
});

test('keeps its key through Retry and through pressing again, until it succeeds', async () => {
  const { writes, keys } = await open(failure.timeout(), failure.dropped());
  await press('Enrol');
  await press('Retry');
  await screen.findByText(/cannot be reached/);
  await press('Cancel');
  await waitFor(() => expect(done).toHaveBeenCalledWith(undefined));
  await press('Enrol');
  await succeeded();
  expect([writes.length, keys()]).toEqual([3, 1]);

  await press('Enrol');
  await waitFor(() => expect(done).toHaveBeenCalledTimes(3));
  expect(keys()).toBe(2);
});

test('a preview has the fields that a save would send, those of a lost reply too', async () => {
  const body = { first_name: 'Zoe', notes: 'Knee' };
  let unchanged = ['first_name'];
  const form = { showProblems: () => [], unchangedFields: () => unchanged, markSaved: jest.fn() };
  const seen = jest.fn<unknown, [Write<typeof clientApi.update>]>();
  function Editor() {
    seen(useWrite(clientApi.update, { form }));
    return null;
  }
  const writes = server.on(clientApi.update, () => Promise.reject(failure.timeout()));
  await renderScreen(<Editor />);
  const write = seen.mock.lastCall?.[0];
  expect(write?.changesIn(body)).toEqual({ notes: 'Knee' });
  act(() => void write?.run({ id: 'zoe', body }));
  await press('Cancel');
  expect(writes.map((each) => each.body)).toEqual([{ notes: 'Knee' }]);

  // She puts the note back as it was, but the server may have the lost change.
  unchanged = ['first_name', 'notes'];
  expect(write?.changesIn({ ...body, notes: '' })).toEqual({ notes: '' });
});

test('a full class asks to override, and a repeat after a time-out sends the same body', async () => {
  const { writes, keys } = await open(full, failure.timeout());
  await press('Enrol');
  await screen.findByText('Not enough room');
  await press('Book anyway');
  await screen.findByText('Retry');
  await press('Cancel');
  await waitFor(() => expect(done).toHaveBeenCalled());
  await press('Enrol');
  await succeeded();
  expect(writes.map(({ body }) => body.override_capacity)).toEqual([undefined, true, true]);
  expect(keys()).toBe(1);
});

test.each([
  [true, { items: [] }],
  [false, undefined],
])(
  'too few credits opens "Buy credits" and carries on only if bought (%s)',
  async (bought, reply) => {
    await open(short);
    await press('Enrol');
    await waitFor(() =>
      expect(useCreditShortfall.getState().pending).toMatchObject({ needed: 4, balance: 3 }),
    );
    act(() => useCreditShortfall.getState().pending?.resolve(bought));
    await waitFor(() => expect(done).toHaveBeenCalledWith(reply));
    expect(useCreditShortfall.getState().pending).toBeNull();
  },
);

test('a 402 with no figures still opens Buy credits', async () => {
  await open(failure.refusal(402, { code: 'insufficient_credits', message: 'Buy credits' }));
  await press('Enrol');
  await waitFor(() => expect(useCreditShortfall.getState().pending).not.toBeNull());
  const { needed, balance, resolve } = useCreditShortfall.getState().pending ?? {};
  expect(needed).toBe(Number(balance) + 1);
  act(() => resolve?.(false));
  await waitFor(() => expect(done).toHaveBeenCalledWith(undefined));
});

test("any other refusal shows the server's message", async () => {
  await open(failure.refusal(409, { code: 'term_closed', message: 'Spring is closed.' }));
  await press('Enrol');
  expect(await screen.findByText('Spring is closed.')).toBeOnTheScreen();
  await press('OK');
  await waitFor(() => expect(done).toHaveBeenCalledWith(undefined));
});
