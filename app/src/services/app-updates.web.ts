import noop from 'lodash/noop';

import type { AppUpdates } from './app-updates.types';

const WORKER_URL = '/app/service-worker.js';

function restartWith(worker: ServiceWorker): void {
  // Another tab has let it take over already, or a still newer one has replaced it.
  if (worker.state !== 'installed') {
    location.reload();
    return;
  }
  worker.addEventListener('statechange', () => location.reload(), { once: true });
  worker.postMessage({ type: 'SKIP_WAITING' });
}

/** A newer version waits until she asks for it, or has closed every window of this one. */
export const appUpdates: AppUpdates = {
  watch(onReady) {
    // Browsers offer service workers only over https, and on localhost.
    if (__DEV__ || !('serviceWorker' in navigator)) return;
    const { serviceWorker } = navigator;

    serviceWorker.register(WORKER_URL).catch(noop);
    void serviceWorker.ready.then((registration) => {
      const offer = (): void => {
        const { waiting } = registration;
        if (waiting) onReady(() => restartWith(waiting));
      };
      const follow = (): void => {
        registration.installing?.addEventListener('statechange', offer);
        offer();
      };
      // An installed app is seldom loaded afresh, which is when the browser would look.
      const lookForNewer = (): void => {
        if (!document.hidden) registration.update().catch(noop);
      };
      follow();
      registration.addEventListener('updatefound', follow);
      document.addEventListener('visibilitychange', lookForNewer);
      // Otherwise a full phone may clear the queue along with the files.
      if (matchMedia('(display-mode: standalone)').matches) void navigator.storage.persist();
    });
  },
};
