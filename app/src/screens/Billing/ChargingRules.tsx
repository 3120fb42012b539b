import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconRow, RowGroup } from '../../components/common';

const RULES = [
  ['perTerm', 'client'],
  ['when', 'play'],
  ['refund', 'undo'],
  ['free', 'gift'],
] as const;

export function ChargingRules(): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {RULES.map(([rule, glyph]) => (
        <IconRow
          key={rule}
          glyph={glyph}
          label={t(`billing.rules.${rule}Title`)}
          detail={t(`billing.rules.${rule}`)}
        />
      ))}
    </RowGroup>
  );
}
