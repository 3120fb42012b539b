import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dropReceipt, type SavedReceipt } from '../../data/purchases/saved-receipts';
import type { Shop } from '../../data/purchases/use-shop';
import { type Action, ask, Notice } from '../common';

const CLOSED_LOOKS = {
  offline: { tone: 'neutral', glyph: 'offline' },
  off: { tone: 'warning', glyph: 'lock' },
  waiting: { tone: 'accent', glyph: 'waiting' },
} as const;

interface Props {
  shop: Shop;
  /** Offered with the note that purchases are local. */
  localAction?: Action;
}

/** Says why nothing can be bought, or that buying is free, and what became of earlier purchases. */
export function ShopNotices({ shop, localAction }: Props): ReactElement {
  const { t } = useTranslation();
  const { closed, local, pending, owed, refused } = shop;

  async function discard(saved: SavedReceipt): Promise<void> {
    const agreed = await ask({
      title: t('credits.store.discardTitle'),
      message: t('credits.store.discardMessage'),
      confirmLabel: t('credits.store.discard'),
      danger: true,
    });
    if (agreed) await dropReceipt(saved);
  }

  return (
    <>
      {closed !== null && (
        <Notice
          {...CLOSED_LOOKS[closed]}
          title={t(`credits.store.closed.${closed}Title`)}
          message={t(`credits.store.closed.${closed}`)}
        />
      )}
      {pending && (
        <Notice
          glyph="waiting"
          title={t('credits.store.pendingTitle')}
          message={t('credits.store.pending')}
        />
      )}
      {owed > 0 && (
        <Notice
          tone="warning"
          title={t('credits.store.owedTitle', { count: owed })}
          message={t('credits.store.owed')}
        />
      )}
      {closed === null && local && (
        <Notice tone="neutral" message={t('credits.store.local')} action={localAction} />
      )}
      {refused.map((saved) => (
        <Notice
          key={saved.id}
          tone="danger"
          title={t('credits.store.refusedTitle')}
          message={t('credits.store.refused', { reason: saved.refusal ?? '' })}
          action={{ label: t('credits.store.discard'), onPress: () => void discard(saved) }}
        />
      ))}
    </>
  );
}
