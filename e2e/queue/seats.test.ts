import { bookingApi, makeUpToUse, seatApi, type Session } from '@studio/core';
import fc from 'fast-check';
import { mapValues, pick } from 'lodash-es';
import { expect, test } from 'vitest';

import type { Change } from '../../app/src/data/queue/items';
import { layOverMakeUps } from '../../app/src/data/queue/overlay-seats';
import { overCapacity, planPayment, planRemoval, planWalkIn } from '../../app/src/data/queue/plans';
import {
  planAway,
  planBack,
  planSwap,
  planUnspend,
  planUnswap,
} from '../../app/src/data/queue/plans-seats';
import { addClass, addClassToday, addClient, useTestServer } from '../../server/src/testing';
import { Phone } from './phone';

const server = await useTestServer();

/** Two clients on Pilates for the term, and a Yoga class that they can swap into. */
async function studio(yogaPlaces = 12) {
  const { api, token } = await server.signUp();
  const { term, sessions, clients } = await addClassToday(api, { enrolled: 2 });
  const yoga = await addClass(api, term, { name: 'Yoga', weekday: 4, capacity: yogaPlaces });
  const [own, others] = [sessions.slice(3, 5), yoga.sessions.slice(3, 5)];
  const phone = new Phone(server.url, token, () => Date.parse(server.services.clock()));
  await phone.read([...own, ...others]);
  return { api, phone, clients, own, others };
}

const moves = ['away', 'away', 'swap', 'back', 'present', 'drop in', 'make-up', 'remove', 'pay'];
const step = fc.record({
  move: fc.constantFrom(...moves),
  who: fc.nat(1),
  from: fc.nat(1),
  to: fc.nat(1),
  makeUp: fc.boolean(),
});

test('what a phone shows with no signal is what the server makes of it', async () => {
  const history = fc.array(step, { minLength: 8, maxLength: 20 });
  await fc.assert(
    fc.asyncProperty(history, async (steps) => {
      const { api, phone, clients, own, others } = await studio();
      const all = [...own, ...others];
      const usable = (clientId: string) => layOverMakeUps([], phone.queue.items, clientId);

      for (const { move, who, from, to, makeUp } of steps) {
        const [client, here, there] = [clients[who], own[from], others[to]];
        if (!client || !here || !there) throw new Error('Out of range.');
        const [line, visit] = [here, there].map((each) => phone.view(each).lines[client.id]);
        if (!line) throw new Error('A term client is always listed.');
        const [atOwn, atOther] = [phone.context(here), phone.context(there)];
        const missedSessionId = makeUpToUse(usable(client.id), there.date)?.session_id;
        const add = (changes: Change[] | string | false | undefined): unknown =>
          Array.isArray(changes) && phone.queue.add(changes, line.marked_at);

        const unspent = line.make_up !== 'spent';
        if (move === 'away') add(!line.away && [planAway(atOwn, line, makeUp)]);
        if (move === 'swap') add(unspent && !visit && [planSwap(atOwn, line, atOther.session)]);
        if (move === 'back') add(unspent && line.away && [planBack(atOwn, line, false)]);
        if (
          move === 'back' &&
          line.away &&
          visit &&
          visit.booking.id === line.spent_on &&
          !visit.present
        ) {
          add([...planUnspend(atOwn, line, atOther.session), planBack(atOwn, line, false)]);
        }
        if (move === 'present' && unspent) phone.mark(here, client.id, true);
        if (move === 'drop in') add(!visit && planWalkIn(atOther, { client, way: 'drop_in' }));
        if (move === 'make-up' && usable(client.id).length === 1) {
          add(!visit && planWalkIn(atOther, { client, way: 'make_up', missedSessionId }));
        }
        if (move === 'remove' && visit?.booking.make_up) add(planRemoval(atOther, visit));
        if (move === 'pay' && line.debt && Number(line.debt.owed) >= 45) {
          add([planPayment(atOwn, client, line.debt, { amount: '45.00', method: 'cash' })]);
        }
      }

      const shown = () =>
        all.map((session) => {
          const { order, lines, session: counted } = phone.view(session);
          const rows = mapValues(lines, (line) => ({
            ...pick(line, 'away', 'present', 'make_up', 'booking.type', 'booking.make_up'),
            owed: line.debt?.owed,
          }));
          return { order, rows, booked: counted.booked_count };
        });
      const offline = shown();
      const expectedMakeUps = clients.flatMap(({ id }) => usable(id)).length;
      expect(await phone.queue.send()).toMatchObject({ refused: 0 });
      await phone.read(all);
      expect(shown(), 'laid over data that includes it').toEqual(offline);
      await phone.catchUp(all);
      expect(shown()).toEqual(offline);
      const { items } = await api(seatApi.makeUps, { query: { usable: 'true' } });
      expect(items).toHaveLength(expectedMakeUps);
    }),
    { numRuns: 12, endOnFailure: true },
  );
});

test('a swap into a session that has filled changes nothing, and its undo waits with it', async () => {
  const { api, phone, clients, own, others } = await studio(1);
  const [here, there] = [own[0], others[0]] as [Session, Session];
  const amy = String(clients[0]?.id);
  const lineAt = (session: Session) => phone.view(session).lines[amy];
  const line = lineAt(here);
  if (!line) throw new Error('Amy is on the term.');
  const swap = planSwap(phone.context(here), line, there);
  phone.queue.add([swap]);
  const { id: client_id } = await addClient(api);
  await api(bookingApi.create, { body: { client_id, type: 'drop_in', session_id: there.id } });

  await phone.queue.send();
  expect(phone.unsent).toMatchObject([{ refusal: { code: 'class_full' } }]);
  expect([lineAt(here), lineAt(there)]).toMatchObject([{ away: false, refused: true }, undefined]);

  phone.queue.add([...planUnswap(swap), planBack(phone.context(here), line, true)]);
  expect(await phone.queue.send()).toMatchObject({ sent: 0, refused: 0 });
  phone.queue.replace(String(phone.unsent[0]?.id), overCapacity(swap));
  phone.faults = ['lose_reply'];
  await phone.queue.send();
  expect(await phone.queue.send()).toMatchObject({ sent: 3, refused: 0 });
  await phone.catchUp([here, there]);
  expect([lineAt(here), lineAt(there)]).toMatchObject([
    { away: false, make_up: 'none' },
    undefined,
  ]);
});

test('a swap is undone from another phone, though a reply is lost', async () => {
  const { api, phone, clients, own, others } = await studio();
  const [here, there] = [own[0], others[0]] as [Session, Session];
  const client_id = String(clients[0]?.id);
  await api(seatApi.away, { id: here.id, body: { client_id, instead: there.id } });
  await phone.read([here, there]);
  const lines = () => [here, there].map((session) => phone.view(session).lines[client_id]);
  const [line] = lines();
  if (!line) throw new Error('Amy is on the term.');

  const context = phone.context(here);
  phone.queue.add([...planUnspend(context, line, there), planBack(context, line, false)]);
  const undone = [{ away: false, make_up: 'none' }, undefined];
  expect(lines()).toMatchObject(undone);
  phone.faults = ['lose_reply'];
  await phone.queue.send();
  expect(await phone.queue.send()).toMatchObject({ sent: 2, refused: 0 });
  await phone.catchUp([here, there]);
  expect(lines()).toMatchObject(undone);
  expect((await api(seatApi.makeUps, { query: {} })).items).toEqual([]);
});
