import { addDays, type Day, daysBetween, MAX_TERM_DAYS } from '@studio/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { weeksIn } from '../../utils/terms';
import { DateField, layout } from '../common';
import { FormDate, FormDates, FormText, useField } from '../form';
import type { TermForm } from './useTermForm';

export function TermFields({ form }: { form: TermForm }): ReactElement {
  const { t } = useTranslation();
  const [start, end] = useWatch({ control: form.control, name: ['start_date', 'end_date'] });
  const startField = useField({ form, name: 'start_date' });

  const moveStart = (day: Day | null): void => {
    startField.onChange(day);
    if (day !== null && day > end) form.setValue('end_date', addDays(day, daysBetween(start, end)));
  };

  return (
    <>
      <FormText form={form} name="name" label={t('terms.name')} autoCapitalize="words" />
      <View style={layout.pair}>
        <DateField
          label={t('terms.start')}
          value={start}
          error={startField.error}
          onChange={moveStart}
          style={layout.half}
        />
        <FormDate
          form={form}
          name="end_date"
          label={t('terms.end')}
          hint={t('terms.weeks', { count: weeksIn({ start_date: start, end_date: end }) })}
          min={start}
          max={addDays(start, MAX_TERM_DAYS - 1)}
          style={layout.half}
        />
      </View>
      <FormDates
        form={form}
        name="exclusion_dates"
        label={t('terms.daysOff')}
        hint={t('terms.daysOffHint')}
        min={start}
        max={end}
      />
    </>
  );
}
