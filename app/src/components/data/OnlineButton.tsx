import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnline } from '../../data/connection';
import { ActionButton, type ActionButtonProps } from '../common';

/** An action that needs the server. While offline it is disabled, and says why. */
export function OnlineButton(button: ActionButtonProps): ReactElement {
  const { t } = useTranslation();
  const offline = { disabled: true, glyph: 'offline', note: t('shell.needsConnection') } as const;
  return <ActionButton {...button} {...(!useOnline() && offline)} />;
}
