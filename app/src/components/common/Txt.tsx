import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { TextProps } from 'react-native';

import { CHROME_FONT_SCALE, typeScale, useLook } from '../../theme';
import type { Ink, TypeVariant } from '../../theme';

interface Props extends TextProps {
  variant?: TypeVariant;
  tone?: Ink;
  centred?: boolean;
}

export function Txt({
  variant = 'body',
  tone = 'text',
  centred,
  style,
  ...text
}: Props): ReactElement {
  const { ink } = useLook();
  const alreadyLarge = variant === 'figure' || variant === 'title';
  return (
    <Text
      maxFontSizeMultiplier={alreadyLarge ? CHROME_FONT_SCALE : undefined}
      {...text}
      style={[
        styles.text,
        typeScale[variant],
        { color: ink[tone] },
        centred && styles.centred,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Lets a long word, such as an email address, wrap inside a row in the browser.
  text: { minWidth: 0 },
  centred: { textAlign: 'center' },
});
