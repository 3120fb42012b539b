import { type Client, fullName, type LikelyMatch } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { likeness } from '../../components/clients/likeness';
import { GroupHeading, IconRow, RowGroup } from '../../components/common';
import { ClientPicker } from '../../components/data';

const MOST_OFFERED = 3;

interface Props {
  matches: LikelyMatch<Client>[];
  onChoose: (client: Client) => void;
}

/** Whose paper form this may be: the likeliest clients, then anyone. */
export function OnFileAlready({ matches, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <GroupHeading title={t('intake.scan.onFile')} />
      <RowGroup>
        {matches.slice(0, MOST_OFFERED).map((match) => (
          <IconRow
            key={match.client.id}
            glyph="client"
            label={t('intake.scan.addTo', { name: fullName(match.client) })}
            detail={likeness(match)}
            onPress={() => onChoose(match.client)}
          />
        ))}
        <IconRow
          glyph="search"
          label={t('intake.scan.addToAny')}
          onPress={() => setPicking(true)}
        />
      </RowGroup>
      {picking && (
        <ClientPicker
          title={t('intake.scan.whose')}
          onClose={() => setPicking(false)}
          onPick={(client) => {
            setPicking(false);
            onChoose(client);
          }}
        />
      )}
    </>
  );
}
