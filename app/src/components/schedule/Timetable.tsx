import { classColour, type ClassTemplate } from '@studio/core';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  dotted,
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

/** A term's classes under their weekdays. */
export function Timetable({ classes, onOpen, trailingFor }: Props): ReactElement {
  const { t } = useTranslation();
  if (classes.length === 0) return <Txt tone="secondary">{t('classes.none')}</Txt>;

  const row = (template: ClassTemplate): ReactElement => {
    const { id, name, ended, generated, enrolled_count: booked, capacity } = template;
    const status = ended
      ? { label: t('classes.ended') }
      : ({ label: t('schedule.booked', { booked, capacity }), glyph: 'clients' } as const);
    return (
      <StripeRow
        key={id}
        title={name}
        detail={dotted(
          formatWallTime(template.start_time),
          formatMinutes(template.duration_min),
          template.location,
        )}
        stripe={classColour(name)}
        pill={trailingFor ? undefined : status}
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

  return (
    <>
      {WEEKDAYS_FROM_MONDAY.map((weekday) => {
        const onDay = classes.filter((template) => template.weekday === weekday);
        return (
          onDay.length > 0 && (
            <Fragment key={weekday}>
              <Txt role="heading" variant="label" tone="secondary">
                {weekdayName(weekday)}
              </Txt>
              {onDay.map(row)}
            </Fragment>
          )
        );
      })}
    </>
  );
}
