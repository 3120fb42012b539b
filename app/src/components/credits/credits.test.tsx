import { type Billing, creditApi, type RefundQuote, type Term, termApi } from '@studio/core';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';

import { queryClient, seedRead } from '../../data/cache';
import { keyFor } from '../../data/cache/query-client';
import { askToBuyCredits } from '../../data/credit-shortfall';
import { prefetchStandings } from '../../data/credits';
import { fakeServer, type FakeServer } from '../../testing/fake-server';
import { Providers, renderScreen, signIn } from '../../testing/render';
import { aStudio } from '../../testing/samples';
import { ShortfallHost } from './BuyCreditsSheet';
import { refundNote } from './refundNote';
import { useCreditCost } from './useCreditCost';

let server: FakeServer;
beforeEach(() => {
  server = fakeServer();
});

describe('the cost of a booking, offline', () => {
  const term: Term = {
    id: 'spring',
    studio_id: 'studio',
    name: 'Spring',
    start_date: '2020-01-01',
    end_date: '2099-01-01',
    exclusion_dates: [],
    status: 'active',
    closed_by: null,
    copied_from: null,
  };
  const amy = { client_id: 'amy', counts: true, charged_at: '2020-01-01T00:00:00.000Z' };

  async function noteFor(ids: string[], unsent: string[], changes: Partial<Term>): Promise<string> {
    await signIn(aStudio({ credit_balance: 2 }));
    queryClient.setQueryData(keyFor(termApi.list, 'all', { query: {} }), [{ ...term, ...changes }]);
    server.on(creditApi.standings, () => ({ items: [amy] }));
    await prefetchStandings(term.id);
    onlineManager.setOnline(false);
    const useCost = (): string => useCreditCost(changes.id ?? term.id, ids, unsent).note;
    return renderHook(useCost, { wrapper: Providers }).result.current;
  }

  test.each<[string[], string[], Partial<Term>, string]>([
    [['amy'], [], {}, 'Already covered this term'],
    [['amy', 'ben'], [], {}, 'Uses 1 credit, about £0.30 · 1 left'],
    [['ben', 'cara', 'dev'], [], {}, 'Needs 3 credits, about £0.90 · you have 2'],
    [['ben'], ['cara'], {}, 'Uses 1 credit, about £0.30 · 0 left'],
    [['ben'], ['ben'], {}, 'Already covered this term'],
    [['ben'], [], { status: 'draft' }, 'No credits until you activate the term'],
    [['ben'], [], { end_date: '2020-02-01' }, 'No credits: the term has closed'],
    [['amy'], [], { id: 'never loaded' }, 'Uses at most 1 credit, about £0.30 · you have 2'],
  ])('for %j, with %j unsent, in %j: %s', async (ids, unsent, changes, note) => {
    expect(await noteFor(ids, unsent, changes)).toBe(note);
  });
});

describe('the note on a removal', () => {
  const nothing = { refunded: 0, still_booked: 0, too_late: 0, balance_after: 19 };

  test.each<[Partial<RefundQuote>, string]>([
    [{ refunded: 2 }, '2 credits come back (about £0.60), so you will have 19.'],
    [{ still_booked: 1 }, 'another booking this term'],
    [{ refunded: 1, too_late: 3 }, 'you will have 19. No credits come back for 3 clients'],
    [{}, 'Your credit balance stays the same.'],
  ])('for %j says "%s"', async (quote, words) => {
    server.on(creditApi.refundQuote, () => ({ ...nothing, ...quote }));
    expect(await refundNote({ session_id: 'tonight' })).toContain(words);
  });

  test('does not offer to book a deleted client again', async () => {
    server.on(creditApi.refundQuote, () => ({ ...nothing, too_late: 1 }));
    expect(await refundNote({ client_id: 'amy' })).toBe(
      'A credit charged for them over 7 days ago does not come back.',
    );
  });

  test('gives the rule when the server cannot be asked', async () => {
    server.reachable = false;
    expect(await refundNote({ client_id: 'amy' })).toContain('within 7 days of being charged');
  });
});

describe('Buy credits', () => {
  let billing: Billing;
  const resumed = jest.fn();

  /** The phone last saw 99 credits, but the server has just refused with 3. */
  async function refuse(stores: Billing['stores']): Promise<void> {
    billing = { credit_balance: 3, upcoming: [], credits_owed: 0, session_at_risk: null, stores };
    resumed.mockClear();
    server.on(creditApi.billing, () => billing);
    await renderScreen(<ShortfallHost />);
    seedRead(creditApi.billing, {}, { ...billing, credit_balance: 99 });
    act(() => void askToBuyCredits({ needed: 4, balance: 3 }).then(resumed));
  }

  test('buys once on a double tap, and only then resumes the action', async () => {
    const sent = server.on(creditApi.redeem, () => {
      billing = { ...billing, credit_balance: 53 };
      return { credited: 50, credit_balance: 53 };
    });
    await refuse(['local']);
    const buy = await screen.findByRole('button', { name: /^Buy 50 credits for/ });
    expect(resumed).not.toHaveBeenCalled();
    fireEvent.press(buy);
    fireEvent.press(buy);
    await waitFor(() => expect(resumed).toHaveBeenCalledWith(true));
    expect(sent).toHaveLength(1);
  });

  test('says when the server takes no purchases, and can be given up', async () => {
    await refuse([]);
    await screen.findByText('Buying is switched off');
    expect(await screen.findByRole('button', { name: /^Buy 50 credits for/ })).toBeDisabled();
    fireEvent.press(screen.getByRole('button', { name: 'Close' }));
    await waitFor(() => expect(resumed).toHaveBeenCalledWith(false));
  });
});
