import { classColour, type ClassTemplate } from '@studio/core';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  dotted,
  formatDay,
  formatMinutes,
  formatWallTime,
  weekdayName,
  WEEKDAYS_FROM_MONDAY,
} from '../../utils/format';
import { StripeRow, Txt } from '../common';

interface Props {
  classes: readonly ClassTemplate[];
  onOpen: (template: ClassTemplate) => void;
  /** Takes the place of a row's count of clients. */
  trailingFor?: (template: ClassTemplate) => ReactNode;
}

/** A term's classes under their weekdays, then its one-offs. */
export function Timetable({ classes, onOpen, trailingFor }: Props): ReactElement {
  const { t } = useTranslation();
  if (classes.length === 0) return <Txt tone="secondary">{t('classes.none')}</Txt>;

  const row = (template: ClassTemplate): ReactElement => {
    const { id, name, date, listed, ended, generated, enrolled_count: booked, capacity } = template;
    const status = ended
      ? { label: t('classes.ended') }
      : ({ label: t('schedule.booked', { booked, capacity }), glyph: 'clients' } as const);
    return (
      <StripeRow
        key={id}
        title={name}
        detail={dotted(
          date && formatDay(date),
          formatWallTime(template.start_time),
          formatMinutes(template.duration_min),
          template.location,
          !listed && t('classes.private'),
        )}
        stripe={classColour(name)}
        pill={trailingFor || (date && !ended) ? undefined : status}
        pills={
          generated || ended || trailingFor
            ? []
            : [{ label: t('classes.noSessions'), tone: 'warning' }]
        }
        trailing={trailingFor?.(template)}
        onPress={() => onOpen(template)}
      />
    );
  };

  const [weekly, oneOffs] = partition(classes, { date: null });
  const groups = [
    ...WEEKDAYS_FROM_MONDAY.map((weekday) => ({
      title: weekdayName(weekday),
      members: weekly.filter((template) => template.weekday === weekday),
    })),
    { title: t('classes.oneOffs'), members: sortBy(oneOffs, 'date') },
  ];
  return (
    <>
      {groups.map(
        ({ title, members }) =>
          members.length > 0 && (
            <Fragment key={title}>
              <Txt role="heading" variant="label" tone="secondary">
                {title}
              </Txt>
              {members.map(row)}
            </Fragment>
          ),
      )}
    </>
  );
}
