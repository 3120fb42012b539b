import { randomUUID } from 'node:crypto';

import { accountApi, type Instant, type Studio } from '@studio/core';
import { afterAll, beforeEach } from 'vitest';

import { type Api, apiCaller } from '../../../testing/api-caller';
import { START } from '../../../testing/arrange';
import { issueToken } from '../features/accounts/tokens';
import { appendToLedger } from '../features/credits/ledger';
import { type StandIn, type StandInOptions, startStandIn } from '../stand-in/stand-in';
import { openStudio } from '../workflows/studio';
import { newDatabaseUrl, testEngine } from './database';

export interface TestAccount {
  api: Api;
  token: string;
  studio: Studio;
}

export interface TestServer extends StandIn {
  databaseUrl: string | undefined;
  /** A new London studio in GBP, with 20 credits and any extra ones asked for. */
  signUp: (extraCredits?: number) => Promise<TestAccount>;
  /** Sets the clock and keeps everyone signed in, however far it jumps. */
  travelTo: (now: Instant) => Promise<void>;
}

/** A server for one test file, on the engine under test. Each test begins at `START`. */
export async function useTestServer(
  options: Omit<StandInOptions, 'engine'> & { databaseUrl?: string } = {},
): Promise<TestServer> {
  const databaseUrl = options.databaseUrl ?? (await newDatabaseUrl());
  const standIn = await startStandIn({ ...options, engine: testEngine(databaseUrl) });
  const { store } = standIn.services;

  async function signUp(extraCredits = 0): Promise<TestAccount> {
    const { id } = await openStudio(standIn.services, `${randomUUID()}@example.com`);
    const token = await store.write(id, async (scope) => {
      if (extraCredits > 0) await appendToLedger(scope, 'grant', [{ delta: extraCredits }]);
      return issueToken(scope);
    });
    const api = apiCaller(standIn.url, token);
    return { api, token, studio: await api(accountApi.getStudio) };
  }

  async function travelTo(now: Instant): Promise<void> {
    await store.shared.updateTable('sign_in_tokens').set({ last_used_at: now }).execute();
    await standIn.setClock(now);
  }

  beforeEach(() => travelTo(START));
  afterAll(() => standIn.app.close());
  return { ...standIn, databaseUrl, signUp, travelTo };
}
