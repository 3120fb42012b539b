import { type ClassTemplate, type Day, type WallTime, weekdayOf } from '@studio/core';

import { dotted, formatDay, formatWallTime, weekdayName } from './format';

type Slot = Pick<ClassTemplate, 'weekday' | 'start_time' | 'duration_min'>;

export type ClassPlan = Slot &
  Pick<
    ClassTemplate,
    | 'name'
    | 'capacity'
    | 'drop_in_price'
    | 'term_price'
    | 'location'
    | 'address'
    | 'description'
    | 'date'
    | 'listed'
  >;

/**
 * First values for a new class. What her classes usually share comes from the last public
 * weekly one: a private lesson's address must not find its way onto the public page.
 */
export function planClass(today: Day, earlier: readonly ClassPlan[]): ClassPlan {
  const before = earlier.filter(({ listed, date }) => listed && date === null).at(-1);
  return {
    name: '',
    date: null,
    listed: true,
    weekday: weekdayOf(today),
    start_time: '18:00',
    duration_min: before?.duration_min ?? 60,
    capacity: before?.capacity ?? 12,
    drop_in_price: before?.drop_in_price ?? '',
    term_price: before?.term_price ?? '',
    location: before?.location ?? '',
    address: before?.address ?? '',
    description: '',
  };
}

function minuteOf(time: WallTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function overlaps(a: Slot, b: Slot): boolean {
  const gap = minuteOf(b.start_time) - minuteOf(a.start_time);
  return a.weekday === b.weekday && gap < a.duration_min && -gap < b.duration_min;
}

/** A one-off is sold only by the session, and is not copied to the next term. */
export function takesTermPlaces({ ended, date }: ClassTemplate): boolean {
  return !ended && date === null;
}

/** `Wednesday · 18:00`, or for a one-off `Sat 6 Mar · 10:00` */
export function formatSlot({ weekday, date, start_time }: Slot & { date: Day | null }): string {
  return dotted(date ? formatDay(date) : weekdayName(weekday), formatWallTime(start_time));
}

/** `Pilates (Wed)`, which tells apart classes of one name. */
export function nameWithDay({ name, weekday }: Pick<ClassTemplate, 'name' | 'weekday'>): string {
  return `${name} (${weekdayName(weekday, 'short')})`;
}
