import { create } from 'zustand';

export interface Shortfall {
  /** The action's whole cost. */
  needed: number;
  balance: number;
}

interface PendingShortfall extends Shortfall {
  /** Closes the request: true once credits are bought, false if the instructor gives up. */
  resolve: (bought: boolean) => void;
}

/** The "Buy credits" sheet shows while `pending` is set. */
export const useCreditShortfall = create<{ pending: PendingShortfall | null }>(() => ({
  pending: null,
}));

/** Opens "Buy credits". Resolves true when the interrupted action is worth trying again. */
export function askToBuyCredits(shortfall: Shortfall): Promise<boolean> {
  useCreditShortfall.getState().pending?.resolve(false);
  return new Promise((settle) => {
    const pending: PendingShortfall = {
      ...shortfall,
      resolve: (bought) => {
        useCreditShortfall.setState((state) =>
          state.pending === pending ? { pending: null } : state,
        );
        settle(bought);
      },
    };
    useCreditShortfall.setState({ pending });
  });
}
