import { type Channel, channels } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordConsent } from '../../data/clients';
import { CheckRow, RowGroup, Segments, Sheet, toast, toggled, Txt } from '../common';
import { OnlineButton } from '../data';

interface Props {
  clientIds: string[];
  onClose: () => void;
  onRecorded: () => void;
}

/** Records that many clients agreed to messages, or withdrew, on the chosen channels. */
export function ConsentSheet({ clientIds, onClose, onRecorded }: Props): ReactElement {
  const { t } = useTranslation();
  const [agreed, setAgreed] = useState(true);
  const [chosen, setChosen] = useState<Channel[]>([]);
  const recording = useRecordConsent();
  const count = clientIds.length;

  async function record(): Promise<void> {
    const consent = Object.fromEntries(chosen.map((channel) => [`${channel}_opt_in`, agreed]));
    if (!(await recording.run({ body: { ...consent, client_ids: clientIds } }))) return;
    toast({ message: t('clients.consent.done', { count }) });
    onRecorded();
  }

  const button = (
    <OnlineButton
      kind="main"
      label={t('common.save')}
      note={t('clients.count', { count })}
      disabled={chosen.length === 0}
      busy={recording.busy}
      onPress={() => void record()}
    />
  );
  return (
    <Sheet title={t('clients.consent.record')} onClose={onClose} footer={button}>
      <Txt tone="secondary">{t('clients.consent.explain')}</Txt>
      <Segments
        label={t('clients.consent.answer')}
        options={[
          { value: true, label: t('clients.consent.agreed') },
          { value: false, label: t('clients.consent.withdrew') },
        ]}
        value={agreed}
        onChange={setAgreed}
      />
      <RowGroup>
        {channels.map((channel) => (
          <CheckRow
            key={channel}
            label={t(`clients.consent.${channel}`)}
            value={chosen.includes(channel)}
            onChange={() => setChosen(toggled(chosen, channel))}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
