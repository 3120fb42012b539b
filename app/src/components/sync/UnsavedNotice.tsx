import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { currentQueue, useQueue } from '../../data/queue/account-queue';
import { isUnsent } from '../../data/queue/items';
import { Notice } from '../common';

/** Shows for as long as closing the app would lose something. */
export function UnsavedNotice(): ReactElement | null {
  const { t } = useTranslation();
  const atRisk = useQueue(({ unsaved, items }) => unsaved && items.some(isUnsent));
  if (!atRisk) return null;
  return (
    <Notice
      tone="danger"
      title={t('sync.unsaved.title')}
      message={t('sync.unsaved.message')}
      action={{ label: t('common.retry'), onPress: () => void currentQueue().save() }}
    />
  );
}
