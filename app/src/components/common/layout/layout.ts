import { StyleSheet } from 'react-native';

import { size, space, TEXT_SCALE } from '../../../theme';

/** Arrangements that controls and screens share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  // Grows with the text, so that a pair stacks when the text is large.
  half: { flexGrow: 1, flexBasis: 140 * TEXT_SCALE },
  stack: { gap: space.md },
  centre: { alignItems: 'center', justifyContent: 'center' },
  target: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
});
