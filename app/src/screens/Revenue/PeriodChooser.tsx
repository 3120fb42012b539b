import type { Period } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateField, FilterChips, layout } from '../../components/common';
import { useToday } from '../../data/sign-in';
import { type Preset, presetPeriod, PRESETS } from '../../utils/periods';

/** A preset follows the calendar; chosen dates stay put. */
export type PeriodChoice = Preset | Period;

interface Props<Choice = PeriodChoice> {
  value: Choice;
  onChange: (choice: Choice) => void;
}

export function PeriodChooser({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const dates = typeof value === 'string' ? undefined : value;
  return (
    <FilterChips<Preset | 'dates'>
      label={t('revenue.period.label')}
      options={[...PRESETS, 'dates' as const].map((option) => ({
        value: option,
        label: t(`revenue.period.${option}`),
      }))}
      value={typeof value === 'string' ? value : 'dates'}
      onChange={(option) =>
        onChange(option === 'dates' ? (dates ?? presetPeriod('thisMonth', today)) : option)
      }
    />
  );
}

/** The chosen dates, apart from the chips so that they can scroll away. */
export function PeriodDates({ value, onChange }: Props<Period>): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={layout.pair}>
      {(['from', 'to'] as const).map((end) => (
        <DateField
          key={end}
          label={t(`revenue.period.${end}`)}
          value={value[end] ?? null}
          {...(end === 'from' ? { max: value.to } : { min: value.from })}
          onChange={(day) => day && onChange({ ...value, [end]: day })}
          style={layout.half}
        />
      ))}
    </View>
  );
}
