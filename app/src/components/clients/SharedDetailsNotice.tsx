import { type Client, fullName } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDuplicate } from '../../data/clients';
import type { Tone } from '../../theme';
import { Notice } from '../common';

interface Props {
  client: Client;
  tone: Tone;
}

/** They may be family, or one person who signed up under another form of their name. */
export function SharedDetailsNotice({ client, tone }: Props): ReactElement | null {
  const { t } = useTranslation();
  const sharer = useDuplicate(client, client.id);
  if (!sharer) return null;
  return <Notice tone={tone} message={t('signups.shares', { name: fullName(sharer) })} />;
}
