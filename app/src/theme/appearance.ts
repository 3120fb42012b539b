import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const appearances = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof appearances)[number];

interface AppearanceState {
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => void;
}

export const useAppearance = create<AppearanceState>()(
  persist(
    (set) => ({
      appearance: 'system',
      setAppearance: (appearance): void => {
        set({ appearance });
      },
    }),
    { name: 'appearance', storage: createJSONStorage(() => AsyncStorage) },
  ),
);
