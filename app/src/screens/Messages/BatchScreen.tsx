import { formatPhone, type MessageBatch } from '@studio/core';
import differenceBy from 'lodash/differenceBy';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  GroupHeading,
  layout,
  RowList,
  Screen,
  StripeRow,
  TitleCard,
  Txt,
} from '../../components/common';
import { QueryView } from '../../components/data';
import { useClients } from '../../data/clients';
import { useBatch, useBatches } from '../../data/messages';
import { useStudio } from '../../data/sign-in';
import type { ScreenProps } from '../../navigation/routes';
import { shownName } from '../../utils/clients';
import { dotted, formatInstant } from '../../utils/format';
import { NotReached } from './NotReached';
import { PhoneStep } from './PhoneStep';
import { audienceLabel, STATUS_TONES, talliesOf } from './tallies';

function OneCopy({ deliveries }: Pick<MessageBatch, 'deliveries'>): ReactElement | null {
  const { t } = useTranslation();
  // A deleted client's copy is erased in time.
  const copy = deliveries.find(({ body }) => body !== '');
  if (!copy) return null;
  return (
    <>
      <Txt variant="label" tone="muted">
        {t('messages.copyFor', { name: copy.name })}
      </Txt>
      <Txt selectable>{copy.body}</Txt>
    </>
  );
}

export function BatchScreen({ route }: Pick<ScreenProps<'Batch'>, 'route'>): ReactElement {
  const { t } = useTranslation();
  const { country, timezone } = useStudio();
  const { batchId } = route.params;
  const read = useBatch(batchId);
  const clients = useClients().data;
  const byPhone = read.data?.route === 'phone' ? read.data : undefined;
  const next = byPhone?.deliveries.find(({ status }) => status === 'queued');
  // Those who are yet to be reached have a list of their own.
  const listed = differenceBy(read.data?.deliveries, read.data?.not_reached ?? [], 'client_id');

  // The server sends in its own time, and the history behind this screen should keep up.
  const { refetch: refreshHistory } = useBatches();
  const queued = read.data?.counts.queued;
  useEffect(() => {
    if (queued === 0) void refreshHistory();
  }, [queued, refreshHistory]);

  return (
    <Screen
      title={t('messages.body')}
      scroll={false}
      footer={byPhone && next && <PhoneStep key={next.id} batch={byPhone} delivery={next} />}
    >
      <QueryView read={read}>
        {(batch) => (
          <RowList
            items={listed}
            keyOf={(delivery) => delivery.id}
            onRefresh={read.refetch}
            header={
              <View style={layout.stack}>
                <TitleCard
                  title={audienceLabel(batch, clients)}
                  detail={dotted(
                    t(`messages.channels.${batch.channel}`),
                    formatInstant(batch.created_at, timezone),
                  )}
                  pills={talliesOf(batch)}
                >
                  <OneCopy deliveries={batch.deliveries} />
                </TitleCard>
                <NotReached batch={batch} />
                {listed.length > 0 && (
                  <GroupHeading title={t('messages.deliveries')} count={listed.length} />
                )}
              </View>
            }
            renderRow={({ name, to, error, status }) => (
              <StripeRow
                title={shownName(name)}
                detail={dotted(to && formatPhone(to, country), error)}
                pill={{
                  label: t(
                    byPhone && status === 'queued'
                      ? 'messages.step.waiting'
                      : `messages.statuses.${status}`,
                  ),
                  tone: STATUS_TONES[status],
                }}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
