import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupHeading, NothingYet, RowList, Screen } from '../../components/common';
import { QueryView } from '../../components/data';
import { byStanding, isOpenInvitation } from '../../components/signups/groups';
import { RequestRow } from '../../components/signups/RequestRow';
import { usePendingRequests } from '../../data/signups';
import { useNavigation } from '../../navigation/use-navigation';

export function SignupRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pending = usePendingRequests();
  const empty = (
    <NothingYet
      glyph="requests"
      title={t('signups.emptyTitle')}
      message={t('signups.emptyMessage')}
      action={{
        label: t('signups.emptyAction'),
        onPress: () => navigation.navigate('PublicSchedule'),
      }}
    />
  );
  return (
    <Screen title={t('signups.title')} help={t('signups.help')} scroll={false}>
      <QueryView read={pending}>
        {(requests) => (
          <RowList
            items={byStanding(requests.filter((each) => !isOpenInvitation(each))).flatMap(
              (group) => [group, ...group.members],
            )}
            keyOf={(item) => ('standing' in item ? item.standing : item.id)}
            renderRow={(item) =>
              'standing' in item ? (
                <GroupHeading
                  title={t(`signups.groups.${item.standing}`)}
                  count={item.members.length}
                />
              ) : (
                <RequestRow request={item} />
              )
            }
            empty={empty}
            onRefresh={pending.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
