import type { ClassTemplate } from '@studio/core';
import { t } from 'i18next';

import type { PillProps } from '../common';

/** How many more clients can enrol for the term. */
export function placesPill(template: ClassTemplate): PillProps {
  const { term_places_left: count, enrolled_count: booked, capacity } = template;
  if (count === null) return { label: t('schedule.booked', { booked, capacity }) };
  return { label: t('enrolment.placesLeft', { count }), tone: count > 0 ? 'good' : 'warning' };
}
