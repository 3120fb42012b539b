import { addDays, SCHEDULE_DAYS } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/common';
import { useClasses } from '../../data/classes';
import { useNow, useToday } from '../../data/sign-in';
import { useSessionsBetween } from '../../data/sessions';
import { useTerms } from '../../data/terms';
import { useNavigation } from '../../navigation/use-navigation';
import { isOpen, isToCome } from '../../utils/terms';

/** Says why, when a visitor would find no session to join. */
export function EmptyPageNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const now = useNow();
  const terms = useTerms().data?.filter(isOpen);
  const sessions = useSessionsBetween(today, addDays(today, SCHEDULE_DAYS - 1)).data;
  const hidden = useClasses().data?.filter(({ listed }) => !listed) ?? [];
  if (terms === undefined || sessions === undefined) return null;

  const coming = sessions.filter(
    (session) => isToCome(session, now) && !hidden.some(({ id }) => id === session.class_id),
  );
  const withSessions = terms.filter(({ id }) => coming.some(({ term_id }) => term_id === id));
  if (withSessions.some(({ status }) => status === 'active')) return null;

  const term = withSessions[0] ?? terms[0];
  const advice = term
    ? {
        message: t(
          term.status === 'draft' ? 'publishing.empty.draft' : 'publishing.empty.noSessions',
          { name: term.name },
        ),
        action: {
          label: t('publishing.empty.openTerm', { name: term.name }),
          onPress: () => navigation.navigate('Term', { termId: term.id }),
        },
      }
    : {
        message: t('publishing.empty.noTerm'),
        action: {
          label: t('publishing.empty.addTerm'),
          onPress: () => navigation.navigate('TermEditor'),
        },
      };
  return <Notice tone="warning" title={t('publishing.empty.title')} {...advice} />;
}
