import type { CreditAction } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StripeRow } from '../../components/common';
import { useStudio } from '../../data/sign-in';
import { useLook } from '../../theme';
import { formatChange } from '../../utils/credits';
import { dotted, formatDateIn } from '../../utils/format';
import { actionTitle } from './wording';

interface Props {
  action: CreditAction;
  onOpen: (action: CreditAction) => void;
}

export function ActionRow({ action, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useStudio();
  const { ink } = useLook();
  const { delta, balance_after, client_count, by_client, created_at } = action;
  return (
    <StripeRow
      title={actionTitle(action)}
      detail={dotted(
        formatDateIn(created_at, timezone),
        t('billing.runningBalance', { balance: balance_after }),
      )}
      pills={by_client ? [{ label: t('billing.byClient'), glyph: 'globe' }] : []}
      stripe={delta > 0 ? ink.good : ink.accent}
      value={formatChange(delta)}
      valueTone={delta > 0 ? 'good' : 'text'}
      onPress={client_count > 0 ? () => onOpen(action) : undefined}
    />
  );
}
