import { addDays, registerApi } from '@studio/core';
import { useEffect } from 'react';

import { useAlerts } from '../alerts';
import { useRead } from '../cache';
import { useClasses } from '../classes';
import { useClients } from '../clients';
import { prefetchStandings } from '../credits';
import { usePacks } from '../packs';
import { KEPT_DAYS_AHEAD, KEPT_DAYS_BACK, readBack, useKeptRegisters } from '../register/reads';
import { useMakeUps } from '../seats';
import { useToday } from '../sign-in';
import { useSessionsBetween } from '../sessions';
import { useTerms } from '../terms';
import { currentQueue } from './account-queue';
import { reportSync } from './report';
import { keepInSync } from './sync';

/** While signed in, sends the queue and keeps on the phone everything a register needs. */
export function QueueSync(): null {
  const queue = currentQueue();
  const today = useToday();
  const sessions = useSessionsBetween(
    addDays(today, -KEPT_DAYS_BACK),
    addDays(today, KEPT_DAYS_AHEAD),
  );
  useKeptRegisters(today, sessions.data);
  useClients();
  usePacks();
  useTerms();
  useClasses();
  useAlerts();
  useMakeUps();
  useRead(registerApi.balances, {});

  const { data, dataUpdatedAt } = sessions;
  useEffect(() => {
    for (const termId of new Set(data?.map(({ term_id }) => term_id)))
      void prefetchStandings(termId);
  }, [data, dataUpdatedAt]);

  useEffect(() => keepInSync(queue, { readBack, report: reportSync }), [queue]);
  return null;
}
