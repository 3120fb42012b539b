import { type Client, clientApi, formatPhone, fullName, type MergePreview } from '@studio/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMergeClients, useMergePreview } from '../../data/clients';
import { planned } from '../../data/credits';
import { useStudio } from '../../data/sign-in';
import { dotted } from '../../utils/format';
import { CheckRow, GroupHeading, Notice, RowGroup, Sheet, toast, Txt, ValueRow } from '../common';
import { useQuoteNote } from '../credits/quoteNote';
import { OnlineButton, QueryView } from '../data';

function Outcome({ preview }: { preview: MergePreview }): ReactElement {
  const { t } = useTranslation();
  const { country } = useStudio();
  const { client, moves, doubles } = preview;
  const kinds = Object.keys(moves) as (keyof typeof moves)[];
  const moving = kinds
    .filter((kind) => moves[kind] > 0)
    .map((kind) => t(`clients.merge.moves.${kind}`, { count: moves[kind] }));
  const rows = [
    [t('clients.merge.name'), fullName(client)],
    [t('clients.field.phone'), client.phone && formatPhone(client.phone, country)],
    [t('clients.field.email'), client.email],
    [t('clients.field.tags'), dotted(...client.tags)],
    [t('clients.field.notes'), client.notes],
    [t('clients.merge.moving'), moving.join(', ')],
  ] as const;
  return (
    <>
      <RowGroup>
        {rows.flatMap(([label, value]) =>
          value ? <ValueRow key={label} label={label} value={value} /> : [],
        )}
      </RowGroup>
      {doubles > 0 && <Notice message={t('clients.merge.doubles', { count: doubles })} />}
    </>
  );
}

interface Props {
  /** The one to keep by default comes first. */
  pair: [Client, Client];
  onMerged?: (kept: Client) => void;
  onClose: () => void;
}

export function MergeSheet({ pair, onMerged, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { country } = useStudio();
  const [[kept, other], setOrder] = useState(pair);
  const merging = useMergeClients();
  const preview = useMergePreview(kept.id, other.id);
  const request = { id: kept.id, body: { other_id: other.id } };
  const note = useQuoteNote(planned(clientApi.merge, request));

  async function merge(): Promise<void> {
    const merged = await merging.run(request);
    if (!merged) return;
    toast({ message: t('clients.merge.done', { name: fullName(merged) }) });
    onClose();
    onMerged?.(merged);
  }

  const button = (
    <OnlineButton
      kind="main"
      label={t('clients.merge.confirm')}
      note={note}
      disabled={preview.data === undefined}
      busy={merging.busy}
      onPress={() => void merge()}
    />
  );
  return (
    <Sheet title={t('clients.merge.title')} onClose={onClose} footer={button}>
      <Txt variant="detail" tone="secondary">
        {t('clients.merge.explain')}
      </Txt>
      <View>
        {pair.map((client) => (
          <CheckRow
            key={client.id}
            radio
            label={t('clients.merge.keep', { name: fullName(client) })}
            detail={
              dotted(client.phone && formatPhone(client.phone, country), client.email) ||
              t('clients.merge.noDetails')
            }
            value={client.id === kept.id}
            onChange={() => client.id !== kept.id && setOrder([other, kept])}
          />
        ))}
      </View>
      <GroupHeading title={t('clients.merge.result')} />
      <QueryView read={preview} quiet>
        {(loaded) => <Outcome preview={loaded} />}
      </QueryView>
    </Sheet>
  );
}
