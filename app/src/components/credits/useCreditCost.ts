import { costOfAdding, termStatusOn } from '@studio/core';
import { useTranslation } from 'react-i18next';

import { useStandings } from '../../data/credits';
import { useNow, useStudio, useToday } from '../../data/sign-in';
import { useTerm } from '../../data/terms';
import { formatCost } from '../../utils/credits';
import { costNote } from './costNote';

interface CreditCost {
  /** For the `note` of a button or confirmation. */
  note: string;
  needed: number;
  balance: number;
}

/**
 * What booking these clients into a term would use. It works offline, and an id that the server
 * has never seen counts as new. `unsentIds` are clients booked on this phone and not yet sent.
 */
export function useCreditCost(
  termId: string | undefined,
  clientIds: readonly string[],
  unsentIds: readonly string[] = [],
): CreditCost {
  const { t } = useTranslation();
  const term = useTerm(termId).data;
  const standings = useStandings(termId).data;
  const { credit_balance } = useStudio();
  const now = useNow();
  const today = useToday();

  const status = term && termStatusOn(term, today);
  if (status === 'draft' || status === 'closed') {
    return { note: t(`credits.cost.${status}`), needed: 0, balance: credit_balance };
  }

  const promised = costOfAdding(standings ?? [], unsentIds, now);
  const needed = costOfAdding(standings ?? [], [...unsentIds, ...clientIds], now) - promised;
  const balance = Math.max(0, credit_balance - promised);

  function describe(): string {
    if (clientIds.length === 0) return t('credits.cost.perClient', { credits: formatCost(1) });
    if (needed === 0) return t('credits.cost.covered');
    if (status && standings) return costNote(needed, balance);
    return t('credits.cost.atMost', { credits: formatCost(needed), balance });
  }
  return { note: describe(), needed, balance };
}
