import { type Session, type Term } from '@studio/core';
import { useTranslation } from 'react-i18next';

import { ask, toast } from '../../components/common';
import { useCallOff } from '../../components/schedule/useCallOff';
import { useGenerateSessions } from '../../data/sessions';
import { useCloseTerm, useDeleteTerm } from '../../data/terms';
import { useNavigation } from '../../navigation/use-navigation';

type TermActions = Record<'generate' | 'close' | 'remove', () => Promise<void>>;

export function useTermActions({ id, name }: Term, sessions: readonly Session[]): TermActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callOff = useCallOff();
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

    close: () =>
      callOff({
        target: { term_id: id },
        title: t('terms.close.title', { name }),
        effects: (sums) => [t('terms.close.message', { count: sums.sessions })],
        confirmLabel: t('terms.close.action'),
        run: (body) => closing.run({ id, body }),
        done: () => t('terms.close.done'),
        body: (gets) => t('terms.close.body', { name, gets }),
      }),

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
