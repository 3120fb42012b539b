import {
  attendanceApi,
  bookingApi,
  clientApi,
  paymentApi,
  seatApi,
  sessionApi,
} from '@studio/core';
import Database from 'better-sqlite3';
import { expect, it, onTestFinished, vi } from 'vitest';

import { ownPageOf } from '../../../testing/own-page';
import { addClassToday, onPostgres, useTestServer } from '../testing';

const server = await useTestServer();

const WHOLE_STUDIO =
  /^SEARCH (seats|attendance|sessions|bookings|purchases|alerts) .*\(studio_id=\?\)/;

it.skipIf(onPostgres)(
  "finds one client's or class's rows without reading the studio's",
  async () => {
    const prepare = vi.spyOn(Database.prototype, 'prepare');
    onTestFinished(() => prepare.mockRestore());
    const { api } = await server.signUp();
    const { template, session, sessions, clients } = await addClassToday(api, { enrolled: 2 });
    const client_id = String(clients[0]?.id);
    const { booking_id } = await api(attendanceApi.mark, {
      body: { session_id: session.id, client_id, present: true },
    });
    await api(seatApi.away, { id: String(sessions.at(-1)?.id), body: { client_id } });
    await api(attendanceApi.register, { id: session.id });
    await api(sessionApi.list, { query: { class_id: template.id } });
    await api(bookingApi.leaving, { id: booking_id });
    await api(seatApi.coming, { id: client_id });
    await api(seatApi.attendance, { id: client_id });
    await api(paymentApi.account, { id: client_id });
    const page = await ownPageOf(api, clients[0]);
    await page.html();
    await page.html('/calendar.ics');
    await api(clientApi.remove, { id: client_id });

    const [connection] = prepare.mock.contexts as [Database.Database];
    const queries = prepare.mock.calls.map(([text]) => text).filter((text) => /^select/.test(text));
    const wide = queries.filter((text) =>
      connection
        .prepare<unknown[], { detail: string }>(`explain query plan ${text}`)
        .all(text.match(/\?/g) ?? [])
        .some(({ detail }) => WHOLE_STUDIO.test(detail)),
    );
    expect(queries.length).toBeGreaterThan(50);
    expect(wide.filter((text) => !text.includes(' in ()'))).toEqual([]);
  },
);
