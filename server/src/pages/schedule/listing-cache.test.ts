import { addMs, DAY_MS, type Instant } from '@studio/core';
import { range } from 'lodash-es';
import { afterEach, expect, test, vi } from 'vitest';

import { addClassToday, START, useTestServer } from '../../testing';
import { Documents } from './documents';
import { ListingCache } from './listing-cache';
import * as listings from '../../features/listing/listing';
import { publishStudio } from './testing/visitor';

const server = await useTestServer();
const { store, clock } = server.services;
// Each test's cache listens.
store.changes.setMaxListeners(Infinity);

afterEach(() => {
  vi.restoreAllMocks();
  store.changes.setLive(true);
});

async function arrange(now: () => Instant = clock) {
  const { api, studio } = await publishStudio(server);
  const { session } = await addClassToday(api, { enrolled: 0 });
  const { publicListing } = listings;
  const reads = vi.spyOn(listings, 'publicListing');
  return {
    listingCache: new ListingCache(store, now),
    id: studio.id,
    session,
    reads,
    publicListing,
  };
}

function rename(studioId: string, name: string): Promise<unknown> {
  return store.write(studioId, ({ db }) => db.updateTable('studios').set({ name }).execute());
}

test('a crowd shares one read', async () => {
  const { listingCache, id, reads } = await arrange();
  await Promise.all(Array.from({ length: 50 }, () => listingCache.of(id)));
  await listingCache.of(id);
  expect(reads).toHaveBeenCalledTimes(1);
});

test('a read that a write overtakes is not kept', async () => {
  const { listingCache, id, reads, publicListing } = await arrange();
  reads.mockImplementationOnce(async (scope) => {
    const stale = await publicListing(scope);
    await rename(id, 'Renamed');
    return stale;
  });
  expect((await listingCache.of(id))?.listing.studio.name).toBe('Riverside Pilates');
  expect((await listingCache.of(id))?.listing.studio.name).toBe('Renamed');
});

test('a watched listing stands until a write, a lost feed or its time', async () => {
  let now = START;
  const { listingCache, id } = await arrange(() => now);
  const endings: (() => unknown)[] = [
    () => rename(id, 'Renamed'),
    () => (now = addMs(START, DAY_MS)),
    () => store.changes.setLive(false),
  ];
  for (const end of endings) {
    now = clock();
    const current = await listingCache.of(id);
    now = clock();
    const stands = current && listingCache.watch(current);
    expect(stands?.()).toBe(true);
    await end();
    expect(stands?.()).toBe(false);
  }
});

test('a read that fails is not kept', async () => {
  const { listingCache, id, reads } = await arrange();
  reads.mockRejectedValueOnce(new Error('The database is away.'));
  await expect(listingCache.of(id)).rejects.toThrow('away');
  expect(await listingCache.of(id)).not.toBeNull();
});

test('a listing is used only between the instants it was made for', async () => {
  let now = addMs(START, 3_600_000);
  const { listingCache, id, session, reads } = await arrange(() => now);
  expect((await listingCache.of(id))?.until).toBe(session.starts_at);

  for (const [instant, count] of [
    [addMs(session.starts_at, -1), 1],
    [session.starts_at, 2],
    [addMs(START, -1), 3],
  ] as const) {
    now = instant;
    await listingCache.of(id);
    expect(reads).toHaveBeenCalledTimes(count);
  }
});

test('nothing is kept while the change feed is lost, or from before it came back', async () => {
  const { listingCache, id } = await arrange();
  const name = async () => (await listingCache.of(id))?.listing.studio.name;
  const renameUnannounced = (to: string) =>
    store.shared.updateTable('studios').set({ name: to }).where('id', '=', id).execute();
  await name();

  store.changes.setLive(false);
  for (const to of ['First', 'Second']) {
    await renameUnannounced(to);
    expect(await name()).toBe(to);
  }
  await renameUnannounced('Third');
  store.changes.setLive(true);
  expect(await name()).toBe('Third');
});

test('a document is rendered once per key, and the oldest make way for the newest', async () => {
  const documents = new Documents(server.services.shortcuts);
  const render = vi.fn(() => ({ body: Buffer.alloc(1_000_000), headers: {} }));
  const get = async (key: string) => documents.get(key, 'identity', render);
  await Promise.all(['first', 'first', 'second', 'second'].map(get));
  expect(render).toHaveBeenCalledTimes(2);

  expect(await Promise.all(range(40).map(String).map(get))).not.toContain(undefined);
  await get('newest');
  render.mockClear();
  await get('newest');
  await get('second');
  expect(render).toHaveBeenCalledTimes(1);
});

test('a render that fails is tried again by the next visitor', async () => {
  const documents = new Documents(server.services.shortcuts);
  const failing = documents.get('page', 'identity', () => Promise.reject(new Error('No memory')));
  await expect(failing).rejects.toThrow('No memory');
  const page = { body: Buffer.from('page'), headers: {} };
  expect((await documents.get('page', 'identity', () => page)).body).toEqual(page.body);
});
