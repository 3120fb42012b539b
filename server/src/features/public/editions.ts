import { addDays, type Instant, instantAt } from '@studio/core';
import { LRUCache } from 'lru-cache';

import type { Scope, Store } from '../../db/store';
import { sha256 } from '../../secrets';
import type { Clock } from '../../services';
import { type Listing, publicListing } from './listing';

const MAX_STUDIOS = 5000;
const MAX_LISTING_CHARACTERS = 8_000_000;
const MAX_SLUGS = 20_000;
const SLUG = /^[a-z0-9-]+$/;

/** A studio's listing as it stands from `scope.now` until the clock alone changes it. */
export interface Edition {
  scope: Scope;
  listing: Listing;
  /** The same for equal listings, in every process. */
  version: string;
  /** The next session's start, or the studio's midnight. */
  until: Instant;
}

/** Reads each studio's listing once per change, however many people ask for it. */
export class Editions {
  /** A slug never passes to another studio, so these never go stale. */
  private readonly studioIds = new LRUCache<string, string>({ max: MAX_SLUGS });
  /** Holds reads from their start, so that a write during one drops it like any other. */
  private readonly reads = new LRUCache<string, Promise<Edition | null>>({
    max: MAX_STUDIOS,
    maxSize: MAX_LISTING_CHARACTERS,
  });

  constructor(
    private readonly store: Store,
    private readonly clock: Clock,
  ) {
    store.changes.on('changed', (studioId) => this.reads.delete(studioId));
    store.changes.on('gap', () => this.reads.clear());
  }

  /** By any slug that the studio has had. Null for an unknown slug and while switched off. */
  async atSlug(slug: string): Promise<Edition | null> {
    const studioId = this.studioIds.get(slug) ?? (await this.lookUp(slug));
    return studioId == null ? null : this.of(studioId);
  }

  async of(studioId: string): Promise<Edition | null> {
    const kept = this.store.changes.live ? this.reads.get(studioId) : undefined;
    if (!kept) return this.read(studioId);
    const edition = await kept;
    const now = this.clock();
    if (!edition || (edition.scope.now <= now && now < edition.until)) return edition;
    if (this.reads.peek(studioId) === kept) this.reads.delete(studioId);
    return this.of(studioId);
  }

  private async lookUp(slug: string): Promise<string | null | undefined> {
    if (!SLUG.test(slug)) return null;
    const owner = await this.store.shared
      .selectFrom('public_slugs')
      .select('studio_id')
      .where('slug', '=', slug)
      .executeTakeFirst();
    if (owner?.studio_id) this.studioIds.set(slug, owner.studio_id);
    return owner?.studio_id;
  }

  private read(studioId: string): Promise<Edition | null> {
    const isKept = (): boolean => this.reads.peek(studioId) === reading;
    const reading: Promise<Edition | null> = this.load(studioId).then(
      ({ edition, size }) => {
        if (isKept()) this.reads.set(studioId, Promise.resolve(edition), { size });
        return edition;
      },
      (error: unknown) => {
        if (isKept()) this.reads.delete(studioId);
        throw error;
      },
    );
    this.reads.set(studioId, reading, { size: 1 });
    return reading;
  }

  private async load(studioId: string): Promise<{ edition: Edition | null; size: number }> {
    const studio = await this.store.shared
      .selectFrom('studios')
      .selectAll()
      .where('id', '=', studioId)
      .executeTakeFirst();
    const scope = studio && this.store.scope(studio);
    const listing = scope && (await publicListing(scope));
    if (!listing) return { edition: null, size: 1 };

    const content = JSON.stringify(listing);
    const midnight = instantAt(addDays(listing.today, 1), '00:00', listing.studio.timezone);
    const until = listing.sessions.reduce(
      (soonest, { starts_at }) => (starts_at < soonest ? starts_at : soonest),
      midnight,
    );
    const version = sha256(content).slice(0, 16);
    return { edition: { scope, listing, version, until }, size: content.length };
  }
}
