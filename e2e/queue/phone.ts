import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';

import {
  attendanceApi,
  type DueBalance,
  type Pack,
  packApi,
  type Register,
  registerApi,
  type Session,
} from '@studio/core';

import { readReply } from '../../app/src/data/api/read-reply';
import { Queue } from '../../app/src/data/queue/engine';
import { isUnsent, type QueueItem } from '../../app/src/data/queue/items';
import { layOverPacks, layOverRegister, type RegisterView } from '../../app/src/data/queue/overlay';
import { layOverBalances } from '../../app/src/data/queue/overlay-balances';
import {
  type RegisterContext,
  planMark,
  planWalkIn,
  type WalkIn,
} from '../../app/src/data/queue/plans';
import type { Caller } from '../../app/src/data/queue/requests';
import type { QueueStorage } from '../../app/src/data/queue/saved-queue';
import { apiCaller } from '../../testing/api-caller';

export const faults = ['none', 'unreachable', 'lose_reply', 'wifi_page', 401, 429, 500] as const;
export type Fault = (typeof faults)[number];

/** The app's own queue, overlay and plans, with storage in memory and a network that misbehaves. */
export class Phone {
  readonly stored = new Map<string, string>();
  /** What befalls the next requests, in turn. */
  faults: Fault[] = [];
  storageFull = false;
  queue: Queue;
  packs: Pack[] = [];
  private balances: DueBalance[] = [];
  private readonly registers = new Map<string, Register>();

  private readonly storage: QueueStorage = {
    keys: () => Promise.resolve([...this.stored.keys()]),
    read: (key) => Promise.resolve(this.stored.get(key) ?? null),
    write: async (key, text) => {
      await Promise.resolve();
      if (this.storageFull) throw new Error('The disk is full.');
      this.stored.set(key, text);
    },
    remove: (keys) => {
      for (const key of keys) this.stored.delete(key);
      return Promise.resolve();
    },
  };

  constructor(
    private readonly url: string,
    private readonly token: string,
    public now: () => number,
  ) {
    this.queue = this.launch();
  }

  get unsent(): QueueItem[] {
    return this.queue.items.filter(isUnsent);
  }

  async restart(whileOpening?: (queue: Queue) => void): Promise<void> {
    await nextTurn();
    this.queue.close();
    this.queue = this.launch();
    whileOpening?.(this.queue);
    await nextTurn();
  }

  /** Reads the packs and these registers, and leaves the queue as it is. */
  async read(sessions: readonly Session[]): Promise<void> {
    const api = apiCaller(this.url, this.token);
    this.packs = (await api(packApi.list, { query: {} })).items;
    this.balances = (await api(registerApi.balances)).items;
    for (const { id } of sessions)
      this.registers.set(id, await api(attendanceApi.register, { id }));
  }

  async catchUp(sessions: readonly Session[]): Promise<void> {
    const sent = this.queue.items.filter((item) => !isUnsent(item));
    await this.read(sessions);
    this.queue.drop(sent);
  }

  view(session: Session): RegisterView {
    const register = this.registers.get(session.id);
    if (!register) throw new Error('That register has not been read.');
    return layOverRegister(register, this.lists(), this.queue.items);
  }

  context(session: Session): RegisterContext {
    return {
      session: this.view(session).session,
      ...this.lists(),
      currency: 'GBP',
      newId: randomUUID,
    };
  }

  /** Gives what was queued, which is nothing where the phone itself says no. */
  mark(session: Session, clientId: string, present: boolean | null): QueueItem[] {
    const line = this.view(session).lines[clientId];
    const mark = line && planMark(this.context(session), line, present);
    if (typeof mark !== 'object') return [];
    this.queue.add([mark], line?.marked_at);
    return this.queue.items.slice(-1);
  }

  walkIn(session: Session, walkIn: WalkIn): QueueItem[] {
    const changes = planWalkIn(this.context(session), walkIn);
    if (typeof changes === 'string' || walkIn.client.id in this.view(session).lines) return [];
    this.queue.add(changes);
    return this.queue.items.slice(-changes.length);
  }

  private lists(): Pick<RegisterContext, 'packs' | 'balances'> {
    const { items } = this.queue;
    return {
      packs: layOverPacks(this.packs, items),
      balances: layOverBalances(this.balances, items),
    };
  }

  private launch(): Queue {
    const call: Caller = async (endpoint, sent, key) => {
      const fault = this.faults.shift() ?? 'none';
      if (fault === 'unreachable') throw new Error('No route to the server.');
      if (typeof fault === 'number') throw Object.assign(new Error('Not now.'), { status: fault });
      const api = apiCaller(this.url, this.token, { 'idempotency-key': key });
      const answer =
        fault === 'wifi_page'
          ? '<h1>Village Hall Wi-Fi</h1>'
          : await api(endpoint, ...([sent] as never));
      const reply = readReply(endpoint.reply, answer);
      if (reply === undefined) throw new Error('That was not our server.');
      if (fault === 'lose_reply') throw new Error('The connection dropped.');
      return reply as never;
    };
    return new Queue({ storage: this.storage, call, now: () => this.now(), newId: randomUUID });
  }
}
