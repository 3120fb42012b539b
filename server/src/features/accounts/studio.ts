import { randomUUID } from 'node:crypto';

import { currencyDigits, FIRST_STUDIO_DETAILS, type Instant, type Studio } from '@studio/core';

import { requireRoom } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { Db } from '../../db/tables';
import type { StudioRow } from '../../db/tables/accounts';
import { invalid } from '../../refusal';
import { newSlug } from '../../secrets';

const MAX_SLUGS = 50;

export function scheduleUrl(publicUrl: string, studio: StudioRow): string {
  return `${publicUrl}/public/${studio.public_slug}`;
}

export function studioView(studio: StudioRow, publicUrl: string): Studio {
  const { password_hash, ...details } = studio;
  return {
    ...details,
    has_password: password_hash !== null,
    public_url: scheduleUrl(publicUrl, studio),
  };
}

export function studioOwnedBy(db: Db, email: string): Promise<StudioRow | undefined> {
  return db.selectFrom('studios').selectAll().where('owner_email', '=', email).executeTakeFirst();
}

/** Gives nothing if the owner has a studio already. */
export function insertStudio(db: Db, email: string, now: Instant): Promise<StudioRow | undefined> {
  return db
    .insertInto('studios')
    .values({
      ...FIRST_STUDIO_DETAILS,
      currency_digits: currencyDigits(FIRST_STUDIO_DETAILS.currency),
      id: randomUUID(),
      owner_id: randomUUID(),
      owner_email: email,
      password_hash: null,
      onboarded: false,
      public_slug: `studio-${newSlug()}`,
      public_enabled: false,
      credit_balance: 0,
      revision: 0,
      created_at: now,
    })
    .onConflict((clash) => clash.column('owner_email').doNothing())
    .returningAll()
    .executeTakeFirst();
}

/** Saves changes to the studio, which the rest of this write then sees. */
export async function storeStudio(scope: Scope, changes: Partial<StudioRow>): Promise<StudioRow> {
  await scope.db.updateTable('studios').set(changes).execute();
  return Object.assign(scope.studio, changes);
}

/** By any slug that it has had. */
export async function studioAtSlug(db: Db, slug: string): Promise<StudioRow | undefined> {
  if (!/^[a-z0-9-]+$/.test(slug)) return undefined;
  return db
    .selectFrom('public_slugs')
    .innerJoin('studios', 'studios.id', 'public_slugs.studio_id')
    .selectAll('studios')
    .where('public_slugs.slug', '=', slug)
    .executeTakeFirst();
}

/** A slug stays with the studio that first used it, because it may be printed on posters. */
export async function claimSlug(scope: Scope, slug: string): Promise<void> {
  await scope.db
    .insertInto('public_slugs')
    .values({ slug })
    .onConflict((clash) => clash.column('slug').doNothing())
    .execute();
  await scope.db
    .selectFrom('public_slugs')
    .select('slug')
    .where('slug', '=', slug)
    .executeTakeFirstOrThrow(() => invalid({ public_slug: 'That link is taken. Try another.' }));
  await requireRoom(scope.db.selectFrom('public_slugs'), {
    limit: MAX_SLUGS,
    of: 'links for a studio',
    adding: 0,
  });
}
