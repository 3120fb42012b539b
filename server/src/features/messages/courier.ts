import { type Channel, channels } from '@studio/core';

import type { Services } from '../../services';
import { attemptDelivery } from './delivery';

const AT_ONCE = 5;
/** A burst of commits costs one look at the queue. */
const GATHER_MS = 50;
/** Looks this often with nothing due, in case a change went unannounced. */
const IDLE_MS = 30_000;
const AFTER_FAULT_MS = 5000;

/** Sends one channel's deliveries, so that a gateway which hangs holds up no other. */
class Lane {
  private timer: NodeJS.Timeout | undefined;
  private round = Promise.resolve();
  private woken = false;
  private stopped = false;

  constructor(
    private readonly services: Services,
    private readonly channel: Channel,
  ) {}

  wake(afterMs = GATHER_MS): void {
    if (this.woken || this.stopped) return;
    this.woken = afterMs <= GATHER_MS;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.round = this.round.then(() => this.run());
    }, afterMs).unref();
  }

  async stop(): Promise<void> {
    this.stopped = true;
    clearTimeout(this.timer);
    await this.round;
  }

  private async run(): Promise<void> {
    this.woken = false;
    if (this.stopped) return;
    try {
      this.wake(await this.sendDue());
    } catch (error) {
      this.services.log('working through the message queue failed', error);
      this.wake(AFTER_FAULT_MS);
    }
  }

  /** Gives the time until there may be more to send. With nothing due, it only reads. */
  private async sendDue(): Promise<number> {
    const { store, clock } = this.services;
    const next = await store.shared
      .selectFrom('message_deliveries')
      .select(['id', 'due_at'])
      .where('channel', '=', this.channel)
      .where('due_at', 'is not', null)
      .orderBy('due_at')
      .limit(AT_ONCE)
      .$narrowType<{ due_at: string }>()
      .execute();
    const now = clock();
    const due = next.filter(({ due_at }) => due_at <= now);
    const tries = await Promise.allSettled(due.map(({ id }) => attemptDelivery(this.services, id)));
    const fault = tries.find((attempt) => attempt.status === 'rejected');
    if (fault) throw fault.reason;
    const waits = next.map(({ due_at }) => Date.parse(due_at) - Date.parse(now));
    return Math.max(0, Math.min(IDLE_MS, ...waits));
  }
}

/** Sends queued deliveries as they fall due. The function it returns lets those in hand finish. */
export function startCourier(services: Services): () => Promise<unknown> {
  const lanes = channels.map((channel) => new Lane(services, channel));
  const wake = (): void => {
    for (const lane of lanes) lane.wake();
  };
  services.store.changes.on('changed', wake).on('gap', wake);
  wake();
  return () => Promise.all(lanes.map((lane) => lane.stop()));
}
