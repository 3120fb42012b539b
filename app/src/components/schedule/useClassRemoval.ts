import type { ClassTemplate } from '@studio/core';
import { useTranslation } from 'react-i18next';

import { useDeleteClass, useEndClass } from '../../data/classes';
import { toast } from '../common';
import { confirmRemoval } from './confirmRemoval';
import { useCallOff } from './useCallOff';

interface ClassRemoval {
  end: (template: ClassTemplate) => Promise<void>;
  /** Resolves to whether the class is gone. */
  remove: (template: ClassTemplate) => Promise<boolean>;
}

export function useClassRemoval(): ClassRemoval {
  const { t } = useTranslation();
  const callOff = useCallOff();
  const ending = useEndClass();
  const deletion = useDeleteClass();

  return {
    end: ({ id, name }) =>
      callOff({
        target: { class_id: id },
        title: t('classes.end.title', { name }),
        effects: () => [t('classes.end.message')],
        confirmLabel: t('classes.end.action'),
        run: (body) => ending.run({ id, body }),
        done: () => t('classes.end.done'),
        body: (gets) => t('classes.end.body', { name, gets }),
      }),
    remove: async ({ id, name }) => {
      const confirmed = await confirmRemoval(
        { class_id: id, action: 'delete' },
        {
          title: t('classes.delete.title', { name }),
          effects: [t('classes.delete.message')],
          confirmLabel: t('classes.delete.action'),
        },
      );
      if (!confirmed || !(await deletion.run({ id }))) return false;
      toast({ message: t('classes.delete.done') });
      return true;
    },
  };
}
