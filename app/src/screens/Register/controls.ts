import { useMemo, useState } from 'react';

import { isOnline } from '../../data/connection';
import { RegisterActions } from '../../data/register/actions';
import { type RegisterStore, useRegisterStore } from '../../data/register/view';
import { useMoney, useStudio } from '../../data/sign-in';

export type OpenSheet =
  { name: 'menu' | 'walkIn' | 'removal' | 'activate' } | { name: 'payment'; clientId: string };

/** What every part of the screen works with. It never changes, so it redraws nothing. */
export interface RegisterControls {
  store: RegisterStore;
  actions: RegisterActions;
  open: (sheet: OpenSheet | null) => void;
  /** Runs `mark`, or offers to activate a draft term. With no signal, marks are kept for later. */
  whenActive: (mark: () => unknown) => void;
}

export function useRegisterControls(sessionId: string): {
  controls: RegisterControls;
  sheet: OpenSheet | null;
} {
  const store = useRegisterStore(sessionId);
  const { currency } = useStudio();
  const money = useMoney();
  const [sheet, open] = useState<OpenSheet | null>(null);
  const controls = useMemo<RegisterControls>(
    () => ({
      store,
      open,
      actions: new RegisterActions(store, currency, money),
      whenActive: (mark) => {
        if (store.getState().term_status === 'draft' && isOnline()) open({ name: 'activate' });
        else mark();
      },
    }),
    [store, currency, money],
  );
  return { controls, sheet };
}
