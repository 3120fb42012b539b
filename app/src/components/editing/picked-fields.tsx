import type { ComponentProps, ComponentType, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import {
  ChoiceField,
  type ChoiceFieldProps,
  DateField,
  DatesField,
  Notice,
  SwitchRow,
  TagsField,
  TimeField,
  WeekdayField,
} from '../common';
import { type Binding, useField } from './use-field';

type Unbound<Props> = Omit<Props, 'value' | 'onChange' | 'error'>;

type BoundField<Props> = <Input extends FieldValues, Output>(
  props: Binding<Input, Output> & Unbound<Props>,
) => ReactElement;

/** Makes a form field of a control that takes `value`, `onChange` and `error`. */
function bound<Props extends { value: unknown }>(
  Control: ComponentType<Props>,
  blank: Props['value'],
): BoundField<Props> {
  return function Bound({ form, name, ...own }) {
    const { value, error, onChange } = useField({ form, name });
    const props: unknown = { ...own, value: value ?? blank, error, onChange };
    return <Control {...(props as Props)} />;
  };
}

/** A switch has no room for a message, so one goes under it. */
function SwitchWithError({
  error,
  ...row
}: ComponentProps<typeof SwitchRow> & { error?: string }): ReactElement {
  return (
    <>
      <SwitchRow {...row} />
      {error !== undefined && <Notice tone="danger" message={error} />}
    </>
  );
}

export const FormDate = bound(DateField, null);
export const FormDates = bound(DatesField, []);
export const FormTime = bound(TimeField, null);
export const FormWeekday = bound(WeekdayField, null);
export const FormTags = bound(TagsField, []);
export const FormSwitch = bound(SwitchWithError, false);
export const FormChoice = bound<ChoiceFieldProps<string | number>>(ChoiceField, null);
