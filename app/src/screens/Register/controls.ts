import { useMemo, useState } from 'react';

import { isOnline } from '../../data/connection';
import { Absences } from '../../data/register/absences';
import { RegisterActions } from '../../data/register/actions';
import { type RegisterStore, useRegisterStore } from '../../data/register/view';
import { useMoney, useStudio } from '../../data/sign-in';

export type OpenSheet =
  | { name: 'menu' | 'walkIn' | 'activate' }
  | { name: 'person' | 'payment' | 'away' | 'swap'; clientId: string };

/** What every part of the screen works with. It never changes, so it redraws nothing. */
export interface RegisterControls {
  store: RegisterStore;
  actions: RegisterActions;
  absences: Absences;
  open: (sheet: OpenSheet | null) => void;
  /** Runs `mark`, or offers to activate a draft term. With no signal, marks are kept for later. */
  whenActive: (mark: () => unknown) => void;
}

export function useRegisterControls(sessionId: string): {
  controls: RegisterControls;
  sheet: OpenSheet | null;
} {
  const store = useRegisterStore(sessionId);
  const { currency, currency_digits } = useStudio();
  const money = useMoney();
  const [sheet, open] = useState<OpenSheet | null>(null);
  const controls = useMemo<RegisterControls>(() => {
    const actions = new RegisterActions(store, { currency, currency_digits }, money);
    return {
      store,
      open,
      actions,
      absences: new Absences(actions),
      whenActive: (mark) => {
        if (store.getState().term_status === 'draft' && isOnline()) open({ name: 'activate' });
        else mark();
      },
    };
  }, [store, currency, currency_digits, money]);
  return { controls, sheet };
}
