import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { LookProvider } from '../../../theme';
import { ask, OverlayHost, Sheet, toast, Txt } from '..';

test('questions asked together are answered in turn', async () => {
  render(<OverlayHost />, { wrapper: LookProvider });
  let answers: Promise<boolean>[] = [];
  act(() => {
    answers = ['First?', 'Second?'].map((title) => ask({ title, confirmLabel: 'Yes' }));
  });
  expect(screen.queryByText('Second?')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Yes' }));
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  expect(await Promise.all(answers)).toEqual([true, false]);
});

test('a question opens before the server has supplied its note, and can be withdrawn', async () => {
  render(<OverlayHost />, { wrapper: LookProvider });
  let supply: (words: string) => void = jest.fn();
  const note = new Promise<string>((resolve) => (supply = resolve));
  act(() => {
    void ask({ title: 'Waiting', confirmLabel: 'Stop' }, Promise.resolve());
    void ask({ title: 'Remove Amy?', confirmLabel: 'Remove', note });
  });
  expect(await screen.findByText('Checking…')).toBeOnTheScreen();
  supply('1 credit comes back.');
  expect(await screen.findByText('1 credit comes back.')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));
});

test('the back button closes only the top overlay', async () => {
  const listeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const goBack = (): void => {
    act(() =>
      [...listeners].forEach((listener) => listener({ type: 'hardwareBackPress', timeStamp: 0 })),
    );
  };
  const closeSheet = jest.fn();
  render(
    <LookProvider>
      <Sheet title="Payment" onClose={closeSheet}>
        <Txt>£8.50</Txt>
      </Sheet>
      <OverlayHost />
    </LookProvider>,
  );
  let answer: Promise<boolean> | undefined;
  act(() => {
    answer = ask({ title: 'Sure?', confirmLabel: 'Yes' });
  });

  goBack();
  expect(await answer).toBe(false);
  expect(closeSheet).not.toHaveBeenCalled();
  goBack();
  expect(closeSheet).toHaveBeenCalledTimes(1);
});

test('a toast goes once its action is taken', () => {
  const undo = jest.fn();
  render(<OverlayHost />, { wrapper: LookProvider });
  act(() => toast({ message: 'All present', action: { label: 'Undo', onPress: undo } }));
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('All present')).toBeNull();
});
