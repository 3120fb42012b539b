import { currencyDigits, currencySymbol, readMoney, toDecimal } from '@studio/core';
import { type ReactElement, useCallback, useMemo } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useStudio } from '../../data/sign-in';
import { TextField, type TextFieldProps } from '../common';
import { type Binding, useField } from './use-field';
import type { FieldReader } from './use-zod-form';

type Props<Input extends FieldValues, Output> = Binding<Input, Output> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'error' | 'ref' | 'onBlur'>;

interface Optional {
  /** Left blank, the field's value is null. */
  optional?: boolean;
}

function textOf(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number' ? String(value) : '';
}

interface Conversions {
  /** From what is typed to what the schema checks. */
  parse?: (typed: string) => unknown;
  read?: FieldReader;
}

export function FormText<Input extends FieldValues, Output>({
  form,
  name,
  parse,
  read,
  ...input
}: Props<Input, Output> & Conversions): ReactElement {
  const { value, error, onChange, onBlur, focusRef } = useField({ form, name }, read);
  return (
    <TextField
      {...input}
      ref={focusRef}
      value={textOf(value)}
      error={error}
      onBlur={onBlur}
      onChangeText={(typed) => onChange(parse ? parse(typed) : typed)}
    />
  );
}

/** Anything but a whole number stays as typed, for the schema to refuse with its own message. */
export function FormNumber<Input extends FieldValues, Output>({
  optional,
  ...field
}: Props<Input, Output> & Optional): ReactElement {
  const parse = (typed: string): number | string | null => {
    const text = typed.normalize('NFKC').trim();
    if (optional && text === '') return null;
    return /^\d{1,15}$/.test(text) ? Number(text) : typed;
  };
  return <FormText inputMode="numeric" {...field} parse={parse} />;
}

/** Takes `8,50` or `£8.50`, and submits `"8.50"`. */
export function FormMoney<Input extends FieldValues, Output>({
  optional,
  ...field
}: Props<Input, Output> & Optional): ReactElement {
  const { currency: code, currency_digits } = useStudio();
  const currency = useMemo(() => ({ currency: code, currency_digits }), [code, currency_digits]);
  const symbol = useMemo(() => currencySymbol(code), [code]);
  const read = useCallback<FieldReader>(
    (value) => {
      const typed = textOf(value);
      if (optional && typed.trim() === '') return { value: null };
      const reading = readMoney(typed, currency);
      return 'problem' in reading ? reading : { value: toDecimal(reading.minor, currency) };
    },
    [currency, optional],
  );
  return (
    <FormText
      inputMode={currencyDigits(currency) > 0 ? 'decimal' : 'numeric'}
      prefix={symbol}
      {...field}
      read={read}
    />
  );
}
