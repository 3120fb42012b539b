import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ActionButton, layout } from '../../components/common';
import type { Desk } from './desk';

export function RegisterFooter({ desk }: { desk: Desk }): ReactElement {
  const { t } = useTranslation();
  const allMarked = useStore(desk.store, ({ lines = {} }) =>
    Object.values(lines).every(({ present }) => present !== null),
  );
  return (
    <View style={layout.pair}>
      <ActionButton
        kind="outlined"
        style={layout.half}
        label={t('register.markAll')}
        disabled={allMarked}
        onPress={() => desk.whenActive(() => desk.actions.markRest(true))}
      />
      <ActionButton
        kind="main"
        glyph="add"
        style={layout.half}
        label={t('register.walkIn.add')}
        onPress={() => desk.whenActive(() => desk.open({ name: 'walkIn' }))}
      />
    </View>
  );
}
