import { type Session, type Term } from '@studio/core';
import { useTranslation } from 'react-i18next';

import { ask, toast } from '../../components/common';
import { confirmRemoval } from '../../components/schedule/confirmRemoval';
import { offerNoClassesMessage, readBookedOn } from '../../components/schedule/tellBooked';
import { useGenerateSessions } from '../../data/sessions';
import { useNow } from '../../data/sign-in';
import { useCloseTerm, useDeleteTerm } from '../../data/terms';
import { useNavigation } from '../../navigation/use-navigation';
import { isToCome } from '../../utils/terms';

type TermActions = Record<'generate' | 'close' | 'remove', () => Promise<void>>;

export function useTermActions({ id, name }: Term, sessions: readonly Session[]): TermActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const generation = useGenerateSessions();
  const closing = useCloseTerm();
  const removal = useDeleteTerm();

  return {
    generate: async () => {
      const all = await generation.run({ body: { term_id: id } });
      if (all === undefined) return;
      const count = all.items.length - sessions.length;
      toast({
        message: count > 0 ? t('terms.generate.done', { count }) : t('terms.generate.nothing'),
      });
    },

    close: async () => {
      const lost = sessions.filter((session) => isToCome(session, now));
      const confirmed = await confirmRemoval(
        { term_id: id },
        {
          title: t('terms.close.title', { name }),
          effects: [t('terms.close.message', { count: lost.length })],
          confirmLabel: t('terms.close.action'),
        },
      );
      const bookedOn = confirmed && (await readBookedOn(lost));
      if (!bookedOn || !(await closing.run({ id }))) return;
      const body = t('terms.close.body', { name });
      await offerNoClassesMessage(t('terms.close.done'), lost, bookedOn, body);
    },

    remove: async () => {
      const confirmed = await ask({
        title: t('terms.remove.title', { name }),
        message: t('terms.remove.message'),
        danger: true,
        confirmLabel: t('terms.remove.action'),
      });
      if (!confirmed || !(await removal.run({ id }))) return;
      toast({ message: t('terms.remove.done') });
      navigation.goBack();
    },
  };
}
