import { type FieldValues, useFormState } from 'react-hook-form';

import { askToDiscard } from './use-leave-guard';
import type { ZodForm } from './use-zod-form';

/** An `onClose` that asks first when its form holds unsaved typing. */
export function useGuardedClose<Input extends FieldValues, Output>(
  form: ZodForm<Input, Output>,
  onClose: () => void,
): () => void {
  const { isDirty } = useFormState({ control: form.control });

  async function close(): Promise<void> {
    if (!isDirty || (await askToDiscard())) onClose();
  }

  return () => void close();
}
