import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupHeading, StripeRow } from '../../components/common';
import { ActivateTermSheet } from '../../components/credits/ActivateTermSheet';
import { BuyCreditsSheet } from '../../components/credits/BuyCreditsSheet';
import { OnlineButton } from '../../components/data';
import {
  finishOnPurchase,
  creditsFor,
  finishWaiting,
  type Waiting,
} from '../../data/waiting-for-credits';
import { useLook } from '../../theme';
import { formatCost, formatCredits } from '../../utils/credits';
import { dotted, formatDay } from '../../utils/format';

interface Props {
  waiting: readonly Waiting[];
  balance: number;
}

/** All that the balance has stopped, and one button that finishes it. */
export function WaitingList({ waiting, balance }: Props): ReactElement {
  const { t } = useTranslation();
  const { ink } = useLook();
  const [buying, setBuying] = useState(false);
  const [finishing, setFinishing] = useState(false);
  const [termId, setTermId] = useState<string | null>(null);
  const needed = creditsFor(waiting);

  async function finish(): Promise<void> {
    setFinishing(true);
    await finishWaiting().finally(() => setFinishing(false));
  }

  function buy(): void {
    finishOnPurchase(waiting);
    setBuying(true);
  }

  function closeShop(covered: boolean): void {
    setBuying(false);
    if (covered) void finish();
    else finishOnPurchase([]);
  }

  return (
    <>
      <GroupHeading title={t('billing.waiting.title')} count={waiting.length} />
      {waiting.map(({ kind, key, who, place, date, since, needed: cost }) => (
        <StripeRow
          key={`${key} ${since}`}
          title={who}
          detail={dotted(t(`billing.waiting.${kind}`), place, date && formatDay(date))}
          stripe={ink.warning}
          value={formatCredits(cost)}
          onPress={kind === 'activation' ? () => setTermId(key) : undefined}
        />
      ))}
      <OnlineButton
        kind="main"
        label={t(needed > balance ? 'billing.waiting.buy' : 'billing.waiting.finish')}
        note={formatCost(needed)}
        busy={finishing}
        onPress={needed > balance ? buy : () => void finish()}
      />
      {termId !== null && <ActivateTermSheet termId={termId} onClose={() => setTermId(null)} />}
      {buying && (
        <BuyCreditsSheet
          needed={needed}
          balance={balance}
          message={t('billing.waiting.explain')}
          onDone={closeShop}
        />
      )}
    </>
  );
}
