import type { Day } from '@studio/core';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate, formatDay } from '../../utils/format';
import { ActionButton } from './ActionButton';
import { Chip } from './chips';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './FieldFrame';
import { layout } from './layout';
import { MonthGrid } from './MonthGrid';
import type { DayLimits } from './MonthGrid';
import { toggled } from './option';
import { PickerBox } from './PickerBox';
import { Sheet } from './Sheet';

export interface DateFieldProps extends FieldProps, DayLimits {
  value: Day | null;
  onChange: (day: Day | null) => void;
  clearable?: boolean;
  placeholder?: string;
  disabled?: boolean;
}

export function DateField({
  value,
  onChange,
  min,
  max,
  clearable,
  placeholder,
  ...field
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerBox
        {...field}
        glyph="calendar"
        text={value ? formatDate(value) : undefined}
        placeholder={placeholder ?? t('common.chooseDate')}
        onPress={() => setOpen(true)}
        onClear={clearable ? (): void => onChange(null) : undefined}
      />
      <Sheet visible={open} title={field.label} onClose={() => setOpen(false)}>
        <MonthGrid
          role="radio"
          selected={value ? [value] : []}
          min={min}
          max={max}
          onPick={(day) => {
            setOpen(false);
            onChange(day);
          }}
        />
      </Sheet>
    </>
  );
}

export interface DatesFieldProps extends FieldProps, DayLimits {
  value: readonly Day[];
  onChange: (days: Day[]) => void;
}

export function DatesField({ value, onChange, min, max, ...field }: DatesFieldProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const toggle = (day: Day): void => onChange(toggled(value, day).sort());
  const close = (): void => setOpen(false);
  return (
    <FieldFrame {...field}>
      <View style={layout.wrap}>
        {value.map((day) => (
          <Chip
            key={day}
            label={formatDay(day)}
            spokenLabel={t('common.removeNamed', { name: formatDay(day) })}
            endGlyph="close"
            onPress={() => toggle(day)}
          />
        ))}
        <Chip glyph="add" label={t('common.addDates')} onPress={() => setOpen(true)} />
      </View>
      <Sheet
        visible={open}
        title={field.label}
        onClose={close}
        footer={<ActionButton label={t('common.done')} onPress={close} />}
      >
        <MonthGrid role="checkbox" selected={value} min={min} max={max} onPick={toggle} />
      </Sheet>
    </FieldFrame>
  );
}
