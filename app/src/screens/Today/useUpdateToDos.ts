import { useTranslation } from 'react-i18next';

import type { ToDo } from '../../components/to-do/to-do';
import { useRestartToUpdate } from '../../data/app-update';

export function useUpdateToDos(): ToDo[] {
  const { t } = useTranslation();
  const onPress = useRestartToUpdate();
  if (!onPress) return [];
  const words = { label: t('today.toDo.update'), detail: t('today.toDo.updateDetail') };
  return [{ id: 'update', urgency: 'later', glyph: 'refresh', ...words, onPress }];
}
