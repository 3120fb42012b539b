import { expect, test } from 'vitest';

import { MAX_UNSENT } from '../../app/src/data/queue/engine';
import type { Change } from '../../app/src/data/queue/items';
import { Phone } from './phone';
import firstRelease from './stored-by-0.1.0.json';
import secondRelease from './stored-by-0.2.0.json';

const newClient: Change = {
  kind: 'client',
  phone: null,
  client: { id: 'cara', first_name: 'Cara', last_name: '' },
  session: {
    id: 'wednesday',
    term_id: 'spring',
    name: 'Pilates',
    date: '2027-02-10',
    drop_in_price: '8.50',
  },
};

async function phoneHolding(stored: Record<string, string> = {}): Promise<Phone> {
  const phone = new Phone('', '', () => 0);
  for (const [key, text] of Object.entries(stored)) phone.stored.set(key, text);
  await phone.restart();
  return phone;
}

test.each([
  ['0.1.0', firstRelease],
  ['0.2.0', secondRelease],
])('a queue stored by %s opens whole, and stays whole when saved again', async (_, stored) => {
  const phone = await phoneHolding({ old: JSON.stringify(stored) });
  const clockOffsetMs = stored.clock_offset_ms;
  expect(phone.queue.store.getState()).toMatchObject({ clockOffsetMs, unreadable: [] });
  expect(phone.queue.items).toEqual(stored.items);

  await phone.queue.save();
  expect([...phone.stored.values()].map((text) => JSON.parse(text) as unknown)).toEqual([stored]);
});

test.each([
  ['cut short', JSON.stringify(firstRelease).slice(0, 300)],
  ['from a newer app', JSON.stringify({ ...firstRelease, format: 2 })],
])('a queue that is %s is reported and left alone until it is discarded', async (_, text) => {
  const phone = await phoneHolding({ old: text });
  phone.queue.add([newClient]);
  await phone.restart();
  expect(phone.stored.get('old')).toBe(text);
  expect(phone.queue.store.getState()).toMatchObject({ unreadable: ['old'], items: [newClient] });

  await phone.queue.discardUnreadable();
  await phone.restart();
  expect(phone.queue.store.getState()).toMatchObject({ unreadable: [], items: [newClient] });
});

test('a queue whose clock a Wi-Fi sign-in page spoilt opens whole, and takes more', async () => {
  const phone = await phoneHolding({
    old: JSON.stringify({ ...firstRelease, clock_offset_ms: null }),
  });
  phone.queue.noteServerTime('<h1>Village Hall Wi-Fi</h1>');
  await phone.queue.save();
  phone.queue.add([newClient]);
  await phone.restart();
  expect(phone.queue.items).toMatchObject([...firstRelease.items, newClient]);
  expect(phone.queue.store.getState()).toMatchObject({ clockOffsetMs: 0, unreadable: [] });
});

test('two copies left by a crash give each item once', async () => {
  const text = JSON.stringify(firstRelease);
  expect((await phoneHolding({ old: text, new: text })).queue.items).toEqual(firstRelease.items);
});

test('a tap made before storage has been read joins the end of the stored queue', async () => {
  const phone = await phoneHolding({ old: JSON.stringify(firstRelease) });
  await phone.restart((starting) => starting.add([newClient]));
  await phone.restart();
  expect(phone.queue.items).toMatchObject([...firstRelease.items, newClient]);
});

test('a failed save is flagged until one succeeds, and spoils nothing stored before', async () => {
  const phone = await phoneHolding({ old: JSON.stringify(firstRelease) });
  phone.storageFull = true;
  phone.queue.add([newClient]);
  await phone.queue.save();
  expect(phone.queue.store.getState().unsaved).toBe(true);
  expect([...phone.stored.keys()]).toEqual(['old']);

  phone.storageFull = false;
  await phone.queue.save();
  expect(phone.queue.store.getState().unsaved).toBe(false);
  await phone.restart();
  expect(phone.queue.items).toHaveLength(firstRelease.items.length + 1);
});

test('a full queue takes no more, and still fits in one stored value', async () => {
  const phone = await phoneHolding();
  const largest = firstRelease.items[2] as Change;
  expect(phone.queue.add(Array<Change>(MAX_UNSENT).fill(largest))).toBe(true);
  expect(phone.queue.add([newClient])).toBe(false);
  await phone.queue.save();
  expect([...phone.stored.values()].join('').length).toBeLessThan(1_500_000);
});
