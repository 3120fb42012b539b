import {
  classFields,
  type ClassTemplate,
  field,
  fold,
  type Session,
  spacesLeft,
  weekdayOf,
} from '@studio/core';
import { pick } from 'lodash-es';
import { z } from 'zod';

import { conflict } from '../refusal';
import { refreshSessions } from '../workflows/timetable';
import { classesOfTerm, createClass, getClass, listClasses } from '../features/schedule/classes';
import { listSessions, sessionsWhere } from '../features/schedule/sessions';
import { getTerm, listTerms } from '../features/schedule/terms';
import { bounded, defineTool, paging } from './tool';

/** Names, because an assistant cannot be relied on to count weekdays from Sunday. */
const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;

function describeClass(template: ClassTemplate): object {
  return {
    ...pick(template, 'id', 'term_id', 'name', 'start_time', 'duration_min', 'location'),
    ...pick(template, 'capacity', 'enrolled_count', 'drop_in_price', 'term_price', 'ended'),
    weekday: WEEKDAYS[template.weekday],
  };
}

export function describeSession(session: Session): object {
  return {
    ...pick(session, 'id', 'class_id', 'name', 'date', 'start_time', 'duration_min', 'location'),
    ...pick(session, 'status', 'booked_count'),
    weekday: WEEKDAYS[weekdayOf(session.date)],
    spaces_left: spacesLeft(session),
  };
}

export const scheduleTools = [
  defineTool({
    name: 'list_classes',
    description:
      "Gives today's date, the terms (latest first) and the weekly classes of those not closed, with the ids that other tools take.",
    needs: 'read',
    input: z.object({ term_id: field.id.optional().describe("Only this term's classes.") }),
    async run(scope, { term_id }) {
      const everything = { limit: field.MAX_PAGE };
      const terms = (await listTerms(scope, everything)).items.reverse();
      const open = terms.filter(({ status }) => status !== 'closed').map(({ id }) => id);
      const classes: ClassTemplate[] = [];
      for (const id of term_id ? [term_id] : open) {
        classes.push(...(await listClasses(scope, { ...everything, term_id: id })).items);
      }
      return {
        today: scope.today,
        studio: pick(scope.studio, 'name', 'timezone', 'currency'),
        terms: bounded(
          terms.map((term) => pick(term, 'id', 'name', 'start_date', 'end_date', 'status')),
        ),
        classes: bounded(classes.map(describeClass)),
      };
    },
  }),

  defineTool({
    name: 'list_sessions',
    description:
      'Lists dated sessions in time order, with places booked and left. With no filter it starts today.',
    needs: 'read',
    input: z.object({
      from: field.anyDay.optional(),
      to: field.anyDay.optional(),
      term_id: field.id.optional(),
      class_id: field.id.optional(),
      ...paging,
    }),
    async run(scope, query) {
      const narrowed = query.to ?? query.term_id ?? query.class_id;
      const from = query.from ?? (narrowed ? undefined : scope.today);
      const { items, next_cursor } = await listSessions(scope, { ...query, from });
      return { today: scope.today, items: items.map(describeSession), next_cursor };
    },
  }),

  defineTool({
    name: 'create_class',
    description:
      "Adds a weekly class to a term and generates its sessions. Prices are decimals in the studio's currency. It books nobody and costs no credits.",
    needs: 'classes:write',
    input: classFields.extend({ term_id: field.id, weekday: field.choice(WEEKDAYS) }),
    async run(scope, input) {
      const term = await getTerm(scope, input.term_id);
      const weekday = WEEKDAYS.indexOf(input.weekday);
      // Assistants repeat calls, and bring no key to tell a repeat by.
      const twin = (await classesOfTerm(scope, term.id)).find(
        (other) =>
          !other.ended &&
          other.weekday === weekday &&
          other.start_time === input.start_time &&
          fold(other.name) === fold(input.name),
      );
      if (twin) {
        throw conflict('class_exists', `${term.name} already has this class, with id ${twin.id}.`);
      }
      const created = await createClass(scope, { ...input, weekday });
      await refreshSessions(scope, term, [created]);
      const sessions = await sessionsWhere(scope, { class_id: created.id });
      return {
        class: describeClass(await getClass(scope, created.id)),
        term: pick(term, 'name', 'status'),
        session_dates: sessions.map(({ date }) => date),
      };
    },
  }),
];
