import { usePreventRemove } from '@react-navigation/native';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useNavigation } from '../../navigation/use-navigation';
import { ask } from '../common';
import type { ZodForm } from './use-zod-form';

/** Asks before the screen closes with unsaved typing. Leaving from inside `submit` never asks. */
export function useLeaveGuard<Input extends FieldValues, Output>(
  form: ZodForm<Input, Output>,
): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });

  const mayLeave = async (): Promise<boolean> =>
    form.isSaving() ||
    ask({
      title: t('shell.unsaved.title'),
      message: t('shell.unsaved.message'),
      confirmLabel: t('shell.unsaved.discard'),
      cancelLabel: t('shell.unsaved.keep'),
      danger: true,
    });

  usePreventRemove(isDirty, ({ data }) => {
    void mayLeave().then((leave) => {
      if (leave) navigation.dispatch(data.action);
    });
  });
}
