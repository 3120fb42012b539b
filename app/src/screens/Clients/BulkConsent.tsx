import { channels, type Client, fullName } from '@studio/core';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsentSheet } from '../../components/clients/ConsentSheet';
import { ActionButton, Checklist, Sheet } from '../../components/common';
import { dotted } from '../../utils/format';

interface Props {
  clients: Client[];
  onClose: () => void;
}

/** First who, then which channels. */
export function BulkConsent({ clients, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [ticked, setTicked] = useState<string[]>([]);
  const [chosen, setChosen] = useState(false);
  const options = useMemo(
    () =>
      clients.map((client) => {
        const agreed = channels.filter((channel) => client[`${channel}_opt_in`]);
        const detail = dotted(...agreed.map((channel) => t(`clients.consent.${channel}`)));
        return { value: client.id, label: fullName(client), detail: detail || undefined };
      }),
    [clients, t],
  );

  if (chosen)
    return (
      <ConsentSheet clientIds={ticked} onClose={() => setChosen(false)} onRecorded={onClose} />
    );
  const button = (
    <ActionButton
      kind="main"
      label={t('common.continue')}
      disabled={ticked.length === 0}
      onPress={() => setChosen(true)}
    />
  );
  return (
    <Sheet tall title={t('clients.consent.choose')} onClose={onClose} footer={button}>
      <Checklist
        label={t('clients.search')}
        options={options}
        value={ticked}
        onChange={setTicked}
      />
    </Sheet>
  );
}
