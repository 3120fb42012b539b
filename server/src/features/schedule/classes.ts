import {
  type ClassChanges,
  type ClassQuery,
  type ClassTemplate,
  type NewClass,
  type Page,
  termPlacesLeft,
  weekdayOf,
} from '@studio/core';
import { type SelectQueryBuilder, sql } from 'kysely';
import { groupBy, omit } from 'lodash-es';

import { matching, requireReferences } from '../../db/filters';
import { newId } from '../../db/ids';
import { pageOf } from '../../db/paging';
import { insertRows, isRepeat, requireRoom, requireRow } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { Tables } from '../../db/tables';
import type { ClassRow } from '../../db/tables/schedule';
import { invalid, notFound } from '../../refusal';
import { decimal, minorUnits } from '../../amounts';
import { getTerm, requireOpen, requireTeachingDay } from './terms';

const MAX_CLASSES_PER_TERM = 200;

type CountedClass = ClassRow & { enrolled_count: number; slot: string };

function countedClasses(scope: Scope): SelectQueryBuilder<Tables, 'classes', CountedClass> {
  return scope.db
    .selectFrom('classes')
    .selectAll()
    .select((eb) => [
      eb
        .selectFrom('bookings')
        .select((bookings) => bookings.fn.countAll<number>().as('count'))
        .whereRef('bookings.class_id', '=', 'classes.id')
        .where('bookings.session_id', 'is', null)
        .where('bookings.status', '=', 'booked')
        .$asScalar()
        .$notNull()
        .as('enrolled_count'),
      sql<string>`cast((weekday + 6) % 7 as text) || start_time`.as('slot'),
    ]);
}

/** Until a class has sessions, its capacity is all there is to go by. A one-off has no term places. */
async function classViews(scope: Scope, rows: CountedClass[]): Promise<ClassTemplate[]> {
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const ahead = await scope.db
    .selectFrom('sessions')
    .select(['class_id', 'capacity', 'booked_count', 'held_count'])
    .where('class_id', 'in', ids)
    .where('starts_at', '>', scope.now)
    .where('cancelled_by', 'is', null)
    .execute();
  const aheadOf = groupBy(ahead, 'class_id');
  return rows.map((row) => {
    const planned = { capacity: row.capacity, booked_count: row.enrolled_count };
    const sessions = row.generated ? (aheadOf[row.id] ?? []) : [planned];
    return {
      ...row,
      drop_in_price: decimal(scope, row.drop_in_price),
      term_price: decimal(scope, row.term_price),
      term_places_left: row.date === null ? termPlacesLeft(sessions) : null,
    };
  });
}

export function findClass(scope: Scope, id: string): Promise<ClassRow> {
  return requireRow(scope, 'classes', id, 'class');
}

export function classesOfTerm(scope: Scope, termId: string): Promise<ClassRow[]> {
  return scope.db.selectFrom('classes').selectAll().where('term_id', '=', termId).execute();
}

export async function getClass(scope: Scope, id: string): Promise<ClassTemplate> {
  const [template] = await classViews(
    scope,
    await countedClasses(scope).where('id', '=', id).execute(),
  );
  if (!template) throw notFound('class');
  return template;
}

export async function listClasses(scope: Scope, query: ClassQuery): Promise<Page<ClassTemplate>> {
  await requireReferences(scope, query);
  const classes = matching(countedClasses(scope), { term_id: query.term_id });
  const bySlot = scope.db.selectFrom(classes.as('listed')).selectAll();
  const page = await pageOf(bySlot, query, { by: ['slot', 'id'] }, (row) => row);
  return { ...page, items: await classViews(scope, page.items) };
}

export async function createClass(scope: Scope, input: NewClass): Promise<ClassRow> {
  const term = await getTerm(scope, input.term_id);
  const details = {
    ...input,
    id: input.id ?? newId(),
    location: input.location ?? '',
    date: input.date ?? null,
    weekday: input.date == null ? (input.weekday ?? 0) : weekdayOf(input.date),
    listed: input.listed ?? true,
    description: input.description ?? '',
    address: input.address ?? '',
    drop_in_price: minorUnits(scope, 'drop_in_price', input.drop_in_price),
    term_price: input.date == null ? minorUnits(scope, 'term_price', input.term_price ?? 0) : 0,
  };
  if (!(await isRepeat(scope, 'classes', input.id, details))) {
    requireOpen(term);
    if (details.date !== null) requireTeachingDay(term, details.date);
    const siblings = scope.db.selectFrom('classes').where('term_id', '=', term.id);
    await requireRoom(siblings, { limit: MAX_CLASSES_PER_TERM, of: 'classes in a term' });
    await scope.db
      .insertInto('classes')
      .values({ ...details, generated: false, ended: false })
      .execute();
  }
  return findClass(scope, details.id);
}

export function storeClass(
  scope: Scope,
  id: string,
  changes: Partial<ClassRow>,
): Promise<ClassRow> {
  return scope.db
    .updateTable('classes')
    .set({ ...changes, ...(changes.date && { weekday: weekdayOf(changes.date) }), id })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('class'));
}

export async function markGenerated(scope: Scope, templates: readonly ClassRow[]): Promise<void> {
  const ids = templates.filter(({ generated }) => !generated).map(({ id }) => id);
  if (ids.length === 0) return;
  await scope.db.updateTable('classes').set({ generated: true }).where('id', 'in', ids).execute();
}

/** Saves the class alone; the caller brings its sessions in line. A one-off stays one. */
export async function saveClass(
  scope: Scope,
  template: ClassRow,
  changes: ClassChanges,
): Promise<ClassRow> {
  if (changes.date !== undefined && changes.date !== template.date) {
    if (template.date === null)
      throw invalid({ date: 'A weekly class has a weekday, not a date.' });
    requireTeachingDay(await getTerm(scope, template.term_id), changes.date);
  }
  const price = (name: 'drop_in_price' | 'term_price'): number | undefined =>
    changes[name] === undefined ? undefined : minorUnits(scope, name, changes[name]);
  const saved = {
    ...changes,
    drop_in_price: price('drop_in_price'),
    term_price: price('term_price'),
  };
  const isOneOff = template.date !== null;
  return storeClass(scope, template.id, isOneOff ? omit(saved, 'weekday', 'term_price') : saved);
}

/** Copies the weekly classes that have not ended, and gives each copy by its original's id. */
export async function copyClasses(
  scope: Scope,
  fromTermId: string,
  term_id: string,
): Promise<Map<string, ClassRow>> {
  const copies = new Map(
    (await classesOfTerm(scope, fromTermId))
      .filter(({ ended, date }) => !ended && date === null)
      .map((source) => [source.id, { ...source, id: newId(), term_id, generated: false }]),
  );
  const rows = [...copies.values()].map((copy) => omit(copy, 'studio_id'));
  await insertRows(scope, 'classes', rows);
  return copies;
}

/** With its sessions, seats and bookings. */
export async function removeClass(scope: Scope, id: string): Promise<void> {
  await scope.db.deleteFrom('classes').where('id', '=', id).execute();
}
