import { PixelRatio, StyleSheet } from 'react-native';

import { size, space } from '../../theme';

/** Widths that hold text grow with it, so that a pair stacks when the text is large. */
const TEXT_SCALE = Math.max(1, PixelRatio.getFontScale());

/** Arrangements that controls and screens share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, flexBasis: 140 * TEXT_SCALE },
  stack: { gap: space.md },
  centre: { alignItems: 'center', justifyContent: 'center' },
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
});
