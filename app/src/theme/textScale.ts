import clamp from 'lodash/clamp';
import { PixelRatio, useWindowDimensions } from 'react-native';

import { BROWSER_TEXT_SCALE } from './browserTextScale';
import { typeScale, type TypeVariant } from './tokens';

const MOST_TEXT_SCALE = 2;
/** Past this size an everyday word no longer fits across a small phone. */
const MOST_FONT_SIZE = 32;
/** Below this width, counted in text sizes, a row has room for its words and nothing beside. */
const CRAMPED_WIDTH = 280;

function textScaleAt(fontScale: number): number {
  return clamp(fontScale * BROWSER_TEXT_SCALE, 1, MOST_TEXT_SCALE);
}

/** How much the reader had enlarged text at launch, for styles that are made once. */
export const TEXT_SCALE = textScaleAt(PixelRatio.getFontScale());

/** How many times its usual size a kind of text may grow. */
export function mostGrowth(variant: TypeVariant): number {
  return clamp(MOST_FONT_SIZE / typeScale[variant].fontSize, 1, MOST_TEXT_SCALE);
}

/** The size to ask for, so that a browser draws text as large as a phone would. */
export function textSize(
  variant: TypeVariant,
  growth: number,
): { fontSize: number; lineHeight: number } {
  const { fontSize, lineHeight } = typeScale[variant];
  const scale = clamp(BROWSER_TEXT_SCALE, 1, growth);
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

interface TextRoom {
  scale: number;
  /** The screen's width, counted in text sizes: 390 points at double size is 195. */
  width: number;
  /** Whether what usually sits beside a row's words should go under them. */
  cramped: boolean;
}

export function useTextRoom(): TextRoom {
  const screen = useWindowDimensions();
  const scale = textScaleAt(screen.fontScale);
  const width = screen.width / scale;
  return { scale, width, cramped: width < CRAMPED_WIDTH };
}
