import { createContext, memo, useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { TextProps } from 'react-native';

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
      style={[
        styles.text,
        { ...typeScale[variant], ...textSize(variant, growth), color: ink[tone] },
        centred && styles.centred,
        style,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  // Lets a long word, such as an email address, wrap inside a row in the browser.
  text: { minWidth: 0 },
  centred: { textAlign: 'center' },
});
