import type { Term } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupHeading, LinkRow, StripeRow } from '../../components/common';
import { NextTermNudge } from '../../components/schedule/NextTermNudge';
import { termPill } from '../../components/schedule/termPill';
import { useNavigation } from '../../navigation/use-navigation';
import { dotted, formatDateRange } from '../../utils/format';
import { isOpen } from '../../utils/terms';

export function TermList({ terms }: { terms: readonly Term[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pastShown, setPastShown] = useState(false);
  const past = terms.filter((term) => !isOpen(term)).reverse();

  return (
    <>
      <GroupHeading
        title={t('terms.heading')}
        action={{ label: t('terms.add'), onPress: () => navigation.navigate('TermEditor') }}
      />
      <NextTermNudge />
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
