import { type Client, fullName } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLikelyMatches } from '../../data/clients';
import type { Tone } from '../../theme';
import { dotted } from '../../utils/format';
import { Notice } from '../common';
import { likeness } from './likeness';
import { MergeSheet } from './MergeSheet';

interface Props {
  client: Client;
  /** A warning is for someone new, where even a similar name is worth a question. */
  tone: Tone;
  onMerged?: (kept: Client) => void;
}

/** They may be family, or one person who is on file twice. */
export function SharedDetailsNotice({ client, tone, onMerged }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [pair, setPair] = useState<[Client, Client]>();
  const isNew = tone === 'warning';
  const match = useLikelyMatches(client, client.id).find(
    ({ name, shares }) => isNew || name === 'same' || shares.length > 0,
  );
  const compare = (known: Client): void => setPair(isNew ? [known, client] : [client, known]);
  return (
    <>
      {match && (
        <Notice
          tone={match.name === 'different' ? 'neutral' : tone}
          title={match.name === 'different' ? undefined : t('clients.merge.samePerson')}
          message={dotted(fullName(match.client), likeness(match))}
          action={{ label: t('clients.merge.compare'), onPress: () => compare(match.client) }}
        />
      )}
      {pair && <MergeSheet pair={pair} onMerged={onMerged} onClose={() => setPair(undefined)} />}
    </>
  );
}
