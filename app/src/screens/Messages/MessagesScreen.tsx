import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Glyph, NothingYet, RowList, Screen, StripeRow, Txt } from '../../components/common';
import { QueryView } from '../../components/data';
import { useBatches } from '../../data/messages';
import { useStudio } from '../../data/session';
import { useNavigation } from '../../navigation/use-navigation';
import { dotted, formatInstant } from '../../utils/format';
import { audienceLabel, talliesOf } from './tallies';

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timezone } = useStudio();
  const batches = useBatches();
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
              />
            }
            renderRow={(batch) => (
              <StripeRow
                leading={<Glyph name={batch.channel} tone="accent" />}
                title={audienceLabel(batch)}
                detail={dotted(
                  t(`messages.channels.${batch.channel}`),
                  formatInstant(batch.created_at, timezone),
                )}
                pills={talliesOf(batch)}
                onPress={() => navigation.navigate('Batch', { batchId: batch.id })}
              >
                <Txt variant="detail" tone="secondary" numberOfLines={2}>
                  {batch.body}
                </Txt>
              </StripeRow>
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
