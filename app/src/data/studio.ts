import { accountApi } from '@studio/core';
import { useEffect } from 'react';

import { seedRead, useRead, useWrite, type Write } from './cache';
import type { WriteOptions } from './cache/use-write';
import { rememberStudio } from './sign-in/store';

/** Keeps `useStudio()`, and so the credit balance, in step with the server. */
export function StudioRefresh(): null {
  const { data } = useRead(accountApi.getStudio, {});
  useEffect(() => {
    if (data !== undefined) rememberStudio(data);
  }, [data]);
  return null;
}

/** Like `useWrite`, and `useStudio()` has the change by the time `run` resolves. */
export function useUpdateStudio(options?: WriteOptions): Write<typeof accountApi.updateStudio> {
  const { run, ...write } = useWrite(accountApi.updateStudio, options);
  return {
    ...write,
    run: async (sent) => {
      const studio = await run(sent);
      if (studio !== undefined) {
        seedRead(accountApi.getStudio, {}, studio);
        rememberStudio(studio);
      }
      return studio;
    },
  };
}
