import { usePreventRemove } from '@react-navigation/native';
import i18next from 'i18next';
import { type FieldValues, useFormState } from 'react-hook-form';

import { useNavigation } from '../../navigation/use-navigation';
import { ask } from '../common';
import type { ZodForm } from './use-zod-form';

export function askToDiscard(): Promise<boolean> {
  return ask({
    title: i18next.t('shell.unsaved.title'),
    message: i18next.t('shell.unsaved.message'),
    confirmLabel: i18next.t('shell.unsaved.discard'),
    cancelLabel: i18next.t('shell.unsaved.keep'),
    danger: true,
  });
}

/** Asks before the screen closes with unsaved typing. Leaving from inside `submit` never asks. */
export function useLeaveGuard<Input extends FieldValues, Output>(
  form: ZodForm<Input, Output>,
): void {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });

  const mayLeave = async (): Promise<boolean> => form.isSaving() || askToDiscard();

  usePreventRemove(isDirty, ({ data }) => {
    void mayLeave().then((leave) => {
      if (leave) navigation.dispatch(data.action);
    });
  });
}
