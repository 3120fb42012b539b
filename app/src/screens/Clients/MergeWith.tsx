import { type Client, fullName } from '@studio/core';
import unionBy from 'lodash/unionBy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { likeness } from '../../components/clients/likeness';
import { MergeSheet } from '../../components/clients/MergeSheet';
import { ClientPicker } from '../../components/data';
import { useLikelyMatches } from '../../data/clients';
import { useFollowMerge } from './useFollowMerge';

/** First whom, the likeliest at the top, then the preview. */
export function MergeWith({
  client,
  onClose,
}: {
  client: Client;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [other, setOther] = useState<Client>();
  const matches = useLikelyMatches(client, client.id);
  const follow = useFollowMerge();
  if (other) return <MergeSheet pair={[client, other]} onMerged={follow} onClose={onClose} />;

  const likeliest = matches.map((match) => match.client);
  return (
    <ClientPicker
      title={t('clients.merge.whom', { name: fullName(client) })}
      adjust={(all) => unionBy(likeliest, all, 'id').filter(({ id }) => id !== client.id)}
      detailOf={({ id }) => {
        const match = matches.find((each) => each.client.id === id);
        return match && likeness(match);
      }}
      onPick={setOther}
      onClose={onClose}
    />
  );
}
