import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '../../components/common';
import { useTextRoom } from '../../theme';

/** The row's own words ask for the same thing, so it gives way where they need the room. */
export function MissingPill(): ReactElement | null {
  const { t } = useTranslation();
  return useTextRoom().cramped ? null : <Pill tone="warning" label={t('publishing.missing')} />;
}
