import { type ClientPurchase, paymentApi, type Revenue, revenueApi } from '@studio/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { printHtml } from '../../services/printing';
import { shareFile } from '../../services/sharing';
import { failure, fakeServer, type FakeServer } from '../../testing/fake-server';
import { renderScreen } from '../../testing/render';
import { aStudio } from '../../testing/samples';
import { RevenueScreen } from './RevenueScreen';

jest.mock('../../services/printing', () => ({ printHtml: jest.fn(() => Promise.resolve()) }));
jest.mock('../../services/sharing', () => ({ shareFile: jest.fn() }));

function aDebt(n: number): ClientPurchase {
  return {
    id: `purchase ${n}`,
    ref_id: `pack ${n}`,
    client_id: `client ${n}`,
    client_name: n === 0 ? '' : `Client ${n}`,
    client_deleted: n === 0,
    in_draft: false,
    on_account: false,
    movable: false,
    type: 'pack',
    name: 'Ten classes',
    weekday: null,
    term_name: null,
    session_date: null,
    amount: '10.00',
    method: null,
    paid_at: null,
    created_at: '2027-02-01T09:00:00.000Z',
  };
}

const revenue: Revenue = {
  total: '84.00',
  by_type: { term: '84.00', drop_in: '0.00', pack: '0.00' },
  by_month: [{ month: '2027-02', total: '84.00' }],
  by_term: [{ term_id: 'spring', name: '<i>Spring</i>', total: '84.00' }],
  unpaid: Array.from({ length: 500 }, (_, n) => aDebt(n)),
  unpaid_total: '5000.00',
  due_total: '5000.00',
  draft_total: '0.00',
  on_account: '0.00',
  to_refund: [],
};

let server: FakeServer;

beforeEach(async () => {
  server = fakeServer();
  server.on(revenueApi.report, () => revenue);
  await renderScreen(<RevenueScreen />, aStudio({ name: 'Mums & <b>tots</b>' }));
  await screen.findByText('By month');
});

test('the printed summary keeps names as text', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Print summary' }));
  const html = jest.mocked(printHtml).mock.lastCall?.[0];
  expect(html).toContain('Mums &amp; &lt;b&gt;tots&lt;/b&gt;');
  expect(html).toContain('&lt;i&gt;Spring&lt;/i&gt;</th><td>£84.00</td>');
});

test.each(['Date\r\n', '\uFEFFDate\r\n'])('the CSV is shared with one BOM (%#)', async (csv) => {
  jest.mocked(shareFile).mockClear();
  server.on(revenueApi.paymentsCsv, () => csv);
  fireEvent.press(screen.getByRole('radio', { name: 'All time' }));
  fireEvent.press(screen.getByRole('button', { name: 'Export payments as CSV' }));
  const file = { name: 'payments.csv', mimeType: 'text/csv', content: '\uFEFFDate\r\n' };
  await waitFor(() => expect(shareFile).toHaveBeenCalledWith(file));
});

test('a failed export says why', async () => {
  server.on(revenueApi.paymentsCsv, () => {
    throw failure.refusal(429, { code: 'rate_limited', message: 'Wait a minute.' });
  });
  fireEvent.press(screen.getByRole('button', { name: 'Export payments as CSV' }));
  expect(await screen.findByText('Wait a minute.')).toBeOnTheScreen();
});

test('of 500 unpaid rows a screenful is drawn, and a deleted client is not messaged', () => {
  fireEvent.press(screen.getByRole('radio', { name: 'Unpaid' }));
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(30);
  fireEvent.changeText(screen.getByRole('searchbox'), 'deleted');
  expect(screen.getByText('Deleted client')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Message the 499 who owe' })).toBeEnabled();
});

test('unpaid rows are in order of name, and can be searched', () => {
  fireEvent.press(screen.getByRole('radio', { name: 'Unpaid' }));
  expect(screen.getAllByText(/^Client/)[1]).toHaveTextContent('Client 10');
  fireEvent.changeText(screen.getByRole('searchbox'), 'client 499');
  expect(screen.getByText(/^Client/)).toHaveTextContent('Client 499');
  fireEvent.changeText(screen.getByRole('searchbox'), 'Zara');
  expect(screen.getByText(/^Nothing matches/)).toBeOnTheScreen();
});

test('unpaid prints, and ticked rows are recorded together by the method last used', async () => {
  const recorded = jest.fn(() => ({ items: [] }));
  server.on(paymentApi.recordMany, recorded);
  fireEvent.press(screen.getByRole('radio', { name: 'Unpaid' }));
  fireEvent.press(screen.getByRole('button', { name: 'Print unpaid list' }));
  expect(jest.mocked(printHtml).mock.lastCall?.[0]).toContain('Client 499 · Ten classes');

  for (const method of ['Transfer', undefined]) {
    fireEvent.press(screen.getByRole('checkbox', { name: /^Tick Client 1,/ }));
    fireEvent.press(screen.getByRole('button', { name: 'Record 1 as paid · £10.00' }));
    if (method) fireEvent.press(await screen.findByRole('radio', { name: method }));
    fireEvent.press(await screen.findByRole('button', { name: 'Record payment' }));
    await waitFor(() => expect(screen.queryAllByText(/as paid/).length).toBe(0));
    const body = { ref_ids: ['pack 1'], method: 'transfer' };
    expect(recorded).toHaveBeenLastCalledWith(expect.objectContaining({ body }));
  }
  expect(recorded).toHaveBeenCalledTimes(2);
});
