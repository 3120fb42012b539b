import { create } from 'zustand';

import { appUpdates } from '../services/app-updates';
import { useQueue } from './queue/account-queue';

const useReadyUpdate = create<{ restart?: () => void }>(() => ({}));

export function watchForUpdates(): void {
  appUpdates.watch((restart) => useReadyUpdate.setState({ restart }));
}

/** Restarts into a newer version. Undefined if there is none, or a restart would lose marks. */
export function useRestartToUpdate(): (() => void) | undefined {
  const { restart } = useReadyUpdate();
  return useQueue(({ unsaved }) => unsaved) ? undefined : restart;
}
