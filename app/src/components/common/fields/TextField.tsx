import { useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';

import { size, space, textSize, typeScale, useLook } from '../../../theme';
import { FieldFrame, useFieldBox } from './FieldFrame';
import type { FieldProps } from './FieldFrame';
import { Glyph } from '../art/Glyph';
import { GlyphButton } from '../buttons/GlyphButton';
import { Txt, useGrowth } from '../layout/Txt';

interface InputProps extends Omit<TextInputProps, 'style'>, Omit<FieldProps, 'style' | 'hint'> {
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
  /** Drawn inside the box, after the text. */
  trailing?: ReactNode;
  /** How many lines a multiline box has room for at least. */
  minLines?: number;
}

export interface TextFieldProps extends InputProps, FieldProps {
  prefix?: string;
}

function Input({
  label,
  error,
  warning,
  leading,
  trailing,
  minLines = 4,
  ...input
}: InputProps & { leading?: ReactNode }): ReactElement {
  const { ink, scheme } = useLook();
  const [focused, setFocused] = useState(false);
  const growth = useGrowth('body');
  const box = useFieldBox({ error, warning }, focused);
  return (
    <View style={box}>
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={ink.muted}
        cursorColor={ink.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={growth}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[
          styles.input,
          input.multiline && [
            styles.multiline,
            { minHeight: minLines * typeScale.body.lineHeight + 2 * space.md },
          ],
          {
            fontSize: textSize('body', growth).fontSize,
            color: input.editable === false ? ink.muted : ink.text,
          },
        ]}
      />
      {trailing}
    </View>
  );
}

export function TextField({ hint, style, prefix, ...input }: TextFieldProps): ReactElement {
  return (
    <FieldFrame
      label={input.label}
      error={input.error}
      warning={input.warning}
      hint={hint}
      style={style}
    >
      <Input {...input} leading={prefix ? <Txt tone="muted">{prefix}</Txt> : null} />
    </FieldFrame>
  );
}

/** Its label is shown as the placeholder. */
export function SearchField(
  props: Pick<InputProps, 'label' | 'value' | 'onChangeText' | 'autoFocus'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <Input
      {...props}
      role="searchbox"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Glyph name="search" tone="muted" size={20} />}
      trailing={
        props.value !== '' && (
          <GlyphButton
            glyph="close"
            tone="muted"
            label={t('common.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  leading: { paddingLeft: space.md, marginRight: -space.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.field - 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    fontFamily: typeScale.body.fontFamily,
    // The box around the input shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { paddingVertical: space.md, textAlignVertical: 'top' },
});
