import { fullName, type Named } from '@studio/core';
import { t } from 'i18next';

/** What to call a client, whose name is erased 30 days after they are deleted. */
export function shownName(client: Named | string): string {
  return (typeof client === 'string' ? client : fullName(client)) || t('common.deletedClient');
}
