import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Nudges {
  /** Studios that have published their schedule, or said "Not now". */
  invitedStudios: string[];
  reviewAsked: boolean;
}

/** What this phone has suggested already. It outlives sign-out, so nothing is asked twice. */
export const useNudges = create<Nudges>()(
  persist((): Nudges => ({ invitedStudios: [], reviewAsked: false }), {
    name: 'nudges',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function endPublishInvite(studioId: string): void {
  useNudges.setState(({ invitedStudios }) => ({
    invitedStudios: [...new Set([...invitedStudios, studioId])],
  }));
}
