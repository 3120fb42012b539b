import memoize from 'lodash/memoize';
import { createContext, memo, useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { TextProps, TextStyle } from 'react-native';

import { CHROME_FONT_SCALE, mostGrowth, textSize, typeScale, useLook } from '../../../theme';
import type { Ink, TypeVariant } from '../../../theme';

interface Props extends TextProps {
  variant?: TypeVariant;
  tone?: Ink;
  centred?: boolean;
}

const GrowthLimit = createContext(Infinity);

/** Text that stays on screen while the rest scrolls grows only a little, to leave the rest room. */
export function Chrome({ children }: { children: ReactNode }): ReactElement {
  return <GrowthLimit value={CHROME_FONT_SCALE}>{children}</GrowthLimit>;
}

/** How many times its usual size this kind of text may grow here. */
export function useGrowth(variant: TypeVariant): number {
  return Math.min(useContext(GrowthLimit), mostGrowth(variant));
}

/** Made once for each look of text. A browser gets a class, which costs less than inline styles. */
const styleFor = memoize(
  (variant: TypeVariant, growth: number, color: string): TextStyle =>
    StyleSheet.create({
      // The least width lets a long word, such as an email address, wrap in a row in the browser.
      text: { ...typeScale[variant], ...textSize(variant, growth), color, minWidth: 0 },
    }).text,
  (variant, growth, color) => `${variant} ${growth} ${color}`,
);

export const Txt = memo(function Txt({
  variant = 'body',
  tone = 'text',
  centred,
  style,
  maxFontSizeMultiplier,
  ...text
}: Props): ReactElement {
  const { ink } = useLook();
  const growth = Math.min(useGrowth(variant), maxFontSizeMultiplier ?? Infinity);
  return (
    <Text
      maxFontSizeMultiplier={growth}
      {...text}
      style={[styleFor(variant, growth, ink[tone]), centred && styles.centred, style]}
    />
  );
});

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
});
