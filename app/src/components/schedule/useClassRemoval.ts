import { classApi, type ClassTemplate } from '@studio/core';
import { useTranslation } from 'react-i18next';

import { toast } from '../common';
import { confirmRemoval } from './confirmRemoval';
import { offerMessage } from './tellBooked';
import { useWrite } from '../../data/cache';

interface ClassRemoval {
  end: (template: ClassTemplate) => Promise<void>;
  /** Resolves to whether the class is gone. */
  remove: (template: ClassTemplate) => Promise<boolean>;
}

export function useClassRemoval(): ClassRemoval {
  const { t } = useTranslation();
  const ending = useWrite(classApi.end);
  const deletion = useWrite(classApi.remove);

  const confirm = ({ id, name }: ClassTemplate, action: 'end' | 'delete'): Promise<boolean> =>
    confirmRemoval(
      { class_id: id, action },
      {
        title: t(`classes.${action}.title`, { name }),
        effects: [t(`classes.${action}.message`)],
        confirmLabel: t(`classes.${action}.action`),
      },
    );

  return {
    end: async (template) => {
      const { id, name, enrolled_count } = template;
      if (!(await confirm(template, 'end')) || !(await ending.run({ id }))) return;
      await offerMessage({
        title: t('classes.end.done'),
        count: enrolled_count,
        audience: { type: 'class', id },
        body: t('classes.end.body', { name }),
      });
    },
    remove: async (template) => {
      if (!(await confirm(template, 'delete'))) return false;
      if (!(await deletion.run({ id: template.id }))) return false;
      toast({ message: t('classes.delete.done') });
      return true;
    },
  };
}
