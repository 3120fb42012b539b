import { type Basket, smallestPurchase } from '@studio/core';
import uniq from 'lodash/uniq';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Shortfall, useCreditShortfall } from '../../data/credit-shortfall';
import { useBilling } from '../../data/credits';
import { type Shop, useShop } from '../../data/purchases/use-shop';
import { formatCredits, formatPrice } from '../../utils/credits';
import { dotted } from '../../utils/format';
import { ActionButton, FigureStrip, Sheet, Txt } from '../common';
import { QueryView } from '../data';
import { PackList } from './PackList';
import { ShopNotices } from './ShopNotices';

/** Opens for a 402 from anywhere, and lets the interrupted action go on once it is covered. */
export function ShortfallHost(): ReactElement | null {
  const { t } = useTranslation();
  const pending = useCreditShortfall((state) => state.pending);
  // Signing out gives up, so that the request never resumes under another account.
  useEffect(() => () => useCreditShortfall.getState().pending?.resolve(false), []);
  if (pending === null) return null;
  return (
    <BuyCreditsSheet
      key={`${pending.needed} ${pending.balance}`}
      needed={pending.needed}
      balance={pending.balance}
      message={t('credits.shortfall.interrupted')}
      onDone={pending.resolve}
    />
  );
}

/** The balance on the phone may be older than the refusal, so only a newer reading replaces it. */
function useBalanceSince(refusedAt: number): number {
  const { data, dataUpdatedAt, refetch } = useBilling();
  const [readingAtOpening] = useState(dataUpdatedAt);
  useEffect(() => void refetch(), [refetch]);
  return data === undefined || dataUpdatedAt === readingAtOpening ? refusedAt : data.credit_balance;
}

interface Props extends Shortfall {
  message: string;
  /** True once the balance covers what is needed, however the credits arrive. */
  onDone: (covered: boolean) => void;
}

export function BuyCreditsSheet({ needed, message, onDone, ...given }: Props): ReactElement | null {
  const { t } = useTranslation();
  const shop = useShop();
  const balance = useBalanceSince(given.balance);
  const shortfall = needed - balance;

  useEffect(() => {
    if (shortfall <= 0) onDone(true);
  }, [shortfall, onDone]);
  if (shortfall <= 0) return null;

  const basket = smallestPurchase(shortfall + shop.owed, shop.packs.data ?? []);
  return (
    <Sheet
      title={t('credits.buy')}
      onClose={() => onDone(false)}
      footer={<BasketButton shop={shop} basket={basket} shortfall={shortfall} />}
    >
      <FigureStrip
        figures={[
          { label: t('credits.shortfall.balance'), value: balance },
          { label: t('credits.shortfall.needed'), value: needed },
          { label: t('credits.shortfall.short'), value: shortfall, tone: 'warning' },
        ]}
      />
      <Txt variant="detail" tone="secondary">
        {message}
      </Txt>
      <ShopNotices shop={shop} />
      <QueryView quiet read={shop.packs}>
        {(packs) => <PackList shop={shop} packs={packs} />}
      </QueryView>
    </Sheet>
  );
}

interface BasketProps {
  shop: Shop;
  basket: Basket;
  shortfall: number;
}

function BasketButton({ shop, basket, shortfall }: BasketProps): ReactElement | null {
  const { t } = useTranslation();
  const { packs, credits, cost } = basket;
  const [first] = packs;
  if (first === undefined) return null;

  const contents = uniq(packs)
    .map((pack) => `${packs.filter((each) => each === pack).length} × ${pack.credits}`)
    .join(' + ');
  return (
    <ActionButton
      kind="main"
      label={t('credits.shortfall.buy', {
        credits: formatCredits(credits),
        price: formatPrice(cost, first.currency),
      })}
      note={dotted(
        packs.length > 1 ? contents : t('credits.shortfall.smallest'),
        t('credits.shortfall.spare', { count: credits - shortfall - shop.owed }),
      )}
      busy={shop.busy}
      disabled={shop.closed !== null}
      onPress={() => shop.buy(packs)}
    />
  );
}
