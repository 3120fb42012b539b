import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../data/sign-in';
import { useTerms } from '../../data/terms';
import { useNavigation } from '../../navigation/use-navigation';
import { formatDay } from '../../utils/format';
import { isOpen, termToRollOver } from '../../utils/terms';
import { Notice } from '../common';

/** Shown around the end of a term that has none after it. */
export function NextTermNudge(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ending = termToRollOver(useTerms().data ?? [], useToday());
  if (!ending) return null;
  return (
    <Notice
      glyph="repeat"
      message={t(isOpen(ending) ? 'terms.next.nudgeEnding' : 'terms.next.nudgeEnded', {
        name: ending.name,
        day: formatDay(ending.end_date),
      })}
      action={{
        label: t('terms.next.action'),
        onPress: () => navigation.navigate('NextTerm', { termId: ending.id }),
      }}
    />
  );
}
