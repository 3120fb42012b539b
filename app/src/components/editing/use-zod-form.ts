import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  get,
  type Path,
  type Resolver,
  set,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import type { FormTarget } from '../../data/cache/write-recovery';
import { toast } from '../common';

/** A rule that the schema cannot hold, such as one that depends on the studio's currency. */
export type FieldReader = (typed: unknown) => { value: unknown } | { problem: string };

/** The fields now on screen, by name. */
type Shown = Map<string, FieldReader | undefined>;

export interface ZodForm<Input extends FieldValues, Output = Input>
  extends UseFormReturn<Input, unknown, Output>, FormTarget {
  shown: Shown;
  /** Makes a press handler that checks the form and passes on the cleaned values. */
  submit: (onValid: (values: Output) => unknown) => () => void;
  isSaving: () => boolean;
}

function resolverFor<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  shown: Shown,
): Resolver<Input, unknown, Output> {
  return async (typed, context, options) => {
    const { values, errors } = await zodResolver(schema)(typed, context, options);
    for (const [name, read] of shown) {
      const reading = read?.(get(typed, name));
      if (reading === undefined) continue;
      if ('problem' in reading) set(errors, name, { type: 'read', message: reading.problem });
      else set(values, name, reading.value);
    }
    return Object.keys(errors).length > 0
      ? { values: {}, errors }
      : { values: values as Output, errors: {} };
  };
}

/** Every message in react-hook-form's tree of errors, by dotted path. */
export function messagesIn(errors: unknown, path: string[] = []): Record<string, string> {
  if (typeof errors !== 'object' || errors === null) return {};
  if ('message' in errors && typeof errors.message === 'string')
    return { [path.join('.')]: errors.message };
  return Object.fromEntries(
    Object.entries(errors).flatMap(([key, inner]) =>
      Object.entries(messagesIn(inner, [...path, key])),
    ),
  );
}

function extend<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  shown: Shown,
): ZodForm<Input, Output> {
  let saving = false;

  // A message about one item, such as `tags.2`, belongs to the field that holds the list.
  const fieldFor = (path: string): string | undefined =>
    [...shown.keys()].find((name) => path === name || path.startsWith(`${name}.`));

  const tellUnplaced = (errors: FieldErrors<Input>): void => {
    const unplaced = Object.entries(messagesIn(errors)).find(
      ([path]) => fieldFor(path) === undefined,
    );
    if (unplaced !== undefined) toast({ message: unplaced[1] });
  };

  return Object.assign(form, {
    shown,
    isSaving: () => saving,
    unchangedFields: () =>
      Object.entries<unknown>(form.formState.defaultValues ?? {})
        .filter(([name, value]) => isEqual(value, form.getValues()[name]))
        .map(([name]) => name),
    markSaved: () => {
      form.reset(form.getValues());
    },
    showProblems: (problems: Record<string, string>) => {
      const unplaced: string[] = [];
      for (const [path, message] of Object.entries(problems)) {
        const name = fieldFor(path);
        if (name === undefined) unplaced.push(message);
        else form.setError(name as Path<Input>, { message }, { shouldFocus: true });
      }
      return unplaced;
    },
    submit: (onValid: (values: Output) => unknown) => () => {
      if (saving) return;
      saving = true;
      void form
        .handleSubmit(onValid, tellUnplaced)()
        .finally(() => {
          saving = false;
        });
    },
  });
}

/** A form checked by one of core's schemas, so by the same rules as the server. */
export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): ZodForm<Input, Output> {
  const [shown] = useState<Shown>(() => new Map());
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: resolverFor(schema, shown),
  });
  const [extended] = useState(() => extend(form, shown));
  return extended;
}
