import { useTranslation } from 'react-i18next';

import { useOnline } from '../../data/connection';
import type { MenuItem } from '../common';

/** Turns off a menu item or row while offline, and says why. */
export function useWhenOnline(): (item: MenuItem) => MenuItem {
  const { t } = useTranslation();
  const online = useOnline();
  return (item) =>
    online ? item : { ...item, disabled: true, detail: t('shell.needsConnection') };
}
