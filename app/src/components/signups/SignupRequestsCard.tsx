import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePendingRequests } from '../../data/signups';
import { useNavigation } from '../../navigation/use-navigation';
import { GroupHeading, IconRow, layout, RowGroup } from '../common';
import { byStanding } from './groups';
import { RequestRow } from './RequestRow';

/** For Today: the request to answer next. A waiting list needs no answer, so it takes one line. */
export function SignupRequestsCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requests = usePendingRequests().data ?? [];
  const [next] = byStanding(requests).flatMap(({ members }) => members);
  if (!next) return null;

  const count = requests.length;
  const openAll = (): void => navigation.navigate('SignupRequests');
  if (next.waiting) {
    return (
      <RowGroup>
        <IconRow
          glyph="waiting"
          label={t('signups.groups.waiting')}
          value={String(count)}
          onPress={openAll}
        />
      </RowGroup>
    );
  }
  return (
    <View style={layout.stack}>
      <GroupHeading
        title={t('signups.title')}
        action={count > 1 ? { label: t('signups.seeAll', { count }), onPress: openAll } : undefined}
      />
      <RequestRow key={next.id} request={next} />
    </View>
  );
}
