import type { Term } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupHeading, LinkRow, Notice, StripeRow } from '../../components/common';
import { termPill } from '../../components/schedule/termPill';
import { useToday } from '../../data/session';
import { useNavigation } from '../../navigation/use-navigation';
import { dotted, formatDateRange, formatDay } from '../../utils/format';
import { isOpen, termToRollOver } from '../../utils/terms';

export function TermList({ terms }: { terms: readonly Term[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ending = termToRollOver(terms, useToday());
  const [pastShown, setPastShown] = useState(false);
  const past = terms.filter((term) => !isOpen(term)).reverse();

  return (
    <>
      <GroupHeading
        title={t('terms.heading')}
        action={{ label: t('terms.add'), onPress: () => navigation.navigate('TermEditor') }}
      />
      {ending && (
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
      )}
      {[...terms.filter(isOpen), ...(pastShown ? past : [])].map((term) => (
        <StripeRow
          key={term.id}
          title={term.name}
          detail={dotted(
            formatDateRange(term.start_date, term.end_date),
            term.status === 'draft' && t('terms.notPublic'),
          )}
          pill={termPill(term)}
          onPress={() => navigation.navigate('Term', { termId: term.id })}
        />
      ))}
      {past.length > 0 && (
        <LinkRow
          label={pastShown ? t('terms.hidePast') : t('terms.showPast', { count: past.length })}
          onPress={() => setPastShown(!pastShown)}
        />
      )}
    </>
  );
}
