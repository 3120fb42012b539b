import { type Channel, channels } from '@studio/core';
import { clamp } from 'lodash-es';

import type { DeliveryRow } from '../../db/tables/messages';
import { SMTP_CONNECTIONS } from '../../gateways/messaging/smtp';
import type { Services } from '../../services';
import { attemptDelivery, claim } from './delivery';

/** Email leaves a connection free, so that a sign-in code never waits behind a message. */
const AT_ONCE: Record<Channel, number> = { email: SMTP_CONNECTIONS - 1, sms: 5, whatsapp: 5 };
/** A burst of commits costs one look at the queue. */
const GATHER_MS = 50;
/** Looks this often with nothing due, in case a change went unannounced. */
const IDLE_MS = 30_000;
const AFTER_FAULT_MS = 5000;

/** Sends one channel's deliveries, so that a gateway which hangs holds up no other. */
class Lane {
  private timer: NodeJS.Timeout | undefined;
  private readonly senders = new Set<Promise<void>>();
  /** The studio that had the last turn. */
  private lastStudioId = '';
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
      this.woken = false;
      this.addSender();
    }, afterMs).unref();
  }

  async stop(): Promise<void> {
    this.stopped = true;
    clearTimeout(this.timer);
    await Promise.all(this.senders);
  }

  private addSender(): void {
    if (this.stopped || this.senders.size >= AT_ONCE[this.channel]) return;
    const sender: Promise<void> = this.sendDue().finally(() => this.senders.delete(sender));
    this.senders.add(sender);
  }

  /** With nothing due, it only reads. */
  private async sendDue(): Promise<void> {
    try {
      for (let next = await this.claimNext(); next; next = await this.claimNext()) {
        this.addSender();
        await attemptDelivery(this.services, next);
      }
      this.wake(await this.untilNextDue());
    } catch (error) {
      this.services.log('working through the message queue failed', error);
      this.wake(AFTER_FAULT_MS);
    }
  }

  /** Studios take turns, one delivery each, in order of id. */
  private async claimNext(): Promise<DeliveryRow | undefined> {
    while (!this.stopped) {
      const due = (await this.dueAfter(this.lastStudioId)) ?? (await this.dueAfter(''));
      if (!due) break;
      this.lastStudioId = due.studio_id;
      const claimed = await claim(this.services, due.id);
      if (claimed) return claimed;
    }
    return undefined;
  }

  private dueAfter(studioId: string): Promise<Pick<DeliveryRow, 'id' | 'studio_id'> | undefined> {
    return this.services.store.shared
      .selectFrom('message_deliveries')
      .select(['id', 'studio_id'])
      .where('channel', '=', this.channel)
      .where('studio_id', '>', studioId)
      .where('due_at', '<=', this.services.clock())
      .orderBy('studio_id')
      .orderBy('due_at')
      .limit(1)
      .executeTakeFirst();
  }

  private async untilNextDue(): Promise<number> {
    const { store, clock } = this.services;
    const { soonest } = await store.shared
      .selectFrom('message_deliveries')
      .select((eb) => eb.fn.min('due_at').as('soonest'))
      .where('channel', '=', this.channel)
      .where('due_at', 'is not', null)
      .executeTakeFirstOrThrow();
    return soonest === null
      ? IDLE_MS
      : clamp(Date.parse(soonest) - Date.parse(clock()), 0, IDLE_MS);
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
