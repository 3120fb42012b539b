import { channelsTo, field, fullName, type RegisterEntry } from '@studio/core';
import { pick } from 'lodash-es';
import { z } from 'zod';

import { listAttendance } from '../features/attendance/marks';
import { registerOf } from '../features/attendance/register';
import { findClient } from '../features/clients/clients';
import { listClients } from '../features/clients/search';
import { findSession } from '../features/schedule/sessions';
import { absentees, attendanceRates } from '../features/attendance/figures';
import { sessionsAwayFrom } from '../features/seats/away';
import { usableMakeUps } from '../features/seats/make-ups';
import { describeMakeUp, waitingList } from './places';
import { describeSession } from './schedule';
import { bounded, defineTool, paging } from './tool';

const within = { term_id: field.id.optional(), class_id: field.id.optional() };

const WHAT_COUNTS =
  'Only ended sessions whose register was taken count, and anyone not marked present there missed it, unless they were away. With no filter it covers the active terms.';

function who({ client }: RegisterEntry): object {
  return { client_id: client.id, name: fullName(client) };
}

export const clientTools = [
  defineTool({
    name: 'find_clients',
    description: 'Finds clients by name, phone, email, tag, class or term.',
    needs: 'read',
    input: z.object({
      q: field.line(200).optional().describe('Part of a name, phone number or email address.'),
      tag: field.line(40).optional(),
      ...within,
      ...paging,
    }),
    async run(scope, query) {
      const { items, next_cursor } = await listClients(scope, query);
      return {
        items: items.map((client) => ({
          ...pick(client, 'id', 'phone', 'email', 'tags'),
          name: fullName(client),
          reachable_by: channelsTo(client),
        })),
        next_cursor,
      };
    },
  }),

  defineTool({
    name: 'session_attendance',
    description:
      'Says who came to a session, who was absent, who is booked but not marked, who said they would be away, who is making up another session, and who is waiting for a place.',
    needs: 'read',
    input: z.object({ session_id: field.id }),
    async run(scope, { session_id }) {
      const { session, entries, away } = await registerOf(
        scope,
        await findSession(scope, session_id),
      );
      const marked = (value: boolean | null): object =>
        bounded(entries.filter(({ present }) => present === value).map(who));
      return {
        session: describeSession(session),
        present: marked(true),
        absent: marked(false),
        not_marked: marked(null),
        away: bounded(
          away.map((entry) => ({ ...who(entry), got_make_up: entry.make_up !== null })),
        ),
        making_up: bounded(entries.filter(({ booking }) => booking.make_up).map(who)),
        waiting: await waitingList(
          scope,
          (request) =>
            request.class_id === session.class_id &&
            (request.session_id ?? session_id) === session_id,
        ),
      };
    },
  }),

  defineTool({
    name: 'client_attendance',
    description:
      "Lists one client's attendance marks, latest first, with the sessions they were or will be away from, their usable make-ups and the waiting lists they are on.",
    needs: 'read',
    input: z.object({ client_id: field.id, ...paging }),
    async run(scope, query) {
      const name = fullName(await findClient(scope, query.client_id));
      const { items, next_cursor } = await listAttendance(scope, query);
      return {
        name,
        items: items.map((mark) => ({ ...pick(mark, 'date', 'present'), class: mark.name })),
        next_cursor,
        away: bounded(await sessionsAwayFrom(scope, query.client_id)),
        make_ups: bounded((await usableMakeUps(scope, query.client_id)).map(describeMakeUp)),
        waiting: await waitingList(scope, ({ client_id }) => client_id === query.client_id),
      };
    },
  }),

  defineTool({
    name: 'missed_sessions',
    description: `Lists enrolled clients who missed all of their class's last few sessions. ${WHAT_COUNTS}`,
    needs: 'read',
    input: z.object({
      count: field.wholeNumber(1, 20).default(3).describe('How many sessions in a row.'),
      ...within,
    }),
    run: async (scope, query) => bounded(await absentees(scope, query)),
  }),

  defineTool({
    name: 'attendance_rates',
    description: `Gives each class's places booked, places attended and percentage. ${WHAT_COUNTS}`,
    needs: 'read',
    input: z.object({ from: field.anyDay.optional(), to: field.anyDay.optional(), ...within }),
    run: async (scope, query) => bounded(await attendanceRates(scope, query)),
  }),
];
