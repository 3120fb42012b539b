import { addDays, type Instant, instantAt } from '@studio/core';
import { LRUCache } from 'lru-cache';

import type { Scope, Store } from '../../db/store';
import type { StudioRow } from '../../db/tables/accounts';
import { studioAtSlug } from '../../features/accounts/studio';
import { sha256 } from '../../secrets';
import type { Clock } from '../../services';
import { type Listing, publicListing } from '../../features/listing/listing';

const MAX_STUDIOS = 5000;
const MAX_LISTING_CHARACTERS = 8_000_000;
const MAX_SLUGS = 20_000;

/** When a day ends in a zone, which is slow to work out and the same for most studios. */
const midnights = new LRUCache<string, Instant, Listing>({
  max: 100,
  memoMethod: (_key, _stale, { context: { today, studio } }) =>
    instantAt(addDays(today, 1), '00:00', studio.timezone),
});

/** A studio's listing as it stands from `scope.now` until the clock alone changes it. */
export interface CurrentListing {
  scope: Scope;
  listing: Listing;
  /** The same for equal listings, in every process. */
  version: string;
  /** The next session's start, or the studio's midnight. */
  until: Instant;
}

/** `done` is there once the read has found a schedule. */
interface Read {
  result: Promise<CurrentListing | null>;
  done?: CurrentListing | null;
  life: { isOver: boolean };
}

/** Reads each studio's listing once per change, however many people ask for it. */
export class ListingCache {
  /** A slug never passes to another studio, so these never go stale. */
  private readonly studioIds = new LRUCache<string, string>({ max: MAX_SLUGS });
  /** Holds reads from their start, so that a write during one drops it like any other. */
  private readonly reads = new LRUCache<string, Read>({
    max: MAX_STUDIOS,
    maxSize: MAX_LISTING_CHARACTERS,
    dispose: ({ life }) => (life.isOver = true),
  });
  private changesHeard = 0;

  constructor(
    private readonly store: Store,
    private readonly clock: Clock,
  ) {
    store.changes.on('changed', (studioId) => {
      this.changesHeard++;
      this.reads.delete(studioId);
    });
    store.changes.on('gap', () => {
      this.changesHeard++;
      this.reads.clear();
    });
  }

  /**
   * By any slug that the studio has had, and at once if it is kept. Null for an unknown slug and
   * while switched off.
   */
  atSlug(slug: string): CurrentListing | Promise<CurrentListing | null> {
    const studioId = this.studioIds.get(slug);
    if (studioId === undefined) return this.firstAt(slug);
    const done = this.kept(studioId)?.done;
    return done && this.isWithin(done.scope.now, done.until) ? done : this.of(studioId);
  }

  /** Gives a test of whether it still stands, which needs no lookup and holds none of the listing. */
  watch(current: CurrentListing): () => boolean {
    const { until, scope } = current;
    const read = this.kept(scope.studio.id);
    const [since, life] = [scope.now, read?.done === current ? read.life : { isOver: true }];
    return () => !life.isOver && this.isWithin(since, until);
  }

  async of(studioId: string): Promise<CurrentListing | null> {
    const kept = this.kept(studioId);
    if (!kept) return this.read(studioId);
    const current = await kept.result;
    if (!current || this.isWithin(current.scope.now, current.until)) return current;
    if (this.reads.peek(studioId) === kept) this.reads.delete(studioId);
    return this.of(studioId);
  }

  private kept(studioId: string): Read | undefined {
    return this.store.changes.live ? this.reads.get(studioId) : undefined;
  }

  private isWithin(since: Instant, until: Instant): boolean {
    const now = this.clock();
    return since <= now && now < until;
  }

  /** A slug's first visit finds the studio and reads its row in one query. */
  private async firstAt(slug: string): Promise<CurrentListing | null> {
    const heardBefore = this.changesHeard;
    const studio = await studioAtSlug(this.store.shared, slug);
    if (!studio) return null;
    this.studioIds.set(slug, studio.id);
    const isCurrent = this.changesHeard === heardBefore && !this.reads.has(studio.id);
    return isCurrent ? this.read(studio.id, studio) : this.of(studio.id);
  }

  private read(studioId: string, known?: StudioRow): Promise<CurrentListing | null> {
    const isKept = (): boolean => this.reads.peek(studioId)?.result === result;
    const result: Promise<CurrentListing | null> = this.load(studioId, known).then(
      ({ current, size }) => {
        if (isKept())
          this.reads.set(studioId, { result, done: current, life: { isOver: false } }, { size });
        return current;
      },
      (error: unknown) => {
        if (isKept()) this.reads.delete(studioId);
        throw error;
      },
    );
    this.reads.set(studioId, { result, life: { isOver: false } }, { size: 1 });
    return result;
  }

  private async load(
    studioId: string,
    known?: StudioRow,
  ): Promise<{ current: CurrentListing | null; size: number }> {
    const studio =
      known ??
      (await this.store.shared
        .selectFrom('studios')
        .selectAll()
        .where('id', '=', studioId)
        .executeTakeFirst());
    const scope = studio && this.store.scope(studio);
    const listing = scope && (await publicListing(scope));
    if (!listing) return { current: null, size: 1 };

    const content = JSON.stringify(listing);
    const midnight = midnights.memo(`${listing.today} ${listing.studio.timezone}`, {
      context: listing,
    });
    const until = listing.sessions.reduce(
      (soonest, { starts_at }) => (starts_at < soonest ? starts_at : soonest),
      midnight,
    );
    const version = sha256(content).slice(0, 16);
    return { current: { scope, listing, version, until }, size: content.length };
  }
}
