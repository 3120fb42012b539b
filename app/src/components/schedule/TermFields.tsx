import { addDays, type Day, daysBetween, MAX_TERM_DAYS } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { weeksIn } from '../../utils/terms';
import { DateField, layout, Txt } from '../common';
import { FormDates, FormText, useField } from '../editing';
import type { TermForm } from './useTermForm';

interface Props {
  form: TermForm;
  /** The term exists already, so its end date is hers and not a suggestion. */
  saved?: boolean;
}

export function TermFields({ form, saved = false }: Props): ReactElement {
  const { t } = useTranslation();
  const [start, end] = useWatch({ control: form.control, name: ['start_date', 'end_date'] });
  const startField = useField({ form, name: 'start_date' });
  const endField = useField({ form, name: 'end_date' });
  const [endIsSet, setEndIsSet] = useState(false);

  const moveStart = (day: Day | null): void => {
    startField.onChange(day);
    if (day !== null && (!(saved || endIsSet) || day > end)) {
      endField.onChange(addDays(day, daysBetween(start, end)));
    }
  };
  const setEnd = (day: Day | null): void => {
    endField.onChange(day);
    setEndIsSet(true);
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
        <DateField
          label={t('terms.end')}
          value={end}
          error={endField.error}
          onChange={setEnd}
          hint={t('terms.weeks', { count: weeksIn({ start_date: start, end_date: end }) })}
          min={start}
          max={addDays(start, MAX_TERM_DAYS - 1)}
          style={layout.half}
        />
      </View>
      <Txt variant="detail" tone="secondary">
        {t('credits.oneTerm')}
      </Txt>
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
