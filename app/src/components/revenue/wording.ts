import {
  bookingTypes,
  type Currency,
  fromDecimal,
  type Period,
  type Purchase,
  type Revenue,
  toDecimal,
} from '@studio/core';
import { t } from 'i18next';
import sumBy from 'lodash/sumBy';

import { nameWithDay } from '../../utils/classes';
import { dotted, formatDateRange, formatDay, formatMonth } from '../../utils/format';
import { withQuietMonths } from '../../utils/periods';

export interface Breakdown {
  title: string;
  lines: { label: string; total: string }[];
}

/** What the screen charts and the printed summary tabulates. */
export function breakdownsOf({ by_month, by_term, by_type }: Revenue): Breakdown[] {
  return [
    {
      title: t('revenue.byMonth'),
      lines: withQuietMonths(by_month).map(({ month, total }) => ({
        label: formatMonth(month),
        total,
      })),
    },
    {
      title: t('revenue.byTerm'),
      lines: by_term.map(({ term_id, name, total }) => ({
        label: term_id === null ? t('revenue.noTerm') : name,
        total,
      })),
    },
    {
      title: t('revenue.byType'),
      lines: bookingTypes.map((type) => ({
        label: t(`revenue.types.${type}`),
        total: by_type[type],
      })),
    },
  ];
}

export function periodName({ from, to }: Period): string {
  return from && to ? formatDateRange(from, to) : t('revenue.period.allTime');
}

export function totalOf(purchases: readonly Purchase[], currency: Currency): string {
  return toDecimal(
    sumBy(purchases, ({ amount }) => fromDecimal(amount, currency)),
    currency,
  );
}

type Bought = Pick<Purchase, 'name' | 'weekday' | 'type' | 'session_date' | 'term_name'>;

/** `Pilates (Wed) · Spring` or `Pilates · Drop-in · Wed 10 Feb` */
export function boughtIn({ name, weekday, type, session_date, term_name }: Bought): string {
  if (name === '') return t('revenue.paidAhead');
  if (type === 'term') {
    return dotted(weekday === null ? name : nameWithDay({ name, weekday }), term_name);
  }
  return dotted(name, t(`revenue.type.${type}`), session_date && formatDay(session_date));
}
