import { addMs, type Instant } from '@studio/core';
import { createStore } from 'zustand/vanilla';

import { type Change, isUnsent, type QueueItem } from './items';
import {
  lostWith,
  paymentsToCarry,
  sendable,
  withoutReplacedMarks,
  withStandingMark,
} from './order';
import { type Caller, refusalIn, sendItem } from './requests';
import { openSavedQueue, type QueueStorage, type Saved, type SavedQueue } from './saved-queue';

/** Keeps the stored value well under the 2 MB that Android can read back. */
export const MAX_UNSENT = 2000;

export interface QueueState extends Saved {
  opened: boolean;
  /** The last save failed, so what is unsent would not survive closing the app. */
  unsaved: boolean;
  /** Storage keys that hold a queue this app cannot read. */
  unreadable: string[];
  /** Tries in a row that got no usable answer. */
  failures: number;
}

interface QueueParts {
  storage: QueueStorage;
  call: Caller;
  /** The phone's clock, in milliseconds. */
  now: () => number;
  newId: () => string;
}

export interface SendResult {
  sent: number;
  refused: number;
  /** Marks that lost to a later, different one from another phone. */
  overruled: QueueItem[];
}

/** Everything done at a register, from the tap until the phone reads it back from the server. */
export class Queue {
  readonly store = createStore<QueueState>(() => ({
    items: [],
    clockOffsetMs: 0,
    opened: false,
    unsaved: false,
    unreadable: [],
    failures: 0,
  }));

  private readonly savedQueue: SavedQueue;
  private saving: Promise<void>;
  private dirty = false;
  private closed = false;
  private sending: Promise<unknown> = Promise.resolve();

  constructor(private readonly parts: QueueParts) {
    this.savedQueue = openSavedQueue(parts.storage, parts.newId());
    this.saving = this.load();
  }

  get items(): QueueItem[] {
    return this.store.getState().items;
  }

  /**
   * Takes all the changes or, when full, none. They are stamped later than everything in the queue
   * and than `after`, the mark that the instructor saw and is changing, whatever the clock says.
   */
  add(changes: readonly Change[], after: Instant | null = null): boolean {
    if (this.items.filter(isUnsent).length + changes.length > MAX_UNSENT) return false;
    const now = new Date(this.parts.now() + this.store.getState().clockOffsetMs).toISOString();
    const latest = this.items.reduce((max, { at }) => (at > max ? at : max), after ?? '');
    const at = now > latest ? now : addMs(latest, 1);
    const added = changes.map((change): QueueItem => this.waiting(change, at));
    this.commit(withoutReplacedMarks([...this.items, ...added]));
    return true;
  }

  /** Puts everything refused for this reason back in line, in its old place. */
  retry(code: string): void {
    const again = (item: QueueItem): QueueItem =>
      item.refusal?.code === code ? { ...item, state: 'waiting', refusal: undefined } : item;
    this.commit(this.items.map(again));
  }

  /** Sends something else in a refused item's place. A different request needs a new key. */
  replace(id: string, change: Change): void {
    const refused = this.items.find((item) => item.id === id);
    if (refused === undefined) return;
    const carried = paymentsToCarry(this.items, refused, change);
    const instead = [{ ...change, at: refused.at }, ...carried].map((each) =>
      this.waiting(each, each.at),
    );
    const rest = this.items.filter((item) => !carried.some((payment) => payment.id === item.id));
    this.commit(rest.flatMap((item) => (item === refused ? instead : item)));
  }

  /** Drops an item and whatever depends on it. */
  discard(id: string): void {
    const item = this.items.find((each) => each.id === id);
    if (item) this.drop([item, ...lostWith(this.items, item)]);
  }

  /** Also for sent items, once everything they touch has been read again. */
  drop(items: readonly QueueItem[]): void {
    const ids = new Set(items.map(({ id }) => id));
    this.commit(this.items.filter(({ id }) => !ids.has(id)));
  }

  async discardUnreadable(): Promise<void> {
    await this.parts.storage.remove(this.store.getState().unreadable);
    this.store.setState({ unreadable: [] });
  }

  noteServerTime(serverNow: Instant): void {
    const clockOffsetMs = Date.parse(serverNow) - this.parts.now();
    if (Number.isNaN(clockOffsetMs)) return;
    this.saving = this.saving.then(() => this.store.setState({ clockOffsetMs }));
    void this.save();
  }

  /** Resolves once storage holds the queue as it is now, or `unsaved` says that it does not. */
  save(): Promise<void> {
    this.dirty = true;
    this.saving = this.saving.then(() => this.write());
    return this.saving;
  }

  /** Sends one item at a time, in order, until none is left or the server stops answering. */
  send(): Promise<SendResult> {
    const run = this.sending.then(() => this.sendAll());
    this.sending = run;
    return run;
  }

  /** Stops saving and sending for good. What is stored stays. */
  close(): void {
    this.closed = true;
  }

  private waiting(change: Change, at: Instant): QueueItem {
    return { ...change, id: this.parts.newId(), at, state: 'waiting', refusal: undefined };
  }

  private commit(items: QueueItem[]): void {
    void this.save();
    this.store.setState({ items });
  }

  private async load(): Promise<void> {
    try {
      const saved = await this.savedQueue.load();
      this.store.setState({ ...saved, items: [...saved.items, ...this.items], opened: true });
    } catch {
      this.store.setState({ opened: true, unsaved: true });
    }
  }

  private async write(): Promise<void> {
    if (!this.dirty || this.closed) return;
    this.dirty = false;
    try {
      await this.savedQueue.save(this.store.getState());
      this.store.setState({ unsaved: false });
    } catch {
      this.store.setState({ unsaved: true });
    }
  }

  private async sendAll(): Promise<SendResult> {
    const result: SendResult = { sent: 0, refused: 0, overruled: [] };
    await this.saving;
    for (;;) {
      const [item] = sendable(this.items);
      await this.saving;
      if (item === undefined || this.closed) return result;
      const answered = await this.deliver(item, result);
      this.store.setState(({ failures }) => ({ failures: answered ? 0 : failures + 1 }));
      if (!answered) return result;
    }
  }

  private async deliver(item: QueueItem, result: SendResult): Promise<boolean> {
    const marked = (progress: Pick<QueueItem, 'state' | 'refusal'>): QueueItem[] =>
      this.items.map((each) => (each === item ? { ...item, ...progress } : each));
    try {
      const standing = await sendItem(this.parts.call, item);
      result.sent += 1;
      if (standing && item.kind === 'mark') {
        if (standing.present !== item.present && item.bulk !== 'fill') result.overruled.push(item);
        this.commit(withStandingMark(this.items, item, standing));
      } else {
        this.commit(marked({ state: 'sent' }));
      }
    } catch (error) {
      const refusal = refusalIn(error);
      if (refusal === undefined) return false;
      const items = withoutReplacedMarks(marked({ state: 'refused', refusal }));
      if (items.length === this.items.length) result.refused += 1;
      this.commit(items);
    }
    return true;
  }
}
