import { t } from 'i18next';

import { ask } from '../common';

interface Removal {
  title: string;
  message: string;
  confirmLabel: string;
}

export function confirmRemoval(removal: Removal): Promise<boolean> {
  return ask({ ...removal, cancelLabel: t('schedule.cancel.keep'), danger: true });
}
