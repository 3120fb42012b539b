import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ActionButton, layout } from '../../components/common';
import type { RegisterControls } from './controls';

export function RegisterFooter({ controls }: { controls: RegisterControls }): ReactElement {
  const { t } = useTranslation();
  const allMarked = useStore(controls.store, ({ lines = {} }) =>
    Object.values(lines).every(({ present, away }) => away || present !== null),
  );
  return (
    <View style={layout.pair}>
      <ActionButton
        kind="outlined"
        style={styles.half}
        label={t('register.markAll')}
        disabled={allMarked}
        onPress={() => controls.whenActive(() => controls.actions.markRest(true))}
      />
      <ActionButton
        kind="main"
        style={styles.half}
        label={t('register.walkIn.add')}
        onPress={() => controls.whenActive(() => controls.open({ name: 'walkIn' }))}
      />
    </View>
  );
}

// Side by side even on a small phone, where the rows need the height.
const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 120 } });
