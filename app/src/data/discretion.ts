import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const useDiscretion = create<{ amountsHidden: boolean }>()(
  persist((): { amountsHidden: boolean } => ({ amountsHidden: false }), {
    name: 'discretion',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Whether this phone keeps takings and balances off the screens that clients see. */
export function useAmountsHidden(): boolean {
  return useDiscretion(({ amountsHidden }) => amountsHidden);
}

export function setAmountsHidden(amountsHidden: boolean): void {
  useDiscretion.setState({ amountsHidden });
}
