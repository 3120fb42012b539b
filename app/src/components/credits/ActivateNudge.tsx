import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBilling } from '../../data/credits';
import { useToday } from '../../data/sign-in';
import { formatDay } from '../../utils/format';
import { Notice } from '../common';
import { ActivateTermSheet } from './ActivateTermSheet';
import { draftsDue } from './draftsDue';

/** Offers to activate each draft that is due. One she cannot afford is left to `CreditWarning`. */
export function ActivateNudge(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const billing = useBilling().data;
  const [activating, setActivating] = useState<string>();
  if (billing === undefined) return null;

  const affordable = draftsDue(billing, today).filter(
    ({ needed }) => needed <= billing.credit_balance,
  );
  return (
    <>
      {affordable.map(({ term_id, name, start_date }) => {
        const started = start_date <= today;
        return (
          <Notice
            key={term_id}
            tone={started ? 'warning' : 'accent'}
            glyph="calendar"
            title={t('credits.nudge.title', { term: name })}
            message={
              started
                ? t('credits.nudge.started')
                : t('credits.nudge.soon', { day: formatDay(start_date) })
            }
            action={{
              label: t('credits.activate.title', { term: name }),
              onPress: () => setActivating(term_id),
            }}
          />
        );
      })}
      {activating && (
        <ActivateTermSheet termId={activating} onClose={() => setActivating(undefined)} />
      )}
    </>
  );
}
