import { expect } from '@playwright/test';
import { accountApi, CODE_LENGTH, type Instant, type Studio } from '@studio/core';

import { type Api, apiCaller, sendJson } from '../../testing/api-caller';

interface SentMessage {
  channel: string;
  to: string;
  body: string;
}

export interface Fault {
  mode: 'delay' | 'fail' | 'refuse' | 'lose_reply' | 'none';
  path?: string;
  ms?: number;
  status?: number;
  count?: number;
}

export interface Account {
  email: string;
  token: string;
  studio: Studio;
  api: Api;
}

const CODE = new RegExp(String.raw`\b\d{${CODE_LENGTH}}\b`);

/** The controls of a running stand-in server. */
export class StandIn {
  constructor(readonly url: string) {}

  async outbox(to: string): Promise<SentMessage[]> {
    const url = `${this.url}/stand-in/outbox?to=${encodeURIComponent(to)}`;
    return ((await sendJson('GET', url)) as { items: SentMessage[] }).items;
  }

  async setClock(now: Instant): Promise<void> {
    await sendJson('POST', `${this.url}/stand-in/clock`, { body: { now } });
  }

  async setFault(fault: Fault): Promise<void> {
    await sendJson('POST', `${this.url}/stand-in/faults`, { body: fault });
  }

  /** The sign-in code that `request` causes to be emailed. */
  async codeSentBy(email: string, request: () => Promise<unknown>): Promise<string> {
    const earlier = (await this.outbox(email)).length;
    const readCode = async (): Promise<string> =>
      CODE.exec((await this.outbox(email))[earlier]?.body ?? '')?.[0] ?? '';
    await request();
    await expect.poll(readCode, { message: `a sign-in code for ${email}` }).not.toBe('');
    return readCode();
  }

  /** Signs in over the API. A new address gets a new studio. */
  async account(email: string): Promise<Account> {
    const stranger = apiCaller(this.url);
    const code = await this.codeSentBy(email, () =>
      stranger(accountApi.requestCode, { body: { email } }),
    );
    const { token, studio } = await stranger(accountApi.verify, { body: { email, code } });
    return { email, token, studio, api: apiCaller(this.url, token) };
  }
}
