import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';

import { useBilling } from '../../data/credits';
import { useToday } from '../../data/sign-in';
import { draftsDue } from '../../utils/credit-outlook';
import { formatCost } from '../../utils/credits';
import { formatDay, formatShortDate } from '../../utils/format';
import type { ToDo } from '../to-do/to-do';
import { ActivateTermSheet } from './ActivateTermSheet';
import { BuyCreditsSheet } from './BuyCreditsSheet';

/** Each draft term that is due and affordable, and a warning if they need more than the balance. */
export function useDraftToDos(): ToDo[] {
  const { t } = useTranslation();
  const today = useToday();
  const billing = useBilling().data;
  if (billing === undefined) return [];

  const balance = billing.credit_balance;
  const due = draftsDue(billing, today);
  const toActivate = due
    .filter(({ needed }) => needed <= balance)
    .map(({ term_id, name, start_date }): ToDo => {
      const started = start_date <= today;
      return {
        id: `activate-${term_id}`,
        urgency: started ? 'now' : 'soon',
        glyph: 'calendar',
        label: t('credits.activate.title', { term: name }),
        detail: started
          ? t('today.toDo.draftStarted')
          : t('today.toDo.draftStarts', { day: formatDay(start_date) }),
        sheet: (close) => <ActivateTermSheet termId={term_id} onClose={close} />,
      };
    });

  const costly = due.filter(({ needed }) => needed > 0);
  const needed = sumBy(costly, 'needed');
  const [first] = costly;
  if (first === undefined || needed <= balance) return toActivate;
  const count = costly.length;
  const terms = costly.map(({ name }) => name).join(', ');
  const shortfall: ToDo = {
    id: 'credits-short',
    urgency: first.start_date <= today ? 'now' : 'soon',
    glyph: 'credits',
    label: t('credits.warning.title', { count, terms, credits: formatCost(needed) }),
    detail: t('credits.warning.message', {
      count,
      balance,
      date: formatShortDate(first.start_date),
    }),
    sheet: (close) => (
      <BuyCreditsSheet
        needed={needed}
        balance={balance}
        message={t('credits.shortfall.ahead', { terms })}
        onDone={close}
      />
    ),
  };
  return [...toActivate, shortfall];
}
