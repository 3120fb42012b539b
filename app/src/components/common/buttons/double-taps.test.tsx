import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { type ReactElement, useState } from 'react';

import { LookProvider } from '../../../theme';
import { ActionButton, CheckRow, GlyphButton, Sheet, TapShield } from '..';
import { DOUBLE_TAP_MS, useShieldedTap } from './double-taps';

const done = jest.fn<undefined, [string]>();

function Hall(): ReactElement {
  const [open, setOpen] = useState(false);
  const onClose = (): void => setOpen(false);
  return (
    <LookProvider>
      <ActionButton label="Open" onPress={() => setOpen(true)} />
      <ActionButton label="Mark all" onPress={() => done('all')} />
      <GlyphButton repeats glyph="chevronRight" label="Next" onPress={() => done('next')} />
      <CheckRow label="Amy" value={false} onChange={() => done('Amy')} />
      <Sheet visible={open} title="Payment" onClose={onClose}>
        <ActionButton label="Pay" onPress={() => done('pay')} />
        <CheckRow label="Cash" value={false} onChange={onClose} />
      </Sheet>
      <TapShield />
    </LookProvider>
  );
}

function tap(label: string, pageY: number, thenWaitMs: number): void {
  fireEvent.press(screen.getByLabelText(label), { nativeEvent: { pageX: 200, pageY } });
  act(() => jest.advanceTimersByTime(thenWaitMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  done.mockClear();
  useShieldedTap.setState({ tap: null });
  render(<Hall />);
});
afterEach(() => jest.useRealTimers());

test('a second tap misses the button that a rising sheet puts under the finger', () => {
  tap('Open', 800, 100);
  tap('Pay', 805, DOUBLE_TAP_MS);
  expect(done).not.toHaveBeenCalled();
  tap('Pay', 805, 250);
  tap('Pay', 805, 0);
  expect(done.mock.calls).toEqual([['pay']]);
});

test('a second tap misses what a closing sheet uncovers, even after a choice that is no button', () => {
  tap('Open', 100, DOUBLE_TAP_MS);
  tap('Cash', 800, 300);
  tap('Mark all', 800, 0);
  expect(done).not.toHaveBeenCalled();
});

test('quick taps all count on a tick, on an arrow, and a row away from a button', () => {
  tap('Amy', 300, 50);
  tap('Amy', 300, 50);
  tap('Next', 100, 50);
  tap('Next', 100, 50);
  tap('Mark all', 800, 50);
  tap('Amy', 740, 0);
  expect(done.mock.calls.flat()).toEqual(['Amy', 'Amy', 'next', 'next', 'all', 'Amy']);
});
