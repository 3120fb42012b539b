import { useEffect } from 'react';
import { type FieldValues, type Path, type RefCallBack, useController } from 'react-hook-form';

import { type FieldReader, messagesIn, type ZodForm } from './use-zod-form';

export interface Binding<Input extends FieldValues, Output> {
  form: ZodForm<Input, Output>;
  name: Path<Input>;
}

interface Field {
  value: unknown;
  error: string | undefined;
  onChange: (value: unknown) => void;
  onBlur: () => void;
  focusRef: RefCallBack;
}

/** Ties any control to a form's field, so that messages about that field come to it. */
export function useField<Input extends FieldValues, Output>(
  { form, name }: Binding<Input, Output>,
  read?: FieldReader,
): Field {
  const { field, fieldState } = useController({ control: form.control, name });
  const { shown } = form;
  useEffect(() => {
    shown.set(name, read);
    return () => {
      shown.delete(name);
    };
  }, [shown, name, read]);
  const { value, onChange, onBlur, ref: focusRef } = field;
  return {
    value,
    onChange,
    onBlur,
    focusRef,
    error: Object.values(messagesIn(fieldState.error))[0],
  };
}
