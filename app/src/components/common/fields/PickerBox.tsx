import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { size, space } from '../../../theme';
import { FieldFrame, useFieldBox } from './FieldFrame';
import type { FieldProps } from './FieldFrame';
import { Glyph } from '../art/Glyph';
import { GlyphButton } from '../buttons/GlyphButton';
import type { GlyphName } from '../art/glyphs';
import { layout } from '../layout/layout';
import { spoken } from '../rows/RowText';
import { Touch } from '../buttons/Touch';
import { Txt } from '../layout/Txt';

interface Props extends FieldProps {
  text?: string;
  placeholder: string;
  glyph: GlyphName;
  disabled?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** A field that shows its value and opens a picker. */
export function PickerBox({
  text,
  placeholder,
  glyph,
  disabled,
  onPress,
  onClear,
  ...field
}: Props): ReactElement {
  const { t } = useTranslation();
  const box = useFieldBox(field);
  const clear = text && !disabled ? onClear : undefined;
  return (
    <FieldFrame {...field}>
      <View style={box}>
        <Touch
          label={spoken(field.label, text)}
          disabled={disabled}
          onPress={onPress}
          style={styles.opener}
        >
          <Txt tone={text ? 'text' : 'muted'} style={layout.fill}>
            {text || placeholder}
          </Txt>
          {!clear && <Glyph name={glyph} tone="muted" size={20} />}
        </Touch>
        {clear && (
          <GlyphButton
            glyph="close"
            tone="muted"
            label={t('common.clearNamed', { name: field.label })}
            onPress={clear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.field - 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
