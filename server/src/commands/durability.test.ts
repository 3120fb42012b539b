import {
  accountApi,
  attendanceApi,
  bookingApi,
  packApi,
  paymentApi,
  sessionApi,
} from '@studio/core';
import { sumBy, uniqBy } from 'lodash-es';
import { expect, it } from 'vitest';

import {
  addActiveTerm,
  addClass,
  addClients,
  apiCaller,
  install,
  newDatabaseUrl,
  sellPack,
  signUp,
} from '../testing';

it.each(['SIGKILL', 'SIGTERM'] as const)(
  'after %s mid-write, has every acknowledged write and none half done',
  async (signal) => {
    const { start } = install({ DATABASE_URL: await newDatabaseUrl() });
    const server = await start();
    const { api, token } = await signUp(server, 'jo@example.com');
    const term = await addActiveTerm(api, { start_date: '2098-01-01', end_date: '2098-12-31' });
    const { sessions } = await addClass(api, term);
    const clients = await addClients(api, 8);
    for (const { id } of clients) await sellPack(api, id, 60);

    const acknowledged: string[] = [];
    let stopped: Promise<void> | undefined;
    await Promise.allSettled(
      clients.map(async ({ id: client_id }) => {
        for (const [week, { id: session_id }] of sessions.entries()) {
          const book_as = week % 2 === 0 ? 'pack' : 'drop_in';
          acknowledged.push(
            (
              await api(attendanceApi.mark, {
                body: { session_id, client_id, present: true, book_as },
              })
            ).id,
          );
          if (acknowledged.length >= 60) stopped ??= server.stop(signal);
        }
      }),
    );
    await stopped;

    const again = apiCaller((await start()).url, token);
    const query = { limit: 500 };
    const marks = (await again(attendanceApi.list, { query })).items;
    const bookings = (await again(bookingApi.list, { query })).items;
    const packs = (await again(packApi.list, { query })).items;
    const places = (await again(sessionApi.list, { query })).items;
    expect(marks.length).toBeLessThan(clients.length * sessions.length);
    expect(marks.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
    expect(bookings.map(({ id }) => id).sort()).toEqual(
      marks.map(({ booking_id }) => booking_id).sort(),
    );
    expect(sumBy(places, 'booked_count')).toBe(marks.length);
    const fromPacks = sumBy(packs, (pack) => pack.sessions_total - pack.sessions_left);
    expect(fromPacks + (await again(paymentApi.listPurchases, { query })).items.length).toBe(
      marks.length,
    );
    expect((await again(accountApi.getStudio)).credit_balance).toBe(
      20 - uniqBy(marks, 'client_id').length,
    );
  },
);
