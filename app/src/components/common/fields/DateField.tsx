import type { Day } from '@studio/core';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../utils/format';
import type { FieldProps } from './FieldFrame';
import { MonthGrid } from './MonthGrid';
import type { DayLimits } from './MonthGrid';
import { PickerBox } from './PickerBox';
import { Sheet } from '../overlays/Sheet';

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
