import type { BatchSummary } from '@studio/core';
import truncate from 'lodash/truncate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Glyph, NothingYet, RowList, Screen, StripeRow } from '../../components/common';
import { QueryView } from '../../components/data';
import { useClients } from '../../data/clients';
import { useBatches } from '../../data/messages';
import { useStudio } from '../../data/sign-in';
import { useNavigation } from '../../navigation/use-navigation';
import { useTextRoom } from '../../theme';
import { dotted, formatInstant } from '../../utils/format';
import { audienceLabel, talliesOf } from './tallies';

const EXCERPT = { length: 80, separator: ' ', omission: '…' };

function BatchRow({ batch, title }: { batch: BatchSummary; title: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timezone } = useStudio();
  const { cramped } = useTextRoom();
  const { id, channel, created_at, sample_body } = batch;
  const sent = dotted(t(`messages.channels.${channel}`), formatInstant(created_at, timezone));
  return (
    <StripeRow
      leading={!cramped && <Glyph name={channel} tone="accent" />}
      title={title}
      detail={`${sent}\n${truncate(sample_body.replace(/\s+/g, ' '), EXCERPT)}`}
      pills={talliesOf(batch)}
      onPress={() => navigation.navigate('Batch', { batchId: id })}
    />
  );
}

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const batches = useBatches();
  const clients = useClients().data;
  const compose = { label: t('messages.compose'), onPress: () => navigation.navigate('Compose') };

  return (
    <Screen title={t('messages.title')} help={t('messages.help')} add={compose} scroll={false}>
      <QueryView read={batches}>
        {(items) => (
          <RowList
            items={items}
            keyOf={(batch) => batch.id}
            onRefresh={batches.refetch}
            onEndReached={batches.loadMore}
            empty={
              <NothingYet
                glyph="messages"
                title={t('messages.emptyTitle')}
                message={t('messages.emptyMessage')}
                action={{ ...compose, label: t('messages.writeFirst') }}
              />
            }
            renderRow={(batch) => <BatchRow batch={batch} title={audienceLabel(batch, clients)} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
