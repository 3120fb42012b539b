import type { IconWeight } from 'phosphor-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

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
  return (
    <View aria-hidden>
      <Icon size={size} color={ink[tone]} weight={weight} />
    </View>
  );
});
