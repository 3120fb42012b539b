import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { GroupHeading, Loading, NothingYet, Notice, RowList } from '../../components/common';
import { refreshReads } from '../../data/cache';
import { useOnline } from '../../data/connection';
import { useNavigation } from '../../navigation/use-navigation';
import { space } from '../../theme';
import { CancelledRegister } from './CancelledRegister';
import type { RegisterControls } from './controls';
import { RegisterRow } from './RegisterRow';

function DraftNotice({ controls }: { controls: RegisterControls }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const activate = {
    label: t('register.activate'),
    onPress: (): void => controls.open({ name: 'activate' }),
  };
  return (
    <Notice
      tone="warning"
      title={t('register.draftTitle')}
      message={t(online ? 'register.draftMessage' : 'register.draftOffline')}
      action={online ? activate : undefined}
    />
  );
}

export const RegisterList = memo(function RegisterList({
  controls,
}: {
  controls: RegisterControls;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const order = useStore(controls.store, (view) => view.order);
  const session = useStore(controls.store, (view) => view.session);
  const termStatus = useStore(controls.store, (view) => view.term_status);
  const firstAway = useStore(controls.store, (view) =>
    view.order?.find((id) => view.lines?.[id]?.away),
  );

  if (order === undefined || session === undefined) return <Loading />;
  if (session.status === 'cancelled') return <CancelledRegister session={session} />;
  const enrol = {
    label: t('register.enrol'),
    onPress: (): void => navigation.navigate('Enrol', { classId: session.class_id }),
  };
  return (
    <RowList
      items={order}
      keyOf={String}
      renderRow={(clientId) => (
        <>
          {clientId === firstAway && (
            <View style={styles.heading}>
              <GroupHeading title={t('register.away.heading')} />
            </View>
          )}
          <RegisterRow controls={controls} clientId={clientId} />
        </>
      )}
      onRefresh={refreshReads}
      header={termStatus === 'draft' && <DraftNotice controls={controls} />}
      empty={
        <NothingYet
          glyph="clients"
          title={t('register.emptyTitle')}
          message={t('register.emptyMessage')}
          action={termStatus === 'closed' ? undefined : enrol}
        />
      }
    />
  );
});

const styles = StyleSheet.create({ heading: { paddingBottom: space.sm } });
