import { type ClassTemplate, type Session } from '@studio/core';
import { useTranslation } from 'react-i18next';

import { useDeleteClass, useEndClass } from '../../data/classes';
import { useNow } from '../../data/sign-in';
import { isToCome } from '../../utils/terms';
import { toast } from '../common';
import { confirmRemoval } from './confirmRemoval';
import { offerNoClassesMessage, readBookedOn } from './tellBooked';

interface ClassRemoval {
  end: (template: ClassTemplate, sessions: readonly Session[]) => Promise<void>;
  /** Resolves to whether the class is gone. */
  remove: (template: ClassTemplate) => Promise<boolean>;
}

export function useClassRemoval(): ClassRemoval {
  const { t } = useTranslation();
  const now = useNow();
  const ending = useEndClass();
  const deletion = useDeleteClass();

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
    end: async (template, sessions) => {
      const { id, name } = template;
      const lost = sessions.filter((session) => isToCome(session, now));
      const bookedOn = (await confirm(template, 'end')) && (await readBookedOn(lost));
      if (!bookedOn || !(await ending.run({ id }))) return;
      const body = t('classes.end.body', { name });
      await offerNoClassesMessage(t('classes.end.done'), lost, bookedOn, body);
    },
    remove: async (template) => {
      if (!(await confirm(template, 'delete'))) return false;
      if (!(await deletion.run({ id: template.id }))) return false;
      toast({ message: t('classes.delete.done') });
      return true;
    },
  };
}
