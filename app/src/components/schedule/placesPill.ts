import { type ClassTemplate, spacesLeft } from '@studio/core';
import { t } from 'i18next';

import type { PillProps } from '../common';

/** How many more clients can enrol for the term. */
export function placesPill({ capacity, enrolled_count }: ClassTemplate): PillProps {
  const count = spacesLeft({ capacity, booked_count: enrolled_count });
  return { label: t('enrolment.placesLeft', { count }), tone: count > 0 ? 'good' : 'warning' };
}
