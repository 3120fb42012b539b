import type { StatementEntry, StatementItem } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StripeRow } from '../../components/common';
import { standingOf } from '../../components/payments/standing';
import { useAccountActions } from '../../components/payments/useAccountActions';
import { boughtIn } from '../../components/revenue/wording';
import { useMoney, useStudio } from '../../data/sign-in';
import { dotted, formatDateIn } from '../../utils/format';

interface Props {
  entry: StatementEntry;
  /** What the entry is about, as it stands now. */
  item: StatementItem | undefined;
  onOpen: (refId: string) => void;
}

/** A price opens what can be done about it. A payment, refund or waiver offers its undo. */
export function StatementRow({ entry, item, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const money = useMoney();
  const { timezone } = useStudio();
  const { undo } = useAccountActions();
  const { kind, amount, was, method, undone_at } = entry;
  const date = formatDateIn(entry.at, timezone);
  const about = item && boughtIn(item);

  if (kind === 'payment' || kind === 'refund' || kind === 'waived') {
    const stands = undone_at === null;
    return (
      <StripeRow
        title={dotted(t(`payments.entries.${kind}`), method && t(`payments.methods.${method}`))}
        detail={dotted(date, about)}
        value={money(kind === 'refund' ? `-${amount}` : amount)}
        valueTone={
          stands
            ? ({ payment: 'good', refund: 'danger', waived: 'secondary' } as const)[kind]
            : 'muted'
        }
        pill={stands ? undefined : { label: t('payments.entries.undone') }}
        onPress={stands ? () => void undo(kind, entry) : undefined}
      />
    );
  }
  const open = item && ((): void => onOpen(item.ref_id));
  if (kind === 'sold') {
    return (
      <StripeRow
        title={about ?? ''}
        detail={date}
        value={money(amount)}
        pill={item && Number(item.price) > 0 ? standingOf(item, money) : undefined}
        onPress={open}
      />
    );
  }
  return (
    <StripeRow
      title={t(`payments.entries.${kind}`)}
      detail={dotted(date, about, was && t('payments.entries.was', { amount: money(was) }))}
      value={money(amount)}
      onPress={open}
    />
  );
}
