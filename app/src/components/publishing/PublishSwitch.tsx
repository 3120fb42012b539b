import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnline } from '../../data/connection';
import { useStudio } from '../../data/sign-in';
import { SwitchRow } from '../common';
import { usePublishing } from './usePublishing';

export function PublishSwitch(): ReactElement {
  const { t } = useTranslation();
  const { public_enabled: live } = useStudio();
  const online = useOnline();
  const { turn, busy } = usePublishing();
  const state = t(live ? 'publishing.isOn' : 'publishing.isOff');
  return (
    <SwitchRow
      glyph="globe"
      label={t('publishing.toggle')}
      detail={online ? state : t('shell.needsConnection')}
      value={live}
      disabled={!online || busy}
      onChange={(on) => void turn(on)}
    />
  );
}
