import { accentNames, accents } from '@studio/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOnline } from '../../data/connection';
import { useStudio } from '../../data/sign-in';
import { useUpdateStudio } from '../../data/studio';
import { corner, size, space } from '../../theme';
import { FieldFrame, Glyph, layout, Touch, Txt } from '../common';

/** Saves the studio's accent as soon as one is tapped. */
export function AccentPicker(): ReactElement {
  const { t } = useTranslation();
  const studio = useStudio();
  const online = useOnline();
  const update = useUpdateStudio();
  return (
    <FieldFrame
      label={t('settings.accent')}
      hint={t(online ? 'settings.accentHint' : 'shell.needsConnection')}
    >
      <View role="radiogroup" aria-label={t('settings.accent')} style={layout.wrap}>
        {accentNames.map((accent) => {
          const chosen = accent === studio.accent;
          const label = t(`settings.accents.${accent}`);
          return (
            <Touch
              key={accent}
              role="radio"
              label={label}
              aria-checked={chosen}
              disabled={!online || update.busy}
              keepsContrast={online}
              onPress={() => void update.run({ body: { accent } })}
              style={styles.choice}
            >
              <View
                style={[styles.swatch, layout.centre, { backgroundColor: accents[accent].fill }]}
              >
                {chosen && <Glyph name="check" tone="onAccent" weight="bold" size={20} />}
              </View>
              <Txt variant="caption" tone={chosen ? 'text' : 'muted'}>
                {label}
              </Txt>
            </Touch>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1, alignItems: 'center', gap: space.xs, paddingVertical: space.xs },
  swatch: { width: size.target, height: size.target, borderRadius: corner.round },
});
