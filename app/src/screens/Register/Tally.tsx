import { spacesLeft } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { layout, Meter, Txt } from '../../components/common';
import { SyncIndicator } from '../../components/sync/SyncIndicator';
import { UnsavedNotice } from '../../components/sync/UnsavedNotice';
import { CHROME_FONT_SCALE, TEXT_SCALE, useTextRoom } from '../../theme';
import { dotted } from '../../utils/format';
import type { RegisterControls } from './controls';

export function Tally({ controls }: { controls: RegisterControls }): ReactElement {
  const { t } = useTranslation();
  const { lines = {}, session } = useStore(controls.store);
  // The rows must not move under a thumb, so these texts are left room not to wrap.
  const { cramped } = useTextRoom();
  const marks = Object.values(lines).flatMap((line) => (line.away ? [] : [line.present]));
  const present = marks.filter((mark) => mark === true).length;
  const absent = marks.filter((mark) => mark === false).length;
  const held = session?.held_count ?? 0;
  const count = t('register.count', { present, listed: marks.length });

  return (
    <>
      <View style={layout.row}>
        <View style={styles.count}>
          <Txt variant="heading" aria-live="polite">
            {count}
          </Txt>
          <Txt variant="detail" tone="secondary">
            {dotted(
              absent > 0 && t('register.absentCount', { count: absent }),
              session && t('register.placesLeft', { count: spacesLeft(session) }),
              held > 0 && t('register.heldCount', { count: held }),
            )}
          </Txt>
        </View>
        <View style={layout.shrink}>
          <SyncIndicator always brief={cramped} />
        </View>
      </View>
      <Meter label={count} share={present / Math.max(marks.length, 1)} tone="good" />
      <UnsavedNotice />
    </>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1, minWidth: 160 * Math.min(TEXT_SCALE, CHROME_FONT_SCALE) },
});
