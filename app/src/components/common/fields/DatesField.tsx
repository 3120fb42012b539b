import type { Day } from '@studio/core';
import difference from 'lodash/difference';
import union from 'lodash/union';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { daysOf, runsOf, weeksOf } from '../../../utils/day-runs';
import { formatRun } from '../../../utils/format';
import { ActionButton } from '../buttons/ActionButton';
import { Chip } from './chips';
import { ChoiceSheet } from './ChoiceField';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldFrame';
import { layout } from '../layout/layout';
import { MonthGrid } from './MonthGrid';
import type { DayLimits } from './MonthGrid';
import { toggled } from './option';
import { Sheet } from '../overlays/Sheet';

export interface DatesFieldProps extends FieldProps, DayLimits {
  value: readonly Day[];
  onChange: (days: Day[]) => void;
}

/** Days that follow one another show as one chip. Given both limits, it also adds whole weeks. */
export function DatesField({ value, onChange, min, max, ...field }: DatesFieldProps): ReactElement {
  const { t } = useTranslation();
  const [adding, setAdding] = useState<'days' | 'week' | null>(null);
  const close = (): void => setAdding(null);
  const weeks = min && max ? weeksOf({ from: min, to: max }) : [];
  return (
    <FieldFrame {...field}>
      <View style={layout.wrap}>
        {runsOf(value).map((run) => (
          <Chip
            key={run.from}
            label={formatRun(run)}
            spokenLabel={t('common.removeNamed', { name: formatRun(run) })}
            endGlyph="close"
            onPress={() => onChange(difference(value, daysOf(run)))}
          />
        ))}
        {weeks.length > 0 && (
          <Chip glyph="add" label={t('common.addWeek')} onPress={() => setAdding('week')} />
        )}
        <Chip glyph="add" label={t('common.addDates')} onPress={() => setAdding('days')} />
      </View>
      {adding === 'week' && (
        <ChoiceSheet
          title={t('common.addWeek')}
          options={weeks.map((week) => ({ value: week, label: formatRun(week) }))}
          value={null}
          onChange={(week) => onChange(union(value, daysOf(week)).sort())}
          onClose={close}
        />
      )}
      <Sheet
        visible={adding === 'days'}
        title={field.label}
        onClose={close}
        footer={<ActionButton label={t('common.done')} onPress={close} />}
      >
        <MonthGrid
          role="checkbox"
          selected={value}
          min={min}
          max={max}
          onPick={(day) => onChange(toggled(value, day).sort())}
        />
      </Sheet>
    </FieldFrame>
  );
}
