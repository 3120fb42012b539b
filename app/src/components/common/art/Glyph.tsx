import type { IconWeight } from 'phosphor-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLook } from '../../../theme';
import type { Ink } from '../../../theme';
import { glyphs } from './glyphs';
import type { GlyphName } from './glyphs';

interface Props {
  name: GlyphName;
  size?: number;
  tone?: Ink;
  weight?: IconWeight;
}

/** Decoration only: the control around it carries the label. */
export const Glyph = memo(function Glyph({
  name,
  size = 22,
  tone = 'secondary',
  weight,
}: Props): ReactElement {
  const Icon = glyphs[name];
  const { ink } = useLook();
  return <Icon aria-hidden size={size} color={ink[tone]} weight={weight} style={styles.icon} />;
});

// A view's own defaults, which a browser does not give to a drawing.
const styles = StyleSheet.create({ icon: { flexShrink: 0, position: 'relative' } });
