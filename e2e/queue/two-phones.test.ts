import { randomUUID } from 'node:crypto';

import {
  addMs,
  attendanceApi,
  bookingApi,
  type Client,
  clientApi,
  DAY_MS,
  MINUTE_MS,
  packApi,
  paymentApi,
  type Session,
} from '@studio/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import type { QueueItem } from '../../app/src/data/queue/items';
import { sendable } from '../../app/src/data/queue/order';
import {
  addClassToday,
  addClients,
  sellPack,
  START,
  useTestServer,
} from '../../server/src/testing';
import type { Api } from '../../testing/api-caller';
import { type Fault, faults, Phone } from './phone';

const server = await useTestServer();

const place = { session: fc.nat(1), client: fc.nat(4) };
const mark = fc.record({
  ...place,
  do: fc.constant('mark'),
  present: fc.constantFrom(true, true, false, null),
});
const walkIn = fc.record({
  ...place,
  do: fc.constantFrom('walk in', 'walk in', 'newcomer'),
  way: fc.constantFrom('pack', 'drop_in', 'free'),
  paidBy: fc.constantFrom('cash', undefined),
});
const send = fc.record({
  do: fc.constant('send'),
  faults: fc.array(fc.constantFrom<Fault>('none', 'lose_reply', ...faults), { maxLength: 4 }),
});
const other = fc.record({ do: fc.constantFrom('restart', 'read', 'catch up') });
const steps = fc.array(
  fc.tuple(fc.boolean(), fc.oneof(mark, mark, mark, walkIn, walkIn, send, other)),
  {
    minLength: 15,
    maxLength: 45,
    size: 'max',
  },
);
const skew = fc.integer({ min: -DAY_MS, max: DAY_MS });

/** Two sessions of five places, two on the term, and three others of whom two hold a pack of one. */
async function arrange(api: Api): Promise<{ sessions: Session[]; clients: Client[] }> {
  const { sessions, clients: enrolled } = await addClassToday(api, { enrolled: 2, capacity: 5 });
  const others = await addClients(api, 3);
  for (const { id } of others.slice(0, 2)) {
    await sellPack(api, id, 1);
  }
  return { sessions: sessions.slice(1, 3), clients: [...enrolled, ...others] };
}

async function expectOnServerOnce(api: Api, item: QueueItem): Promise<void> {
  const { client, session } = item;
  if (item.kind === 'client') {
    const { items } = await api(clientApi.list, { query: { q: client.first_name } });
    expect(items).toMatchObject([{ id: client.id }]);
  } else if (item.kind === 'payment') {
    const { entries } = await api(paymentApi.account, { id: client.id });
    expect(entries.filter(({ id }) => id === item.payment_id)).toMatchObject([
      { amount: item.amount },
    ]);
  } else if (item.kind === 'mark') {
    const { entries } = await api(attendanceApi.register, { id: session.id });
    const own = entries.filter((entry) => entry.client.id === client.id);
    expect(own).toMatchObject([{ present: item.present }]);
    const query = { client_id: client.id, session_id: session.id, status: 'booked' } as const;
    expect((await api(bookingApi.list, { query })).items.length).toBeLessThanOrEqual(1);
  }
}

test('two phones end with the last intent on the server or under "Needs attention"', async () => {
  const seen = { onServer: 0, needingAttention: 0 };

  await fc.assert(
    fc.asyncProperty(steps, skew, skew, async (script, firstSkew, secondSkew) => {
      let now = START;
      await server.travelTo(now);
      const { api, token } = await server.signUp();
      const { sessions, clients } = await arrange(api);
      const phoneWith = (ms: number): Phone =>
        new Phone(server.url, token, () => Date.parse(now) + ms);
      const phones = [phoneWith(firstSkew), phoneWith(secondSkew)] as const;
      for (const phone of phones) {
        phone.queue.noteServerTime(now);
        await phone.read(sessions);
      }

      const intents = new Map<string, QueueItem>();
      const intend = (items: QueueItem[]): void => {
        for (const item of items) {
          intents.set(item.kind === 'mark' ? item.session.id + item.client.id : item.id, item);
        }
      };
      for (const [onFirst, step] of script) {
        const phone = phones[onFirst ? 0 : 1];
        now = addMs(now, MINUTE_MS);
        if ('session' in step) {
          const [session, client] = [sessions[step.session], clients[step.client]];
          if (!session || !client) throw new Error('The script is out of range.');
          if (step.do === 'mark') intend(phone.mark(session, client.id, step.present));
          else if (step.do === 'walk in') intend(phone.walkIn(session, { ...step, client }));
          else {
            const newcomer = { id: randomUUID(), first_name: `N${randomUUID()}`, last_name: '' };
            intend(phone.walkIn(session, { ...step, client: newcomer, contact: { phone: null } }));
          }
        } else if (step.do === 'send') {
          await server.travelTo(now);
          phone.faults = [...step.faults];
          await phone.queue.send();
        } else if (step.do === 'restart') {
          const before = sessions.map((session) => phone.view(session));
          await phone.restart();
          expect(sessions.map((session) => phone.view(session))).toEqual(before);
        } else await (step.do === 'read' ? phone.read(sessions) : phone.catchUp(sessions));
      }

      await server.travelTo(now);
      for (const phone of phones) {
        phone.faults = [];
        await phone.queue.send();
        expect(sendable(phone.queue.items)).toEqual([]);
      }
      const needingAttention = new Set(phones.flatMap(({ unsent }) => unsent.map(({ id }) => id)));
      for (const item of intents.values()) {
        seen[needingAttention.has(item.id) ? 'needingAttention' : 'onServer'] += 1;
        if (!needingAttention.has(item.id)) await expectOnServerOnce(api, item);
      }

      const marks = (await api(attendanceApi.list, { query: {} })).items;
      for (const { id, sessions_left } of (await api(packApi.list, { query: {} })).items) {
        expect(sessions_left).toBeGreaterThanOrEqual(0);
        expect(sessions_left).toBe(1 - marks.filter(({ pack_id }) => pack_id === id).length);
      }
    }),
    { numRuns: 30 },
  );

  // The scripts must reach both endings, or they prove little.
  expect(seen.onServer).toBeGreaterThan(0);
  expect(seen.needingAttention).toBeGreaterThan(0);
});
