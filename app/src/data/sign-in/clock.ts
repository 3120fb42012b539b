import { type Day, dayIn, type Instant, MINUTE_MS } from '@studio/core';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useStudio } from './store';

/** Calls back as each minute begins, and on return to the foreground, where timers were paused. */
function everyMinute(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const wait = (): void => {
    timer = setTimeout(
      () => {
        wait();
        onTick();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  };
  wait();
  const stopFocus = focusManager.subscribe(onTick);
  return () => {
    clearTimeout(timer);
    stopFocus();
  };
}

function thisMinute(): Instant {
  return new Date(Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS).toISOString();
}

/** The current minute, for showing. To stamp a mark or a payment, read the clock itself. */
export function useNow(): Instant {
  return useSyncExternalStore(everyMinute, thisMinute);
}

/** The date in the studio's zone. It redraws only when the date changes. */
export function useToday(): Day {
  const { timezone } = useStudio();
  return useSyncExternalStore(everyMinute, () => dayIn(thisMinute(), timezone));
}
